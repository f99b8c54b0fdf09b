import { z } from 'zod';
import { localDateSchema, type LocalDate } from '../dates/local-date';

const DATE_LENGTH = 'YYYY-MM-DD'.length;
const MAX_URL_LENGTH = 2000;

/** PostgreSQL's text and jsonb types reject NUL and unpaired surrogates. */
const UNSTORABLE_CHARACTER_PATTERN = /[\0\uD800-\uDFFF]/u;

/** Returns a schema for trimmed text of at most `maxLength` characters, which may be empty. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters`)
    .refine((text) => !UNSTORABLE_CHARACTER_PATTERN.test(text), 'Remove the unsupported characters');
}

export function createRequiredTextSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).min(1, 'This is required');
}

/** A slug for starter content, a random id for content that an editor creates. */
export const contentIdSchema = z.string().regex(/^[a-z0-9][a-z0-9-]{0,79}$/);

/** `<directory>/<name>.<extension>`, for example `photos/<uuid>.jpg` or `moodboards/soft-autumn-1.webp`. */
export const mediaKeySchema = z.string().regex(/^[a-z]{1,20}\/[a-z0-9-]{1,100}\.(jpg|png|webp|mp4)$/);

export const PHOTO_KEY_PREFIX = 'photos/';

/** A photo is private to its member, so content must never name one. */
export function isPhotoKey(key: string): boolean {
  return key.startsWith(PHOTO_KEY_PREFIX);
}

export const hexColorSchema = z.string().regex(/^#[0-9A-Fa-f]{6}$/, 'Use a color such as #B79B6E');

/** A 24-hour wall-clock time, formatted as `HH:mm`. */
export const clockTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

export const timestampSchema = z.iso.datetime().max('YYYY-MM-DDTHH:mm:ss.nnnnnnnnnZ'.length);

/** A host name and an optional path. It has no user name, which rules out an email address. */
const BARE_ADDRESS_PATTERN = /^[^\s/?#@:.][^\s/?#@:]*\.[^\s/?#@:.\d]{2,}(:\d+)?([/?#].*)?$/;

/** Adds `https://` to a bare address, and lowercases the scheme and host. */
function completeLink(text: string): string {
  const link = BARE_ADDRESS_PATTERN.test(text) ? `https://${text}` : text;
  return link.replace(/^https?:\/\/[^/?#@]*(?=[/?#]|$)/i, (origin) => origin.toLowerCase());
}

/** The link rule of the app's forms, the admin's forms, the product import and the API. */
export const webUrlSchema = createTextSchema(MAX_URL_LENGTH)
  .overwrite(completeLink)
  .pipe(
    z
      .url({ protocol: /^https?$/, error: 'Enter a web address, such as shop.com/my-serum' })
      .max(MAX_URL_LENGTH),
  );

/** `isAntiAging` is null until an editor decides, and only a draft may leave it so. */
export const antiAgingAnswerCheck = z.refine<{ published: boolean; isAntiAging: boolean | null }>(
  (item) => !item.published || item.isAntiAging !== null,
  { path: ['isAntiAging'], error: 'Say whether it’s anti-aging before publishing' },
);

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

export const pointSchema = z.tuple([z.number(), z.number()]);
export type Point = z.infer<typeof pointSchema>;

export const imageSizeSchema = z.object({ width: z.int().positive(), height: z.int().positive() });
export type ImageSize = z.infer<typeof imageSizeSchema>;

/** Returns `<date>_<uuid>`. The date prefix lets the phone partition history by month from ids alone. */
export function createDatedId(date: LocalDate, uuid: string): string {
  return `${date}_${uuid}`;
}

export function parseDatedId(datedId: string): { date: LocalDate; uuid: string } {
  return { date: datedId.slice(0, DATE_LENGTH), uuid: datedId.slice(DATE_LENGTH + 1) };
}

export const datedIdSchema = z
  .string()
  .regex(/^\d{4}-\d\d-\d\d_[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/)
  .refine((id) => localDateSchema.safeParse(parseDatedId(id).date).success, 'Invalid date prefix');
