import type { LocalDate } from '@tonelle/engine/dates/local-date';
import { isStepDue, listVisibleSteps, type StepRecord } from '@tonelle/engine/routine/schedule';
import type { RoutineMember } from '@tonelle/engine/routine/skin-needs';
import { sortSteps } from '@tonelle/engine/routine/step-order';
import { createDatedId } from '@tonelle/engine/schemas/primitives';
import type { ProductSwitch } from '@tonelle/engine/schemas/routine';
import type { Period } from '@tonelle/engine/schemas/vocabulary';
import { listPauseUpdates } from '@tonelle/engine/tracker/trial-stops';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useToday } from './clock';
import { useMemberServices } from './contexts';
import { useProfile, useTraits } from './member';
import { useHistory, useRecord, useRecords, useRecordWriter } from './records';

/** Returns null until the member has a `done` scan. */
export function useRoutineMember(): RoutineMember | null {
  const traits = useTraits();
  const profile = useProfile();
  return useMemo(() => traits && { ...traits, ...profile }, [traits, profile]);
}

/** Returns the steps of both periods that the member may see, without those whose deletion is pending. */
export function useSteps(): StepRecord[] {
  const steps = useRecords('routineSteps');
  const deletedIds = useStore(useMemberServices().stepDeletions.store, ({ value }) => value);
  const { ageBand } = useProfile();
  return useMemo(
    () => listVisibleSteps(steps, ageBand).filter(({ id }) => !deletedIds.includes(id)),
    [steps, ageBand, deletedIds],
  );
}

/** Still returns a step whose deletion is pending, so that its screen is unchanged while it closes. */
export function useStep(stepId: string): StepRecord | undefined {
  const { ageBand } = useProfile();
  return listVisibleSteps(useRecords('routineSteps'), ageBand).find(({ id }) => id === stepId);
}

/** Returns the steps of `period` in the member's order, paused ones included. */
export function usePeriodSteps(period: Period): StepRecord[] {
  const steps = useSteps();
  const order = useRecord('routineOrders', period);
  return useMemo(
    () =>
      sortSteps(
        steps.filter((step) => step.period === period),
        order?.stepIds ?? [],
      ),
    [steps, period, order],
  );
}

export interface ChecklistItem {
  step: StepRecord;
  isDone: boolean;
  toggleDone: () => void;
}

export function useChecklist(date: LocalDate, period: Period): ChecklistItem[] {
  const steps = usePeriodSteps(period);
  const { records: completions } = useHistory('routineCompletions', date, date);
  const { saveRecord } = useRecordWriter();
  return steps
    .filter((step) => isStepDue(step, date))
    .map((step) => {
      const completionId = createDatedId(date, step.id);
      const isDone = completions.some(({ id, done }) => id === completionId && done);
      return {
        step,
        isDone,
        toggleDone: () => void saveRecord('routineCompletions', completionId, { done: !isDone }),
      };
    });
}

interface RoutineActions {
  saveStep: (step: StepRecord) => void;
  saveOrder: (period: Period, stepIds: string[]) => void;
  addSwitch: (productSwitch: ProductSwitch) => void;
  deleteStep: (stepId: string) => void;
  /** Undoes `deleteStep` within a few seconds of it. */
  restoreStep: (stepId: string) => void;
}

/** Each action shows its result at once; the record store persists and queues it. */
export function useRoutineActions(): RoutineActions {
  const { stepDeletions } = useMemberServices();
  const { saveRecord, createUuid } = useRecordWriter();
  const switches = useRecords('productSwitches');
  const today = useToday();

  function saveStep(step: StepRecord): void {
    void saveRecord('routineSteps', step.id, step);
    for (const update of listPauseUpdates(switches, step, today))
      void saveRecord('productSwitches', update.id, update);
  }

  return {
    saveStep,
    saveOrder: (period, stepIds) => void saveRecord('routineOrders', period, { stepIds }),
    addSwitch: (productSwitch) => void saveRecord('productSwitches', createUuid(), productSwitch),
    deleteStep: stepDeletions.scheduleDeletion,
    restoreStep: stepDeletions.cancelDeletion,
  };
}
