import { scanResultSchema } from '@tonelle/engine/schemas/scan';
import { afterAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { renderPortrait } from '../../../dev/portraits/render-portrait';
import { AnalyzerBusyError, type Analyzer } from './analyzer';
import { createAnalyzerPool } from './analyzer-pool';
import { createScanInput } from './testing/scan-input';

const { jpeg } = await renderPortrait();

describe('with the production worker', () => {
  const analyzer = createAnalyzerPool({ workerCount: 1, taskTimeoutMs: 60_000 });
  afterAll(() => analyzer.close());

  it('prepares a capture', async () => {
    expect(await analyzer.prepareCapture('face_shape', jpeg)).toEqual({
      errorCode: null,
      jpeg: expect.any(Uint8Array),
    });
  });

  it('returns a scan result that satisfies the schema', async () => {
    const analysis = await analyzer.analyzeScan(createScanInput(jpeg));

    expect(analysis).toMatchObject({ errorCode: null, result: expect.schemaMatching(scanResultSchema) });
  });

  it('scores a check', async () => {
    expect(await analyzer.scoreCheck({ photo: jpeg, baseline: null })).toMatchObject({ quality: 'ok' });
  });
});

describe('with a faulty worker', () => {
  function createFaultyPool(): Analyzer {
    const workerUrl = new URL('testing/faulty-worker.ts', import.meta.url);
    const analyzer = createAnalyzerPool({ workerCount: 1, maxQueueLength: 1, workerUrl });
    onTestFinished(() => analyzer.close());
    return analyzer;
  }

  /** Starts a task that hangs, and fires its timeout without waiting for it. */
  function timeOutCheck(analyzer: Analyzer): Promise<unknown> {
    const timeout = new AbortController();
    vi.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(timeout.signal);
    const check = analyzer.scoreCheck({ photo: jpeg, baseline: null });
    timeout.abort();
    return check;
  }

  it('rejects the task that exceeds the queue with AnalyzerBusyError', async () => {
    const analyzer = createFaultyPool();

    const outcomes = await Promise.allSettled([1, 2, 3].map(() => analyzer.prepareCapture('skin', jpeg)));

    expect(outcomes).toMatchObject([
      { status: 'fulfilled' },
      { status: 'fulfilled' },
      { reason: expect.any(AnalyzerBusyError) },
    ]);
  });

  it('accepts tasks again once the queue has drained', async () => {
    const analyzer = createFaultyPool();
    await Promise.allSettled([1, 2, 3].map(() => analyzer.prepareCapture('skin', jpeg)));

    expect(await analyzer.prepareCapture('skin', jpeg)).toEqual({ errorCode: 'no_face' });
  });

  it('fails only the running task when its worker crashes', async () => {
    const analyzer = createFaultyPool();

    const outcomes = await Promise.allSettled([
      analyzer.analyzeScan(createScanInput(jpeg)),
      analyzer.prepareCapture('skin', jpeg),
    ]);

    expect(outcomes).toMatchObject([{ status: 'rejected' }, { value: { errorCode: 'no_face' } }]);
  });

  it('names the operation and the limit when a task times out', async () => {
    await expect(timeOutCheck(createFaultyPool())).rejects.toThrow(
      'scoreCheck exceeded taskTimeoutMs (30000)',
    );
  });

  it('replaces the worker of a task that timed out', async () => {
    const analyzer = createFaultyPool();
    await analyzer.prepareCapture('skin', jpeg);
    await Promise.allSettled([timeOutCheck(analyzer)]);

    expect(await analyzer.prepareCapture('skin', jpeg)).toEqual({ errorCode: 'no_face' });
  });
});
