import type { Page } from '@playwright/test';
import { revokeSession } from '@tonelle/server/auth/sessions';
import sharp from 'sharp';
import { renderPortrait } from '../dev/portraits/render-portrait';
import { expect, test } from './support/fixtures';
import { completeOnboarding } from './support/onboarding-steps';
import { expectHeading, pressButton } from './support/page-steps';
import { captureScan, recordUploads } from './support/scan-steps';

function getTraitButton(page: Page, trait: string) {
  return page.getByRole('button', { name: new RegExp(`^${trait}, \\w+`) }).first();
}

async function renderDistantPortrait(): Promise<Buffer> {
  return sharp((await renderPortrait()).jpeg)
    .extend({ left: 450, right: 450, top: 600, bottom: 600, background: '#C8C8C8' })
    .jpeg({ quality: 95 })
    .toBuffer();
}

test.describe('with the production analyzer', () => {
  test.use({ hasRealAnalyzer: true });

  test('acceptance 2: a scan in good light gives a profile and a rescan date six weeks ahead', async ({
    page,
    phone,
    setCameraImage,
  }) => {
    await setCameraImage();
    await phone.open();
    await phone.signIn('member@example.com');
    await completeOnboarding(page);

    await captureScan(page, () => phone.takePhoto());
    await pressButton(page, 'Analyze my scan');

    await expect(page.getByRole('heading', { name: /^\w+\s(Spring|Summer|Autumn|Winter)$/ })).toBeVisible();
    await expect(getTraitButton(page, 'Face shape')).toBeVisible();
    await expect(getTraitButton(page, 'Undertone')).toBeVisible();
    await expect(page.getByRole('list', { name: 'Your palette' }).getByRole('listitem').nth(4)).toBeVisible();
    await expect(page.getByRole('button', { name: 'Next scan, July 23' })).toBeVisible();
  });

  test('a distant face passes once the camera is zoomed in', async ({ page, phone, setCameraImage }) => {
    await setCameraImage(await renderDistantPortrait());
    await phone.openAsMember({}, '/scan');
    await pressButton(page, 'Begin');
    await phone.takePhoto();
    await expectHeading(page, 'Come a little closer');

    for (let pressIndex = 0; pressIndex < 4; pressIndex += 1) await pressButton(page, 'Zoom in');
    await phone.takePhoto();

    await expectHeading(page, 'Now, your colors');
  });

  test('a distant gallery photo passes once it is cropped', async ({ page, phone }) => {
    await phone.openAsMember({}, '/scan');
    await pressButton(page, 'Begin');
    await phone.choosePhoto(await renderDistantPortrait());

    await pressButton(page, 'Use this crop');

    await expectHeading(page, 'Now, your colors');
  });
});

test('acceptance 3: a capture in a dark room shows the low-light message and uploads nothing', async ({
  page,
  phone,
  setCameraImage,
}) => {
  const uploadUrls = recordUploads(page);
  await setCameraImage((await renderPortrait({ brightness: 0.15 })).jpeg);
  await phone.openAsMember({}, '/scan');
  await pressButton(page, 'Begin');

  await phone.takePhoto();

  await expectHeading(page, 'It’s too dark');
  expect(uploadUrls).toEqual([]);
});

test('acceptance 4: a confidence of 0.4 fails the scan and offers a retake', async ({
  page,
  phone,
  fakeAnalyzer,
  setCameraImage,
}) => {
  fakeAnalyzer.confidence = 0.4;
  await setCameraImage();
  await phone.openAsMember({}, '/scan');
  await captureScan(page, () => phone.takePhoto());

  await pressButton(page, 'Analyze my scan');

  await expectHeading(page, 'Scan failed');
  await pressButton(page, 'Retake');
  await expectHeading(page, 'Look straight ahead');
});

test('a smile is reported after the first photo', async ({ page, phone, fakeAnalyzer, setCameraImage }) => {
  fakeAnalyzer.captureErrorCode = 'not_neutral';
  await setCameraImage();
  await phone.openAsMember({}, '/scan');
  await pressButton(page, 'Begin');

  await phone.takePhoto();

  await expectHeading(page, 'Relax your face');
});

test('a truncated gallery photo is refused as unreadable', async ({ page, phone }) => {
  const { jpeg } = await renderPortrait();
  await phone.openAsMember({}, '/scan');
  await pressButton(page, 'Begin');

  await phone.choosePhoto(jpeg.subarray(0, Math.floor(jpeg.length / 2)));

  await expectHeading(page, 'We can’t open that photo');
});

test('a scan resumes at its next step after a restart', async ({ page, phone }) => {
  await phone.openAsMember({}, '/scan');
  await pressButton(page, 'Begin');
  await phone.choosePhoto((await renderPortrait()).jpeg);
  await expectHeading(page, 'Now, your colors');

  await page.reload();
  await pressButton(page, 'Continue your scan');

  await expectHeading(page, 'Now, your colors');
});

test('retaking one photo from the review uploads only that one', async ({ page, phone, setCameraImage }) => {
  await setCameraImage();
  await phone.openAsMember({}, '/scan');
  const lastUpload = page.waitForResponse(/kind=skin/, { timeout: 0 });
  await captureScan(page, () => phone.takePhoto());
  await lastUpload;
  const uploadUrls = recordUploads(page);

  await pressButton(page, 'Retake jaw photo');
  await phone.takePhoto();

  await expectHeading(page, 'All six, ready');
  await expect.poll(() => uploadUrls).toEqual([expect.stringContaining('kind=jaw')]);
});

test('the next photo of a scan starts unzoomed', async ({ page, phone, setCameraImage }) => {
  await setCameraImage();
  await phone.openAsMember({}, '/scan');
  const zoomLabels = new Set<string>();

  await captureScan(page, async () => {
    zoomLabels.add(await page.getByText(/^[\d.]+×$/).innerText());
    await pressButton(page, 'Zoom in');
    await phone.choosePhoto((await renderPortrait()).jpeg);
  });

  expect([...zoomLabels]).toEqual(['1×']);
});

test('a scan that an expired session interrupted offers to sign in again', async ({
  page,
  phone,
  server,
}) => {
  const { token } = await phone.openAsMember({}, '/scan');
  const { jpeg } = await renderPortrait();
  await captureScan(page, () => phone.choosePhoto(jpeg));
  await revokeSession(server.database, token);

  await pressButton(page, 'Analyze my scan');

  await expect(page.getByRole('button', { name: 'Sign in again' })).toBeVisible();
});
