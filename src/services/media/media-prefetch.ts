import type { MemberCore } from '../member-core';
import { selectRecords, selectTraits } from '../sync/record-selectors';

const RECENT_CHECK_COUNT = 7;

function listProfileMediaKeys({ records, content }: MemberCore): string[] {
  const traits = selectTraits(records.store.getState());
  if (traits === null) return [];
  const archetype = content.store.getState().bundle?.archetypes.find(({ id }) => id === traits.archetypeId);
  return [traits.scan.photoKeys.face_shape, ...(archetype?.moodboardKeys ?? [])];
}

function listRecentCheckPhotoKeys({ records }: MemberCore): string[] {
  const state = records.store.getState();
  return state.months.skinChecks
    .slice(-2)
    .flatMap((month) => selectRecords(state, 'skinChecks', month))
    .sort((first, second) => (first.id < second.id ? -1 : 1))
    .slice(-RECENT_CHECK_COUNT)
    .map(({ photoKey }) => photoKey);
}

/** Downloads the scan photo, moodboard and recent check photos, so that a second phone shows them offline. */
export function startMediaPrefetch(core: MemberCore): void {
  function downloadMissingMedia(): void {
    if (core.stopSignal.aborted || core.sync.store.getState().outcome !== 'synced') return;
    for (const key of [...listProfileMediaKeys(core), ...listRecentCheckPhotoKeys(core)]) {
      if (core.media.peekUri(key) === null) void core.media.loadUri(key);
    }
  }
  core.sync.successes.subscribe(downloadMissingMedia);
  core.content.store.subscribe(downloadMissingMedia);
}
