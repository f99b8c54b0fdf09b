import { screen } from '@testing-library/react-native';
import { STARTER_PRODUCTS } from '@tonelle/content/products/index';
import { createTestLook, createTestLookStep } from '@tonelle/engine/looks/testing/look-fixtures';
import { createErrorResponse } from '../../../dev/memory/memory-api';
import { FaceChart } from '../../components/face-chart/face-chart';
import { enableMediaSigning } from '../../testing/media-signing';
import { advanceTime, pressControl, renderApp } from '../../testing/render-app';
import {
  createTestDevice,
  TEST_SCAN,
  type TestDevice,
  type TestDeviceOptions,
} from '../../testing/test-device';

const LOOKS = [
  createTestLook({
    id: 'daylight',
    title: 'Daylight',
    steps: [
      createTestLookStep({ title: 'Sweep the blush', zone: 'blush' }),
      createTestLookStep({ title: 'Paint the lips', zone: 'lips', imageKey: 'uploads/lips.webp' }),
    ],
  }),
  createTestLook({ id: 'neon', title: 'Neon', category: 'creative' }),
  createTestLook({ id: 'frost', title: 'Frost', archetypeIds: ['cool-winter'] }),
];

function createDevice({ scan = {} }: TestDeviceOptions = {}): TestDevice {
  const products = STARTER_PRODUCTS.filter(({ category }) => category === 'blush');
  return createTestDevice({ scan, content: { looks: LOOKS, products } });
}

function listCardLabels(): unknown[] {
  return screen.queryAllByLabelText(/ min$/).map(({ props }): unknown => props.accessibilityLabel);
}

