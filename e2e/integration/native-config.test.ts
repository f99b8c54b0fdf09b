import { execFile } from 'node:child_process';
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '../..');

let scratchDirectory: string;

beforeAll(async () => {
  scratchDirectory = await mkdtemp(path.join(os.tmpdir(), 'tonelle-prebuild-'));
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    await cp(path.join(PROJECT_DIRECTORY, name), path.join(scratchDirectory, name), { recursive: true });
  }
  await symlink(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(scratchDirectory, 'node_modules'),
    'junction',
  );
  await promisify(execFile)(process.execPath, ['node_modules/expo/bin/cli', 'prebuild', '--no-install'], {
    cwd: scratchDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}, 300_000);

afterAll(() => rm(scratchDirectory, { recursive: true }));

function readGeneratedFile(relativePath: string) {
  return readFile(path.join(scratchDirectory, relativePath), 'utf8');
}

describe('the generated iOS project', () => {
  const readInfoPlist = () => readGeneratedFile('ios/Tonelle/Info.plist');

  it('asks only for the camera, photos and foreground location, in its own words', async () => {
    const descriptions = [
      ...(await readInfoPlist()).matchAll(/<key>NS(\w+)UsageDescription<\/key>\s*<string>(\S+)/g),
    ];

    expect(Object.fromEntries(descriptions.map(([, name, firstWord]) => [name, firstWord]))).toEqual({
      Camera: 'Tonelle',
      PhotoLibrary: 'Tonelle',
      LocationWhenInUse: 'Tonelle',
      // The development client's build phase removes this entry from release builds.
      LocalNetwork: 'Expo',
    });
  });

  it('forbids cleartext HTTP beyond the local network', async () => {
    expect(await readInfoPlist()).toMatch(/<key>NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  });

  it.each(['tonelle', 'app.tonelle.mobile'])('registers the URL scheme %s', async (scheme) => {
    expect(await readInfoPlist()).toContain(`<string>${scheme}</string>`);
  });

  it('follows the system theme', async () => {
    expect(await readInfoPlist()).toMatch(/<key>UIUserInterfaceStyle<\/key>\s*<string>Automatic</);
  });

  it('keeps face photos out of device backups', async () => {
    expect(await readGeneratedFile('ios/Tonelle/AppDelegate.swift')).toContain('isExcludedFromBackup = true');
  });

  it('has the Sign in with Apple entitlement', async () => {
    expect(await readGeneratedFile('ios/Tonelle/Tonelle.entitlements')).toContain(
      'com.apple.developer.applesignin',
    );
  });
});

describe('the generated AndroidManifest.xml', () => {
  const readManifest = () => readGeneratedFile('android/app/src/main/AndroidManifest.xml');

  it('requests no microphone, storage or precise location', async () => {
    const permissions = [
      ...(await readManifest()).matchAll(/<uses-permission android:name="android\.permission\.(\w+)"[^>]*>/g),
    ];

    const requestedNames = permissions
      .filter(([element]) => !element.includes('tools:node="remove"'))
      .map(([, name]) => name);

    expect(requestedNames.sort()).toEqual(['ACCESS_COARSE_LOCATION', 'CAMERA', 'INTERNET', 'VIBRATE']);
  });

  it('keeps face photos out of device backups', async () => {
    expect(await readManifest()).toContain('android:allowBackup="false"');
  });

  it('does not allow cleartext HTTP in release builds', async () => {
    expect(await readManifest()).not.toContain('usesCleartextTraffic');
  });

  it.each(['tonelle', 'app.tonelle.mobile'])('registers the URL scheme %s', async (scheme) => {
    expect(await readManifest()).toContain(`<data android:scheme="${scheme}"/>`);
  });
});
