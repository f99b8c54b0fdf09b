import type { ContentItem } from '../schemas/content';

/** A form holds NaN for an unreadable number, which plain JSON would write as null. */
function serializeValue(value: unknown): string {
  return JSON.stringify(value, (_key, entry: unknown) => (Number.isNaN(entry) ? 'NaN' : entry));
}

/** Returns the top-level properties of `item` whose values differ from those of `base`. */
function getChangedEntries(base: ContentItem, item: ContentItem): [string, unknown][] {
  const baseValues = new Map<string, unknown>(Object.entries(base));
  return Object.entries(item).filter(
    ([name, value]) => serializeValue(value) !== serializeValue(baseValues.get(name)),
  );
}

export function listChangedProperties(base: ContentItem, item: ContentItem): string[] {
  return getChangedEntries(base, item).map(([name]) => name);
}

interface Merge<Item> {
  item: Item;
  /** The properties that both sides changed differently. `item` has the local value of each. */
  conflictingProperties: string[];
}

/** Applies the changes between `base` and `local` on top of `remote`, property by property. */
export function mergeItems<Item extends ContentItem>(base: Item, local: Item, remote: Item): Merge<Item> {
  const item = { ...remote, ...Object.fromEntries(getChangedEntries(base, local)) };
  const remoteChanges = listChangedProperties(base, remote);
  return {
    item,
    conflictingProperties: listChangedProperties(remote, item).filter((name) => remoteChanges.includes(name)),
  };
}
