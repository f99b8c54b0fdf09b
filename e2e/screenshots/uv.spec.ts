import { getPermissionKey } from '../../dev/mobile/preview-settings';
import { expect, test } from '../support/fixtures';
import { expectHeading, pressButton } from '../support/page-steps';
import { inspectScreen } from '../support/screen-inspection';
import { MUNICH_PHONE, setSummerTime } from '../support/summer-day';

test.use({ ...MUNICH_PHONE, permissions: [] });

test('UV from choosing a city to going offline', async ({ page, phone, server }) => {
  await setSummerTime(page, server, '12:05');
  await phone.openAsMember({ scans: [{ ageDays: 3 }] }, '/uv');
  await expectHeading(page, 'How strong is your sun?');
  await inspectScreen(page, 'uv-no-location');

  await pressButton(page, 'Choose a city');
  await page.getByLabel('Search for a city').fill('springf');
  await inspectScreen(page, 'uv-city-results');
  await page.getByLabel('Search for a city').fill('Little Snoring');
  await expectHeading(page, 'No city found');
  await inspectScreen(page, 'uv-city-none');

  await page.getByLabel('Search for a city').fill('München');
  await pressButton(page, 'Munich');
  await page.getByRole('switch', { name: 'Remind me to reapply' }).click();
  await pressButton(page, 'I just applied sunscreen');
  await page.getByText('Munich · Now').scrollIntoViewIfNeeded();
  await inspectScreen(page, 'uv-reading');

  await phone.goOffline();
  await setSummerTime(page, server, '15:10');
  await page.goto('/uv');
  await expect(page.getByText('your last saved reading')).toBeVisible();
  await inspectScreen(page, 'uv-cached');

  await pressButton(page, 'Change location');
  await expectHeading(page, 'Your location');
  await inspectScreen(page, 'uv-city');

  await page.getByLabel('Search for a city').fill('lisbon');
  await pressButton(page, 'Lisbon');
  await expectHeading(page, 'UV unavailable');
  await inspectScreen(page, 'uv-unavailable');
});

test('UV is loading', async ({ page, phone, context }) => {
  await context.grantPermissions(['geolocation']);
  await page.route('**/uv?*', () => undefined);
  await phone.openAsMember({}, '/uv');
  await expect(page.getByRole('progressbar', { name: 'Loading the UV index' })).toBeVisible();
  await inspectScreen(page, 'uv-loading');
});

test('reapply reminder with notifications blocked', async ({ page, phone, context }) => {
  await context.grantPermissions(['geolocation']);
  await phone.openAsMember({}, '/uv', { [getPermissionKey('notifications')]: 'blocked' });
  await page.getByRole('switch', { name: 'Remind me to reapply' }).click();
  await expect(page.getByText('Notifications are off')).toBeVisible();
  await inspectScreen(page, 'uv-notifications-blocked');
});

test('city search when the list cannot be read', async ({ page, phone }) => {
  await page.route('**/*.tsv', (route) => route.abort());
  await phone.openAsMember({}, '/uv/city');
  await page.getByLabel('Search for a city').fill('lisbon');
  await expectHeading(page, 'The city list didn’t open');
  await inspectScreen(page, 'uv-city-error');
});

test('UV with location blocked', async ({ page, phone }) => {
  await phone.openAsMember({}, '/uv', { [getPermissionKey('location')]: 'blocked' });
  await expectHeading(page, 'How strong is your sun?');
  await inspectScreen(page, 'uv-location-blocked');
});
