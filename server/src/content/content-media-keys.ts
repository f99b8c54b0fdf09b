import { listMediaKeys } from '@tonelle/engine/admin/content-items';
import { CONTENT_KINDS, type ContentBundle } from '@tonelle/engine/schemas/content';

/** Returns every media key that an item of `content` names. */
export function collectMediaKeys(content: ContentBundle): Set<string> {
  return new Set(CONTENT_KINDS.flatMap((kind) => content[kind].flatMap((item) => listMediaKeys(kind, item))));
}
