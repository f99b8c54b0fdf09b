import type { Archetype } from '@tonelle/engine/schemas/archetype';
import { createArchetype } from './create-archetype';

export const WINTER_ARCHETYPES: Archetype[] = [
  createArchetype({
    id: 'deep-winter',
    name: 'Deep Winter',
    tagline: 'Deep, cool and dramatic.',
    description:
      'Your coloring is deep and leans cool. Jewel tones such as burgundy, pine and midnight blue hold their own beside it, and black looks natural on you. Warm, dusty shades can look muddy.',
    palette: {
      lip: { 'Rose brown': '#A96A6E', Cranberry: '#A32A48', Burgundy: '#7D1832', 'Black cherry': '#56142B' },
      cheek: { 'Winter rose': '#CE8494', 'Wine rose': '#A84A66', Blackberry: '#862A4E' },
      eye: {
        'Cool bone': '#E2D6D2',
        'Ash mauve': '#917983',
        'Dark plum': '#57304E',
        'Soft black': '#232028',
      },
      neutral: { Snow: '#F8F8FA', Charcoal: '#44464E', 'Ink black': '#16161C' },
      accent: {
        'Pine green': '#0F5546',
        'Midnight blue': '#1C2C66',
        'Royal plum': '#5C2270',
        Ruby: '#A8123A',
        'Petrol blue': '#0F566E',
      },
      metal: { Gunmetal: '#777A84', 'Cool champagne': '#D3C4B0' },
    },
    celebrityMatches: [
      'Viola Davis',
      'Sandra Bullock',
      'Salma Hayek',
      'Gemma Chan',
      'Deepika Padukone',
      'Penélope Cruz',
    ],
    hairStyleIds: ['sleek-bun', 'full-fringe', 'box-braids', 'chin-bob', 'side-swept-waves', 'rounded-afro'],
    hairColors: {
      'Black cherry': '#3C1A22',
      'Cool espresso': '#2E2322',
      'Soft black': '#1E1A1B',
      'Blue black': '#14161F',
    },
  }),
  createArchetype({
    id: 'cool-winter',
    name: 'Cool Winter',
    tagline: 'Cool, crisp and striking.',
    description:
      'Your coloring is clearly cool, with a clean contrast. Pure blue-based shades such as sapphire, true red and magenta look sharp on you, as do black and white. Golden, earthy shades tend to dull you.',
    palette: {
      lip: {
        'Cool rose': '#C4788F',
        'Deep fuchsia': '#B92E72',
        'Blue red': '#B4123A',
        'Plum wine': '#6F1B47',
      },
      cheek: { 'Frosted pink': '#E7A3BE', 'Cool raspberry': '#C9558A', 'Magenta berry': '#A12A66' },
      eye: {
        'Icy pearl': '#E9E6EE',
        'Steel gray': '#9497A5',
        'Smoky violet': '#5E4E7C',
        'Ink navy': '#1F2440',
      },
      neutral: { 'Pure white': '#FFFFFF', 'Cool gray': '#8A8E99', 'True black': '#111114' },
      accent: {
        Sapphire: '#1745A8',
        Emerald: '#00805F',
        Magenta: '#BC1C80',
        'Royal purple': '#55299A',
        'Ice blue': '#C5DFF5',
      },
      metal: { 'Bright silver': '#CBD0D9', Platinum: '#E0E1E4' },
    },
    celebrityMatches: [
      'Anne Hathaway',
      'Lucy Liu',
      'Liv Tyler',
      'Alek Wek',
      'Fan Bingbing',
      'Jodie Turner-Smith',
    ],
    hairStyleIds: ['chin-bob', 'pixie', 'sleek-bun', 'full-fringe', 'long-bob', 'box-braids'],
    hairColors: {
      'Bright silver': '#C6C7CC',
      'Dark ash brown': '#3D3433',
      'Jet black': '#151416',
      'Blue black': '#14161F',
    },
  }),
  createArchetype({
    id: 'bright-winter',
    name: 'Bright Winter',
    tagline: 'Clear, cool and electric.',
    description:
      'Clear eyes and strong contrast define your coloring. You can wear the most saturated shades there are, such as cobalt, fuchsia and scarlet, against black or white. Muted colors look flat on you.',
    palette: {
      lip: {
        'Clear pink': '#E2789A',
        'Shocking pink': '#E02A7C',
        Scarlet: '#D6123A',
        'Vivid berry': '#93124E',
      },
      cheek: { 'Candy pink': '#F59ABB', Azalea: '#E8558E', 'Bright cerise': '#C42260' },
      eye: { 'Icy pink': '#F4E2EA', 'Silver taupe': '#A69CA3', 'Deep amethyst': '#5F3480', Onyx: '#1C1B22' },
      neutral: { 'Optic white': '#FCFDFF', 'Icy gray': '#CDD2DA', Jet: '#131318' },
      accent: {
        Cobalt: '#1450D8',
        'Electric violet': '#7A2CD0',
        'Bright emerald': '#00A073',
        'Acid lemon': '#F1EA3C',
        'Cyan blue': '#00A6DC',
      },
      metal: { 'Mirror silver': '#D6DAE2', 'Icy gold': '#E5DAB8' },
    },
    celebrityMatches: [
      'Lupita Nyong’o',
      'Megan Fox',
      'Katy Perry',
      'Zooey Deschanel',
      'Aishwarya Rai Bachchan',
      'Liu Wen',
    ],
    hairStyleIds: ['full-fringe', 'chin-bob', 'pixie', 'sleek-bun', 'rounded-afro', 'long-bob'],
    hairColors: {
      'Icy platinum': '#E0DDD8',
      'Glossy dark brown': '#35251F',
      'Violet black': '#21162A',
      'Jet black': '#151416',
    },
  }),
];
