import { detectActives } from '../../routine/actives';
import { MAX_INGREDIENT_LENGTH } from '../../schemas/product';
import { foldText } from '../../text/fold-text';
import { splitList } from './cell-text';

/*
 * A label lists ingredients by falling concentration, so an acid far down the list is a trace. The limits
 * were chosen on 726 Open Beauty Facts labels. Retinoids work below 1% and count at any index.
 */
const ACID_INDEX_LIMIT = 16;
const ADDITIVE_INDEX_LIMIT = 6;
/** Acids that are active only at several percent, and otherwise adjust pH or preserve the formula. */
const ADDITIVE_PATTERN = /lact|milchsaure|ascorbic/;
/** On a label, "BHA" is the antioxidant butylated hydroxyanisole. */
const ANTIOXIDANT_NAME = 'bha';

/** "0.5% retinol" or "2% salicylic acid", but not the "0%" and "100%" of a free-from claim. */
const STRENGTH_PATTERN =
  /(?<![\d.,])(?:0[.,]\d+|[1-9]\d?(?:[.,]\d+)?) ?% (?:pure )?[\p{L}-]+(?: acid| peroxide)?/giu;

/** Labels also separate entries with periods or bullets, and scanned ones with nothing but spaces. */
function splitIngredients(cell: string): string[] {
  return splitList(cell.replace(/\.(?!\d)|[•·]/g, ';').replaceAll('*', '')).flatMap((entry) =>
    entry.length > MAX_INGREDIENT_LENGTH && detectActives(entry).length > 0
      ? entry.split(/ (?!acid|peroxide)/i)
      : entry,
  );
}

function isActiveIngredient(ingredient: string, index: number, ingredientCount: number): boolean {
  const actives = detectActives(ingredient);
  if (actives.length === 0) return false;
  if (actives.includes('retinoid') || ingredient.includes('%')) return true;
  const name = foldText(ingredient);
  if (name === ANTIOXIDANT_NAME) return false;
  if (ADDITIVE_PATTERN.test(name)) return index < Math.min(ADDITIVE_INDEX_LIMIT, ingredientCount / 2);
  return index < ACID_INDEX_LIMIT || !actives.includes('exfoliating_acid');
}

/** Returns the harsh actives of a full ingredient list, without those that it holds as a trace. */
export function parseActiveIngredients(cell: string): string[] {
  const ingredients = splitIngredients(cell);
  return ingredients.filter((ingredient, index) => isActiveIngredient(ingredient, index, ingredients.length));
}

/** Returns the harsh actives that `description` gives a strength for. A bare mention may be advice. */
export function listDescribedActives(description: string): string[] {
  return (description.match(STRENGTH_PATTERN) ?? []).filter((phrase) => detectActives(phrase).length > 0);
}

/** Appends each of `activeIngredients` that the list does not name yet. */
export function appendActives(keyIngredients: string[], activeIngredients: string[]): string[] {
  const ingredients = [...keyIngredients];
  for (const ingredient of activeIngredients) {
    const name = foldText(ingredient);
    const listedNames = ingredients.filter((entry) => detectActives(entry).length > 0).map(foldText);
    const isListed = listedNames.some((listedName) => listedName.includes(name) || name.includes(listedName));
    if (!isListed) ingredients.push(ingredient);
  }
  return ingredients;
}
