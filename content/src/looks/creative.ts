import { createStep, type LookDefinition } from './create-look';

export const CREATIVE_LOOKS: LookDefinition[] = [
  {
    id: 'color-block',
    title: 'Color block',
    summary: 'One saturated shade, worn edge to edge.',
    durationMin: 15,
    steps: [
      createStep(
        ['base', 'natural', 'medium'],
        'Prime face and lids',
        'Take concealer over the lids and leave it tacky, so the color grips.',
      ),
      createStep(
        ['lids', 'accent', 'bold', 'winged'],
        'Pack on the color',
        'Press shadow on with a flat brush until no skin shows, and pull it out past the corner.',
      ),
      createStep(
        ['under_eyes', 'natural', 'medium'],
        'Cut the edge',
        'Sharpen the lower edge with concealer on a small, flat brush.',
      ),
      createStep(
        ['lashes', 'deep', 'medium'],
        'Ground it with mascara',
        'Coat both sides of the lashes to cover any fallen pigment.',
      ),
      createStep(
        ['blush', 'natural', 'sheer'],
        'Keep cheeks calm',
        'Add only enough blush to warm the skin.',
      ),
      createStep(['lips', 'natural', 'medium'], 'Leave the lips simple', 'Finish with a tinted balm.'),
    ],
  },
  {
    id: 'floating-line',
    title: 'Floating line',
    summary: 'A graphic arc that hovers above a bare lid.',
    durationMin: 18,
    steps: [
      createStep(
        ['base', 'natural', 'sheer'],
        'Start clean and dry',
        'Even out the skin and powder the lids, so the line can’t transfer.',
      ),
      createStep(
        ['brows', 'natural', 'medium'],
        'Brush the brows up',
        'Set them high with gel to make room for the arc.',
      ),
      createStep(
        ['liner', 'accent', 'bold', 'floating'],
        'Draw the arc',
        'With eyes open, mark five dots just above the crease. Join them and connect the end to a wing.',
      ),
      createStep(
        ['lashes', 'deep', 'sheer'],
        'Add a light coat',
        'Keep mascara thin, so the lashes don’t hide the line.',
      ),
      createStep(
        ['blush', 'soft', 'medium'],
        'Soften with blush',
        'Blend cream blush well, as a contrast to the crisp line.',
      ),
      createStep(['lips', 'natural', 'medium', 'glossy'], 'Finish with shine', 'Add a coat of sheer gloss.'),
    ],
  },
  {
    id: 'two-tone',
    title: 'Two tone',
    summary: 'One color above the eye and its opposite below.',
    durationMin: 18,
    steps: [
      createStep(
        ['base', 'natural', 'medium'],
        'Neutralize the eye area',
        'Blend foundation over the face and primer all around the eyes.',
      ),
      createStep(
        ['lids', 'accent', 'bold'],
        'Color the upper lid',
        'Pat on the first shade and feather its edge with a clean brush.',
      ),
      createStep(
        ['lower_lash_line', 'second_accent', 'bold'],
        'Contrast underneath',
        'With a fresh brush, run the second shade along the lower lashes.',
      ),
      createStep(
        ['inner_corners', 'second_accent', 'bold'],
        'Let the colors meet',
        'Press the second shade into the inner corner, without mixing the two.',
      ),
      createStep(
        ['lashes', 'deep', 'medium'],
        'Divide with mascara',
        'Coat the upper lashes to draw a dark line between the colors.',
      ),
      createStep(
        ['lips', 'natural', 'medium', 'blotted'],
        'Blur the lips',
        'Tap on a little color and leave it at that.',
      ),
    ],
  },
  {
    id: 'disco-drape',
    title: 'Disco drape',
    summary: 'Blush swept from cheek to temple, the way the seventies wore it.',
    durationMin: 15,
    steps: [
      createStep(
        ['base', 'natural', 'medium'],
        'Set the base',
        'Powder lightly over foundation, so the blush glides without patches.',
      ),
      createStep(
        ['blush', 'accent', 'bold', 'draped'],
        'Drape the color',
        'Sweep blush in a C from the cheekbone up around the temple. Build it in three thin layers.',
      ),
      createStep(
        ['lids', 'metallic', 'medium', 'winged'],
        'Carry it to the eyes',
        'Blend shimmer outward from the lid until it meets the blush.',
      ),
      createStep(
        ['highlight', 'metallic', 'bold'],
        'Add the mirror ball',
        'Press highlighter on top of the color.',
      ),
      createStep(['lashes', 'deep', 'medium'], 'Open the eyes', 'Coat the top and bottom lashes.'),
      createStep(
        ['lips', 'rich', 'bold', 'glossy'],
        'Make the lips shine',
        'Layer clear gloss over a bright lipstick.',
      ),
    ],
  },
  {
    id: 'molten',
    title: 'Molten',
    summary: 'Liquid-metal lids against a dark, shaded lip.',
    durationMin: 20,
    steps: [
      createStep(
        ['lids', 'metallic', 'bold', 'winged'],
        'Foil the lids',
        'Mix metallic pigment with a drop of eye-safe mixing medium and paint it on, out past the corner.',
      ),
      createStep(
        ['crease', 'accent', 'bold'],
        'Edge it with color',
        'Blend a matte shade along the top of the metal once it has dried.',
      ),
      createStep(
        ['lower_lash_line', 'metallic', 'bold'],
        'Pour it underneath',
        'Trace the same wet pigment under the lower lashes.',
      ),
      createStep(
        ['base', 'natural', 'medium'],
        'Now do the base',
        'Lift stray sparkle with tape, then apply foundation.',
      ),
      createStep(
        ['highlight', 'metallic', 'bold'],
        'Repeat the metal',
        'Sweep on highlighter and buff its edges.',
      ),
      createStep(['lashes', 'deep', 'bold'], 'Darken the lashes', 'Add two coats to cover any pigment.'),
      createStep(
        ['lips', 'deep', 'bold', 'ombre'],
        'Shade the lips',
        'Blend a dark pencil inward from the outline and keep the center brighter.',
      ),
    ],
  },
  {
    id: 'stardust',
    title: 'Stardust',
    summary: 'A night-sky eye, with sparkle scattered over the cheekbones.',
    durationMin: 22,
    steps: [
      createStep(
        ['base', 'natural', 'medium'],
        'Smooth the base',
        'Leave the tops of the cheeks unpowdered, so the sparkle holds.',
      ),
      createStep(
        ['lids', 'accent', 'bold', 'smoky'],
        'Blend a colored haze',
        'Work shadow around the eye in widening circles, with less on the brush each time.',
      ),
      createStep(
        ['lids', 'metallic', 'bold', 'halo'],
        'Drop in the starlight',
        'Tap glitter primer on the center of the lid and press shimmer into it.',
      ),
      createStep(
        ['highlight', 'metallic', 'bold', 'dotted'],
        'Scatter the stars',
        'Place flecks of cosmetic-grade glitter along the cheekbones with a damp brush, well away from the eyes.',
      ),
      createStep(['lashes', 'deep', 'bold'], 'Frame with lashes', 'Build two full coats.'),
      createStep(
        ['lips', 'soft', 'medium', 'glossy'],
        'Glaze the lips',
        'Finish with a sheer, glassy gloss.',
      ),
    ],
  },
  {
    id: 'double-take',
    title: 'Double take',
    summary: 'Two parallel wings with a sliver of skin between them.',
    durationMin: 18,
    steps: [
      createStep(
        ['base', 'natural', 'medium'],
        'Prepare a matte surface',
        'Apply your base and powder well around the outer corners.',
      ),
      createStep(
        ['lids', 'accent', 'medium'],
        'Tint the lids',
        'Sweep on a light wash of color as a backdrop for the lines.',
      ),
      createStep(
        ['liner', 'deep', 'bold', 'double_wing'],
        'Draw both wings',
        'Draw your usual wing, then a second from the lower lashes. Clean the gap with a pointed swab.',
      ),
      createStep(
        ['inner_corners', 'metallic', 'bold'],
        'Spark the corners',
        'Press a dot of shimmer beside each tear duct.',
      ),
      createStep(
        ['contour', 'natural', 'medium'],
        'Sharpen the structure',
        'Blend contour over the marked areas.',
      ),
      createStep(
        ['lips', 'soft', 'bold'],
        'Finish with a matte lip',
        'Apply, then blot through a single layer of tissue.',
      ),
    ],
  },
  {
    id: 'dot-to-dot',
    title: 'Dot to dot',
    summary: 'A row of painted dots: the easiest graphic look there is.',
    durationMin: 12,
    steps: [
      createStep(
        ['base', 'natural', 'sheer'],
        'Keep the skin fresh',
        'Use a light base and powder under the eyes.',
      ),
      createStep(
        ['liner', 'second_accent', 'medium', 'winged'],
        'Line in color',
        'Draw a slim line along the upper lashes with a small flick.',
      ),
      createStep(
        ['lower_lash_line', 'accent', 'bold', 'dotted'],
        'Place four dots',
        'Dip the rounded end of a clean brush in cream color. Stamp the first dot under the pupil and space the rest evenly.',
      ),
      createStep(
        ['lashes', 'deep', 'medium'],
        'Coat the top lashes',
        'Leave the lower ones bare, so the dots stay clear.',
      ),
      createStep(
        ['blush', 'soft', 'bold'],
        'Add playful cheeks',
        'Tap on a bright, fresh layer of cream blush.',
      ),
      createStep(
        ['lips', 'rich', 'medium', 'blotted'],
        'Stain the lips',
        'Press color into the center with a fingertip.',
      ),
    ],
  },
];
