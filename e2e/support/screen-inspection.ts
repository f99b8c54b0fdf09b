import path from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

export const PHONE_VIEWPORT = { width: 390, height: 844 };
const PHONES = [
  { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  { viewport: PHONE_VIEWPORT, insets: { top: 47, bottom: 34 } },
];
const MAX_FULL_HEIGHT = 3200;
const LAYOUT_DELAY_MS = 300;

async function listAccessibilityViolations(page: Page, isPhone: boolean): Promise<string[]> {
  // A phone's scroll views need no keyboard focus.
  const ignoredRules = isPhone ? ['scrollable-region-focusable'] : [];
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().disableRules(ignoredRules).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.any[0]?.message ?? ''} ${node.html}`));
}

async function saveScreenshot(page: Page, filePath: string, fullPage = false): Promise<void> {
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.screenshot({ path: `${filePath}.png`, fullPage });
}

function measureScrollOverflow(): number {
  const scrollViews = [...document.querySelectorAll('div')].filter(
    (element) => getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden="true"]'),
  );
  return Math.max(0, ...scrollViews.map((element) => element.scrollHeight - element.clientHeight));
}

/** Saves both phone sizes, and the whole length of a screen that scrolls. */
async function savePhoneScreenshots(page: Page, filePath: string): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (const { viewport, insets } of PHONES) {
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize(viewport);
    await saveScreenshot(page, `${filePath}-${viewport.width}`);
  }
  const overflowHeight = await page.evaluate(measureScrollOverflow);
  if (overflowHeight > 0) {
    await page.setViewportSize({
      ...PHONE_VIEWPORT,
      height: Math.min(MAX_FULL_HEIGHT, PHONE_VIEWPORT.height + overflowHeight),
    });
    await saveScreenshot(page, `${filePath}-full`);
    await page.setViewportSize(PHONE_VIEWPORT);
  }
}

/** Checks the current screen's accessibility in both themes, and saves images when SCREENSHOT_DIRECTORY is set. */
export async function inspectScreen(page: Page, name: string): Promise<void> {
  const outputDirectory = process.env.SCREENSHOT_DIRECTORY;
  const isPhone = page.viewportSize()?.width === PHONE_VIEWPORT.width;
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    // Polling lets a fade or the theme change finish; both lower contrast for a moment.
    await expect
      .configure({ soft: true })
      .poll(() => listAccessibilityViolations(page, isPhone), `Accessibility of ${name} (${colorScheme})`)
      .toEqual([]);
    if (outputDirectory === undefined) continue;
    const filePath = path.join(outputDirectory, `${name}-${colorScheme}`);
    await (isPhone ? savePhoneScreenshots(page, filePath) : saveScreenshot(page, filePath, true));
  }
}
