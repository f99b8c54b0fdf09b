import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createTestLesson, createTestTip } from '../learn/testing/lesson-fixtures';
import type { ReminderId } from '../schemas/profile';
import { listDueReminders, listUpcomingReminders } from './due-reminders';
import { planReminders, type ReminderInputs } from './plan-reminders';
import { resolveReminderSettings } from './reminder-settings';

/** 3 or more from 10:00 to 15:00 UTC on 2027-06-11. */
const HOURLY = Array.from({ length: 24 }, (_, hour) => ({
  time: new Date(Date.UTC(2027, 5, 11, hour)).toISOString(),
  uv: hour >= 10 && hour <= 15 ? 3 : 0,
}));

/** Enables `reminderId` at 08:00, and returns its part of the plan. */
function planType(reminderId: ReminderId, overrides: Partial<ReminderInputs> = {}) {
  const reminder = { type: 'routine', time: '08:00', enabled: true } as const;
  return planReminders({
    today: '2027-06-11',
    settings: resolveReminderSettings([{ id: reminderId, ...reminder }], '08:00'),
    profile: { ageBand: '30-44', goals: [], rescanWeeks: 6 },
    traits: { scanDate: '2027-06-11', skinType: 'normal', concerns: [] },
    steps: [{ period: 'AM', active: true }],
    content: {
      tips: [createTestTip({ lessonId: 'gua-sha' })],
      lessons: [createTestLesson({ id: 'gua-sha' })],
      products: [],
    },
    uv: { hourly: HOURLY, lastAppliedAt: null },
    ...overrides,
  }).filter(({ id }) => id.startsWith(reminderId));
}

function listInstants(plan: ReturnType<typeof planReminders>) {
  return plan.map(
    ({ trigger }) => trigger.type === 'instant' && new Date(trigger.timeMs).toISOString().slice(5, 16),
  );
}

beforeEach(() => {
  vi.stubEnv('TZ', 'UTC');
});

afterEach(() => {
  vi.unstubAllEnvs();
});

describe('resolveReminderSettings', () => {
  it('derives separate morning and evening defaults from the profile’s time', () => {
    expect(resolveReminderSettings([], '07:30')).toMatchObject({
      routine_am: { time: '07:30' },
      routine_pm: { time: '20:30' },
    });
  });

  it('prefers a stored row', () => {
    const settings = resolveReminderSettings(
      [{ id: 'tip', type: 'tip', time: '12:15', enabled: false }],
      '07:30',
    );

    expect(settings.tip).toEqual({ type: 'tip', time: '12:15', enabled: false });
  });
});

describe('planReminders', () => {
  it.each([
    ['routine_am', '/'],
    ['skin_check', '/check/new'],
    ['rescan', '/scan'],
    ['tip', '/lesson/gua-sha'],
    ['uv_reapply', '/uv'],
  ] as const)('opens %s at %s', (reminderId, expectedPath) => {
    expect(planType(reminderId)[0]?.path).toBe(expectedPath);
  });

  it.each(['routine_am', 'skin_check', 'rescan', 'tip', 'uv_reapply'] as const)(
    'omits %s when it is disabled',
    (reminderId) => {
      const settings = resolveReminderSettings(
        [{ id: reminderId, type: 'tip', time: '08:00', enabled: false }],
        '08:00',
      );

      expect(planType(reminderId, { settings })).toEqual([]);
    },
  );

  it('omits the reminder of a period without steps', () => {
    expect(planType('routine_pm')).toEqual([]);
  });

  it('reminds on the rescan date', () => {
    expect(planType('rescan')[0]?.trigger).toEqual({ type: 'date', date: '2027-07-23', time: '08:00' });
  });

  it('reminds weekly once the rescan is overdue', () => {
    expect(planType('rescan', { today: '2027-07-25' }).map(({ id }) => id)).toEqual([
      'rescan_2027-07-30',
      'rescan_2027-08-06',
    ]);
  });

  it('omits a tip whose lesson is unpublished', () => {
    expect(
      planType('tip', {
        content: { tips: [createTestTip({ lessonId: 'gua-sha' })], lessons: [], products: [] },
      }),
    ).toEqual([]);
  });

  it('reminds to reapply every two hours while the index is 3 or more, and again the next day', () => {
    expect(listInstants(planType('uv_reapply')).slice(0, 4)).toEqual([
      '06-11T10:00',
      '06-11T12:00',
      '06-11T14:00',
      '06-12T10:00',
    ]);
  });

  it('restarts the two hours at the last sunscreen application', () => {
    const plan = planType('uv_reapply', {
      uv: { hourly: HOURLY, lastAppliedAt: '2027-06-11T11:40:00.000Z' },
    });

    expect(listInstants(plan)[0]).toBe('06-11T13:40');
  });
});

describe('listDueReminders', () => {
  it.each([
    ['07:59', 0],
    ['08:00', 1],
    ['11:59', 1],
    ['12:00', 0],
  ])('at %s lists %i of a reminder set for 08:00', (time, expectedCount) => {
    expect(listDueReminders(planType('routine_am'), new Date(`2027-06-11T${time}`))).toHaveLength(
      expectedCount,
    );
  });

  it('keeps a late-evening reminder due past midnight', () => {
    const plan = planType('routine_am', { settings: resolveReminderSettings([], '23:30') });

    expect(listDueReminders(plan, new Date('2027-06-11T00:20'))[0]?.occurrenceId).toBe(
      '2027-06-10_routine_am',
    );
  });

  it('lists only today’s tip', () => {
    expect(listDueReminders(planType('tip'), new Date('2027-06-11T09:00')).map(({ id }) => id)).toEqual([
      'tip_5',
    ]);
  });
});

describe('listUpcomingReminders', () => {
  it('omits one-time reminders that are past', () => {
    expect(
      listInstants(listUpcomingReminders(planType('uv_reapply'), new Date('2027-06-11T12:30Z')))[0],
    ).toBe('06-11T14:00');
  });
});
