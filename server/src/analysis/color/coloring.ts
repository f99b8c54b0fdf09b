import type { ModelRunner } from '@tonelle/engine/capture/model-runner';
import type { Lab } from '@tonelle/engine/color/color';
import type { FacePhoto } from '../face-photo';
import { removeCast } from './chromaticity';
import { findHairColor, sampleCrown } from './hair';
import type { Illuminant } from './illuminant';
import { measureLipColor } from './mouth';
import { convertLinearToLab, measureRegionColor, type LinearRgb } from './sampling';
import { measureSkinColor } from './skin-color';

const BROWS = [
  [63, 105, 66, 107, 55, 65, 52, 53],
  [293, 334, 296, 336, 285, 295, 282, 283],
];
/** The middle of each eye opening; the mesh has no iris points. */
const IRISES = [
  [160, 159, 158, 153, 145, 144],
  [387, 386, 385, 380, 374, 373],
];
/** Of luminance: brow hairs are darker than the skin between them. */
const BROW_QUANTILES = [0.05, 0.4] as const;
/** Of luminance: above the pupil and lashes, below the sclera and catchlight. */
const IRIS_QUANTILES = [0.3, 0.65] as const;

/** Colors under white light at a standard exposure. */
export interface MeasuredColoring {
  skin: Lab;
  /** Null when no hair is visible. */
  hair: Lab | null;
  brow: Lab;
  iris: Lab;
  lip: Lab;
}

export async function measureColoring(
  segmenter: ModelRunner,
  face: FacePhoto,
  { cast, exposureGain }: Illuminant,
): Promise<MeasuredColoring> {
  const correctColor = (color: LinearRgb): Lab => convertLinearToLab(removeCast(color, cast, exposureGain));
  const skin = correctColor(measureSkinColor(face));
  return {
    skin,
    hair: findHairColor((await sampleCrown(segmenter, face)).map(correctColor), skin),
    brow: correctColor(measureRegionColor(face, BROWS, BROW_QUANTILES)),
    iris: correctColor(measureRegionColor(face, IRISES, IRIS_QUANTILES)),
    lip: correctColor(measureLipColor(face)),
  };
}
