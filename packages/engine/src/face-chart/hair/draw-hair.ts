import { mixColors } from '../../color/color';
import type { Point } from '../../schemas/primitives';
import { createCurvePath, createTaperedPath, joinCurves, mirrorPoint, type Curve } from '../curves';
import { createHeadPath } from '../features/head';
import type { FaceGeometry } from '../geometry';
import { mergeNodes } from '../merge-nodes';
import { clipNodes, fillPath, strokeSoftPath, type SceneNode } from '../scene';
import { adjustColor, type FaceTones } from '../tones';
import { drawBraidedSection } from './braided-texture';
import { drawCoilySection, drawRingletSection } from './curly-texture';
import { DESIGN_HEAD, HAIR_DESIGNS, type HairDesign } from './hair-designs';
import { drawHeadscarf } from './headscarf';
import { getStrand, type HairSection, type HairTones } from './section';
import { drawSmoothSection } from './smooth-texture';

export type ChartHairStyle = keyof typeof HAIR_DESIGNS | 'headscarf' | 'none';

/** Hair at three depths of the chart. */
export interface HairNodes {
  behindBody: SceneNode[];
  behindHead: SceneNode[];
  front: SceneNode[];
}

/** Drawn when the scan measured no hair color. */
const DEFAULT_HAIR_HEX = '#3B2B24';
const PARTING_WIDTHS = [1.8, 0.9, 0.5, 0];
const SEED_STEP = 31;
const MAX_HAIR_TOP_Y = -184;

const SECTION_RENDERERS: Record<
  HairDesign['texture'],
  (section: HairSection, tones: HairTones, seed: number) => SceneNode[]
> = {
  smooth: drawSmoothSection,
  ringlets: drawRingletSection,
  coils: drawCoilySection,
  braids: drawBraidedSection,
};

/** Stretches a design's curve vertically, so that its hairline and chin meet those of the face. */
function fitCurve(curve: Curve, geometry: FaceGeometry): Point[] {
  const { hairline, chinTip } = geometry.right.anchors;
  const { crownY, hairlineY, chinY } = DESIGN_HEAD;
  return curve.map(([x, y]) => {
    if (y >= 0) return [x, y + (chinTip[1] - chinY) * Math.min(y / chinY, 1)];
    // The offset fades out above the hairline, so that tall hair on a tall forehead stays in the view box.
    const offsetRatio = Math.min(y / hairlineY, 1, (MAX_HAIR_TOP_Y - y) / (MAX_HAIR_TOP_Y - crownY));
    return [x, y + (hairline[1] - hairlineY) * offsetRatio];
  });
}

function drawDesign(
  geometry: FaceGeometry,
  design: HairDesign,
  hairHex: string,
  faceTones: FaceTones,
): HairNodes {
  const tones = {
    base: hairHex,
    dark: adjustColor(hairHex, -14, 0.9),
    light: adjustColor(hairHex, 19, 1.15),
  };
  const fitSection = (section: HairSection): HairSection => ({
    ...section,
    innerEdge: fitCurve(section.innerEdge, geometry),
    outerEdge: fitCurve(section.outerEdge, geometry),
  });
  const drawSections = (sections: HairSection[]): SceneNode[] => {
    const drawings = sections.map((section, index) =>
      SECTION_RENDERERS[design.texture](section, tones, index * SEED_STEP),
    );
    // Two smooth sections meet only at the parting; further sections and other textures overlap.
    const isPartedPair = design.texture === 'smooth' && drawings.length === 2;
    return isPartedPair ? drawings.reduce(mergeNodes) : drawings.flat();
  };

  const frontSections = design.front.map(fitSection);
  const edgePath = frontSections
    .map((section) => createCurvePath(getStrand(section, 0, 0, 1 - section.tipRatio)))
    .join('');
  const nape = design.nape && fitCurve(design.nape, geometry);
  const parting = design.parting && fitCurve(design.parting, geometry);
  return {
    behindBody: nape
      ? [fillPath(joinCurves(nape, nape.map(mirrorPoint).reverse()), adjustColor(tones.dark, -4))]
      : [],
    behindHead: drawSections((design.back ?? []).map(fitSection)),
    front: [
      clipNodes(createHeadPath(geometry), strokeSoftPath(edgePath, faceTones.shadow, 14, 0.3)),
      ...drawSections(frontSections),
      ...(parting
        ? [
            fillPath(
              createTaperedPath(parting, PARTING_WIDTHS),
              mixColors(faceTones.skin, faceTones.shadow, 0.6),
              0.8,
            ),
          ]
        : []),
    ],
  };
}

export function drawHair(
  geometry: FaceGeometry,
  style: ChartHairStyle,
  hairHex: string | null,
  faceTones: FaceTones,
): HairNodes {
  if (style === 'none') return { behindBody: [], behindHead: [], front: [] };
  if (style === 'headscarf') return drawHeadscarf((curve) => fitCurve(curve, geometry));
  return drawDesign(geometry, HAIR_DESIGNS[style], hairHex ?? DEFAULT_HAIR_HEX, faceTones);
}
