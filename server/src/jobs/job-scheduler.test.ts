import { setTimeout } from 'node:timers/promises';
import { expect, vi } from 'vitest';
import { it } from '../testing/server-test';
import { startJobScheduler } from './job-scheduler';

it('runs the purge when the scheduler starts', async ({ server, member, onTestFinished }) => {
  const key = await member.uploadPhoto();
  await member.delete('/me');

  const scheduler = await startJobScheduler(server);
  onTestFinished(scheduler.stop);

  await expect.poll(() => server.mediaStore.findFile(key)).toBeNull();
});

it('ends a running job at its next step when it stops', async ({ server, member }) => {
  for (const day of [1, 2, 3, 4, 5]) await member.takeCheck(`2025-03-0${day}T08:00:00Z`);
  const analysis = await server.analyzer.scoreCheck();
  const scoreSpy = vi
    .spyOn(server.analyzer, 'scoreCheck')
    .mockImplementation(() => setTimeout(1000, analysis));
  server.analyzer.version = 2;
  const scheduler = await startJobScheduler(server);
  await expect.poll(() => scoreSpy).toHaveBeenCalled();
  const startedCallCount = scoreSpy.mock.calls.length;

  await scheduler.stop();

  expect(scoreSpy).toHaveResolvedTimes(startedCallCount);
});

it('completes a logged account deletion when it starts', async ({ server, member, onTestFinished }) => {
  await server.deletionLog.addAccount(member.userId, []);

  const scheduler = await startJobScheduler(server);
  onTestFinished(scheduler.stop);

  await expect.poll(async () => (await member.get('/sync/pull')).status).toBe(401);
});
