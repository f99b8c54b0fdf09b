import { getDistance, interpolatePoint, mirrorPoint } from '@tonelle/engine/face-chart/curves';
import type { Point } from '@tonelle/engine/schemas/primitives';
import { clampUnit, smoothstep } from '../materials/math';
import type { Shot } from './storyboard';
import type { Stroke } from './strokes';

const APPROACH_SECONDS = 0.25;
const MIN_TRAVEL_SECONDS = 0.22;
const TRAVEL_UNITS_PER_SECOND = 320;

export interface ToolPose {
  point: Point;
  /** 0 on the skin, 1 fully raised. */
  lift: number;
  opacity: number;
  isMirrored: boolean;
}

interface Segment {
  seconds: number;
  getPose: (progress: number) => ToolPose;
}

function createPose(point: Point, lift: number, opacity = 1): ToolPose {
  return { point, lift, opacity, isMirrored: false };
}

function mirrorPose(pose: ToolPose): ToolPose {
  return { ...pose, point: mirrorPoint(pose.point), isMirrored: true };
}

/** Returns the raised movement from `start` to `end`, or the tool's exit when `end` is undefined. */
function createTravel(start: Point, end: Point | undefined): Segment {
  if (end === undefined) {
    return { seconds: APPROACH_SECONDS, getPose: (progress) => createPose(start, progress, 1 - progress) };
  }
  return {
    seconds: MIN_TRAVEL_SECONDS + getDistance(start, end) / TRAVEL_UNITS_PER_SECOND,
    getPose: (progress) =>
      createPose(interpolatePoint(start, end, smoothstep(0, 1, progress)), Math.sin(progress * Math.PI)),
  };
}

function listSegments(strokes: readonly Stroke[]): Segment[] {
  return strokes.flatMap(({ getPoint, seconds }, index) => {
    const entry: Segment = {
      seconds: APPROACH_SECONDS,
      getPose: (progress) => createPose(getPoint(0), 1 - progress, progress),
    };
    const contact: Segment = { seconds, getPose: (progress) => createPose(getPoint(progress), 0) };
    const travel = createTravel(getPoint(1), strokes[index + 1]?.getPoint(0));
    return index === 0 ? [entry, contact, travel] : [contact, travel];
  });
}

function getPoseAt(strokes: readonly Stroke[], progress: number): ToolPose {
  const segments = listSegments(strokes);
  let remainingSeconds = progress * segments.reduce((sum, segment) => sum + segment.seconds, 0);
  for (const [index, segment] of segments.entries()) {
    if (remainingSeconds <= segment.seconds || index === segments.length - 1) {
      return segment.getPose(clampUnit(remainingSeconds / segment.seconds));
    }
    remainingSeconds -= segment.seconds;
  }
  throw new RangeError('strokes must contain at least one stroke, received 0');
}

/** Returns the pose of each visible tool at `progress`, 0-1, through the shot's strokes. */
export function listToolPoses({ strokes, mirror }: Shot, progress: number): ToolPose[] {
  if (mirror === 'sequential') {
    return [
      progress < 0.5 ? getPoseAt(strokes, progress * 2) : mirrorPose(getPoseAt(strokes, progress * 2 - 1)),
    ];
  }
  const pose = getPoseAt(strokes, progress);
  return mirror === 'simultaneous' ? [mirrorPose(pose), pose] : [pose];
}
