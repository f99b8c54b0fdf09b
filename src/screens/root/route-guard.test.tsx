import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createErrorResponse, createJsonResponse } from '../../../dev/memory/memory-api';
import { advanceTime, launchApp, pressControl, renderApp } from '../../testing/render-app';
import {
  addStorageLatency,
  createTestDevice,
  startTestMember,
  TEST_SESSION,
  type TestDevice,
} from '../../testing/test-device';

async function signInWithGoogle({ api }: TestDevice) {
  api.setHandler('POST /auth/social', () => createJsonResponse(TEST_SESSION));
  await pressControl('button', 'Continue with Google');
}

function createSignedOutDevice(options?: Parameters<typeof createTestDevice>[0]) {
  const device = createTestDevice(options);
  device.adapters.socialSignIn = {
    providers: ['google'],
    requestIdentity: (provider) => Promise.resolve({ provider, identityToken: 'token', nonce: 'nonce' }),
  };
  return device;
}

describe('RouteGuard', () => {
  it('sends a signed-out visitor to the welcome screen', async () => {
    const app = await launchApp(createSignedOutDevice(), '/tracker');

    expect(app.getPathname()).toBe('/welcome');
  });

  it.each(['/scan', '/tracker', '/look/daylight'])('opens the deep link %s after sign-in', async (url) => {
    const device = createSignedOutDevice();
    addStorageLatency(device);
    const app = await launchApp(device, url);

    await signInWithGoogle(device);

    expect(app.getPathname()).toBe(url);
  });

  it('keeps the query of a deep link through sign-in', async () => {
    const device = createSignedOutDevice();
    const app = await launchApp(device, '/routine?period=PM');

    await signInWithGoogle(device);

    expect(app.getPathnameWithParams()).toBe('/routine?period=PM');
  });

  it('does not repeat the path parameter of a deep link in its query', async () => {
    const device = createSignedOutDevice();
    await launchApp(device, '/look/daylight');
    const navigate = jest.spyOn(router, 'navigate');

    await signInWithGoogle(device);

    expect(navigate).toHaveBeenLastCalledWith('/look/daylight');
  });

  it('opens the tab of a deep link that arrived during the first sync', async () => {
    const device = createTestDevice();
    device.api.isOffline = true;
    (await startTestMember(device)).session.stop();
    addStorageLatency(device);
    await launchApp(device, '/tracker');
    await screen.findByText('We can’t reach Tonelle');
    device.api.isOffline = false;

    await pressControl('button', 'Try again');

    expect(screen.getByRole('tab', { name: 'Tracker' })).toBeSelected();
  });

  it('opens a deep link of a signed-in member directly', async () => {
    const app = await renderApp(createTestDevice(), '/scan');

    expect(app.getPathname()).toBe('/scan');
  });

  it('opens Today when a returning member signs in', async () => {
    const device = createSignedOutDevice();
    const app = await launchApp(device);

    await signInWithGoogle(device);

    expect(app.getPathname()).toBe('/');
  });

  it('opens onboarding when a member without a profile signs in', async () => {
    const device = createSignedOutDevice({ profile: null });
    const app = await launchApp(device);

    await signInWithGoogle(device);

    expect(app.getPathname()).toBe('/onboarding');
  });

  it('offers a retry, not onboarding, when the first pull fails', async () => {
    const device = createSignedOutDevice();
    device.api.setHandler('GET /sync/pull', () => createErrorResponse(503, 'database_unavailable'));
    await launchApp(device);

    await signInWithGoogle(device);

    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  it('offers to sign out when the first pull fails', async () => {
    const device = createTestDevice();
    device.api.setHandler('GET /sync/pull', () => createErrorResponse(503, 'database_unavailable'));
    await renderApp(device);

    await pressControl('button', 'Sign out');

    expect(screen.getByText('Sign out?')).toBeOnTheScreen();
  });

  it('returns to the welcome screen when the account was deleted on another device', async () => {
    const device = createTestDevice();
    const app = await renderApp(device, '/scan');
    device.api.setHandler('GET /sync/pull', () => createErrorResponse(401, 'account_deleted'));

    device.adapters.connectivityChanges.emit();
    await advanceTime(100);

    expect(app.getPathname()).toBe('/welcome');
  });

  it('shows the not-found screen for an unknown link', async () => {
    await renderApp(createTestDevice(), '/no/such/page');

    expect(screen.getByRole('button', { name: 'Go to Today' })).toBeOnTheScreen();
  });
});
