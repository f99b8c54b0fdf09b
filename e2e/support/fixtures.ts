import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { test as baseTest, expect } from '@playwright/test';
import { renderPortrait } from '../../dev/portraits/render-portrait';
import { FakeAnalyzer } from '../../dev/server/fake-analyzer';
import { FakeUvSource } from '../../dev/server/fake-uv-source';
import { startDevServer, type DevServer } from '../../dev/server/start-dev-server';
import { CHROMIUM_ARGUMENTS, findChromium } from './chromium';
import { PreviewPhone } from './preview-phone';
import { startPreviewServer } from './preview-server';
import { getSummerTime } from './summer-day';

/** The clocks of `server` and `phone` start here, so that no test depends on when it runs. */
const START_TIME = getSummerTime('12:00');

interface TestFixtures {
  /** Set with `test.use` to run the production analyzer in place of `fakeAnalyzer`. */
  hasRealAnalyzer: boolean;
  fakeAnalyzer: FakeAnalyzer;
  /** The real API on a throwaway database of its own. */
  server: DevServer;
  phone: PreviewPhone;
  /** Sets what the camera sees, by default a well-lit portrait. Call it before the camera opens. */
  setCameraImage: (jpeg?: Buffer) => Promise<void>;
}

interface WorkerFixtures {
  previewUrl: string;
  cameraFilePath: string;
}

/* eslint-disable no-empty-pattern -- Playwright reads a fixture's dependencies from its destructuring pattern. */
export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  previewUrl: [
    async ({}, provide) => {
      const previewServer = await startPreviewServer();
      await provide(previewServer.url);
      await previewServer.stop();
    },
    { scope: 'worker' },
  ],
  cameraFilePath: [
    async ({}, provide) => {
      const directory = await mkdtemp(path.join(os.tmpdir(), 'tonelle-camera-'));
      await provide(path.join(directory, 'camera.mjpeg'));
      await rm(directory, { recursive: true });
    },
    { scope: 'worker' },
  ],
  launchOptions: [
    ({ cameraFilePath }, provide) =>
      provide({
        executablePath: findChromium(),
        args: [
          ...CHROMIUM_ARGUMENTS,
          '--use-fake-device-for-media-stream=fps=5',
          `--use-file-for-fake-video-capture=${cameraFilePath}`,
        ],
      }),
    { scope: 'worker' },
  ],
  baseURL: ({ previewUrl }, provide) => provide(previewUrl),
  hasRealAnalyzer: [false, { option: true }],
  fakeAnalyzer: ({}, provide) => provide(new FakeAnalyzer()),
  server: async ({ hasRealAnalyzer, fakeAnalyzer }, provide) => {
    const server = await startDevServer({
      analyzer: hasRealAnalyzer ? undefined : fakeAnalyzer,
      uvSource: new FakeUvSource(),
    });
    server.clock.setTime(START_TIME);
    await provide(server);
    await server.stop();
  },
  phone: async ({ server, page }, provide) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await page.clock.setSystemTime(server.clock.now());
    await provide(new PreviewPhone(page, server));
    expect(pageErrors, 'Uncaught errors in the app').toEqual([]);
  },
  setCameraImage: ({ context, cameraFilePath }, provide) =>
    provide(async (jpeg) => {
      await writeFile(cameraFilePath, jpeg ?? (await renderPortrait()).jpeg);
      await context.grantPermissions(['camera']);
    }),
});

export { expect };
