import { ApiClient } from '../server/src/testing/api-client';
import { expect, test } from './support/fixtures';
import { MUNICH_PHONE, setSummerTime, SUMMER_DATE } from './support/summer-day';

test.use(MUNICH_PHONE);

test('acceptance 9: a step ticked in airplane mode syncs after reconnecting', async ({
  page,
  phone,
  server,
}) => {
  await setSummerTime(page, server, '08:00');
  const { token } = await phone.openAsMember({ scans: [{ ageDays: 3 }] });
  const cleanseStep = page.getByRole('checkbox', { name: 'Cleanse' });
  await expect(cleanseStep).toBeVisible();
  await phone.goOffline();

  await cleanseStep.click();
  await page.reload();
  await expect(cleanseStep).toBeChecked();
  await expect(page.getByText('Offline · 1 change waiting to sync')).toBeVisible();
  await phone.goOnline();

  await expect
    .poll(() => new ApiClient(server.url, token).pullData('routineCompletions'))
    .toEqual([{ done: true }]);
});

test('acceptance 11: a scan 8 weeks old with an interval of 8 prompts a rescan', async ({
  page,
  phone,
  server,
}) => {
  await setSummerTime(page, server, '08:00');
  await phone.openAsMember({ today: SUMMER_DATE, rescanWeeks: 8, scans: [{ ageDays: 56 }] });

  await page.getByRole('button', { name: 'Time to rescan' }).click();

  await expect(page).toHaveURL('/scan');
});
