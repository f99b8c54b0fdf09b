import { filterConcernsForAge, filterGoalsForAge } from '../members/age-rules';
import { CONCERN_LABELS, GOAL_LABELS, SKIN_TYPE_LABELS } from '../schemas/labels';
import type { Profile } from '../schemas/profile';
import type { ScanResult } from '../schemas/scan';
import type { AgeBand, ConcernType, Goal, Severity, SkinType } from '../schemas/vocabulary';

/** The traits and profile answers that a routine depends on. */
export type RoutineMember = Pick<ScanResult, 'skinType' | 'concerns'> &
  Pick<Profile, 'ageBand' | 'skillLevel' | 'goals'>;

/** One cause to address `concern`. A concern may have several, whose weights add up. */
export interface SkinNeed {
  concern: ConcernType;
  source: 'scan' | 'goal' | 'baseline';
  /** The label of the concern, goal or skin type that causes the need. */
  sourceLabel: string;
  weight: number;
}

const SEVERITY_WEIGHTS: Record<Severity, number> = { mild: 4, moderate: 7, severe: 10 };
const GOAL_WEIGHT = 3;
const BASELINE_WEIGHT = 1;

const GOAL_CONCERNS: Partial<Record<Goal, ConcernType>> = {
  clear_skin: 'breakouts',
  hydration: 'dryness',
  even_tone: 'uneven_tone',
  smooth_texture: 'uneven_texture',
  fine_lines: 'fine_lines',
};

const SKIN_TYPE_CONCERNS: Record<SkinType, ConcernType[]> = {
  dry: ['dryness'],
  oily: ['shine'],
  combination: ['shine', 'dryness'],
  normal: ['dryness'],
  sensitive: ['redness'],
};

/** Sebum production falls with age. */
const AGE_BAND_CONCERNS: Partial<Record<AgeBand, ConcernType[]>> = {
  '45-59': ['dryness'],
  '60+': ['dryness'],
};

/** Returns the member's needs by descending weight. */
export function listSkinNeeds({ skinType, concerns, ageBand, goals }: RoutineMember): SkinNeed[] {
  const scanNeeds = filterConcernsForAge(concerns, ageBand).map(({ type, severity }): SkinNeed => ({
    concern: type,
    source: 'scan',
    sourceLabel: CONCERN_LABELS[type],
    weight: SEVERITY_WEIGHTS[severity],
  }));
  const goalNeeds = filterGoalsForAge(goals, ageBand).flatMap((goal): SkinNeed[] => {
    const concern = GOAL_CONCERNS[goal];
    return concern ? [{ concern, source: 'goal', sourceLabel: GOAL_LABELS[goal], weight: GOAL_WEIGHT }] : [];
  });
  const baselineNeeds = [...SKIN_TYPE_CONCERNS[skinType], ...(AGE_BAND_CONCERNS[ageBand] ?? [])].map(
    (concern): SkinNeed => ({
      concern,
      source: 'baseline',
      sourceLabel: SKIN_TYPE_LABELS[skinType],
      weight: BASELINE_WEIGHT,
    }),
  );
  return [...scanNeeds, ...goalNeeds, ...baselineNeeds].sort((first, second) => second.weight - first.weight);
}
