import { setImmediate } from 'node:timers/promises';

/** Validating this many content items takes a few milliseconds. */
const BATCH_SIZE = 100;

/** Maps `items` in order and yields to the event loop after each batch, so that other requests are served. */
export async function mapInBatches<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    results.push(mapItem(item));
    if (results.length % BATCH_SIZE === 0) await setImmediate();
  }
  return results;
}
