import sharp from 'sharp';
import { expect, test } from './support/fixtures';
import { pressButton } from './support/page-steps';

const SOFT_TEAL_RGB = Buffer.from([0x5c, 0x80, 0x7b]);
const SCANNED_MEMBER = { scans: [{ ageDays: 1 }] };

test('picks from the server open offline although they were never viewed', async ({ page, phone }) => {
  await phone.openAsMember(SCANNED_MEMBER);
  await page.waitForFunction(() => Object.keys(localStorage).some((key) => key.endsWith('/picks')));
  await phone.goOffline();

  await page.goto('/colors');

  await expect(page.getByRole('link', { name: /^Warm \w+ foundation, Matches the depth/ })).toBeVisible();
  await expect(page.getByRole('link', { name: /^Clay rose lipstick/ })).toBeVisible();
});

test('switching to the runner-up in the draping view changes the picks', async ({ page, phone }) => {
  await phone.openAsMember(SCANNED_MEMBER, '/colors');
  await pressButton(page, 'Try colors on');

  await page.getByRole('radio', { name: /^Right: .*Warm Autumn$/ }).click();
  await pressButton(page, 'Switch to Warm Autumn');

  await expect(page.getByRole('link', { name: /^Cinnamon lipstick/ })).toBeVisible();
});

test('the shared palette card is a PNG that holds the palette colors', async ({ page, phone }) => {
  await phone.openAsMember(SCANNED_MEMBER, '/colors');
  await pressButton(page, 'Share palette');
  const download = page.waitForEvent('download');

  await pressButton(page, 'Share image');

  const image = sharp(await (await download).path());
  expect((await image.metadata()).format).toBe('png');
  expect((await image.raw().toBuffer()).includes(SOFT_TEAL_RGB)).toBe(true);
});
