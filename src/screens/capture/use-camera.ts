import { clampValue } from '@tonelle/engine/math/scalar';
import type { CaptureKind } from '@tonelle/engine/schemas/vocabulary';
import type { CameraView, CameraViewProps } from 'expo-camera';
import { useCallback, useState } from 'react';
import { useCameraSettings } from '../../state/captures';

/** At this magnification a 12-megapixel photo still has the 1,600 px that are uploaded. */
export const MAX_CAMERA_ZOOM = 2.5;
const ZOOM_STEP = 0.25;

interface Camera {
  viewProps: CameraViewProps & { ref: (view: CameraView | null) => void };
  /**
   * The factor by which to enlarge the preview and crop the photo. `CameraView`'s own `zoom` is a fraction
   * of a maximum that it does not report, and on Android a small fraction has no effect.
   */
  zoom: number;
  isReady: boolean;
  hasFailed: boolean;
  takePicture: () => Promise<string>;
  switchFacing: () => void;
  stepZoom: (direction: -1 | 1) => void;
  clearFailure: () => void;
}

export function useCamera(kind: CaptureKind): Camera {
  const [view, setView] = useState<CameraView | null>(null);
  const [{ facing, zoom }, updateSettings] = useCameraSettings(kind);
  const [isReady, setIsReady] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  const attachView = useCallback((mountedView: CameraView | null) => {
    setView(mountedView);
    if (mountedView === null) setIsReady(false);
  }, []);

  return {
    viewProps: {
      ref: attachView,
      facing,
      onCameraReady: () => setIsReady(true),
      onMountError: () => setHasFailed(true),
    },
    zoom,
    isReady,
    hasFailed,
    takePicture: async () => {
      if (view === null) throw new Error('takePicture requires a mounted CameraView');
      return (await view.takePictureAsync({ quality: 1, shutterSound: false })).uri;
    },
    switchFacing: () => updateSettings({ facing: facing === 'front' ? 'back' : 'front', zoom: 1 }),
    stepZoom: (direction) =>
      updateSettings({ facing, zoom: clampValue(zoom + direction * ZOOM_STEP, 1, MAX_CAMERA_ZOOM) }),
    clearFailure: () => setHasFailed(false),
  };
}
