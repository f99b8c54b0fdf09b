import { expect, test } from './support/fixtures';
import { pressButton } from './support/page-steps';
import { MUNICH_PHONE, setSummerTime } from './support/summer-day';

test.use(MUNICH_PHONE);

test('acceptance 8: an index of 7.2 shows "SPF 30–50"', async ({ page, phone }) => {
  await phone.openAsMember();

  await expect(page.getByRole('button', { name: 'UV 7.2' })).toContainText('SPF 30–50');
});

test('acceptance 8: with location denied, the reading uses the entered city', async ({
  page,
  phone,
  context,
}) => {
  // Granting an empty list denies every permission.
  await context.clearPermissions();
  await context.grantPermissions([]);
  const uvRequest = page.waitForRequest('**/uv?*');
  await phone.openAsMember();
  await expect(page.getByText('How strong is your sun?')).toBeVisible();

  await pressButton(page, 'Choose a city');
  await page.getByLabel('Search for a city').fill('sao paulo');
  await pressButton(page, 'São Paulo');

  await expect(page.getByRole('button', { name: 'UV 7.2' })).toContainText('for São Paulo');
  expect(new URL((await uvRequest).url()).search).toBe('?lat=-23.5&lon=-46.6');
});

test('acceptance 9: in airplane mode the card shows the cached reading and its time', async ({
  page,
  phone,
  server,
}) => {
  await phone.openAsMember();
  await expect(page.getByRole('button', { name: 'UV 7.2' })).toBeVisible();

  await phone.goOffline();
  await setSummerTime(page, server, '15:00');
  await page.reload();

  await expect(page.getByRole('button', { name: 'UV 7.2' })).toContainText(/last updated 12:0\d pm/);
});
