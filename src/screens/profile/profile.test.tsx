import { fireEvent, screen, within } from '@testing-library/react-native';
import { advanceTime, pressControl, renderApp } from '../../testing/render-app';
import { createTestDevice, TEST_SCAN, type TestDevice } from '../../testing/test-device';

const SYNC_DELAY_MS = 5000;
const EARLIER_SCAN_ID = '2027-04-20_00000000-0000-4000-8000-0000000000aa';

async function readSyncedOverrides({ api }: TestDevice) {
  await advanceTime(SYNC_DELAY_MS);
  return api.findRecord('traitOverrides', 'singleton');
}

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 5, 11, 12) }));

describe('Profile', () => {
  it.each(['/profile', '/trait/faceShape', '/concerns', '/scans'])(
    'offers the first scan at %s',
    async (url) => {
      await renderApp(createTestDevice(), url);

      expect(screen.getByRole('button', { name: 'Start your scan' })).toBeOnTheScreen();
    },
  );

  it('offers Settings before the first scan', async () => {
    await renderApp(createTestDevice(), '/profile');

    expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();
  });

  it('shows the archetype with its runner-up', async () => {
    await renderApp(createTestDevice({ scan: {} }), '/profile');

    expect(screen.getByRole('heading', { name: 'Soft Autumn' })).toBeOnTheScreen();
    expect(screen.getByText(/Close to Warm Autumn/)).toBeOnTheScreen();
  });

  it.each([
    ['swatches', 'Soft terracotta'],
    ['celebrity matches', 'Rihanna'],
  ])('lists the archetype’s %s', async (_listName, expectedItem) => {
    await renderApp(createTestDevice({ scan: {} }), '/profile');

    expect(screen.getByRole('listitem', { name: expectedItem })).toBeOnTheScreen();
  });

  it.each([
    [6, 'Next scan, July 23'],
    [4, 'Next scan, July 9'],
  ])('dates the next scan %d weeks after the last', async (rescanWeeks, expectedLabel) => {
    await renderApp(createTestDevice({ profile: { rescanWeeks }, scan: {} }), '/profile');

    expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
  });

  it('says that an overdue scan is due now', async () => {
    const device = createTestDevice();
    device.api.putRecord('scans', EARLIER_SCAN_ID, TEST_SCAN);

    await renderApp(device, '/profile');

    expect(screen.getByRole('button', { name: 'Next scan, Due now' })).toBeOnTheScreen();
  });

  it.each([
    ['severe', 1],
    ['moderate', 0],
  ] as const)('for a %s concern shows the dermatologist advice %d times', async (severity, expectedCount) => {
    await renderApp(createTestDevice({ scan: { concerns: [{ type: 'redness', severity }] } }), '/profile');

    expect(screen.queryAllByText('Worth seeing a dermatologist')).toHaveLength(expectedCount);
  });

  it('explains the skin type with the answers of the scan', async () => {
    await renderApp(createTestDevice({ scan: {} }), '/profile');

    expect(screen.getByText(/feels comfortable after washing and shines in the T-zone/)).toBeOnTheScreen();
  });

  it('keeps the name of an unpublished archetype', async () => {
    await renderApp(createTestDevice({ scan: {}, content: { archetypes: [] } }), '/profile');

    expect(screen.getByRole('heading', { name: 'Soft Autumn' })).toBeOnTheScreen();
  });

  it('offers another palette for an unpublished archetype', async () => {
    await renderApp(createTestDevice({ scan: {}, content: { archetypes: [] } }), '/profile');

    expect(screen.getByRole('button', { name: 'Choose a palette' })).toBeOnTheScreen();
  });
});

