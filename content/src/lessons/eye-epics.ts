import type { Lesson } from '@tonelle/engine/schemas/lesson';
import { createEpic } from './create-lesson';

export const EYE_EPICS: Lesson[] = [
  createEpic({
    id: 'three-shade-daytime-eye',
    title: 'The three-shade daytime eye',
    summary:
      'One light, one medium and one deep shade from your palette. The same map works for nearly every eye look you will learn later.',
    result: 'Softly shaped eyes, with no visible border between the three shades.',
    level: 'intermediate',
    goals: ['everyday_makeup'],
    archetypeIds: ['light-spring', 'light-summer', 'cool-summer', 'soft-summer', 'soft-autumn'],
    productIds: [
      'eye-primer',
      'eyeshadow-oyster',
      'eyeshadow-rose-taupe',
      'eyeshadow-smoky-taupe',
      'mascara-brown-black',
      'blending-brush',
      'shader-brush',
    ],
    steps: [
      {
        title: 'Prime the lid',
        text: 'Tap a grain-of-rice amount of primer from lashes to brow bone. Let it set for half a minute so that powder won’t grab in patches.',
        durationSeconds: 90,
      },
      {
        title: 'Press on the light shade',
        text: 'Pat your lightest shade across the lid with a flat brush. Pressing gives more color and less fallout than sweeping.',
        durationSeconds: 90,
      },
      {
        title: 'Sweep the crease',
        text: 'Move a fluffy brush with the medium shade back and forth along the socket. On hooded eyes or monolids, look straight ahead and place it just above where the lid disappears.',
        durationSeconds: 150,
      },
      {
        title: 'Deepen the outer corner',
        text: 'Circle a little of the deepest shade into the outer third of the lid. Keep it above an imaginary line from the eye’s corner to the tail of the brow.',
        durationSeconds: 120,
      },
      {
        title: 'Blur the border',
        text: 'Run a clean, fluffy brush along the top edge in small circles, until the color fades out below the brow.',
        durationSeconds: 90,
      },
      {
        title: 'Comb on mascara',
        text: 'Set the wand at the roots, wiggle it, and draw it through to the tips. One coat is enough for daytime.',
        durationSeconds: 60,
      },
    ],
  }),
  createEpic({
    id: 'wing-in-five-strokes',
    title: 'A wing in five strokes',
    summary:
      'Nobody draws a wing in one go. Build it from short lines, with your elbow on the table and the skin unstretched.',
    result: 'Two crisp wings at the same angle, tapering to a fine point.',
    caution: 'Keep liquid liner off the waterline, and don’t share eye makeup.',
    level: 'intermediate',
    goals: ['occasion_makeup', 'creative_makeup'],
    archetypeIds: ['deep-winter', 'cool-winter', 'bright-winter', 'bright-spring', 'deep-autumn'],
    productIds: ['eye-primer', 'eyeliner-black', 'micellar-water', 'mascara-brown-black'],
    steps: [
      {
        title: 'Give it a dry base',
        text: 'Tap a thin layer of primer over the lid and let it set. Liner skips and smudges on oily skin.',
        durationSeconds: 90,
      },
      {
        title: 'Set the angle',
        text: 'Look straight ahead. From the outer corner, draw a line of about 5 mm toward the tail of your brow. Mark both eyes now, while a mismatch is easy to fix.',
        durationSeconds: 150,
      },
      {
        title: 'Close the triangle',
        text: 'From the tip, draw a second line back to the outer third of your lashes. If your lid folds over it, draw with the eye open, straight across the fold.',
        durationSeconds: 120,
      },
      {
        title: 'Line the lashes',
        text: 'Use two short strokes: inner corner to middle, then middle to wing. Keep the line hair-thin at the start and let it widen as it goes.',
        durationSeconds: 150,
      },
      {
        title: 'Fill the wing',
        text: 'Color in the triangle with the side of the tip. That is the fifth stroke. Keep your gaze low for 20 seconds while it dries.',
        durationSeconds: 60,
      },
      {
        title: 'Sharpen the edge',
        text: 'Dip a pointed cotton swab in micellar water and pull it along the underside of the wing, out toward the temple.',
        durationSeconds: 90,
      },
    ],
  }),
  createEpic({
    id: 'bronze-smoky-eye',
    title: 'A bronze smoky eye',
    summary:
      'Smoke is a gradient: deepest at the lashes and gone before the brow. Do your eyes before your base, so that fallout wipes away.',
    result: 'A deep lash line that melts through bronze into bare skin.',
    level: 'advanced',
    goals: ['occasion_makeup'],
    archetypeIds: ['warm-spring', 'soft-autumn', 'warm-autumn', 'deep-autumn'],
    productIds: [
      'eyeliner-brown',
      'eyeshadow-bronze',
      'eyeshadow-caramel',
      'eyeshadow-espresso',
      'mascara-brown-black',
      'blending-brush',
      'shader-brush',
    ],
    steps: [
      {
        title: 'Lay down the pencil',
        text: 'On a primed lid, draw a thick line of soft brown pencil along the upper lashes. It needn’t be neat. Work one eye at a time, before it sets.',
        durationSeconds: 90,
      },
      {
        title: 'Smudge it upward',
        text: 'Work a small, firm brush back and forth over the line, pushing it about halfway up the lid.',
        durationSeconds: 120,
      },
      {
        title: 'Press on the bronze',
        text: 'Pat bronze shadow over the whole lid with a flat brush. The pencil underneath grips the powder and deepens it near the lashes.',
        durationSeconds: 120,
      },
      {
        title: 'Warm the crease',
        text: 'Sweep a matte caramel back and forth where the bronze ends. On deep skin, try brick or mahogany. Spend longer here than feels necessary.',
        durationSeconds: 180,
      },
      {
        title: 'Anchor the outer corner',
        text: 'Circle espresso shadow into the outer corner, a little at a time. Check with both eyes open that the two sides reach the same height.',
        durationSeconds: 150,
      },
      {
        title: 'Load the lashes',
        text: 'Draw two coats of mascara from root to tip, adding the second while the first is still tacky.',
        durationSeconds: 120,
      },
    ],
  }),
  createEpic({
    id: 'floating-graphic-liner',
    title: 'Floating graphic liner',
    summary:
      'One bright line that leaves the wing and arcs above the crease. A bare lid around it makes the color look deliberate.',
    result: 'A clean, even arc that stays visible when your eyes are open.',
    caution: 'Check that the label allows use around the eyes. Some neon pigments are not approved for it.',
    level: 'advanced',
    goals: ['creative_makeup'],
    archetypeIds: ['bright-spring', 'warm-spring', 'bright-winter', 'cool-winter'],
    productIds: ['eye-primer', 'eyeliner-cobalt', 'angled-liner-brush', 'micellar-water'],
    steps: [
      {
        title: 'Mattify the lid',
        text: 'Prime up to the brow and press translucent powder over it with a flat brush. A dry surface keeps the line from printing when you blink.',
        durationSeconds: 90,
      },
      {
        title: 'Dot the route',
        text: 'Look straight ahead with your brows relaxed. Place five tiny dots about 3 mm above your crease, where you can see them with your eyes open.',
        durationSeconds: 150,
      },
      {
        title: 'Draw the wing',
        text: 'Line the outer half of your lashes and carry on toward the temple, until you are level with the outermost dot.',
        durationSeconds: 150,
      },
      {
        title: 'Join the dots',
        text: 'From the tip of the wing, pull a fine brush inward through the dots. Rest your little finger on your cheek, and lift the brush gradually so that the line tapers.',
        durationSeconds: 210,
      },
      {
        title: 'Go over it once',
        text: 'Let the line dry, then retrace it to make the color solid. Lift any wobble with a damp, pointed swab instead of widening the line.',
        durationSeconds: 120,
      },
      {
        title: 'Add an accent',
        text: 'Press one dot of a contrasting color at the inner corner. Keep your gaze low until everything is dry.',
        durationSeconds: 60,
      },
    ],
  }),
  createEpic({
    id: 'jewel-halo-eye',
    title: 'A jewel-toned halo eye',
    summary:
      'Deep color at both corners and a bright center make the lid look rounder. We use plum and gold, but any deep shade and metal from your palette will do.',
    result: 'A spot of light in the middle of each lid, framed by soft, deep color.',
    caution: 'Use only shimmer that is made for eyes. Craft glitter can scratch them.',
    level: 'advanced',
    goals: ['creative_makeup', 'occasion_makeup'],
    archetypeIds: ['cool-summer', 'soft-summer', 'deep-autumn', 'deep-winter', 'cool-winter'],
    productIds: [
      'eye-primer',
      'eyeshadow-rose-taupe',
      'eyeshadow-dark-plum',
      'eyeshadow-gold',
      'blending-brush',
      'shader-brush',
    ],
    steps: [
      {
        title: 'Wash the crease',
        text: 'Over primer, sweep a muted rose back and forth through the socket. It gives the deep shade something to fade into.',
        durationSeconds: 120,
      },
      {
        title: 'Build the outer corner',
        text: 'Circle plum onto the outer third of the lid in two or three thin layers.',
        durationSeconds: 150,
      },
      {
        title: 'Mirror it inside',
        text: 'With less on the brush, circle plum onto the inner third. Leave the center bare, and stop short of the side of your nose.',
        durationSeconds: 150,
      },
      {
        title: 'Bridge the two',
        text: 'Join both corners with a narrow arc through the crease, moving back and forth until the frame is unbroken.',
        durationSeconds: 120,
      },
      {
        title: 'Clear the center',
        text: 'Pat a little concealer on the middle of the lid with a small, flat brush. Leave it tacky, so that it holds the shimmer.',
        durationSeconds: 90,
      },
      {
        title: 'Press in the light',
        text: 'Press gold onto the concealer with a fingertip, then tap along both sides where it meets the plum. Sweeping would mix the two and dull them.',
        durationSeconds: 150,
      },
    ],
  }),
];
