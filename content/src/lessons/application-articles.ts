import type { Lesson } from '@tonelle/engine/schemas/lesson';
import { ACID_CAUTION } from './cautions';
import { createArticle } from './create-lesson';

export const APPLICATION_ARTICLES: Lesson[] = [
  createArticle({
    id: 'what-goes-on-first',
    title: 'What goes on first',
    summary: 'The order of application for morning and evening, and what to do when layers roll up or sting.',
    result: 'Go from thin to thick, and make sunscreen the last step of every morning.',
    level: 'beginner',
    goals: ['hydration', 'clear_skin'],
    productIds: ['gentle-gel-cleanser', 'hyaluronic-serum', 'oil-free-gel-moisturizer', 'fluid-sunscreen'],
    steps: [
      {
        title: 'Thin before thick',
        paragraphs: [
          'Watery products go on first and oily ones last. Creams and oils are designed to form a film, so a serum that is applied over them has a harder time reaching your skin.',
          'The full order is cleanser, exfoliant, toner, serum, eye cream, treatment, moisturizer, oil and sunscreen. Nobody needs all nine. Skip what you don’t own and keep the rest in sequence. If a doctor gave you different directions for a prescription, follow those.',
        ],
      },
      {
        title: 'Mornings protect, evenings treat',
        paragraphs: [
          'In the morning: cleanse or rinse, apply a serum if you use one, moisturize, and finish with sunscreen. Let it set for a few minutes before makeup. Never mix sunscreen into another product, because that breaks up the even film it depends on.',
          'In the evening: cleanse thoroughly, apply one treatment, and moisturize. Exfoliating acids belong here, where they don’t compete with sunscreen and makeup.',
        ],
      },
      {
        title: 'Damp or dry',
        paragraphs: [
          'Hydrating toners, serums and moisturizers do best on slightly damp skin. Strong treatments are the opposite: damp skin takes them in faster, which makes stinging more likely, so pat dry first.',
          'You don’t need long pauses. When a layer no longer feels wet, usually within a minute, it is ready for the next.',
        ],
      },
      {
        title: 'When layers disagree',
        paragraphs: [
          'Little rolls of product, known as pilling, mean too much product or too much rubbing. Use less of the layers under your sunscreen, wait a bit longer, and press instead of massaging.',
          'Stinging and peeling usually mean too many strong ingredients at once. If you use two strong treatments, put them on different evenings. Niacinamide, hyaluronic acid and ceramides get along with nearly everything, including vitamin C.',
        ],
      },
      {
        title: 'Then the makeup',
        paragraphs: [
          'Once sunscreen has set, the rule is creams before powders: primer, foundation, concealer, any cream blush or contour, and then powder. Powder blush and bronzer go over that. Cream dragged across powder tends to lift it in patches.',
          'Concealer follows foundation because you will need less of it by then. Brows, eyes and lips can come in any order, with one exception: do dark or glittery eyes before your base, so that you can wipe away whatever falls.',
        ],
      },
    ],
  }),
  createArticle({
    id: 'how-much-to-apply',
    title: 'How much to apply',
    summary:
      'Most of us use too much serum and too little sunscreen. A guide to amounts, and to the hands that apply them.',
    result: 'Be sparing with treatments, comfortable with moisturizer and generous with sunscreen.',
    level: 'beginner',
    goals: ['sun_protection', 'hydration'],
    productIds: ['gentle-gel-cleanser', 'hyaluronic-serum', 'ceramide-eye-cream', 'fluid-sunscreen'],
    steps: [
      {
        title: 'Amounts you can picture',
        paragraphs: [
          'Cleanser: about 1 ml, or one full pump. Cleansing balm: an almond. Serum: three or four drops. Eye cream: a grain of rice for each eye. A strong treatment cream: one pea for the whole face. Moisturizer: a blueberry. Face oil: two or three drops.',
          'These are starting points. If your skin is still sticky after five minutes, use less. If it feels tight within the hour, use more moisturizer, not more serum.',
        ],
      },
      {
        title: 'Sunscreen is the exception',
        paragraphs: [
          'The SPF on the label is measured with a thick, even layer, and protection falls steeply when you use less. For a face, that layer comes to about 1.25 ml. With the neck and ears, it is about 2.5 ml, or a generous line along two fingers.',
          'Measure it once with a kitchen spoon to see how it looks in your palm. If it feels like too much, apply two thin coats a minute apart. This is also why the SPF in foundation is only a bonus: nobody wears that much.',
        ],
      },
      {
        title: 'Dot, spread, press',
        paragraphs: [
          'Dot a product over your forehead, cheeks and chin before you spread it. Otherwise the first place you touch gets most of it, and the edges get none. Spread with flat fingers from the center outward, then press once with your palms.',
          'The direction of your strokes won’t change the shape of your face. Pressure is what counts: if the skin is being dragged, use a lighter hand or more slip.',
        ],
      },
      {
        title: 'Waste less',
        paragraphs: [
          'Clean fingers are the best tool for nearly all skincare. Cotton pads drink up toner, so save them for removing makeup or sweeping on an exfoliant.',
          'Let drops fall into your palm instead of touching the dropper to your face, and close lids promptly. Air and light weaken ingredients such as vitamin C long before the bottle is empty.',
        ],
      },
      {
        title: 'Makeup by the same measure',
        paragraphs: [
          'Half a pump of foundation evens out most faces, and one pump gives medium coverage. Concealer takes a dot the size of a lentil for each eye. For cream blush, start with three small dots a cheek, or just one of a liquid formula.',
          'Put color on the back of your hand first and pick it up from there, so that the heaviest deposit never lands on your face. Judge the result from an arm’s length away. A magnifying mirror talks everyone into too much.',
        ],
      },
    ],
  }),
  createArticle({
    id: 'giving-a-product-a-fair-trial',
    title: 'Giving a product a fair trial',
    summary:
      'Skin changes from day to day by itself. Here is how to tell whether something new is really helping.',
    result: 'Change one thing, keep the light the same, and wait at least four weeks.',
    caution: `Stop at once if a product causes burning, swelling, blisters or hives, and get medical advice if they don’t settle. ${ACID_CAUTION}`,
    level: 'intermediate',
    goals: ['smooth_texture', 'clear_skin', 'even_tone'],
    productIds: ['niacinamide-serum', 'azelaic-cream', 'lactic-exfoliant'],
    steps: [
      {
        title: 'Test a patch first',
        paragraphs: [
          'Put a little on the inside of your elbow or under your jaw, as often as you would really use it, for seven to ten days. Rinse it off if it is a wash-off product. Allergic reactions can take days to appear, so one quiet night proves little.',
          'Use that time to take daily skin checks. Tonelle needs at least five from the two weeks before a switch to know where you started.',
        ],
      },
      {
        title: 'Change one thing',
        paragraphs: [
          'If you start three products together and your skin improves, you will be buying all three forever. If it gets worse, you won’t know which to drop. Keep the rest of your routine as it is, and mark the switch on its step.',
          'Choose an ordinary month. A beach trip, an illness or the first week of indoor heating will move your skin more than most serums can.',
        ],
      },
      {
        title: 'Know how long to wait',
        paragraphs: [
          'A moisturizer shows what it can do within days. Smoother texture from an exfoliant takes two to six weeks, fewer breakouts six to eight, and fading dark marks three months or more.',
          'Tonelle compares the 14 days before a switch with days 14 to 28 after it. For slow goals, a verdict of No clear effect can simply mean not yet. Take your checks in the same spot and light each day, with a bare face, so that the comparison is about your skin.',
        ],
      },
      {
        title: 'Adjustment or a bad match',
        paragraphs: [
          'Exfoliants may bring existing clogs to the surface sooner, so a few extra spots in your usual places can happen in the first weeks. That should be easing by week six.',
          'Spots in new places, itching, lasting redness or stinging from plain moisturizer are not a phase to push through. Stop, go back to basics until your skin is calm, and try a lower strength or something else.',
        ],
      },
      {
        title: 'Reading the verdict',
        paragraphs: [
          'Keep means that the score you chose rose by five points or more, and Change that it fell by five or more. Anything between is No clear effect. Look at the weekly average instead of single days, which jump around with sleep, weather and light.',
          'The scores are cosmetic estimates from photos, and a before-and-after can’t prove what caused a change. Weigh them with what a camera can’t see: whether your skin feels comfortable, whether you used the product regularly, and whether you would pay for it again.',
        ],
      },
    ],
  }),
  createArticle({
    id: 'finding-your-foundation-shade',
    title: 'Finding your foundation shade',
    summary:
      'A match has two parts, depth and undertone. Your scan narrows the shelf, and daylight makes the final call.',
    result: 'The right shade disappears on your jaw in daylight, ten minutes after you apply it.',
    level: 'intermediate',
    goals: ['everyday_makeup', 'even_tone'],
    productIds: ['makeup-sponge', 'translucent-powder'],
    steps: [
      {
        title: 'Depth, then undertone',
        paragraphs: [
          'Depth is how light or deep your skin is. Undertone is its hue: golden or peachy for warm, pink or red for cool, between the two for neutral, and slightly green or gray for olive. Every undertone occurs at every depth.',
          'Brands don’t agree on names, and one maker’s warm is another’s neutral. Use the picks in your profile as a shortlist. They come from a photo and from published shade colors, so they can’t replace trying one on.',
        ],
      },
      {
        title: 'Swatch on the jaw',
        paragraphs: [
          'Draw three neighboring shades in stripes from your lower cheek over the jaw. Your wrist and hand are rarely the color of your face. Leave the stripes unblended for ten minutes, because many formulas darken as they dry.',
          'Then take a mirror to a window or step outside. Store lighting hides a lot. The stripe that you have trouble finding is your shade.',
        ],
      },
      {
        title: 'Read a near miss',
        paragraphs: [
          'If it looks ashy or chalky, it is too light or too cool. If it looks orange, it is too warm or too deep. If it looks pink against your neck, go more golden. When everything looks either pink or orange, try a range with olive shades.',
          'Many faces, especially deeper ones, are lighter in the center than around the edge. Two shades, each where it matches, look more natural than one compromise.',
        ],
      },
      {
        title: 'Choose the finish, and expect change',
        paragraphs: [
          'Dry skin usually prefers a hydrating or satin formula, and oily skin a soft matte. The sheerer the coverage, the more forgiving the match, so a skin tint is a good first purchase.',
          'Your depth may shift by a shade or two between winter and summer while your undertone stays much the same. Keep both bottles and mix them in the months between.',
        ],
      },
      {
        title: 'Concealer and powder to match',
        paragraphs: [
          'For spots and marks, use a concealer in exactly your foundation shade. A lighter one makes a bump stand out. Under the eyes, go at most one shade lighter. If the shadow then looks gray, tap a peach corrector underneath on light to medium skin, or an orange one on deep skin.',
          'Translucent powder is not invisible on everyone. White ones can look ashy on deeper skin and pale in flash photos, so try a golden or brown tint, and take a test picture before a big evening.',
        ],
      },
    ],
  }),
  createArticle({
    id: 'brushes-and-how-to-wash-them',
    title: 'Five brushes, kept clean',
    summary:
      'The few tools that do nearly everything, how to hold them, and when to wash or replace what touches your face.',
    result: 'Wash brushes weekly and sponges after every use, and dry them in the open air.',
    caution: 'After an eye infection, throw away the eye makeup you were using.',
    level: 'beginner',
    goals: ['everyday_makeup', 'creative_makeup', 'clear_skin'],
    productIds: [
      'foundation-brush',
      'blush-brush',
      'shader-brush',
      'blending-brush',
      'angled-liner-brush',
      'makeup-sponge',
    ],
    steps: [
      {
        title: 'The five that earn their place',
        paragraphs: [
          'You need a dense, rounded brush or a sponge for base, a medium fluffy brush for blush and powder, a small flat one for pressing color on the lid, a small fluffy one for blending it, and a fine angled one for liner and brows.',
          'One rule explains them all: dense brushes put color down, and loose ones spread it out. Synthetic bristles work with both creams and powders, and are the easiest to wash.',
        ],
      },
      {
        title: 'Hold it farther back',
        paragraphs: [
          'Gripping a brush near the bristles gives control and pressure, which is right for liner. For blush and blending, hold the end of the handle, so that the bristles barely bend.',
          'Pick up a little, tap off the excess, and touch down first where you want the most color. Adding a second layer takes seconds. Removing one means starting over.',
        ],
      },
      {
        title: 'Washing day',
        paragraphs: [
          'Once a week, wet the bristles with lukewarm water, pointing them down. Swirl them in your palm with a drop of gentle shampoo, and rinse until the water runs clear. Keep water out of the metal collar, where it loosens the glue.',
          'Squeeze them in a towel, reshape them, and lay them flat with the heads over the edge of a counter. Wash a sponge after each use, never shut it in a bag while damp, and replace it about every three months.',
        ],
      },
      {
        title: 'When makeup is past its best',
        paragraphs: [
          'The little open-jar symbol on a package gives the months it keeps after opening. As a guide, replace mascara and liquid liner after three months, liquid foundation and cream blush after about a year, and powders and pencils after two.',
          'Throw out anything that has changed in smell or texture, and never revive dry mascara with water. Eye and lip products are best not shared, even with close friends.',
        ],
      },
      {
        title: 'When fingers are better',
        paragraphs: [
          'Warm fingertips melt concealer and cream blush into the skin better than most brushes, and they lay down shimmer shadow with more shine and less fallout. Wash your hands first, and scoop from jars with a spatula.',
          'To change colors in the middle of a look, swirl the brush on a dry towel until it leaves no mark. A spray cleaner does the same a little better, but neither replaces washing. Retire a brush once it sheds, scratches or won’t return to shape.',
        ],
      },
    ],
  }),
];
