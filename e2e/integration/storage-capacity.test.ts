import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createDemoHistory } from '../../dev/demo/demo-history';
import { createDemoMember } from '../../dev/demo/demo-member';
import { FakeAnalyzer } from '../../dev/server/fake-analyzer';
import { startDevServer, type DevServer } from '../../dev/server/start-dev-server';
import { SimulatedDevice } from './testing/simulated-device';

const MEBIBYTE = 1024 * 1024;
const SQLITE_PAGE_BYTES = 4096;

describe('five years of daily history in AsyncStorage', () => {
  let server: DevServer;
  let device: SimulatedDevice;

  beforeAll(async () => {
    server = await startDevServer({ analyzer: new FakeAnalyzer() });
    device = await SimulatedDevice.start(server.url, await createDemoMember(server, createDemoHistory(1825)));
  }, 180_000);

  afterAll(() => server.stop());

  function listEntrySizes() {
    return [...device.adapters.keyValueStore.entries].map(
      ([key, value]) => Math.ceil(Buffer.byteLength(key + value) / SQLITE_PAGE_BYTES) * SQLITE_PAGE_BYTES,
    );
  }

  it('is pulled whole', () => {
    expect(device.records.store.getState().months.skinChecks.length).toBeGreaterThanOrEqual(60);
  });

  it('fits Android’s total of 6 MB', () => {
    expect(listEntrySizes().reduce((total, size) => total + size)).toBeLessThan(6 * MEBIBYTE);
  });

  it('fits Android’s 2 MB per entry', () => {
    expect(Math.max(...listEntrySizes())).toBeLessThan(2 * MEBIBYTE);
  });
});
