import { createStep, type LookDefinition } from './create-look';

export const DATE_NIGHT_LOOKS: LookDefinition[] = [
  {
    id: 'candlelight',
    title: 'Candlelight',
    summary: 'Metallic lids and soft lips that glow in low light.',
    durationMin: 15,
    steps: [
      createStep(
        ['base', 'natural', 'medium'],
        'Build a luminous base',
        'Press on foundation in thin layers. Low light forgives, so use less than you think.',
      ),
      createStep(
        ['crease', 'rich', 'medium'],
        'Warm the socket',
        'Blend matte shadow in small circles, working from the outer corner inward.',
      ),
      createStep(
        ['lids', 'metallic', 'bold'],
        'Press on the shimmer',
        'Pat metallic shadow on with a fingertip. Pressing gives shine, and sweeping gives fallout.',
      ),
      createStep(
        ['blush', 'rich', 'medium'],
        'Sweep on the blush',
        'Go one layer past your daytime amount, since warm light washes color out.',
      ),
      createStep(
        ['lashes', 'deep', 'medium'],
        'Lengthen the lashes',
        'Add two coats, the second while the first is still tacky.',
      ),
      createStep(
        ['lips', 'soft', 'bold'],
        'Soften the lips',
        'Apply a creamy lipstick and tap the edge with your finger.',
      ),
    ],
  },
  {
    id: 'the-classic',
    title: 'The classic',
    summary: 'A clean wing and a strong lip.  It never goes out of style.',
    durationMin: 18,
    steps: [
      createStep(
        ['base', 'natural', 'medium'],
        'Even out the base',
        'Cover any redness around the nose and mouth, which a strong lip would magnify.',
      ),
      createStep(
        ['brows', 'natural', 'medium'],
        'Groom the brows',
        'Fill them in lightly and sharpen each tail to a point.',
      ),
      createStep(
        ['liner', 'deep', 'bold', 'winged'],
        'Draw the wing',
        'Rest your elbow on the table. Draw the flick first, then join its tip back to the lash line.',
      ),
      createStep(
        ['lashes', 'deep', 'medium'],
        'Coat the lashes',
        'Wait until the liner is dry, then work mascara in from the roots.',
      ),
      createStep(
        ['blush', 'natural', 'sheer'],
        'Hold back on blush',
        'One light pass is enough next to this lip.',
      ),
      createStep(
        ['lips', 'rich', 'bold'],
        'Paint the lip',
        'Draw an X at the Cupid’s bow, outline, fill in, blot and fill in again.',
      ),
    ],
  },
  {
    id: 'slow-smoke',
    title: 'Slow smoke',
    summary: 'A true smoky eye, built in thin layers, with a bare lip.',
    durationMin: 22,
    steps: [
      createStep(
        ['lids', 'deep', 'bold', 'smoky'],
        'Lay down the smoke',
        'Pack dark shadow along the lashes and blend it upward with a clean brush. Repeat twice.',
      ),
      createStep(
        ['crease', 'rich', 'medium'],
        'Melt the edge',
        'Run a mid-tone over the border of the dark shade until no line is left.',
      ),
      createStep(
        ['lower_lash_line', 'deep', 'medium'],
        'Wrap it underneath',
        'Smudge the dark shade under the lashes and join it to the outer corner.',
      ),
      createStep(
        ['under_eyes', 'natural', 'medium'],
        'Clean up, then conceal',
        'Wipe away any fallen shadow before you tap on concealer.',
      ),
      createStep(
        ['lashes', 'deep', 'bold'],
        'Load the lashes',
        'Give the top three coats and the bottom one.',
      ),
      createStep(
        ['contour', 'natural', 'medium'],
        'Sculpt in place of blush',
        'Blend a soft shadow on the marked areas and leave the cheeks bare.',
      ),
      createStep(
        ['lips', 'natural', 'medium'],
        'Mute the lips',
        'Choose a creamy finish, so the lips don’t look flat beside the eyes.',
      ),
    ],
  },
  {
    id: 'after-hours',
    title: 'After hours',
    summary: 'A deep, velvety lip with almost nothing else.',
    durationMin: 14,
    steps: [
      createStep(
        ['base', 'natural', 'bold'],
        'Build an even base',
        'Use two thin layers of foundation, and take a little over the edge of the lips.',
      ),
      createStep(
        ['brows', 'natural', 'bold'],
        'Strengthen the brows',
        'Fill them a touch more than usual, to balance the mouth.',
      ),
      createStep(
        ['highlight', 'natural', 'medium'],
        'Add a cool gleam',
        'Sweep on powder highlighter with a fan brush.',
      ),
      createStep(
        ['lashes', 'deep', 'sheer'],
        'Keep the eyes clean',
        'Curl, add one coat and leave the lids bare.',
      ),
      createStep(
        ['lips', 'deep', 'bold'],
        'Build the deep lip',
        'Fill the whole lip with pencil, add lipstick with a brush and sharpen the edge with concealer.',
      ),
    ],
  },
  {
    id: 'first-date',
    title: 'First date',
    summary: 'Flushed, glossy and still clearly you from across a small table.',
    durationMin: 12,
    steps: [
      createStep(
        ['base', 'natural', 'sheer'],
        'Keep skin looking like skin',
        'Apply a light base only where you need it. This look is seen up close.',
      ),
      createStep(
        ['lids', 'soft', 'medium'],
        'Shade the lids softly',
        'Blend a satin shadow over each lid with your ring finger.',
      ),
      createStep(
        ['liner', 'soft', 'sheer', 'winged'],
        'Add a kitten flick',
        'Use a sharp pencil and pull the end outward with a cotton swab.',
      ),
      createStep(
        ['blush', 'soft', 'bold'],
        'Be generous with blush',
        'Layer cream blush until you look as if you have just been laughing.',
      ),
      createStep(
        ['lashes', 'natural', 'medium'],
        'Separate the lashes',
        'Apply one coat and comb through it before it dries.',
      ),
      createStep(
        ['lips', 'soft', 'medium', 'glossy'],
        'Stain, then gloss',
        'Let a stain dry first, so color stays when the gloss wears off.',
      ),
    ],
  },
  {
    id: 'halo',
    title: 'Halo',
    summary: 'A spot of light at the center of each lid makes eyes look larger.',
    durationMin: 20,
    steps: [
      createStep(
        ['base', 'natural', 'medium'],
        'Prepare face and lids',
        'Blend foundation over the face and a thin layer of primer over the lids.',
      ),
      createStep(
        ['lids', 'rich', 'bold', 'smoky'],
        'Deepen both corners',
        'Pack shadow on the inner and outer thirds of each lid and bridge them over the top.',
      ),
      createStep(
        ['lids', 'metallic', 'bold', 'halo'],
        'Light the center',
        'Press metallic shadow on the middle of the lid with a damp, flat brush.',
      ),
      createStep(
        ['lower_lash_line', 'rich', 'medium'],
        'Mirror it below',
        'Sweep the deeper shade under the lashes with a pencil brush.',
      ),
      createStep(
        ['lashes', 'deep', 'bold'],
        'Lift the center lashes',
        'Brush the middle lashes straight up, toward the light.',
      ),
      createStep(
        ['blush', 'natural', 'medium'],
        'Balance the cheeks',
        'Blend on a soft layer of powder blush.',
      ),
      createStep(
        ['lips', 'soft', 'bold', 'ombre'],
        'Give the lips a halo too',
        'Shade the outline with pencil and tap a lighter touch in the middle.',
      ),
    ],
  },
  {
    id: 'golden-hour',
    title: 'Golden hour',
    summary: 'Bronzed, gleaming skin for dinner outdoors.',
    durationMin: 16,
    steps: [
      createStep(
        ['base', 'natural', 'sheer'],
        'Mix in some glow',
        'Stir a drop of liquid highlighter into your foundation before you apply it.',
      ),
      createStep(
        ['contour', 'rich', 'bold'],
        'Bronze generously',
        'Buff cream bronzer over the marked areas, and take a little down the neck.',
      ),
      createStep(
        ['blush', 'rich', 'sheer', 'sun_kissed'],
        'Add a sunlit flush',
        'Sweep blush over the cheeks and lightly across the nose.',
      ),
      createStep(
        ['highlight', 'metallic', 'bold'],
        'Turn up the gleam',
        'Mist your brush, then press powder highlighter over the cream layers.',
      ),
      createStep(
        ['lids', 'metallic', 'medium'],
        'Gild the lids',
        'Swipe on a shadow stick and blend it before it sets.',
      ),
      createStep(
        ['liner', 'rich', 'medium', 'smoky'],
        'Smudge the lash line',
        'Run a soft pencil along the lashes and blur it with a cotton swab.',
      ),
      createStep(
        ['lips', 'natural', 'bold', 'glossy'],
        'Gloss the lips',
        'Line softly and cover with a thick coat of gloss.',
      ),
    ],
  },
  {
    id: 'feline',
    title: 'Feline',
    summary: 'Shadow and liner pulled outward for a long, lifted eye.',
    durationMin: 20,
    steps: [
      createStep(
        ['base', 'natural', 'medium'],
        'Set a smooth base',
        'Blend foundation evenly and powder the outer corners of the eyes.',
      ),
      createStep(
        ['lids', 'rich', 'medium', 'winged'],
        'Wing the shadow',
        'Hold a card from the outer corner toward the temple and blend shadow along its edge.',
      ),
      createStep(
        ['liner', 'deep', 'medium', 'winged'],
        'Sharpen with liner',
        'Trace the lower edge of the shadow with liquid liner and taper it to a hair.',
      ),
      createStep(
        ['lashes', 'deep', 'bold'],
        'Sweep the lashes outward',
        'Pull the wand toward the temple with every stroke.',
      ),
      createStep(
        ['contour', 'natural', 'medium'],
        'Carve the cheeks',
        'Blend contour upward, in the same direction as the wing.',
      ),
      createStep(
        ['lips', 'natural', 'bold', 'ombre'],
        'Contour the lips',
        'Outline with a deeper pencil and blur it into a lighter center.',
      ),
    ],
  },
];
