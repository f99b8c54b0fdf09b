import { randomUUID } from 'node:crypto';
import { expect, test } from '../support/fixtures';
import { createRescannedMember } from '../support/rescanned-member';
import { expectHeading, pressButton } from '../support/page-steps';
import { inspectScreen } from '../support/screen-inspection';

test('routine, a step and its forms', async ({ page, phone }) => {
  await phone.openAsMember(
    { skillLevel: 'intermediate', goals: ['hydration', 'fine_lines'], scans: [{ ageDays: 10 }] },
    '/routine?period=PM',
  );
  await expect(page.getByText('Skip retinoids')).toBeVisible();
  await inspectScreen(page, 'routine-list');

  await pressButton(page, 'Add a step');
  await page.getByRole('button', { name: 'Kind of step' }).click();
  await inspectScreen(page, 'routine-category');
  await page.getByRole('radio', { name: 'Toner' }).click();
  await inspectScreen(page, 'routine-new');
  await page.getByRole('button', { name: 'Choose a product' }).click();
  await inspectScreen(page, 'routine-picker');
  await page.getByLabel('Search by name or ingredient').fill('Glow glycolic tonic');
  await inspectScreen(page, 'routine-picker-empty');
  await pressButton(page, 'Add it as my own product');
  await page.getByLabel('Link (optional)').fill('the corner shop');
  await pressButton(page, 'Save step');
  await inspectScreen(page, 'routine-new-invalid');

  await page.getByLabel('Link (optional)').fill('example.com/tonic');
  await pressButton(page, 'Save step');
  await expectHeading(page, 'Your routine');
  await inspectScreen(page, 'routine-overlap');

  await page.getByRole('button', { name: /^Step \d, Moisturize/ }).click();
  await pressButton(page, 'I switched product');
  await page.getByRole('button', { name: 'Choose a product' }).click();
  await page.getByRole('radio', { name: 'Rich ceramide cream' }).click();
  await inspectScreen(page, 'routine-switch');
  await pressButton(page, 'Save switch');
  await expectHeading(page, 'Product changes');
  await inspectScreen(page, 'routine-step');
});

test('rescan proposals', async ({ page, phone }) => {
  await phone.openAsMember(createRescannedMember(), '/routine/review');
  await expectHeading(page, 'A few ideas');
  await inspectScreen(page, 'routine-review');
});

test('routine without steps', async ({ page, phone }) => {
  await phone.openAsMember({ scans: [{ ageDays: 1 }], hasGeneratedRoutine: false }, '/routine?period=AM');
  await expectHeading(page, 'No morning steps yet');
  await inspectScreen(page, 'routine-empty');
});

test('step edit form', async ({ page, phone }) => {
  await phone.openAsMember({ scans: [{ ageDays: 10 }] }, '/routine?period=AM');
  await page.getByRole('button', { name: /^Step \d, Cleanse/ }).click();
  await pressButton(page, 'Edit step');
  await expectHeading(page, 'Edit step');
  await inspectScreen(page, 'routine-edit');

  await page.getByLabel('Step name').fill('Wash');
  await pressButton(page, 'Close');
  await expectHeading(page, 'Discard your changes?');
  await inspectScreen(page, 'routine-discard');
});

test('deleted step with Undo', async ({ page, phone }) => {
  await phone.openAsMember({ scans: [{ ageDays: 10 }] }, '/routine?period=AM');
  await page.getByRole('button', { name: /^Step \d, Cleanse/ }).click();
  await expect(page.getByRole('button', { name: 'Delete step' })).toBeVisible();
  await inspectScreen(page, 'routine-step-generated');

  await pressButton(page, 'Delete step');
  await expect(page.getByRole('button', { name: 'Undo' })).toBeInViewport({ ratio: 1 });
  // A toast does not time out while it is pressed.
  await page.getByText('“Cleanse” deleted').hover();
  await page.mouse.down();
  await inspectScreen(page, 'routine-undo');
});

test('missing step', async ({ page, phone }) => {
  await phone.openAsMember({}, `/routine/${randomUUID()}`);
  await expectHeading(page, 'This step is gone');
  await inspectScreen(page, 'routine-step-missing');
});

test('routine before the first scan', async ({ page, phone }) => {
  await phone.openAsMember({}, '/routine');
  await expectHeading(page, 'A routine for your skin');
  await inspectScreen(page, 'routine-no-scan');
});

test('review without proposals', async ({ page, phone }) => {
  await phone.openAsMember({ scans: [{ ageDays: 1 }] }, '/routine/review');
  await expectHeading(page, 'Your routine is up to date');
  await inspectScreen(page, 'routine-review-empty');
});
