import { createPrivateKey } from 'node:crypto';
import os from 'node:os';
import { clampValue } from '@tonelle/engine/math/scalar';
import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;
const MAX_DEFAULT_WORKER_COUNT = 4;

const requiredTextSchema = z.string({ error: 'is required' }).trim();

const commaSeparatedListSchema = z
  .string()
  .default('')
  .transform((text) => text.split(/[\s,]+/).filter((item) => item !== ''));

const proxyAddressSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: 'must list IP addresses or CIDR ranges',
});

function createIntegerSchema(minValue: number, maxValue: number): z.ZodType<number> {
  const error = `must be an integer from ${minValue} to ${maxValue}`;
  return z.coerce.number({ error }).int(error).min(minValue, error).max(maxValue, error);
}

const APPLE_KEY_VARIABLES = ['APPLE_TEAM_ID', 'APPLE_KEY_ID', 'APPLE_PRIVATE_KEY'] as const;

const appleIdSchema = z
  .string()
  .trim()
  .regex(/^[A-Z0-9]{10}$/, 'must be 10 capital letters or digits');

function isEs256PrivateKey(pemText: string): boolean {
  try {
    return createPrivateKey(pemText).asymmetricKeyDetails?.namedCurve === 'prime256v1';
  } catch {
    return false;
  }
}

/** An environment file without multiline values writes each line break as `\n`. */
const applePrivateKeySchema = z
  .string()
  .overwrite((text) => text.replaceAll('\\n', '\n'))
  .refine(isEs256PrivateKey, 'must be the PEM text of a P-256 private key (the .p8 file)');

/** Leaves two cores to the event loop and the image codec's threads, so that saturation does not delay sync. */
export function getDefaultWorkerCount(): number {
  return clampValue(os.availableParallelism() - 2, 1, MAX_DEFAULT_WORKER_COUNT);
}

const variablesSchema = z.object({
  DATABASE_URL: requiredTextSchema.regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  SECRET_KEY: requiredTextSchema.min(MIN_SECRET_LENGTH, `must have at least ${MIN_SECRET_LENGTH} characters`),
  SMTP_URL: requiredTextSchema.pipe(
    z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  ),
  MAIL_FROM: requiredTextSchema.includes('@', { error: 'must hold an email address' }),
  MEDIA_DIRECTORY: requiredTextSchema,
  DELETION_LOG_DIRECTORY: z.string().trim().optional(),
  HOST: z.string().trim().default('127.0.0.1'),
  PORT: createIntegerSchema(0, 65_535).default(3000),
  TRUSTED_PROXIES: commaSeparatedListSchema.pipe(z.array(proxyAddressSchema)),
  APPLE_CLIENT_IDS: commaSeparatedListSchema,
  APPLE_TEAM_ID: appleIdSchema.optional(),
  APPLE_KEY_ID: appleIdSchema.optional(),
  APPLE_PRIVATE_KEY: applePrivateKeySchema.optional(),
  GOOGLE_CLIENT_IDS: commaSeparatedListSchema,
  ANALYSIS_WORKER_COUNT: createIntegerSchema(1, 64).default(getDefaultWorkerCount),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'], {
      error: 'must be debug, info, warn, error or silent',
    })
    .default('info'),
});

const configSchema = variablesSchema.superRefine((variables, context) => {
  const missingNames = APPLE_KEY_VARIABLES.filter((name) => variables[name] === undefined);
  if (missingNames.length === APPLE_KEY_VARIABLES.length) return;
  for (const name of missingNames) {
    context.addIssue({
      code: 'custom',
      path: [name],
      message: 'is required with the other Apple key variables',
    });
  }
});

export type Config = z.infer<typeof configSchema>;

/** An operator's mistake. The message names each invalid variable, and never a secret. */
export class ConfigError extends Error {}

/** Validates the environment. An empty variable counts as unset. */
export function parseConfig(environment: Partial<Record<string, string>>): Config {
  const setVariables = Object.entries(environment).filter(([, value]) => value?.trim() !== '');
  const result = configSchema.safeParse(Object.fromEntries(setVariables));
  if (result.success) return result.data;
  const messages = result.error.issues.map((issue) => `${String(issue.path[0])} ${issue.message}`);
  throw new ConfigError(`Invalid configuration: ${messages.join('; ')}`);
}
