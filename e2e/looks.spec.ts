import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { expectHeading, pressButton } from './support/page-steps';

const SCANS = [{ ageDays: 3 }];
const LOOK_CARD_NAME = / min$/;

async function swipeAcrossChart(page: Page, startX: number, endX: number): Promise<void> {
  await page.mouse.move(startX, 220);
  await page.mouse.down();
  await page.mouse.move(endX, 220, { steps: 8 });
  await page.mouse.up();
}

test('acceptance 1: a new account sees "Start your scan" and no content on Looks', async ({
  page,
  phone,
}) => {
  const contentResponse = page.waitForResponse(
    (response) => response.url().endsWith('/content') && response.request().method() === 'GET',
  );
  await phone.openAsMember();
  await contentResponse;

  await page.getByRole('tab', { name: 'Looks' }).click();

  await expectHeading(page, 'Made for your face');
  await expect(page.getByRole('button', { name: 'Start your scan' })).toBeVisible();
  await expect(page.getByRole('button', { name: LOOK_CARD_NAME })).toHaveCount(0);
});

test('swiping moves between the steps of a look', async ({ page, phone }) => {
  await phone.openAsMember({ scans: SCANS }, '/look/candlelight');
  await pressButton(page, 'Start this look');

  await swipeAcrossChart(page, 300, 80);
  await expectHeading(page, 'Warm the socket');
  await swipeAcrossChart(page, 80, 300);

  await expectHeading(page, 'Build a luminous base');
});

test("a base step links the server's foundation pick", async ({ page, phone }) => {
  await phone.openAsMember({ scans: SCANS }, '/look/candlelight');

  await pressButton(page, 'Start this look');

  await expect(page.getByRole('link', { name: /foundation/ })).toBeVisible();
});

test('a favorite that was added offline survives a restart', async ({ page, phone }) => {
  await phone.openAsMember({ scans: SCANS }, '/looks');
  await expect(page.getByRole('button', { name: 'Face guide' })).toBeVisible();
  await phone.goOffline();
  await pressButton(page, 'Add Watercolor to favorites');
  await expect(page.getByRole('button', { name: 'Remove Watercolor from favorites' })).toBeVisible();

  await page.goto('/looks');
  await pressButton(page, 'Show favorites');

  await expect(page.getByRole('button', { name: LOOK_CARD_NAME })).toHaveText([/Watercolor/]);
});

test('"My photo" suggests a rescan when the server no longer has the photo', async ({ page, phone }) => {
  await page.route('**/media/urls', (route) => route.fulfill({ json: { urls: {} } }));
  await phone.openAsMember({ scans: SCANS }, '/look/candlelight');

  await page.getByRole('radio', { name: 'My photo' }).click();

  await expect(page.getByText(/^Your scan photo is no longer available/)).toBeVisible();
});
