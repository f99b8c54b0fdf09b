import type { Archetype } from '@tonelle/engine/schemas/archetype';
import { createArchetype } from './create-archetype';

export const SUMMER_ARCHETYPES: Archetype[] = [
  createArchetype({
    id: 'light-summer',
    name: 'Light Summer',
    tagline: 'Light, cool and airy.',
    description:
      'Your coloring is delicate and slightly cool. Sky blue, rose and lavender echo it, and soft gray does the work that black does for others. Heavy, earthy shades can weigh you down.',
    palette: {
      lip: {
        'Ballet pink': '#E3A0AA',
        'Rose petal': '#DB7C94',
        'Light raspberry': '#CB5478',
        'Berry sorbet': '#A2405F',
      },
      cheek: { 'Shell pink': '#F2B6C0', 'Sweet pea': '#E891AB', 'Pink peony': '#CF6488' },
      eye: {
        'Pink pearl': '#F0DFE0',
        'Lilac mist': '#BFAAC2',
        'Rose taupe': '#957F86',
        'Soft slate': '#535668',
      },
      neutral: { 'Soft white': '#F6F4F2', 'Pearl gray': '#C3C5CC', 'Gray navy': '#566486' },
      accent: {
        'Sky blue': '#8DBCE6',
        Lavender: '#B3A2DC',
        Seafoam: '#8CCFC2',
        Periwinkle: '#8497DA',
        'Lemon ice': '#F3EDB0',
      },
      metal: { 'Soft silver': '#D0D3DA', 'Pink platinum': '#DFC4C4' },
    },
    celebrityMatches: [
      'Elle Fanning',
      'Naomi Watts',
      'Cate Blanchett',
      'Son Ye-jin',
      'Reese Witherspoon',
      'Vanessa Williams',
    ],
    hairStyleIds: ['long-bob', 'curtain-bangs', 'pixie', 'side-swept-waves', 'shoulder-curls', 'sleek-bun'],
    hairColors: {
      'Pearl blond': '#DDD0B8',
      'Ash blond': '#B8A68A',
      'Light ash brown': '#8B7866',
      'Cool cocoa': '#5E4C44',
    },
  }),
  createArchetype({
    id: 'cool-summer',
    name: 'Cool Summer',
    tagline: 'Cool, calm and refined.',
    description:
      'Coolness leads in your coloring, with a gentle contrast. Blue-based shades such as rose, cornflower and spruce make your skin look clear and even. Orange and mustard tend to work against it.',
    palette: {
      lip: {
        'Cool pink nude': '#CF8E9C',
        'English rose': '#C4637F',
        'Raspberry rose': '#AD3C64',
        Mulberry: '#7E2E4F',
      },
      cheek: { 'Cool petal': '#E6A5B8', 'Orchid pink': '#CF7BA0', 'Rose berry': '#AE4A72' },
      eye: {
        Oyster: '#E4DADB',
        'Cool taupe': '#A39396',
        'Slate plum': '#73607A',
        'Blue charcoal': '#3D4356',
      },
      neutral: { 'Chalk white': '#F1F1F3', 'Blue gray': '#8E99AB', 'French navy': '#34436A' },
      accent: {
        Cornflower: '#6389CE',
        Wisteria: '#9580BE',
        Spruce: '#35857F',
        'Soft fuchsia': '#C4589A',
        'Lake blue': '#3F7FA8',
      },
      metal: { 'Brushed silver': '#BFC4CD', 'White gold': '#DAD8D2' },
    },
    celebrityMatches: [
      'Emily Blunt',
      'Emily Deschanel',
      'Allison Williams',
      'Kim Tae-ri',
      'Paulina Porizkova',
      'Gugu Mbatha-Raw',
    ],
    hairStyleIds: ['sleek-bun', 'long-bob', 'chin-bob', 'long-layers', 'box-braids', 'side-swept-waves'],
    hairColors: {
      'Silver gray': '#B5B4B6',
      'Dark ash blond': '#968672',
      'Ash brown': '#65564D',
      'Cool dark brown': '#3F3432',
    },
  }),
  createArchetype({
    id: 'soft-summer',
    name: 'Soft Summer',
    tagline: 'Cool, muted and misty.',
    description:
      'Your features blend softly into one another and lean cool. Smoky shades such as mauve, sage blue and heather look rich on you. Tone-on-tone outfits suit you better than sharp contrast.',
    palette: {
      lip: {
        'Dusty pink': '#C6959A',
        'Mauve rose': '#AF707F',
        'Soft berry': '#96506A',
        'Smoky plum': '#6E3B50',
      },
      cheek: { 'Powder rose': '#DBABAF', 'Dusky mauve': '#BC8391', 'Muted plum': '#985A70' },
      eye: {
        'Pale mushroom': '#DDD1CC',
        Heather: '#A8949F',
        'Smoky taupe': '#7C6C6E',
        'Soft graphite': '#48444F',
      },
      neutral: { 'Mist white': '#ECE9E6', 'Dove gray': '#A3A1A5', 'Smoky navy': '#465169' },
      accent: {
        'Sage blue': '#7A9FA3',
        'Dusty violet': '#8C7A9F',
        'Faded denim': '#6783A5',
        Eucalyptus: '#6F9484',
        'Antique orchid': '#AD7C9D',
      },
      metal: { Pewter: '#A5A5AA', 'Rose silver': '#CDB5B3' },
    },
    celebrityMatches: [
      'Sarah Jessica Parker',
      'Dakota Johnson',
      'Bella Hadid',
      'Leona Lewis',
      'Jung Yu-mi',
      'Adwoa Aboah',
    ],
    hairStyleIds: [
      'long-layers',
      'curtain-bangs',
      'textured-crop',
      'shoulder-curls',
      'long-bob',
      'rounded-afro',
    ],
    hairColors: {
      'Smoky blond': '#A8987F',
      'Mushroom brown': '#7F6E60',
      'Smoky brown': '#5C4D46',
      'Soft charcoal brown': '#3E3533',
    },
  }),
];
