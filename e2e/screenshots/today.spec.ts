import { createOwnProduct, createRoutineStep } from '@tonelle/engine/routine/testing/routine-fixtures';
import { revokeSession } from '@tonelle/server/auth/sessions';
import { ClearSkyUvSource } from '@tonelle/server/uv/clear-sky-uv-source';
import { createDemoHistory } from '../../dev/demo/demo-history';
import { getPermissionKey } from '../../dev/mobile/preview-settings';
import { expect, test } from '../support/fixtures';
import { expectHeading } from '../support/page-steps';
import { inspectScreen } from '../support/screen-inspection';
import { MUNICH_PHONE, setSummerTime, SUMMER_DATE } from '../support/summer-day';

test.use(MUNICH_PHONE);

test('Today in the morning', async ({ page, phone, server }) => {
  await setSummerTime(page, server, '11:50');
  await phone.openAsMember({ ...createDemoHistory(70, SUMMER_DATE), firstName: 'Zoë' });
  await page.getByRole('checkbox', { name: 'Cleanse' }).click();
  await expect(page.getByText('SPF 30–50')).toBeVisible();
  await inspectScreen(page, 'today-morning');
});

test('Today finished and offline, with a rescan due and a long name', async ({ page, phone, server }) => {
  await setSummerTime(page, server, '21:30');
  await page.route('**/uv?*', (route) => route.abort());
  await phone.openAsMember({
    firstName: 'Mariam de los Ángeles Wolfeschlegelstein',
    today: SUMMER_DATE,
    scans: [{ ageDays: 56 }],
    checks: [{ date: SUMMER_DATE }],
  });
  await expect(page.getByText('A tip for tonight')).toBeVisible();
  await expect(page.getByRole('checkbox').locator('img')).toHaveCount(4);
  await phone.goOffline();
  for (const checkbox of await page.getByRole('checkbox').all()) await checkbox.click();
  await expect(page.getByText('All done. Sleep well.')).toBeVisible();
  await page.getByText('Good evening').scrollIntoViewIfNeeded();
  await inspectScreen(page, 'today-evening');
});

test('Today with a retinoid on the checklist', async ({ page, phone, server }) => {
  await setSummerTime(page, server, '21:30');
  const { id, ...data } = createRoutineStep({ title: 'Treat', product: createOwnProduct('Retinol serum') });
  await phone.openAsMember({ scans: [{ ageDays: 3 }], records: [{ collection: 'routineSteps', id, data }] });
  await expect(page.getByText('Skip retinoids')).toBeVisible();
  await inspectScreen(page, 'today-caution');
});

test('Today early, before the UV peak', async ({ page, phone, server }) => {
  await setSummerTime(page, server, '07:10');
  const json = await new ClearSkyUvSource().getReading({
    ...MUNICH_PHONE.geolocation,
    time: server.clock.now(),
  });
  await page.route('**/uv?*', (route) => route.fulfill({ json }));
  await phone.openAsMember({ scans: [{ ageDays: 0 }] });
  await expect(page.getByText('so wear SPF 30–50')).toBeVisible();
  await inspectScreen(page, 'today-early');
});

test('Today before the first scan', async ({ page, phone, context }) => {
  await context.clearPermissions();
  await phone.openAsMember({ firstName: '' });
  await expectHeading(page, 'How strong is your sun?');
  await inspectScreen(page, 'today-empty');
});

test('Today with an expired session', async ({ page, phone, server }) => {
  await setSummerTime(page, server, '11:50');
  const { token } = await phone.openAsMember({ scans: [{ ageDays: 3 }] });
  await expectHeading(page, 'Morning routine');
  await revokeSession(server.database, token);
  await page.getByRole('checkbox', { name: 'Cleanse' }).click();
  await expect(page.getByText('You’ve been signed out')).toBeVisible();
  await page.getByText('Good morning').scrollIntoViewIfNeeded();
  await inspectScreen(page, 'today-session-expired');
});

test('Today while the content and the UV index load', async ({ page, phone, server }) => {
  await page.route(`${server.url}/content`, () => undefined);
  await page.route('**/uv?*', () => undefined);
  await phone.openAsMember({ scans: [{ ageDays: 0 }] });
  await expect(page.getByRole('progressbar', { name: 'Loading the UV index' })).toBeVisible();
  await inspectScreen(page, 'today-loading');
});

test('Today with location blocked', async ({ page, phone }) => {
  await phone.openAsMember({ scans: [{ ageDays: 0 }] }, '/', { [getPermissionKey('location')]: 'blocked' });
  await expect(page.getByText('Location is off for Tonelle')).toBeVisible();
  await inspectScreen(page, 'today-location-blocked');
});

test('a render error on Today', async ({ page, phone }) => {
  await phone.openAsMember({}, '/learn');
  await expectHeading(page, 'A path made for you');
  await page.evaluate(() => {
    // Only the greeting's call throws, since an error outside a render would be uncaught.
    Date.prototype.getHours = () => {
      const error = new Error('Injected render error');
      if (error.stack?.includes('getGreeting')) throw error;
      return 12;
    };
  });
  await page.getByRole('tab', { name: 'Today' }).click();
  await expectHeading(page, 'Something went wrong');
  await inspectScreen(page, 'render-error');
});
