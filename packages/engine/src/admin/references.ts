import type { ContentItem, ContentKind } from '../schemas/content';

/** The kinds whose items hold ids of other content. */
export const REFERRING_KINDS = ['lessons', 'looks', 'tips'] as const;
export type ReferringItem = ContentItem<(typeof REFERRING_KINDS)[number]>;

export interface ContentSelection {
  kind: ContentKind;
  ids: ReadonlySet<string>;
}

/**
 * Returns `item` without its references to `deleted`, or null if it has none. An item that loses its last
 * archetype is unpublished, because an empty `archetypeIds` would match every member.
 */
export function removeReferences(item: ReferringItem, deleted: ContentSelection): ReferringItem | null {
  const isKept = (id: string): boolean => !deleted.ids.has(id);

  if (deleted.kind === 'archetypes' && 'archetypeIds' in item && !item.archetypeIds.every(isKept)) {
    const archetypeIds = item.archetypeIds.filter(isKept);
    return { ...item, archetypeIds, published: item.published && archetypeIds.length > 0 };
  }
  if (deleted.kind === 'products' && 'productIds' in item && !item.productIds.every(isKept)) {
    return { ...item, productIds: item.productIds.filter(isKept) };
  }
  if (deleted.kind === 'lessons' && 'lessonId' in item && item.lessonId !== null && !isKept(item.lessonId)) {
    return { ...item, lessonId: null };
  }
  return null;
}
