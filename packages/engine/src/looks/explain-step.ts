import type { LookStep, Technique } from '../schemas/look-template';
import type { Shade } from './palette-shades';
import { EYE_SHAPE_ADVICE, FACE_SHAPE_ADVICE } from './shape-advice';
import { CONCERN_ADVICE, SKIN_TYPE_ADVICE } from './skin-advice';
import type { Wearer } from './wearer';

const SHADE_REASONS: Record<Shade['source'], string> = {
  palette: 'This shade comes from your palette, so it sits in harmony with your skin, hair and eyes.',
  deepened: 'This is a richer version of a shade in your palette, so it shows true on your skin.',
  coloring: 'This shade is chosen for the depth of your skin, so it looks like part of you.',
};

/** These techniques are placed alike on every face, so advice by shape would contradict the drawing. */
const FIXED_PLACEMENT_TECHNIQUES: readonly Technique[] = ['freckled', 'draped', 'dotted', 'halo', 'floating'];

function getMainReason({ zone, technique }: LookStep, shade: Shade, wearer: Wearer): string {
  if (FIXED_PLACEMENT_TECHNIQUES.includes(technique)) return SHADE_REASONS[shade.source];
  const eyeAdvice = EYE_SHAPE_ADVICE[wearer.eyeShape];
  switch (zone) {
    case 'base':
      return SKIN_TYPE_ADVICE[wearer.skinType].base;
    case 'blush':
    case 'contour':
    case 'highlight':
    case 'brows':
      return FACE_SHAPE_ADVICE[wearer.faceShape][zone].text;
    case 'lids':
      return eyeAdvice.shadow;
    case 'liner':
      return eyeAdvice.liner.text;
    case 'crease':
    case 'lashes':
      return eyeAdvice[zone];
    default:
      return SHADE_REASONS[shade.source];
  }
}

/** Returns why the step suits this face, with a tip for each concern that bears on its zone. */
export function explainStep(step: LookStep, shade: Shade, wearer: Wearer): string {
  const tips = wearer.concerns
    .map(({ type }) => CONCERN_ADVICE[type])
    .filter(({ zone }) => zone === step.zone)
    .map(({ tip }) => tip);
  return [getMainReason(step, shade, wearer), ...tips].join(' ');
}
