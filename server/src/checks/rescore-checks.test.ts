import { expect, vi } from 'vitest';
import { AnalyzerBusyError } from '../analysis/analyzer';
import { users } from '../database/schema';
import { it } from '../testing/server-test';
import type { TestMember } from '../testing/test-members';
import { createMutation } from '../testing/test-mutations';
import type { TestServer } from '../testing/test-server';
import { rescoreOutdatedChecks } from './rescore-checks';

it.afterEach(({ server }) => server.database.delete(users).execute());

/** Takes one check under version 1, and one under version 2, which measures the baseline again. */
async function takeChecksAcrossUpgrade({ analyzer }: TestServer, member: TestMember) {
  const outdatedCheck = await member.takeCheck('2025-03-01T08:00:00Z');
  analyzer.version = 2;
  analyzer.scores = { hydration: 50, texture: 50, pores: 50, aging: 50 };
  await member.takeCheck('2025-03-02T08:00:00Z');
  return { ...outdatedCheck, cursor: (await member.pullPage()).cursor };
}

it('scores an outdated check again within its baseline', async ({ server, member }) => {
  const { check } = await takeChecksAcrossUpgrade(server, member);

  await rescoreOutdatedChecks(server);

  const expectedCheck = { hydration: 50, analyzerVersion: 2, baselineId: check?.baselineId };
  expect(await member.pullData('skinChecks')).toMatchObject([expectedCheck, expectedCheck]);
});

it('gives the analyzer measurements of its own version', async ({ server, member }) => {
  await member.takeCheck();
  server.analyzer.version = 2;
  const scoreCheck = vi.spyOn(server.analyzer, 'scoreCheck');

  await rescoreOutdatedChecks(server);

  expect(scoreCheck).toHaveBeenLastCalledWith(expect.objectContaining({ baseline: { fakeVersion: 2 } }));
});

it('marks a check whose photo is lost as not comparable', async ({ server, member }) => {
  const { photoKey, cursor } = await takeChecksAcrossUpgrade(server, member);
  await server.mediaStore.removeFile(photoKey);

  await rescoreOutdatedChecks(server);

  expect(await member.pullData('skinChecks', cursor)).toMatchObject([{ quality: 'not_comparable' }]);
});

it('waits for a busy analyzer', async ({ server, member }) => {
  const { cursor } = await takeChecksAcrossUpgrade(server, member);
  vi.spyOn(server.analyzer, 'scoreCheck').mockRejectedValueOnce(new AnalyzerBusyError());

  await rescoreOutdatedChecks(server);

  expect(await member.pullData('skinChecks', cursor)).toMatchObject([{ hydration: 50 }]);
});

it('changes nothing when the analyzer fails', async ({ server, member }) => {
  const { cursor } = await takeChecksAcrossUpgrade(server, member);
  vi.spyOn(server.analyzer, 'scoreCheck').mockRejectedValue(new Error('worker exited with code: 1'));

  await rescoreOutdatedChecks(server);

  expect(await member.pullData('skinChecks', cursor)).toEqual([]);
});

it('does not restore a check that is deleted during scoring', async ({ server, member }) => {
  const { id, cursor } = await takeChecksAcrossUpgrade(server, member);
  vi.spyOn(server.analyzer, 'scoreCheck').mockImplementationOnce(async () => {
    await member.pushMutations(createMutation('skinChecks', id, null));
    return server.analyzer.scoreCheck();
  });

  await rescoreOutdatedChecks(server);

  expect(await member.pullData('skinChecks', cursor)).toEqual([null]);
});
