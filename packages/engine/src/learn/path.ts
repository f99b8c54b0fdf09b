import { SKILL_LEVELS, type SkillLevel } from '../schemas/vocabulary';
import { isLessonCompleted, type ProgressIndex } from './progress';
import type { RankedLesson } from './ranking';

export interface PathStage {
  level: SkillLevel;
  /** The level's Epics, best match first. */
  lessons: RankedLesson[];
  completedCount: number;
}

export interface LearningPath {
  /** From beginner to advanced, without levels that have no Epic. */
  stages: PathStage[];
  /** Null when every Epic is completed or skipped. */
  nextLesson: RankedLesson | null;
}

/**
 * Groups the Epics of `rankedLessons` by level. The next lesson is the best incomplete match at
 * `skillLevel`, then at the levels above it, and last at the levels below it. It is never in `skippedIds`.
 */
export function buildLearningPath(
  rankedLessons: readonly RankedLesson[],
  progressIndex: ProgressIndex,
  skillLevel: SkillLevel,
  skippedIds: ReadonlySet<string> = new Set(),
): LearningPath {
  const isCompleted = ({ lesson }: RankedLesson): boolean => isLessonCompleted(progressIndex.get(lesson.id));
  const stages = SKILL_LEVELS.map((level) => {
    const lessons = rankedLessons.filter(({ lesson }) => lesson.kind === 'epic' && lesson.level === level);
    return { level, lessons, completedCount: lessons.filter(isCompleted).length };
  });
  const startIndex = SKILL_LEVELS.indexOf(skillLevel);
  const nextLesson = [...stages.slice(startIndex), ...stages.slice(0, startIndex)]
    .flatMap((stage) => stage.lessons)
    .find((rankedLesson) => !isCompleted(rankedLesson) && !skippedIds.has(rankedLesson.lesson.id));
  return { stages: stages.filter((stage) => stage.lessons.length > 0), nextLesson: nextLesson ?? null };
}
