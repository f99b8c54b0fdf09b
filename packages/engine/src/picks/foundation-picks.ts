import type { PicksQuery, ProductPick } from '../schemas/picks';
import type { ProductShade } from './shades';

const PICK_COUNT = 3;
/** The constants below are differences in CIELAB lightness. */
const MAX_DIFFERENCE = 10;
const SAME_DEPTH_DIFFERENCE = 3;
/** Ranks a shade that is made for the member's undertone above an unlabeled one of similar depth. */
const UNLABELED_PENALTY = 3;

function describeDepth(lightnessDifference: number): string {
  if (Math.abs(lightnessDifference) <= SAME_DEPTH_DIFFERENCE) return 'Matches the depth of your skin';
  return lightnessDifference > 0 ? 'A little lighter than your skin' : 'A little deeper than your skin';
}

/**
 * Ranks foundation `shades` that suit the undertone by lightness alone. Retail swatches are far more
 * saturated than skin, so a full color difference would favor the grayest product.
 */
export function pickFoundations(
  shades: readonly ProductShade[],
  { undertone, skinLightness }: Omit<PicksQuery, 'archetypeId'>,
): ProductPick[] {
  return shades
    .filter(({ lab }) => Math.abs(lab.l - skinLightness) <= MAX_DIFFERENCE)
    .map(({ product, lab }) => {
      const difference = lab.l - skinLightness;
      const isLabeled = product.suitsUndertones.length > 0;
      return {
        product,
        difference,
        isLabeled,
        cost: Math.abs(difference) + (isLabeled ? 0 : UNLABELED_PENALTY),
      };
    })
    .sort((first, second) => first.cost - second.cost)
    .slice(0, PICK_COUNT)
    .map(({ product, difference, isLabeled }) => ({
      product,
      reason: `${describeDepth(difference)}, and suits ${isLabeled ? `your ${undertone}` : 'any'} undertone.`,
    }));
}
