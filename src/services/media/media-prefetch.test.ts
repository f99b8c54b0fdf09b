import { createJsonResponse } from '../../../dev/memory/memory-api';
import { enableMediaSigning } from '../../testing/media-signing';
import { createPicksDevice } from '../../testing/picks-device';
import { startTestMember } from '../../testing/test-device';
import { TEST_STEP, TEST_STEP_ID } from '../../testing/test-records';

/** Not among the member's picks. */
const STEP_PRODUCT = { productId: 'lipstick-cinnamon', name: 'Cinnamon', linkUrl: null, isAntiAging: false };

afterEach(() => {
  jest.clearAllTimers();
});

describe('startMediaPrefetch', () => {
  it.each([
    'photos/scan.jpg',
    'moodboards/soft-autumn-1.webp',
    'products/lipstick-clay-rose.webp',
    'products/lipstick-cinnamon.webp',
  ])('makes %s available offline before any screen has shown it', async (key) => {
    const device = createPicksDevice();
    device.api.putRecord('routineSteps', TEST_STEP_ID, { ...TEST_STEP, product: STEP_PRODUCT });
    enableMediaSigning(device.api);
    const { member } = await startTestMember(device);
    await jest.advanceTimersByTimeAsync(100);

    device.api.isOffline = true;
    const uri = member.media.loadUri(key);
    await jest.advanceTimersByTimeAsync(100);

    expect(await uri).toContain(key);
  });

  it('does not ask again for media that the server no longer has', async () => {
    const device = createPicksDevice();
    device.api.setHandler('POST /media/urls', () => createJsonResponse({ urls: {} }));
    const { member } = await startTestMember(device);
    await jest.advanceTimersByTimeAsync(100);
    device.api.requests.length = 0;

    await member.sync.run();
    await jest.advanceTimersByTimeAsync(100);

    expect(device.api.requests.map(({ route }) => route)).not.toContain('POST /media/urls');
  });
});
