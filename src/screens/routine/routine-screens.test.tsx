import { SINGLETON_ID } from '@tonelle/engine/schemas/collections';
import { createRoutineStep } from '@tonelle/engine/routine/testing/routine-fixtures';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, pressControl, renderApp } from '../../testing/render-app';
import { TEST_PROFILE, TEST_SCAN, type TestDevice } from '../../testing/test-device';
import { createRoutineDevice, listPushedMutations } from './testing/routine-device';

const RESCAN_ID = '2099-01-01_11111111-1111-4111-8111-111111111111';

async function openRoutine(period: 'AM' | 'PM', device = createRoutineDevice()) {
  await renderApp(device, `/routine?period=${period}`);
  await advanceTime(1000);
  return device;
}

function openRetinoidRoutine() {
  return openRoutine(
    'PM',
    createRoutineDevice({ profile: { skillLevel: 'intermediate', goals: ['fine_lines', 'smooth_texture'] } }),
  );
}

async function pullChanges({ adapters }: TestDevice) {
  act(() => adapters.connectivityChanges.emit());
  await advanceTime(1000);
}

function expectStepTitles(expectedTitles: string[]) {
  expect(screen.getAllByRole('button', { name: /^Step \d+,/ })).toHaveLength(expectedTitles.length);
  expectedTitles.forEach((title, index) => {
    expect(screen.getByLabelText(new RegExp(`^Step ${index + 1}, ${title},`))).toBeOnTheScreen();
  });
}

async function enterOwnProduct(name: string) {
  await pressControl('radio', 'My own product');
  fireEvent.changeText(screen.getByLabelText('Product name'), name);
}

async function startOwnToner(name: string) {
  await pressControl('button', 'Add a step');
  await pressControl('button', /^Kind of step/);
  await pressControl('radio', 'Toner');
  await enterOwnProduct(name);
}

