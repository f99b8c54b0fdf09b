import type { LookTemplate } from '@tonelle/engine/schemas/look-template';
import { createLook, createStep } from './create-look';

/** Looks that are listed only for some archetypes or face shapes. */
export const TARGETED_LOOKS: LookTemplate[] = [
  createLook('natural', {
    id: 'quiet-sculpt',
    title: 'Quiet sculpt',
    summary: 'Daytime definition for softer or fuller outlines.',
    durationMin: 12,
    faceShapes: ['round', 'square', 'triangle'],
    steps: [
      createStep(
        ['base', 'natural', 'medium'],
        'Smooth the base',
        'Apply a thin layer and leave it unpowdered, so the creams on top can blend.',
      ),
      createStep(
        ['contour', 'natural', 'bold'],
        'Place the shadows',
        'Draw short lines of cream contour on the marked areas and push them upward with a dense brush.',
      ),
      createStep(
        ['highlight', 'natural', 'medium'],
        'Bring the light forward',
        'Use a highlighter without sparkle and tap its edges into the contour.',
      ),
      createStep(
        ['brows', 'natural', 'bold'],
        'Structure the brows',
        'Draw the lower edge first, then flick upward through it with a fine pencil.',
      ),
      createStep(
        ['crease', 'soft', 'medium'],
        'Tie in the eyes',
        'Dust a matte shade through the socket, so the eyes match the sculpted cheeks.',
      ),
      createStep(
        ['lips', 'natural', 'medium'],
        'Keep the lips quiet',
        'Trace the outline with a pencil and blend it inward with balm.',
      ),
    ],
  }),
  createLook('natural', {
    id: 'watercolor',
    title: 'Watercolor',
    summary: 'Transparent washes for light and gentle coloring.',
    durationMin: 9,
    archetypeIds: ['light-spring', 'light-summer', 'soft-summer', 'cool-summer', 'soft-autumn'],
    steps: [
      createStep(
        ['base', 'natural', 'sheer'],
        'Start with a light veil',
        'Spread skin tint with a flat brush in long, light strokes.',
      ),
      createStep(
        ['lids', 'accent', 'sheer'],
        'Float a wash of color',
        'Pick up shadow on a fluffy brush, tap most of it off and sweep it over each lid.',
      ),
      createStep(
        ['blush', 'soft', 'medium'],
        'Let the cheeks bloom',
        'Put one drop of liquid blush on each cheek and spread it at once with a damp sponge.',
      ),
      createStep(
        ['lashes', 'natural', 'sheer'],
        'Tint the lashes',
        'Comb on one coat and pinch away any excess.',
      ),
      createStep(
        ['lips', 'soft', 'medium', 'blotted'],
        'Diffuse the lip color',
        'Dot stain on the inner lips and let it fade toward the edges.',
      ),
    ],
  }),
  createLook('date_night', {
    id: 'last-dance',
    title: 'Last dance',
    summary: 'Smudged liner and a bitten lip that look better as the night goes on.',
    durationMin: 12,
    faceShapes: ['oval', 'heart', 'oblong', 'diamond'],
    steps: [
      createStep(
        ['base', 'natural', 'sheer'],
        'Go light on base',
        'Use a long-wearing tint. Less product means less to move.',
      ),
      createStep(
        ['liner', 'deep', 'bold', 'smoky'],
        'Scribble and smudge',
        'Draw a thick line of kohl, squeeze your eyes shut and rub the edge with a finger.',
      ),
      createStep(
        ['lower_lash_line', 'rich', 'bold'],
        'Smoke the lower line',
        'Work shadow under the lashes to set the kohl.',
      ),
      createStep(
        ['highlight', 'natural', 'medium'],
        'Catch the lights',
        'Tap on a balm highlighter and leave it unpowdered.',
      ),
      createStep(
        ['lashes', 'deep', 'bold'],
        'Pile on mascara',
        'Use a waterproof formula, and don’t mind a few clumps.',
      ),
      createStep(
        ['lips', 'deep', 'bold', 'blotted'],
        'Press in a stain',
        'Apply, blot and repeat three times, so the color outlasts the evening.',
      ),
    ],
  }),
  createLook('date_night', {
    id: 'black-tie',
    title: 'Black tie',
    summary: 'Full polish for coloring that can carry real contrast.',
    durationMin: 25,
    archetypeIds: ['deep-autumn', 'deep-winter', 'cool-winter', 'bright-winter', 'bright-spring'],
    steps: [
      createStep(
        ['base', 'natural', 'bold'],
        'Build lasting coverage',
        'Apply two thin layers, with a mist of setting spray between them.',
      ),
      createStep(
        ['contour', 'natural', 'medium'],
        'Define the structure',
        'Blend cream contour first and trace over it with powder.',
      ),
      createStep(
        ['lids', 'metallic', 'medium'],
        'Polish the lids',
        'Lay shimmer over each lid with a flat brush.',
      ),
      createStep(
        ['crease', 'deep', 'bold'],
        'Deepen the outer corner',
        'Draw a small V with a pencil brush and soften only its upper edge.',
      ),
      createStep(
        ['liner', 'deep', 'medium', 'winged'],
        'Add a precise wing',
        'Use gel liner and an angled brush, in three short strokes.',
      ),
      createStep(
        ['lashes', 'deep', 'bold'],
        'Go full on lashes',
        'Add two coats, then a few individual lashes at the outer corners.',
      ),
      createStep(['blush', 'deep', 'sheer'], 'Add a hint of color', 'Dust blush just above the contour.'),
      createStep(
        ['lips', 'deep', 'bold', 'glossy'],
        'Lacquer the lips',
        'Line, fill in and add gloss to the center only, so it doesn’t travel.',
      ),
    ],
  }),
  createLook('creative', {
    id: 'electric',
    title: 'Electric',
    summary: 'Clashing brights on eyes and lips, for clear and vivid coloring.',
    durationMin: 14,
    archetypeIds: ['bright-spring', 'warm-spring', 'light-spring', 'cool-winter', 'bright-winter'],
    steps: [
      createStep(
        ['base', 'natural', 'medium'],
        'Even the skin',
        'Brights show up any redness, so cover it first.',
      ),
      createStep(
        ['liner', 'second_accent', 'bold', 'winged'],
        'Draw a bright wing',
        'Wet a cake liner to the thickness of cream and paint two coats.',
      ),
      createStep(
        ['inner_corners', 'accent', 'bold'],
        'Charge the corners',
        'Pack a second bright into each inner corner with a small brush.',
      ),
      createStep(
        ['brows', 'natural', 'medium'],
        'Anchor with brows',
        'Fill them in neatly, to frame all that color.',
      ),
      createStep(
        ['lashes', 'deep', 'medium'],
        'Add contrast',
        'Apply mascara carefully, without touching the liner.',
      ),
      createStep(
        ['lips', 'accent', 'bold'],
        'Switch on the lips',
        'Paint on a vivid matte and let it dry with your lips apart.',
      ),
    ],
  }),
  createLook('creative', {
    id: 'jewel-box',
    title: 'Jewel box',
    summary: 'Gemstone smoke with a metal edge, for rich or muted coloring.',
    durationMin: 24,
    archetypeIds: [
      'light-summer',
      'cool-summer',
      'soft-summer',
      'soft-autumn',
      'warm-autumn',
      'deep-autumn',
      'deep-winter',
    ],
    steps: [
      createStep(
        ['lids', 'accent', 'bold', 'smoky'],
        'Lay the gemstone',
        'Smudge dark pencil over the lid and press color on top. The dark base makes it glow.',
      ),
      createStep(
        ['crease', 'deep', 'medium'],
        'Shadow the setting',
        'Blend a deep matte around the outer edge.',
      ),
      createStep(
        ['liner', 'metallic', 'bold', 'winged'],
        'Set it in metal',
        'Draw metallic liner over the shadow and let it dry with your eyes lowered.',
      ),
      createStep(
        ['base', 'natural', 'medium'],
        'Clean up and even out',
        'Wipe under the eyes, then apply your base.',
      ),
      createStep(['blush', 'deep', 'sheer'], 'Add a muted cheek', 'Dust on a thin layer with a large brush.'),
      createStep(
        ['lashes', 'deep', 'bold'],
        'Thicken the lashes',
        'Hold the wand at the roots and blink into it.',
      ),
      createStep(
        ['lips', 'deep', 'medium'],
        'Finish with a rich lip',
        'Apply one layer and press it in with a finger.',
      ),
    ],
  }),
];
