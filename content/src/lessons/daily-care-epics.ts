import type { Lesson } from '@tonelle/engine/schemas/lesson';
import { ACID_CAUTION } from './cautions';
import { createEpic } from './create-lesson';

export const DAILY_CARE_EPICS: Lesson[] = [
  createEpic({
    id: 'evening-cleanse',
    title: 'The evening double cleanse',
    summary:
      'A balm dissolves sunscreen and makeup, then a gentle wash takes away what is left. On days when you wore neither, start at the second cleanse.',
    result: 'Skin that feels clean and soft, never tight, and a towel with no trace of makeup.',
    caution: 'Take out contact lenses first. If cleanser gets into an eye, rinse it with plenty of water.',
    level: 'beginner',
    goals: ['clear_skin', 'hydration'],
    productIds: ['cleansing-balm', 'gentle-gel-cleanser', 'ceramide-cream-cleanser', 'ceramide-cream'],
    steps: [
      {
        title: 'Melt the day off',
        text: 'Tie your hair back and wash your hands. Warm an almond-sized scoop of balm, then circle it over dry skin, from the chin up across the cheeks to the forehead.',
        durationSeconds: 120,
      },
      {
        title: 'Loosen eye makeup',
        text: 'Close your eyes and hold a damp cotton pad with a little balm on each lid for 20 seconds. Slide it down over the lashes. The waiting does the work, so there is no need to rub.',
        durationSeconds: 90,
      },
      {
        title: 'Lift it away',
        text: 'Wet a soft cloth with lukewarm water and wipe from the center of your face outward. Rinse the cloth and repeat until it comes away clean.',
        durationSeconds: 90,
      },
      {
        title: 'Cleanse a second time',
        text: 'Lather about 1 ml of cleanser between wet hands. Circle it over your face for a full minute, including the sides of the nose and the hairline.',
        durationSeconds: 120,
      },
      {
        title: 'Rinse and pat dry',
        text: 'Rinse with lukewarm water until nothing feels slippery. Press a clean towel against your face and leave the skin slightly damp.',
        durationSeconds: 90,
      },
      {
        title: 'Seal with moisturizer',
        text: 'Smooth a blueberry-sized amount from the center outward. If your face felt tight before this step, try a milder cleanser or cooler water tomorrow.',
        durationSeconds: 90,
      },
    ],
  }),
  createEpic({
    id: 'sunscreen-to-every-edge',
    title: 'Sunscreen to every edge',
    summary:
      'Most of us apply half the amount that the label was tested with, or less. Two thin coats make the full amount comfortable to wear.',
    result: 'An even, settled layer from hairline to collar, with no streaks or missed edges.',
    caution:
      'Reapply every two hours outdoors, and after swimming, sweating or toweling off. Sunscreen works alongside shade and a hat.',
    level: 'beginner',
    goals: ['sun_protection', 'even_tone'],
    productIds: ['fluid-sunscreen', 'mineral-sunscreen', 'spf-lip-balm'],
    steps: [
      {
        title: 'Measure and dot',
        text: 'Squeeze a line along your index and middle fingers: about 2.5 ml for face and neck. Dot a third of it over your forehead, cheeks and chin.',
        durationSeconds: 60,
      },
      {
        title: 'Spread the first coat',
        text: 'Join the dots with flat fingers, moving outward from the center and over the nose. Stop once it looks even and give it a minute. Long rubbing makes it roll up.',
        durationSeconds: 120,
      },
      {
        title: 'Trace the edges',
        text: 'Run a fingertip along your hairline, past the temples and over the ears. These are easy to miss, as is the skin beside the inner corners of the eyes.',
        durationSeconds: 90,
      },
      {
        title: 'Cover the neck',
        text: 'Smooth the next third from your jaw down to your collar. Reach around to the back if your hair is short or tied up.',
        durationSeconds: 90,
      },
      {
        title: 'Press on a second coat',
        text: 'Pat the last third over your forehead, cheeks and nose, where the sun lands most directly. Let it set for a couple of minutes before any makeup.',
        durationSeconds: 180,
      },
      {
        title: 'Finish with your lips',
        text: 'Glide on a balm with SPF 30 or more, right to the edges. Aim to be done about 15 minutes before you step outside.',
        durationSeconds: 60,
      },
    ],
  }),
  createEpic({
    id: 'hydration-in-layers',
    title: 'Hydration in layers',
    summary:
      'Put water in first, then keep it there. Thin layers on damp skin feel better than one heavy coat on dry skin.',
    result: 'A soft, even sheen, and cheeks that don’t pull when you smile.',
    level: 'beginner',
    goals: ['hydration', 'smooth_texture'],
    skinTypes: ['dry', 'normal', 'combination', 'sensitive'],
    productIds: ['hydrating-toner', 'hyaluronic-serum', 'ceramide-cream', 'squalane-oil'],
    steps: [
      {
        title: 'Start slightly damp',
        text: 'After cleansing, press a towel to your face just enough to stop the drips. The water that stays is what the next layers will hold on to.',
        durationSeconds: 90,
      },
      {
        title: 'Press in toner',
        text: 'Pour a small pool of alcohol-free toner into your palm. Press it into your cheeks, forehead and chin. If it vanishes at once, do a second round.',
        durationSeconds: 120,
      },
      {
        title: 'Smooth on serum',
        text: 'Spread three or four drops of hyaluronic acid serum from the center outward. More than that only turns sticky.',
        durationSeconds: 120,
      },
      {
        title: 'Tap around the eyes',
        text: 'With your ring fingers, tap what is left along the bone under each eye, from the inner corner out. Stay clear of the lashes.',
        durationSeconds: 60,
      },
      {
        title: 'Seal with cream',
        text: 'While the serum is still tacky, smooth on a blueberry-sized amount of moisturizer. Without this layer, the water you added soon evaporates.',
        durationSeconds: 120,
      },
      {
        title: 'Add oil where you need it',
        text: 'Warm two drops between your fingers and press them onto dry spots, usually the cheeks. In the morning, skip the oil and finish with sunscreen.',
        durationSeconds: 90,
      },
    ],
  }),
  createEpic({
    id: 'calm-night-for-breakouts',
    title: 'A calm night for breakouts',
    summary:
      'A short routine that treats spots kindly. It takes six to eight weeks of steady use to judge, so gentle beats strong.',
    result: 'Clean, comfortable skin, with each open spot covered and left alone.',
    caution: `Skip salicylic acid if you are allergic to aspirin. See a dermatologist about deep, painful or scarring breakouts. ${ACID_CAUTION}`,
    level: 'beginner',
    goals: ['clear_skin'],
    skinTypes: ['oily', 'combination'],
    productIds: [
      'gentle-gel-cleanser',
      'salicylic-exfoliant',
      'oil-free-gel-moisturizer',
      'hydrocolloid-patches',
    ],
    steps: [
      {
        title: 'Wash with your fingertips',
        text: 'Circle a gentle gel cleanser over wet skin for a minute. Leave scrubs and brushes out: friction makes spots angrier.',
        durationSeconds: 120,
      },
      {
        title: 'Rinse and dry fully',
        text: 'Rinse with lukewarm water, especially along the hairline. Pat with a clean towel until your skin is completely dry.',
        durationSeconds: 90,
      },
      {
        title: 'Patch the open spots',
        text: 'Press a hydrocolloid patch over any spot that has come to a head, and hold it for five seconds. Patches only stick to bare, dry skin, so they go on first.',
        durationSeconds: 90,
      },
      {
        title: 'Treat the whole zone',
        text: 'Sweep a thin layer of 2% salicylic acid over the areas that tend to clog, often the forehead, nose and chin. Go around the patches and let it dry. Start with three nights a week.',
        durationSeconds: 180,
      },
      {
        title: 'Moisturize anyway',
        text: 'Press on a light gel moisturizer, working around the patches. Oily skin copes with treatments much better when it isn’t dried out. Peel the patches off in the morning.',
        durationSeconds: 120,
      },
    ],
  }),
];
