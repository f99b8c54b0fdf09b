import { loadAndCompile, loadLiteRt, Tensor } from '@litertjs/core';
import modelAssetId from '@mediapipe/face_detection/face_detection_short_range.tflite';
import type { ModelRunner } from '@tonelle/engine/capture/model-runner';
import { Asset } from 'expo-asset';

/** metro.config.cjs copies this file to the public directory. */
const RUNTIME_PATH = '/litert/litert_wasm_internal.js';

export async function loadBrowserFaceDetector(): Promise<ModelRunner> {
  await loadLiteRt(RUNTIME_PATH);
  const model = await loadAndCompile(Asset.fromModule(modelAssetId).uri, { accelerator: 'wasm' });
  const inputShape = [...(model.getInputDetails()[0]?.shape ?? [])];
  return {
    run: async (input) => {
      const inputTensor = new Tensor(input, inputShape);
      const outputTensors = await model.run([inputTensor]);
      const outputs = outputTensors.map((tensor) => Float32Array.from(tensor.toTypedArray()));
      for (const tensor of [inputTensor, ...outputTensors]) tensor.delete();
      return outputs;
    },
  };
}
