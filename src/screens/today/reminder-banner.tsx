import { isStepDue } from '@tonelle/engine/routine/schedule';
import { parseDatedId } from '@tonelle/engine/schemas/primitives';
import type { Period } from '@tonelle/engine/schemas/vocabulary';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Notice } from '../../components/ui/notice';
import { useRoutineDate, useToday } from '../../state/clock';
import { useHistory } from '../../state/records';
import { useDueReminders } from '../../state/reminders';
import { useSteps } from '../../state/routine';

/** Maps a reminder's id to whether the member has already done what it asks for. */
function useFulfilledReminders(): Partial<Record<string, boolean>> {
  const today = useToday();
  const routineDate = useRoutineDate();
  const steps = useSteps();
  const completions = useHistory('routineCompletions', routineDate, routineDate).records;
  const checks = useHistory('skinChecks', today, today).records;

  const doneStepIds = completions.filter(({ done }) => done).map(({ id }) => parseDatedId(id).uuid);
  const isPeriodDone = (period: Period): boolean =>
    steps
      .filter((step) => step.period === period && isStepDue(step, routineDate))
      .every(({ id }) => doneStepIds.includes(id));
  return { routine_am: isPeriodDone('AM'), routine_pm: isPeriodDone('PM'), skin_check: checks.length > 0 };
}

/** Shows the latest due reminder while the system does not show notifications. */
export function ReminderBanner(): ReactNode {
  const { dueReminders, dismissReminder } = useDueReminders();
  const fulfilledReminders = useFulfilledReminders();
  const reminder = dueReminders.find(({ id }) => !fulfilledReminders[id]);
  if (!reminder) return null;

  const openReminder = (): void => {
    dismissReminder(reminder);
    router.push(reminder.path);
  };
  return (
    <Notice
      icon="notifications-outline"
      title={reminder.title}
      message={reminder.body}
      // A routine reminder points to the checklist on this screen, so it needs no action.
      action={reminder.path === '/' ? undefined : { label: 'Open', onPress: openReminder }}
      onDismiss={() => dismissReminder(reminder)}
    />
  );
}
