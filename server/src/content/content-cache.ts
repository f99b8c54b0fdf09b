import { CONTENT_SCHEMAS } from '@tonelle/engine/admin/content-items';
import { filterContentForAge, isMinor } from '@tonelle/engine/members/age-rules';
import type { ContentBundle, ContentItem, ContentKind } from '@tonelle/engine/schemas/content';
import type { AgeBand } from '@tonelle/engine/schemas/vocabulary';
import type { Database } from '../database/database';
import { contentItems } from '../database/schema';
import { mapInBatches } from '../map-in-batches';
import { readContentRevision } from './content-table';

interface ContentSnapshot {
  all: ContentBundle;
  adult: ContentBundle;
  minor: ContentBundle;
}

function isPublished(item: { published: boolean }): boolean {
  return item.published;
}

async function readSnapshot(database: Database): Promise<ContentSnapshot> {
  const rows = await database.select().from(contentItems).orderBy(contentItems.sequenceNumber);
  function parseItems<Kind extends ContentKind>(kind: Kind): Promise<ContentItem<Kind>[]> {
    const rowsOfKind = rows.filter((row) => row.kind === kind);
    return mapInBatches(rowsOfKind, (row) => CONTENT_SCHEMAS[kind].parse(row.data));
  }
  const all = {
    archetypes: await parseItems('archetypes'),
    products: await parseItems('products'),
    looks: await parseItems('looks'),
    lessons: await parseItems('lessons'),
    tips: await parseItems('tips'),
  };
  const adult = {
    archetypes: all.archetypes.filter(isPublished),
    products: all.products.filter(isPublished),
    looks: all.looks.filter(isPublished),
    lessons: all.lessons.filter(isPublished),
    tips: all.tips.filter(isPublished),
  };
  return { all, adult, minor: filterContentForAge(adult, '13-17') };
}

/**
 * Content in memory, revalidated by a one-row query on every call. A returned bundle keeps its identity
 * until content changes, so it can key a `WeakMap` of derived values. Callers must not mutate it.
 */
export class ContentCache {
  private entry: { revision: number | undefined; snapshot: Promise<ContentSnapshot> } | null = null;

  constructor(private readonly database: Database) {}

  /** Returns the published items that a member of `ageBand` may see, foundation shades included. */
  async getPublishedContent(ageBand: AgeBand): Promise<ContentBundle> {
    const snapshot = await this.getSnapshot();
    return isMinor(ageBand) ? snapshot.minor : snapshot.adult;
  }

  /** Returns every item, drafts included. */
  async getAllContent(): Promise<ContentBundle> {
    return (await this.getSnapshot()).all;
  }

  private async getSnapshot(): Promise<ContentSnapshot> {
    const revision = await readContentRevision(this.database);
    if (this.entry === null || this.entry.revision !== revision) {
      this.entry = { revision, snapshot: readSnapshot(this.database) };
    }
    try {
      return await this.entry.snapshot;
    } catch (error) {
      this.entry = null;
      throw error;
    }
  }
}
