import type { Lesson } from '@tonelle/engine/schemas/lesson';
import { createArticle } from './create-lesson';

export const LIFE_STAGE_ARTICLES: Lesson[] = [
  createArticle({
    id: 'teenage-skin',
    title: 'Teenage skin',
    summary: 'Why breakouts start, the short routine that helps, and what you can safely scroll past.',
    result: 'Keep it simple, give one treatment two months, and ask for help early.',
    caution:
      'See a doctor if spots are deep or painful, leave scars, or are getting you down. Effective treatments exist, and you don’t have to wait it out.',
    level: 'beginner',
    goals: ['clear_skin'],
    productIds: [
      'gentle-gel-cleanser',
      'oil-free-gel-moisturizer',
      'fluid-sunscreen',
      'niacinamide-serum',
      'hydrocolloid-patches',
    ],
    steps: [
      {
        title: 'It isn’t because you are dirty',
        paragraphs: [
          'During puberty, hormones tell your oil glands to grow. Extra oil and dead cells can plug a pore, bacteria that live on everyone’s skin multiply behind the plug, and the pore swells into a spot. Most teenagers get them.',
          'The dark tip of a blackhead is not dirt either. It is the plug reacting with air. Scrubbing can’t reach it, and washing more than twice a day mostly adds irritation.',
        ],
      },
      {
        title: 'The whole routine',
        paragraphs: [
          'Morning: a gentle cleanser, a light moisturizer and sunscreen. Evening: cleanser and moisturizer. Wash after sports too, and always take makeup off before bed. Drugstore products do all of this well.',
          'If you break out, add one gentle product, such as a niacinamide serum. Spread a thin layer over the whole area each evening, and give it six to eight weeks.',
          'The strongest spot treatments work, but they can sting and peel, so your routine leaves them out. If two months bring no change, ask a pharmacist or doctor which one suits you.',
        ],
      },
      {
        title: 'Hands off, patch on',
        paragraphs: [
          'Squeezing pushes part of the plug deeper, so the spot lasts longer and is more likely to leave a mark. A hydrocolloid patch soaks up fluid and keeps your fingers away.',
          'Look at what touches your face, too. Hair oils, helmet straps and phone screens can all cause spots where they rest. Flat red or brown marks left after a spot are not scars. They fade over months, faster if you wear sunscreen.',
        ],
      },
      {
        title: 'What to scroll past',
        paragraphs: [
          'You don’t need ten steps, strong peels or the costly serums made for adults. Piling them up is a quick route to a rash. Toothpaste, lemon juice and baking soda irritate skin, and a tan only hides spots for a few days.',
          'Many of the faces in your feed are filtered, and many of the recommendations are paid for. Real skin has pores and texture, and a breakout says nothing about how well you look after yourself.',
        ],
      },
      {
        title: 'Makeup, shaving and food',
        paragraphs: [
          'Covering a spot is fine. Dab concealer on with a clean finger, wash it off at night, and don’t share makeup or brushes. If you shave, soften the hair with warm water, use a sharp blade in the direction it grows, and steer around raised spots.',
          'No single food causes breakouts. Some studies link them to very sugary diets or a lot of milk, but the effect is small and differs from person to person. You are still growing, so talk to a doctor before you cut anything out.',
        ],
      },
    ],
  }),
  createArticle({
    id: 'mature-skin',
    title: 'Mature skin',
    summary: 'What changes over the decades, which ingredients have real evidence, and what no cream can do.',
    result: 'Daily sunscreen and a good moisturizer come first. A retinoid is the best-studied extra.',
    caution:
      'Have a doctor check any spot that is new, changing or bleeding, or that hasn’t healed within a month.',
    level: 'beginner',
    goals: ['fine_lines', 'hydration'],
    productIds: [
      'ceramide-cream-cleanser',
      'ceramide-cream',
      'retinol-serum',
      'vitamin-c-serum',
      'fluid-sunscreen',
    ],
    isAntiAging: true,
    steps: [
      {
        title: 'What changes',
        paragraphs: [
          'With time, skin makes less oil and less collagen, and renews its surface more slowly. It tends to feel drier, look less even and keep the lines of your expressions. Around menopause the change can be quick, because collagen falls along with estrogen.',
          'Much of what we think of as aging is accumulated sun. Compare the back of your hand with the inside of your upper arm: they are the same age.',
        ],
      },
      {
        title: 'Comfort comes first',
        paragraphs: [
          'Swap foaming cleansers for creams, and moisturize on damp skin with ceramides, glycerin or urea. Well-hydrated skin shows fine lines less within days, which is most of what a product means when it promises instant results.',
          'Sunscreen is still worth starting at any age. It prevents new sun damage, and it keeps dark spots from undoing the work of everything else you apply.',
        ],
      },
      {
        title: 'Ingredients with evidence',
        paragraphs: [
          'Retinoids have the strongest record for fine lines and uneven tone. Prescription tretinoin is the best studied, and retinol is its milder, slower relative. Start with two nights a week and expect to wait three to six months. Avoid them during pregnancy.',
          'Vitamin C, niacinamide and lactic acid have more modest support. Collagen in a cream is a pleasant moisturizer, but it is too large to sink in and replace your own. No cream lifts skin that has loosened.',
        ],
      },
      {
        title: 'Makeup that moves with you',
        paragraphs: [
          'Thin, creamy layers settle into lines less than full coverage does. Put concealer only at the inner corner of the eye, and powder only where you shine. A cream blush and a softly filled brow bring back the contrast that faces lose over time.',
          'None of this is a duty. Lines are not a fault, and comfortable, protected skin is a complete goal in itself.',
        ],
      },
      {
        title: 'Neck, chest and hands',
        paragraphs: [
          'These areas get nearly as much sun as your face and have fewer oil glands, so they often change first. Take your moisturizer and sunscreen down to your neckline, and reapply sunscreen to the backs of your hands after washing them.',
          'A separate neck cream is optional. The neck is easily irritated, though, so use retinol there half as often as on your face, and over moisturizer. Skin also bruises more readily as it thins, so keep massage light and peel off patches and masks slowly.',
        ],
      },
    ],
  }),
];
