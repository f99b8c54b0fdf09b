import type { HairStyleId } from '../../schemas/archetype';
import { mirrorPoint, type Curve } from '../curves';
import { parsePoints } from '../point-list';
import type { HairSection } from './section';

/** The head on which the designs are drawn, in chart coordinates. They are stretched to fit each face. */
export const DESIGN_HEAD = { crownY: -140, hairlineY: -104, chinY: 147 };

export interface HairDesign {
  texture: 'smooth' | 'ringlets' | 'coils' | 'braids';
  /** The right half of the shaded hair behind the neck, from top to bottom. */
  nape?: Curve;
  /** Sections behind the ears and the head. */
  back?: HairSection[];
  /** Sections over the face, the lowest first. */
  front: HairSection[];
  parting?: Curve;
}

function createSection(innerEdge: string, outerEdge: string, tipRatio = 0): HairSection {
  return { innerEdge: parsePoints(innerEdge), outerEdge: parsePoints(outerEdge), tipRatio };
}

/** Returns a section on the right and its mirror image on the left. */
function createSectionPair(innerEdge: string, outerEdge: string, tipRatio = 0): HairSection[] {
  const right = createSection(innerEdge, outerEdge, tipRatio);
  return [
    { innerEdge: right.innerEdge.map(mirrorPoint), outerEdge: right.outerEdge.map(mirrorPoint), tipRatio },
    right,
  ];
}

const CENTER_PARTING = parsePoints('0,-97 0,-116 0,-134');
const LONG_NAPE = parsePoints('90,-40 104,60 112,160 112,250');
const PULLED_BACK_SECTIONS = [
  createSection('-24,-98 -46,-88 -68,-62 -83,-26 -89,10', '-30,-136 -62,-123 -90,-90 -100,-42 -93,2'),
  createSection('-24,-98 16,-95 56,-74 80,-34 89,10', '-30,-136 22,-138 74,-112 100,-56 93,2'),
];
const LONG_SECTIONS = createSectionPair(
  '0,-99 34,-86 68,-48 85,10 83,80 72,150 68,215 72,275',
  '0,-140 50,-131 95,-86 114,-10 120,70 127,145 132,210 126,270',
  0.1,
);
const SHORT_SIDE_SECTIONS = createSectionPair(
  '40,-104 66,-76 80,-42 86,-10 87,24',
  '44,-130 84,-104 100,-60 98,-18 91,16',
  0.08,
);

