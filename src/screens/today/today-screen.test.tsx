import { addCalendarDays } from '@tonelle/engine/dates/local-date';
import {
  createTestLesson,
  createTestStep,
  createTestTip,
} from '@tonelle/engine/learn/testing/lesson-fixtures';
import { createDatedId, parseDatedId } from '@tonelle/engine/schemas/primitives';
import type { SkinCheck } from '@tonelle/engine/schemas/skin-check';
import { createCheck } from '@tonelle/engine/tracker/testing/checks';
import { createSwitch } from '@tonelle/engine/tracker/testing/switches';
import { act, screen } from '@testing-library/react-native';
import { advanceTime, pressControl, renderApp } from '../../testing/render-app';
import { createTestDevice, type TestDevice, type TestDeviceOptions } from '../../testing/test-device';
import { TEST_STEP } from '../../testing/test-records';
import { setTimeZone } from '../../testing/time-zone';
import { createRoutineDevice, listPushedMutations } from '../routine/testing/routine-device';

const MINUTE_MS = 60_000;

function createDeviceAt(localTime: string, options?: TestDeviceOptions) {
  jest.setSystemTime(new Date(localTime));
  return createRoutineDevice(options);
}

/** Adds one completion on each of the `dayCount` days before `date`. */
function addStreak({ api, adapters }: TestDevice, date: string, dayCount: number) {
  for (let ageDays = 1; ageDays <= dayCount; ageDays += 1) {
    api.putRecord(
      'routineCompletions',
      createDatedId(addCalendarDays(date, -ageDays), adapters.createUuid()),
      { done: true },
    );
  }
}

/** Moves the clock while the app stays in the foreground, and lets the next minute pass. */
async function advanceClockTo(localTime: string) {
  jest.setSystemTime(new Date(localTime).getTime() - MINUTE_MS);
  await advanceTime(MINUTE_MS);
}

async function returnToForeground({ adapters }: TestDevice) {
  act(() => adapters.foregroundEntries.emit());
  await advanceTime(0);
}

function getCleanseCheckbox() {
  return screen.getByRole('checkbox', { name: 'Cleanse' });
}

beforeEach(() => setTimeZone('Europe/Berlin'));

