import { expect, test } from '../support/fixtures';
import { completeOnboarding } from '../support/onboarding-steps';
import { expectHeading, pressButton } from '../support/page-steps';
import { inspectScreen } from '../support/screen-inspection';

test('welcome and sign-in', async ({ page, phone, server }) => {
  await phone.open();
  await expect(page.getByRole('button', { name: 'Continue with email' })).toBeVisible();
  await inspectScreen(page, 'welcome');

  await pressButton(page, 'Continue with email');
  await page.getByLabel('Email address').fill('member@');
  await pressButton(page, 'Send code');
  await inspectScreen(page, 'sign-in-email-error');

  await page.getByLabel('Email address').fill('member@example.com');
  await phone.goOffline();
  await pressButton(page, 'Send code');
  await expect(page.getByRole('alert')).toContainText('connection');
  await inspectScreen(page, 'sign-in-offline');

  await phone.goOnline();
  await pressButton(page, 'Send code');
  await page.getByLabel('Six-digit code').fill('482');
  await inspectScreen(page, 'sign-in-code');

  server.clock.advanceTime({ minutes: 10 });
  await page.getByLabel('Six-digit code').fill(await server.inbox.waitForCode('member@example.com'));
  await expect(page.getByRole('alert')).toContainText('That code has expired');
  await inspectScreen(page, 'sign-in-code-expired');
});

test('onboarding', async ({ page, phone }) => {
  await phone.open();
  await phone.signIn('member@example.com');

  await completeOnboarding(page, (name) => inspectScreen(page, `onboarding-${name}`));
});

test('first sync in progress', async ({ page, phone, server }) => {
  await page.route(`${server.url}/**`, () => undefined);
  await phone.openAsMember();
  await expect(page.getByRole('progressbar', { name: 'Loading your profile' })).toBeVisible();

  await inspectScreen(page, 'first-sync-loading');
});

test('first sync without a connection', async ({ page, phone }) => {
  await phone.goOffline();
  await phone.openAsMember();
  await expectHeading(page, 'We can’t reach Tonelle');

  await inspectScreen(page, 'first-sync-offline');
});

test('unknown link', async ({ page, phone }) => {
  await phone.openAsMember({}, '/no/such/page');
  await expectHeading(page, 'This page isn’t here');

  await inspectScreen(page, 'not-found');
});
