import { createDemoMember } from '../dev/demo/demo-member';
import { expect, test } from './support/fixtures';
import { expectHeading, pressButton } from './support/page-steps';

const EMAIL = 'member@example.com';

test('an address with capitals and surrounding spaces signs in', async ({ page, phone, server }) => {
  await phone.open();

  await phone.requestCode('  Member@Example.COM ');
  await page.getByLabel('Six-digit code').fill(await server.inbox.waitForCode(EMAIL));

  await expectHeading(page, 'A little about you');
});

test('a code pasted with a space signs in', async ({ page, phone, server }) => {
  await phone.open();
  await phone.requestCode(EMAIL);
  const code = await server.inbox.waitForCode(EMAIL);

  await page.getByLabel('Six-digit code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);

  await expectHeading(page, 'A little about you');
});

test('a wrong code shows a message', async ({ page, phone, server }) => {
  await phone.open();
  await phone.requestCode(EMAIL);
  const code = await server.inbox.waitForCode(EMAIL);

  await page.getByLabel('Six-digit code').fill(code === '000000' ? '111111' : '000000');

  await expect(page.getByRole('alert')).toContainText('That code isn’t right');
});

test('a code expires after ten minutes', async ({ page, phone, server }) => {
  await phone.open();
  await phone.requestCode(EMAIL);
  const code = await server.inbox.waitForCode(EMAIL);
  await expectHeading(page, 'Enter your code');
  server.clock.advanceTime({ minutes: 10 });

  await page.getByLabel('Six-digit code').fill(code);

  await expect(page.getByRole('alert')).toContainText('That code has expired');
});

test('a resent code signs in', async ({ page, phone, server }) => {
  await phone.open();
  await phone.requestCode(EMAIL);
  await server.inbox.waitForCode(EMAIL);
  await expectHeading(page, 'Enter your code');
  await page.clock.fastForward(31_000);

  await pressButton(page, 'Send a new code');
  await expect(page.getByText('We sent a new code')).toBeVisible();
  await page.getByLabel('Six-digit code').fill(await server.inbox.waitForCode(EMAIL));

  await expectHeading(page, 'A little about you');
});

for (const provider of ['Apple', 'Google']) {
  test(`${provider} sign-in creates an account`, async ({ page, phone }) => {
    await phone.open();

    await pressButton(page, `Continue with ${provider}`);

    await expectHeading(page, 'A little about you');
  });
}

test('a link opened while signed out opens after sign-in', async ({ page, phone, server }) => {
  await createDemoMember(server, { email: EMAIL });
  await phone.open('/scan');

  await phone.signIn(EMAIL);

  await expectHeading(page, 'Three steps to your profile');
});

test('a link to a tab keeps its address through a failed first sync', async ({ page, phone }) => {
  await page.route('**/sync/pull?*', (route) => route.abort());
  await phone.openAsMember({}, '/tracker');
  await expectHeading(page, 'We can’t reach Tonelle');

  await page.unroute('**/sync/pull?*');

  await expectHeading(page, 'Skin tracker');
  await expect(page).toHaveURL('/tracker');
});