describe('Trait correction', () => {
  it('lists the result and the runner-up first', async () => {
    await renderApp(createTestDevice({ scan: { faceShape: 'triangle' } }), '/trait/faceShape');

    const [firstOption, secondOption] = screen.getAllByRole('radio');
    expect(firstOption).toHaveAccessibleName('Triangle · your scan');
    expect(secondOption).toHaveAccessibleName('Heart · runner-up');
  });

  it('syncs the chosen value', async () => {
    const device = createTestDevice({ scan: {} });
    await renderApp(device, '/trait/eyeShape');

    await pressControl('radio', 'Monolid');

    expect(await readSyncedOverrides(device)).toEqual({ eyeShape: 'monolid' });
  });

  it('still shows the result of the scan', async () => {
    await renderApp(createTestDevice({ scan: {} }), '/trait/undertone');

    await pressControl('radio', 'Olive');

    expect(screen.getByText('You chose this. Your scan suggested Warm.')).toBeOnTheScreen();
  });

  it('restores the previous value on Undo', async () => {
    await renderApp(createTestDevice({ scan: {} }), '/trait/skinType');
    await pressControl('radio', 'Dry');

    await pressControl('button', 'Undo');

    expect(screen.getByRole('radio', { name: /^Combination/ })).toBeChecked();
  });

  it('removes only that correction when the member picks the result of the scan', async () => {
    const device = createTestDevice({ scan: {} });
    device.api.putRecord('traitOverrides', 'singleton', { contrast: 'high', undertone: 'cool' });
    await renderApp(device, '/trait/contrast');

    await pressControl('radio', /^Medium/);

    expect(await readSyncedOverrides(device)).toEqual({ undertone: 'cool' });
  });
});

describe('Concern correction', () => {
  async function setSeverity(concernLabel: string, name: string) {
    fireEvent.press(within(screen.getByLabelText(concernLabel)).getByRole('radio', { name }));
    await advanceTime(0);
  }

  it('advises a dermatologist when the member marks a concern as severe', async () => {
    await renderApp(createTestDevice({ scan: {} }), '/concerns');

    await setSeverity('Breakouts', 'Severe');

    expect(screen.getByText(/Marked as severe: breakouts/)).toBeOnTheScreen();
  });

  it('returns to the findings of the scan on reset', async () => {
    const device = createTestDevice({ scan: {} });
    await renderApp(device, '/concerns');
    await setSeverity('Shine', 'Mild');

    await pressControl('button', 'Reset to my scan');

    expect(await readSyncedOverrides(device)).toEqual({});
  });

  it.each([
    ['13-17', 0],
    ['18-29', 1],
  ] as const)('for the age band %s lists fine lines %d times', async (ageBand, expectedCount) => {
    await renderApp(createTestDevice({ profile: { ageBand }, scan: {} }), '/concerns');

    expect(screen.queryAllByText('Fine lines')).toHaveLength(expectedCount);
  });
});

describe('Past scans', () => {
  it('says what changed since the scan before', async () => {
    const device = createTestDevice({ scan: { concerns: [{ type: 'dryness', severity: 'mild' }] } });
    device.api.putRecord('scans', EARLIER_SCAN_ID, {
      ...TEST_SCAN,
      skinType: 'dry',
      concerns: [{ type: 'dryness', severity: 'severe' }],
    });

    await renderApp(device, '/scans');

    expect(await screen.findByText('Dryness: eased from severe to mild')).toBeOnTheScreen();
    expect(screen.getByText('Skin type: from Dry to Combination')).toBeOnTheScreen();
  });

  it('omits a failed scan', async () => {
    const device = createTestDevice({ scan: {} });
    device.api.putRecord('scans', EARLIER_SCAN_ID, {
      ...TEST_SCAN,
      status: 'failed',
      errorCode: 'low_confidence',
    });

    await renderApp(device, '/scans');

    expect(await screen.findByText(/Your first scan/)).toBeOnTheScreen();
    expect(screen.queryByText('April 20')).not.toBeOnTheScreen();
  });
});

it('does not compare scans of different analyzer versions', async () => {
  const device = createTestDevice({ scan: { analyzerVersion: 2 } });
  device.api.putRecord('scans', EARLIER_SCAN_ID, TEST_SCAN);

  await renderApp(device, '/scans');

  expect(await screen.findByText(/updated our analysis/)).toBeOnTheScreen();
});
