import { revokeSession } from '@tonelle/server/auth/sessions';
import { randomUUID } from 'node:crypto';
import { addCalendarDays } from '@tonelle/engine/dates/local-date';
import { createChecks } from '@tonelle/engine/tracker/testing/checks';
import { createSwitch } from '@tonelle/engine/tracker/testing/switches';
import { createDemoHistory } from '../../dev/demo/demo-history';
import { expect, test } from '../support/fixtures';
import { expectHeading, pressButton } from '../support/page-steps';
import { inspectScreen } from '../support/screen-inspection';
import { SUMMER_DATE } from '../support/summer-day';

test('tracker with a history', async ({ page, phone }) => {
  await phone.openAsMember(createDemoHistory(70, SUMMER_DATE), '/tracker');
  await expect(page.getByText('Keep', { exact: true })).toBeVisible();
  await inspectScreen(page, 'tracker');

  await pressButton(page, 'How scores work');
  await inspectScreen(page, 'tracker-explanation');
  await pressButton(page, 'Close');

  await page
    .getByRole('button', { name: /^Check of/ })
    .first()
    .click();
  await expect(page.getByRole('img', { name: /^Your photo/ })).toBeVisible();
  await inspectScreen(page, 'check-detail');

  await pressButton(page, 'Compare with another day');
  await expect(page.getByRole('slider')).toBeVisible();
  await inspectScreen(page, 'check-comparison');

  await page.getByRole('button', { name: /^Change the before photo/ }).click();
  await inspectScreen(page, 'check-picker');
});

test('tracker with several switches', async ({ page, phone }) => {
  const today = SUMMER_DATE;
  const switches = [
    { ageDays: 6, name: 'Niacinamide 10% and zinc pore-refining serum' },
    { ageDays: 21, name: 'Rich night cream' },
    { ageDays: 50, name: 'Rose water toner' },
    { ageDays: 120, name: 'Clay mask' },
  ];
  await phone.openAsMember(
    {
      scans: [{ ageDays: 30 }],
      checks: [
        ...createChecks({ startDate: addCalendarDays(today, -64), count: 44, hydration: 68 }),
        ...createChecks({ startDate: addCalendarDays(today, -8), count: 8, hydration: 61 }),
        { date: today, quality: 'low_light' },
      ],
      records: switches.map(({ ageDays, name }) => ({
        collection: 'productSwitches',
        id: randomUUID(),
        data: createSwitch(addCalendarDays(today, -ageDays), name),
      })),
    },
    '/tracker',
  );
  await expectHeading(page, 'Earlier verdicts');
  await inspectScreen(page, 'tracker-verdicts');

  await page.getByRole('button', { name: 'Rose water toner' }).click();
  await expectHeading(page, 'Verdict');
  await inspectScreen(page, 'tracker-earlier-verdict');
  await pressButton(page, 'Close');

  await page.getByRole('button', { name: 'not counted' }).click();
  await expect(page.getByText('Left out of your charts')).toBeVisible();
  await inspectScreen(page, 'check-detail-uncounted');
});

test('tracker with a product that was replaced early', async ({ page, phone }) => {
  const firstSwitch = createSwitch(addCalendarDays(SUMMER_DATE, -21), 'Rich night cream');
  const nextSwitch = {
    ...createSwitch(addCalendarDays(SUMMER_DATE, -18)),
    oldProduct: firstSwitch.newProduct,
  };
  await phone.openAsMember(
    {
      scans: [{ ageDays: 30 }],
      checks: createChecks({ startDate: addCalendarDays(SUMMER_DATE, -30), count: 31, hydration: 68 }),
      records: [firstSwitch, nextSwitch].map((data) => ({
        collection: 'productSwitches',
        id: randomUUID(),
        data,
      })),
    },
    '/tracker',
  );
  await page.getByRole('button', { name: 'Rich night cream' }).click();
  await expectHeading(page, 'Stopped after 3 days');
  await inspectScreen(page, 'tracker-stopped-verdict');
});

test('first checks', async ({ page, phone, fakeAnalyzer, setCameraImage }) => {
  await setCameraImage();
  await phone.openAsMember({ scans: [{ ageDays: 0 }] }, '/tracker');
  await expectHeading(page, 'Ten seconds a day');
  await inspectScreen(page, 'tracker-empty');

  await pressButton(page, 'Take your first check');
  await phone.takePhoto();
  await expectHeading(page, 'Your baseline is set');
  await inspectScreen(page, 'check-result');

  fakeAnalyzer.quality = 'not_comparable';
  fakeAnalyzer.mismatch = 'darker';
  await pressButton(page, 'Retake');
  await inspectScreen(page, 'check-camera');
  await phone.takePhoto();
  await expectHeading(page, 'Darker than your baseline');
  await inspectScreen(page, 'check-not-comparable');

  await phone.goOffline();
  await pressButton(page, 'Retake');
  await phone.takePhoto();
  await expectHeading(page, 'Saved for later');
  await inspectScreen(page, 'check-pending');

  await pressButton(page, 'Done');
  await expect(page.getByText('1 check waiting to be scored')).toBeVisible();
  await inspectScreen(page, 'tracker-first-week');

  await page.getByRole('tab', { name: 'Today' }).click();
  await expect(page.getByText('Today’s check is saved')).toBeVisible();
  await inspectScreen(page, 'today-pending-check');
});

test('tracker of a teenager', async ({ page, phone }) => {
  const startDate = addCalendarDays(SUMMER_DATE, -9);
  await phone.openAsMember(
    {
      ageBand: '13-17',
      scans: [{ ageDays: 10 }],
      checks: createChecks({ startDate, count: 10, hydration: 74 }),
    },
    '/tracker',
  );
  await expectHeading(page, 'Week by week');
  await inspectScreen(page, 'tracker-teenager');
});

test('missing check', async ({ page, phone }) => {
  await phone.openAsMember({}, `/check/2027-01-01_${randomUUID()}`);
  await expectHeading(page, 'This check is gone');
  await inspectScreen(page, 'check-missing');
});

test('a check being scored', async ({ page, phone, server, setCameraImage }) => {
  await setCameraImage();
  await page.route(
    (url) => url.origin === server.url && url.pathname === '/media',
    () => undefined,
  );
  await phone.openAsMember({ scans: [{ ageDays: 0 }] }, '/check/new');
  await phone.takePhoto();
  await expectHeading(page, 'Reading your skin');
  await inspectScreen(page, 'check-scoring');
});

test('tracker before the first scan', async ({ page, phone }) => {
  await phone.openAsMember({}, '/tracker');
  await expectHeading(page, 'See what really works');
  await inspectScreen(page, 'tracker-no-scan');

  await page.goto('/check/compare');
  await expectHeading(page, 'It takes two photos');
  await inspectScreen(page, 'check-comparison-empty');
});

test('a check taken with an expired session', async ({ page, phone, server, setCameraImage }) => {
  await setCameraImage();
  const { token } = await phone.openAsMember({ scans: [{ ageDays: 0 }] }, '/check/new');
  await expectHeading(page, 'Same spot, same light');
  await revokeSession(server.database, token);
  await phone.takePhoto();
  await expect(page.getByRole('button', { name: 'Sign in again' })).toBeVisible();
  await inspectScreen(page, 'check-session-expired');
});
