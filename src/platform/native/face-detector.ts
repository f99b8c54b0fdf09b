import modelAssetId from '@mediapipe/face_detection/face_detection_short_range.tflite';
import type { ModelRunner } from '@tonelle/engine/capture/model-runner';
import { Asset } from 'expo-asset';
import { loadTensorflowModel } from 'react-native-fast-tflite';

export async function loadFaceDetector(): Promise<ModelRunner> {
  // In an Android release build an asset id resolves to a resource name, which the runtime cannot open.
  const { localUri } = await Asset.fromModule(modelAssetId).downloadAsync();
  if (localUri === null) throw new Error('The face detection model asset has no localUri');
  const model = await loadTensorflowModel({ url: localUri }, []);
  return {
    run: async (input) => (await model.run([input.buffer])).map((output) => new Float32Array(output)),
  };
}
