import { STARTER_PRODUCTS } from '@tonelle/content/products/index';
import { SINGLETON_ID } from '@tonelle/engine/schemas/collections';
import { DEFAULT_PREFERENCES } from '@tonelle/engine/schemas/profile';
import { fireEvent, screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../../dev/memory/memory-api';
import { createUvDevice } from '../../services/uv/testing/uv-device';
import { advanceTime, launchApp, pressControl, renderApp } from '../../testing/render-app';
import { setTimeZone } from '../../testing/time-zone';

beforeEach(() => {
  jest.setSystemTime(new Date('2027-06-11T12:05:00Z'));
});

describe('the UV card', () => {
  it('gives the peak’s advice too in the morning', async () => {
    jest.setSystemTime(new Date('2027-06-11T07:00:00Z'));

    await renderApp(createUvDevice(0.5));

    expect(screen.getByText('SPF 15+')).toBeOnTheScreen();
    expect(screen.getByText('Peaks at 7.7 around 1 pm, so wear SPF 30–50')).toBeOnTheScreen();
  });

  it('advises shade from an index of 8', async () => {
    await renderApp(createUvDevice(8));

    expect(screen.getByRole('button', { name: /SPF 50\+, Seek shade/ })).toBeOnTheScreen();
  });

  it('shows the date of a reading from an earlier day', async () => {
    const device = createUvDevice();
    (await renderApp(device)).unmount();

    device.api.isOffline = true;
    jest.setSystemTime(new Date('2027-06-12T08:00:00Z'));
    await launchApp(device);

    expect(screen.getByText('Clear-sky estimate · last updated Jun 11, 12:05 pm')).toBeOnTheScreen();
  });

  it('advises for the time of day when a morning reading is shown offline in the afternoon', async () => {
    jest.setSystemTime(new Date('2027-06-11T07:00:00Z'));
    const device = createUvDevice(0.5);
    (await renderApp(device)).unmount();

    device.api.isOffline = true;
    jest.setSystemTime(new Date('2027-06-11T14:00:00Z'));
    await launchApp(device);

    expect(
      screen.getByRole('button', { name: /^UV 0.5 · Low, SPF 30–50, Likely about 7.2 by now/ }),
    ).toBeOnTheScreen();
  });

  it('asks for a sign-in when the session has expired', async () => {
    const device = createUvDevice();
    device.api.setHandler('GET /uv', () => createErrorResponse(401, 'unauthorized'));

    await renderApp(device);

    expect(screen.getByText(/^Sign in again to see it/)).toBeOnTheScreen();
  });

  it('shows "UV unavailable" without a response or a cached reading', async () => {
    const device = createUvDevice();
    device.api.setHandler('GET /uv', () => createErrorResponse(503, 'database_unavailable'));

    await renderApp(device);

    expect(screen.getByRole('heading', { name: 'UV unavailable' })).toBeOnTheScreen();
  });

  it('shows the reading once the member allows location', async () => {
    const device = createUvDevice();
    device.adapters.location.permission.status = 'undetermined';
    await renderApp(device);

    await pressControl('button', 'Use my location');

    expect(screen.getByText('SPF 30–50')).toBeOnTheScreen();
  });
});

describe('the UV screen', () => {
  it('shows the location’s protection hours in the member’s time format', async () => {
    setTimeZone('Asia/Tokyo');
    const device = createUvDevice();
    device.api.putRecord('preferences', SINGLETON_ID, { ...DEFAULT_PREFERENCES, timeFormat: '24h' });

    await renderApp(device, '/uv');

    expect(screen.getByText('Protect skin from 09:30 to 16:30.')).toBeOnTheScreen();
  });

  it('suggests a sunscreen for the member’s skin type', async () => {
    await renderApp(
      createUvDevice(7.2, { scan: { skinType: 'sensitive' }, content: { products: STARTER_PRODUCTS } }),
      '/uv',
    );

    expect(screen.getByRole('link', { name: /^Mineral sunscreen SPF 50/ })).toBeOnTheScreen();
  });

  it('saves the reapply toggle as a reminder record', async () => {
    const device = createUvDevice();
    await renderApp(device, '/uv');

    await pressControl('switch', 'Remind me to reapply');

    expect(device.api.findRecord('reminders', 'uv_reapply')).toMatchObject({
      type: 'uv_reapply',
      enabled: true,
    });
  });

  it('requests notifications when Android reports them denied before any request', async () => {
    const device = createUvDevice();
    const { permission } = device.adapters.notifications;
    permission.status = 'denied';
    const requestPermission = jest.spyOn(permission, 'request');
    await renderApp(device, '/uv');

    await pressControl('switch', 'Remind me to reapply');

    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  it('restarts the interval on "I just applied sunscreen"', async () => {
    await renderApp(createUvDevice(), '/uv');
    await pressControl('switch', 'Remind me to reapply');

    await pressControl('button', 'I just applied sunscreen');

    expect(screen.getByText('Every 2 hours · next at 2:05 pm')).toBeOnTheScreen();
  });
});

describe('city search', () => {
  it.each([
    ['Little Snoring', /nearest large city/],
    ['東京', /Latin letters/],
  ])('says why %s is not found', async (text, expectedMessage) => {
    await renderApp(createUvDevice(), '/uv/city');

    fireEvent.changeText(screen.getByLabelText('Search for a city'), text);
    await advanceTime(0);

    expect(screen.getByRole('heading', { name: 'No city found' })).toBeOnTheScreen();
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('finds a city on a retry after the list could not be read', async () => {
    const device = createUvDevice();
    jest.spyOn(device.adapters, 'readCityList').mockRejectedValueOnce(new Error('ENOSPC'));
    await renderApp(device, '/uv/city');
    fireEvent.changeText(screen.getByLabelText('Search for a city'), 'München');

    await pressControl('button', 'Try again');

    expect(screen.getByText('Bavaria, Germany')).toBeOnTheScreen();
  });

  it('opens system settings when location is blocked', async () => {
    const device = createUvDevice();
    device.adapters.location.permission.status = 'blocked';
    await renderApp(device, '/uv/city');

    await pressControl('radio', 'Use my location');

    expect(device.adapters.openedLinks).toEqual(['app-settings:']);
  });
});
