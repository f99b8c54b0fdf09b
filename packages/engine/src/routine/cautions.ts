import type { Product } from '../schemas/product';
import type { RoutineStep } from '../schemas/routine';
import type { HarshActive } from '../schemas/vocabulary';
import { detectStepActives } from './actives';

const PREGNANCY_CONDITION = 'if you’re pregnant, trying to be, or breastfeeding, and ask your doctor first.';
const MORNING_RETINOID_CAUTION = 'Retinoids make skin more sensitive to sun, so they belong in the evening.';

/** Returns the cautions to show with `step`. They are derived, so the member's own retinoid has them too. */
export function listStepCautions(
  step: Pick<RoutineStep, 'period' | 'title' | 'product'>,
  catalog: readonly Product[],
): string[] {
  const actives = detectStepActives(step, catalog);
  const cautions: string[] = [];
  if (actives.includes('retinoid') && step.period === 'AM') cautions.push(MORNING_RETINOID_CAUTION);
  if (actives.includes('retinoid')) cautions.push(`Skip retinoids ${PREGNANCY_CONDITION}`);
  if (actives.includes('hydroquinone')) cautions.push(`Skip hydroquinone ${PREGNANCY_CONDITION}`);
  return cautions;
}

export interface ActiveOverlap {
  retinoidStep: RoutineStep;
  acidStep: RoutineStep;
  weekdays: number[];
}

/** Returns each pair of a retinoid step and an exfoliating acid step that share an evening. */
export function findActiveOverlaps(
  steps: readonly RoutineStep[],
  catalog: readonly Product[],
): ActiveOverlap[] {
  const listEveningSteps = (active: HarshActive): RoutineStep[] =>
    steps.filter(
      (step) => step.active && step.period === 'PM' && detectStepActives(step, catalog).includes(active),
    );
  const acidSteps = listEveningSteps('exfoliating_acid');

  return listEveningSteps('retinoid').flatMap((retinoidStep) =>
    acidSteps.flatMap((acidStep) => {
      const weekdays = retinoidStep.weekdays.filter((weekday) => acidStep.weekdays.includes(weekday));
      return acidStep !== retinoidStep && weekdays.length > 0 ? [{ retinoidStep, acidStep, weekdays }] : [];
    }),
  );
}
