import type { Product } from '../schemas/product';
import type { RoutineStep } from '../schemas/routine';
import { HARSH_ACTIVES, type HarshActive } from '../schemas/vocabulary';
import { foldText } from '../text/fold-text';

/** Retinal and the prescription retinoids, which skin has to be used to. */
const STRONG_RETINOID_PATTERN =
  /retinal|tretinoin|\b(retinoic acid|retin ?a|tret|adapalen[eo]?|tazaroten[eo]?|trifarotene|differine?|epiduo|aklief|tazorac|altreno|arazlo)\b/;
const MILD_RETINOID_PATTERN = /retin(ol|yl|oi|oate)|\bvitamin[ae]? a\b/;

/** Matched against folded text. The stems also cover French, German and Spanish labels. */
const ACTIVE_PATTERNS: Record<HarshActive, RegExp[]> = {
  retinoid: [MILD_RETINOID_PATTERN, STRONG_RETINOID_PATTERN],
  exfoliating_acid: [
    /\b(gl[yi][ck]ol|lact|mandel|salic[yi]l|lactobion)(ic|ique|saure)/,
    /\b(ahas?|bhas?|phas?|milchsaure|gluconolactone|betaine salicylate)\b/,
  ],
  hydroquinone: [/\bh[yi]dro(qu|ch)inon/],
  other_irritant: [/\b(benzoyl ?peroxide?|perox[yi]d[eo] de benzo[yi]l[eo]|ascorbic acid)\b/],
};

/** Phrases that name an ingredient in order to say that the product lacks it. */
const NEGATION_PATTERN =
  /\b(no|non|without|sans|ohne|sin|alternative to|free of|free from) \w+|\w+ (acid )?(free(?! (of|from)\b)|alternative(?! to\b))\b/g;

/** Folds `text`, splits words from numbers as in "BHA2%", and removes the ingredients that it negates. */
function getAffirmedText(text: string): string {
  return foldText(text.replace(/\d+/g, ' $& ')).replace(NEGATION_PATTERN, ' ');
}

/** Returns the harsh actives that `text` names, such as an ingredient or a typed product name. */
export function detectActives(text: string): HarshActive[] {
  const affirmedText = getAffirmedText(text);
  return HARSH_ACTIVES.filter((active) =>
    ACTIVE_PATTERNS[active].some((pattern) => pattern.test(affirmedText)),
  );
}

function detectActivesInAll(texts: readonly string[]): HarshActive[] {
  return [...new Set(texts.flatMap(detectActives))];
}

export function detectProductActives(product: Product): HarshActive[] {
  return detectActivesInAll([product.name, ...product.keyIngredients]);
}

export function hasStrongRetinoid({ name, keyIngredients }: Product): boolean {
  return [name, ...keyIngredients].some((text) => STRONG_RETINOID_PATTERN.test(getAffirmedText(text)));
}

/** Reads the step's title and its product: the stored reference and, while it is in `catalog`, its ingredients. */
export function detectStepActives(
  { title, product }: Pick<RoutineStep, 'title' | 'product'>,
  catalog: readonly Product[],
): HarshActive[] {
  const keyIngredients = catalog.find(({ id }) => id === product?.productId)?.keyIngredients ?? [];
  const namedActives = detectActivesInAll([title, product?.name ?? '', ...keyIngredients]);
  return [...new Set([...namedActives, ...(product?.actives ?? [])])];
}
