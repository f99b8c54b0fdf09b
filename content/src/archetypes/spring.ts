import type { Archetype } from '@tonelle/engine/schemas/archetype';
import { createArchetype } from './create-archetype';

export const SPRING_ARCHETYPES: Archetype[] = [
  createArchetype({
    id: 'bright-spring',
    name: 'Bright Spring',
    tagline: 'Clear, warm and vivid.',
    description:
      'Your coloring has a natural sparkle, so saturated, sunlit shades look effortless on you. Pair one vivid color with a crisp neutral. Dusty, grayed shades tend to dim you.',
    palette: {
      lip: {
        'Bright peach': '#F58A6E',
        Watermelon: '#F0546A',
        'Poppy red': '#E5352B',
        'Ripe cherry': '#B01C33',
      },
      cheek: { 'Fresh coral': '#FA8B7A', 'Guava pink': '#F2607A', 'Hot papaya': '#DE4A35' },
      eye: {
        'Vanilla cream': '#F3DDB8',
        'Golden toffee': '#BE8548',
        'Clear chestnut': '#84492B',
        'Dark cocoa': '#462A20',
      },
      neutral: { 'Clear ivory': '#FBF3DF', 'Warm pebble': '#A79C8C', 'Bright navy': '#1F3575' },
      accent: {
        Turquoise: '#12B5B8',
        'Hot pink': '#F2478B',
        Sunflower: '#F9C623',
        'Kelly green': '#27A552',
        'Bright violet': '#8549C4',
      },
      metal: { 'Polished gold': '#E2B548', 'Bright rose gold': '#E8A58A' },
    },
    celebrityMatches: [
      'Emma Stone',
      'Milla Jovovich',
      'Kerry Washington',
      'Heather Graham',
      'Im Nayeon',
      'Keke Palmer',
    ],
    hairStyleIds: ['chin-bob', 'side-swept-waves', 'rounded-afro', 'full-fringe', 'sleek-bun', 'pixie'],
    hairColors: {
      'Bright copper': '#B4582A',
      'Golden brown': '#74492A',
      'Glossy chestnut': '#55301F',
      'Warm black': '#261A16',
    },
  }),
  createArchetype({
    id: 'warm-spring',
    name: 'Warm Spring',
    tagline: 'Golden, fresh and sunny.',
    description:
      'Warmth leads in your skin, eyes and hair. Colors with a drop of yellow in them, such as coral, marigold and leaf green, make you glow. Choose cream and camel over stark white and black.',
    palette: {
      lip: {
        'Apricot nude': '#E5946F',
        'True coral': '#EE6A52',
        'Flame red': '#D9432A',
        'Spiced tomato': '#A53322',
      },
      cheek: { 'Sunlit peach': '#F6A27C', 'Ripe melon': '#EE7E5C', Tangerine: '#D85A2E' },
      eye: { Buttercream: '#F2DBAC', Honey: '#CE9A52', Caramel: '#9C6233', 'Maple brown': '#5A3620' },
      neutral: { 'Rich cream': '#F8ECCD', 'Light camel': '#C9A070', 'Milk chocolate': '#74492F' },
      accent: {
        'Leaf green': '#62A844',
        Marigold: '#F5AE2A',
        'Warm aqua': '#35B8A9',
        Clementine: '#F4802F',
        'Lagoon blue': '#2493B5',
      },
      metal: { 'Yellow gold': '#DBAC45', 'Light copper': '#D38B58' },
    },
    celebrityMatches: [
      'Amy Adams',
      'Jessica Chastain',
      'Beyoncé',
      'Isla Fisher',
      'Song Hye-kyo',
      'Tyra Banks',
    ],
    hairStyleIds: [
      'side-swept-waves',
      'shoulder-curls',
      'curtain-bangs',
      'long-layers',
      'box-braids',
      'textured-crop',
    ],
    hairColors: {
      'Honey blond': '#C99A55',
      'Light copper': '#C0703A',
      'Caramel brown': '#8F5A30',
      'Golden chocolate': '#56361F',
    },
  }),
  createArchetype({
    id: 'light-spring',
    name: 'Light Spring',
    tagline: 'Light, warm and luminous.',
    description:
      'Your features sit close together in depth, with a gentle warmth. Fresh, milky shades such as peach, mint and primrose lift you without taking over. Keep very dark colors away from your face.',
    palette: {
      lip: {
        'Peach nude': '#EBA088',
        'Coral pink': '#F08580',
        Strawberry: '#E25C5C',
        'Candied rose': '#B8484A',
      },
      cheek: { 'Peach blossom': '#F8B49C', Flamingo: '#F4908A', 'Pink grapefruit': '#E06A5E' },
      eye: {
        'Almond milk': '#F5E3CB',
        'Golden sand': '#D9B588',
        'Light fawn': '#AC8260',
        'Soft cocoa': '#6B4B39',
      },
      neutral: { 'Soft ivory': '#FBF4E4', Biscuit: '#DCC3A0', 'Warm dove': '#9A8E82' },
      accent: {
        'Fresh mint': '#8FD8B8',
        Primrose: '#F7E08A',
        'Light aqua': '#6CCAD0',
        'Warm lilac': '#B79AD8',
        Pistachio: '#B4D27E',
      },
      metal: { 'Pale gold': '#E6CB8C', 'Blush gold': '#EBBBA2' },
    },
    celebrityMatches: [
      'Taylor Swift',
      'Amanda Seyfried',
      'Blake Lively',
      'Im Yoon-ah',
      'Jasmine Sanders',
      'Eva Marcille',
    ],
    hairStyleIds: ['curtain-bangs', 'long-bob', 'long-layers', 'pixie', 'shoulder-curls', 'box-braids'],
    hairColors: {
      'Buttery blond': '#DDBE82',
      'Strawberry blond': '#CE935F',
      'Light golden brown': '#A0764A',
      'Soft toffee': '#74502F',
    },
  }),
];
