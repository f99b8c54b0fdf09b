import type { ContentItem } from '@tonelle/engine/schemas/content';
import {
  LOOK_CATEGORY_LABELS,
  PRODUCT_CATEGORY_LABELS,
  SKILL_LEVEL_LABELS,
} from '@tonelle/engine/schemas/labels';
import type { Product } from '@tonelle/engine/schemas/product';
import { formatCount, formatPrice } from '@tonelle/engine/text/format-number';
import { joinDetails } from './format';

function describeProduct(product: Product): string {
  const { brand, category, description } = product;
  return joinDetails([brand, PRODUCT_CATEGORY_LABELS[category], formatPrice(product), description]);
}

/** Returns the line of details that is shown under an item's title. */
export function describeItem(item: ContentItem): string {
  if ('palette' in item) return item.tagline;
  if ('faceShapes' in item)
    return joinDetails([LOOK_CATEGORY_LABELS[item.category], `${item.durationMin} min`]);
  if ('brand' in item) return describeProduct(item);
  if ('text' in item) return item.text;
  return joinDetails([
    SKILL_LEVEL_LABELS[item.level],
    `${item.durationMin} min`,
    formatCount(item.steps.length, item.kind === 'article' ? 'section' : 'step'),
    item.authorName || item.authorRole,
  ]);
}
