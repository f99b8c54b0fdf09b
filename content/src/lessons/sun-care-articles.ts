import type { Lesson } from '@tonelle/engine/schemas/lesson';
import { createArticle } from './create-lesson';

export const SUN_CARE_ARTICLES: Lesson[] = [
  createArticle({
    id: 'reading-a-sunscreen-label',
    title: 'Reading a sunscreen label',
    summary:
      'SPF, broad spectrum, mineral, water resistant: what each one tells you, and what it leaves out.',
    result: 'Choose broad spectrum and SPF 30 or more, in a texture that you will wear generously.',
    level: 'beginner',
    goals: ['sun_protection', 'even_tone'],
    productIds: ['fluid-sunscreen', 'mineral-sunscreen', 'tinted-mineral-sunscreen'],
    steps: [
      {
        title: 'SPF is half the story',
        paragraphs: [
          'SPF measures protection against sunburn, which comes mostly from UVB rays. Applied as thickly as in the lab, SPF 15 lets through about 7% of them, SPF 30 about 3% and SPF 50 about 2%. Most people apply far less than that, so a higher number is a useful margin.',
          'It is not a timer. SPF 50 wears off as quickly as SPF 30, and layers don’t add up: SPF 30 under an SPF 15 foundation is not SPF 45.',
        ],
      },
      {
        title: 'Look for the UVA mark',
        paragraphs: [
          'UVA rays go deeper, darken marks and pass through window glass. Protection against them is labeled separately. Look for the words broad spectrum, the letters UVA in a circle, or PA followed by three or four plus signs, depending on where you shop.',
          'Deep skin burns less easily, but it does burn, and it is more prone to lasting dark marks. A tinted sunscreen adds iron oxides, which also screen the visible light that deepens them.',
        ],
      },
      {
        title: 'Mineral or chemical',
        paragraphs: [
          'Mineral sunscreens use zinc oxide or titanium dioxide. They rarely sting, but can leave a pale cast. The others, often called chemical, use carbon-based filters. They are usually clear and light, though some sting around the eyes.',
          'Both kinds work mainly by absorbing UV, and both protect well. Try one on your jaw in daylight, in the full amount, before you commit to it.',
        ],
      },
      {
        title: 'The small print',
        paragraphs: [
          'Water resistant means that the product kept its protection through 40 or 80 minutes in water. Nothing is waterproof, and a towel removes most of what is left.',
          'Check the expiration date, and keep the bottle out of hot cars and direct sun. If it has separated or smells different, replace it. Used daily on face and neck, a typical tube of face sunscreen lasts about three weeks, so one that has seen you through a whole summer is telling you something.',
        ],
      },
      {
        title: 'Lotion, stick or spray',
        paragraphs: [
          'Lotions and fluids make it easiest to see that you have used enough, so choose one for the first coat of the day. A stick is handy around the eyes and for top-ups. Go back and forth four times over each area, then smooth it in.',
          'Don’t aim a spray at your face, where you would breathe it in. Spray it into your hands and apply it from there. If you also need insect repellent, put sunscreen on first and let it dry.',
        ],
      },
    ],
  }),
  createArticle({
    id: 'living-by-the-uv-index',
    title: 'Living by the UV index',
    summary: 'One number tells you how strong the sun is. Here is how to plan a day around it.',
    result: 'From UV 3 upward, wear sunscreen and reapply every two hours outdoors.',
    caution: 'Some medicines make skin burn much faster. Check the label or ask a pharmacist.',
    level: 'intermediate',
    goals: ['sun_protection'],
    productIds: ['fluid-sunscreen', 'spf-lip-balm'],
    steps: [
      {
        title: 'What the number means',
        paragraphs: [
          'The UV index measures how strongly the sun can burn skin at a given place and time. The scale is linear, so an hour at 8 gives twice the dose of an hour at 4. Below 3 is low, 3 to 5 moderate, 6 and 7 high, 8 to 10 very high, and 11 or more extreme.',
          'Tonelle suggests SPF 15 or more when it is low, SPF 30 when moderate, SPF 30 to 50 when high, and SPF 50+ with shade beyond that. Choose for the day’s peak, since you apply sunscreen hours before it.',
        ],
      },
      {
        title: 'Warmth is a poor guide',
        paragraphs: [
          'You can’t feel UV. It depends on how high the sun is, so a cool day in late spring can be as strong as a hot one in late summer. A handy check: when your shadow is shorter than you are, the sun is strong.',
          'The figure in Tonelle is an estimate for a clear sky. Thick, dark cloud lowers the real value a lot, but thin or broken cloud lets most of it through.',
        ],
      },
      {
        title: 'Places that add to it',
        paragraphs: [
          'UV rises by roughly a tenth with every kilometer (3,300 feet) of altitude. Fresh snow can reflect up to 80% of it back at you, sea foam about a quarter and dry sand about 15%. Reflected light reaches under a hat, so cover the underside of your chin and nose.',
          'Ordinary windows stop most UVB but much less UVA. That matters if you drive for hours or work right beside a sunny one.',
        ],
      },
      {
        title: 'Reapplying in real life',
        paragraphs: [
          'The two-hour rule is for time outdoors. After a day inside and away from windows, top up before you head out again. Over makeup, press a fluid sunscreen on with a sponge in two thin coats. Powders and mists are better than nothing, but rarely go on thickly enough.',
          'Shade, sunglasses and a hat with a brim of 7.5 cm or more never wear off. On very high days, make them the plan and sunscreen the backup.',
        ],
      },
      {
        title: 'If you do burn',
        paragraphs: [
          'Sunburn takes a few hours to show and peaks about a day later, so go inside at the first hint of heat or tenderness. On deep skin you may feel it without seeing any redness. Cool the area with water, moisturize, drink plenty, and keep it covered until it has healed.',
          'Pause acids and massage, and let peeling skin come away by itself. Get medical advice for blisters or swelling, or if you feel feverish, dizzy or sick. A tan is no shield for next time: it is worth about SPF 3.',
        ],
      },
    ],
  }),
];
