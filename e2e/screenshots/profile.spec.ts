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