describe('the checklist', () => {
  it('is replaced by "Start your scan" before the first scan', async () => {
    await renderApp(createTestDevice());

    expect(screen.getByRole('button', { name: 'Start your scan' })).toBeOnTheScreen();
    expect(screen.queryAllByRole('checkbox')).toEqual([]);
  });

  it.each([
    ['07:30', 'Good morning, Zoë', 'Morning routine'],
    ['21:30', 'Good evening, Zoë', 'Evening routine'],
  ])('opens at %s on the current period', async (clockTime, expectedGreeting, expectedTitle) => {
    await renderApp(createDeviceAt(`2027-06-11T${clockTime}`));

    expect(screen.getByRole('heading', { name: expectedGreeting })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });

  it.each([
    ['30-44', 1],
    ['13-17', 0],
  ] as const)(
    'for the age band %s shows the day of an aging trial %d times',
    async (ageBand, expectedCount) => {
      const device = createDeviceAt('2027-06-11T07:30', { profile: { ageBand } });
      const productSwitch = { ...createSwitch('2027-06-08'), targetMetric: 'aging' } as const;
      device.api.putRecord('routineSteps', productSwitch.stepId, {
        ...TEST_STEP,
        product: productSwitch.newProduct,
      });
      device.api.putRecord('productSwitches', device.adapters.createUuid(), productSwitch);

      await renderApp(device);

      expect(screen.queryAllByText(/day 3/)).toHaveLength(expectedCount);
    },
  );

  it('shows the pregnancy caution of a retinoid', async () => {
    const device = createDeviceAt('2027-06-11T21:30');
    device.api.putRecord('routineSteps', device.adapters.createUuid(), {
      ...TEST_STEP,
      period: 'PM',
      title: 'Retinol',
    });

    await renderApp(device);

    expect(screen.getByText(/^Skip retinoids if you’re pregnant/)).toBeOnTheScreen();
  });

  it('shows a tick while its request is unanswered', async () => {
    const device = createDeviceAt('2027-06-11T07:30');
    await renderApp(device);
    device.api.setHandler('POST /sync/push', () => new Promise(() => undefined));

    await pressControl('checkbox', 'Cleanse');

    expect(getCleanseCheckbox()).toBeChecked();
  });

  it('starts a new morning when the app is left open overnight', async () => {
    await renderApp(createDeviceAt('2027-06-30T07:30'));
    await pressControl('checkbox', 'Cleanse');
    await pressControl('radio', 'PM');

    await advanceClockTo('2027-07-01T07:30');

    expect(screen.getByText('Thursday, July 1')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Morning routine' })).toBeOnTheScreen();
    expect(getCleanseCheckbox()).not.toBeChecked();
  });

  it('dates a tick at 00:20 to the evening before', async () => {
    const device = createDeviceAt('2027-06-12T00:20');
    await renderApp(device);

    await pressControl('checkbox', 'Cleanse');

    expect(listPushedMutations(device, 'routineCompletions').map(({ id }) => parseDatedId(id).date)).toEqual([
      '2027-06-11',
    ]);
  });

  it('keeps an evening tick visible until 03:00', async () => {
    await renderApp(createDeviceAt('2027-06-11T23:50'));
    await pressControl('checkbox', 'Cleanse');

    await advanceClockTo('2027-06-12T02:59');

    expect(getCleanseCheckbox()).toBeChecked();
  });

  it('keeps an evening tick visible through the repeated hour of a clock change', async () => {
    await renderApp(createDeviceAt('2027-10-31T02:30+02:00'));
    await pressControl('checkbox', 'Cleanse');

    await advanceClockTo('2027-10-31T02:45+01:00');

    expect(getCleanseCheckbox()).toBeChecked();
  });
});

describe('the streak', () => {
  it('reads "Day one" before any day is completed', async () => {
    await renderApp(createDeviceAt('2027-06-11T07:30'));

    expect(screen.getByRole('button', { name: 'Streak, Day one' })).toBeOnTheScreen();
  });

  it('is not broken by an unfinished today', async () => {
    const device = createDeviceAt('2027-06-11T21:30');
    addStreak(device, '2027-06-11', 3);

    await renderApp(device);

    expect(screen.getByRole('button', { name: 'Streak, 3 days' })).toBeOnTheScreen();
  });

  it('reaches back through months that are not loaded at start', async () => {
    const device = createDeviceAt('2027-06-01T07:30');
    addStreak(device, '2027-06-01', 100);

    await renderApp(device);

    expect(await screen.findByRole('button', { name: 'Streak, 100 days' })).toBeOnTheScreen();
  });

  it('counts the 23-hour day of a clock change', async () => {
    const device = createDeviceAt('2027-03-29T03:10');
    addStreak(device, '2027-03-29', 3);

    await renderApp(device);

    expect(screen.getByRole('button', { name: 'Streak, 3 days' })).toBeOnTheScreen();
  });

  it('keeps a tick from Saturday in Auckland after landing on Friday in Los Angeles', async () => {
    setTimeZone('Pacific/Auckland');
    const device = createDeviceAt('2027-06-12T07:30');
    addStreak(device, '2027-06-12', 2);
    await renderApp(device);
    await pressControl('checkbox', 'Cleanse');

    setTimeZone('America/Los_Angeles');
    await returnToForeground(device);

    expect(screen.getByText('Friday, June 11')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Streak, 3 days' })).toBeOnTheScreen();
  });
});

it('shows the earlier evening with its ticks after flying west', async () => {
  const device = createDeviceAt('2027-06-11T22:00');
  await renderApp(device);
  await pressControl('checkbox', 'Cleanse');
  await advanceClockTo('2027-06-12T08:00');

  setTimeZone('America/Los_Angeles');
  await returnToForeground(device);

  expect(screen.getByRole('heading', { name: 'Evening routine' })).toBeOnTheScreen();
  expect(getCleanseCheckbox()).toBeChecked();
});

describe('the rescan prompt, for a scan on February 1 and an interval of 8 weeks', () => {
  it.each([
    ['2027-03-28T23:59', 0],
    ['2027-03-29T00:00', 1],
  ])('at %s, after a clock change, appears %d times', async (localTime, expectedCount) => {
    await renderApp(createDeviceAt('2027-02-01T12:00', { profile: { rescanWeeks: 8 } }));

    await advanceClockTo(localTime);

    expect(screen.queryAllByText('Time to rescan')).toHaveLength(expectedCount);
  });
});

describe('the skin check', () => {
  async function renderWithCheck(quality: SkinCheck['quality'], options?: TestDeviceOptions) {
    const device = createDeviceAt('2027-06-11T07:30', options);
    const check = createCheck({ date: '2027-06-11', quality, hydration: 72, texture: 68, pores: 61 });
    device.api.putRecord('skinChecks', check.id, check);
    await renderApp(device);
  }

  it('shows a teenager the scores without aging', async () => {
    await renderWithCheck('ok', { profile: { ageBand: '13-17' } });

    expect(
      screen.getByRole('button', { name: 'Today’s check is in, Hydration 72, Texture 68, Pores 61' }),
    ).toBeOnTheScreen();
  });

  it('offers a retake after a low-quality check', async () => {
    await renderWithCheck('blurred');

    expect(screen.getByRole('button', { name: 'Retake today’s skin check' })).toBeOnTheScreen();
  });
});

describe('lessons', () => {
  const lesson = createTestLesson({
    id: 'blush',
    title: 'Blush',
    kind: 'epic',
    steps: [createTestStep(), createTestStep()],
  });

  it('offers the step at which the member left a lesson', async () => {
    const device = createRoutineDevice({ content: { lessons: [lesson] } });
    device.api.putRecord('lessonProgress', 'blush', {
      stepIndex: 1,
      updatedAt: '2027-01-01T00:00:00Z',
      completedAt: null,
    });

    await renderApp(device);

    expect(screen.getByRole('button', { name: 'Blush, Continue · Step 2 of 2' })).toBeOnTheScreen();
  });

  it('opens the lesson of the tip', async () => {
    const app = await renderApp(
      createRoutineDevice({ content: { lessons: [lesson], tips: [createTestTip({ lessonId: 'blush' })] } }),
    );

    await pressControl('button', 'Open Blush');

    expect(app.getPathname()).toBe('/lesson/blush');
  });
});
