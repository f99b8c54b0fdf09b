import type { Profile } from '@tonelle/engine/schemas/profile';
import type { ProductSwitch } from '@tonelle/engine/schemas/routine';
import { createCheck, createChecks, SECOND_BASELINE_ID } from '@tonelle/engine/tracker/testing/checks';
import { createSwitch } from '@tonelle/engine/tracker/testing/switches';
import { fireEvent, screen } from '@testing-library/react-native';
import type { CheckRecord } from '../../state/tracker';
import { advanceTime, pressControl, renderApp } from '../../testing/render-app';
import { createTestDevice } from '../../testing/test-device';
import { TEST_STEP } from '../../testing/test-records';
import { createTrackerDevice, setToday } from './testing/tracker-device';

/** The windows are March 1-14 and March 29 to April 12. */
const SERUM_SWITCH = createSwitch('2027-03-15');
const beforeChecks = createChecks({ startDate: '2027-03-10', count: 5, hydration: 60 });
const keepChecks = [...beforeChecks, ...createChecks({ startDate: '2027-03-29', count: 5, hydration: 67 })];

async function openTracker(
  checks: CheckRecord[],
  switches: ProductSwitch[] = [],
  profile: Partial<Profile> = {},
) {
  const device = createTrackerDevice(checks, profile);
  for (const productSwitch of switches)
    device.api.putRecord('productSwitches', device.adapters.createUuid(), productSwitch);
  await renderApp(device, '/tracker');
  await advanceTime(0);
  return device;
}

beforeEach(() => setToday('2027-04-05'));

describe('the tracker without a history', () => {
  it('asks a member without a scan to start one', async () => {
    await renderApp(createTestDevice(), '/tracker');

    expect(screen.getByRole('button', { name: 'Start your scan' })).toBeOnTheScreen();
  });

  it('invites a scanned member to a first check', async () => {
    await openTracker([]);

    expect(screen.getByRole('button', { name: 'Take your first check' })).toBeOnTheScreen();
  });

  it('counts down the first week', async () => {
    await openTracker(createChecks({ startDate: '2027-04-04', count: 2 }));

    expect(screen.getByText('5 checks to your first trend')).toBeOnTheScreen();
  });
});

describe('the chart', () => {
  it('follows the selected score', async () => {
    await openTracker([createCheck({ date: '2027-04-05', pores: 48 })]);

    await pressControl('radio', 'Pores, 48');

    expect(screen.getByLabelText('Pores chart. 1 check, latest 48 on April 5')).toBeOnTheScreen();
  });

  it('loads older months for a longer range', async () => {
    await openTracker(['2026-06-01', '2027-03-01', '2027-04-05'].map((date) => createCheck({ date })));

    await pressControl('radio', '1Y');

    expect(screen.getByLabelText(/^Hydration chart\. 3 checks/)).toBeOnTheScreen();
  });

  it('offers no range while the history fits in two weeks', async () => {
    await openTracker([createCheck({ date: '2027-03-23' })]);

    expect(screen.getByLabelText(/^Hydration chart\. 1 check/)).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: '6W' })).toBeNull();
  });

  it('selects six weeks once the history is longer than two', async () => {
    await openTracker([createCheck({ date: '2027-03-22' })]);

    expect(screen.getByRole('radio', { name: '6W' })).toBeChecked();
  });

  it('marks a product switch', async () => {
    await openTracker(keepChecks, [SERUM_SWITCH]);

    expect(screen.getByLabelText(/New product on March 15$/)).toBeOnTheScreen();
  });

  it('summarizes the change since the latest baseline only', async () => {
    await openTracker([
      ...beforeChecks,
      ...createChecks({ startDate: '2027-04-03', count: 2, hydration: 80, baselineId: SECOND_BASELINE_ID }),
    ]);

    expect(screen.getByLabelText(/The 7-day average went from 80 to 80/)).toBeOnTheScreen();
  });

  it('marks a new baseline', async () => {
    await openTracker([...keepChecks, createCheck({ date: '2027-04-04', baselineId: SECOND_BASELINE_ID })]);

    expect(screen.getByLabelText(/New baseline on April 4$/)).toBeOnTheScreen();
  });
});

