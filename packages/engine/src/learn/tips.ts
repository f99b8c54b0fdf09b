import { countCalendarDays, type LocalDate } from '../dates/local-date';
import { matchesAudience } from '../members/audience';
import type { Tip } from '../schemas/lesson';
import type { ScanResult } from '../schemas/scan';
import type { Goal, Period } from '../schemas/vocabulary';

const ROTATION_EPOCH: LocalDate = '1970-01-01';

export interface TipCriteria {
  goals: readonly Goal[];
  /** Null before the member's first scan. */
  traits: Pick<ScanResult, 'skinType' | 'concerns'> | null;
}

/** A tip must suit the skin type and, if it lists concerns or goals, share at least one of either. */
function matchesCriteria(tip: Tip, { goals, traits }: TipCriteria): boolean {
  const suitsSkinType = matchesAudience(tip.skinTypes, traits?.skinType);
  const isUntargeted = tip.concerns.length === 0 && tip.goals.length === 0;
  const sharesConcern = (traits?.concerns ?? []).some((concern) => tip.concerns.includes(concern.type));
  const sharesGoal = goals.some((goal) => tip.goals.includes(goal));
  return suitsSkinType && (isUntargeted || sharesConcern || sharesGoal);
}

/**
 * Returns the member's tip for `date` and `period`, or null when none of `tips` matches. The matching tips
 * rotate daily, so a reminder scheduled in advance and the Today screen select the same one.
 */
export function selectTip(
  tips: readonly Tip[],
  criteria: TipCriteria,
  date: LocalDate,
  period: Period,
): Tip | null {
  const candidates = tips
    .filter((tip) => (tip.period ?? period) === period && matchesCriteria(tip, criteria))
    .sort((first, second) => (first.id < second.id ? -1 : 1));
  // The offset keeps the evening rotation from following the morning's through the tips that both share.
  const periodOffset = period === 'AM' ? 0 : Math.floor(candidates.length / 2);
  return candidates[(countCalendarDays(ROTATION_EPOCH, date) + periodOffset) % candidates.length] ?? null;
}
