import { execFileSync } from 'node:child_process';
import { mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { createRequire } from 'node:module';
import os from 'node:os';
import path from 'node:path';
import { z } from 'zod';

export const MAX_BYTECODE_BYTES = 6_500_000;
const PLATFORMS = ['ios', 'android'] as const;

const metadataSchema = z.object({
  fileMetadata: z.record(z.enum(PLATFORMS), z.object({ bundle: z.string() })),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

interface PhoneBundle {
  platform: string;
  bytecodeBytes: number;
  /** Relative to the repository root, with a leading slash. */
  sourcePaths: string[];
}

async function readJson(filePath: string): Promise<unknown> {
  return JSON.parse(await readFile(filePath, 'utf8'));
}

/** Exports the release bundles as Hermes bytecode to a temporary directory, and describes them. */
export async function exportPhoneBundles(): Promise<PhoneBundle[]> {
  const outputDirectory = await mkdtemp(path.join(os.tmpdir(), 'tonelle-export-'));
  try {
    const expoPath = createRequire(import.meta.url).resolve('expo/bin/cli');
    const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
    execFileSync(
      process.execPath,
      [expoPath, 'export', ...platformArguments, '--source-maps', '--output-dir', outputDirectory],
      {
        stdio: ['ignore', 'ignore', 'inherit'],
        env: { EXPO_PUBLIC_API_URL: 'https://api.example.com', ...process.env },
      },
    );

    const { fileMetadata } = metadataSchema.parse(
      await readJson(path.join(outputDirectory, 'metadata.json')),
    );
    return await Promise.all(
      PLATFORMS.map(async (platform) => {
        const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
        const { sources } = sourceMapSchema.parse(await readJson(`${bundlePath}.map`));
        return { platform, bytecodeBytes: (await stat(bundlePath)).size, sourcePaths: sources };
      }),
    );
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
}

export function formatBundleSize({ platform, bytecodeBytes }: PhoneBundle): string {
  const outcome = bytecodeBytes <= MAX_BYTECODE_BYTES ? 'met' : 'MISSED';
  return `Hermes bytecode, ${platform}: ${(bytecodeBytes / 1e6).toFixed(2)} MB (target ${MAX_BYTECODE_BYTES / 1e6} MB or less: ${outcome})`;
}
