import type { LocalDate } from '../dates/local-date';
import type { Product } from '../schemas/product';
import { PERIODS, SKINCARE_CATEGORIES } from '../schemas/vocabulary';
import { recommendSteps, type RecommendedStep } from './recommend-steps';
import type { StepRecord } from './schedule';
import type { RoutineMember } from './skin-needs';

/** Returns `userId` with its last three hex digits replaced by the step's period and category. */
function deriveStepId(userId: string, { period, category }: RecommendedStep): string {
  const categoryCode = SKINCARE_CATEGORIES.indexOf(category).toString(16).padStart(2, '0');
  const suffix = `${PERIODS.indexOf(period)}${categoryCode}`;
  return userId.slice(0, -suffix.length) + suffix;
}

interface RoutineInput {
  userId: string;
  member: RoutineMember;
  products: readonly Product[];
  startedOn: LocalDate;
}

/**
 * Returns the member's first routine. Step ids derive from `userId`, so two devices that each generate
 * it write the same records. It needs no order record: `sortSteps` defaults to layering order.
 */
export function generateRoutine({ userId, member, products, startedOn }: RoutineInput): StepRecord[] {
  return recommendSteps(member, products).map((step) => ({
    ...step,
    id: deriveStepId(userId, step),
    startedOn,
    active: true,
  }));
}
