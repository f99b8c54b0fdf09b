import { clampValue } from '@tonelle/engine/math/scalar';
import type { CameraType, CameraView, CameraViewProps } from 'expo-camera';
import { useCallback, useState } from 'react';

/** `zoom` is a fraction of the device's maximum; past one half the image is too soft to measure. */
const MAX_ZOOM = 0.5;
const ZOOM_STEP = 0.0625;

interface Camera {
  viewProps: CameraViewProps & { ref: (view: CameraView | null) => void };
  isReady: boolean;
  hasFailed: boolean;
  takePicture: () => Promise<string>;
  switchFacing: () => void;
  stepZoom: (direction: -1 | 1) => void;
  clearFailure: () => void;
}

export function useCamera(): Camera {
  const [view, setView] = useState<CameraView | null>(null);
  const [facing, setFacing] = useState<CameraType>('front');
  const [zoom, setZoom] = useState(0);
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
      zoom,
      onCameraReady: () => setIsReady(true),
      onMountError: () => setHasFailed(true),
    },
    isReady,
    hasFailed,
    takePicture: async () => {
      if (view === null) throw new Error('takePicture requires a mounted CameraView');
      return (await view.takePictureAsync({ quality: 1, shutterSound: false })).uri;
    },
    switchFacing: () => {
      setFacing(facing === 'front' ? 'back' : 'front');
      setZoom(0);
    },
    stepZoom: (direction) => setZoom(clampValue(zoom + direction * ZOOM_STEP, 0, MAX_ZOOM)),
    clearFailure: () => setHasFailed(false),
  };
}
