import { expect, it } from 'vitest';
import { getCurrentPeriod, isStepDue } from './schedule';
import { createRoutineStep } from './testing/routine-fixtures';

it('makes a step due only on its weekdays', () => {
  const fridayStep = createRoutineStep({ weekdays: [5] });

  expect(['2027-06-11', '2027-06-12'].map((date) => isStepDue(fridayStep, date))).toEqual([true, false]);
});

it('never makes a paused step due', () => {
  expect(isStepDue(createRoutineStep({ active: false }), '2027-06-11')).toBe(false);
});

it('makes a step added after midnight due on the evening that is still open', () => {
  expect(isStepDue(createRoutineStep({ startedOn: '2027-06-12' }), '2027-06-11')).toBe(true);
});

it.each([
  ['00:20', 'PM'],
  ['02:59', 'PM'],
  ['03:00', 'AM'],
  ['15:59', 'AM'],
  ['16:00', 'PM'],
])('opens at %s on %s', (clockTime, expectedPeriod) => {
  expect(getCurrentPeriod(new Date(`2027-06-11T${clockTime}`))).toBe(expectedPeriod);
});
