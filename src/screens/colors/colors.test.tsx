import { screen } from '@testing-library/react-native';
import type { TraitOverrides } from '@tonelle/engine/schemas/scan';
import { captureRef } from 'react-native-view-shot';
import { createPicksDevice } from '../../testing/picks-device';
import { advanceTime, launchApp, pressControl, renderApp } from '../../testing/render-app';
import { createTestDevice, startTestMember } from '../../testing/test-device';

// Jest has no native view to capture.
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const SYNC_DELAY_MS = 5000;

async function launchAfterOfflineCorrection(overrides: TraitOverrides): Promise<void> {
  const device = createPicksDevice();
  const { member, session } = await startTestMember(device);
  device.api.isOffline = true;
  await member.records.save('traitOverrides', 'singleton', overrides);
  session.stop();
  await launchApp(device, '/colors');
}

describe('Color guide', () => {
  it.each(['/colors', '/colors/drape'])('offers the first scan at %s', async (url) => {
    await renderApp(createTestDevice(), url);

    expect(screen.getByRole('button', { name: 'Start your scan' })).toBeOnTheScreen();
  });

  it('gives the reason for a pick', async () => {
    await renderApp(createPicksDevice(), '/colors');

    expect(await screen.findByText('An everyday depth for your skin.')).toBeOnTheScreen();
  });

  it('opens the link of a pick', async () => {
    const device = createPicksDevice();
    await renderApp(device, '/colors');

    await pressControl('link', /^Clay rose lipstick/);

    expect(device.adapters.openedLinks).toEqual(['https://duckduckgo.com/?q=Clay%20rose%20lipstick']);
  });

  it('shows an empty state for each category without a match', async () => {
    await renderApp(createPicksDevice(), '/colors');

    expect(await screen.findAllByText(/Nothing in the catalog is close enough/)).toHaveLength(4);
  });

  it('shows the picks of an archetype that was corrected offline', async () => {
    await launchAfterOfflineCorrection({ archetypeId: 'warm-autumn' });

    expect(screen.getByRole('link', { name: /^Cinnamon lipstick/ })).toBeOnTheScreen();
  });

  it('says that foundation matches await a sync after an undertone was corrected offline', async () => {
    await launchAfterOfflineCorrection({ undertone: 'cool' });

    expect(screen.getByText(/Your foundation matches arrive/)).toBeOnTheScreen();
  });

  it('shares the captured palette card', async () => {
    jest.mocked(captureRef).mockResolvedValue('file:///palette.png');
    const device = createPicksDevice();
    await renderApp(device, '/colors');
    await pressControl('button', 'Share palette');

    await pressControl('button', 'Share image');

    expect(device.adapters.sharedUris).toEqual(['file:///palette.png']);
  });

  it('reports a failed capture', async () => {
    jest.mocked(captureRef).mockRejectedValue(new Error('Snapshot failed'));
    await renderApp(createPicksDevice(), '/colors');
    await pressControl('button', 'Share palette');

    await pressControl('button', 'Share image');

    expect(screen.getByText(/We couldn’t share the image/)).toBeOnTheScreen();
  });
});

describe('Draping', () => {
  it('starts with the archetype beside its runner-up', async () => {
    await renderApp(createPicksDevice(), '/colors/drape');

    expect(screen.getByRole('radio', { name: 'Left: Soft terracotta, Soft Autumn' })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Right: Brick red, Warm Autumn' })).toBeOnTheScreen();
  });

  it('puts a color of any palette on the selected side only', async () => {
    await renderApp(createPicksDevice(), '/colors/drape');
    await pressControl('radio', /^Right/);

    await pressControl('radio', 'Cool Winter');
    await pressControl('radio', 'Sapphire');

    expect(screen.getByRole('radio', { name: 'Right: Sapphire, Cool Winter' })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Left: Soft terracotta, Soft Autumn' })).toBeOnTheScreen();
  });

  it('saves a confirmed archetype, so that a rescan does not change it', async () => {
    const device = createPicksDevice();
    await renderApp(device, '/colors/drape');

    await pressControl('button', 'Keep Soft Autumn');
    await advanceTime(SYNC_DELAY_MS);

    expect(device.api.findRecord('traitOverrides', 'singleton')).toEqual({ archetypeId: 'soft-autumn' });
  });
});
