import type { PreparedCapture } from '../analyzer';
import type { AnalyzerTask } from '../analyzer-worker';

/** Crashes on a scan, never finishes a check, and refuses every capture. */
export default function runTask(task: AnalyzerTask): PreparedCapture {
  if (task.operation === 'analyzeScan') process.exit(1);
  if (task.operation === 'scoreCheck') Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
  return { errorCode: 'no_face' };
}
