import { findPaper } from '@tonelle/engine/capture/paper-patch';
import type { RgbaImage } from '@tonelle/engine/capture/rgba-image';
import { clampValue } from '@tonelle/engine/math/scalar';
import { weightedMean } from 'simple-statistics';
import type { FacePhoto } from '../face-photo';
import { getLuminance } from '../image/srgb';
import { getLandmarkBounds } from '../landmarks/landmark';
import {
  computeChromaticityDistance,
  computeLuminanceDistance,
  computeMedianChromaticity,
  getChromaticity,
  subtractChromaticity,
  type Chromaticity,
} from './chromaticity';
import { measureSclera } from './eyes';
import { averageColors, convertRgbToLinear, type LinearRgb } from './sampling';

/** The mean sclera of the London Set under white light. */
const SCLERA_CHROMATICITY: Chromaticity = { red: 0.19, blue: -0.01 };
/** Patches this close are parts of one surface; JPEG's chroma steps alone span up to 0.05. */
const SAME_SURFACE_CHROMATICITY_DISTANCE = 0.065;
const SAME_SURFACE_LUMINANCE_DISTANCE = 0.6;
/** A surface farther than this from the light that paper and sclera indicate has a color of its own. */
const MAX_NEUTRAL_SURFACE_DISTANCE = 0.125;
const MIN_NEUTRAL_PATCH_COUNT = 3;

/** The expected error of each cue, in chromaticity units. A cue's weight is its inverse variance. */
const CUE_ERRORS = { paperInOtherShot: 0.05, sclera: 0.07, neutralSurface: 0.018 };

/** The linear luminance to which paper is normalized. */
const PAPER_LUMINANCE = 0.65;
/** Normalized sclera luminance, mean plus and minus about three SDs on the London Set. */
const SCLERA_LUMINANCE_RANGE = { min: 0.15, max: 0.7 };

interface Cue {
  cast: Chromaticity;
  error: number;
}

export interface Illuminant {
  cast: Chromaticity;
  exposureGain: number;
}

/** The paper's color, and whether it was photographed in the same frame as the face. */
interface WhiteReference {
  color: LinearRgb;
  isSameFrame: boolean;
}

function listLightPatches(image: RgbaImage, face: FacePhoto | null): LinearRgb[] {
  return findPaper(image, face && getLandmarkBounds(face.landmarks)).colors.map(convertRgbToLinear);
}

function selectNearColors(colors: LinearRgb[], center: Chromaticity, maxDistance: number): LinearRgb[] {
  return colors.filter((color) => computeChromaticityDistance(getChromaticity(color), center) <= maxDistance);
}

/** Returns the mean color of the sheet that holds the brightest large, even, unclipped patch. */
export function measurePaper(image: RgbaImage, face: FacePhoto | null): LinearRgb | null {
  const patches = listLightPatches(image, face);
  const [brightest] = patches;
  if (!brightest) return null;
  const sheet = selectNearColors(
    patches,
    getChromaticity(brightest),
    SAME_SURFACE_CHROMATICITY_DISTANCE,
  ).filter((color) => computeLuminanceDistance(color, brightest) <= SAME_SURFACE_LUMINANCE_DISTANCE);
  return averageColors(sheet);
}

/** Returns the color cast that the whites of the eyes indicate. */
export function estimateCastFromSclera(face: FacePhoto): Chromaticity {
  return subtractChromaticity(getChromaticity(measureSclera(face).color), SCLERA_CHROMATICITY);
}

function combineCues(cues: Cue[]): Chromaticity {
  const weights = cues.map(({ error }) => 1 / error ** 2);
  const averageAxis = (axis: keyof Chromaticity): number =>
    weightedMean(
      cues.map(({ cast }) => cast[axis]),
      weights,
    );
  return { red: averageAxis('red'), blue: averageAxis('blue') };
}

/** Looks for a white or gray wall or garment, which the camera balanced together with the face. */
function findNeutralSurface(face: FacePhoto, expectedCast: Chromaticity): Chromaticity | null {
  const patches = selectNearColors(
    listLightPatches(face.image, face),
    expectedCast,
    MAX_NEUTRAL_SURFACE_DISTANCE,
  );
  if (patches.length === 0) return null;
  const center = computeMedianChromaticity(patches.map(getChromaticity));
  const surface = selectNearColors(patches, center, SAME_SURFACE_CHROMATICITY_DISTANCE);
  return surface.length < MIN_NEUTRAL_PATCH_COUNT ? null : getChromaticity(averageColors(surface));
}

function estimateCast(face: FacePhoto, reference: WhiteReference | null): Chromaticity {
  if (reference?.isSameFrame) return getChromaticity(reference.color);

  // The camera rebalances between shots, so paper from another shot is one cue among several.
  const cues: Cue[] = [{ cast: estimateCastFromSclera(face), error: CUE_ERRORS.sclera }];
  if (reference) cues.push({ cast: getChromaticity(reference.color), error: CUE_ERRORS.paperInOtherShot });
  const surface = findNeutralSurface(face, combineCues(cues));
  if (surface) cues.push({ cast: surface, error: CUE_ERRORS.neutralSurface });
  return combineCues(cues);
}

/** Paper that filled its own frame was exposed differently, so the sclera limits the correction. */
function estimateExposureGain(face: FacePhoto, reference: WhiteReference | null): number {
  const paperGain = reference ? PAPER_LUMINANCE / getLuminance(...reference.color) : 1;
  const { luminance } = measureSclera(face);
  if (luminance === 0) return paperGain;
  const { min, max } = SCLERA_LUMINANCE_RANGE;
  return clampValue(paperGain, min / luminance, max / luminance);
}

/** Estimates the color and strength of the light on `face`. */
export function estimateIlluminant(face: FacePhoto, reference: WhiteReference | null): Illuminant {
  return { cast: estimateCast(face, reference), exposureGain: estimateExposureGain(face, reference) };
}
