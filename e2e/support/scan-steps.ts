import type { Page } from '@playwright/test';
import { expectHeading, pressButton } from './page-steps';

async function answerQuestions(page: Page, answers: string[]): Promise<void> {
  for (const name of answers) await page.getByRole('radio', { name }).click();
  await pressButton(page, 'Continue');
}

/** Goes from the scan's introduction to its review. `onStep` runs when each step appears. */
export async function captureScan(
  page: Page,
  providePhoto: () => Promise<void>,
  onStep?: (name: string) => Promise<void>,
): Promise<void> {
  const steps = [
    { name: 'shape', heading: 'Look straight ahead', complete: providePhoto },
    {
      name: 'color-guide',
      heading: 'Now, your colors',
      complete: () => answerQuestions(page, ['Natural color']),
    },
    { name: 'paper', heading: 'Paper under your chin', complete: providePhoto },
    { name: 'cheek', heading: 'Now your cheek', complete: providePhoto },
    { name: 'jaw', heading: 'Along your jaw', complete: providePhoto },
    { name: 'wrist', heading: 'Your inner wrist', complete: providePhoto },
    {
      name: 'skin-questions',
      heading: 'How your skin feels',
      complete: () => answerQuestions(page, ['Comfortable', 'On forehead and nose', 'Rarely']),
    },
    { name: 'skin', heading: 'One for your skin', complete: providePhoto },
  ];
  await pressButton(page, 'Begin');
  for (const { name, heading, complete } of steps) {
    await expectHeading(page, heading);
    await onStep?.(name);
    await complete();
  }
  await expectHeading(page, 'All six, ready');
}

/** Returns a list that receives the URL of each photo upload from now on. */
export function recordUploads(page: Page): string[] {
  const uploadUrls: string[] = [];
  page.on('request', (request) => {
    if (request.method() === 'POST' && new URL(request.url()).pathname === '/media')
      uploadUrls.push(request.url());
  });
  return uploadUrls;
}
