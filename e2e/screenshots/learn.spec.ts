import type { Page } from '@playwright/test';
import { createCompletedProgress } from '@tonelle/engine/learn/progress';
import type { DemoMemberOptions } from '../../dev/demo/demo-member';
import { expect, test } from '../support/fixtures';
import { waitForVideoPosition } from '../support/lesson-steps';
import { inspectScreen } from '../support/screen-inspection';

const MEMBER: DemoMemberOptions = {
  skillLevel: 'beginner',
  goals: ['occasion_makeup', 'sculpting', 'hydration'],
  scans: [{ ageDays: 3 }],
  records: ['evening-cleanse', 'blush-that-lifts', 'hydration-in-layers'].map((id) => ({
    collection: 'lessonProgress',
    id,
    data: createCompletedProgress(new Date(0)),
  })),
};

async function clickButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).first().click();
}

test('Learn tab', async ({ page, phone }) => {
  await phone.openAsMember(MEMBER, '/learn');
  await expect(page.getByText('Next on your path')).toBeVisible();
  await inspectScreen(page, 'learn-path');

  await page.getByRole('radio', { name: 'Epics' }).click();
  await inspectScreen(page, 'learn-epics');

  await clickButton(page, 'Search');
  await page.getByRole('textbox').fill('sunscreen');
  await inspectScreen(page, 'learn-search');

  await page.getByRole('textbox').fill('manicure');
  await expect(page.getByText('Nothing matches yet')).toBeVisible();
  await inspectScreen(page, 'learn-search-empty');
});

test('Learn before a scan', async ({ page, phone }) => {
  await phone.openAsMember({}, '/learn');
  await expect(page.getByText('A path made for you')).toBeVisible();
  await inspectScreen(page, 'learn-no-scan');

  await page.goto('/lesson/combination-skin');
  await expect(page.getByText('In short')).toBeVisible();
  await inspectScreen(page, 'lesson-article');

  await page.goto('/lesson/unknown');
  await expect(page.getByText('This lesson isn’t available')).toBeVisible();
  await inspectScreen(page, 'lesson-unavailable');
});

test('Epic', async ({ page, phone }) => {
  await phone.openAsMember(MEMBER, '/lesson/lip-that-lasts-dinner');
  await expect(page.getByText('Step by step')).toBeVisible();
  await inspectScreen(page, 'lesson-overview');

  await phone.goOffline();
  await clickButton(page, 'Start lesson');
  await expect(page.getByText('The video can’t play right now')).toBeVisible();
  await inspectScreen(page, 'lesson-player-offline');

  await clickButton(page, 'Next step');
  await phone.goOnline();
  await waitForVideoPosition(page, 11, 16);
  await clickButton(page, 'Pause video');
  await inspectScreen(page, 'lesson-player');

  await clickButton(page, /^Go to step 6/);
  await clickButton(page, 'Finish lesson');
  await inspectScreen(page, 'lesson-complete');
});

test('massage', async ({ page, phone }) => {
  await phone.openAsMember(MEMBER, '/lesson/morning-de-puff');
  await expect(page.getByText('When to skip it')).toBeVisible();
  await inspectScreen(page, 'massage-overview');

  await clickButton(page, 'Start massage');
  await clickButton(page, 'Next step');
  await waitForVideoPosition(page, 9, 16);
  await clickButton(page, 'Pause');
  await inspectScreen(page, 'massage-player');

  await clickButton(page, /^Go to step 5/);
  await clickButton(page, 'Finish massage');
  await expect(page.getByText('Massage complete')).toBeVisible();
  await inspectScreen(page, 'massage-complete');
});

test('downloads', async ({ page, phone }) => {
  await phone.openAsMember(MEMBER, '/downloads');
  await expect(page.getByText('Take a lesson with you')).toBeVisible();
  await inspectScreen(page, 'downloads-empty');

  await page.goto('/lesson/gua-sha-basics');
  await clickButton(page, /^Download/);
  await expect(page.getByRole('button', { name: /^Remove download/ })).toBeVisible();

  // An unanswered request keeps a download running until the next navigation interrupts it.
  await page.route(/\.mp4/, () => undefined);
  for (const lessonId of ['bronze-smoky-eye', 'evening-cleanse']) {
    await page.goto(`/lesson/${lessonId}`);
    await clickButton(page, /^Download/);
    await expect(page.getByRole('button', { name: /^Cancel download/ })).toBeVisible();
  }
  await page.goto('/downloads');
  await clickButton(page, /^Download A bronze/);
  await inspectScreen(page, 'downloads');

  await clickButton(page, /^Remove download/);
  await inspectScreen(page, 'downloads-remove');
});
