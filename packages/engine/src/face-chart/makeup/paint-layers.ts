import { clampValue } from '../../math/scalar';
import type { Intensity, LookZone } from '../../schemas/look-template';
import type { FaceHalf } from '../face-half';
import { drawBrow } from '../features/brows';
import { createEyeGeometry } from '../features/eye-geometry';
import { drawBothHalves } from '../geometry';
import type { SceneNode } from '../scene';
import { paintComplexion } from './complexion';
import { paintEyeshadow } from './eyeshadow';
import { getShapedBrow } from './face-placement';
import type { MakeupLayer, MakeupSurface } from './layer';
import { paintLiner, paintMascara } from './liner';
import { paintLipstick } from './lipstick';

/** Peak opacity on the chart. `photoScale` thins a layer until the photo's skin texture shows through. */
const ZONE_OPACITIES: Record<LookZone, Record<Intensity | 'photoScale', number>> = {
  base: { sheer: 0.2, medium: 0.3, bold: 0.4, photoScale: 0.25 },
  under_eyes: { sheer: 0.4, medium: 0.55, bold: 0.7, photoScale: 0.25 },
  contour: { sheer: 0.3, medium: 0.44, bold: 0.6, photoScale: 0.55 },
  blush: { sheer: 0.32, medium: 0.46, bold: 0.58, photoScale: 0.5 },
  highlight: { sheer: 0.34, medium: 0.48, bold: 0.62, photoScale: 0.42 },
  brows: { sheer: 0.4, medium: 0.65, bold: 0.9, photoScale: 0.3 },
  lids: { sheer: 0.45, medium: 0.72, bold: 0.92, photoScale: 0.55 },
  crease: { sheer: 0.4, medium: 0.62, bold: 0.82, photoScale: 0.55 },
  inner_corners: { sheer: 0.6, medium: 0.8, bold: 1, photoScale: 0.45 },
  lower_lash_line: { sheer: 0.4, medium: 0.62, bold: 0.85, photoScale: 0.55 },
  liner: { sheer: 0.8, medium: 0.95, bold: 1, photoScale: 0.68 },
  lashes: { sheer: 0.85, medium: 0.95, bold: 1, photoScale: 0.5 },
  lips: { sheer: 0.55, medium: 0.82, bold: 0.97, photoScale: 0.6 },
};

function paintHalf(half: FaceHalf, surface: MakeupSurface, layer: MakeupLayer, opacity: number): SceneNode[] {
  const eye = createEyeGeometry(half, surface.eyeState);
  switch (layer.zone) {
    case 'brows':
      return drawBrow(getShapedBrow(half, surface), layer.hex, opacity);
    case 'lids':
    case 'crease':
    case 'inner_corners':
    case 'lower_lash_line':
      return paintEyeshadow(eye, surface.eyeShape, layer, opacity);
    case 'liner':
      return paintLiner(eye, surface.eyeShape, layer, opacity);
    case 'lashes':
      return paintMascara(eye, layer, opacity);
    default:
      return paintComplexion(half, surface, layer, opacity);
  }
}

function paintLayer(surface: MakeupSurface, layer: MakeupLayer): SceneNode[] {
  const opacities = ZONE_OPACITIES[layer.zone];
  const surfaceScale = surface.eyeState === 'photo' ? opacities.photoScale : 1;
  const opacity = opacities[layer.intensity] * surfaceScale * clampValue(layer.progress ?? 1, 0, 1);
  if (opacity === 0) return [];
  if (layer.zone === 'lips') return paintLipstick(surface, layer, opacity);
  return drawBothHalves(surface.geometry, (half) => paintHalf(half, surface, layer, opacity));
}

function isOnLashLine(layer: MakeupLayer): boolean {
  return layer.zone === 'liner' || layer.zone === 'lashes';
}

/** Paints `layers` in order. The eyes are drawn between the two groups of nodes. */
export function paintLayers(
  surface: MakeupSurface,
  layers: readonly MakeupLayer[],
): { skinNodes: SceneNode[]; lashLineNodes: SceneNode[] } {
  return {
    skinNodes: layers.filter((layer) => !isOnLashLine(layer)).flatMap((layer) => paintLayer(surface, layer)),
    lashLineNodes: layers.filter(isOnLashLine).flatMap((layer) => paintLayer(surface, layer)),
  };
}
