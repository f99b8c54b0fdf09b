import type { CaptureKind } from '@tonelle/engine/schemas/vocabulary';
import { useEffect, useState } from 'react';
import type { Photo, PhotoTools } from '../platform/photo-tools';
import type { CaptureStore } from '../services/capture/capture-store';
import { DEFAULT_CAMERA_SETTINGS, type CameraSettings } from '../services/checks/check-camera';
import { useMemberServices } from './contexts';

export type { Photo };

interface CaptureTools extends Pick<PhotoTools, 'pickFromGallery' | 'openPhoto' | 'deleteTemporaryFile'> {
  addCapture: CaptureStore['add'];
}

/** Also starts loading the face detector, so that it is ready before the first shutter press. */
export function useCaptureTools(): CaptureTools {
  const { adapters, captures } = useMemberServices();
  useEffect(() => void captures.loadDetector(), [captures]);
  return {
    ...adapters.photoTools,
    openPhoto: (uri) => captures.openPhoto(uri),
    addCapture: (kind, source, crop) => captures.add(kind, source, crop),
  };
}

/** Returns the local URI of a capture that is still stored on this phone. */
export function useCaptureUri(captureId: string | null): string | null {
  const { captures } = useMemberServices();
  const [result, setResult] = useState<{ captureId: string; uri: string | null } | null>(null);
  useEffect(() => {
    if (captureId !== null) void captures.getUri(captureId).then((uri) => setResult({ captureId, uri }));
  }, [captures, captureId]);
  return result?.captureId === captureId ? result.uri : null;
}

/** The daily check starts with its last settings. A scan keeps its camera, and starts each `kind` at zoom 1. */
export function useCameraSettings(kind: CaptureKind): [CameraSettings, (settings: CameraSettings) => void] {
  const { checkCamera, reportProblem } = useMemberServices();
  const isDailyCheck = kind === 'daily_check';
  const [state, setState] = useState({
    kind,
    ...(isDailyCheck ? checkCamera.get() : DEFAULT_CAMERA_SETTINGS),
  });

  function updateSettings(settings: CameraSettings): void {
    setState({ kind, ...settings });
    if (isDailyCheck)
      checkCamera.set(settings).catch(() => reportProblem('This phone couldn’t store your camera setting.'));
  }

  return [{ facing: state.facing, zoom: state.kind === kind ? state.zoom : 1 }, updateSettings];
}
