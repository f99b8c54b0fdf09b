import { z } from 'zod';

const pathSchema = z.string().min(1);
const entrySchema = z.object({
  photoPath: pathSchema,
  whiteReferencePath: pathSchema.nullish(),
  baselinePath: pathSchema.nullish(),
});
export type ManifestEntry = z.infer<typeof entrySchema>;

export type ManifestLine = ManifestEntry | { errorMessage: string };

function parseLine(text: string, lineNumber: number): ManifestLine {
  try {
    return entrySchema.parse(JSON.parse(text));
  } catch (error) {
    const cause = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    return { errorMessage: `Manifest line ${lineNumber} is invalid: ${cause}` };
  }
}

/** Parses JSON Lines. Blank lines are skipped, and an invalid line keeps its position as an error. */
export function parseManifest(text: string): ManifestLine[] {
  // trim() also removes a byte order mark and a carriage return.
  const lines = text.split('\n').map((line) => line.trim());
  return lines.flatMap((line, index) => (line === '' ? [] : [parseLine(line, index + 1)]));
}
