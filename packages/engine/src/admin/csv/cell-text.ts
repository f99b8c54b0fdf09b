import { foldText } from '../../text/fold-text';

const MAX_QUOTED_LENGTH = 40;

/**
 * Spreadsheets evaluate a cell that starts with one of these characters. Leading apostrophes are part of the
 * pattern so that escaping is reversible for text that already looks escaped.
 */
const FORMULA_PATTERN = /^'*[=+\-@＝＋－＠]/;

/** A cell that cannot be read. Editors see the message. */
export class CellError extends Error {
  constructor(cell: string, problem: string) {
    const excerpt = cell.length > MAX_QUOTED_LENGTH ? `${cell.slice(0, MAX_QUOTED_LENGTH)}…` : cell;
    super(`“${excerpt}” ${problem}`);
  }
}

export function escapeFormula(text: string): string {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

/** Returns the text that a cell shows: composed, trimmed, without control characters or a formula escape. */
export function cleanCell(cell: string): string {
  const text = cell
    .normalize('NFC')
    .replace(/\r\n?/g, '\n')
    .replace(/[^\S\n]+/g, ' ')
    .replace(/[^\P{Cc}\n]/gu, '')
    .trim();
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}

/** Returns the form in which "Eye care", "eye_care" and "EYECARE." are equal. */
export function foldKeyword(text: string): string {
  return foldText(text).replaceAll(' ', '');
}

/** A quoted entry, or text up to a separator. A comma between digits is part of a name: 1,2-Hexanediol. */
const LIST_ENTRY_PATTERN = /\s*"((?:[^"]|"")*)"\s*(?=[,;|\n]|$)|((?:\d,(?=\d)|[^,;|\n])+)/g;

export function splitList(text: string): string[] {
  return [...text.matchAll(LIST_ENTRY_PATTERN)]
    .map(([, quotedEntry, plainEntry = '']) => quotedEntry?.replaceAll('""', '"') ?? plainEntry.trim())
    .filter((entry) => entry !== '');
}

export function joinList(entries: string[]): string {
  return entries
    .map((entry) => (/[",;|\n]/.test(entry) ? `"${entry.replaceAll('"', '""')}"` : entry))
    .join(', ');
}
