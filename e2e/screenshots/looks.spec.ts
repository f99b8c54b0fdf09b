import { expect, test } from '../support/fixtures';
import { expectHeading, pressButton } from '../support/page-steps';
import { inspectScreen } from '../support/screen-inspection';

const PHOTO_URL_PATTERN = '**/media/photos/*';
const SCANS = [{ ageDays: 3 }];

test('looks without a scan', async ({ page, phone }) => {
  await phone.openAsMember({}, '/looks');
  await expectHeading(page, 'Made for your face');
  await inspectScreen(page, 'looks-no-scan');
});

test('looks list and favorites', async ({ page, phone }) => {
  await phone.openAsMember({ scans: SCANS }, '/looks');
  await expect(page.getByRole('button', { name: 'Face guide' })).toBeVisible();
  await inspectScreen(page, 'looks-list');

  await pressButton(page, 'Show favorites');
  await inspectScreen(page, 'looks-no-favorites');

  await page.goto('/look/retired');
  await expectHeading(page, 'This look isn’t available');
  await inspectScreen(page, 'look-unavailable');
});

test('a look from overview to finish', async ({ page, phone }) => {
  await page.route(PHOTO_URL_PATTERN, (route) => route.abort());
  await phone.openAsMember({ scans: SCANS }, '/look/candlelight');
  await expect(page.getByText('First, for your skin')).toBeVisible();
  await inspectScreen(page, 'look-overview');

  await pressButton(page, 'Start this look');
  await inspectScreen(page, 'look-base-step');

  for (const label of ['Next: crease', 'Next: lids']) await pressButton(page, label);
  await inspectScreen(page, 'look-eye-step');

  await pressButton(page, 'Next: blush');
  await inspectScreen(page, 'look-cheek-step');

  await phone.goOffline();
  await page.getByRole('radio', { name: 'My photo' }).click();
  await expect(page.getByText('Your photo isn’t on this phone yet')).toBeVisible();
  await inspectScreen(page, 'look-photo-offline');

  await page.unroute(PHOTO_URL_PATTERN);
  await phone.goOnline();
  for (const label of ['Next: lashes', 'Next: lips', 'Finish']) await pressButton(page, label);
  await expect(page.getByRole('img', { name: 'Your photo wearing Candlelight' })).toBeVisible();
  await inspectScreen(page, 'look-finished-photo');
});

test('face guide', async ({ page, phone }) => {
  await phone.openAsMember(
    { skinDepth: 'deep', scans: [{ ageDays: 3, traits: { faceShape: 'round' } }] },
    '/face-guide',
  );
  await page.getByRole('radio', { name: 'Contour' }).click();
  await inspectScreen(page, 'face-guide-contour');

  await page.getByRole('radio', { name: 'Liner' }).click();
  await inspectScreen(page, 'face-guide-liner');
});

test('hairstyles', async ({ page, phone }) => {
  await phone.openAsMember({ skinDepth: 'fair', scans: SCANS }, '/hairstyles?styleId=pixie');
  await expect(page.getByRole('radio', { name: 'Pixie' })).toBeInViewport();
  await page.getByRole('radio', { name: 'Honey blond' }).click();
  await inspectScreen(page, 'hairstyles');
});
