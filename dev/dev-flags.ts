import { parseArgs } from 'node:util';
import { z } from 'zod';

export const USAGE = `Usage: npm run dev -- [flags]
  --fake-analyzer      return canned analysis results
  --confidence NUMBER  the fake analyzer's confidence, 0 to 1; implies --fake-analyzer
  --fake-uv            return a UV index of 7.2
  --rate-limits        apply the production rate limits, which are otherwise off
  --no-app             start neither Metro nor the browser preview
  --port PORT          the API and the admin page (default 3000)
  --metro-port PORT    Metro for phones (default 8081)
  --preview-port PORT  the browser preview (default 8082)`;

const portSchema = z.coerce.number({ error: 'must be an integer from 1 to 65535' }).int().min(1).max(65_535);

const flagsSchema = z.object({
  help: z.boolean().default(false),
  'fake-analyzer': z.boolean().default(false),
  confidence: z.coerce.number({ error: 'must be a number from 0 to 1' }).min(0).max(1).optional(),
  'fake-uv': z.boolean().default(false),
  'rate-limits': z.boolean().default(false),
  'no-app': z.boolean().default(false),
  port: portSchema.default(3000),
  'metro-port': portSchema.default(8081),
  'preview-port': portSchema.default(8082),
});

export type DevFlags = z.infer<typeof flagsSchema>;

export function parseDevFlags(args: string[]): DevFlags {
  const { values } = parseArgs({
    args,
    options: {
      help: { type: 'boolean' },
      'fake-analyzer': { type: 'boolean' },
      confidence: { type: 'string' },
      'fake-uv': { type: 'boolean' },
      'rate-limits': { type: 'boolean' },
      'no-app': { type: 'boolean' },
      port: { type: 'string' },
      'metro-port': { type: 'string' },
      'preview-port': { type: 'string' },
    },
  });
  const result = flagsSchema.safeParse(values);
  if (result.success) return result.data;
  throw new RangeError(
    result.error.issues.map((issue) => `--${issue.path.join('')} ${issue.message}`).join('; '),
  );
}
