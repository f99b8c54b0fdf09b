import type { MakeupLayer } from '../face-chart/makeup/layer';
import type { LookStep } from '../schemas/look-template';
import { generateLook } from './generate-look';
import { EYE_SHAPE_ADVICE, FACE_SHAPE_ADVICE, type Advice } from './shape-advice';
import type { Wearer } from './wearer';

export const GUIDE_ZONES = ['blush', 'contour', 'highlight', 'brows', 'liner'] as const;
export type GuideZone = (typeof GUIDE_ZONES)[number];

const GUIDE_STYLES: Record<GuideZone, Pick<LookStep, 'technique' | 'colorRole' | 'intensity'>> = {
  blush: { technique: 'classic', colorRole: 'rich', intensity: 'medium' },
  contour: { technique: 'classic', colorRole: 'natural', intensity: 'bold' },
  highlight: { technique: 'classic', colorRole: 'natural', intensity: 'bold' },
  brows: { technique: 'classic', colorRole: 'natural', intensity: 'bold' },
  liner: { technique: 'winged', colorRole: 'deep', intensity: 'medium' },
};

/** Returns the placement advice for one zone, with the layers that illustrate it on the wearer's chart. */
export function createGuideTopic(zone: GuideZone, wearer: Wearer): Advice & { layers: MakeupLayer[] } {
  const advice =
    zone === 'liner' ? EYE_SHAPE_ADVICE[wearer.eyeShape].liner : FACE_SHAPE_ADVICE[wearer.faceShape][zone];
  const step = { ...advice, ...GUIDE_STYLES[zone], zone, imageKey: null };
  const { layers } = generateLook({ id: 'face-guide', category: 'natural', steps: [step] }, wearer);
  return { ...advice, layers };
}
