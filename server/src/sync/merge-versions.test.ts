import fc from 'fast-check';
import { expect, it } from 'vitest';
import { getRecordKey, type StoredVersion } from './member-records';
import { mergeVersions } from './merge-versions';

const versionArbitrary = fc.record({
  collection: fc.constant('routineSteps'),
  id: fc.constantFrom('a', 'b', 'c'),
  editedAt: fc.nat(4),
  mutationId: fc.uuid(),
  data: fc.option(fc.record({ title: fc.string() }), { freq: 10 }),
});

function applyInBatches(versions: StoredVersion[], batchSize: number) {
  const storedVersions = new Map<string, StoredVersion>();
  for (let startIndex = 0; startIndex < versions.length; startIndex += batchSize) {
    const pushedVersions = versions.slice(startIndex, startIndex + batchSize);
    const { winners } = mergeVersions({
      pushedVersions,
      storedVersions,
      repeatedMutationIds: new Set(),
      recordCounts: {},
      nowMs: 100,
    });
    for (const winner of winners) storedVersions.set(getRecordKey(winner), winner);
  }
  return Object.fromEntries([...storedVersions].map(([key, version]) => [key, version.data]));
}

it('reaches the same data for any order, batching and repetition of mutations', () => {
  const deliveries = fc
    .uniqueArray(versionArbitrary, { selector: (version) => version.mutationId, minLength: 2 })
    .chain((versions) =>
      fc.tuple(
        fc.constant(versions),
        fc.shuffledSubarray([...versions, ...versions], { minLength: versions.length * 2 }),
      ),
    );

  fc.assert(
    fc.property(deliveries, fc.integer({ min: 1, max: 5 }), ([versions, shuffledVersions], batchSize) => {
      expect(applyInBatches(shuffledVersions, batchSize)).toEqual(applyInBatches(versions, 1));
    }),
    { seed: 17, numRuns: 300 },
  );
});
