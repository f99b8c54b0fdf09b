import { expect, it } from 'vitest';
import { createDatedId } from '../schemas/primitives';
import { computeStreak } from './streak';
import { createRoutineStep } from './testing/routine-fixtures';

const FRIDAY = '2027-06-11';
const DAILY_STEP = createRoutineStep();

function createCompletions(dates: string[], done = true) {
  return dates.map((date) => ({ id: createDatedId(date, DAILY_STEP.id), done }));
}

it.each([
  ['no completions', [], 0],
  ['consecutive days through today', ['2027-06-09', '2027-06-10', '2027-06-11'], 3],
  ['an unfinished today', ['2027-06-09', '2027-06-10'], 2],
  ['a missed yesterday', ['2027-06-08', '2027-06-09', '2027-06-11'], 1],
  ['a completion dated tomorrow after a flight west', ['2027-06-10', '2027-06-11', '2027-06-12'], 3],
])('counts %s', (_, dates, expectedDayCount) => {
  expect(computeStreak(createCompletions(dates), [DAILY_STEP], FRIDAY).dayCount).toBe(expectedDayCount);
});

it('does not count a completion that was undone', () => {
  expect(computeStreak(createCompletions([FRIDAY], false), [DAILY_STEP], FRIDAY).dayCount).toBe(0);
});

it('continues across weekdays without due steps', () => {
  const steps = [createRoutineStep({ weekdays: [1, 5] })];

  expect(computeStreak(createCompletions(['2027-06-04', '2027-06-07']), steps, FRIDAY).dayCount).toBe(2);
});

it('ends after a week without completions when there are no steps', () => {
  expect(computeStreak(createCompletions(['2027-06-03']), [], FRIDAY).dayCount).toBe(0);
});

it('reports the missed day as the boundary', () => {
  expect(computeStreak(createCompletions(['2027-06-10']), [DAILY_STEP], FRIDAY).boundaryDate).toBe(
    '2027-06-09',
  );
});
