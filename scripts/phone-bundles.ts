import { execFileSync } from 'node:child_process';
import { mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { createRequire } from 'node:module';
import os from 'node:os';
import path from 'node:path';
import { z } from 'zod';

/** The budget for each platform's bytecode, debug information included. */
export const MAX_BUNDLE_SIZE_MB = 6.5;

const PLATFORMS = ['ios', 'android'] as const;

const metadataSchema = z.object({
  fileMetadata: z.record(z.enum(PLATFORMS), z.object({ bundle: z.string() })),
});

/**
 * Exports the release bundles as Hermes bytecode to a temporary directory, and passes each to `inspectBundle`.
 *
 * @param hasSourceMaps Moves the debug information out of the bytecode, into `<bundlePath>.map`.
 */
export async function inspectPhoneBundles(
  hasSourceMaps: boolean,
  inspectBundle: (platform: string, bundlePath: string) => Promise<void>,
): Promise<void> {
  const outputDirectory = await mkdtemp(path.join(os.tmpdir(), 'tonelle-export-'));
  const exportArguments = [
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...(hasSourceMaps ? ['--source-maps'] : []),
    '--output-dir',
    outputDirectory,
  ];
  try {
    const expoPath = createRequire(import.meta.url).resolve('expo/bin/cli');
    execFileSync(process.execPath, [expoPath, 'export', ...exportArguments], {
      stdio: ['ignore', 'ignore', 'inherit'],
      env: { EXPO_PUBLIC_API_URL: 'https://api.example.com', ...process.env },
    });
    const metadataText = await readFile(path.join(outputDirectory, 'metadata.json'), 'utf8');
    const { fileMetadata } = metadataSchema.parse(JSON.parse(metadataText));
    for (const platform of PLATFORMS) {
      await inspectBundle(platform, path.join(outputDirectory, fileMetadata[platform].bundle));
    }
  } finally {
    await rm(outputDirectory, { recursive: true, force: true });
  }
}

export async function readSizeMb(bundlePath: string): Promise<number> {
  return (await stat(bundlePath)).size / 1_000_000;
}
