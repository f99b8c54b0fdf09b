import { describe, expect, vi } from 'vitest';
import { purgeDeletedMedia } from '../media/media-deletions';
import { readError, type ApiClient } from '../testing/api-client';
import { it } from '../testing/server-test';
import { createMutation } from '../testing/test-mutations';

const MORNING = '2025-03-01T08:00:00Z';
const EVENING = '2025-03-01T20:00:00Z';
const SECOND_DAY = '2025-03-02T08:00:00Z';
const THIRD_DAY = '2025-03-03T08:00:00Z';

async function listCaptureTimes(member: ApiClient) {
  return (await member.pullData('skinChecks')).flatMap((check) => check?.capturedAt ?? []);
}

async function startNewBaseline(member: ApiClient, capturedAt: string) {
  return member.submitCheck({ ...(await member.prepareCheck(capturedAt)), startsNewBaseline: true });
}

describe('scoring', () => {
  it('stores the scores under the date of the capture', async ({ member }) => {
    await member.takeCheck(MORNING);

    expect(await member.pullData('skinChecks')).toMatchObject([
      { date: '2025-03-01', hydration: 72, aging: 84, quality: 'ok', analyzerVersion: 1 },
    ]);
  });

  it('answers a repeated request with the stored check', async ({ server, member }) => {
    const request = await member.prepareCheck();
    const firstResponse = await member.submitCheck(request);
    server.analyzer.quality = 'blurred';

    expect(await member.submitCheck(request)).toEqual(firstResponse);
  });

  it('refuses a photo that cannot be scored', async ({ server, member }) => {
    vi.spyOn(server.analyzer, 'scoreCheck').mockResolvedValue({ errorCode: 'no_face' });

    expect(await readError(await member.post('/checks', await member.prepareCheck()))).toBe('422 no_face');
  });

  it('answers 503 when the worker crashes', async ({ server, member }) => {
    vi.spyOn(server.analyzer, 'scoreCheck').mockRejectedValue(new Error('worker exited with code: 1'));

    const response = await member.post('/checks', await member.prepareCheck());

    expect(await readError(response)).toBe('503 analysis_error');
  });

  it('succeeds on a retry after a worker crash', async ({ server, member }) => {
    vi.spyOn(server.analyzer, 'scoreCheck').mockRejectedValueOnce(new Error('worker exited with code: 1'));
    const request = await member.prepareCheck();
    await member.post('/checks', request);

    expect(await member.submitCheck(request)).toMatchObject({ countedCheckId: request.id });
  });
});

describe('re-takes', () => {
  it.for([
    [MORNING, EVENING],
    [EVENING, MORNING],
  ])('keeps the later capture when %s is uploaded first', async (captureTimes, { member }) => {
    for (const capturedAt of captureTimes) await member.takeCheck(capturedAt);

    expect(await listCaptureTimes(member)).toEqual([EVENING]);
  });

  it('names the counted check in reply to an earlier capture', async ({ member }) => {
    const { id } = await member.takeCheck(EVENING);

    expect(await member.takeCheck(MORNING)).toMatchObject({ check: null, countedCheckId: id });
  });

  it.for(['low_light', 'blurred', 'not_comparable'] as const)(
    'stores a %s re-take beside the check that counts',
    async (quality, { server, member }) => {
      const { id } = await member.takeCheck(MORNING);
      server.analyzer.quality = quality;

      expect(await member.takeCheck(EVENING)).toMatchObject({ check: { quality }, countedCheckId: id });
    },
  );

  it("leaves other days' checks alone", async ({ member }) => {
    await member.takeCheck(MORNING);

    await member.takeCheck(SECOND_DAY);

    expect(await listCaptureTimes(member)).toEqual([MORNING, SECOND_DAY]);
  });

  it('writes the replaced check to the deletion log', async ({ server, member }) => {
    const { id } = await member.takeCheck(MORNING);

    await member.takeCheck(EVENING);

    expect(await server.deletionLog.listRecordAddresses(member.userId)).toEqual([
      { collection: 'skinChecks', id },
    ]);
  });

  it('removes the photo of the replaced check', async ({ server, member }) => {
    const { photoKey } = await member.takeCheck(MORNING);

    await member.takeCheck(EVENING);
    await purgeDeletedMedia(server);

    expect(await server.mediaStore.findFile(photoKey)).toBeNull();
  });
});

describe('deletion', () => {
  it("revokes the photo's signed URL at once", async ({ member }) => {
    const { id, photoKey } = await member.takeCheck();
    const url = await member.signUrl(photoKey);

    await member.pushMutations(createMutation('skinChecks', id, null));

    expect(await readError(await member.get(url ?? ''))).toBe('404 media_not_found');
  });

  it('keeps a photo that another check shows', async ({ server, member }) => {
    const { id, photoKey } = await member.takeCheck(MORNING);
    await member.submitCheck({ ...(await member.prepareCheck(SECOND_DAY)), photoKey });

    await member.pushMutations(createMutation('skinChecks', id, null));
    await purgeDeletedMedia(server);

    expect(await server.mediaStore.findFile(photoKey)).not.toBeNull();
  });

  it('does not restore a deleted check on a repeated request', async ({ member }) => {
    const request = await member.prepareCheck();
    await member.submitCheck(request);
    await member.pushMutations(createMutation('skinChecks', request.id, null));

    expect(await member.submitCheck(request)).toEqual({ check: null, countedCheckId: null });
  });
});

describe('baselines', () => {
  it('makes no baseline of a low-quality first check', async ({ server, member }) => {
    server.analyzer.quality = 'low_light';

    expect(await member.takeCheck()).toMatchObject({ check: { baselineId: null } });
  });

  it("keeps the measurements after the baseline's check is deleted", async ({ server, member }) => {
    const { id } = await member.takeCheck(MORNING);
    await member.pushMutations(createMutation('skinChecks', id, null));
    const scoreCheck = vi.spyOn(server.analyzer, 'scoreCheck');

    await member.takeCheck(SECOND_DAY);

    expect(scoreCheck).toHaveBeenCalledWith(expect.objectContaining({ baseline: { fakeVersion: 1 } }));
  });

  it('gives concurrent first checks one baseline', async ({ member }) => {
    const results = await Promise.all(
      [MORNING, SECOND_DAY, THIRD_DAY].map((capturedAt) => member.takeCheck(capturedAt)),
    );

    expect([...new Set(results.map(({ check }) => check?.baselineId))]).toEqual([expect.any(String)]);
  });

  it('moves later checks to a new baseline', async ({ member }) => {
    const first = await member.takeCheck(MORNING);
    const second = await startNewBaseline(member, SECOND_DAY);

    const third = await member.takeCheck(THIRD_DAY);

    expect(third.check?.baselineId).toBe(second.check?.baselineId);
    expect(third.check?.baselineId).not.toBe(first.check?.baselineId);
  });

  it('compares a late upload with the baseline of its capture time', async ({ member }) => {
    const first = await member.takeCheck(MORNING);
    await startNewBaseline(member, THIRD_DAY);

    const lateUpload = await member.takeCheck(SECOND_DAY);

    expect(lateUpload.check).toMatchObject({ baselineId: first.check?.baselineId });
  });
});
