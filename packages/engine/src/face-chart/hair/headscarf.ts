import {
  createEllipse,
  createPointedPath,
  createRange,
  getCurvePoint,
  getNoise,
  joinCurves,
  type Curve,
} from '../curves';
import { parsePoints } from '../point-list';
import { fillPath, fillSoftEllipse, type SceneNode } from '../scene';
import type { HairNodes } from './draw-hair';
import { getStrand, type HairSection } from './section';

const FABRIC_TONES = { base: '#A8927C', dark: '#6F5B49', light: '#D2C0AB' };
const FOLD_COUNT = 4;

/** The inner and outer edge of each band of fabric. */
const NECK_BAND = ['-84,20 -66,80 0,110 66,80 84,20', '-110,20 -104,168 0,232 108,160 110,20'] as const;
const LEFT_BAND = [
  '24,-94 -28,-84 -70,-44 -85,16 -84,72',
  '24,-138 -42,-136 -97,-84 -111,0 -108,76',
] as const;
const RIGHT_BAND = ['-30,-104 26,-84 70,-44 85,16 84,72', '-30,-138 42,-136 97,-84 111,0 108,76'] as const;

function drawBand(band: HairSection): SceneNode[] {
  const createFoldsPath = (offset: number, width: number): string =>
    createRange(FOLD_COUNT, 0.06, 0.82)
      .map((across, index) =>
        createPointedPath(
          getStrand(band, across + offset, 0.25 * getNoise(index, 1), 1 - 0.2 * getNoise(index, 2)),
          width,
        ),
      )
      .join('');
  return [
    fillPath(joinCurves(getStrand(band, 0), getStrand(band, 1, 1, 0)), FABRIC_TONES.base),
    fillPath(createFoldsPath(0, 2.6), FABRIC_TONES.dark, 0.35),
    fillPath(createFoldsPath(0.08, 5), FABRIC_TONES.light, 0.3),
  ];
}

/** `fitCurve` stretches a curve from the design head to the face. */
export function drawHeadscarf(fitCurve: (curve: Curve) => Curve): HairNodes {
  const createBand = ([innerEdge, outerEdge]: readonly [string, string]): HairSection => ({
    innerEdge: fitCurve(parsePoints(innerEdge)),
    outerEdge: fitCurve(parsePoints(outerEdge)),
    tipRatio: 0,
  });
  const neckBand = createBand(NECK_BAND);
  const chinShadow = createEllipse(getCurvePoint(neckBand.innerEdge, 0.5), 104, 72);
  return {
    behindBody: [],
    behindHead: [...drawBand(neckBand), fillSoftEllipse(chinShadow, FABRIC_TONES.dark, 0.7, 'dense')],
    front: [LEFT_BAND, RIGHT_BAND].map(createBand).flatMap(drawBand),
  };
}
