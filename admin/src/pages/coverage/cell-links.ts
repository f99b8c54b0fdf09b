import type { CoverageCell } from '@tonelle/engine/admin/coverage';
import { LESSON_KINDS } from '@tonelle/engine/schemas/vocabulary';
import { getSection, type Section } from '../../sections';

export function getCellSection({ kind, preset }: CoverageCell): Section {
  return getSection({
    kind,
    lessonKind: LESSON_KINDS.find((lessonKind) => lessonKind === preset.kind) ?? null,
  });
}

/** Returns a link to a new item's form, filled in so that the item counts in `cell`. */
export function getNewItemLink(cell: CoverageCell): { to: string; state: Pick<CoverageCell, 'preset'> } {
  return { to: `${getCellSection(cell).path}/new`, state: { preset: cell.preset } };
}
