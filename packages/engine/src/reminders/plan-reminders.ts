import { millisecondsInDay } from 'date-fns/constants';
import { combineDateAndTime, type ClockTime } from '../dates/clock-time';
import {
  addCalendarDays,
  countCalendarDays,
  DAYS_PER_WEEK,
  parseLocalDate,
  type LocalDate,
} from '../dates/local-date';
import { listSuitableTips } from '../learn/suggestions';
import { selectTip } from '../learn/tips';
import { getNextRescanDate, type Traits } from '../members/traits';
import { getCurrentPeriod } from '../routine/schedule';
import type { ContentBundle } from '../schemas/content';
import type { Profile } from '../schemas/profile';
import type { RoutineStep } from '../schemas/routine';
import type { UvSample } from '../schemas/uv';
import { listReapplyTimes } from '../uv/hourly-curve';
import type { ReminderSettings } from './reminder-settings';

/** A clear-sky curve barely changes within days, so it also covers mornings on which the app is not opened. */
const UV_CURVE_DAY_COUNT = 3;
const RESCAN_REMINDER_COUNT = 2;

/** Every type but `instant` follows the wall clock, through clock changes and travel. */
export type ReminderTrigger =
  | { type: 'daily'; time: ClockTime }
  /** `weekday` 0 is Sunday. */
  | { type: 'weekly'; weekday: number; time: ClockTime }
  | { type: 'date'; date: LocalDate; time: ClockTime }
  | { type: 'instant'; timeMs: number };

export interface PlannedReminder {
  /** Stable across plans. */
  id: string;
  title: string;
  body: string;
  /** The route that a tap opens. */
  path: string;
  trigger: ReminderTrigger;
}

export interface ReminderInputs {
  today: LocalDate;
  settings: ReminderSettings;
  profile: Pick<Profile, 'ageBand' | 'goals' | 'rescanWeeks'>;
  traits: Pick<Traits, 'scanDate' | 'skinType' | 'concerns'> | null;
  steps: readonly Pick<RoutineStep, 'period' | 'active'>[];
  content: Pick<ContentBundle, 'tips' | 'lessons' | 'products'>;
  uv: { hourly: readonly UvSample[]; lastAppliedAt: string | null };
}

const ROUTINE_REMINDERS = [
  {
    id: 'routine_am',
    period: 'AM',
    title: 'Your morning routine',
    body: 'A few minutes now, and you’re set for the day.',
  },
  {
    id: 'routine_pm',
    period: 'PM',
    title: 'Your evening routine',
    body: 'Time to take the day off your skin.',
  },
] as const;

function planRoutineReminders({ settings, steps }: ReminderInputs): PlannedReminder[] {
  return ROUTINE_REMINDERS.filter(
    ({ id, period }) => settings[id].enabled && steps.some((step) => step.active && step.period === period),
  ).map(({ id, title, body }) => ({
    id,
    title,
    body,
    path: '/',
    trigger: { type: 'daily', time: settings[id].time },
  }));
}

function planSkinCheckReminders({ settings, traits }: ReminderInputs): PlannedReminder[] {
  const { enabled, time } = settings.skin_check;
  if (!enabled || traits === null) return [];
  return [
    {
      id: 'skin_check',
      title: 'Today’s skin check',
      body: 'Ten seconds, in your usual spot and light.',
      path: '/check/new',
      trigger: { type: 'daily', time },
    },
  ];
}

/** Reminds on the rescan date, and then weekly until the member rescans. A plan holds the next two. */
function planRescanReminders({ today, settings, profile, traits }: ReminderInputs): PlannedReminder[] {
  const { enabled, time } = settings.rescan;
  if (!enabled || traits === null) return [];
  const dueDate = getNextRescanDate(traits.scanDate, profile.rescanWeeks);
  const overdueWeekCount = Math.max(0, Math.ceil(countCalendarDays(dueDate, today) / DAYS_PER_WEEK));
  return Array.from({ length: RESCAN_REMINDER_COUNT }, (_, index) => {
    const date = addCalendarDays(dueDate, (overdueWeekCount + index) * DAYS_PER_WEEK);
    return {
      id: `rescan_${date}`,
      title: 'Time for a fresh scan',
      body: 'Skin and coloring shift with the seasons. See what has changed.',
      path: '/scan',
      trigger: { type: 'date', date, time },
    };
  });
}

/** One weekly trigger for each of the next seven days, so that tips continue while the app stays closed. */
function planTipReminders({ today, settings, profile, traits, content }: ReminderInputs): PlannedReminder[] {
  const { enabled, time } = settings.tip;
  if (!enabled) return [];
  const lessonsById = new Map<string | null, ContentBundle['lessons'][number]>(
    content.lessons.map((lesson) => [lesson.id, lesson]),
  );
  const tips = listSuitableTips(content, profile.ageBand, traits);
  const period = getCurrentPeriod(combineDateAndTime(today, time));

  return Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => addCalendarDays(today, dayIndex)).flatMap(
    (date): PlannedReminder[] => {
      const tip = selectTip(tips, { goals: profile.goals, traits }, date, period);
      const lesson = tip && lessonsById.get(tip.lessonId);
      if (!lesson) return [];
      const weekday = parseLocalDate(date).getDay();
      return [
        {
          id: `tip_${weekday}`,
          title: tip.title,
          body: `Try “${lesson.title}”. It takes ${lesson.durationMin} min.`,
          path: `/lesson/${lesson.id}`,
          trigger: { type: 'weekly', weekday, time },
        },
      ];
    },
  );
}

function planReapplyReminders({ today, settings, uv }: ReminderInputs): PlannedReminder[] {
  if (!settings.uv_reapply.enabled) return [];
  const lastAppliedAt = uv.lastAppliedAt === null ? null : new Date(uv.lastAppliedAt);
  const dailyCurves = Array.from({ length: UV_CURVE_DAY_COUNT }, (_, dayIndex) =>
    uv.hourly.map((sample) => ({
      ...sample,
      time: new Date(Date.parse(sample.time) + dayIndex * millisecondsInDay).toISOString(),
    })),
  );
  return dailyCurves
    .flatMap((hourly) => listReapplyTimes(hourly, lastAppliedAt, parseLocalDate(today)))
    .map((time) => ({
      id: `uv_reapply_${time.getTime()}`,
      title: 'Time for sunscreen',
      body: 'The UV index is 3 or more. Reapply if you’re outdoors.',
      path: '/uv',
      trigger: { type: 'instant', timeMs: time.getTime() },
    }));
}

/** Returns the reminders from the start of `today` on: at most 48, below the 64 that iOS keeps. */
export function planReminders(inputs: ReminderInputs): PlannedReminder[] {
  return [
    ...planRoutineReminders(inputs),
    ...planSkinCheckReminders(inputs),
    ...planRescanReminders(inputs),
    ...planTipReminders(inputs),
    ...planReapplyReminders(inputs),
  ];
}
