import type { BulkResult, Usages } from '@tonelle/engine/admin/api';
import { REFERRING_KINDS, removeReferences, type ReferringItem } from '@tonelle/engine/admin/references';
import type { ContentKind } from '@tonelle/engine/schemas/content';
import { SEASONAL_ARCHETYPE_IDS } from '@tonelle/engine/schemas/vocabulary';
import type { Queryable } from '../database/database';
import { ApiError } from '../http/api-error';
import { deleteItems, readItems, writeItems, type ContentEdit } from './content-store';

const MAX_NAMED_USAGE_COUNT = 10;

interface Referrer {
  kind: ContentKind;
  item: ReferringItem;
  unlinkedItem: ReferringItem;
}

async function findReferrers(
  database: Queryable,
  deletedKind: ContentKind,
  ids: string[],
): Promise<Referrer[]> {
  const deleted = { kind: deletedKind, ids: new Set(ids) };
  const referrers: Referrer[] = [];
  for (const kind of REFERRING_KINDS) {
    for (const item of await readItems(database, kind)) {
      const unlinkedItem = removeReferences(item, deleted);
      if (unlinkedItem !== null) referrers.push({ kind, item, unlinkedItem });
    }
  }
  return referrers;
}

function listScanArchetypeIds(kind: ContentKind, ids: string[]): string[] {
  return kind === 'archetypes' ? SEASONAL_ARCHETYPE_IDS.filter((id) => ids.includes(id)) : [];
}

/** Returns what would be affected by deleting the selected items. */
export async function findUsages(database: Queryable, kind: ContentKind, ids: string[]): Promise<Usages> {
  const referrers = await findReferrers(database, kind, ids);
  const usages = referrers.map(({ kind: referrerKind, item, unlinkedItem }) => ({
    kind: referrerKind,
    lessonKind: 'kind' in item ? item.kind : null,
    id: item.id,
    title: item.title,
    willBeUnpublished: item.published && !unlinkedItem.published,
  }));
  return { usages, scanArchetypeIds: listScanArchetypeIds(kind, ids) };
}

/** Deletes the selected items. Items in use are deleted only if `shouldRemoveReferences` is true. */
export async function deleteContent(
  edit: ContentEdit,
  kind: ContentKind,
  { ids, shouldRemoveReferences }: { ids: string[]; shouldRemoveReferences: boolean },
): Promise<BulkResult> {
  const scanArchetypeIds = listScanArchetypeIds(kind, ids);
  if (scanArchetypeIds.length > 0) {
    throw new ApiError(409, 'scan_archetype', `The color scan assigns ${scanArchetypeIds.join(', ')}`);
  }

  const referrers = await findReferrers(edit.transaction, kind, ids);
  if (referrers.length > 0 && !shouldRemoveReferences) {
    const titles = referrers.slice(0, MAX_NAMED_USAGE_COUNT).map(({ item }) => `"${item.title}"`);
    throw new ApiError(409, 'content_in_use', `The selection is referenced by ${titles.join(', ')}`);
  }

  for (const referrerKind of REFERRING_KINDS) {
    const referrersOfKind = referrers.filter((referrer) => referrer.kind === referrerKind);
    await writeItems(
      edit,
      referrerKind,
      referrersOfKind.map((referrer) => referrer.unlinkedItem),
    );
  }
  return { changedCount: await deleteItems(edit, kind, ids), refusals: [] };
}