describe('the weekly table', () => {
  it('states each mean with its change', async () => {
    await openTracker([
      createCheck({ date: '2027-03-29', hydration: 60 }),
      createCheck({ date: '2027-03-30', hydration: 64 }),
    ]);

    expect(screen.getByLabelText(/^Mar 30 – Apr 5\. 1 check\. Hydration 64, change \+4\./)).toBeOnTheScreen();
  });

  it('adds earlier weeks on request', async () => {
    await openTracker([createCheck({ date: '2027-02-10' }), createCheck({ date: '2027-04-05' })]);

    await pressControl('button', 'Show earlier weeks');

    expect(screen.getByLabelText(/^Feb 9 – Feb 15\. 1 check/)).toBeOnTheScreen();
  });
});

describe('the verdict card', () => {
  it.each([
    [54, 'Change'],
    [63, 'No clear effect'],
  ])('labels a hydration of 60 before and %i after "%s"', async (hydration, expectedLabel) => {
    await openTracker(
      [...beforeChecks, ...createChecks({ startDate: '2027-03-29', count: 5, hydration })],
      [SERUM_SWITCH],
    );

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  });

  it('shows a decimal when whole means would suggest five points', async () => {
    const afterChecks = [
      ...createChecks({ startDate: '2027-03-29', count: 4, hydration: 65 }),
      createCheck({ date: '2027-04-03', hydration: 63 }),
    ];

    await openTracker([...beforeChecks, ...afterChecks], [SERUM_SWITCH]);

    expect(screen.getByText('64.6')).toBeOnTheScreen();
  });

  it('is provisional before day 28', async () => {
    await openTracker(keepChecks, [SERUM_SWITCH]);

    expect(screen.getByText(/^Provisional until April 12/)).toBeOnTheScreen();
  });

  it('says how often the step was done', async () => {
    const { api, adapters } = await openTracker(keepChecks, [SERUM_SWITCH]);
    api.putRecord('routineSteps', SERUM_SWITCH.stepId, TEST_STEP);
    api.putRecord('routineCompletions', `2027-03-16_${SERUM_SWITCH.stepId}`, { done: true });

    adapters.foregroundEntries.emit();
    await advanceTime(100);

    expect(await screen.findByText(/you used it on 1 of 21 days/)).toBeOnTheScreen();
  });

  it('says when the answer is due', async () => {
    await openTracker(keepChecks.slice(0, 8), [SERUM_SWITCH]);

    expect(screen.getByText('With a check each day, your answer is due April 6.')).toBeOnTheScreen();
  });

  it('names another switch of the same weeks', async () => {
    await openTracker(keepChecks, [SERUM_SWITCH, createSwitch('2027-04-01', 'Clay mask')]);

    expect(screen.getByText(/^You also started Clay mask/)).toBeOnTheScreen();
  });

  it('gives no verdict for a product that was replaced after three days', async () => {
    const nextSwitch = {
      ...createSwitch('2027-03-18', 'Barrier serum'),
      oldProduct: SERUM_SWITCH.newProduct,
    };

    await openTracker(keepChecks, [SERUM_SWITCH, nextSwitch]);
    fireEvent.press(await screen.findByRole('button', { name: 'Hydrating serum, Not enough data' }));

    expect(await screen.findByRole('heading', { name: 'Stopped after 3 days' })).toBeOnTheScreen();
  });

  it('opens for a switch of last year', async () => {
    const oldChecks = [
      ...createChecks({ startDate: '2026-05-27', count: 5, hydration: 70 }),
      ...createChecks({ startDate: '2026-06-15', count: 5, hydration: 61 }),
    ];
    await openTracker([...oldChecks, ...keepChecks], [SERUM_SWITCH, createSwitch('2026-06-01', 'Toner')]);

    fireEvent.press(await screen.findByRole('button', { name: 'Toner, Change' }));

    expect(await screen.findByText('Hydration is down 9 points')).toBeOnTheScreen();
  });

  it('hides aging from a minor whose phone still holds adult records', async () => {
    await openTracker(keepChecks, [SERUM_SWITCH, { ...SERUM_SWITCH, targetMetric: 'aging' }], {
      ageBand: '13-17',
    });

    expect(screen.getByText('Hydration is up 7 points')).toBeOnTheScreen();
    expect(screen.queryByText(/fine.line/i, { includeHiddenElements: true })).toBeNull();
  });
});
