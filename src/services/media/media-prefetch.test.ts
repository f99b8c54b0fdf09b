import { enableMediaSigning } from '../../testing/media-signing';
import { createTestDevice, startTestMember } from '../../testing/test-device';

afterEach(() => {
  jest.clearAllTimers();
});

describe('startMediaPrefetch', () => {
  it.each(['photos/scan.jpg', 'moodboards/soft-autumn-1.webp'])(
    'makes %s available offline before any screen has shown it',
    async (key) => {
      const device = createTestDevice({ scan: {} });
      enableMediaSigning(device.api);
      const { member } = await startTestMember(device);
      await jest.advanceTimersByTimeAsync(100);

      device.api.isOffline = true;
      const uri = member.media.loadUri(key);
      await jest.advanceTimersByTimeAsync(100);

      expect(await uri).toContain(key);
    },
  );
});
