import { revokeSession } from '@tonelle/server/auth/sessions';
import { expect, test } from '../support/fixtures';
import { expectHeading, pressButton } from '../support/page-steps';
import { inspectScreen } from '../support/screen-inspection';

const MEMBER = {
  email: 'member@example.com',
  // 40 characters, the longest name that a profile accepts.
  firstName: 'Maria de los Ángeles Featherstone-Okafor',
  scans: [{ ageDays: 3 }],
};

test('settings pages', async ({ page, phone }) => {
  await phone.openAsMember(MEMBER, '/settings');
  await expectHeading(page, 'Settings');
  await inspectScreen(page, 'settings');

  for (const title of ['About you', 'Reminders', 'Privacy', 'Credits', 'Delete account']) {
    await page.getByRole('button', { name: title }).click();
    await expectHeading(page, title);
    await inspectScreen(page, `settings-${title.toLowerCase().replace(' ', '-')}`);
    await pressButton(page, 'Back');
  }
});

test('reminder time', async ({ page, phone }) => {
  await phone.openAsMember(MEMBER, '/settings/reminders');
  await page.getByRole('button', { name: 'Morning time' }).click();

  await inspectScreen(page, 'settings-reminder-time');
});

test('signing out with unsent changes', async ({ page, phone }) => {
  await phone.openAsMember(MEMBER, '/settings');
  await expectHeading(page, 'Settings');
  await phone.goOffline();
  await page.getByRole('radio', { name: 'Imperial' }).click();
  await pressButton(page, 'Sign out');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('button', { name: 'Sign out anyway' })).toBeVisible();

  await inspectScreen(page, 'settings-sign-out-unsent');
});

test('signing out with an expired session', async ({ page, phone, server }) => {
  const { token } = await phone.openAsMember(MEMBER, '/settings');
  await expectHeading(page, 'Settings');
  await revokeSession(server.database, token);
  await page.reload();
  await pressButton(page, 'Sign out');
  await expectHeading(page, 'You may lose changes');

  await inspectScreen(page, 'settings-sign-out-expired');
});

test('account deletion dialog', async ({ page, phone }) => {
  await phone.openAsMember(MEMBER, '/settings/delete-account');
  await pressButton(page, 'Delete my account');
  await expectHeading(page, 'Delete everything?');

  await inspectScreen(page, 'settings-delete-dialog');
});
