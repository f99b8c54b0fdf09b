import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { advanceTime, launchApp } from '../../testing/render-app';
import {
  addStorageLatency,
  createTestDevice,
  startTestMember,
  type TestDevice,
} from '../../testing/test-device';

async function createSignedInDevice() {
  const device = createTestDevice();
  (await startTestMember(device)).session.stop();
  addStorageLatency(device);
  return device;
}

describe('the error boundary', () => {
  beforeEach(() => {
    jest.spyOn(console, 'error').mockImplementation();
  });
  afterEach(() => jest.mocked(console.error).mockRestore());

  function injectCameraScreenError({ adapters }: TestDevice) {
    Object.defineProperty(adapters, 'photoTools', {
      get: () => {
        throw new Error('photoTools is unavailable');
      },
    });
  }

  async function expectRecovery() {
    fireEvent.press(await screen.findByRole('button', { name: 'Reopen Tonelle' }));
    await advanceTime(0);
    await advanceTime(1000);
    expect(screen.getByRole('heading', { name: 'Begin with a scan' })).toBeOnTheScreen();
  }

  it('returns to Today from a pushed screen that cannot render', async () => {
    const device = await createSignedInDevice();
    injectCameraScreenError(device);
    await launchApp(device);
    await advanceTime(1000);

    act(() => router.push('/check/new'));

    await expectRecovery();
  });

  it('returns to Today from a deep link that cannot render', async () => {
    const device = await createSignedInDevice();
    injectCameraScreenError(device);

    await launchApp(device, '/check/new');

    await expectRecovery();
  });

  it('restores the session after a storage read failed at launch', async () => {
    const device = await createSignedInDevice();
    jest.spyOn(device.adapters.keyValueStore, 'get').mockRejectedValueOnce(new Error('disk I/O error'));

    await launchApp(device);

    await expectRecovery();
  });
});

it('opens the screen of the notification that launched the app', async () => {
  const device = await createSignedInDevice();
  jest.spyOn(device.adapters.notifications, 'subscribeToTaps').mockImplementation((listener) => {
    listener('/uv');
    return () => undefined;
  });

  const app = await launchApp(device);
  await advanceTime(1000);

  expect(app.getPathname()).toBe('/uv');
});

it('opens the tab of the link that launched the app', async () => {
  await launchApp(await createSignedInDevice(), '/tracker');

  expect(await screen.findByRole('tab', { name: 'Tracker' })).toBeSelected();
});