describe('adding a step', () => {
  it('inserts it at its layer', async () => {
    await openRoutine('AM');

    await startOwnToner('Rose water');
    await pressControl('button', 'Save step');

    expectStepTitles(['Cleanse', 'Tone', 'Moisturize', 'Protect']);
  });

  it('starts a product switch', async () => {
    const device = await openRoutine('AM');

    await startOwnToner(' Rose water ');
    await pressControl('button', 'Save step');

    expect(listPushedMutations(device, 'productSwitches')).toMatchObject([
      { data: { oldProduct: null, newProduct: { name: 'Rose water' }, targetMetric: 'hydration' } },
    ]);
  });

  it('keeps the input when a field is invalid', async () => {
    await openRoutine('AM');
    await startOwnToner('Rose water');

    fireEvent.changeText(screen.getByLabelText('Link (optional)'), 'the corner shop');
    await pressControl('button', 'Save step');

    expect(screen.getByText(/^Enter a web address/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Product name')).toHaveDisplayValue('Rose water');
  });

  it('asks before discarding typed text', async () => {
    await openRoutine('AM');
    await startOwnToner('Rose water');

    await pressControl('button', 'Close');
    await pressControl('button', 'Discard');

    expectStepTitles(['Cleanse', 'Moisturize', 'Protect']);
  });

  it('states the limit of a full period', async () => {
    const device = createRoutineDevice();
    for (let index = 0; index < 17; index += 1) {
      device.api.putRecord('routineSteps', device.adapters.createUuid(), createRoutineStep({ period: 'AM' }));
    }

    await renderApp(device, '/routine/new?period=AM');

    expect(screen.getByText(/^A routine holds up to 20 steps/)).toBeOnTheScreen();
  });

  it('gives a notice for an exfoliating acid on the retinoid’s evenings', async () => {
    await openRetinoidRoutine();

    await startOwnToner('Glycolic tonic');

    expect(screen.getByText('Two strong steps · Mon, Thu')).toBeOnTheScreen();
  });
});

describe('a step', () => {
  async function openMorningCleanser() {
    const device = await openRoutine('AM');
    await pressControl('button', /^Step 1, Cleanse/);
    return device;
  }

  it('opens its product’s link', async () => {
    const { adapters } = await openMorningCleanser();

    await pressControl('button', 'View product');

    expect(adapters.openedLinks).toEqual([expect.stringMatching(/^https:.*cleanser/)]);
  });

  it('moves without dragging', async () => {
    await openMorningCleanser();

    await pressControl('button', 'Move later');
    await pressControl('button', 'Back');

    expectStepTitles(['Moisturize', 'Cleanse', 'Protect']);
  });

  it('saves edited weekdays', async () => {
    await openMorningCleanser();

    await pressControl('button', 'Edit step');
    await pressControl('checkbox', 'Saturday');
    await pressControl('checkbox', 'Sunday');
    await pressControl('button', 'Save step');

    expect(screen.getByText('Morning · Mon, Tue, Wed, Thu, Fri')).toBeOnTheScreen();
  });

  it('disappears when deleted', async () => {
    await openMorningCleanser();

    await pressControl('button', 'Delete step');

    expectStepTitles(['Moisturize', 'Protect']);
  });

  it('returns on Undo', async () => {
    await openMorningCleanser();
    await pressControl('button', 'Delete step');

    await pressControl('button', 'Undo');
    await advanceTime(15_000);

    expectStepTitles(['Cleanse', 'Moisturize', 'Protect']);
  });

  async function switchProduct(name: string) {
    await pressControl('button', 'I switched product');
    await enterOwnProduct(name);
    await pressControl('button', 'Save switch');
  }

  it('keeps the first switch after a second', async () => {
    await openMorningCleanser();

    await switchProduct('Oat wash');
    await switchProduct('Rice wash');

    expect(screen.getAllByRole('button', { name: /^Remove the change to (Oat|Rice) wash/ })).toHaveLength(2);
  });

  it('switches the same product in the other period too', async () => {
    await openMorningCleanser();

    await switchProduct('Oat wash');
    await pressControl('button', 'Back');
    await pressControl('radio', 'Evening');

    expect(screen.getByRole('button', { name: /^Step 1, Cleanse, Oat wash/ })).toBeOnTheScreen();
  });

  it('keeps the name of a product that was unpublished', async () => {
    const device = await openRoutine('PM');

    device.api.content = { ...device.api.content, products: [] };
    await pullChanges(device);

    expect(screen.getByText('Hyaluronic acid serum')).toBeOnTheScreen();
  });

  it('is hidden when its product is anti-aging and the age band becomes 13-17', async () => {
    const device = await openRetinoidRoutine();
    expect(screen.getByText('Treat')).toBeOnTheScreen();

    device.api.putRecord('profile', SINGLETON_ID, { ...TEST_PROFILE, ageBand: '13-17' });
    await pullChanges(device);

    expect(screen.queryByText('Treat')).toBeNull();
  });

  it('shows the not-found state for an unknown id', async () => {
    await renderApp(createRoutineDevice(), '/routine/unknown');

    expect(screen.getByRole('heading', { name: 'This step is gone' })).toBeOnTheScreen();
  });
});

describe('proposals', () => {
  async function reviewSensitiveRescan() {
    const device = await openRetinoidRoutine();
    device.api.putRecord('scans', RESCAN_ID, { ...TEST_SCAN, skinType: 'sensitive' });
    await pullChanges(device);
    await pressControl('button', 'Review suggestions');
  }

  it('change nothing when declined', async () => {
    await reviewSensitiveRescan();

    await pressControl('button', 'Keep my routine as it is');

    expect(screen.getByText(/^Skip retinoids/)).toBeOnTheScreen();
    expect(screen.queryByText('Review suggestions')).toBeNull();
  });

  it('replace the retinoid when accepted', async () => {
    await reviewSensitiveRescan();

    await pressControl('button', /^Apply \d+ change/);

    expect(screen.getByRole('button', { name: /Treat, .*bakuchiol/ })).toBeOnTheScreen();
  });

  it('follow a corrected skin type', async () => {
    const device = await openRetinoidRoutine();

    device.api.putRecord('traitOverrides', SINGLETON_ID, { skinType: 'sensitive' });
    await pullChanges(device);

    expect(screen.getByRole('button', { name: 'Review suggestions' })).toBeOnTheScreen();
  });
});
