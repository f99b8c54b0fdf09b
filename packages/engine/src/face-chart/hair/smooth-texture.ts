import type { Point } from '../../schemas/primitives';
import {
  createEllipse,
  createPointedPath,
  createRange,
  formatPoint,
  getCurveDirection,
  getCurvePoint,
  getDistance,
  getNoise,
  interpolatePoint,
  joinCurves,
  type Curve,
} from '../curves';
import { clipNodes, fillPath, fillSoftEllipse, strokePath, type SceneNode } from '../scene';
import { getSectionPoint, getStrand, measureSection, type HairSection, type HairTones } from './section';

const STRAND_SPACING = 3.4;
const CROSS_SECTION_SPACING = 12;
const MIN_CROSS_SECTION_COUNT = 10;
const TIP_WIDTH = 7.5;
/** A section reflects the light once in this length. */
const SHEEN_INTERVAL = 170;

function createSectionPath(section: HairSection, width: number, seed: number): string {
  const { tipRatio } = section;
  const tipCount = Math.max(2, Math.round(width / TIP_WIDTH));
  const getNotchPosition = (index: number): number => 1 - tipRatio * (0.45 + 0.55 * getNoise(index, seed));
  const tipEdges = Array.from({ length: tipCount }, (_, index): Curve[] => {
    const tipPosition = 1 - tipRatio * 0.3 * getNoise(index, seed + 1);
    const createTipEdge = (notchIndex: number): Curve => {
      const notchPosition = getNotchPosition(notchIndex);
      return [
        getSectionPoint(section, notchIndex / tipCount, notchPosition),
        getSectionPoint(
          section,
          (notchIndex * 0.7 + (index + 0.5) * 0.3) / tipCount,
          (notchPosition + tipPosition) / 2,
        ),
        getSectionPoint(section, (index + 0.5) / tipCount, tipPosition),
      ];
    };
    return [createTipEdge(index), [...createTipEdge(index + 1)].reverse()];
  });
  return joinCurves(
    getStrand(section, 0, 0, getNotchPosition(0)),
    ...tipEdges.flat(),
    getStrand(section, 1, getNotchPosition(tipCount), 0),
  );
}

interface StrandOptions {
  count: number;
  /** The position along the section around which the strands are centered, and how far they stray from it. */
  center: number;
  scatter: number;
  halfLength: number;
  maxWidth: number;
  seed: number;
}

/** A line across a section, from its inner edge to its outer edge. */
interface CrossSection {
  along: number;
  inner: Point;
  outer: Point;
  width: number;
}

function listCrossSections(section: HairSection, length: number): CrossSection[] {
  const count = Math.max(MIN_CROSS_SECTION_COUNT, Math.ceil(length / CROSS_SECTION_SPACING));
  return createRange(count).map((along) => {
    const inner = getCurvePoint(section.innerEdge, along);
    const outer = getCurvePoint(section.outerEdge, along);
    return { along, inner, outer, width: getDistance(inner, outer) };
  });
}

/** A chart has hundreds of strands, so each is a polygon on shared cross sections instead of a spline. */
function createStrandPath(crossSections: CrossSection[], across: number, strandWidth: number): string {
  if (crossSections.length < 3) return '';
  const formatEdge = (sign: number): string[] =>
    crossSections.map(({ inner, outer, width }, index) => {
      const taper = Math.sin((Math.PI * index) / (crossSections.length - 1));
      return formatPoint(interpolatePoint(inner, outer, across + (sign * strandWidth * taper) / (2 * width)));
    });
  return `M${[...formatEdge(1), ...formatEdge(-1).slice(1, -1).reverse()].join('L')}Z`;
}

function createStrandsPath(crossSections: CrossSection[], options: StrandOptions): string {
  const { count, center, scatter, halfLength, maxWidth, seed } = options;
  return Array.from({ length: count }, (_, index) => {
    const middle = center + scatter * (2 * getNoise(index, seed + 1) - 1);
    const reach = halfLength * (0.5 + getNoise(index, seed + 2));
    return createStrandPath(
      crossSections.filter(({ along }) => Math.abs(along - middle) <= reach),
      (index + getNoise(index, seed)) / count,
      maxWidth * (0.3 + 0.7 * getNoise(index, seed + 3)),
    );
  }).join('');
}

/** Draws straight or wavy hair: a solid section with darker and lighter strands and bands of sheen. */
export function drawSmoothSection(section: HairSection, tones: HairTones, seed: number): SceneNode[] {
  const { length, width } = measureSection(section);
  const path = createSectionPath(section, width, seed);
  const crossSections = listCrossSections(section, length);
  const count = Math.ceil(width / STRAND_SPACING);
  const longStrands = { count, center: 0.5, scatter: 0.4, halfLength: 0.36 };
  const sheenCount = Math.max(1, Math.round(length / SHEEN_INTERVAL));
  const sheenPositions = sheenCount === 1 ? [0.4] : createRange(sheenCount, 0.22, 0.74);
  const sheenStrandsPath = sheenPositions
    .map((center, index) =>
      createStrandsPath(crossSections, {
        count,
        center,
        scatter: 12 / length,
        halfLength: 32 / length,
        maxWidth: 1.2,
        seed: seed + 20 + index,
      }),
    )
    .join('');
  const sheenGlows = sheenPositions.map((along) => {
    const direction = Math.round(getCurveDirection(getStrand(section, 0.5), along));
    const glow = createEllipse(
      getSectionPoint(section, 0.55, along),
      Math.min(length * 0.25, 46),
      width * 0.8,
      direction,
    );
    return fillSoftEllipse(glow, tones.light, 0.5);
  });
  return [
    strokePath(path, tones.dark, 1, 0.55),
    fillPath(path, tones.base),
    clipNodes(path, [
      ...sheenGlows,
      fillPath(createPointedPath(getStrand(section, 0), 12), tones.dark, 0.35),
      fillPath(createStrandsPath(crossSections, { ...longStrands, maxWidth: 2.4, seed }), tones.dark, 0.55),
      fillPath(
        createStrandsPath(crossSections, { ...longStrands, maxWidth: 0.9, seed: seed + 10 }),
        tones.light,
        0.4,
      ),
      fillPath(sheenStrandsPath, tones.light, 0.6),
    ]),
  ];
}
