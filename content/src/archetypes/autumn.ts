import type { Archetype } from '@tonelle/engine/schemas/archetype';
import { createArchetype } from './create-archetype';

export const AUTUMN_ARCHETYPES: Archetype[] = [
  createArchetype({
    id: 'soft-autumn',
    name: 'Soft Autumn',
    tagline: 'Warm, muted and gentle.',
    description:
      'Your coloring is blended and softly warm. Sun-faded shades such as terracotta, sage and camel bring out your eyes and even your skin. Neon and pure black can overpower you.',
    palette: {
      lip: {
        'Rosy beige': '#C9917E',
        'Clay rose': '#B9705F',
        'Soft terracotta': '#AE5446',
        Rosewood: '#7E4039',
      },
      cheek: { 'Muted apricot': '#DDA588', 'Warm rose': '#C97F6E', 'Baked clay': '#AB5A48' },
      eye: { 'Oat milk': '#E6D3B8', 'Soft camel': '#C29C6C', 'Warm taupe': '#927259', Mocha: '#574036' },
      neutral: { Ecru: '#F0E6D4', 'Warm stone': '#B5A48C', Driftwood: '#7A5A4B' },
      accent: {
        'Sage olive': '#7C8260',
        'Soft teal': '#5C807B',
        'Antique moss': '#A38E58',
        'Dusty salmon': '#D48A72',
        Fig: '#835C68',
      },
      metal: { 'Brushed gold': '#C6A56A', 'Antique rose gold': '#C6977F' },
    },
    celebrityMatches: [
      'Gisele Bündchen',
      'Gigi Hadid',
      'Drew Barrymore',
      'Elizabeth Olsen',
      'Jennie Kim',
      'Rihanna',
    ],
    hairStyleIds: [
      'long-layers',
      'curtain-bangs',
      'shoulder-curls',
      'long-bob',
      'textured-crop',
      'box-braids',
    ],
    hairColors: {
      'Dark honey blond': '#AE8A58',
      'Soft auburn': '#8D5638',
      Hazelnut: '#76553A',
      'Warm mocha': '#4E382B',
    },
  }),
  createArchetype({
    id: 'warm-autumn',
    name: 'Warm Autumn',
    tagline: 'Rich, golden and earthy.',
    description:
      'A deep golden warmth runs through your coloring. Spice and forest shades such as rust, mustard and moss look made for you. Icy pastels and blue-based pinks tend to drain you.',
    palette: {
      lip: { 'Toasted peach': '#C9835F', Cinnamon: '#B05E3C', 'Brick red': '#A03B27', Russet: '#752E1F' },
      cheek: { 'Golden apricot': '#E09A68', 'Burnt peach': '#CB744C', Paprika: '#AC4A2C' },
      eye: { Wheat: '#E5C99A', Amber: '#BC823A', 'Burnt sienna': '#8E4C28', Walnut: '#4E3220' },
      neutral: { Parchment: '#F2E3C2', 'Deep camel': '#B4854E', 'Saddle brown': '#6A4225' },
      accent: {
        'Moss green': '#6B7530',
        Mustard: '#CD9A22',
        Pumpkin: '#CC6624',
        'Peacock teal': '#1F7370',
        Rust: '#A8481F',
      },
      metal: { 'Antique gold': '#C2963C', 'Burnished copper': '#B56A3C' },
    },
    celebrityMatches: [
      'Julianne Moore',
      'Jennifer Lopez',
      'Julia Roberts',
      'Zendaya',
      'Lee Hyori',
      'Gabrielle Union',
    ],
    hairStyleIds: [
      'shoulder-curls',
      'side-swept-waves',
      'rounded-afro',
      'long-layers',
      'full-fringe',
      'textured-crop',
    ],
    hairColors: {
      'Deep copper': '#A5532A',
      'Golden chestnut': '#7D4A28',
      'Rich auburn': '#6E321E',
      'Warm dark brown': '#422A1C',
    },
  }),
  createArchetype({
    id: 'deep-autumn',
    name: 'Deep Autumn',
    tagline: 'Deep, warm and smoldering.',
    description:
      'Depth leads in your coloring, with warmth underneath. Dense shades such as oxblood, forest green and bronze match your intensity. Pale, powdery colors can look chalky beside you.',
    palette: {
      lip: {
        'Spiced nude': '#B3735A',
        'Deep terracotta': '#9E4A34',
        'Chili red': '#8F2620',
        Oxblood: '#611E1E',
      },
      cheek: { 'Warm tawny': '#CF8A68', 'Spiced rose': '#B05A4A', 'Deep brick': '#933628' },
      eye: { 'Warm almond': '#DDBE9A', 'Hazel brown': '#9C6C40', Mahogany: '#6B3526', Espresso: '#35231C' },
      neutral: { 'Warm linen': '#EDDFC8', 'Dark khaki': '#86734E', 'Bitter chocolate': '#3D2921' },
      accent: {
        'Forest green': '#2C5234',
        'Deep teal': '#14575C',
        Saffron: '#D0901C',
        Aubergine: '#57283F',
        'Burnt orange': '#B9501E',
      },
      metal: { 'Old gold': '#B78D3A', 'Deep bronze': '#96632F' },
    },
    celebrityMatches: [
      'Eva Mendes',
      'Priyanka Chopra Jonas',
      'Halle Berry',
      'Mindy Kaling',
      'Jessica Alba',
      'Issa Rae',
    ],
    hairStyleIds: ['side-swept-waves', 'box-braids', 'long-layers', 'rounded-afro', 'sleek-bun', 'pixie'],
    hairColors: {
      'Dark auburn': '#5E2A1C',
      'Dark chestnut': '#4A2B1D',
      Espresso: '#33211A',
      'Brown black': '#211714',
    },
  }),
];
