import { z } from 'zod';
import { matchesAudience } from '../members/audience';
import type { ContentBundle } from '../schemas/content';
import {
  FACE_SHAPE_LABELS,
  LOOK_CATEGORY_LABELS,
  PRODUCT_CATEGORY_LABELS,
  SKILL_LEVEL_LABELS,
  SKIN_TYPE_LABELS,
  UNDERTONE_LABELS,
} from '../schemas/labels';
import {
  FACE_SHAPES,
  LESSON_KINDS,
  LOOK_CATEGORIES,
  SKILL_LEVELS,
  SKIN_TYPES,
  UNDERTONES,
  type LessonKind,
  type ProductCategory,
} from '../schemas/vocabulary';

const SKIN_TYPE_CATEGORIES: ProductCategory[] = ['cleanser', 'serum', 'moisturizer', 'sunscreen'];
const UNDERTONE_CATEGORIES: ProductCategory[] = [
  'foundation',
  'blush',
  'eyeshadow',
  'lipstick',
  'clothing_accent',
];
const LESSON_COLUMN_LABELS: Record<LessonKind, string> = {
  epic: 'Epics',
  article: 'Articles',
  massage: 'Massages',
};

const coverageCellSchema = z.object({
  kind: z.enum(['looks', 'lessons', 'products']),
  label: z.string(),
  /** Published items that reach the row's members, including those that match everyone. */
  count: z.int(),
  /** The field values of a new item that would count in this cell. */
  preset: z.record(z.string(), z.union([z.string(), z.array(z.string())])),
});
export type CoverageCell = z.infer<typeof coverageCellSchema>;

const coverageRowSchema = z.object({ id: z.string(), label: z.string(), cells: z.array(coverageCellSchema) });
export type CoverageRow = z.infer<typeof coverageRowSchema>;

export const coverageSchema = z.object({
  archetypes: z.array(coverageRowSchema),
  faceShapes: z.array(coverageRowSchema),
  skinTypes: z.array(coverageRowSchema),
  undertones: z.array(coverageRowSchema),
});
export type Coverage = z.infer<typeof coverageSchema>;

type Preset = CoverageCell['preset'];

/** Returns the published items whose audience matches `value`. */
function filterByAudience<Item extends { published: boolean }>(
  items: Item[],
  value: string,
  getAudience: (item: Item) => string[],
): Item[] {
  return items.filter((item) => item.published && matchesAudience(getAudience(item), value));
}

function countLooks(looks: ContentBundle['looks'], audience: Preset): CoverageCell[] {
  return LOOK_CATEGORIES.map((category) => ({
    kind: 'looks',
    label: LOOK_CATEGORY_LABELS[category],
    count: looks.filter((look) => look.category === category).length,
    preset: { ...audience, category },
  }));
}

function countEpicsByLevel(lessons: ContentBundle['lessons'], audience: Preset): CoverageCell[] {
  return SKILL_LEVELS.map((level) => ({
    kind: 'lessons',
    label: SKILL_LEVEL_LABELS[level],
    count: lessons.filter((lesson) => lesson.kind === 'epic' && lesson.level === level).length,
    preset: { ...audience, kind: 'epic', level },
  }));
}

function countLessonsByKind(lessons: ContentBundle['lessons'], audience: Preset): CoverageCell[] {
  return LESSON_KINDS.map((kind) => ({
    kind: 'lessons',
    label: LESSON_COLUMN_LABELS[kind],
    count: lessons.filter((lesson) => lesson.kind === kind).length,
    preset: { ...audience, kind },
  }));
}

function countProducts(
  products: ContentBundle['products'],
  categories: ProductCategory[],
  audience: Preset,
): CoverageCell[] {
  return categories.map((category) => ({
    kind: 'products',
    label: PRODUCT_CATEGORY_LABELS[category],
    count: products.filter((product) => product.category === category).length,
    preset: { ...audience, category },
  }));
}

/** Counts the published content for each archetype, face shape, skin type and undertone. */
export function computeCoverage({
  archetypes,
  looks,
  lessons,
  products,
}: Omit<ContentBundle, 'tips'>): Coverage {
  return {
    archetypes: archetypes.map(({ id, name }) => {
      const matchingLooks = filterByAudience(looks, id, (look) => look.archetypeIds);
      const matchingLessons = filterByAudience(lessons, id, (lesson) => lesson.archetypeIds);
      const audience = { archetypeIds: [id] };
      const cells = [...countLooks(matchingLooks, audience), ...countEpicsByLevel(matchingLessons, audience)];
      return { id, label: name, cells };
    }),
    faceShapes: FACE_SHAPES.map((id) => {
      const matchingLooks = filterByAudience(looks, id, (look) => look.faceShapes);
      return { id, label: FACE_SHAPE_LABELS[id], cells: countLooks(matchingLooks, { faceShapes: [id] }) };
    }),
    skinTypes: SKIN_TYPES.map((id) => {
      const matchingProducts = filterByAudience(products, id, (product) => product.suitsSkinTypes);
      const matchingLessons = filterByAudience(lessons, id, (lesson) => lesson.skinTypes);
      const cells = [
        ...countProducts(matchingProducts, SKIN_TYPE_CATEGORIES, { suitsSkinTypes: [id] }),
        ...countLessonsByKind(matchingLessons, { skinTypes: [id] }),
      ];
      return { id, label: SKIN_TYPE_LABELS[id], cells };
    }),
    undertones: UNDERTONES.map((id) => {
      const matchingProducts = filterByAudience(products, id, (product) => product.suitsUndertones);
      const cells = countProducts(matchingProducts, UNDERTONE_CATEGORIES, { suitsUndertones: [id] });
      return { id, label: UNDERTONE_LABELS[id], cells };
    }),
  };
}

export interface CoverageGap {
  row: CoverageRow;
  cell: CoverageCell;
}

export function listCoverageGaps(rows: CoverageRow[]): CoverageGap[] {
  return rows.flatMap((row) => row.cells.filter((cell) => cell.count === 0).map((cell) => ({ row, cell })));
}