export const HAIR_DESIGNS: Record<HairStyleId | 'pulled-back', HairDesign> = {
  'pulled-back': {
    texture: 'smooth',
    front: PULLED_BACK_SECTIONS,
    parting: parsePoints('-24,-96 -26,-114 -29,-131'),
  },
  'sleek-bun': {
    texture: 'smooth',
    back: [
      createSection(
        '-6,-120 -6,-126 -3,-131 6,-133 12,-131 14,-126 14,-120',
        '-32,-122 -43,-146 -31,-169 0,-178 31,-169 43,-146 32,-122',
      ),
    ],
    front: createSectionPair('0,-100 32,-92 63,-66 82,-28 89,10', '0,-138 44,-131 84,-98 100,-46 93,2'),
    parting: CENTER_PARTING,
  },
  pixie: {
    texture: 'smooth',
    front: [
      ...SHORT_SIDE_SECTIONS,
      createSection('-40,-98 -60,-82 -76,-52 -85,-14', '-44,-140 -80,-122 -104,-78 -104,-18', 0.25),
      createSection('-42,-116 6,-112 56,-80 84,-14', '-46,-139 22,-147 86,-110 107,-26', 0.2),
      createSection('-42,-96 -30,-78 -8,-60 22,-46', '-44,-130 16,-134 70,-96 92,-26', 0.3),
    ],
  },
  'textured-crop': {
    texture: 'smooth',
    front: [
      ...SHORT_SIDE_SECTIONS,
      createSection(
        '-70,-92 -50,-114 -6,-122 50,-112 94,-78',
        '-86,-98 -64,-131 -16,-147 42,-145 88,-122',
        0.3,
      ),
      createSection('-56,-120 -34,-130 0,-134 48,-140', '-66,-124 -50,-143 -22,-153 12,-158', 0.4),
      createSection('-34,-136 -64,-120 -80,-92 -80,-56', '-10,-138 -22,-120 -28,-96 -26,-68', 0.3),
      createSection('-10,-138 22,-122 40,-98 52,-66', '0,-143 54,-130 82,-98 90,-54', 0.3),
      createSection('-32,-138 -42,-118 -40,-92 -26,-62', '-12,-142 22,-126 46,-100 66,-72', 0.34),
    ],
  },
  'chin-bob': {
    texture: 'smooth',
    nape: parsePoints('90,-40 108,50 104,112 84,134 40,140'),
    front: [
      createSection(
        '-26,-98 -52,-80 -76,-40 -85,20 -81,86 -62,144',
        '-30,-141 -72,-126 -106,-72 -120,6 -123,80 -102,136',
        0.018,
      ),
      createSection(
        '-26,-98 18,-82 62,-46 84,14 81,86 62,144',
        '-30,-141 36,-142 96,-94 119,-4 123,78 102,136',
        0.018,
      ),
    ],
    parting: parsePoints('-26,-96 -27,-116 -30,-136'),
  },
  'long-bob': {
    texture: 'smooth',
    nape: parsePoints('90,-40 106,60 112,150 96,188 50,196'),
    front: createSectionPair(
      '0,-99 34,-86 68,-48 85,10 83,80 74,148 62,208',
      '0,-140 50,-131 95,-86 114,-12 121,62 124,134 112,194',
      0.02,
    ),
    parting: CENTER_PARTING,
  },
  'curtain-bangs': {
    texture: 'smooth',
    nape: LONG_NAPE,
    front: [
      ...LONG_SECTIONS,
      ...createSectionPair('0,-104 10,-76 34,-48 66,-26 88,16', '0,-136 36,-128 72,-96 92,-52 112,-12', 0.24),
    ],
    parting: parsePoints('0,-100 0,-118 0,-134'),
  },
  'full-fringe': {
    texture: 'smooth',
    nape: LONG_NAPE,
    front: [
      createSection('-8,-138 -54,-116 -78,-78 -84,-35', '8,-138 54,-116 78,-78 84,-35', 0.13),
      ...createSectionPair(
        '0,-130 42,-110 72,-60 84,10 83,80 76,150 72,215 74,275',
        '0,-142 52,-131 96,-85 113,-10 118,70 122,145 126,210 124,270',
        0.06,
      ),
    ],
  },
  'long-layers': {
    texture: 'smooth',
    nape: LONG_NAPE,
    front: [
      ...LONG_SECTIONS,
      ...createSectionPair(
        '0,-110 40,-98 76,-52 92,20 94,90 98,150 118,200',
        '0,-140 50,-131 96,-86 116,-12 122,60 128,116 146,164',
        0.16,
      ),
      ...createSectionPair(
        '0,-99 32,-84 66,-46 83,10 80,76 56,150',
        '0,-122 44,-112 84,-66 103,4 104,84 84,168',
        0.2,
      ),
    ],
    parting: CENTER_PARTING,
  },
  'side-swept-waves': {
    texture: 'smooth',
    nape: LONG_NAPE,
    front: [
      createSection(
        '-40,-96 -62,-76 -80,-36 -85,10 -88,52 -76,96 -80,140 -64,184 -72,226 -60,270',
        '-46,-140 -84,-120 -108,-66 -112,-12 -130,38 -120,88 -138,136 -124,182 -138,224 -120,268',
        0.08,
      ),
      createSection(
        '-40,-96 0,-78 52,-52 78,-4 87,46 74,94 80,140 60,184 70,226 56,270',
        '-46,-140 24,-148 90,-112 114,-44 137,18 127,76 148,128 132,178 148,222 126,268',
        0.08,
      ),
    ],
    parting: parsePoints('-40,-94 -42,-116 -45,-135'),
  },
  'shoulder-curls': {
    texture: 'ringlets',
    nape: parsePoints('90,-40 120,60 124,150 96,190 60,204'),
    front: [
      createSection(
        '-14,-104 -48,-90 -78,-50 -91,10 -89,76 -78,134 -72,186',
        '-14,-146 -66,-136 -112,-84 -135,-10 -148,62 -147,128 -122,178',
      ),
      createSection(
        '-14,-104 32,-92 72,-54 91,8 89,76 78,134 72,186',
        '-14,-146 52,-144 108,-92 134,-14 148,62 147,128 122,178',
      ),
    ],
  },
  'rounded-afro': {
    texture: 'coils',
    back: [
      createSection(
        '-60,74 -80,20 -84,-40 -64,-94 0,-118 64,-94 84,-40 80,20 60,74',
        '-66,84 -128,38 -146,-52 -102,-140 0,-177 102,-140 146,-52 128,38 66,84',
      ),
    ],
    front: [
      createSection(
        '-90,0 -82,-42 -56,-86 0,-101 56,-86 82,-42 90,0',
        '-95,-6 -100,-56 -72,-112 0,-134 72,-112 100,-56 95,-6',
      ),
    ],
  },
  'box-braids': {
    texture: 'braids',
    nape: LONG_NAPE,
    front: createSectionPair(
      '0,-103 38,-91 72,-52 89,8 88,80 78,150 72,215 72,285',
      '0,-140 54,-135 99,-90 118,-12 125,68 130,145 134,212 134,280',
    ),
    parting: CENTER_PARTING,
  },
};
