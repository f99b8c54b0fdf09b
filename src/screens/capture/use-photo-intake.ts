import { getBounds, type Rectangle } from '@tonelle/engine/capture/rectangle';
import type { CaptureErrorCode, CaptureKind } from '@tonelle/engine/schemas/vocabulary';
import { useEffect, useState } from 'react';
import { showErrorToast } from '../../components/ui/toast';
import { useCaptureTools, type Photo } from '../../state/captures';
import { clampView, getCenteredView, getCropRectangle, getFaceView, type CropView } from './frame-geometry';

/** Refusals of a gallery photo that a crop can resolve. */
const CROPPABLE_ERROR_CODES: readonly CaptureErrorCode[] = ['face_too_small', 'multiple_faces', 'no_face'];

interface PhotoIntake {
  isChecking: boolean;
  errorCode: CaptureErrorCode | null;
  /** A refused gallery photo that the member is cropping. */
  cropping: { photo: Photo; view: CropView } | null;
  submitCameraPhoto: (takePicture: () => Promise<string>, zoom: number) => void;
  submitGalleryPhoto: () => void;
  submitCrop: () => void;
  updateCropView: (update: (view: CropView) => CropView) => void;
  cancelCrop: () => void;
}

/** Runs the on-phone checks on a photo from the camera, the gallery or the crop editor. */
export function usePhotoIntake(
  kind: CaptureKind,
  onCaptured: (captureId: string) => Promise<void>,
): PhotoIntake {
  const { addCapture, openPhoto, pickFromGallery, deleteTemporaryFile } = useCaptureTools();
  const [isChecking, setIsChecking] = useState(false);
  const [errorCode, setErrorCode] = useState<CaptureErrorCode | null>(null);
  const [cropping, setCropping] = useState<PhotoIntake['cropping']>(null);
  const croppedUri = cropping?.photo.uri;

  useEffect(
    () => (croppedUri === undefined ? undefined : () => deleteTemporaryFile(croppedUri)),
    [croppedUri, deleteTemporaryFile],
  );

  function runCheck(check: () => Promise<unknown>): void {
    setIsChecking(true);
    void check()
      .catch(() =>
        showErrorToast('We couldn’t take that photo. Check that your phone has free space, and try again.'),
      )
      .finally(() => setIsChecking(false));
  }

  /** Returns the view to offer in the crop editor, or null when the photo passed or a crop would not help. */
  async function checkPhoto(photo: Photo, crop: Rectangle): Promise<CropView | null> {
    const outcome = await addCapture(kind, photo, crop);
    setErrorCode(outcome.errorCode);
    if (outcome.errorCode === null) {
      await onCaptured(outcome.captureId);
      setCropping(null);
      return null;
    }
    if (!CROPPABLE_ERROR_CODES.includes(outcome.errorCode)) return null;
    return outcome.faceBox ? getFaceView(photo, outcome.faceBox) : getCenteredView(photo);
  }

  async function checkCameraPhoto(takePicture: () => Promise<string>, zoom: number): Promise<void> {
    const uri = await takePicture();
    try {
      const photo = await openPhoto(uri);
      await checkPhoto(photo, getCropRectangle(photo, getCenteredView(photo, zoom)));
    } finally {
      deleteTemporaryFile(uri);
    }
  }

  async function checkGalleryPhoto(): Promise<void> {
    const uri = await pickFromGallery();
    if (uri === null) return;
    const photo = await openPhoto(uri).catch(() => null);
    if (photo === null) setErrorCode('unreadable_image');
    const view = photo && (await checkPhoto(photo, getBounds(photo)));
    if (photo && view) setCropping({ photo, view });
    else deleteTemporaryFile(uri);
  }

  return {
    isChecking,
    errorCode,
    cropping,
    submitCameraPhoto: (takePicture, zoom) => runCheck(() => checkCameraPhoto(takePicture, zoom)),
    submitGalleryPhoto: () => runCheck(checkGalleryPhoto),
    submitCrop: () => {
      if (cropping)
        runCheck(() => checkPhoto(cropping.photo, getCropRectangle(cropping.photo, cropping.view)));
    },
    updateCropView: (update) =>
      setCropping(
        (current) => current && { ...current, view: clampView(current.photo, update(current.view)) },
      ),
    cancelCrop: () => {
      setCropping(null);
      setErrorCode(null);
    },
  };
}
