import type { Session } from '@tonelle/engine/schemas/api';
import { createMemoryAdapters, type MemoryAdapters } from '../../../dev/memory/memory-adapters';
import { ApiClient } from '../../../src/services/api/api-client';
import { selectRecords } from '../../../src/services/sync/record-selectors';
import { RecordStore } from '../../../src/services/sync/record-store';
import { loadSyncCheckpoint } from '../../../src/services/sync/sync-checkpoint';
import { synchronizeRecords, type SyncDependencies } from '../../../src/services/sync/sync-engine';

type NetworkFault = 'none' | 'lost_request' | 'lost_response';

function throwProblem(message: string): never {
  throw new Error(`Unexpected sync problem: ${message}`);
}

function createApiClient(adapters: MemoryAdapters, { token }: Session): ApiClient {
  return new ApiClient(adapters, { getToken: () => Promise.resolve(token), onUnauthorized: throwProblem });
}

async function loadDependencies(adapters: MemoryAdapters, api: ApiClient): Promise<SyncDependencies> {
  const values = adapters.keyValueStore;
  const checkpoint = await loadSyncCheckpoint(values);
  const records = new RecordStore({ adapters, values, checkpoint, reportProblem: throwProblem });
  await records.load();
  return { adapters, api, records, checkpoint, reportProblem: throwProblem };
}

/** The app's record store and sync engine, without timers, on a network that fails on demand. */
export class SimulatedDevice {
  private faults: NetworkFault[] = [];
  private readonly sentPushes: { url: string; body: RequestInit['body']; headers: RequestInit['headers'] }[] =
    [];

  private constructor(
    readonly adapters: MemoryAdapters,
    private dependencies: SyncDependencies,
  ) {
    adapters.fetch = (url, init) => this.sendRequest(url, init);
  }

  /** Signs in, which includes one successful synchronization. */
  static async start(apiUrl: string, session: Session, getTime = Date.now): Promise<SimulatedDevice> {
    const adapters = { ...createMemoryAdapters({ apiUrl, fetch }), getTime };
    const api = createApiClient(adapters, session);
    const device = new SimulatedDevice(adapters, await loadDependencies(adapters, api));
    await device.synchronize();
    return device;
  }

  get records(): RecordStore {
    return this.dependencies.records;
  }

  /** `faults` apply to the run's requests in order. */
  async synchronize(faults: readonly NetworkFault[] = []): Promise<void> {
    this.faults = [...faults];
    await synchronizeRecords(this.dependencies);
  }

  /** Delivers an earlier push again, late and out of order, and discards its response. */
  async redeliverPush(requestIndex: number): Promise<void> {
    const push = this.sentPushes[requestIndex % this.sentPushes.length];
    if (push) await (await fetch(push.url, { ...push, method: 'POST' })).text();
  }

  async restart(): Promise<void> {
    this.dependencies = await loadDependencies(this.adapters, this.dependencies.api);
  }

  /** Keeps the records of a lost account under the session of its successor, and synchronizes. */
  async continueInAccount(session: Session): Promise<void> {
    const { checkpoint } = this.dependencies;
    await checkpoint.set({ ...checkpoint.get(), cursor: 0 });
    this.dependencies.api = createApiClient(this.adapters, session);
    await this.synchronize();
  }

  getStepTitles(): Record<string, string> {
    return Object.fromEntries(
      selectRecords(this.records.store.getState(), 'routineSteps').map(({ id, title }) => [id, title]),
    );
  }

  private async sendRequest(url: string, init: RequestInit): Promise<Response> {
    if (init.method === 'POST') this.sentPushes.push({ url, body: init.body, headers: init.headers });
    const fault = this.faults.shift() ?? 'none';
    if (fault === 'none') return fetch(url, init);
    if (fault === 'lost_response') await (await fetch(url, init)).text();
    throw new TypeError('Network request failed');
  }
}
