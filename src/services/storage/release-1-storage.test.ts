import { COLLECTIONS, isCollectionName } from '@tonelle/engine/schemas/collections';
import { z } from 'zod';
import { createTestDevice } from '../../testing/test-device';
import { loadAppServices } from '../app-services';
import { selectRecord } from '../sync/record-selectors';
import fixture from './testing/release-1-storage.json' with { type: 'json' };

const rowsSchema = z.array(z.tuple([z.string(), z.number(), z.looseObject({})]));

/** One `[collection, id, data]` for each record in the fixture. */
const STORED_RECORDS = Object.keys(COLLECTIONS)
  .filter(isCollectionName)
  .flatMap((collection) =>
    Object.entries(fixture.values)
      .filter(([key]) => key.includes(`/records/${collection}`))
      .flatMap(([, text]) => rowsSchema.parse(JSON.parse(text)))
      .map(([id, , data]) => [collection, id, data] as const),
  );

/** Starts the app offline on the storage that release 1.0.0 wrote. */
async function openFixture() {
  const { api, adapters } = createTestDevice();
  api.isOffline = true;
  for (const [key, value] of Object.entries(fixture.values)) await adapters.keyValueStore.set(key, value);
  for (const [path, text] of Object.entries(fixture.documents))
    await adapters.documents.writeText(path, text);

  const { session, themeMode } = await loadAppServices(adapters, jest.fn());
  const { member } = session.store.getState();
  if (member === null) throw new Error('The stored session was not restored');
  await member.records.loadMonths('skinChecks', ['2026-12']);
  await jest.advanceTimersByTimeAsync(0);
  session.stop();
  return { ...member, themeMode };
}

describe('phone storage of release 1.0.0', () => {
  it('has no record of a collection that this release lacks', () => {
    expect(STORED_RECORDS).toHaveLength(14);
  });

  it.each(STORED_RECORDS)('opens the %s record %s whole', async (collection, id, data) => {
    const { records } = await openFixture();

    expect(selectRecord(records.store.getState(), collection, id)).toMatchObject(data);
  });

  it.each<[string, (services: Awaited<ReturnType<typeof openFixture>>) => unknown, unknown]>([
    ['unsent tick', ({ records }) => records.listUnsent().map(({ data }) => data), [{ done: true }]],
    ['pull state', ({ checkpoint }) => checkpoint.get().hasPulled, true],
    ['theme', ({ themeMode }) => themeMode.get(), 'dark'],
    ['scan draft', ({ scan }) => Object.keys(scan.draft.get().captures), ['face_shape']],
    ['pending check', ({ checkQueue }) => checkQueue.state.get().pendingChecks.length, 1],
    ['content', ({ content }) => content.store.getState().bundle?.archetypes[0]?.name, 'Soft Autumn'],
    ['UV reading', ({ uv }) => uv.store.getState().reading?.timeZone, 'Europe/Berlin'],
    ['picks', ({ picks }) => picks.get()?.picks.lipstick.length, 1],
    [
      'download',
      ({ downloads }) => downloads.entries.get().filter(({ sizeBytes }) => sizeBytes !== null).length,
      1,
    ],
    ['dismissed reminder', ({ reminders }) => reminders.dismissals.get(), ['2027-01-08_routine_am']],
  ])('keeps the %s', async (_name, selectValue, expectedValue) => {
    expect(selectValue(await openFixture())).toEqual(expectedValue);
  });
});
