import { expect, type Page } from '@playwright/test';

export async function pressButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function expectHeading(page: Page, name: string): Promise<void> {
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

export async function waitForPaint(page: Page): Promise<void> {
  await page.evaluate(async () => {
    // The first callback runs before the next paint, and the second after it.
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  });
}
