import { screen } from '@testing-library/react-native';
import { CaptureStore } from '../../services/capture/capture-store';
import { launchApp, pressControl } from '../../testing/render-app';
import { createTestDevice, startTestMember } from '../../testing/test-device';

const CAPTURE_ID = '00000000-0000-4000-8000-0000000000c1';

/** Starts a first scan without a connection, and provides its first photo. */
async function takeFirstPhotoOffline(): Promise<void> {
  const device = createTestDevice();
  const { member, session } = await startTestMember(device);
  session.stop();
  await member.storage.documents.writeText(`captures/${CAPTURE_ID}.jpg`, 'photo');
  device.adapters.photoTools.pickFromGallery = () => Promise.resolve('file:///photo.jpg');
  jest
    .spyOn(CaptureStore.prototype, 'openPhoto')
    .mockResolvedValue({ uri: 'file:///photo.jpg', width: 3, height: 4 });
  jest.spyOn(CaptureStore.prototype, 'add').mockResolvedValue({ errorCode: null, captureId: CAPTURE_ID });
  device.api.isOffline = true;
  await launchApp(device);
  await pressControl('button', 'Start your scan');
  await pressControl('button', 'Begin');
  await pressControl('button', 'Choose from gallery');
}

describe('a scan without a connection', () => {
  it('moves on without waiting for the server’s check of the photo', async () => {
    await takeFirstPhotoOffline();

    expect(screen.getByRole('heading', { name: 'Now, your colors' })).toBeOnTheScreen();
  });

  it('is offered on Today to be finished', async () => {
    await takeFirstPhotoOffline();

    await pressControl('button', 'Close');

    expect(screen.getByRole('button', { name: 'Finish your scan' })).toBeOnTheScreen();
  });

  it('counts as a change that is waiting to sync', async () => {
    await takeFirstPhotoOffline();

    await pressControl('button', 'Close');

    expect(screen.getByText('Offline · 1 change waiting to sync')).toBeOnTheScreen();
  });
});
