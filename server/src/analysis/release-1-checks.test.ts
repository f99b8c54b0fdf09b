import { skinCheckSchema } from '@tonelle/engine/schemas/skin-check';
import { computeVerdict } from '@tonelle/engine/tracker/verdict';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { listBaselines } from '../checks/baselines';
import { rescoreOutdatedChecks } from '../checks/rescore-checks';
import { createTestMember } from '../testing/test-members';
import { createTestServer } from '../testing/test-server';
import { createAnalyzerPool } from './analyzer-pool';
import { loadModels } from './models/models';
import { scoreFace } from './skin/score-face';
import { paintRoughness } from './skin/testing/paint-skin';
import { readPortraitFace } from './skin/testing/portrait-face';
import { encodeJpeg } from './testing/encode-jpeg';
import release1Output from './testing/release-1-output.json' with { type: 'json' };

const PRODUCT_SWITCH = { startedOn: '2025-03-10', targetMetric: 'texture' } as const;
const ROUGH_SKIN_DATES = ['2025-03-01', '2025-03-02', '2025-03-03', '2025-03-04', '2025-03-05'];
const SMOOTH_SKIN_DATES = ['2025-03-25', '2025-03-26', '2025-03-27', '2025-03-28', '2025-03-29'];

const server = await createTestServer();
const member = await createTestMember(server);
const analyzer = createAnalyzerPool({ workerCount: 1, taskTimeoutMs: 120_000 });
afterAll(() => Promise.all([server.stop(), analyzer.close()]));

/** Stores checks of a rendered portrait, with the scores and measurements that analyzer version 1 gave it. */
async function storeRelease1Checks(): Promise<void> {
  const smoothFace = await readPortraitFace(await loadModels());
  const { roughScores, smoothScores, baselineMeasurements: measurements } = release1Output;
  for (const { face, dates, scores } of [
    { face: paintRoughness(smoothFace, 1), dates: ROUGH_SKIN_DATES, scores: roughScores },
    { face: smoothFace, dates: SMOOTH_SKIN_DATES, scores: smoothScores },
  ]) {
    const jpeg = await encodeJpeg(face.image);
    vi.spyOn(server.analyzer, 'prepareCapture').mockResolvedValue({ errorCode: null, jpeg });
    vi.spyOn(server.analyzer, 'scoreCheck').mockResolvedValue({
      ...scoreFace(face, null),
      scores,
      measurements,
    });
    for (const date of dates) await member.takeCheck(`${date}T08:00:00Z`);
  }
}

async function pullChecks() {
  const { records } = await member.pullAllPages();
  return records
    .filter(({ collection }) => collection === 'skinChecks')
    .map(({ id, data }) => ({ id, ...skinCheckSchema.parse(data) }));
}

beforeAll(async () => {
  await storeRelease1Checks();
  await rescoreOutdatedChecks({ ...server, analyzer });
});

it('re-scores every version 1 check', async () => {
  expect(await pullChecks()).toMatchObject(Array(10).fill({ analyzerVersion: 2, quality: 'ok' }));
});

it('replaces the measurements of a version 1 baseline', async () => {
  expect(await listBaselines(server.database, member.userId)).toMatchObject([
    { analyzerVersion: 2, measurements: { 'texture.cheeks.raw': expect.any(Number) } },
  ]);
});

it('keeps a running verdict with all of its checks', async () => {
  expect(computeVerdict(await pullChecks(), PRODUCT_SWITCH, '2025-03-30')).toMatchObject({
    outcome: 'keep',
    isProvisional: true,
    before: { checkCount: 5 },
    after: { checkCount: 5 },
  });
});
