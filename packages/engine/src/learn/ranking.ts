import { matchesAudience } from '../members/audience';
import { GOAL_LABELS, SKIN_TYPE_LABELS } from '../schemas/labels';
import type { Lesson } from '../schemas/lesson';
import { SKILL_LEVELS, type Goal, type SkillLevel, type SkinType } from '../schemas/vocabulary';

const ARCHETYPE_MATCH_SCORE = 2;
const LEVEL_MATCH_SCORE = 2;
const SHARED_GOAL_SCORE = 1;

/** `archetypeId` and `skinType` are null before the member's first scan. */
export interface RankingCriteria {
  archetypeId: string | null;
  skinType: SkinType | null;
  skillLevel: SkillLevel;
  goals: readonly Goal[];
}

export interface RankedLesson {
  lesson: Lesson;
  score: number;
  /** False for a lesson that matches only because its `archetypeIds` is empty. */
  listsArchetype: boolean;
  isLevelMatch: boolean;
  sharedGoals: Goal[];
  /** The member's skin type, when `lesson.skinTypes` lists it. */
  listedSkinType: SkinType | null;
}

export function scoreLesson(lesson: Lesson, criteria: RankingCriteria): RankedLesson {
  const listsArchetype = lesson.archetypeIds.some((id) => id === criteria.archetypeId);
  const isArchetypeMatch = matchesAudience(lesson.archetypeIds, criteria.archetypeId);
  const isLevelMatch = lesson.level === criteria.skillLevel;
  const sharedGoals = criteria.goals.filter((goal) => lesson.goals.includes(goal));
  const score =
    (isArchetypeMatch ? ARCHETYPE_MATCH_SCORE : 0) +
    (isLevelMatch ? LEVEL_MATCH_SCORE : 0) +
    sharedGoals.length * SHARED_GOAL_SCORE;
  const listedSkinType = lesson.skinTypes.find((skinType) => skinType === criteria.skinType) ?? null;
  return { lesson, score, listsArchetype, isLevelMatch, sharedGoals, listedSkinType };
}

/** Returns 0 for the member's skin type, 1 for every skin type, and 2 for other skin types only. */
function getSkinTypeRank({ lesson, listedSkinType }: RankedLesson): number {
  if (listedSkinType !== null) return 0;
  return lesson.skinTypes.length === 0 ? 1 : 2;
}

function compareRankedLessons(first: RankedLesson, second: RankedLesson): number {
  return (
    second.score - first.score ||
    getSkinTypeRank(first) - getSkinTypeRank(second) ||
    Number(second.listsArchetype) - Number(first.listsArchetype) ||
    SKILL_LEVELS.indexOf(first.lesson.level) - SKILL_LEVELS.indexOf(second.lesson.level) ||
    (first.lesson.id < second.lesson.id ? -1 : 1)
  );
}

/** Sorts by descending score. Ties resolve by skin type, listed archetype, level and id, never by input order. */
export function rankLessons(lessons: readonly Lesson[], criteria: RankingCriteria): RankedLesson[] {
  return lessons.map((lesson) => scoreLesson(lesson, criteria)).sort(compareRankedLessons);
}

/** Returns the member-facing reasons for a match, most specific first. */
export function listMatchReasons(rankedLesson: RankedLesson, archetypeName: string | null): string[] {
  const { listsArchetype, listedSkinType, sharedGoals, isLevelMatch } = rankedLesson;
  const reasons: string[] = [];
  if (listsArchetype && archetypeName !== null) reasons.push(`Suits ${archetypeName}`);
  if (sharedGoals.length > 0) {
    const goalNames = sharedGoals.map((goal) => GOAL_LABELS[goal].toLowerCase()).join(', ');
    reasons.push(`Your ${sharedGoals.length === 1 ? 'goal' : 'goals'}: ${goalNames}`);
  }
  if (listedSkinType !== null) reasons.push(`For ${SKIN_TYPE_LABELS[listedSkinType].toLowerCase()} skin`);
  if (isLevelMatch) reasons.push('At your level');
  return reasons;
}
