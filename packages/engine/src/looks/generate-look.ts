import { convertHexToLch, convertLchToHex, mixColors } from '../color/color';
import type { MakeupLayer } from '../face-chart/makeup/layer';
import { createFaceTones, stylizeColoring } from '../face-chart/tones';
import { sortConcerns } from '../profile/concerns';
import { INTENSITIES, type LookStep, type LookTemplate, type LookZone } from '../schemas/look-template';
import type { ColorCategory, LookCategory } from '../schemas/vocabulary';
import { computeChecksum } from '../text/checksum';
import { explainStep } from './explain-step';
import type { Shade } from './palette-shades';
import { selectShade } from './select-shade';
import { CONCERN_ADVICE, SKIN_TYPE_ADVICE } from './skin-advice';
import type { Wearer } from './wearer';
import { getWornColor } from './worn-color';

export interface GeneratedStep extends LookStep {
  shade: Shade;
  productCategory: ColorCategory;
  /** Why the step suits this face. */
  reason: string;
}

export interface GeneratedLook {
  steps: GeneratedStep[];
  /** One for each step, in the same order. */
  layers: MakeupLayer[];
  /** What to do before the first step and after the last. */
  preparation: string;
  setting: string;
  /** A pale tint of the look's leading shade, to draw the chart on. */
  backdropHex: string;
}

const PRODUCT_CATEGORY_BY_ZONE: Record<LookZone, ColorCategory> = {
  base: 'foundation',
  under_eyes: 'concealer',
  contour: 'contour',
  blush: 'blush',
  highlight: 'highlighter',
  brows: 'brow',
  lids: 'eyeshadow',
  crease: 'eyeshadow',
  inner_corners: 'eyeshadow',
  lower_lash_line: 'eyeshadow',
  liner: 'eyeliner',
  lashes: 'mascara',
  lips: 'lipstick',
};

const BACKDROP_TINTS: Record<LookCategory, { l: number; c: number }> = {
  natural: { l: 92, c: 7 },
  date_night: { l: 74, c: 19 },
  creative: { l: 79, c: 18 },
};
const BACKDROP_IVORY_HEX = '#EDE0CD';
const DEFAULT_BACKDROP_HUE = 75;
/** More layers of primer and corrector than this would pill. */
const MAX_PREPARED_CONCERN_COUNT = 2;

function getProminence({ colorRole, intensity }: LookStep): number {
  return INTENSITIES.indexOf(intensity) + (colorRole === 'accent' ? INTENSITIES.length : 0);
}

function selectBackdrop(category: LookCategory, steps: GeneratedStep[]): string {
  const [leadingStep] = steps
    .filter(({ shade }) => shade.source !== 'coloring')
    .sort((first, second) => getProminence(second) - getProminence(first));
  const h = leadingStep ? convertHexToLch(leadingStep.shade.hex).h : DEFAULT_BACKDROP_HUE;
  return mixColors(convertLchToHex({ ...BACKDROP_TINTS[category], h }), BACKDROP_IVORY_HEX, 0.45);
}

/** Personalizes a template. The face chart places its layers by the wearer's face and eye shape. */
export function generateLook(
  template: Pick<LookTemplate, 'id' | 'category' | 'steps'>,
  wearer: Wearer,
): GeneratedLook {
  const tones = createFaceTones(stylizeColoring(wearer.coloring));
  const context = {
    palette: wearer.palette,
    skinHex: tones.skin,
    browHex: tones.brow,
    variant: computeChecksum(template.id),
  };
  const skinAdvice = SKIN_TYPE_ADVICE[wearer.skinType];
  const mainConcerns = sortConcerns(wearer.concerns).slice(0, MAX_PREPARED_CONCERN_COUNT);
  const steps = template.steps.map((step): GeneratedStep => {
    const shade = selectShade(step.zone, step.colorRole, context);
    return {
      ...step,
      shade,
      productCategory: PRODUCT_CATEGORY_BY_ZONE[step.zone],
      reason: explainStep(step, shade, wearer),
    };
  });
  return {
    steps,
    layers: steps.map((step) => ({
      zone: step.zone,
      technique: step.technique,
      intensity: step.intensity,
      hex: getWornColor(step, step.shade.hex, tones),
      finish: step.colorRole === 'metallic' ? 'shimmer' : skinAdvice.finish,
    })),
    preparation: [
      skinAdvice.preparation,
      ...mainConcerns.map(({ type }) => CONCERN_ADVICE[type].preparation),
    ].join(' '),
    setting: skinAdvice.setting,
    backdropHex: selectBackdrop(template.category, steps),
  };
}
