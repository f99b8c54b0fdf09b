import sharp from 'sharp';
import { getPermissionKey } from '../../dev/mobile/preview-settings';
import { renderPortrait } from '../../dev/portraits/render-portrait';
import { expect, test } from '../support/fixtures';
import { expectHeading, pressButton } from '../support/page-steps';
import { captureScan } from '../support/scan-steps';
import { inspectScreen } from '../support/screen-inspection';

test('scan from introduction to failure', async ({ page, phone, fakeAnalyzer, setCameraImage }) => {
  await setCameraImage((await renderPortrait({ skinDepth: 'deep' })).jpeg);
  await phone.openAsMember({}, '/scan');
  await expectHeading(page, 'Three steps to your profile');
  await inspectScreen(page, 'scan-introduction');

  await captureScan(
    page,
    () => phone.takePhoto(),
    (name) => inspectScreen(page, `scan-${name}`),
  );
  await inspectScreen(page, 'scan-review');

  await page.route(
    '**/analyze',
    (route) =>
      void inspectScreen(page, 'scan-analyzing')
        .then(() => phone.goOffline())
        .then(() => route.abort()),
    { times: 1 },
  );
  await pressButton(page, 'Analyze my scan');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible({ timeout: 120_000 });
  await inspectScreen(page, 'scan-interrupted');

  fakeAnalyzer.confidence = 0.4;
  await phone.goOnline();
  await expectHeading(page, 'Scan failed');
  await inspectScreen(page, 'scan-failed');
});

test('capture without the camera', async ({ page, phone }) => {
  await phone.openAsMember({}, '/scan');
  await pressButton(page, 'Begin');
  await expect(page.getByText('The camera is off')).toBeVisible();
  await inspectScreen(page, 'scan-camera-off');

  await pressButton(page, 'Photo tips');
  await inspectScreen(page, 'scan-tips');
  await pressButton(page, 'Got it');

  const { jpeg } = await renderPortrait({ skinDepth: 'light' });
  await phone.choosePhoto(
    await sharp(jpeg)
      .extend({ left: 450, right: 450, top: 200, background: '#DEDEDE' })
      .jpeg({ quality: 95 })
      .toBuffer(),
  );
  await expectHeading(page, 'Come a little closer');
  await inspectScreen(page, 'scan-crop');
});

test('capture in low light', async ({ page, phone, setCameraImage }) => {
  await setCameraImage((await renderPortrait({ brightness: 0.15 })).jpeg);
  await phone.openAsMember({}, '/scan');
  await pressButton(page, 'Begin');
  await phone.takePhoto();
  await expectHeading(page, 'It’s too dark');
  await inspectScreen(page, 'scan-low-light');
});

test('capture with the camera blocked', async ({ page, phone }) => {
  await phone.openAsMember({}, '/scan', { [getPermissionKey('camera')]: 'blocked' });
  await pressButton(page, 'Begin');
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  await inspectScreen(page, 'scan-camera-blocked');
});
