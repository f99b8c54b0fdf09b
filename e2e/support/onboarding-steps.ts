import type { Page } from '@playwright/test';
import { pressButton } from './page-steps';

/** Answers every onboarding question. `onStep` runs when each step is filled in. */
export async function completeOnboarding(
  page: Page,
  onStep?: (name: string) => Promise<void>,
): Promise<void> {
  await page.getByLabel('First name').fill('Zoë');
  const steps = [
    { name: 'about', role: 'radio', answer: '30–44' },
    { name: 'skill', role: 'radio', answer: 'Beginner' },
    { name: 'goals', role: 'checkbox', answer: 'Hydration' },
    { name: 'consent', role: 'checkbox', answer: 'I agree' },
  ] as const;
  for (const { name, role, answer } of steps) {
    await page.getByRole(role, { name: answer }).click();
    await onStep?.(name);
    await pressButton(page, 'Continue');
  }
  await onStep?.('permissions');
  await pressButton(page, 'Continue to your scan');
}
