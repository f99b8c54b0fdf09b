import type { Rgb } from '../color/color';
import type { ImageSize } from '../schemas/primitives';
import type { CaptureErrorCode, CaptureKind } from '../schemas/vocabulary';
import { detectFaces, type FaceDetection } from './detect-faces';
import { measureBrightness, measureCoverage, measureSharpness } from './image-statistics';
import type { ModelRunner } from './model-runner';
import { findPaper, getSaturation, type PaperSearch } from './paper-patch';
import { getBounds, intersectRectangles, scaleRectangle, type Rectangle } from './rectangle';
import type { RgbaImage } from './rgba-image';

/** The narrowest image on which the smallest accepted face still fills the blur check's patch. */
export const CAPTURE_THUMBNAIL_WIDTH_PX = 360;

/** Where a cheek, jaw or wrist capture must show skin, as fractions of the frame. A square in a 3:4 frame. */
export const SKIN_GUIDE_AREA: Rectangle = { x: 0.3, y: 0.35, width: 0.4, height: 0.3 };

const MIN_BRIGHTNESS = 40;
const MAX_BRIGHTNESS = 220;
const MIN_FACE_WIDTH_FRACTION = 0.35;
/** A face narrower than this fraction of the member's belongs to someone in the background. */
const MIN_SECOND_FACE_WIDTH_RATIO = 0.55;
const FACE_CENTER_SCALE = 0.8;
/** Lit phone selfies measure 0.08-0.18 and studio portraits 0.19 and up; blurred by 4 px, 0.01-0.06. */
const MIN_SHARPNESS = 0.05;
const MIN_COLOR_SATURATION = 0.06;
const MIN_COLOR_COVERAGE = 0.2;
const MAX_SKIN_SATURATION = 0.85;
const MIN_SKIN_COVERAGE = 0.5;

const PAPER_ERROR_CODES: Record<PaperSearch['status'], CaptureErrorCode | null> = {
  found: null,
  clipped: 'overexposed',
  dim: 'low_light',
  missing: 'no_face',
};

interface CaptureCheck {
  /** Null when the capture passes. For a kind that needs no face, `no_face` means no paper or no skin. */
  errorCode: CaptureErrorCode | null;
  /** The member's face, if the detector ran and found one, even when the capture is refused. */
  face: FaceDetection | null;
}

function hasColor(color: Rgb): boolean {
  return getSaturation(color) >= MIN_COLOR_SATURATION;
}

/** Accepts hues from pink to yellow at any lightness, so that it holds for every skin depth. */
export function isSkinColor(color: Rgb): boolean {
  const [red, green, blue] = color;
  return (
    red > green && red - blue > blue - green && hasColor(color) && getSaturation(color) <= MAX_SKIN_SATURATION
  );
}

/** Returns `SKIN_GUIDE_AREA` in pixels. */
export function getSkinGuideArea({ width, height }: ImageSize): Rectangle {
  return {
    x: SKIN_GUIDE_AREA.x * width,
    y: SKIN_GUIDE_AREA.y * height,
    width: SKIN_GUIDE_AREA.width * width,
    height: SKIN_GUIDE_AREA.height * height,
  };
}

function checkLight(kind: CaptureKind, image: RgbaImage): CaptureErrorCode | null {
  const brightness = measureBrightness(image);
  if (brightness < MIN_BRIGHTNESS) return 'low_light';
  return brightness > MAX_BRIGHTNESS && kind !== 'white_balance' ? 'overexposed' : null;
}

function checkBlur(image: RgbaImage, area: Rectangle): CaptureErrorCode | null {
  return measureSharpness(image, area) < MIN_SHARPNESS ? 'blurred' : null;
}

function checkFaces(image: RgbaImage, [face, secondFace]: FaceDetection[]): CaptureErrorCode | null {
  if (!face) return 'no_face';
  const faceCenter = intersectRectangles(scaleRectangle(face.box, FACE_CENTER_SCALE), getBounds(image));
  if (measureCoverage(image, faceCenter, hasColor) < MIN_COLOR_COVERAGE) return 'grayscale_image';
  if (secondFace && secondFace.box.width >= MIN_SECOND_FACE_WIDTH_RATIO * face.box.width)
    return 'multiple_faces';
  if (face.box.width < MIN_FACE_WIDTH_FRACTION * image.width) return 'face_too_small';
  return checkBlur(image, faceCenter);
}

function checkSkinInGuide(image: RgbaImage): CaptureErrorCode | null {
  return measureCoverage(image, getSkinGuideArea(image), isSkinColor) < MIN_SKIN_COVERAGE ? 'no_face' : null;
}

/**
 * Checks one capture. The phone and the server both call this; light is reported before anything else.
 *
 * @param image The whole frame, upright, at `CAPTURE_THUMBNAIL_WIDTH_PX` or up to about twice that.
 * @param runner The face detector, or null when it failed to load: then faces are not checked.
 */
export async function checkCapture(
  kind: CaptureKind,
  image: RgbaImage,
  runner: ModelRunner | null,
): Promise<CaptureCheck> {
  const lightErrorCode = checkLight(kind, image);
  if (kind === 'cheek' || kind === 'jaw' || kind === 'wrist') {
    return { errorCode: lightErrorCode ?? checkSkinInGuide(image), face: null };
  }

  const faces = runner ? await detectFaces(image, runner) : null;
  const face = faces?.[0] ?? null;
  if (lightErrorCode) return { errorCode: lightErrorCode, face };
  if (kind === 'white_balance')
    return { errorCode: PAPER_ERROR_CODES[findPaper(image, face?.box ?? null).status], face };
  return { errorCode: faces ? checkFaces(image, faces) : checkBlur(image, getSkinGuideArea(image)), face };
}
