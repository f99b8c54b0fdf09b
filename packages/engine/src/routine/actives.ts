import type { Product } from '../schemas/product';
import type { RoutineStep } from '../schemas/routine';
import { foldText } from '../text/fold-text';

const HARSH_ACTIVES = ['retinoid', 'exfoliating_acid', 'other_irritant'] as const;
export type HarshActive = (typeof HARSH_ACTIVES)[number];

/** Matched against folded text. The stems also cover French, German and Spanish labels. */
const ACTIVE_PATTERNS: Record<HarshActive, RegExp> = {
  retinoid:
    /retin(ol|al|yl|oi|oate)|\b(retin ?a|tret|adapalen[eo]?|tazaroten[eo]?|trifarotene|differine?|epiduo|aklief|tazorac)\b/,
  exfoliating_acid:
    /\b(gl[yi][ck]ol|lact|mandel|salic[yi]l|lactobion)(ic|ique|saure)|\b(ahas?|bhas?|phas?|milchsaure|gluconolactone|betaine salicylate)\b/,
  other_irritant: /\b(benzoyl ?peroxide?|hydroquinone|ascorbic acid)\b/,
};

/** Phrases that name an ingredient in order to say that the product lacks it. */
const NEGATION_PATTERN =
  /\b(no|non|without|sans|ohne|sin|alternative to|free of|free from) \w+|\w+ (acid )?(free|alternative)\b/g;

/** Returns the harsh actives that `text` names, such as an ingredient or a typed product name. */
export function detectActives(text: string): HarshActive[] {
  const affirmedText = foldText(text).replace(NEGATION_PATTERN, ' ');
  return HARSH_ACTIVES.filter((active) => ACTIVE_PATTERNS[active].test(affirmedText));
}

function detectActivesInAll(texts: readonly string[]): HarshActive[] {
  return [...new Set(texts.flatMap(detectActives))];
}

export function detectProductActives(product: Product): HarshActive[] {
  return detectActivesInAll([product.name, ...product.keyIngredients]);
}

/** Reads the step's title, its product's name and, for a product in `catalog`, the key ingredients. */
export function detectStepActives(
  step: Pick<RoutineStep, 'title' | 'product'>,
  catalog: readonly Product[],
): HarshActive[] {
  const catalogProduct = catalog.find((product) => product.id === step.product?.productId);
  return detectActivesInAll([
    step.title,
    step.product?.name ?? '',
    ...(catalogProduct?.keyIngredients ?? []),
  ]);
}
