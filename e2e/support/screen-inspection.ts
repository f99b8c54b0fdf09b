import path from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page, type ViewportSize } from '@playwright/test';
import { listLayoutDefects } from './layout-defects';
import { waitForPaint } from './page-steps';
import { emulatePhone, PHONE_VARIANTS, PHONE_VIEWPORT, type PhoneVariant } from './phone-variants';

const OUTPUT_DIRECTORY = process.env.SCREENSHOT_DIRECTORY;
const MAX_FULL_HEIGHT = 5000;
const PAINT_DELAY_MS = 200;

const softExpect = expect.configure({ soft: true });

async function listAccessibilityViolations(page: Page, isPhone: boolean): Promise<string[]> {
  // A phone's scroll views need no keyboard focus.
  const ignoredRules = isPhone ? ['scrollable-region-focusable'] : [];
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().disableRules(ignoredRules).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.any[0]?.message ?? ''} ${node.html}`));
}

async function setColorScheme(page: Page, colorScheme: 'dark' | 'light'): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await waitForPaint(page);
}

async function saveScreenshot(page: Page, filePath: string, fullPage = false): Promise<void> {
  await page.waitForTimeout(PAINT_DELAY_MS);
  await page.screenshot({ path: `${filePath}.png`, fullPage });
}

function measureScrollOverflow(): number {
  const scrollViews = [...document.querySelectorAll('div')].filter(
    (element) => getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden="true"]'),
  );
  return Math.max(0, ...scrollViews.map((element) => element.scrollHeight - element.clientHeight));
}

async function saveFullScreenshot(page: Page, filePath: string, viewport: ViewportSize): Promise<void> {
  const overflowHeight = await page.evaluate(measureScrollOverflow);
  if (overflowHeight === 0) return;
  const height = Math.min(MAX_FULL_HEIGHT, viewport.height + overflowHeight);
  await page.setViewportSize({ ...viewport, height });
  await saveScreenshot(page, filePath);
  await page.setViewportSize(viewport);
}

async function savePhoneScreenshots(page: Page, filePath: string, variant: PhoneVariant): Promise<void> {
  const { name, viewport, images } = variant;
  if (images.includes('light')) await saveScreenshot(page, `${filePath}-light-${name}`);
  if (images.includes('dark')) {
    await setColorScheme(page, 'dark');
    await saveScreenshot(page, `${filePath}-dark-${name}`);
    await setColorScheme(page, 'light');
  }
  if (images.includes('full')) await saveFullScreenshot(page, `${filePath}-full-${name}`, viewport);
}

async function inspectPhoneVariants(page: Page, name: string): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (const variant of PHONE_VARIANTS) {
    await emulatePhone(page, session, variant);
    if (OUTPUT_DIRECTORY) await savePhoneScreenshots(page, path.join(OUTPUT_DIRECTORY, name), variant);
    await softExpect
      .poll(() => page.evaluate(listLayoutDefects), `Layout of ${name} (${variant.name})`)
      .toEqual([]);
  }
}

/**
 * Checks the current screen's accessibility in both themes and, in the app, its layout on each phone variant.
 * Saves images when SCREENSHOT_DIRECTORY is set.
 */
export async function inspectScreen(page: Page, name: string): Promise<void> {
  const isPhone = page.viewportSize()?.width === PHONE_VIEWPORT.width;
  for (const colorScheme of ['dark', 'light'] as const) {
    await setColorScheme(page, colorScheme);
    // Polling lets a fade or the theme change finish; both lower contrast for a moment.
    await softExpect
      .poll(() => listAccessibilityViolations(page, isPhone), `Accessibility of ${name} (${colorScheme})`)
      .toEqual([]);
    if (OUTPUT_DIRECTORY && !isPhone)
      await saveScreenshot(page, path.join(OUTPUT_DIRECTORY, `${name}-${colorScheme}`), true);
  }
  if (isPhone) await inspectPhoneVariants(page, name);
}