describe('Looks tab', () => {
  it('lists the looks that match the archetype', async () => {
    await renderApp(createDevice(), '/looks');

    expect(listCardLabels()).toEqual(['Daylight, Everyday, 10 min', 'Neon, Creative, 10 min']);
  });

  it('filters by category', async () => {
    await renderApp(createDevice(), '/looks');

    await pressControl('radio', 'Creative');

    expect(listCardLabels()).toEqual(['Neon, Creative, 10 min']);
  });

  it('leads from an empty category back to all looks', async () => {
    await renderApp(createDevice(), '/looks');
    await pressControl('radio', 'Date night');

    await pressControl('button', 'Browse all looks');

    expect(listCardLabels()).toHaveLength(2);
  });

  it('sends a new favorite to the server', async () => {
    const device = createDevice();
    await renderApp(device, '/looks');

    await pressControl('button', 'Add Neon to favorites');
    await advanceTime(5000);

    expect(device.api.findRecord('favoriteLooks', 'neon')).toEqual({ isFavorite: true });
  });

  it('keeps a favorite that no longer matches the archetype', async () => {
    const device = createDevice();
    device.api.putRecord('favoriteLooks', 'frost', { isFavorite: true });
    await renderApp(device, '/looks');

    await pressControl('button', 'Show favorites');

    expect(listCardLabels()).toEqual(['Frost, Everyday, 10 min']);
  });

  it('offers a retry when content has never loaded', async () => {
    const device = createDevice();
    device.api.setHandler('GET /content', () => createErrorResponse(503, 'database_unavailable'));

    await renderApp(device, '/looks');

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});

describe('step view', () => {
  it('opens with the preparation for the skin type', async () => {
    await renderApp(createDevice({ scan: { skinType: 'oily' } }), '/look/daylight');

    expect(screen.getByText(/mattifying primer/)).toBeOnTheScreen();
  });

  it.each([
    ['draws the layers up to the current step', { layers: [{ zone: 'blush' }] }],
    ['marks the zone of the current step', { markedZone: { zone: 'blush' } }],
  ])('%s', async (_title, expectedProps) => {
    await renderApp(createDevice(), '/look/daylight');

    await pressControl('button', 'Start this look');

    expect(screen.UNSAFE_getAllByType(FaceChart).at(-1)?.props).toMatchObject(expectedProps);
  });

  it('links the product that matches the shade', async () => {
    await renderApp(createDevice(), '/look/daylight');

    await pressControl('button', 'Start this look');

    expect(screen.getByRole('link', { name: /^Warm rose cream blush/ })).toBeOnTheScreen();
  });

  it("shows the editor's image of a step", async () => {
    const device = createDevice();
    enableMediaSigning(device.api);
    await renderApp(device, '/look/daylight');

    await pressControl('button', '2. Paint the lips');

    expect(screen.getByLabelText('How it looks: Paint the lips')).toBeOnTheScreen();
  });

  it('stays on the photo from one step to the next', async () => {
    const device = createDevice();
    enableMediaSigning(device.api);
    await renderApp(device, '/look/daylight');
    await pressControl('radio', 'My photo');

    await pressControl('button', 'Start this look');

    expect(screen.getByRole('img', { name: 'Your photo with the blush marked' })).toBeOnTheScreen();
  });

  it('explains a photo that cannot be downloaded', async () => {
    const device = createDevice();
    await renderApp(device, '/look/daylight');
    device.api.isOffline = true;

    await pressControl('radio', 'My photo');

    expect(screen.getByText(/Your photo isn’t on this phone yet/)).toBeOnTheScreen();
  });

  it('offers no makeup toggle without a photo', async () => {
    const device = createDevice();
    await renderApp(device, '/look/daylight');
    device.api.isOffline = true;

    await pressControl('radio', 'My photo');

    expect(screen.queryByRole('button', { name: 'Hide the makeup' })).toBeNull();
  });

  it('returns to the list after the last page', async () => {
    const app = await renderApp(createDevice(), '/looks');
    await pressControl('button', /^Neon/);

    for (const label of ['Start this look', 'Finish', 'Done']) await pressControl('button', label);

    expect(app.getPathname()).toBe('/looks');
  });

  it('leads from an unknown look to the list', async () => {
    const app = await renderApp(createDevice(), '/look/retired');

    await pressControl('button', 'See your looks');

    expect(app.getPathname()).toBe('/looks');
  });
});

describe('face guide', () => {
  it("opens with blush for the member's face shape", async () => {
    await renderApp(createDevice({ scan: { faceShape: 'oblong' } }), '/face-guide');

    expect(screen.getByRole('heading', { name: 'Blend straight across' })).toBeOnTheScreen();
  });

  it("gives liner advice for the member's eye shape", async () => {
    await renderApp(createDevice({ scan: { eyeShape: 'hooded' } }), '/face-guide');

    await pressControl('radio', 'Liner');

    expect(screen.getByRole('heading', { name: 'Draw with your eyes open' })).toBeOnTheScreen();
  });

  it.each([
    ['covered', 'headscarf'],
    ['absent', 'none'],
  ] as const)('draws %s hair as %s', async (hair, expectedHairStyle) => {
    await renderApp(createDevice({ scan: { answers: { ...TEST_SCAN.answers, hair } } }), '/face-guide');

    expect(screen.UNSAFE_getAllByType(FaceChart).at(-1)?.props).toMatchObject({
      face: { hairStyle: expectedHairStyle },
    });
  });

  it('shows the advice for another shape', async () => {
    await renderApp(createDevice(), '/face-guide');

    await pressControl('radio', 'Square');

    expect(screen.getByRole('heading', { name: 'Circle the apples' })).toBeOnTheScreen();
  });
});

describe('hairstyles', () => {
  it('opens the style that the link names', async () => {
    await renderApp(createDevice(), '/hairstyles?styleId=pixie');

    expect(screen.getByRole('heading', { name: 'Pixie' })).toBeOnTheScreen();
  });

  it('previews the style that is pressed', async () => {
    await renderApp(createDevice({ scan: { faceShape: 'square' } }), '/hairstyles');

    await pressControl('radio', 'Curtain bangs');

    expect(screen.getByRole('img', { name: /hairstyle: Curtain bangs$/ })).toBeOnTheScreen();
  });

  it('opens a suggested style for an unknown styleId', async () => {
    await renderApp(createDevice(), '/hairstyles?styleId=mullet');

    expect(screen.getByText('Suits your oval face')).toBeOnTheScreen();
  });

  it("offers only the archetype's colors when the scan measured no hair", async () => {
    await renderApp(
      createDevice({ scan: { coloring: { ...TEST_SCAN.coloring, hairHex: null } } }),
      '/hairstyles',
    );

    expect(screen.getByText('Hair colors for Soft Autumn')).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'Your color' })).toBeNull();
  });
});

it.each(['/looks', '/look/daylight', '/face-guide', '/hairstyles'])(
  'asks for a scan at %s without one',
  async (path) => {
    await renderApp(createTestDevice({ content: { looks: LOOKS } }), path);

    expect(screen.getByRole('button', { name: 'Start your scan' })).toBeOnTheScreen();
  },
);
