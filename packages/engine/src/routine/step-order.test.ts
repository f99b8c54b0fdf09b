import { expect, it } from 'vitest';
import { moveStepId, sortSteps } from './step-order';
import { createOwnProduct, createRoutineStep } from './testing/routine-fixtures';

const STEPS = [
  createRoutineStep({ id: 'sunscreen', category: 'sunscreen' }),
  createRoutineStep({ id: 'custom', category: null }),
  createRoutineStep({ id: 'serum', category: 'serum' }),
  createRoutineStep({ id: 'cleanser', category: 'cleanser' }),
];

function listSortedIds(orderedIds: string[]): string[] {
  return sortSteps(STEPS, orderedIds).map(({ id }) => id);
}

it('defaults to layering order', () => {
  expect(listSortedIds([])).toEqual(['cleanser', 'serum', 'custom', 'sunscreen']);
});

it('puts spot patches directly after the cleanser', () => {
  const product = createOwnProduct('Hydrocolloid spot patches');
  const steps = [...STEPS, createRoutineStep({ id: 'patches', category: 'treatment', product })];

  expect(sortSteps(steps, [])[1]?.id).toBe('patches');
});

it('follows the member’s order', () => {
  expect(listSortedIds(['custom', 'sunscreen', 'cleanser', 'serum'])).toEqual([
    'custom',
    'sunscreen',
    'cleanser',
    'serum',
  ]);
});

it('inserts a step that the order omits at its layer', () => {
  expect(listSortedIds(['cleanser', 'custom', 'sunscreen'])).toEqual([
    'cleanser',
    'serum',
    'custom',
    'sunscreen',
  ]);
});

it('ignores the id of a deleted step', () => {
  expect(listSortedIds(['deleted', 'cleanser'])).toEqual(['cleanser', 'serum', 'custom', 'sunscreen']);
});

it.each([
  ['b', -1, ['b', 'a', 'c']],
  ['b', 1, ['a', 'c', 'b']],
  ['a', -1, ['a', 'b', 'c']],
  ['c', 1, ['a', 'b', 'c']],
])('moves %s by %d', (stepId, offset, expectedIds) => {
  expect(moveStepId(['a', 'b', 'c'], stepId, offset)).toEqual(expectedIds);
});
