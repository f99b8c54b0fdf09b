import { SINGLETON_ID } from '@tonelle/engine/schemas/collections';
import { timestampSchema } from '@tonelle/engine/schemas/primitives';
import type { City } from '@tonelle/engine/schemas/profile';
import {
  coordinatesSchema,
  uvReadingSchema,
  uvResponseSchema,
  type Coordinates,
  type UvReading,
} from '@tonelle/engine/schemas/uv';
import {
  addCachedReading,
  findCachedReading,
  isReadingFresh,
  roundCoordinates,
} from '@tonelle/engine/uv/reading-cache';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { LocationSource } from '../../platform/adapters';
import type { MemberCore } from '../member-core';
import { createSerialTask } from '../serial-task';
import { loadPersistedValue, type PersistedValue } from '../storage/persisted-value';
import { selectRecord, type RecordState } from '../sync/record-selectors';
import { unsubscribeOnAbort } from '../unsubscribe-on-abort';

const STORAGE_KEY = 'uv';
const POSITION_TIMEOUT_MS = 15_000;

const storedUvSchema = z.object({
  readings: z.array(uvReadingSchema),
  /** The last rounded device position, which selects a cached reading before the next fix arrives. */
  position: coordinatesSchema.nullable(),
  lastAppliedAt: timestampSchema.nullable(),
});
type StoredUv = z.infer<typeof storedUvSchema>;

export type UvFailure = 'no_permission' | 'no_position' | 'no_session' | 'no_response';

export interface UvState {
  /** The latest reading for the chosen city or the device position, however old. */
  reading: UvReading | null;
  /** Why the latest refresh failed. While both this and `reading` are null, the first is in progress. */
  failure: UvFailure | null;
  /** When the member last reported applying sunscreen on this phone. */
  lastAppliedAt: string | null;
}

function selectCity(state: RecordState): City | null {
  return selectRecord(state, 'preferences', SINGLETON_ID)?.city ?? null;
}

/** Resolves with null on failure or timeout; expo-location's own request has no timeout. */
async function readPosition(location: LocationSource): Promise<Coordinates | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<null>((resolve) => {
    timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
  });
  const position = await Promise.race([location.getPosition().catch(() => null), timeout]);
  clearTimeout(timer);
  return position;
}

/** The UV reading with its one-hour cache, and the last sunscreen application. */
export class UvService {
  /** Notifies subscribers only when a field has changed. */
  readonly store: StoreApi<UvState>;
  private readonly updatePosition = createSerialTask(() => this.locateDevice());
  private readonly updateReading = createSerialTask(() => this.fetchReading());
  private positionFailure: UvFailure | null = null;
  private requestFailure: UvFailure | null = null;

  constructor(
    private readonly core: MemberCore,
    private readonly stored: PersistedValue<StoredUv>,
  ) {
    this.store = createStore(() => this.computeState());
    unsubscribeOnAbort(core.stopSignal, [
      core.sync.successes.subscribe(() => void this.refresh()),
      core.adapters.subscribeToForeground(() => void this.refresh()),
      core.records.store.subscribe((state, previousState) => {
        if (!shallow(selectCity(state), selectCity(previousState))) this.handleCityChange();
      }),
    ]);
  }

  /** Requests a reading unless a fresh one is cached. Never rejects, and never prompts for permission. */
  async refresh(): Promise<void> {
    if (this.getCity() === null) await this.updatePosition();
    await this.updateReading();
    this.publishState();
  }

  async recordApplication(): Promise<void> {
    await this.saveFields({ lastAppliedAt: new Date(this.core.adapters.getTime()).toISOString() });
  }

  private handleCityChange(): void {
    this.positionFailure = null;
    this.requestFailure = null;
    this.publishState();
    void this.refresh();
  }

  private getCity(): City | null {
    return selectCity(this.core.records.store.getState());
  }

  private async locateDevice(): Promise<void> {
    const { location } = this.core.adapters;
    const isGranted = (await location.permission.getStatus()) === 'granted';
    const position = isGranted ? await readPosition(location) : null;
    if (isGranted && position === null) {
      this.positionFailure = 'no_position';
      return;
    }
    this.positionFailure = isGranted ? null : 'no_permission';
    const roundedPosition = position && roundCoordinates(position);
    if (!shallow(roundedPosition, this.stored.get().position))
      await this.saveFields({ position: roundedPosition });
  }

  private async fetchReading(): Promise<void> {
    const { adapters, api } = this.core;
    const coordinates = this.getCity() ?? this.stored.get().position;
    const now = new Date(adapters.getTime());
    const cachedReading = this.computeState().reading;
    if (coordinates === null || (cachedReading && isReadingFresh(cachedReading, now))) return;

    const { latitude, longitude } = roundCoordinates(coordinates);
    const result = await api.requestJson('GET', `/uv?lat=${latitude}&lon=${longitude}`, uvResponseSchema);
    if (!result.ok) {
      this.requestFailure = result.failure.kind === 'unauthorized' ? 'no_session' : 'no_response';
      return;
    }
    this.requestFailure = null;
    const reading = { ...result.data, latitude, longitude, fetchedAt: now.toISOString() };
    await this.saveFields({ readings: addCachedReading(this.stored.get().readings, reading) });
  }

  private async saveFields(fields: Partial<StoredUv>): Promise<void> {
    if (this.core.stopSignal.aborted) return;
    const write = this.stored.set({ ...this.stored.get(), ...fields });
    this.publishState();
    await write.catch(() => this.core.reportProblem('This phone couldn’t store your sun data.'));
  }

  private computeState(): UvState {
    const { readings, position, lastAppliedAt } = this.stored.get();
    const city = this.getCity();
    const coordinates = city ?? position;
    return {
      reading: coordinates && findCachedReading(readings, coordinates),
      failure: (city ? null : this.positionFailure) ?? this.requestFailure,
      lastAppliedAt,
    };
  }

  private publishState(): void {
    const state = this.computeState();
    if (!shallow(state, this.store.getState())) this.store.setState(state);
  }
}

export async function loadUvService(core: MemberCore): Promise<UvService> {
  const emptyValue = { readings: [], position: null, lastAppliedAt: null };
  return new UvService(
    core,
    await loadPersistedValue(core.storage.values, STORAGE_KEY, storedUvSchema, emptyValue),
  );
}
