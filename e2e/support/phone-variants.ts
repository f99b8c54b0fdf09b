import type { CDPSession, Page, ViewportSize } from '@playwright/test';
import { waitForPaint } from './page-steps';

export interface PhoneVariant {
  name: string;
  viewport: ViewportSize;
  insets: { top: number; bottom: number };
  fontScale: number;
  /** The screenshots to save. `full` is the whole length of a screen that scrolls, in the light theme. */
  images: ('dark' | 'light' | 'full')[];
}

export const PHONE_VIEWPORT: ViewportSize = { width: 390, height: 844 };

const DEFAULT_PHONE: PhoneVariant = {
  name: '390',
  viewport: PHONE_VIEWPORT,
  insets: { top: 47, bottom: 34 },
  fontScale: 1,
  images: ['dark', 'light', 'full'],
};

const SMALL_PHONE: PhoneVariant = {
  name: '320',
  viewport: { width: 320, height: 568 },
  insets: { top: 20, bottom: 0 },
  fontScale: 1,
  images: ['dark', 'light'],
};

const LARGE_PHONE: PhoneVariant = {
  name: '430',
  viewport: { width: 430, height: 932 },
  insets: { top: 59, bottom: 34 },
  fontScale: 1,
  images: ['light'],
};

/** `DEFAULT_PHONE` is last, so that a test continues on it. */
export const PHONE_VARIANTS: PhoneVariant[] = [
  LARGE_PHONE,
  SMALL_PHONE,
  { ...SMALL_PHONE, name: '320-large-text', fontScale: 2, images: ['light', 'full'] },
  { ...DEFAULT_PHONE, name: '390-large-text', fontScale: 2, images: [] },
  DEFAULT_PHONE,
];

/** Resolves once the app has rendered a frame with the variant's size, safe area and font scale. */
export async function emulatePhone(page: Page, session: CDPSession, variant: PhoneVariant): Promise<void> {
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: variant.insets });
  await page.setViewportSize(variant.viewport);
  await page.evaluate((fontScale) => {
    // The preview reads its font scale from the root font size on each resize event.
    document.documentElement.style.fontSize = `${fontScale * 100}%`;
    visualViewport?.dispatchEvent(new Event('resize'));
  }, variant.fontScale);
  await waitForPaint(page);
}
