import {
  CONCERN_LABELS,
  PRODUCT_CATEGORY_LABELS,
  SKIN_TYPE_LABELS,
  UNDERTONE_LABELS,
} from '../../schemas/labels';
import {
  CONCERN_TYPES,
  PRODUCT_CATEGORIES,
  SKIN_TYPES,
  UNDERTONES,
  type ConcernType,
  type ProductCategory,
  type SkinType,
  type Undertone,
} from '../../schemas/vocabulary';
import { CellError, foldKeyword } from './cell-text';

/** Indexes each value by its folded name, the plural of that name, and its synonyms. */
function indexKeywords<Value extends string>(
  values: readonly Value[],
  synonyms: Partial<Record<Value, string[]>>,
): Map<string, Value> {
  return new Map(
    values.flatMap((value) =>
      [value, ...(synonyms[value] ?? [])].map(foldKeyword).flatMap((keyword): [string, Value][] => [
        [keyword, value],
        [`${keyword}s`, value],
      ]),
    ),
  );
}

const CATEGORY_INDEX = indexKeywords(PRODUCT_CATEGORIES, {
  makeup_remover: ['micellar water'],
  cleanser: ['face wash'],
  mask: ['face mask'],
  exfoliant: ['exfoliator', 'scrub', 'peel'],
  eye_care: ['eye cream'],
  moisturizer: ['moisturiser', 'face cream'],
  lip_care: ['lip balm'],
  sunscreen: ['spf', 'sun cream', 'sun care'],
  blush: ['blusher', 'blushes'],
  contour: ['bronzer'],
  brow: ['eyebrow'],
  lipstick: ['lip gloss', 'lip color'],
  tool: ['brush', 'brushes'],
});
const SKIN_TYPE_INDEX = indexKeywords(SKIN_TYPES, {
  combination: ['combo'],
  dry: ['very dry'],
  oily: ['very oily'],
});
const UNDERTONE_INDEX = indexKeywords(UNDERTONES, {});
const CONCERN_INDEX = indexKeywords(CONCERN_TYPES, {
  breakouts: ['acne', 'blemishes'],
  visible_pores: ['pores'],
  uneven_texture: ['texture'],
  fine_lines: ['wrinkles'],
});

const TRUE_KEYWORDS = ['yes', 'y', 'true', '1'];
const FALSE_KEYWORDS = ['no', 'n', 'false', '0'];
const EVERYONE_KEYWORDS = [
  'all',
  'any',
  'everyone',
  'allskin',
  'allskintypes',
  'allskintypesincludingsensitive',
  'allundertones',
];

const LIST_SEPARATOR_PATTERN = /[,;|/&+\n]|\b(?:and|or|to)\b/i;
const RANGE_PATTERN = /(\w+)(?: skin)?[ -]to[ -](?:very )?(\w+)/gi;
/** From least to most oil. */
const SKIN_TYPE_SCALE: SkinType[] = ['dry', 'normal', 'combination', 'oily'];

export function parseCategory(cell: string): ProductCategory {
  const category = CATEGORY_INDEX.get(foldKeyword(cell));
  if (category !== undefined) return category;
  const { cleanser, foundation, other } = PRODUCT_CATEGORY_LABELS;
  throw new CellError(
    cell,
    `isn’t one of Tonelle’s categories, such as ${cleanser}, ${foundation} or ${other}.`,
  );
}

function parseKeywordList<Value extends string>(
  cell: string,
  index: Map<string, Value>,
  labels: Record<Value, string>,
): Value[] {
  if (EVERYONE_KEYWORDS.includes(foldKeyword(cell))) return [];
  const entries = cell.split(LIST_SEPARATOR_PATTERN).filter((entry) => entry.trim() !== '');
  const values = entries.map((entry) => {
    const value = index.get(foldKeyword(entry).replace(/skin(types?)?$/, ''));
    if (value !== undefined) return value;
    throw new CellError(entry.trim(), `isn’t one of ${Object.values(labels).join(', ')}.`);
  });
  return [...new Set(values)];
}

function listSkinTypesBetween(keywords: string[]): SkinType[] {
  const indices = keywords.map((keyword) =>
    SKIN_TYPE_SCALE.findIndex((skinType) => skinType === SKIN_TYPE_INDEX.get(foldKeyword(keyword))),
  );
  return indices.includes(-1) ? [] : SKIN_TYPE_SCALE.slice(Math.min(...indices) + 1, Math.max(...indices));
}

/** A range such as "normal to oily" includes the skin types between its ends. */
export function parseSkinTypes(cell: string): SkinType[] {
  const impliedTypes = [...cell.matchAll(RANGE_PATTERN)].flatMap(([, ...ends]) => listSkinTypesBetween(ends));
  return [...new Set([...parseKeywordList(cell, SKIN_TYPE_INDEX, SKIN_TYPE_LABELS), ...impliedTypes])];
}

export function parseUndertones(cell: string): Undertone[] {
  return parseKeywordList(cell, UNDERTONE_INDEX, UNDERTONE_LABELS);
}

export function parseConcerns(cell: string): ConcernType[] {
  return parseKeywordList(cell, CONCERN_INDEX, CONCERN_LABELS);
}

export function parseBoolean(cell: string): boolean {
  const keyword = foldKeyword(cell);
  if (TRUE_KEYWORDS.includes(keyword)) return true;
  if (FALSE_KEYWORDS.includes(keyword)) return false;
  throw new CellError(cell, 'isn’t Yes or No.');
}

/** Three digits need the "#", because "120" is more likely a shade number than #112200. */
export function parseHexColor(cell: string): string {
  const [, longDigits, shortDigits] = /^(?:#?([0-9A-F]{6})|#([0-9A-F]{3}))$/.exec(cell.toUpperCase()) ?? [];
  const digits = longDigits ?? shortDigits?.replace(/./g, '$&$&');
  if (digits === undefined) throw new CellError(cell, 'isn’t a color such as #B79B6E.');
  return `#${digits}`;
}
