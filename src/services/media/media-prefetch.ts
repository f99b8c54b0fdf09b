import type { MemberCore } from '../member-core';
import type { PicksCache } from '../picks/picks-cache';
import { selectRecords, selectTraits } from '../sync/record-selectors';
import { unsubscribeOnAbort } from '../unsubscribe-on-abort';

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

function listProductImageKeys({ records, content }: MemberCore, picks: PicksCache): string[] {
  const steps = selectRecords(records.store.getState(), 'routineSteps');
  const stepProductIds = new Set(steps.map(({ product }) => product?.productId));
  const catalog = content.store.getState().bundle?.products ?? [];
  const pickLists = Object.values(picks.get()?.picks ?? {});
  return [
    ...catalog.filter(({ id }) => stepProductIds.has(id)),
    ...pickLists.flat().map(({ product }) => product),
  ].flatMap(({ imageKey }) => imageKey ?? []);
}

/** Downloads the images of the profile, recent checks, routine and picks, so that they show offline. */
export function startMediaPrefetch(core: MemberCore, picks: PicksCache): void {
  function downloadMissingMedia(): void {
    if (core.sync.store.getState().outcome !== 'synced') return;
    const keys = [
      ...listProfileMediaKeys(core),
      ...listRecentCheckPhotoKeys(core),
      ...listProductImageKeys(core, picks),
    ];
    for (const key of keys) {
      if (core.media.peekUri(key) === null && !core.media.signer.isKeyRefused(key))
        void core.media.loadUri(key);
    }
  }
  unsubscribeOnAbort(core.stopSignal, [
    core.sync.successes.subscribe(downloadMissingMedia),
    core.content.store.subscribe(downloadMissingMedia),
    picks.store.subscribe(downloadMissingMedia),
  ]);
}
