import { isMinor } from '../members/age-rules';
import { matchesAudience } from '../members/audience';
import type { Product } from '../schemas/product';
import { foldText } from '../text/fold-text';
import { detectProductActives } from './actives';
import { requiresGentleCare } from './gentle-care';
import { listSkinNeeds, type RoutineMember, type SkinNeed } from './skin-needs';

export type ProductMismatch = 'age' | 'harsh_active' | 'skin_type';

/** Returns why `product` must not be recommended to `member`, or null if it may be. */
export function findProductMismatch(product: Product, member: RoutineMember): ProductMismatch | null {
  if (isMinor(member.ageBand) && product.isAntiAging !== false) return 'age';
  if (requiresGentleCare(member.ageBand, member) && detectProductActives(product).length > 0)
    return 'harsh_active';
  return matchesAudience(product.suitsSkinTypes, member.skinType) ? null : 'skin_type';
}

export function listAddressedNeeds(product: Product, needs: readonly SkinNeed[]): SkinNeed[] {
  return needs.filter((need) => product.targetConcerns.includes(need.concern));
}

/** The specificity term is at most 1, so it separates only products that address needs equally. */
function computeProductScore(product: Product, needs: readonly SkinNeed[]): number {
  const needScore = listAddressedNeeds(product, needs).reduce((sum, need) => sum + need.weight, 0);
  const specificity = product.suitsSkinTypes.length === 0 ? 0 : 1 / product.suitsSkinTypes.length;
  return needScore + specificity;
}

/** Returns the published products that suit `member`, best first. Ties are broken by id. */
export function rankProducts(products: readonly Product[], member: RoutineMember): Product[] {
  const needs = listSkinNeeds(member);
  return products
    .filter((product) => product.published && findProductMismatch(product, member) === null)
    .map((product) => ({ product, score: computeProductScore(product, needs) }))
    .sort((first, second) => second.score - first.score || (first.product.id < second.product.id ? -1 : 1))
    .map(({ product }) => product);
}

/** Returns 0 when `productName` states no SPF. LSF and FPS are its German and Spanish abbreviations. */
function parseSpf(productName: string): number {
  return Number(/(?:spf|lsf|fps) ?(\d+)/.exec(foldText(productName))?.[1] ?? 0);
}

/** Returns the best sunscreen for `member` whose name states an SPF of `minSpf` or more. */
export function findSunscreen(
  products: readonly Product[],
  member: RoutineMember,
  minSpf: number,
): Product | undefined {
  const sunscreens = products.filter(
    (product) =>
      product.category === 'sunscreen' &&
      parseSpf(product.name) >= minSpf &&
      detectProductActives(product).length === 0,
  );
  return rankProducts(sunscreens, member)[0];
}
