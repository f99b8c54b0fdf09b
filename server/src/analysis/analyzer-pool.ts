import { Piscina } from 'piscina';
// sharp requires the main thread to load it first, so that libvips stays loaded when a worker exits.
import 'sharp';
import { AnalyzerBusyError, type Analyzer } from './analyzer';
import type { AnalyzerTask } from './analyzer-worker';

/** Increase it with any change that gives the same photo different skin scores. */
const ANALYZER_VERSION = 2;
const DEFAULT_QUEUED_TASKS_PER_WORKER = 16;
const DEFAULT_TASK_TIMEOUT_MS = 30_000;

interface AnalyzerPoolOptions {
  workerCount: number;
  /** Tasks that may wait for a worker. One more is rejected with `AnalyzerBusyError`. */
  maxQueueLength?: number;
  /** Includes the time in the queue. A worker that is still running the task is replaced. */
  taskTimeoutMs?: number;
  workerUrl?: URL;
}

/** Returns the production `Analyzer`, which runs in worker threads so that requests are never blocked. */
export function createAnalyzerPool({
  workerCount,
  maxQueueLength = workerCount * DEFAULT_QUEUED_TASKS_PER_WORKER,
  taskTimeoutMs = DEFAULT_TASK_TIMEOUT_MS,
  workerUrl = new URL('analyzer-worker.ts', import.meta.url),
}: AnalyzerPoolOptions): Analyzer {
  const pool = new Piscina({
    filename: workerUrl.href,
    execArgv: ['--import', new URL('register-tsx.mjs', import.meta.url).href],
    minThreads: workerCount,
    maxThreads: workerCount,
    stricterFIFO: true,
    // An idle worker that blocks in Atomics.wait cannot free the pixel buffers of its last task.
    atomics: 'disabled',
  });
  // Emitted when a worker fails between tasks; piscina has already replaced it.
  pool.on('error', (error: Error) => process.emitWarning(error));
  let pendingTaskCount = 0;

  async function runTask<Result>(task: AnalyzerTask): Promise<Result> {
    if (pendingTaskCount >= workerCount + maxQueueLength) {
      throw new AnalyzerBusyError(`The analysis queue is full (maxQueueLength is ${maxQueueLength})`);
    }
    const signal = AbortSignal.timeout(taskTimeoutMs);
    pendingTaskCount += 1;
    try {
      return (await pool.run(task, { signal })) as Result;
    } catch (error) {
      if (!signal.aborted) throw error;
      throw new Error(`${task.operation} exceeded taskTimeoutMs (${taskTimeoutMs})`, { cause: error });
    } finally {
      pendingTaskCount -= 1;
    }
  }

  return {
    version: ANALYZER_VERSION,
    prepareCapture: (kind, bytes) => runTask({ operation: 'prepareCapture', kind, bytes }),
    analyzeScan: (input) => runTask({ operation: 'analyzeScan', input }),
    scoreCheck: (input) => runTask({ operation: 'scoreCheck', input }),
    close: () => pool.destroy(),
  };
}
