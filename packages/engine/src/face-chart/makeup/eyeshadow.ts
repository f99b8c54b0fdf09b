import type { EyeShape } from '../../schemas/vocabulary';
import {
  createEllipse,
  createEllipsePath,
  getCurvePoint,
  getDistance,
  getNoise,
  interpolatePoint,
  joinCurves,
  projectPoint,
  sampleCurve,
  translatePoint,
  type Ellipse,
} from '../curves';
import { bendCurve, type EyeGeometry } from '../features/eye-geometry';
import { clipNodes, fillPath, fillSoftEllipse, type SceneNode } from '../scene';
import { adjustColor } from '../tones';
import type { MakeupLayer, ZoneTarget } from './layer';

/** How far shadow is carried above the crease, so that it shows when the eye is open. */
const SHADOW_LIFTS: Record<EyeShape, number> = {
  almond: 0,
  round: -0.5,
  upturned: 0,
  downturned: 1,
  hooded: 3,
  monolid: 2,
};
const GLITTER_COUNT = 18;

/** Returns the area that a shadow covers before it is blended. */
export function getEyeshadowEllipse(
  eye: EyeGeometry,
  { zone, technique }: ZoneTarget,
  eyeShape: EyeShape,
): Ellipse {
  const halfWidth = getDistance(eye.innerCorner, eye.outerCorner) / 2;
  const top = translatePoint(getCurvePoint(eye.crease, 0.5), 0, -SHADOW_LIFTS[eyeShape]);
  const lashCenter = getCurvePoint(eye.lashLine, 0.5);
  const lidCenter = interpolatePoint(lashCenter, top, eye.isClosed ? 0.45 : 0.1);
  const lidRadius = lidCenter[1] - top[1] + 2;

  if (zone === 'inner_corners') return createEllipse(translatePoint(eye.innerCorner, -1, -0.5), 5.5, 5.5);
  if (zone === 'crease') return createEllipse(translatePoint(top, 5, 0.5), halfWidth, 5, 7);
  if (zone === 'lower_lash_line') {
    const center = translatePoint(getCurvePoint(eye.lowerLashLine, 0.55), 0, eye.isClosed ? 2 : 0);
    return createEllipse(center, halfWidth * 0.95, 5, -6);
  }
  if (technique === 'halo') return createEllipse(lidCenter, 10, lidRadius * 0.9);
  if (technique === 'smoky')
    return createEllipse(translatePoint(lidCenter, 3, 0.5), halfWidth + 5, lidRadius + 0.5, -9);
  return createEllipse(translatePoint(lidCenter, 1, 0), halfWidth + 3, lidRadius, -4);
}

/** Returns the region above the lash line and its extension toward the tail of the brow. */
function createUpperLidPath({ lashLine, innerCorner, outerCorner }: EyeGeometry): string {
  return joinCurves(
    lashLine,
    [translatePoint(outerCorner, 30, -12), translatePoint(outerCorner, 30, -45)],
    [translatePoint(innerCorner, -16, -45), translatePoint(innerCorner, -16, -2)],
  );
}

function paintShimmer({ center, radiusX, radiusY }: Ellipse, hex: string, opacity: number): SceneNode[] {
  const glitterPath = Array.from({ length: GLITTER_COUNT }, (_, index) => {
    const [unitX, unitY] = projectPoint(
      [0, 0],
      360 * getNoise(index, 7),
      0.75 * Math.sqrt(getNoise(index, 8)),
    );
    return createEllipsePath(
      translatePoint(center, unitX * radiusX, unitY * radiusY),
      0.25 + 0.25 * getNoise(index, 9),
    );
  }).join('');
  return [
    fillSoftEllipse(
      createEllipse(center, radiusX * 0.6, radiusY),
      adjustColor(hex, 16, 0.85),
      opacity * 0.75,
    ),
    fillPath(glitterPath, adjustColor(hex, 34, 0.5), opacity),
  ];
}

/** Paints the lid, the crease, the inner corner or the lower lash line. */
export function paintEyeshadow(
  eye: EyeGeometry,
  eyeShape: EyeShape,
  layer: MakeupLayer,
  opacity: number,
): SceneNode[] {
  const { zone, technique, hex } = layer;
  if (technique === 'dotted') {
    const dotCenters = sampleCurve(bendCurve(eye.lowerLashLine, 0, eye.isClosed ? 11 : 6), 4, 0.3, 0.95);
    return [
      fillPath(
        dotCenters.map((center) => createEllipsePath(center, 1.6)).join(''),
        hex,
        Math.min(opacity * 1.8, 1),
      ),
    ];
  }

  const area = getEyeshadowEllipse(eye, layer, eyeShape);
  const blendedArea = { ...area, radiusX: area.radiusX * 1.35, radiusY: area.radiusY * 1.6 };
  const nodes: SceneNode[] = [
    fillSoftEllipse(
      blendedArea,
      hex,
      opacity,
      zone === 'crease' || zone === 'inner_corners' ? 'diffuse' : 'dense',
    ),
  ];
  if (zone === 'crease') {
    nodes.push(
      fillSoftEllipse(createEllipse(translatePoint(eye.outerCorner, -2, -5), 15, 11, -35), hex, opacity),
    );
  }
  if (technique === 'winged') {
    const wing = createEllipse(translatePoint(eye.outerCorner, -5, -4), 29, 13, -20);
    nodes.push(fillSoftEllipse(wing, hex, opacity, 'dense'));
  }
  if (layer.finish === 'shimmer') nodes.push(...paintShimmer(area, hex, opacity));
  if (zone === 'inner_corners' || zone === 'lower_lash_line') return nodes;

  const smoke = createEllipse(translatePoint(eye.center, 4, 0), area.radiusX * 1.45, 19, -10);
  return [
    ...(technique === 'smoky' ? [fillSoftEllipse(smoke, hex, opacity * 0.9)] : []),
    clipNodes(createUpperLidPath(eye), nodes),
  ];
}
