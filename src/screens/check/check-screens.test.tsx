import type { SkinCheck } from '@tonelle/engine/schemas/skin-check';
import { createCheck, SECOND_BASELINE_ID } from '@tonelle/engine/tracker/testing/checks';
import { fireEvent, screen } from '@testing-library/react-native';
import { encode } from 'jpeg-js';
import { createErrorResponse } from '../../../dev/memory/memory-api';
import { acceptChecks, listCheckRequests } from '../../services/checks/testing/check-api';
import type { CheckRecord } from '../../state/tracker';
import { pressControl, renderApp } from '../../testing/render-app';
import { createTrackerDevice, setToday } from '../tracker/testing/tracker-device';

const PHOTO = { uri: 'file:///photo.jpg', width: 96, height: 128 };
/** Colored stripes: they pass the light and blur checks, which are all that run without a face detector. */
const PHOTO_BYTES = encode(
  { ...PHOTO, data: Uint8Array.from({ length: 96 * 128 * 4 }, (_, offset) => (offset * 73) % 256) },
  90,
).data;

const februaryCheck = createCheck({ date: '2027-02-20', hydration: 52 });
const marchCheck = createCheck({ date: '2027-03-20', hydration: 55 });
const yesterdayCheck = createCheck({ date: '2027-04-04', hydration: 60 });
const allChecks = [februaryCheck, marchCheck, yesterdayCheck];

async function openCamera(checks: CheckRecord[], result: Partial<SkinCheck> = {}) {
  const device = createTrackerDevice(checks);
  acceptChecks(device.api, result);
  device.adapters.photoTools = {
    ...device.adapters.photoTools,
    pickFromGallery: () => Promise.resolve(PHOTO.uri),
    openPhoto: () => Promise.resolve(PHOTO),
    renderJpeg: () => Promise.resolve(PHOTO),
    readBytes: () => Promise.resolve(PHOTO_BYTES),
  };
  await renderApp(device, '/check/new');
  return device;
}

function submitPhoto() {
  return pressControl('button', 'Choose from gallery');
}

beforeEach(() => setToday('2027-04-05'));

describe('a daily check', () => {
  it('offers to sign in again when the session has expired', async () => {
    const { api } = await openCamera([]);
    for (const route of ['POST /media', 'GET /sync/pull'])
      api.setHandler(route, () => createErrorResponse(401, 'unauthorized'));

    await submitPhoto();

    expect(screen.getByRole('button', { name: 'Sign in again' })).toBeOnTheScreen();
  });

  it('announces the first one as the baseline', async () => {
    await openCamera([]);

    await submitPhoto();

    expect(screen.getByText('Your baseline is set')).toBeOnTheScreen();
  });

  it('compares a later one with the past week', async () => {
    await openCamera(allChecks, { hydration: 66 });

    await submitPhoto();

    expect(screen.getByText('6 above your past week')).toBeOnTheScreen();
  });

  it('says that the earlier check still counts after a low-quality re-take', async () => {
    await openCamera([createCheck({ date: '2027-04-05' })], { quality: 'blurred' });

    await submitPhoto();

    expect(screen.getByText('Your earlier check from today still counts.')).toBeOnTheScreen();
  });

  it('starts a new baseline after a mismatch', async () => {
    const { api } = await openCamera(allChecks, { quality: 'not_comparable', mismatch: 'light_color' });
    await submitPhoto();

    await pressControl('button', 'Start a new baseline');
    await pressControl('button', 'Take the new baseline');
    await submitPhoto();

    expect(listCheckRequests(api).map((request) => request.startsNewBaseline)).toEqual([false, true]);
  });

  it('returns to the camera with guidance when the server refuses the photo', async () => {
    const { api } = await openCamera([]);
    api.setHandler('POST /media', () => createErrorResponse(422, 'not_frontal'));

    await submitPhoto();

    expect(screen.getByText('Face the camera')).toBeOnTheScreen();
  });

  it('is saved for later without waiting for the retries when the phone is offline', async () => {
    const { api } = await openCamera([]);
    api.isOffline = true;

    await submitPhoto();

    expect(screen.getByText('Saved for later')).toBeOnTheScreen();
  });
});

describe('a day’s detail', () => {
  it('steps to the previous check across a month boundary', async () => {
    await renderApp(createTrackerDevice(allChecks), `/check/${yesterdayCheck.id}`);

    await pressControl('button', 'Previous check');
    await pressControl('button', 'Previous check');

    expect(screen.getByRole('radio', { name: 'Hydration, 52' })).toBeOnTheScreen();
  });

  it('deletes the check after confirmation', async () => {
    const device = createTrackerDevice(allChecks);
    await renderApp(device, `/check/${yesterdayCheck.id}`);

    await pressControl('button', 'Delete this check');
    await pressControl('button', 'Delete check');

    expect(device.api.findRecord('skinChecks', yesterdayCheck.id)).toBeNull();
  });

  it('says why a check is not counted', async () => {
    const check = createCheck({ date: '2027-04-04', quality: 'not_comparable', mismatch: 'farther' });

    await renderApp(createTrackerDevice([check]), `/check/${check.id}`);

    expect(screen.getByText(/^Farther than your baseline/)).toBeOnTheScreen();
  });

  it('explains a link to an unknown check', async () => {
    await renderApp(createTrackerDevice(allChecks), '/check/unknown');

    expect(screen.getByText('This check is gone')).toBeOnTheScreen();
  });
});

describe('the comparison', () => {
  it('takes its before photo from any month', async () => {
    await renderApp(createTrackerDevice(allChecks), '/check/compare');

    await pressControl('button', /^Change the before photo/);
    await pressControl('button', 'Previous month');
    await pressControl('button', /^Check of February 20/);

    expect(screen.getByText('52 to 60')).toBeOnTheScreen();
  });

  it('shows no score changes across baselines', async () => {
    const checks = [marchCheck, { ...yesterdayCheck, baselineId: SECOND_BASELINE_ID }];

    await renderApp(createTrackerDevice(checks), '/check/compare');

    expect(await screen.findByText(/their scores can’t be compared/)).toBeOnTheScreen();
  });

  it('lets a screen reader move the divider', async () => {
    await renderApp(createTrackerDevice(allChecks), '/check/compare');

    fireEvent(await screen.findByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ now: 75 });
  });

  it('asks for a second check when there is only one', async () => {
    await renderApp(createTrackerDevice([yesterdayCheck]), '/check/compare');

    expect(screen.getByText('It takes two photos')).toBeOnTheScreen();
  });
});
