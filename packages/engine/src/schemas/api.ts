import { z } from 'zod';
import { datedIdSchema, emailSchema, mediaKeySchema, timestampSchema } from './primitives';
import { scanAnswersSchema, scanPhotoKeysSchema } from './scan';
import { skinCheckSchema } from './skin-check';

export const SIGN_IN_CODE_LENGTH = 6;
export const MAX_PHOTO_BYTES = 15 * 1024 * 1024;
export const MAX_PHOTO_PIXELS = 50_000_000;
export const MAX_SIGNED_URL_COUNT = 100;

/** The body of every response with a status of 400 or more. */
export const errorResponseSchema = z.object({ error: z.object({ code: z.string(), message: z.string() }) });
export type ErrorResponse = z.infer<typeof errorResponseSchema>;

/** Returns the digits of a typed or pasted sign-in code, such as "123 456" or full-width digits. */
export function normalizeSignInCode(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '');
}

export const accountSchema = z.object({
  userId: z.uuid(),
  email: z.string().nullable(),
  /** The server's proof that `userId` belonged to `email`. Absent in sessions from version 1.0.0. */
  signature: z.string().max(100).optional(),
});
export type Account = z.infer<typeof accountSchema>;

export const codeRequestSchema = z.object({ email: emailSchema });

export const verifyRequestSchema = z.object({
  email: emailSchema,
  code: z.string().max(40).overwrite(normalizeSignInCode),
  /** The account whose session on this phone has ended. */
  previousAccount: accountSchema.optional(),
});

export const SOCIAL_PROVIDERS = ['apple', 'google'] as const;
export type SocialProvider = (typeof SOCIAL_PROVIDERS)[number];

export const socialRequestSchema = z.object({
  provider: z.enum(SOCIAL_PROVIDERS),
  identityToken: z.string().min(1).max(8192),
  nonce: z.string().min(16).max(128),
  /** Apple only. It lets the server revoke the authorization when the account is deleted. */
  authorizationCode: z.string().min(1).max(1024).optional(),
  previousAccount: accountSchema.optional(),
});
export type SocialRequest = z.infer<typeof socialRequestSchema>;

export const sessionSchema = accountSchema.extend({
  token: z.string(),
  /** Why the request's `previousAccount` no longer exists: its member deleted it, or a restore lost it. */
  previousAccountStatus: z.enum(['deleted', 'lost']).optional(),
});
export type Session = z.infer<typeof sessionSchema>;

export const uploadResponseSchema = z.object({ key: mediaKeySchema });

export const signedUrlsRequestSchema = z.object({
  keys: z.array(mediaKeySchema).min(1).max(MAX_SIGNED_URL_COUNT),
});

/** Maps each readable key to a path and query, relative to the API's address. */
export const signedUrlsResponseSchema = z.object({ urls: z.record(z.string(), z.string()) });

export const analyzeRequestSchema = z.object({ photoKeys: scanPhotoKeysSchema, answers: scanAnswersSchema });
export type AnalyzeRequest = z.infer<typeof analyzeRequestSchema>;

export const checkRequestSchema = z.object({
  id: datedIdSchema,
  capturedAt: timestampSchema,
  photoKey: mediaKeySchema,
  startsNewBaseline: z.boolean(),
});
export type CheckRequest = z.infer<typeof checkRequestSchema>;

export const checkResponseSchema = z.object({
  /** Null when the check was deleted, or replaced by a later capture of the same day. */
  check: skinCheckSchema.nullable(),
  /** The id of the `ok` check that counts for the day, if there is one. */
  countedCheckId: datedIdSchema.nullable(),
});
export type CheckResponse = z.infer<typeof checkResponseSchema>;
