import { randomUUID } from 'node:crypto';
import { addCalendarDays, toLocalDate, type LocalDate } from '@tonelle/engine/dates/local-date';
import { clampValue } from '@tonelle/engine/math/scalar';
import { isStepDue, type StepRecord } from '@tonelle/engine/routine/schedule';
import { createDatedId } from '@tonelle/engine/schemas/primitives';
import type { DemoCheck } from './demo-captures';
import type { DemoMemberOptions } from './demo-member';
import { getDemoTimestamp, type DemoRecord } from './demo-records';

const SCAN_INTERVAL_DAYS = 42;
const SWITCH_AGE_DAYS = 31;
const SWITCH_EFFECT_DAYS = 16;
const SWITCH_HYDRATION_GAIN = 7;
const SKIPPED_CHECK_INTERVAL_DAYS = 9;
const SKIPPED_ROUTINE_INTERVAL_DAYS = 13;

/** Returns repeatable day-to-day noise between -2 and 2; each `frequency` gives another sequence. */
function getScoreNoise(ageDays: number, frequency: number): number {
  return Math.round(2 * Math.sin(ageDays * ageDays * frequency));
}

function createDailyCheck(ageDays: number, today: LocalDate): DemoCheck {
  const effectProgress = clampValue((SWITCH_AGE_DAYS - ageDays) / SWITCH_EFFECT_DAYS, 0, 1);
  return {
    date: addCalendarDays(today, -ageDays),
    hydration: 64 + Math.round(effectProgress * SWITCH_HYDRATION_GAIN) + getScoreNoise(ageDays, 1),
    texture: 66 + Math.round(effectProgress * 2) + getScoreNoise(ageDays, 2),
    pores: 61 + getScoreNoise(ageDays, 4),
    aging: 84 + getScoreNoise(ageDays, 5),
  };
}

function createCompletions(steps: StepRecord[], date: LocalDate): DemoRecord[] {
  return steps
    .filter((step) => isStepDue(step, date))
    .map((step) => ({
      collection: 'routineCompletions',
      id: createDatedId(date, step.id),
      data: { done: true },
    }));
}

function createMoisturizerSwitch(steps: StepRecord[], today: LocalDate): DemoRecord[] {
  const step = steps.find(({ category, period }) => category === 'moisturizer' && period === 'PM');
  if (step === undefined || step.product === null) return [];
  const data = {
    stepId: step.id,
    oldProduct: { productId: null, name: 'Light lotion', linkUrl: null, isAntiAging: false },
    newProduct: step.product,
    startedOn: addCalendarDays(today, -SWITCH_AGE_DAYS),
    targetMetric: 'hydration' as const,
  };
  return [{ collection: 'productSwitches', id: randomUUID(), data }];
}

function createLessonProgress(today: LocalDate): DemoRecord[] {
  const updatedAt = getDemoTimestamp(addCalendarDays(today, -1), today);
  return [
    {
      collection: 'lessonProgress',
      id: 'evening-cleanse',
      data: { stepIndex: 0, updatedAt, completedAt: updatedAt },
    },
    {
      collection: 'lessonProgress',
      id: 'blush-that-lifts',
      data: { stepIndex: 2, updatedAt, completedAt: null },
    },
  ];
}

/**
 * Returns the options of a member who has used the app on most of the `dayCount` days before `today`:
 * a scan every six weeks, checks, completions, lesson progress and a product switch that raised hydration.
 */
export function createDemoHistory(dayCount: number, today = toLocalDate(new Date())): DemoMemberOptions {
  const agesInDays = Array.from({ length: dayCount }, (_, dayIndex) => dayCount - dayIndex);
  return {
    today,
    scans: agesInDays
      .filter((ageDays) => (dayCount - ageDays) % SCAN_INTERVAL_DAYS === 0)
      .map((ageDays) => ({ ageDays })),
    checks: agesInDays
      .filter((ageDays) => ageDays % SKIPPED_CHECK_INTERVAL_DAYS !== 0)
      .map((ageDays) => createDailyCheck(ageDays, today)),
    records: (steps) => [
      ...agesInDays
        .filter((ageDays) => ageDays % SKIPPED_ROUTINE_INTERVAL_DAYS !== 0)
        .flatMap((ageDays) => createCompletions(steps, addCalendarDays(today, -ageDays))),
      ...(dayCount > SWITCH_AGE_DAYS ? createMoisturizerSwitch(steps, today) : []),
      ...createLessonProgress(today),
      { collection: 'favoriteLooks', id: 'candlelight', data: { isFavorite: true } },
    ],
  };
}
