import { exec } from 'node:child_process';
import os from 'node:os';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { baselines } from '@tonelle/server/database/schema';
import { DEFAULT_RATE_LIMITS } from '@tonelle/server/http/rate-limits';
import { startJobScheduler } from '@tonelle/server/jobs/job-scheduler';
import { waitForStopSignal } from '@tonelle/server/stop-signal';
import { UNMEASURED_BASELINE_VERSION } from './demo/demo-captures';
import { seedTestLogins, TEST_LOGINS } from './demo/test-logins';
import { parseDevFlags, USAGE, type DevFlags } from './dev-flags';
import { startMetroServers } from './metro-servers';
import { DEV_DATABASE_URL } from './server/databases';
import { FakeAnalyzer } from './server/fake-analyzer';
import { FakeUvSource } from './server/fake-uv-source';
import { startDevServer, type DevServerOptions } from './server/start-dev-server';

const MEDIA_DIRECTORY = fileURLToPath(new URL('../.data/media', import.meta.url));

/** `localhost` on a phone is the phone itself. */
function getLanAddress(): string {
  const addresses = Object.values(os.networkInterfaces()).flat();
  return addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address ?? 'localhost';
}

function selectFakes(flags: DevFlags): DevServerOptions {
  const fakes: DevServerOptions = {};
  if (flags['fake-uv']) fakes.uvSource = new FakeUvSource();
  if (flags['fake-analyzer'] || flags.confidence !== undefined) {
    const analyzer = new FakeAnalyzer();
    analyzer.confidence = flags.confidence ?? analyzer.confidence;
    fakes.analyzer = analyzer;
  }
  return fakes;
}

function printAddresses(flags: DevFlags, phoneApiUrl: string): void {
  console.log('\nTonelle is running. Ctrl+C stops it, and `npm run dev -- --help` lists the flags.\n');
  if (!flags['no-app']) {
    console.log(`  Browser preview   http://localhost:${flags['preview-port']}`);
    console.log(
      `  Metro for phones  http://${getLanAddress()}:${flags['metro-port']} (open it in a development build)`,
    );
  }
  console.log(`  Admin page        http://localhost:${flags.port}/admin`);
  console.log(`  API               http://localhost:${flags.port} (phones use ${phoneApiUrl})`);
  console.log('\nTest logins. Sign-in codes appear here when they are emailed.\n');
  for (const { email, description } of Object.values(TEST_LOGINS))
    console.log(`  ${email.padEnd(20)}${description}`);
  console.log();
}

async function runUntilStopped(flags: DevFlags): Promise<void> {
  const server = await startDevServer({
    ...selectFakes(flags),
    databaseUrl: DEV_DATABASE_URL,
    mediaDirectory: MEDIA_DIRECTORY,
    host: '0.0.0.0',
    port: flags.port,
    rateLimits: flags['rate-limits'] ? DEFAULT_RATE_LIMITS : {},
    onMail: ({ recipient, subject }) => console.log(`Mail to ${recipient}: ${subject}`),
  });
  await seedTestLogins(server);
  // The previous run may have used the other analyzer, whose measurements this one cannot read.
  await server.database.update(baselines).set({ analyzerVersion: UNMEASURED_BASELINE_VERSION });
  const jobScheduler = await startJobScheduler(server);
  console.log('Building the admin page...');
  await promisify(exec)('npm run build');

  const phoneApiUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://${getLanAddress()}:${flags.port}`;
  const stopSignal = waitForStopSignal();
  printAddresses(flags, phoneApiUrl);
  if (flags['no-app']) {
    await stopSignal;
  } else {
    const metroServers = startMetroServers(
      { port: flags['metro-port'], apiUrl: phoneApiUrl },
      { port: flags['preview-port'], apiUrl: server.url },
    );
    process.exitCode = await Promise.race([stopSignal.then(() => 0), metroServers.firstExit.then(() => 1)]);
    await metroServers.stop();
  }

  await jobScheduler.stop();
  await server.stop();
}

try {
  const flags = parseDevFlags(process.argv.slice(2));
  if (flags.help) console.log(USAGE);
  else await runUntilStopped(flags);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
