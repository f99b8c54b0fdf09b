import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { addCalendarDays } from '@tonelle/engine/dates/local-date';
import { createChecks } from '@tonelle/engine/tracker/testing/checks';
import { createSwitch } from '@tonelle/engine/tracker/testing/switches';
import type { DemoMemberOptions } from '../dev/demo/demo-member';
import { expect, test } from './support/fixtures';
import { expectHeading, pressButton } from './support/page-steps';
import { SUMMER_DATE } from './support/summer-day';

const SCANNED_MEMBER = { scans: [{ ageDays: 0 }] };

/** Five checks with a hydration of 60 before a switch, and `afterCount` with 67 from its 14th day. */
function createSwitchHistory(afterCount: number): DemoMemberOptions {
  const startedOn = addCalendarDays(SUMMER_DATE, -20);
  return {
    ...SCANNED_MEMBER,
    checks: [
      ...createChecks({ startDate: addCalendarDays(startedOn, -5), count: 5, hydration: 60 }),
      ...createChecks({ startDate: addCalendarDays(startedOn, 14), count: afterCount, hydration: 67 }),
    ],
    records: [{ collection: 'productSwitches', id: randomUUID(), data: createSwitch(startedOn) }],
  };
}

function getChart(page: Page) {
  return page.getByRole('img', { name: /^Hydration chart/ });
}

test('acceptance 5: five checks on each side of a switch and +7 hydration show Keep', async ({
  page,
  phone,
}) => {
  await phone.openAsMember(createSwitchHistory(5), '/tracker');

  await expect(page.getByText('Keep', { exact: true })).toBeVisible();
  await expectHeading(page, 'Hydration is up 7 points');
});

test('acceptance 6: three checks after the switch show Not enough data', async ({ page, phone }) => {
  await phone.openAsMember(createSwitchHistory(3), '/tracker');

  await expect(page.getByText('Not enough data', { exact: true })).toBeVisible();
  await expectHeading(page, '2 checks to go');
});

test('acceptance 7: two checks on one day chart only the later', async ({
  page,
  phone,
  fakeAnalyzer,
  setCameraImage,
}) => {
  await setCameraImage();
  await phone.openAsMember(SCANNED_MEMBER, '/check/new');
  fakeAnalyzer.scores = { ...fakeAnalyzer.scores, hydration: 55 };
  await phone.takePhoto();
  await pressButton(page, 'Retake');

  fakeAnalyzer.scores = { ...fakeAnalyzer.scores, hydration: 74 };
  await phone.takePhoto();
  await pressButton(page, 'See my trend');

  await expect(getChart(page)).toHaveAccessibleName(/\. 1 check, latest 74 /);
});

test('acceptance 10: the tracker of a member aged 13-17 has no aging metric', async ({ page, phone }) => {
  await phone.openAsMember({ ...createSwitchHistory(5), ageBand: '13-17' }, '/tracker');
  await expectHeading(page, 'Hydration is up 7 points');

  await expect(page.getByRole('radiogroup', { name: 'Score' }).getByRole('radio')).toHaveCount(3);
  await expect(page.getByText(/fine.line|aging/i)).toHaveCount(0);
});

test('dragging across the chart reads a day', async ({ page, phone }) => {
  await phone.openAsMember(createSwitchHistory(5), '/tracker');

  await getChart(page).hover({ position: { x: 280, y: 80 } });
  await page.mouse.down();
  for (const x of [240, 200, 150]) await getChart(page).hover({ position: { x, y: 80 } });

  await expect(page.getByText(/scored 60 · average 60/)).toBeVisible();
});

test('tapping a day on the chart opens its check', async ({ page, phone }) => {
  await phone.openAsMember(createSwitchHistory(5), '/tracker');

  await getChart(page).click({ position: { x: 150, y: 80 } });

  await expect(page.getByRole('radio', { name: 'Hydration, 60' })).toBeVisible();
});

test('dragging the comparison moves its divider', async ({ page, phone }) => {
  await phone.openAsMember(createSwitchHistory(5), '/check/compare');
  const slider = page.getByRole('slider');

  await slider.hover();
  await page.mouse.down();
  for (const x of [150, 110, 70]) await slider.hover({ position: { x, y: 196 } });

  await expect(slider).toHaveAttribute('aria-valuenow', '20');
});

test.describe('with the real analyzer', () => {
  test.use({ hasRealAnalyzer: true });

  test('a check taken offline survives a restart and is scored on reconnect', async ({
    page,
    phone,
    setCameraImage,
  }) => {
    await setCameraImage();
    await phone.openAsMember(SCANNED_MEMBER, '/tracker');
    await pressButton(page, 'Take your first check');
    await phone.goOffline();
    await phone.takePhoto();
    await pressButton(page, 'Done');
    await page.goto('/tracker');
    await expect(page.getByText('1 check waiting to be scored')).toBeVisible();

    await phone.goOnline();

    await expect(getChart(page)).toHaveAccessibleName(/\. 1 check, latest \d+ /);
  });
});

test('the daily check keeps its zoom across a restart', async ({ page, phone, setCameraImage }) => {
  await setCameraImage();
  await phone.openAsMember(SCANNED_MEMBER, '/check/new');
  await pressButton(page, 'Zoom in');

  await page.reload();

  await expect(page.getByText('1.25×')).toBeVisible();
});
