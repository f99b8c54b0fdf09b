import { z } from 'zod';
import { clockTimeSchema, createTextSchema, timestampSchema } from './primitives';
import { coordinatesSchema } from './uv';
import { AGE_BANDS, GOALS, REMINDER_TYPES, SKILL_LEVELS } from './vocabulary';

export const MIN_RESCAN_WEEKS = 4;
export const MAX_RESCAN_WEEKS = 8;
export const DEFAULT_RESCAN_WEEKS = 6;
export const DEFAULT_REMINDER_TIME = '08:00';
export const MAX_FIRST_NAME_LENGTH = 40;

export const profileSchema = z.object({
  /** Empty when the member gave no name. */
  firstName: createTextSchema(MAX_FIRST_NAME_LENGTH),
  ageBand: z.enum(AGE_BANDS),
  skillLevel: z.enum(SKILL_LEVELS),
  goals: z.array(z.enum(GOALS)).max(GOALS.length),
  rescanWeeks: z.int().min(MIN_RESCAN_WEEKS).max(MAX_RESCAN_WEEKS),
  reminderTime: clockTimeSchema,
  photoConsentAt: timestampSchema,
  createdAt: timestampSchema,
});
export type Profile = z.infer<typeof profileSchema>;

export const citySchema = z.object({
  name: createTextSchema(120),
  region: createTextSchema(120),
  country: createTextSchema(120),
  ...coordinatesSchema.shape,
});
export type City = z.infer<typeof citySchema>;

export const preferencesSchema = z.object({
  units: z.enum(['metric', 'imperial']),
  timeFormat: z.enum(['12h', '24h']),
  /** The manually chosen UV location; null selects the device position. */
  city: citySchema.nullable(),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = { units: 'metric', timeFormat: '12h', city: null };

/** One row per type, and two for `routine`. */
export const REMINDER_IDS = [
  'routine_am',
  'routine_pm',
  'skin_check',
  'uv_reapply',
  'rescan',
  'tip',
] as const;
export type ReminderId = (typeof REMINDER_IDS)[number];

export const reminderSchema = z.object({
  type: z.enum(REMINDER_TYPES),
  time: clockTimeSchema,
  enabled: z.boolean(),
});
export type Reminder = z.infer<typeof reminderSchema>;
