import { createStep, type LookDefinition } from './create-look';

export const NATURAL_LOOKS: LookDefinition[] = [
  {
    id: 'second-skin',
    title: 'Second skin',
    summary: 'Your own face, a little more rested. Fingers are the only tool.',
    durationMin: 5,
    steps: [
      createStep(
        ['base', 'natural', 'sheer'],
        'Even out the center',
        'Warm a pea of skin tint between your fingers. Press it around the nose and chin, and fade it to nothing at the edges.',
      ),
      createStep(
        ['under_eyes', 'natural', 'sheer'],
        'Lift the shadows',
        'Put one dot of concealer at each inner corner and tap it out with your ring finger.',
      ),
      createStep(
        ['blush', 'natural', 'sheer'],
        'Add a quiet flush',
        'Tap on two dots of cream blush and keep tapping until you can’t find an edge.',
      ),
      createStep(
        ['brows', 'natural', 'sheer'],
        'Brush the brows',
        'Comb tinted gel up through the front of each brow, then outward along the tail.',
      ),
      createStep(
        ['lips', 'natural', 'sheer'],
        'Tint the lips',
        'Press color on with a fingertip, so the texture of your lips shows through.',
      ),
    ],
  },
  {
    id: 'fresh-air',
    title: 'Fresh air',
    summary: 'The color you come home with after a long walk.',
    durationMin: 7,
    steps: [
      createStep(
        ['base', 'natural', 'sheer'],
        'Keep the base thin',
        'Mix a drop of foundation into your moisturizer and spread it like skincare.',
      ),
      createStep(
        ['blush', 'rich', 'medium', 'sun_kissed'],
        'Flush cheeks and nose',
        'Blend cream blush over the cheeks, then pass what is left on the brush across the bridge of the nose.',
      ),
      createStep(
        ['highlight', 'natural', 'sheer'],
        'Add a damp shine',
        'Pat on a balm highlighter with one finger. Stop as soon as it catches the light.',
      ),
      createStep(
        ['lashes', 'natural', 'sheer'],
        'Darken the tips',
        'Wipe the wand on a tissue and brush one light coat through the upper lashes.',
      ),
      createStep(
        ['lips', 'rich', 'medium', 'blotted'],
        'Stain the center',
        'Dab color on the middle of both lips, press them together and blur the edge with a finger.',
      ),
    ],
  },
  {
    id: 'soft-focus',
    title: 'Soft focus',
    summary: 'Blurred edges and a velvet finish, kind to any camera.',
    durationMin: 12,
    steps: [
      createStep(
        ['base', 'natural', 'medium'],
        'Buff in the base',
        'Work foundation in with a dense brush in small circles, then press over it with a damp sponge.',
      ),
      createStep(
        ['under_eyes', 'natural', 'medium'],
        'Smooth under the eyes',
        'Let concealer sit for twenty seconds before you blend. It covers more with less.',
      ),
      createStep(
        ['lids', 'soft', 'medium'],
        'Veil the lids',
        'Sweep matte shadow over each lid with a large fluffy brush, held at the very end.',
      ),
      createStep(
        ['liner', 'soft', 'sheer', 'smoky'],
        'Blur the lash line',
        'Push dark shadow into the roots of the lashes with a small angled brush.',
      ),
      createStep(
        ['blush', 'soft', 'medium'],
        'Diffuse the cheeks',
        'Tap the brush on your wrist first, then build the color in two thin passes.',
      ),
      createStep(
        ['lips', 'soft', 'medium', 'blotted'],
        'Cloud the lips',
        'Apply to the center and work it outward with a clean shadow brush.',
      ),
    ],
  },
  {
    id: 'nine-to-five',
    title: 'Nine to five',
    summary: 'Neat, awake and made to last through the final meeting.',
    durationMin: 10,
    steps: [
      createStep(
        ['base', 'natural', 'medium'],
        'Lay an even base',
        'Blend from the center outward with a damp sponge, and check the jaw in daylight.',
      ),
      createStep(
        ['brows', 'natural', 'medium'],
        'Define the brows',
        'Fill any gaps with short pencil strokes, then comb through once to soften them.',
      ),
      createStep(
        ['crease', 'rich', 'sheer'],
        'Give the eyes shape',
        'Move a soft brush back and forth with very little shadow, starting at the outer corner.',
      ),
      createStep(
        ['liner', 'natural', 'sheer'],
        'Line close to the lashes',
        'Dot pencil between the upper lashes and join the dots in one fine line.',
      ),
      createStep(
        ['blush', 'natural', 'medium'],
        'Warm the cheeks',
        'Set cream blush with a dusting of powder in the same shade, so it lasts past lunch.',
      ),
      createStep(
        ['lips', 'natural', 'bold'],
        'Finish with a satin lip',
        'Apply straight from the bullet, blot once and apply again.',
      ),
    ],
  },
  {
    id: 'sunday-freckles',
    title: 'Sunday freckles',
    summary: 'Warm, sunlit skin with a scatter of freckles and no sun damage.',
    durationMin: 10,
    steps: [
      createStep(
        ['base', 'natural', 'sheer'],
        'Start with sunscreen',
        'Apply your usual sunscreen in full, then a sheer tint only where you want it.',
      ),
      createStep(
        ['contour', 'rich', 'medium'],
        'Warm the edges',
        'Swirl on bronzer with a big, loose brush and blend until it has no border.',
      ),
      createStep(
        ['blush', 'soft', 'medium', 'sun_kissed'],
        'Catch the sun',
        'Tap blush over the cheeks and across the nose in one soft band.',
      ),
      createStep(
        ['contour', 'rich', 'medium', 'freckled'],
        'Scatter the freckles',
        'Dot a fine brow pen over the nose and cheeks in uneven sizes. Press each dot with a finger while it is wet.',
      ),
      createStep(
        ['brows', 'natural', 'sheer'],
        'Fluff the brows',
        'Brush gel backward through the hairs, then comb them up into place.',
      ),
      createStep(
        ['lips', 'natural', 'medium', 'glossy'],
        'Add a juicy lip',
        'Swipe on tinted lip oil and leave the edges soft.',
      ),
    ],
  },
  {
    id: 'morning-dew',
    title: 'Morning dew',
    summary: 'Light, glossy layers for skin that looks freshly misted.',
    durationMin: 8,
    steps: [
      createStep(
        ['base', 'natural', 'sheer'],
        'Press in a sheer base',
        'Bounce a damp sponge over one thin layer of skin tint.',
      ),
      createStep(
        ['highlight', 'natural', 'bold'],
        'Glaze the high points',
        'Tap liquid highlighter on before any color, so the glow seems to come from below.',
      ),
      createStep(
        ['blush', 'soft', 'sheer'],
        'Melt in the blush',
        'Spread a drop of liquid blush on your hand, pick it up with the sponge and press it on.',
      ),
      createStep(
        ['lids', 'metallic', 'sheer'],
        'Gloss the lids',
        'Slide a little cream shimmer over each lid with a fingertip.',
      ),
      createStep(
        ['inner_corners', 'soft', 'medium'],
        'Brighten the corners',
        'Touch a pinpoint of shimmer beside each tear duct.',
      ),
      createStep(
        ['lips', 'soft', 'sheer', 'glossy'],
        'Seal with gloss',
        'Put gloss on the center of the lips and press them together once.',
      ),
    ],
  },
  {
    id: 'tone-on-tone',
    title: 'Tone on tone',
    summary: 'One family of color on eyes, cheeks and lips.',
    durationMin: 6,
    steps: [
      createStep(
        ['under_eyes', 'natural', 'sheer'],
        'Clear the canvas',
        'Tap a little concealer under the eyes, so the color around them looks deliberate.',
      ),
      createStep(
        ['lids', 'rich', 'sheer'],
        'Wash the lids',
        'Rub cream shadow over each lid with one finger and soften the edge with a clean one.',
      ),
      createStep(
        ['blush', 'rich', 'medium'],
        'Echo it on the cheeks',
        'Build the blush until it is just as strong as the color on your lids.',
      ),
      createStep(
        ['lips', 'soft', 'bold'],
        'Repeat on the lips',
        'Fill the lips fully, then run a fingertip around the outline.',
      ),
      createStep(
        ['lashes', 'natural', 'sheer'],
        'Frame with mascara',
        'Add one coat to the upper lashes only, to keep the color in charge.',
      ),
    ],
  },
  {
    id: 'wide-awake',
    title: 'Wide awake',
    summary: 'For mornings after a short night.',
    durationMin: 8,
    steps: [
      createStep(
        ['under_eyes', 'natural', 'bold'],
        'Cover the shadows',
        'Place concealer in the darkest hollow and at the outer corner, and blend both upward.',
      ),
      createStep(
        ['inner_corners', 'soft', 'bold'],
        'Open the inner corners',
        'Press a satin shadow in a small sideways V around each tear duct.',
      ),
      createStep(
        ['brows', 'natural', 'medium'],
        'Lift the brows',
        'Pencil along the top edge only, then brush the hairs up to meet it.',
      ),
      createStep(
        ['lashes', 'deep', 'bold'],
        'Curl and coat',
        'Hold the curler at the roots for ten seconds. Wiggle on two coats of mascara.',
      ),
      createStep(
        ['blush', 'soft', 'medium'],
        'Bring back the color',
        'Blend on a fresh cream blush. It does more for a tired face than extra concealer.',
      ),
      createStep(['lips', 'soft', 'medium'], 'Wake up the lips', 'Finish with two passes of tinted balm.'),
    ],
  },
];
