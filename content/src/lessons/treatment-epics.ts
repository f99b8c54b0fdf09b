import type { Lesson } from '@tonelle/engine/schemas/lesson';
import { ACID_CAUTION } from './cautions';
import { createEpic } from './create-lesson';

export const TREATMENT_EPICS: Lesson[] = [
  createEpic({
    id: 'exfoliate-without-the-sting',
    title: 'Exfoliate without the sting',
    summary:
      'A mild acid loosens dull surface cells more evenly than a scrub. One or two evenings a week is plenty.',
    result: 'Skin that feels smoother by morning, with no redness or flaking.',
    caution: `Skip this on sunburned, broken or freshly shaved or waxed skin. Acids make skin burn more easily, so wear sunscreen daily for the next week. ${ACID_CAUTION}`,
    level: 'intermediate',
    goals: ['smooth_texture', 'even_tone'],
    productIds: ['ceramide-cream-cleanser', 'lactic-exfoliant', 'ceramide-cream'],
    steps: [
      {
        title: 'Begin clean and dry',
        text: 'Cleanse, then pat your face completely dry. Acid goes into damp skin faster and is more likely to sting.',
        durationSeconds: 120,
      },
      {
        title: 'Shield the thin skin',
        text: 'Dab a little rich cream beside your eyes, in the creases of your nose and at the corners of your mouth. Liquid pools there.',
        durationSeconds: 90,
      },
      {
        title: 'Sweep on once',
        text: 'Wet a cotton pad with lactic acid exfoliant. Glide it across your forehead, cheeks and chin, one pass each, keeping away from the eyes and lips.',
        durationSeconds: 90,
      },
      {
        title: 'Wait and check',
        text: 'Give it three minutes, then touch your cheeks lightly: they should feel dry and calm. A brief tingle is common. If it burns or keeps building, rinse it off with cool water.',
        durationSeconds: 180,
      },
      {
        title: 'Cushion with cream',
        text: 'Smooth on a plain moisturizer from the center outward. Leave out every other treatment tonight.',
        durationSeconds: 120,
      },
    ],
  }),
  createEpic({
    id: 'first-retinol-night',
    title: 'Your first retinol night',
    summary:
      'Moisturizer before and after makes retinol easier to get used to. Any softening of fine lines takes three to six months of regular use.',
    result: 'A thin, even layer, and skin that still feels comfortable in the morning.',
    caution:
      'Don’t use retinol if you are pregnant, trying to be or breastfeeding. Skip acids on the same night, wear sunscreen daily, and pause if your skin is sore. If you have sensitive skin, ask a pharmacist or doctor first.',
    level: 'intermediate',
    goals: ['fine_lines', 'smooth_texture'],
    productIds: ['retinol-serum', 'ceramide-cream', 'fluid-sunscreen'],
    isAntiAging: true,
    steps: [
      {
        title: 'Dry off completely',
        text: 'Cleanse, pat dry and wait a couple of minutes. Retinol on damp skin is more likely to irritate.',
        durationSeconds: 180,
      },
      {
        title: 'Protect the corners',
        text: 'Tap cream around your eyes, beside your nostrils and at the corners of your mouth. These spots tend to peel first.',
        durationSeconds: 60,
      },
      {
        title: 'Lay a thin cushion',
        text: 'Smooth a light layer of moisturizer over your whole face and let it sink in until it no longer feels wet.',
        durationSeconds: 150,
      },
      {
        title: 'Dot one pea',
        text: 'One pea-sized amount covers the whole face. Divide it between your forehead, cheeks and chin. More adds irritation, not speed.',
        durationSeconds: 60,
      },
      {
        title: 'Spread it thin',
        text: 'Join the dots with outward strokes, staying 1 cm away from your eyes and lips. Wash your hands afterward.',
        durationSeconds: 120,
      },
      {
        title: 'Close with cream',
        text: 'Press on a second layer of moisturizer. Do this two nights a week for two weeks, and add a night only when your skin feels settled.',
        durationSeconds: 90,
      },
    ],
  }),
  createEpic({
    id: 'morning-for-even-tone',
    title: 'A morning for even tone',
    summary:
      'Vitamin C supports a brighter, more even look, and sunscreen keeps marks from deepening. Marks fade over months, so the habit matters most.',
    result: 'A fresh, even finish, with darker marks softened under a sheer tint.',
    caution:
      'Have a doctor look at any spot that is new and unusual, changes shape or color, itches or bleeds. If you are under 18 or have sensitive skin, choose a gentle, non-acidic vitamin C.',
    level: 'intermediate',
    goals: ['even_tone', 'sun_protection'],
    productIds: ['vitamin-c-serum', 'azelaic-cream', 'oil-free-gel-moisturizer', 'tinted-mineral-sunscreen'],
    steps: [
      {
        title: 'Rinse and pat dry',
        text: 'Rinse with lukewarm water, or use a mild cleanser if you wake up oily. Pat dry. Rubbing can darken skin that marks easily.',
        durationSeconds: 60,
      },
      {
        title: 'Spread vitamin C',
        text: 'Smooth four drops over your whole face, from the center outward, and let it dry. A serum that has turned dark orange has oxidized and needs replacing.',
        durationSeconds: 150,
      },
      {
        title: 'Tap on azelaic acid',
        text: 'Tap a thin layer over the areas where marks linger. If both products are new to you, leave this one out for the first few weeks.',
        durationSeconds: 90,
      },
      {
        title: 'Moisturize lightly',
        text: 'Press in a light moisturizer and wait a minute. Pressing keeps the layers underneath from rolling up.',
        durationSeconds: 120,
      },
      {
        title: 'Finish with tinted sunscreen',
        text: 'Spread about 1.25 ml over your face, and as much again on your neck. The iron oxides in a tint also screen visible light, which can deepen marks on medium and deep skin.',
        durationSeconds: 180,
      },
    ],
  }),
  createEpic({
    id: 'mask-by-zone',
    title: 'Mask by zone',
    summary:
      'Clay where you shine and cream where you feel tight, in one sitting. The skill is in reading your own face and stopping on time.',
    result: 'A matte forehead and nose beside soft, comfortable cheeks.',
    caution: 'Keep clay away from the eyes and any broken skin. Once a week is enough.',
    level: 'advanced',
    goals: ['clear_skin', 'hydration', 'smooth_texture'],
    skinTypes: ['combination', 'oily'],
    productIds: ['kaolin-clay-mask', 'hydrating-gel-mask', 'oil-free-gel-moisturizer'],
    steps: [
      {
        title: 'Map your shine',
        text: 'An hour after cleansing, press a dry cotton pad to your forehead, nose, chin and cheeks. Where it picks up oil, use clay. Everywhere else gets cream.',
        durationSeconds: 60,
      },
      {
        title: 'Paint the clay',
        text: 'With a flat brush, spread clay across your forehead, down your nose and on your chin, just thick enough to hide the skin.',
        durationSeconds: 90,
      },
      {
        title: 'Cream on the cheeks',
        text: 'Rinse the brush. Sweep a hydrating mask from beside your nose out over each cheek, stopping at the bone under the eye.',
        durationSeconds: 90,
      },
      {
        title: 'Test with a fingertip',
        text: 'Rest for about five minutes, then touch the clay. It is ready when it has turned paler and feels tacky. If it cracks, it has been on too long.',
        durationSeconds: 300,
      },
      {
        title: 'Soften and wipe',
        text: 'Hold a warm, wet cloth over the clay for a few seconds, then wipe outward. Take off the cream mask with a clean corner.',
        durationSeconds: 120,
      },
      {
        title: 'Moisturize by zone',
        text: 'Press a thin layer of moisturizer over your whole face, then a second one on the cheeks alone.',
        durationSeconds: 60,
      },
    ],
  }),
];
