import { constants, setPriority } from 'node:os';
import type { CaptureKind } from '@tonelle/engine/schemas/vocabulary';
import sharp from 'sharp';
import type { CheckAnalysis, CheckInput, PreparedCapture, ScanAnalysis, ScanInput } from './analyzer';
import { loadModels } from './models/models';
import { analyzeScan, prepareCapture, scoreCheck } from './operations';

export type AnalyzerTask =
  | { operation: 'prepareCapture'; kind: CaptureKind; bytes: Uint8Array }
  | { operation: 'analyzeScan'; input: ScanInput }
  | { operation: 'scoreCheck'; input: CheckInput };

type TaskResult = PreparedCapture | ScanAnalysis | CheckAnalysis;

// Requests come before analysis. Only Linux sets the priority of one thread rather than the process.
if (process.platform === 'linux') setPriority(constants.priority.PRIORITY_LOW);
// No photo is decoded twice, so the operation cache would only hold memory.
sharp.cache(false);
const models = await loadModels();

function dispatchTask(task: AnalyzerTask): Promise<TaskResult> {
  switch (task.operation) {
    case 'prepareCapture':
      return prepareCapture(models, task.kind, task.bytes);
    case 'analyzeScan':
      return analyzeScan(models, task.input);
    case 'scoreCheck':
      return scoreCheck(models, task.input);
  }
}

/** @public The pool loads this module by path and calls its default export. */
export default async function runTask(task: AnalyzerTask): Promise<TaskResult> {
  try {
    return await dispatchTask(task);
  } catch (error) {
    // A trap leaves the model runtime unusable. In a worker, exit() ends the thread, which the pool replaces.
    if (error instanceof WebAssembly.RuntimeError) process.exit(1);
    throw error;
  }
}
