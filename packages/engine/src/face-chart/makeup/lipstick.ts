import {
  createCrescentPath,
  createCurvePath,
  createEllipse,
  getCurvePoint,
  getDistance,
  joinCurves,
  reverseCurve,
  translatePoint,
} from '../curves';
import { createMouthPath, getLipSeam } from '../features/lips';
import { getFullCurve, type FaceGeometry } from '../geometry';
import { clipNodes, fillPath, fillSoftEllipse, strokePath, strokeSoftPath, type SceneNode } from '../scene';
import { adjustColor } from '../tones';
import type { MakeupLayer, MakeupSurface } from './layer';

/** Leaves out the gap between parted lips, so that teeth in a photo stay unpainted. */
function createSeparateLipsPath(geometry: FaceGeometry): string {
  return (
    joinCurves(
      getFullCurve(geometry, 'upperLipTop'),
      reverseCurve(getFullCurve(geometry, 'upperLipBottom')),
    ) +
    joinCurves(getFullCurve(geometry, 'lowerLipTop'), reverseCurve(getFullCurve(geometry, 'lowerLipBottom')))
  );
}

function paintGloss(geometry: FaceGeometry, opacity: number): SceneNode[] {
  const { lowerLip, cupidsBow } = geometry.right.anchors;
  const reflectionPath =
    createCrescentPath(translatePoint(lowerLip, -13, -1.5), translatePoint(lowerLip, 1, -0.5), -0.5, 1.7) +
    createCrescentPath(translatePoint(lowerLip, 3, -0.5), translatePoint(lowerLip, 11, -1.5), -0.3, 1.2);
  return [
    fillSoftEllipse(createEllipse(lowerLip, 18, 5), '#FFFFFF', opacity * 0.4),
    fillSoftEllipse(createEllipse(translatePoint(cupidsBow, -8, 3), 7, 2), '#FFFFFF', opacity * 0.5),
    fillPath(reflectionPath, '#FFFFFF', opacity ** 2 * 0.85),
  ];
}

export function paintLipstick(
  { geometry, eyeState }: MakeupSurface,
  layer: MakeupLayer,
  opacity: number,
): SceneNode[] {
  const { hex, technique } = layer;
  const isPhoto = eyeState === 'photo';
  const path = isPhoto ? createSeparateLipsPath(geometry) : createMouthPath(geometry);
  const seam = getLipSeam(geometry);
  const center = translatePoint(getCurvePoint(seam, 0.5), 0, 1);
  const mouthWidth = getDistance(getCurvePoint(seam, 0), getCurvePoint(seam, 1));

  if (technique === 'blotted') {
    const stain = fillSoftEllipse(createEllipse(center, mouthWidth * 0.5, 17), hex, opacity * 0.9, 'dense');
    return [fillPath(path, hex, opacity * 0.25), clipNodes(path, [stain])];
  }
  const outline = createMouthPath(geometry);
  const edgeNodes = isPhoto
    ? strokeSoftPath(outline, hex, 4, opacity * 0.6)
    : [strokePath(outline, hex, 1.4, opacity * 0.3)];
  const nodes: SceneNode[] = [...edgeNodes, fillPath(path, hex, opacity)];
  if (technique === 'ombre') {
    nodes.push(
      clipNodes(path, [
        ...strokeSoftPath(outline, adjustColor(hex, -16), 9, opacity * 0.8),
        fillSoftEllipse(
          createEllipse(center, mouthWidth * 0.33, 12),
          adjustColor(hex, 20, 1.1),
          opacity * 0.9,
        ),
      ]),
    );
  }
  // A translucent fill flattens the photo's own shadow between the lips.
  if (isPhoto)
    nodes.push(
      clipNodes(path, strokeSoftPath(createCurvePath(seam), adjustColor(hex, -30), 8, opacity * 0.6)),
    );
  if (technique === 'glossy' || layer.finish === 'shimmer') nodes.push(...paintGloss(geometry, opacity));
  return nodes;
}
