import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import type { ModelRunner } from '@tonelle/engine/capture/model-runner';
import { loadRuntime } from './litert';

const require = createRequire(import.meta.url);
const DETECTOR_PATH = require.resolve('@mediapipe/face_detection/face_detection_short_range.tflite');
const SEGMENTER_PATH = require.resolve('@mediapipe/selfie_segmentation/selfie_segmentation.tflite');
const MESH_ARCHIVE_PATH = require.resolve('@mediapipe/face_mesh/face_mesh_solution_packed_assets.data');

/** The byte range of face_landmark.tflite in the archive, as listed by the package's own loader. */
const MESH_BYTE_RANGE = [2_495_952, 3_737_848] as const;
const MESH_SHA256 = 'c603fa6149219a3e9487dc9abd7a0c24474c77263273d24868378cdf40aa26d1';

export interface Models {
  detector: ModelRunner;
  mesh: ModelRunner;
  segmenter: ModelRunner;
}

async function readMeshModel(): Promise<Uint8Array> {
  const modelBytes = (await readFile(MESH_ARCHIVE_PATH)).subarray(...MESH_BYTE_RANGE);
  const sha256 = createHash('sha256').update(modelBytes).digest('hex');
  if (sha256 !== MESH_SHA256) {
    throw new Error(`Expected a face mesh model with SHA-256 ${MESH_SHA256}, received ${sha256}`);
  }
  return modelBytes;
}

/** Loads the three MediaPipe models. Call it once per thread. */
export async function loadModels(): Promise<Models> {
  const { compileModel } = await loadRuntime();
  return {
    detector: await compileModel(await readFile(DETECTOR_PATH)),
    mesh: await compileModel(await readMeshModel()),
    segmenter: await compileModel(await readFile(SEGMENTER_PATH)),
  };
}
