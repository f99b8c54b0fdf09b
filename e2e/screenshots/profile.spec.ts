import { expect, test } from '../support/fixtures';
import { expectHeading, pressButton } from '../support/page-steps';
import { inspectScreen } from '../support/screen-inspection';

test('profile and its corrections', async ({ page, phone }) => {
  await phone.openAsMember({ scans: [{ ageDays: 16 }] }, '/profile');
  await expectHeading(page, 'Moodboard');
  await inspectScreen(page, 'profile');

  for (const [buttonName, screenName] of [
    ['Face shape, Oval', 'face-shape'],
    ['Eye shape, ', 'eye-shape'],
    ['Undertone, Warm', 'undertone'],
    ['Skin type, Combination', 'skin-type'],
    ['Soft Autumn palette', 'archetype'],
    ['Edit concerns', 'concerns'],
  ] as const) {
    await page.getByRole('button', { name: buttonName }).click();
    await expect(page.getByRole('radio').first()).toBeVisible();
    await inspectScreen(page, `profile-${screenName}`);
    await pressButton(page, 'Back');
  }
});

test('profile with a severe concern, a due rescan and past scans', async ({ page, phone }) => {
  await phone.openAsMember(
    {
      skinDepth: 'very_deep',
      scans: [
        {
          ageDays: 50,
          traits: {
            skinType: 'oily',
            eyeShape: 'downturned',
            concerns: [
              { type: 'breakouts', severity: 'severe' },
              { type: 'dryness', severity: 'mild' },
            ],
          },
        },
        { ageDays: 95 },
        { ageDays: 140 },
      ],
    },
    '/profile',
  );
  await expectHeading(page, 'Moodboard');
  await inspectScreen(page, 'profile-severe');

  await pressButton(page, 'Past scans');
  await expectHeading(page, 'What changed');
  await inspectScreen(page, 'profile-past-scans');
});

test('profile before the first scan', async ({ page, phone }) => {
  await phone.openAsMember({}, '/profile');
  await expectHeading(page, 'Meet your colors');
  await inspectScreen(page, 'profile-empty');
});

test('a trait chosen by the member', async ({ page, phone }) => {
  await phone.openAsMember({ scans: [{ ageDays: 3 }] }, '/trait/contrast');
  await page.getByRole('radio', { name: 'High' }).click();
  await expect(page.getByText('Your choice stays when you rescan.')).toBeVisible();
  await inspectScreen(page, 'profile-contrast-chosen');
});

test('a trait link before the first scan', async ({ page, phone }) => {
  await phone.openAsMember({}, '/trait/faceShape');
  await expectHeading(page, 'It starts with a scan');
  await inspectScreen(page, 'profile-trait-no-scan');
});
