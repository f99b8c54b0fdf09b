import type { Rectangle } from '@tonelle/engine/capture/rectangle';
import { clampValue } from '@tonelle/engine/math/scalar';
import type { ImageSize } from '@tonelle/engine/schemas/primitives';

/** Width over height of the viewfinder, and so of every camera capture. */
export const FRAME_ASPECT_RATIO = 3 / 4;
export const MAX_CROP_ZOOM = 6;

/** The face oval in fractions of the frame. At 62% of the width, a face that fills it is well above the 35% minimum. */
export const FACE_OVAL: Rectangle = { x: 0.19, y: 0.13, width: 0.62, height: 0.68 };

/** The part of a photo that a crop shows: its center in photo pixels, and 1 or more times the largest frame. */
export interface CropView {
  centerX: number;
  centerY: number;
  zoom: number;
}

/** Returns the largest size with the frame's aspect ratio that fits in `bounds`. */
export function fitFrame(bounds: ImageSize): ImageSize {
  const width = Math.min(bounds.width, bounds.height * FRAME_ASPECT_RATIO);
  return { width, height: width / FRAME_ASPECT_RATIO };
}

/** Returns the view that the camera preview showed of `photo`. */
export function getCenteredView(photo: ImageSize, zoom = 1): CropView {
  return { centerX: photo.width / 2, centerY: photo.height / 2, zoom };
}

/** Limits `view` so that its crop lies inside `photo`. */
export function clampView(photo: ImageSize, view: CropView): CropView {
  const zoom = clampValue(view.zoom, 1, MAX_CROP_ZOOM);
  const frame = fitFrame(photo);
  const [halfWidth, halfHeight] = [frame.width / zoom / 2, frame.height / zoom / 2];
  return {
    zoom,
    centerX: clampValue(view.centerX, halfWidth, photo.width - halfWidth),
    centerY: clampValue(view.centerY, halfHeight, photo.height - halfHeight),
  };
}

/** Returns the view in which `faceBox`, which runs from brows to chin, fills the oval. */
export function getFaceView(photo: ImageSize, faceBox: Rectangle): CropView {
  return clampView(photo, {
    centerX: faceBox.x + faceBox.width / 2,
    centerY: faceBox.y + faceBox.height * 0.4,
    zoom: (fitFrame(photo).width * FACE_OVAL.width) / faceBox.width,
  });
}

/** Returns whole pixels inside `photo`; the image manipulator rejects anything else. */
export function getCropRectangle(photo: ImageSize, view: CropView): Rectangle {
  const frame = fitFrame(photo);
  const [width, height] = [Math.floor(frame.width / view.zoom), Math.floor(frame.height / view.zoom)];
  return {
    x: clampValue(Math.round(view.centerX - width / 2), 0, photo.width - width),
    y: clampValue(Math.round(view.centerY - height / 2), 0, photo.height - height),
    width,
    height,
  };
}
