import modelAssetId from '@mediapipe/face_detection/face_detection_short_range.tflite';
import type { ModelRunner } from '@tonelle/engine/capture/model-runner';
import { loadTensorflowModel } from 'react-native-fast-tflite';
import { resolveAssetFileUri } from './bundled-assets';

export async function loadFaceDetector(): Promise<ModelRunner> {
  const model = await loadTensorflowModel({ url: await resolveAssetFileUri(modelAssetId) }, []);
  return {
    run: async (input) => (await model.run([input.buffer])).map((output) => new Float32Array(output)),
  };
}
