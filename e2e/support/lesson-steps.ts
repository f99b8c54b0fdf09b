import type { Page } from '@playwright/test';

/** Waits until the lesson video has decoded a frame between `minSeconds` and `maxSeconds`. */
export async function waitForVideoPosition(
  page: Page,
  minSeconds: number,
  maxSeconds: number,
): Promise<void> {
  await page.waitForFunction(
    (range) => {
      const video = document.querySelector('video');
      if (video === null || video.readyState < HTMLMediaElement.HAVE_CURRENT_DATA) return false;
      return video.currentTime > range.minSeconds && video.currentTime < range.maxSeconds;
    },
    { minSeconds, maxSeconds },
  );
}
