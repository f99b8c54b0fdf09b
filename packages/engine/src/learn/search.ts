import { GOAL_LABELS, LESSON_KIND_LABELS, SKILL_LEVEL_LABELS, SKIN_TYPE_LABELS } from '../schemas/labels';
import type { Lesson } from '../schemas/lesson';
import { foldText } from '../text/fold-text';

const MAX_QUERY_LENGTH = 100;

/** Shorter terms match across word boundaries by accident, such as "aha" in "a half". */
const MIN_COMPOUND_TERM_LENGTH = 5;

/** What people type, and the word that lessons use for it. */
const SYNONYMS = new Map([
  ['colour', 'color'],
  ['moisturis', 'moisturiz'],
  ['ageing', 'aging'],
  ['eyeliner', 'liner'],
  ['eyeshadow', 'shadow'],
  ['eyebrow', 'brow'],
  ['eyelash', 'lash'],
  ['blusher', 'blush'],
  ['acne', 'breakout'],
  ['pimple', 'breakout'],
  ['wrinkle', 'fine line'],
  ['sunblock', 'sunscreen'],
  ['hyperpigmentation', 'dark spot'],
  ['pregnancy', 'pregnant'],
]);
const SYNONYM_PATTERN = new RegExp(` (${[...SYNONYMS.keys()].join('|')})(\\w*)`, 'g');

interface SearchEntry<Item> {
  item: Item;
  /** Normalized text in descending order of relevance: title, description, steps and caution. */
  fields: string[];
}

/** Every word of `text` must be preceded by a space. */
function replaceSynonyms(text: string): string {
  return text.replace(
    SYNONYM_PATTERN,
    (_, synonym: string, suffix: string) => ` ${SYNONYMS.get(synonym) ?? synonym}${suffix}`,
  );
}

/**
 * Appends the replacements and keeps the original words, so that a partly typed synonym matches too. The
 * leading space lets a pattern anchor on the start of any word, including the first.
 */
function normalizeField(field: string): string {
  const text = ` ${foldText(field)}`;
  const synonyms = text.match(SYNONYM_PATTERN) ?? [];
  return text + replaceSynonyms(synonyms.join(''));
}

function listSearchFields(lesson: Lesson): string[] {
  const description = [
    lesson.summary,
    lesson.result,
    lesson.authorName,
    LESSON_KIND_LABELS[lesson.kind],
    SKILL_LEVEL_LABELS[lesson.level],
    ...lesson.goals.map((goal) => GOAL_LABELS[goal]),
    ...lesson.skinTypes.map((skinType) => SKIN_TYPE_LABELS[skinType]),
  ];
  const steps = lesson.steps.map((step) => `${step.title} ${step.text}`);
  return [lesson.title, description.join(' '), [...steps, lesson.caution].join(' ')].map(normalizeField);
}

export function createSearchIndex<Item extends { lesson: Lesson }>(
  items: readonly Item[],
): SearchEntry<Item>[] {
  return items.map((item) => ({ item, fields: listSearchFields(item.lesson) }));
}

function removePluralSuffix(term: string): string {
  return term.replace(/^(.+[cs]h)es$/, '$1').replace(/^(.{2,}[^s])s$/, '$1');
}

/**
 * Matches a word that starts with `term`. A long term may span words, so "guasha" finds "gua sha".
 * `term` needs no escaping, because `foldText` removes every metacharacter.
 */
function createTermPattern(term: string): RegExp {
  const stem = removePluralSuffix(term);
  return new RegExp(` ${stem.length < MIN_COMPOUND_TERM_LENGTH ? stem : Array.from(stem).join(' ?')}`);
}

/** Returns the mean index of the first field that each pattern matches, or Infinity when one matches none. */
function computeFieldRank(fields: readonly string[], patterns: readonly RegExp[]): number {
  let indexSum = 0;
  for (const pattern of patterns) {
    const fieldIndex = fields.findIndex((field) => pattern.test(field));
    if (fieldIndex === -1) return Infinity;
    indexSum += fieldIndex;
  }
  return indexSum / patterns.length;
}

/**
 * Returns the items that contain every term of `query`, title matches first and otherwise in index
 * order. Characters past `MAX_QUERY_LENGTH` are ignored, and a query without terms matches every item.
 */
export function searchLessons<Item>(index: readonly SearchEntry<Item>[], query: string): Item[] {
  const terms = replaceSynonyms(` ${foldText(query.slice(0, MAX_QUERY_LENGTH))}`)
    .trim()
    .split(' ');
  const patternSets = [terms.map(createTermPattern)];
  // The joined terms let "sun screen" find "sunscreen".
  if (terms.length > 1) patternSets.push([createTermPattern(terms.join(''))]);

  return index
    .map(({ item, fields }) => ({
      item,
      rank: Math.min(...patternSets.map((patterns) => computeFieldRank(fields, patterns))),
    }))
    .filter(({ rank }) => rank !== Infinity)
    .sort((first, second) => first.rank - second.rank)
    .map(({ item }) => item);
}
