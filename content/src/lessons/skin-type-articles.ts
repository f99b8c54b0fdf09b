import type { Lesson } from '@tonelle/engine/schemas/lesson';
import { ACID_CAUTION } from './cautions';
import { createArticle } from './create-lesson';

export const SKIN_TYPE_ARTICLES: Lesson[] = [
  createArticle({
    id: 'dry-skin',
    title: 'Dry skin',
    summary:
      'Why it feels tight, what a moisturizer really does, and the small habits that matter more than any product.',
    result: 'Wash briefly in lukewarm water, and put cream on while your skin is still damp.',
    caution: 'See a doctor if your skin cracks, weeps, or itches enough to disturb your sleep.',
    level: 'beginner',
    goals: ['hydration'],
    skinTypes: ['dry'],
    productIds: ['ceramide-cream-cleanser', 'hyaluronic-serum', 'ceramide-cream', 'squalane-oil'],
    steps: [
      {
        title: 'What is going on',
        paragraphs: [
          'The outer layer of your skin is built like a wall: flat cells for bricks, and a mortar of ceramides, cholesterol and fatty acids. Dry skin tends to be short of that mortar and of surface oil, so water escapes more easily. You feel it as tightness after washing, and see it as dullness or fine flakes.',
          'Dry is not quite the same as dehydrated. Dry describes how your skin usually behaves. Dehydrated is a passing lack of water that any skin can have, even an oily one, after a flight or a week of harsh cleanser.',
        ],
      },
      {
        title: 'The three jobs of a moisturizer',
        paragraphs: [
          'Humectants, such as glycerin, hyaluronic acid and urea, hold water in the outer layer. Emollients, such as squalane and ceramides, fill the gaps between cells so that skin feels smooth. Occlusives, such as petrolatum and shea butter, sit on top and slow evaporation.',
          'Dry skin needs all three. That is why a serum alone can leave you tight again within the hour, and why a cream from a tub or tube usually does more than a thin lotion.',
        ],
      },
      {
        title: 'A routine that fits',
        paragraphs: [
          'In the morning, a rinse with water is often enough. Follow with cream and then sunscreen. In the evening, use a cream or milk cleanser, pat until just damp, and apply serum and cream right away. If patches still feel rough, press a little oil or ointment over them last.',
          'Resist scrubbing flakes off. They are a sign that the wall needs repair, and they usually settle after a week or two of steady moisturizing.',
        ],
      },
      {
        title: 'Look beyond the bathroom shelf',
        paragraphs: [
          'Hot water strips oil quickly, so keep showers to five or ten minutes and turn your face away from the stream. Heated and air-conditioned rooms dry skin too, and a humidifier by the bed can help in winter.',
          'If a product that used to feel fine begins to sting, pause your acids and other treatments. Use only cleanser, cream and sunscreen until it stops.',
        ],
      },
      {
        title: 'Makeup over dry patches',
        paragraphs: [
          'Pigment collects on flakes, so the work is in the preparation. Moisturize ten minutes ahead, then press a hydrating base on with a damp sponge. Buffing with a brush lifts the very edges that you want to lie flat.',
          'Choose cream blush, and keep powder to the sides of the nose, if you use it at all. When a patch appears during the day, tap a trace of moisturizer over it. More foundation only outlines it.',
        ],
      },
    ],
  }),
  createArticle({
    id: 'oily-skin',
    title: 'Oily skin',
    summary:
      'You can’t wash oiliness away, but you can manage shine and keep pores clear without stripping your face.',
    result: 'Cleanse gently twice a day, moisturize lightly, and blot instead of washing again.',
    caution: `If oiliness arrives suddenly, or comes with deep or painful breakouts, talk to a doctor. ${ACID_CAUTION}`,
    level: 'beginner',
    goals: ['clear_skin', 'smooth_texture'],
    skinTypes: ['oily'],
    productIds: [
      'gentle-gel-cleanser',
      'niacinamide-serum',
      'salicylic-exfoliant',
      'oil-free-gel-moisturizer',
    ],
    steps: [
      {
        title: 'Where the shine comes from',
        paragraphs: [
          'Glands inside your pores make sebum, an oil that keeps skin supple. How much they make is set mostly by genes and hormones, and it rises in hot, humid weather. It has nothing to do with how clean you are.',
          'The glands are most crowded on the forehead, nose and chin, which is why those shine first. Pores that carry more oil also tend to look larger. They have no muscles, so steam doesn’t open them and cold water doesn’t close them.',
        ],
      },
      {
        title: 'Cleanse, but stop short of squeaky',
        paragraphs: [
          'Wash in the morning, in the evening and after heavy sweating, with a gel or foaming cleanser. If your face feels tight afterward, the cleanser is too strong. Stripped skin gets just as oily by lunchtime, and is irritated as well.',
          'Oil is not water, so you still need a moisturizer. Choose a gel or light lotion with glycerin. On humid mornings, a sunscreen fluid may be all the moisture you want.',
        ],
      },
      {
        title: 'Three ingredients worth knowing',
        paragraphs: [
          'Salicylic acid mixes with oil, so it can loosen the buildup inside a pore. Start with 2% on three evenings a week. Niacinamide at 2 to 5% is well tolerated, and small studies suggest that it reduces shine over a month or so. Clay soaks up surface oil for a day, which makes it useful before an event.',
          'Add one at a time. The gray dots on your nose are usually sebaceous filaments, a normal lining of the pore. They refill within weeks however you remove them.',
        ],
      },
      {
        title: 'Getting through the day',
        paragraphs: [
          'Press blotting paper or a clean tissue on shiny areas for a few seconds, without wiping. Blot before you add powder, because powder on top of oil turns patchy.',
          'With makeup, thin layers outlast thick ones. The word noncomedogenic is a helpful hint on a label, but there is no standard test behind it, so trust what your own skin does over a few weeks.',
        ],
      },
      {
        title: 'Finding a sunscreen you can stand',
        paragraphs: [
          'Greasy sunscreen is the usual reason that oily skin goes without. Look for the words fluid, gel or dry touch, and for silica or starch among the ingredients, which absorb oil as the day goes on.',
          'Apply it in two thin coats and let each one set. If you still shine, dust powder over it instead of using less. Water-resistant formulas cling, so loosen them with a balm or micellar water before your evening wash. A cleansing oil that rinses off milky won’t make you oilier.',
        ],
      },
    ],
  }),
  createArticle({
    id: 'combination-skin',
    title: 'Combination skin',
    summary:
      'An oily center and drier cheeks don’t need two routines. They need one routine, applied unevenly.',
    result: 'Keep one gentle base routine, and change the amount from zone to zone.',
    caution: `Greasy flakes that keep returning around your nose or brows are worth showing to a doctor. ${ACID_CAUTION}`,
    level: 'beginner',
    goals: ['hydration', 'clear_skin'],
    skinTypes: ['combination'],
    productIds: ['gentle-gel-cleanser', 'oil-free-gel-moisturizer', 'salicylic-exfoliant', 'ceramide-cream'],
    steps: [
      {
        title: 'Draw your own map',
        paragraphs: [
          'Everyone has more oil glands on the forehead, nose and chin, the T-zone, than on the cheeks. In combination skin the difference is large enough to notice: the center shines by midday while the sides feel normal or tight.',
          'To find your borders, wash your face, apply nothing and wait an hour. Press a piece of tissue on each area and hold it up to the light. Translucent spots mark the oily zones. Yours may be just the nose, or reach well onto the inner cheeks.',
        ],
      },
      {
        title: 'One base for the whole face',
        paragraphs: [
          'Choose your cleanser for your cheeks. A mild gel that leaves them comfortable will still clean the T-zone, especially if you start there and give it most of the minute.',
          'Choose your moisturizer for your T-zone. Spread a light one everywhere, then give the cheeks a second layer, or a richer cream at night. Sunscreen is the exception to all this zoning: it goes on evenly, in the full amount.',
        ],
      },
      {
        title: 'Treat by zone',
        paragraphs: [
          'Keep salicylic acid and clay to the areas that clog. Two or three evenings a week is enough for the acid, and once a week for clay. If they tend to travel, moisturize your cheeks first.',
          'Makeup follows the same map. Use mattifying primer and powder in the center only, and cream blush on the cheeks, where it won’t catch on dry patches.',
        ],
      },
      {
        title: 'Expect the map to move',
        paragraphs: [
          'The oily zone widens in summer and shrinks in winter, and it can shift over a menstrual cycle. Adjust how much you apply before you replace anything.',
          'If an area is shiny and tight at once, it is probably oily skin that has been over-cleansed or over-exfoliated. Take a week off from treatments and see whether it settles.',
        ],
      },
      {
        title: 'A week, mapped out',
        paragraphs: [
          'Every morning: a rinse or a mild cleanse, light moisturizer and sunscreen. Every evening: cleanser, light moisturizer all over and a little extra on the cheeks. That is the base, and on most days it is all you do.',
          'On Monday and Thursday evenings, sweep salicylic acid over the T-zone before you moisturize. On Sunday, if you enjoy it, use clay in the center and a hydrating mask at the sides. Should the corners of your nose start to flake, drop one of the acid nights.',
        ],
      },
    ],
  }),
  createArticle({
    id: 'normal-skin',
    title: 'Normal skin',
    summary:
      'When your skin is comfortable most days, the best thing you can do is protect it and resist fixing it.',
    result: 'Cleanser, moisturizer and sunscreen are a complete routine.',
    level: 'beginner',
    goals: ['hydration', 'sun_protection'],
    skinTypes: ['normal'],
    productIds: ['gentle-gel-cleanser', 'oil-free-gel-moisturizer', 'fluid-sunscreen'],
    steps: [
      {
        title: 'What the word means',
        paragraphs: [
          'Normal is the beauty industry’s word for balanced: not tight after washing, not very shiny by noon, and rarely upset by a new product. It doesn’t make other skin types abnormal, and it doesn’t mean flawless.',
          'Balanced skin still has visible pores, fine hair, some variation in color and the occasional spot. If you only see skin without them on a screen, you are looking at lighting and filters.',
        ],
      },
      {
        title: 'Three products are enough',
        paragraphs: [
          'In the morning, rinse or cleanse, moisturize if you feel the need, and apply a broad-spectrum sunscreen. In the evening, cleanse to take off the sunscreen and the day, then moisturize.',
          'Since you tolerate most textures, choose by what you enjoy. Price says little about how well a cleanser or moisturizer works, and a sunscreen that you like wearing will protect you better than a grander one that you ration.',
        ],
      },
      {
        title: 'Add only with a reason',
        paragraphs: [
          'Before buying a serum, name what you want to change. For dullness, try a mild acid once a week. For uneven tone, try vitamin C in the morning. If nothing comes to mind, you don’t need one.',
          'A common way for balanced skin to become sensitive is by collecting treatments. Add one product at a time, mark the switch in your routine, and give it at least a month before you judge it.',
        ],
      },
      {
        title: 'Notice when things shift',
        paragraphs: [
          'Skin type is a tendency, and it can change with climate, hormones and medication. Tightness after washing is your cue for a creamier cleanser or a richer moisturizer. New shine or clogged pores call for lighter layers.',
          'Change the one step that answers the problem and leave the rest alone. A rescan every month or two helps you catch a slow drift that the mirror hides.',
        ],
      },
      {
        title: 'When life knocks it off balance',
        paragraphs: [
          'A long flight, a head cold or a week of short nights can make easy skin act like someone else’s. It usually recovers by itself, so treat the moment and keep your routine. Take your own cleanser when you travel, and put ointment around a sore nose before it chaps.',
          'For a single spot, use a hydrocolloid patch and leave the rest of your face as it is. After swimming, rinse off the salt or chlorine and moisturize. If something hasn’t settled within a few weeks, that is the time to look into it.',
        ],
      },
    ],
  }),
  createArticle({
    id: 'sensitive-skin',
    title: 'Sensitive skin',
    summary: 'How to calm skin that stings or flushes easily, and how to find out what sets it off.',
    result: 'Use few products, choose fragrance-free, and test each new one on a small patch first.',
    caution:
      'Swelling of the lips, tongue or eyes, or trouble breathing, is an emergency. For redness or a rash that keeps returning, see a dermatologist.',
    level: 'beginner',
    goals: ['hydration', 'even_tone'],
    skinTypes: ['sensitive'],
    productIds: ['ceramide-cream-cleanser', 'ceramide-cream', 'mineral-sunscreen'],
    steps: [
      {
        title: 'A feeling more than a look',
        paragraphs: [
          'Sensitive skin stings, burns or itches in response to things that most skin ignores. It can be dry or oily. On light skin irritation tends to look pink or red. On deeper skin it may look darker, purplish or ashy, or not show at all.',
          'That is why your scan asks how your skin reacts instead of relying on a photo. Often the cause is a weakened outer barrier, which lets irritants reach nerve endings more easily.',
        ],
      },
      {
        title: 'Start with a quiet two weeks',
        paragraphs: [
          'Go back to three products: a non-foaming cleanser, a plain moisturizer and a sunscreen. Zinc oxide and titanium dioxide are the filters least likely to sting. Use lukewarm water and your hands, and put away scrubs, brushes and acids. Keep using anything a doctor prescribed.',
          'Once your skin is calm, bring other products back one at a time, two weeks apart. If trouble returns, you will know which one brought it.',
        ],
      },
      {
        title: 'Read the back of the bottle',
        paragraphs: [
          'Fragrance is one of the most common causes of cosmetic reactions, and essential oils count. Look for fragrance-free. Unscented can mean that a masking scent was added. Other frequent culprits are menthol, a high share of denatured alcohol, and strong acids.',
          'Hypoallergenic and natural promise very little, since neither has an agreed definition. A short ingredient list is more useful, with glycerin, ceramides, panthenol or colloidal oatmeal on it.',
        ],
      },
      {
        title: 'Keep track of your triggers',
        paragraphs: [
          'Not every flare comes from a product. Heat, wind, sun, spicy food and stress are common triggers, as are shampoo and hair dye that touch the face. Note what happened in the two days before a flare, because allergic reactions are often delayed.',
          'Before a new product goes on your face, try it on the inside of your elbow for seven to ten days. If it itches or leaves a mark, wash it off and let it go.',
        ],
      },
      {
        title: 'On the day of a flare',
        paragraphs: [
          'Rinse off whatever you last applied with cool water. Hold a clean, cool, damp cloth on the area for five to ten minutes, then put on a plain moisturizer that you already trust. Never put ice straight on the skin.',
          'For the next few days, leave out treatments, massage and hot showers, and skip makeup if you can. Use a hat and shade if even sunscreen stings. Keep the suspect product or a photo of its label: a dermatologist can patch test its ingredients to find the one responsible.',
        ],
      },
    ],
  }),
];
