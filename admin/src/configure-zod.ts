import { z } from 'zod';

/** Returns the message of an issue for which the engine's schemas define none. */
function describeIssue(issue: z.core.$ZodRawIssue): string | undefined {
  if (issue.code === 'too_big') {
    return issue.origin === 'array'
      ? `Keep this to ${issue.maximum} or fewer`
      : `Use ${issue.maximum} or less`;
  }
  if (issue.code === 'too_small') return `Use ${issue.minimum} or more`;
  if (issue.code === 'invalid_type') return 'Enter a number';
  return undefined;
}

// The content security policy forbids the `new Function` that zod tries when a schema is defined.
z.config({ jitless: true, customError: describeIssue });
