import { SKINCARE_CATEGORIES } from '../schemas/vocabulary';
import type { StepRecord } from './schedule';

/** A step without a category is layered as a treatment, under moisturizer and sunscreen. */
function getLayerIndex(step: StepRecord): number {
  const category = step.category ?? 'treatment';
  // A spot patch sticks only to bare skin, so it directly follows the cleanser.
  const isSpotPatch = category === 'treatment' && /\bpatch/i.test(step.product?.name ?? step.title);
  return isSpotPatch ? SKINCARE_CATEGORIES.indexOf('cleanser') + 0.5 : SKINCARE_CATEGORIES.indexOf(category);
}

/**
 * Returns one period's `steps` in the order of `orderedIds`. A step that `orderedIds` omits, such as
 * one added since the last reorder, is inserted before the first step of a later layer.
 */
export function sortSteps(steps: readonly StepRecord[], orderedIds: readonly string[]): StepRecord[] {
  const sortedSteps = steps
    .filter((step) => orderedIds.includes(step.id))
    .sort((first, second) => orderedIds.indexOf(first.id) - orderedIds.indexOf(second.id));
  const unorderedSteps = steps
    .filter((step) => !orderedIds.includes(step.id))
    .sort((first, second) => (first.startedOn + first.id < second.startedOn + second.id ? -1 : 1));

  for (const step of unorderedSteps) {
    const laterIndex = sortedSteps.findIndex((other) => getLayerIndex(other) > getLayerIndex(step));
    sortedSteps.splice(laterIndex === -1 ? sortedSteps.length : laterIndex, 0, step);
  }
  return sortedSteps;
}

/** Returns `stepIds` with `stepId` moved by `offset` positions, stopping at either end. */
export function moveStepId(stepIds: readonly string[], stepId: string, offset: number): string[] {
  const movedIds = stepIds.filter((id) => id !== stepId);
  movedIds.splice(Math.max(0, stepIds.indexOf(stepId) + offset), 0, stepId);
  return movedIds;
}
