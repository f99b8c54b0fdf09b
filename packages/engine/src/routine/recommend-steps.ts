import { isMinor } from '../members/age-rules';
import type { Product } from '../schemas/product';
import type { RoutineStep } from '../schemas/routine';
import type { Goal, HarshActive, Period, SkincareCategory } from '../schemas/vocabulary';
import { detectProductActives, hasStrongRetinoid } from './actives';
import { requiresGentleCare } from './gentle-care';
import { findSunscreen, listAddressedNeeds, rankProducts } from './product-ranking';
import { createProductReference } from './product-reference';
import { ALL_WEEKDAYS } from './schedule';
import { listSkinNeeds, type RoutineMember, type SkinNeed } from './skin-needs';
import { describeChoice, getStepPurpose, getStepTitle } from './step-text';

export interface RecommendedStep extends Omit<RoutineStep, 'startedOn' | 'active'> {
  category: SkincareCategory;
}

interface StepSlot {
  period: Period;
  category: SkincareCategory;
  /** `essential` is kept even without a product; `targeted` needs one that addresses a concern or goal. */
  kind: 'essential' | 'optional' | 'targeted';
  isOffered?: (member: RoutineMember) => boolean;
  allowedActives?: readonly HarshActive[];
}

const MIN_DAILY_SPF = 30;
const SUN_PROTECTION_GOAL_SPF = 50;
const MAKEUP_GOALS: readonly Goal[] = ['everyday_makeup', 'creative_makeup'];

/** No evening combines two of a harsh treatment, an exfoliant and a mask. */
const RETINOID_WEEKDAYS = [1, 4];
const HARSH_TREATMENT_WEEKDAYS = [1, 3, 5];
const EXFOLIANT_WEEKDAYS = [2, 6];
const MASK_WEEKDAYS = [0];

function isExperienced(member: RoutineMember): boolean {
  return member.skillLevel !== 'beginner';
}

function isAdvancedAdult(member: RoutineMember): boolean {
  return member.skillLevel === 'advanced' && !isMinor(member.ageBand);
}

function hasMakeupGoal(member: RoutineMember): boolean {
  return member.goals.some((goal) => MAKEUP_GOALS.includes(goal));
}

function canExfoliate(member: RoutineMember): boolean {
  return isExperienced(member) && !requiresGentleCare(member.ageBand, member);
}

/** In layering order, with at most one slot per period and category. */
const STEP_SLOTS: readonly StepSlot[] = [
  { period: 'AM', category: 'cleanser', kind: 'essential' },
  { period: 'AM', category: 'toner', kind: 'optional', isOffered: isAdvancedAdult },
  {
    period: 'AM',
    category: 'serum',
    kind: 'optional',
    isOffered: isExperienced,
    allowedActives: ['other_irritant'],
  },
  { period: 'AM', category: 'eye_care', kind: 'targeted', isOffered: isAdvancedAdult },
  { period: 'AM', category: 'moisturizer', kind: 'essential' },
  { period: 'AM', category: 'sunscreen', kind: 'essential' },
  { period: 'PM', category: 'makeup_remover', kind: 'optional', isOffered: hasMakeupGoal },
  { period: 'PM', category: 'cleanser', kind: 'essential' },
  { period: 'PM', category: 'mask', kind: 'targeted', isOffered: isAdvancedAdult },
  {
    period: 'PM',
    category: 'exfoliant',
    kind: 'targeted',
    isOffered: canExfoliate,
    allowedActives: ['exfoliating_acid'],
  },
  { period: 'PM', category: 'serum', kind: 'targeted' },
  {
    period: 'PM',
    category: 'treatment',
    kind: 'targeted',
    isOffered: isExperienced,
    allowedActives: ['retinoid', 'other_irritant'],
  },
  { period: 'PM', category: 'moisturizer', kind: 'essential' },
  { period: 'PM', category: 'face_oil', kind: 'targeted', isOffered: isAdvancedAdult },
];

/** Dryness is no reason to exfoliate, even with an exfoliant that suits dry skin. */
function listSlotNeeds(slot: StepSlot, member: RoutineMember): SkinNeed[] {
  return listSkinNeeds(member).filter((need) => slot.category !== 'exfoliant' || need.concern !== 'dryness');
}

/** A retinoid is recommended only for fine lines, and only one that skin can start with. */
function hasAllowedActives(product: Product, slot: StepSlot, needs: readonly SkinNeed[]): boolean {
  const actives = detectProductActives(product);
  if (!actives.every((active) => slot.allowedActives?.includes(active))) return false;
  if (!actives.includes('retinoid')) return true;
  return needs.some(({ concern }) => concern === 'fine_lines') && !hasStrongRetinoid(product);
}

function selectProduct(
  slot: StepSlot,
  member: RoutineMember,
  products: readonly Product[],
): Product | undefined {
  if (slot.category === 'sunscreen') {
    const preferredSpf = member.goals.includes('sun_protection') ? SUN_PROTECTION_GOAL_SPF : MIN_DAILY_SPF;
    return findSunscreen(products, member, preferredSpf) ?? findSunscreen(products, member, MIN_DAILY_SPF);
  }
  const statedNeeds = listSlotNeeds(slot, member).filter((need) => need.source !== 'baseline');
  const candidates = products.filter(
    (product) =>
      product.category === slot.category &&
      (slot.kind !== 'targeted' || listAddressedNeeds(product, statedNeeds).length > 0) &&
      hasAllowedActives(product, slot, statedNeeds),
  );
  return rankProducts(candidates, member)[0];
}

function getWeekdays(category: SkincareCategory, product: Product | undefined): readonly number[] {
  if (category === 'mask') return MASK_WEEKDAYS;
  if (category === 'exfoliant') return EXFOLIANT_WEEKDAYS;
  const actives = category === 'treatment' && product ? detectProductActives(product) : [];
  if (actives.includes('retinoid')) return RETINOID_WEEKDAYS;
  return actives.length > 0 ? HARSH_TREATMENT_WEEKDAYS : ALL_WEEKDAYS;
}

function createStep(slot: StepSlot, member: RoutineMember, product: Product | undefined): RecommendedStep {
  const { period, category } = slot;
  const need = product && listAddressedNeeds(product, listSlotNeeds(slot, member))[0];
  const purpose = getStepPurpose(period, category);
  return {
    period,
    category,
    title: getStepTitle(category, need),
    reason: product ? `${purpose} ${describeChoice(need, member.skinType)}` : purpose,
    product: product ? createProductReference(product) : null,
    weekdays: [...getWeekdays(category, product)],
  };
}

/** Returns the morning and evening steps that suit `member`, each period in layering order. */
export function recommendSteps(member: RoutineMember, products: readonly Product[]): RecommendedStep[] {
  const steps: RecommendedStep[] = [];
  for (const slot of STEP_SLOTS) {
    if (slot.isOffered?.(member) === false) continue;
    const isEssential = slot.kind === 'essential';
    // One cleanser or moisturizer may serve both periods; any other product is recommended once.
    const availableProducts = products.filter(
      ({ id }) => isEssential || steps.every((step) => step.product?.productId !== id),
    );
    const product = selectProduct(slot, member, availableProducts);
    if (product || isEssential) steps.push(createStep(slot, member, product));
  }
  // Skin that is getting used to a retinoid does not start an exfoliant too.
  const hasRetinoid = steps.some(({ product }) => product?.actives?.includes('retinoid'));
  return hasRetinoid ? steps.filter(({ category }) => category !== 'exfoliant') : steps;
}
