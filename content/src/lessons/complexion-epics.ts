import type { Lesson } from '@tonelle/engine/schemas/lesson';
import { createEpic } from './create-lesson';

export const COMPLEXION_EPICS: Lesson[] = [
  createEpic({
    id: 'base-that-looks-like-skin',
    title: 'A base that looks like skin',
    summary:
      'Put coverage in the center, where most faces have more color, and let it fade to nothing at the edges.',
    result: 'An even tone with your own skin showing through, and no line at the jaw.',
    level: 'beginner',
    goals: ['everyday_makeup', 'even_tone'],
    productIds: ['oil-free-gel-moisturizer', 'translucent-powder', 'makeup-sponge'],
    steps: [
      {
        title: 'Prepare your skin',
        text: 'Smooth on moisturizer, then sunscreen, and wait until they stop feeling wet. Foundation clings to dry patches and slides on damp ones.',
        durationSeconds: 150,
      },
      {
        title: 'Dot the center',
        text: 'Put one pump of foundation on the back of your hand. Dot half of it beside your nose, between your brows and on your chin.',
        durationSeconds: 60,
      },
      {
        title: 'Bounce it outward',
        text: 'Wet a sponge and squeeze it out in a towel. Bounce it from each dot toward the edge of your face. Dragging wipes the color off again.',
        durationSeconds: 150,
      },
      {
        title: 'Place the concealer',
        text: 'Put one small dot under the inner corner of each eye and one beside each nostril. You need less than you think once foundation is on.',
        durationSeconds: 60,
      },
      {
        title: 'Tap the edges away',
        text: 'Tap with your ring finger until you can’t see where the concealer ends. Keep the color where you placed it and blur only its rim.',
        durationSeconds: 120,
      },
      {
        title: 'Powder where you shine',
        text: 'Pick up a little translucent powder, tap off the excess, and press it on your forehead, nose and chin. Leave the cheeks fresh.',
        durationSeconds: 60,
      },
    ],
  }),
  createEpic({
    id: 'blush-that-lifts',
    title: 'Blush that lifts',
    summary:
      'Set cream blush a little higher than you smile, and blend it toward the temple. The eye follows the color upward.',
    result: 'A soft diagonal flush along each cheekbone, with no visible edge.',
    level: 'beginner',
    goals: ['everyday_makeup', 'sculpting'],
    archetypeIds: [
      'light-spring',
      'warm-spring',
      'bright-spring',
      'light-summer',
      'soft-summer',
      'soft-autumn',
    ],
    productIds: ['blush-warm-rose', 'blush-brush', 'highlighter-champagne', 'makeup-sponge'],
    steps: [
      {
        title: 'Find your cheekbone',
        text: 'Relax your face, because a smile lifts the cheeks and the color drops when it ends. Feel along the bone from below the outer edge of your iris toward the top of your ear.',
        durationSeconds: 60,
      },
      {
        title: 'Place three dots',
        text: 'Tap three small dots of cream blush along that line. Keep the first one two finger widths from your nose.',
        durationSeconds: 90,
      },
      {
        title: 'Blend up and out',
        text: 'Tap a small, fluffy brush through the dots, moving toward the temple. Short taps leave the base underneath in place.',
        durationSeconds: 150,
      },
      {
        title: 'Soften the lower edge',
        text: 'Bounce a clean, damp sponge along the underside of the color. Keeping the blush above the tip of your nose is what gives the lift.',
        durationSeconds: 90,
      },
      {
        title: 'Build the high point',
        text: 'Step back from the mirror and compare sides. Circle a little more color onto the top of each cheekbone, below the outer corner of the eye.',
        durationSeconds: 120,
      },
      {
        title: 'Add a touch of light',
        text: 'Tap a trace of highlighter or clear balm just above the blush. Turn your head: it should show only when the light catches it.',
        durationSeconds: 90,
      },
    ],
  }),
  createEpic({
    id: 'lip-that-lasts-dinner',
    title: 'A lip that lasts dinner',
    summary:
      'Thin layers over a penciled base wear down slowly and evenly, so you are never left with only an outline.',
    result: 'Rich, even color with a clean edge that barely marks a glass.',
    level: 'beginner',
    goals: ['occasion_makeup', 'everyday_makeup'],
    archetypeIds: [
      'soft-autumn',
      'warm-autumn',
      'deep-autumn',
      'deep-winter',
      'cool-winter',
      'bright-winter',
    ],
    productIds: ['lip-balm', 'lipstick-brick-red', 'lipstick-cranberry', 'lip-brush', 'translucent-powder'],
    steps: [
      {
        title: 'Smooth with balm',
        text: 'Glide on a thin coat of balm and leave it for a minute or two. Blot off the rest, since color slides on anything oily.',
        durationSeconds: 120,
      },
      {
        title: 'Draw the outline',
        text: 'Use a pencil close to your lipstick shade. With your mouth relaxed, draw from the bow out to each corner, then trace the lower lip.',
        durationSeconds: 150,
      },
      {
        title: 'Fill in with pencil',
        text: 'Tilt the pencil and shade both lips with its side. This dry layer is the one that is still there at dessert.',
        durationSeconds: 90,
      },
      {
        title: 'Brush on one thin coat',
        text: 'Load a lip brush and work from the center out to the corners, just up to the pencil line.',
        durationSeconds: 90,
      },
      {
        title: 'Blot and set',
        text: 'Press a tissue to your lips to lift the oils and leave the pigment. For extra hold, dust powder through a single ply.',
        durationSeconds: 90,
      },
      {
        title: 'Add the last coat',
        text: 'Apply once more, straight from the bullet. Oil dissolves lipstick, so after a dressed salad, dab with your napkin and touch up the center.',
        durationSeconds: 60,
      },
    ],
  }),
  createEpic({
    id: 'feathered-brows',
    title: 'Soft, feathered brows',
    summary:
      'Follow the brow you have and fill only the gaps, with strokes as fine as the hairs beside them.',
    result: 'Fuller brows that are lightest at the front and taper to a neat tail.',
    level: 'intermediate',
    goals: ['everyday_makeup', 'sculpting'],
    productIds: ['spoolie', 'brow-taupe', 'brow-dark-brown', 'clear-brow-gel'],
    steps: [
      {
        title: 'Brush them up',
        text: 'Comb the hairs up and outward with a clean spoolie. Now you can see the real shape, and where the gaps are.',
        durationSeconds: 60,
      },
      {
        title: 'Mark three points',
        text: 'Dot the start above the side of your nose, the arch above the outer edge of your iris, and the tail on a line from your nostril past the outer corner of your eye.',
        durationSeconds: 120,
      },
      {
        title: 'Sketch the lower edge',
        text: 'Join the dots along the underside with a faint line. Hold the pencil far from its tip to keep the pressure light, and end the tail no lower than the start.',
        durationSeconds: 120,
      },
      {
        title: 'Flick in the hairs',
        text: 'Draw short strokes in the direction of growth: upright at the front, slanting through the middle, nearly flat at the tail. Leave a little skin between them.',
        durationSeconds: 180,
      },
      {
        title: 'Blend and set',
        text: 'Comb clear gel up and outward to soften the pencil and hold the hairs. Check from an arm’s length away. No two brows match exactly, and yours don’t need to.',
        durationSeconds: 120,
      },
    ],
  }),
  createEpic({
    id: 'sculpt-with-shadow-and-light',
    title: 'Sculpt with shadow and light',
    summary:
      'Cream contour imitates a shadow, so choose one about two shades deeper than your skin and not orange. Your face guide shows the placement for your own shape.',
    result: 'Cheekbones and a jawline that look defined in daylight, with no stripes.',
    level: 'advanced',
    goals: ['sculpting', 'occasion_makeup'],
    productIds: ['contour-fawn', 'contour-espresso', 'highlighter-champagne', 'makeup-sponge'],
    steps: [
      {
        title: 'Mark under the cheekbone',
        text: 'Over foundation but before powder, draw a short line from the middle of your ear toward the corner of your mouth. Stop below the outer corner of your eye.',
        durationSeconds: 90,
      },
      {
        title: 'Mark temples and jaw',
        text: 'Add a short stroke at each temple, close to the hairline, and another along the edge of the jaw. Skip the temples if your forehead is narrow.',
        durationSeconds: 90,
      },
      {
        title: 'Blend the cheeks upward',
        text: 'Work a dense brush along the cheek line in small circles, nudging the color up. Blending downward muddies the hollow you just drew.',
        durationSeconds: 180,
      },
      {
        title: 'Melt the edges',
        text: 'Bounce a damp sponge over the other marks, taking the temples into the hairline and the jaw down toward the neck.',
        durationSeconds: 150,
      },
      {
        title: 'Bring the center forward',
        text: 'Tap a concealer one shade lighter than your skin under the eyes, between the brows and on the chin, until it has no edge.',
        durationSeconds: 150,
      },
      {
        title: 'Light the high points',
        text: 'Tap highlighter along the top of each cheekbone. Then check both sides by a window, and sponge over anything that reads as a line.',
        durationSeconds: 120,
      },
    ],
  }),
];
