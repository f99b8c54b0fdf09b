import type { Lesson } from '@tonelle/engine/schemas/lesson';
import { createMassage } from './create-lesson';

export const MASSAGES: Lesson[] = [
  createMassage({
    id: 'morning-de-puff',
    title: 'Morning de-puff',
    summary:
      'Feather-light strokes in the style of lymphatic drainage. They can ease morning puffiness for a few hours, though they don’t remove fat or toxins.',
    result: 'A face that looks a little less puffy and feels awake.',
    caution:
      'Swelling that is sudden, painful or on one side needs a doctor. Skip this when you have a fever or swollen glands.',
    level: 'beginner',
    goals: ['sculpting'],
    productIds: ['squalane-oil'],
    steps: [
      {
        title: 'Wake up the neck',
        text: 'With a few drops of oil, stroke lightly from below your ears down to your collarbones.',
        durationSeconds: 45,
      },
      {
        title: 'Glide along the jaw',
        text: 'Light pressure, from chin to ear. Lift your fingers and start again.',
        durationSeconds: 45,
      },
      {
        title: 'Sweep the cheeks',
        text: 'Glide from beside your nose out to your ears, just firmly enough to move the skin.',
        durationSeconds: 45,
      },
      {
        title: 'Smooth the forehead',
        text: 'Draw your fingers from the center of your forehead out to your temples.',
        durationSeconds: 45,
      },
      {
        title: 'Finish down the sides',
        text: 'In one slow stroke, travel from your temples, past your ears and down to your collarbones.',
        durationSeconds: 60,
      },
    ],
  }),
  createMassage({
    id: 'rested-eyes',
    title: 'Rested eyes',
    summary:
      'The lightest lymphatic drainage strokes, for mornings after little sleep. They can soften puffiness for a while, but won’t change dark circles that come from pigment or bone shape.',
    result: 'Eyes that feel fresher, with a little less puffiness underneath.',
    caution:
      'Take out contact lenses and never press on the eye itself. Skip this with a stye, an eye infection or recent eye surgery.',
    level: 'beginner',
    goals: ['hydration'],
    productIds: ['ceramide-eye-cream'],
    steps: [
      {
        title: 'Tap on eye cream',
        text: 'With your ring fingers, tap a little cream along the bone under each eye.',
        durationSeconds: 30,
      },
      {
        title: 'Rest at the inner corners',
        text: 'Press softly on each side of the bridge of your nose for three seconds, then let go.',
        durationSeconds: 30,
      },
      {
        title: 'Glide under the eyes',
        text: 'Slide along the bone from the nose to the temples, so lightly that the skin barely moves.',
        durationSeconds: 45,
      },
      {
        title: 'Trace under the brows',
        text: 'Follow the brow bone from the inner corner outward, at the same slow pace.',
        durationSeconds: 45,
      },
      {
        title: 'Drain toward the ears',
        text: 'Stroke from your temples down the front of your ears to the corner of your jaw.',
        durationSeconds: 30,
      },
    ],
  }),
  createMassage({
    id: 'jaw-release',
    title: 'Unclench your jaw',
    summary:
      'Slow kneading for muscle tension in the chewing muscles, after a day of clenching. It can leave the jaw feeling looser. It won’t change its shape.',
    result: 'A jaw that rests with the teeth slightly apart.',
    caution: 'See a dentist or doctor if your jaw locks, clicks painfully or aches on most mornings.',
    level: 'beginner',
    goals: ['sculpting'],
    productIds: ['squalane-oil'],
    steps: [
      {
        title: 'Find the muscle',
        text: 'Press just above the corners of your jaw and clench once to feel it bulge. Then let your teeth part.',
        durationSeconds: 30,
      },
      {
        title: 'Knead in slow circles',
        text: 'Circle on that muscle, from the cheekbone down to the jaw. Firm is fine, painful is not.',
        durationSeconds: 75,
      },
      {
        title: 'Lengthen downward',
        text: 'Slide slowly from under your cheekbones to the edge of your jaw as you breathe out.',
        durationSeconds: 60,
      },
      {
        title: 'Circle the temples',
        text: 'A second chewing muscle fans out here. Make wide, slow circles with flat fingers.',
        durationSeconds: 60,
      },
      {
        title: 'Smooth the jawline',
        text: 'Finish with easy strokes from chin to ear, and let your tongue rest on the roof of your mouth.',
        durationSeconds: 45,
      },
    ],
  }),
  createMassage({
    id: 'brow-and-temple-release',
    title: 'Screen-day brow release',
    summary:
      'For the muscle tension that gathers between the brows when you concentrate. It needs no oil, so it works at a desk too.',
    result: 'Brows that sit easily, and a forehead that feels wide and relaxed.',
    caution:
      'A sudden or severe headache, or one with changes in your vision, needs medical care right away.',
    level: 'intermediate',
    goals: ['sculpting'],
    productIds: [],
    steps: [
      {
        title: 'Press the brow heads',
        text: 'Rest a fingertip where each brow begins. Press for one slow breath, then release.',
        durationSeconds: 30,
      },
      {
        title: 'Walk along the brows',
        text: 'Press and release in small steps, from the start of each brow to its tail.',
        durationSeconds: 60,
      },
      {
        title: 'Lift to the hairline',
        text: 'Stroke slowly upward from your brows, letting your eyes stay heavy.',
        durationSeconds: 45,
      },
      {
        title: 'Spread the forehead',
        text: 'Draw flat fingers from the center out to the sides, as if smoothing a page.',
        durationSeconds: 45,
      },
      {
        title: 'Settle at the temples',
        text: 'Make slow circles that move the skin with them. Let your shoulders drop.',
        durationSeconds: 60,
      },
    ],
  }),
  createMassage({
    id: 'slow-fascial-release',
    title: 'Slow fascial release',
    summary:
      'Long, still holds on dry skin that gently stretch the tissue beneath it. Many people find them deeply relaxing. There is no good evidence that they lift the face for long.',
    result: 'Cheeks and a forehead that feel warm and move more freely.',
    caution: 'Use no oil, so that your fingers grip without pressing hard. Ease off if anything pinches.',
    level: 'advanced',
    goals: ['sculpting'],
    productIds: [],
    steps: [
      {
        title: 'Widen the forehead',
        text: 'Set flat fingers on your forehead. Ease them 1 cm apart without sliding, and hold.',
        durationSeconds: 60,
      },
      {
        title: 'Lift at the temples',
        text: 'Move the skin of your temples up and back until it stops. Hold there and breathe.',
        durationSeconds: 60,
      },
      {
        title: 'Hook under the cheekbones',
        text: 'Settle your fingertips under the bone, ease upward, and wait for the tissue to soften.',
        durationSeconds: 60,
      },
      {
        title: 'Draw the jaw back',
        text: 'Grip lightly along your jaw and shift the skin toward your ears. Hold with your teeth apart.',
        durationSeconds: 60,
      },
      {
        title: 'Anchor at the collarbones',
        text: 'Lay your fingers at the base of your neck, ease the skin downward, and grow tall.',
        durationSeconds: 60,
      },
    ],
  }),
  createMassage({
    id: 'gua-sha-basics',
    title: 'Gua sha, stroke by stroke',
    summary:
      'A gentle facial version of the traditional Chinese technique. Hold the stone almost flat and go slowly. Expect a short-lived glow and less puffiness, not a new bone structure.',
    result: 'A light, even glow, with no red marks.',
    caution:
      'Facial gua sha should never bruise. Skip it if you take blood thinners, and don’t use a chipped stone. Wash the stone afterward.',
    level: 'intermediate',
    goals: ['sculpting', 'hydration'],
    productIds: ['gua-sha-stone', 'squalane-oil'],
    steps: [
      {
        title: 'Press on the oil',
        text: 'Press four or five drops over your face and neck, so that the stone never drags.',
        durationSeconds: 30,
      },
      {
        title: 'Stroke down the neck',
        text: 'Glide the long edge from below the ear to the collarbone. Five light strokes a side, avoiding the throat.',
        durationSeconds: 60,
      },
      {
        title: 'Hug the jaw',
        text: 'Fit the notch over your jawline and glide from chin to ear. Five strokes a side.',
        durationSeconds: 60,
      },
      {
        title: 'Sweep the cheek',
        text: 'Lay the stone almost flat beside your nose and sweep out to the ear. Five strokes a side.',
        durationSeconds: 60,
      },
      {
        title: 'Skim under the eye',
        text: 'With only the weight of the stone, follow the bone out to the temple. Three strokes a side.',
        durationSeconds: 45,
      },
      {
        title: 'Open the forehead',
        text: 'Glide from the center of your forehead out to the temple. Five strokes a side.',
        durationSeconds: 45,
      },
    ],
  }),
];
