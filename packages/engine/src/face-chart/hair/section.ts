import type { Point } from '../../schemas/primitives';
import {
  createRange,
  getCurvePoint,
  getDirection,
  getDistance,
  getPoint,
  getPolylineLength,
  interpolatePoint,
  sampleCurve,
  type Curve,
} from '../curves';

/** A section of hair between two edges, both running from root to tip. */
export interface HairSection {
  /** The edge nearer to the face. */
  innerEdge: Curve;
  outerEdge: Curve;
  /** The share of the length over which the end separates into points; 0 is a blunt cut. */
  tipRatio: number;
}

export interface HairTones {
  base: string;
  dark: string;
  light: string;
}

const POLYLINE_VERTEX_COUNT = 36;

/** `across` is 0 on the inner edge and 1 on the outer; `along` is 0 at the root and 1 at the tip. */
export function getSectionPoint(section: HairSection, across: number, along: number): Point {
  return interpolatePoint(
    getCurvePoint(section.innerEdge, along),
    getCurvePoint(section.outerEdge, along),
    across,
  );
}

/** Returns the strand at `across`, with enough points to follow the section's edges. */
export function getStrand(section: HairSection, across: number, start = 0, end = 1): Point[] {
  const pointCount = Math.max(3, Math.ceil(Math.abs(end - start) * section.innerEdge.length * 2));
  return createRange(pointCount, start, end).map((along) => getSectionPoint(section, across, along));
}

export function measureSection(section: HairSection): { length: number; width: number } {
  const widths = createRange(5, 0.1, 0.9).map((along) =>
    getDistance(getSectionPoint(section, 0, along), getSectionPoint(section, 1, along)),
  );
  return { length: getPolylineLength(getStrand(section, 0.5)), width: Math.max(...widths) };
}

/** Returns points along `strand` that lie `spacing` apart, each with the strand's direction there. */
export function sampleEvenly(strand: Curve, spacing: number): { point: Point; direction: number }[] {
  const vertices = sampleCurve(strand, POLYLINE_VERTEX_COUNT);
  const samples = [];
  let offset = 0;
  for (const [index, end] of vertices.slice(1).entries()) {
    const start = getPoint(vertices, index);
    const length = getDistance(start, end);
    for (; offset < length; offset += spacing) {
      samples.push({
        point: interpolatePoint(start, end, offset / length),
        direction: getDirection(start, end),
      });
    }
    offset -= length;
  }
  return samples;
}
