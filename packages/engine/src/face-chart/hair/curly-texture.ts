import {
  createCrescentPath,
  createEllipse,
  createEllipsePath,
  createRange,
  getNoise,
  joinCurves,
  projectPoint,
} from '../curves';
import { clipNodes, fillPath, fillSoftEllipse, type SceneNode } from '../scene';
import {
  getSectionPoint,
  getStrand,
  sampleEvenly,
  measureSection,
  type HairSection,
  type HairTones,
} from './section';

interface CurlPattern {
  radius: number;
  /** The largest angle between a curl and its strand, in degrees. */
  maxTilt: number;
  rowSpacing: number;
  curlSpacing: number;
}

const RINGLETS: CurlPattern = { radius: 8.5, maxTilt: 28, rowSpacing: 11, curlSpacing: 11 };
const COILS: CurlPattern = { radius: 4.6, maxTilt: 180, rowSpacing: 8, curlSpacing: 8.5 };

/** Returns overlapping circles along the section's edges, which break up its outline. */
function createEdgeCurlsPath(section: HairSection, radius: number, seed: number): string {
  const edges = [
    { curve: getStrand(section, 0), edgeRadius: radius * 0.62 },
    { curve: getStrand(section, 1), edgeRadius: radius * 1.2 },
    { curve: [getSectionPoint(section, 0, 1), getSectionPoint(section, 1, 1)], edgeRadius: radius },
  ];
  return edges
    .flatMap(({ curve, edgeRadius }) =>
      sampleEvenly(curve, edgeRadius * 1.3).map(({ point }, index) =>
        createEllipsePath(point, edgeRadius * (0.7 + 0.5 * getNoise(index, seed))),
      ),
    )
    .join('');
}

/** Returns crescents that bend left and right in turn along each strand. */
function createCurlsPath(
  section: HairSection,
  pattern: CurlPattern,
  widthRatio: number,
  seed: number,
): string {
  const { radius, maxTilt, rowSpacing, curlSpacing } = pattern;
  const rowCount = Math.ceil(measureSection(section).width / rowSpacing);
  return createRange(rowCount, 0.08, 1)
    .flatMap((across, rowIndex) => {
      const strand = getStrand(section, across);
      return sampleEvenly(strand, curlSpacing).map((sample, index) => {
        const getJitter = (channel: number): number => getNoise(index + rowIndex * 53, seed + channel);
        const center = projectPoint(sample.point, 360 * getJitter(0), 2.5 * getJitter(1));
        const direction = sample.direction + maxTilt * (2 * getJitter(2) - 1);
        const size = radius * (0.6 + 0.45 * getJitter(3));
        const bulge = size * (index % 2 === 0 ? 0.6 : -0.6);
        return createCrescentPath(
          projectPoint(center, direction, -size),
          projectPoint(center, direction, size),
          bulge,
          size * widthRatio,
        );
      });
    })
    .join('');
}

function drawCurledSection(
  section: HairSection,
  tones: HairTones,
  pattern: CurlPattern,
  seed: number,
): SceneNode[] {
  const path = joinCurves(getStrand(section, 0), getStrand(section, 1, 1, 0));
  const { width } = measureSection(section);
  const glows = [0.3, 0.68].map((along) =>
    fillSoftEllipse(
      createEllipse(getSectionPoint(section, 0.5, along), width * 0.62, width * 0.62),
      tones.light,
      0.26,
    ),
  );
  return [
    fillPath(createEdgeCurlsPath(section, pattern.radius, seed), tones.base),
    fillPath(path, tones.base),
    clipNodes(path, glows),
    fillPath(createCurlsPath(section, pattern, 0.4, seed), tones.dark, 0.75),
    fillPath(createCurlsPath(section, pattern, 0.26, seed + 10), tones.light, 0.6),
  ];
}

export function drawRingletSection(section: HairSection, tones: HairTones, seed: number): SceneNode[] {
  return drawCurledSection(section, tones, RINGLETS, seed);
}

export function drawCoilySection(section: HairSection, tones: HairTones, seed: number): SceneNode[] {
  return drawCurledSection(section, tones, COILS, seed);
}
