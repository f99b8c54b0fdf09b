import { expect, vi } from 'vitest';
import { AnalyzerBusyError } from '../analysis/analyzer';
import { deleteAbandonedUploads } from '../media/abandoned-uploads';
import { readError } from '../testing/api-client';
import { it } from '../testing/server-test';

const SCAN_ID = '2025-03-01_11111111-1111-4111-8111-111111111111';
const WORKER_CRASH_ERROR = new Error('worker exited with code: 1');

it.for([
  { confidence: 0.6, expected: { status: 'done', archetypeId: 'soft-autumn' } },
  { confidence: 0.59, expected: { status: 'failed', errorCode: 'low_confidence' } },
])(
  'ends as $expected.status at a confidence of $confidence',
  async ({ confidence, expected }, { server, member }) => {
    server.analyzer.confidence = confidence;

    const scan = await member.analyzeScan(SCAN_ID, await member.prepareScan());

    expect(scan).toMatchObject({ ...expected, confidence });
  },
);

it('delivers the scan to other devices by pull', async ({ member }) => {
  const scan = await member.analyzeScan(SCAN_ID, await member.prepareScan());

  expect(await member.pullData('scans')).toEqual([scan]);
});

it("fails with the analyzer's error code", async ({ server, member }) => {
  vi.spyOn(server.analyzer, 'analyzeScan').mockResolvedValue({ errorCode: 'not_frontal' });

  const scan = await member.analyzeScan(SCAN_ID, await member.prepareScan());

  expect(scan).toMatchObject({ status: 'failed', errorCode: 'not_frontal' });
});

it.for([0.4, 0.9])(
  'answers a repeated request with the stored result of confidence %d',
  async (confidence, { server, member }) => {
    const request = await member.prepareScan();
    server.analyzer.confidence = confidence;
    await member.analyzeScan(SCAN_ID, request);
    server.analyzer.confidence = 1;

    expect(await member.analyzeScan(SCAN_ID, request)).toMatchObject({ confidence });
  },
);

it('analyzes a failed scan again with new photos', async ({ server, member }) => {
  server.analyzer.confidence = 0.4;
  await member.analyzeScan(SCAN_ID, await member.prepareScan());
  server.analyzer.confidence = 0.9;

  expect(await member.analyzeScan(SCAN_ID, await member.prepareScan())).toMatchObject({ status: 'done' });
});

it('fails with analysis_error when the worker crashes', async ({ server, member }) => {
  vi.spyOn(server.analyzer, 'analyzeScan').mockRejectedValue(WORKER_CRASH_ERROR);

  const scan = await member.analyzeScan(SCAN_ID, await member.prepareScan());

  expect(scan).toMatchObject({ status: 'failed', errorCode: 'analysis_error' });
});

it('answers 429 and leaves no scan while the analyzer is busy', async ({ server, member }) => {
  vi.spyOn(server.analyzer, 'analyzeScan').mockRejectedValue(new AnalyzerBusyError());

  const response = await member.post(`/scans/${SCAN_ID}/analyze`, await member.prepareScan());

  expect(await readError(response)).toBe('429 analyzer_busy');
  expect(await member.pullData('scans')).toEqual([null]);
});

it.for([
  ['a worker crash', WORKER_CRASH_ERROR],
  ['a full queue', new AnalyzerBusyError()],
])('succeeds on a retry after %s', async ([, error], { server, member }) => {
  vi.spyOn(server.analyzer, 'analyzeScan').mockRejectedValueOnce(error);
  const request = await member.prepareScan();
  await member.post(`/scans/${SCAN_ID}/analyze`, request);

  expect(await member.analyzeScan(SCAN_ID, request)).toMatchObject({ status: 'done' });
});

it('answers media_not_found once the photos were cleaned up', async ({ server, member }) => {
  const request = await member.prepareScan();
  server.clock.advanceTime({ days: 2 });
  await deleteAbandonedUploads(server);

  expect(await readError(await member.post(`/scans/${SCAN_ID}/analyze`, request))).toBe(
    '404 media_not_found',
  );
});
