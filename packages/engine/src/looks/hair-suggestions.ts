import type { HairStyleId } from '../schemas/archetype';
import type { FaceShape } from '../schemas/vocabulary';

interface HairSuggestion {
  styleId: HairStyleId;
  reason: string;
}

/** Every face shape has a short cut and a style for curly or coily hair. */
const SUGGESTIONS: Record<FaceShape, HairSuggestion[]> = {
  oval: [
    { styleId: 'long-layers', reason: 'Soft layers follow your even proportions without hiding them.' },
    { styleId: 'chin-bob', reason: 'A clean line at the chin shows off a gently tapered jaw.' },
    { styleId: 'rounded-afro', reason: 'An even halo of volume repeats the balance of your face.' },
    { styleId: 'sleek-bun', reason: 'With everything drawn back, your outline does the work.' },
    { styleId: 'box-braids', reason: 'A center part and long lines frame your symmetry.' },
    { styleId: 'pixie', reason: 'A close cut puts your eyes and cheekbones first.' },
  ],
  round: [
    { styleId: 'long-bob', reason: 'Ending below the chin draws a longer line beside full cheeks.' },
    { styleId: 'side-swept-waves', reason: 'A deep side part adds a diagonal to soft curves.' },
    { styleId: 'box-braids', reason: 'Long vertical lines lengthen the face.' },
    { styleId: 'long-layers', reason: 'Layers that start at the jaw keep width away from the cheeks.' },
    { styleId: 'textured-crop', reason: 'Height on top and close sides add length.' },
    { styleId: 'sleek-bun', reason: 'A high bun lifts the whole outline.' },
  ],
  square: [
    { styleId: 'side-swept-waves', reason: 'Loose bends play against a strong, straight jaw.' },
    { styleId: 'curtain-bangs', reason: 'A parted fringe rounds the corners of the forehead.' },
    { styleId: 'shoulder-curls', reason: 'Curls bring movement around a defined jaw.' },
    { styleId: 'long-layers', reason: 'Tapered ends fall past the jaw and soften its angle.' },
    { styleId: 'rounded-afro', reason: 'A round silhouette balances straight sides.' },
    { styleId: 'pixie', reason: 'A wispy, swept fringe lets your bone structure lead.' },
  ],
  heart: [
    { styleId: 'chin-bob', reason: 'It adds fullness exactly where your face narrows.' },
    {
      styleId: 'curtain-bangs',
      reason: 'A parted fringe narrows the forehead and points to the cheekbones.',
    },
    { styleId: 'shoulder-curls', reason: 'Volume below the ears balances a fine chin.' },
    { styleId: 'side-swept-waves', reason: 'A side sweep breaks up the width of the forehead.' },
    { styleId: 'long-bob', reason: 'Weight at the collarbone fills out the jawline.' },
    { styleId: 'pixie', reason: 'A long side fringe brings attention to your eyes.' },
  ],
  oblong: [
    { styleId: 'full-fringe', reason: 'A fringe at the brows shortens the face at once.' },
    { styleId: 'shoulder-curls', reason: 'Fullness at the sides adds width.' },
    { styleId: 'chin-bob', reason: 'A level line at the chin keeps the outline compact.' },
    { styleId: 'curtain-bangs', reason: 'The fringe opens outward and widens the cheekbones.' },
    { styleId: 'side-swept-waves', reason: 'Waves carry the eye from side to side.' },
    { styleId: 'pixie', reason: 'A low, swept fringe covers some forehead without adding height.' },
  ],
  diamond: [
    { styleId: 'chin-bob', reason: 'Fullness at the jaw balances high, wide cheekbones.' },
    { styleId: 'side-swept-waves', reason: 'A side part gives the forehead more width.' },
    { styleId: 'shoulder-curls', reason: 'Curls fill in around a narrow chin.' },
    { styleId: 'full-fringe', reason: 'A wide fringe broadens the top of the face.' },
    { styleId: 'sleek-bun', reason: 'Nothing shows off your cheekbones better.' },
    { styleId: 'textured-crop', reason: 'A choppy top builds width above the temples.' },
  ],
  triangle: [
    { styleId: 'rounded-afro', reason: 'Volume at the temples balances a strong jaw.' },
    { styleId: 'curtain-bangs', reason: 'A fringe that sweeps outward widens the upper face.' },
    { styleId: 'pixie', reason: 'A full crown draws the eye upward.' },
    { styleId: 'side-swept-waves', reason: 'Lift at the roots adds width above the brows.' },
    { styleId: 'textured-crop', reason: 'Texture on top evens out the width of the jaw.' },
    { styleId: 'long-layers', reason: 'Long pieces skim the jaw and soften it.' },
  ],
};

/** Returns the styles for `faceShape`, led by those that the member's archetype also lists. */
export function suggestHairStyles(
  faceShape: FaceShape,
  archetypeStyleIds: readonly HairStyleId[],
): HairSuggestion[] {
  const getRank = ({ styleId }: HairSuggestion): number => (archetypeStyleIds.includes(styleId) ? 0 : 1);
  return [...SUGGESTIONS[faceShape]].sort((first, second) => getRank(first) - getRank(second));
}
