import { toLocalDate } from '@tonelle/engine/dates/local-date';
import { generateRoutine } from '@tonelle/engine/routine/generate-routine';
import { proposeRoutineChanges } from '@tonelle/engine/routine/proposals';
import { createReview, isReviewOutdated } from '@tonelle/engine/routine/review';
import { listVisibleSteps } from '@tonelle/engine/routine/schedule';
import { SINGLETON_ID } from '@tonelle/engine/schemas/collections';
import type { RoutineReview } from '@tonelle/engine/schemas/routine';
import type { MemberCore } from '../member-core';
import { createSerialTask } from '../serial-task';
import { selectRecord, selectRecords, selectTraits } from '../sync/record-selectors';
import { unsubscribeOnAbort } from '../unsubscribe-on-abort';

/**
 * Creates the routine after the first scan. After a rescan that proposes no change it saves the review,
 * so that the member's next edit does not cause proposals.
 */
export function startRoutineGeneration(core: MemberCore): void {
  const { userId, adapters, records, content, checkpoint, stopSignal } = core;
  let evaluatedReview: RoutineReview | null = null;

  async function updateRoutine(): Promise<void> {
    const state = records.store.getState();
    const profile = selectRecord(state, 'profile', SINGLETON_ID);
    const traits = selectTraits(state);
    const products = content.store.getState().bundle?.products;
    if (stopSignal.aborted || !checkpoint.get().hasPulled || !profile || !traits || !products) return;

    const member = { ...traits, ...profile };
    const review = createReview(traits.scan.id, member);
    if (evaluatedReview && !isReviewOutdated(evaluatedReview, review)) return;
    evaluatedReview = review;

    const date = toLocalDate(new Date(adapters.getTime()));
    const savedReview = selectRecord(state, 'routineReview', SINGLETON_ID);
    if (savedReview === null) {
      const steps = generateRoutine({ userId, member, products, startedOn: date });
      await Promise.all(steps.map((step) => records.save('routineSteps', step.id, step, 'generated')));
      // The review is saved last, so that an interrupted run repeats and completes the routine.
      await records.save('routineReview', SINGLETON_ID, review, 'generated');
    } else if (isReviewOutdated(savedReview, review)) {
      const steps = listVisibleSteps(selectRecords(state, 'routineSteps'), profile.ageBand);
      const proposals = proposeRoutineChanges({ member, products, steps, date });
      if (proposals.length === 0) await records.save('routineReview', SINGLETON_ID, review);
    }
  }

  const runUpdate = createSerialTask(updateRoutine);
  unsubscribeOnAbort(
    stopSignal,
    [records, content, checkpoint].map(({ store }) => store.subscribe(() => void runUpdate())),
  );
  void runUpdate();
}
