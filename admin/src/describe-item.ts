import type { ContentItem } from '@tonelle/engine/schemas/content';
import {
  LOOK_CATEGORY_LABELS,
  PRODUCT_CATEGORY_LABELS,
  SKILL_LEVEL_LABELS,
} from '@tonelle/engine/schemas/labels';
import type { Product } from '@tonelle/engine/schemas/product';
import { formatCount, joinDetails } from './format';

function describeProduct({ brand, category, price, currency, description }: Product): string {
  const priceText = price === null ? null : price.toLocaleString('en-US', { style: 'currency', currency });
  return joinDetails([brand, PRODUCT_CATEGORY_LABELS[category], priceText, description]);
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
