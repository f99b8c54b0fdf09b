import type { ContentFilter, ContentRecord, ListQuery } from '@tonelle/engine/admin/api';
import { createContentMatcher, getSearchText } from '@tonelle/engine/admin/content-filter';
import { getContentTitle } from '@tonelle/engine/admin/content-items';
import type { ContentKind } from '@tonelle/engine/schemas/content';
import { readContentRevision } from '../content/content-table';
import type { Database } from '../database/database';
import { mapInBatches } from '../map-in-batches';
import { readRecords } from './content-store';

type SortOrder = ListQuery['sort'];

interface IndexEntry {
  record: ContentRecord;
  title: string;
  searchText: string;
  updatedAtMs: number;
}

interface KindIndex {
  revision: number | undefined;
  entries: Record<SortOrder, IndexEntry[]>;
}

const TITLE_COLLATOR = new Intl.Collator('en', { numeric: true });

function createEntry(record: ContentRecord): IndexEntry {
  return {
    record,
    title: getContentTitle(record.item),
    searchText: getSearchText(record.item),
    updatedAtMs: Date.parse(record.updatedAt),
  };
}

function sortEntries(entries: IndexEntry[]): KindIndex['entries'] {
  const byTitle = [...entries].sort((first, second) => TITLE_COLLATOR.compare(first.title, second.title));
  return {
    title: byTitle,
    updated: [...byTitle].sort((first, second) => second.updatedAtMs - first.updatedAtMs),
  };
}

/** The editors' lists, drafts included, kept sorted in memory and rebuilt when the content revision changes. */
export class ContentIndex {
  private readonly indexes = new Map<ContentKind, KindIndex>();

  constructor(private readonly database: Database) {}

  async findRecords(kind: ContentKind, filter: ContentFilter, sort: SortOrder): Promise<ContentRecord[]> {
    const isMatch = createContentMatcher(filter);
    const { entries } = await this.getIndex(kind);
    return entries[sort]
      .filter((entry) => isMatch(entry.record.item, entry.searchText))
      .map((entry) => entry.record);
  }

  private async getIndex(kind: ContentKind): Promise<KindIndex> {
    const revision = await readContentRevision(this.database);
    const cachedIndex = this.indexes.get(kind);
    if (cachedIndex !== undefined && cachedIndex.revision === revision) return cachedIndex;

    const entries = await mapInBatches(await readRecords(this.database, kind), createEntry);
    const index = { revision, entries: sortEntries(entries) };
    this.indexes.set(kind, index);
    return index;
  }
}
