import { toLocalDate } from '@tonelle/engine/dates/local-date';
import { filterContentForAge } from '@tonelle/engine/members/age-rules';
import { listUpcomingReminders } from '@tonelle/engine/reminders/due-reminders';
import { planReminders, type PlannedReminder } from '@tonelle/engine/reminders/plan-reminders';
import { resolveReminderSettings } from '@tonelle/engine/reminders/reminder-settings';
import { listVisibleSteps } from '@tonelle/engine/routine/schedule';
import { SINGLETON_ID } from '@tonelle/engine/schemas/collections';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { MemberCore } from '../member-core';
import { createSerialTask } from '../serial-task';
import { loadPersistedValue, type PersistedValue } from '../storage/persisted-value';
import { selectRecord, selectRecords, selectTraits } from '../sync/record-selectors';
import { unsubscribeOnAbort } from '../unsubscribe-on-abort';
import type { UvService } from '../uv/uv-service';

/** More than can be due at one time. */
const MAX_DISMISSAL_COUNT = 20;

function computePlan({ records, content }: MemberCore, uv: UvService, now: Date): PlannedReminder[] {
  const state = records.store.getState();
  const profile = selectRecord(state, 'profile', SINGLETON_ID);
  if (profile === null) return [];
  const { bundle } = content.store.getState();
  const { reading, lastAppliedAt } = uv.store.getState();
  return planReminders({
    today: toLocalDate(now),
    profile,
    settings: resolveReminderSettings(selectRecords(state, 'reminders'), profile.reminderTime),
    traits: selectTraits(state),
    steps: listVisibleSteps(selectRecords(state, 'routineSteps'), profile.ageBand),
    content: bundle ? filterContentForAge(bundle, profile.ageBand) : { tips: [], lessons: [], products: [] },
    uv: { hourly: reading?.hourly ?? [], lastAppliedAt },
  });
}

/** Keeps the phone's scheduled notifications equal to the plan that follows from the member's data. */
export class ReminderScheduler {
  readonly store = createStore<{ plan: readonly PlannedReminder[] }>(() => ({ plan: [] }));
  /** Plans again, and reschedules if anything changed. Never rejects. */
  readonly refresh = createSerialTask(() => this.applyPlan());
  private appliedSignature: string | null = null;

  private constructor(
    private readonly core: MemberCore,
    private readonly uv: UvService,
    /** The occurrence ids that the member closed in the in-app banner. */
    readonly dismissals: PersistedValue<string[]>,
  ) {}

  static async load(core: MemberCore, uv: UvService): Promise<ReminderScheduler> {
    const dismissals = await loadPersistedValue(
      core.storage.values,
      'dismissed-reminders',
      z.array(z.string()),
      [],
    );
    const scheduler = new ReminderScheduler(core, uv, dismissals);
    const requestRefresh = (): void => void scheduler.refresh();
    unsubscribeOnAbort(core.stopSignal, [
      core.records.store.subscribe(requestRefresh),
      core.content.store.subscribe(requestRefresh),
      uv.store.subscribe(requestRefresh),
      core.adapters.subscribeToForeground(requestRefresh),
    ]);
    requestRefresh();
    return scheduler;
  }

  dismissOccurrence(occurrenceId: string): Promise<void> {
    return this.dismissals.set([...this.dismissals.get(), occurrenceId].slice(-MAX_DISMISSAL_COUNT));
  }

  private async applyPlan(): Promise<void> {
    const { adapters, stopSignal } = this.core;
    try {
      const isGranted = (await adapters.notifications.permission.getStatus()) === 'granted';
      const now = new Date(adapters.getTime());
      const plan = computePlan(this.core, this.uv, now);
      // Android converts wall-clock triggers to instants when it schedules them, so a new UTC offset is a change.
      const signature = JSON.stringify({ plan, isGranted, offsetMinutes: now.getTimezoneOffset() });
      if (stopSignal.aborted || signature === this.appliedSignature) return;

      this.store.setState({ plan });
      await adapters.notifications.replaceScheduled(isGranted ? listUpcomingReminders(plan, now) : []);
      this.appliedSignature = signature;
    } catch {
      // The next refresh schedules everything again.
      this.appliedSignature = null;
    }
  }
}
