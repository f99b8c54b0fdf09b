import { ApiClient } from '../server/src/testing/api-client';
import { expect, test } from './support/fixtures';
import { waitForVideoPosition } from './support/lesson-steps';
import { expectHeading, pressButton } from './support/page-steps';

test('a search result opens its lesson', async ({ page, phone }) => {
  await phone.openAsMember({}, '/learn');
  await pressButton(page, 'Search');
  await page.getByRole('textbox').fill('blush');

  await page.getByRole('button', { name: /^Blush that lifts/ }).click();

  await expectHeading(page, 'Blush that lifts');
});

test('Today resumes a lesson at the chapter where it was left', async ({ page, phone }) => {
  await phone.openAsMember({ scans: [{ ageDays: 1 }] }, '/lesson/blush-that-lifts');
  await pressButton(page, 'Start lesson');
  await page.getByRole('button', { name: /^Go to step 5/ }).click();
  await page.goto('/');

  await page.getByRole('button', { name: /step 5 of 6/i }).click();

  await expectHeading(page, 'Build the high point');
  await waitForVideoPosition(page, 32.5, 40);
});

test('a finished lesson reaches the server as complete', async ({ page, phone, server }) => {
  const { token } = await phone.openAsMember({}, '/lesson/blush-that-lifts');
  await pressButton(page, 'Start lesson');
  await page.getByRole('button', { name: /^Go to step 6/ }).click();

  await pressButton(page, 'Finish lesson');

  await expect
    .poll(() => new ApiClient(server.url, token).pullData('lessonProgress'))
    .toMatchObject([{ completedAt: expect.any(String) }]);
});

test('a downloaded lesson plays after an offline restart', async ({ page, phone }) => {
  await phone.openAsMember({}, '/lesson/evening-cleanse');
  await page.getByRole('button', { name: /^Download/ }).click();
  await expect(page.getByRole('button', { name: /^Remove download/ })).toBeVisible();

  await phone.goOffline();
  await page.goto('/downloads');
  await page.getByRole('button', { name: /^The evening double cleanse, \d+ KB · Plays offline/ }).click();
  await page.getByRole('button', { name: 'Start lesson' }).click();

  await waitForVideoPosition(page, 1, 8);
  await expect(page.locator('video')).toHaveAttribute('src', /^blob:/);
});

test('a seek selects the step of its chapter, which then loops', async ({ page, phone }) => {
  await phone.openAsMember({}, '/lesson/blush-that-lifts');
  await page.getByRole('button', { name: 'Start lesson' }).click();
  const seekBar = page.getByRole('slider', { name: 'Video position' });
  const width = await seekBar.evaluate((element) => element.clientWidth);
  await waitForVideoPosition(page, 0.5, 8);

  await seekBar.click({ position: { x: (width * 21) / 48, y: 22 } });

  await waitForVideoPosition(page, 20, 24);
  await waitForVideoPosition(page, 16, 20);
  await expect(page.getByRole('heading', { name: 'Blend up and out' })).toBeVisible();
});
