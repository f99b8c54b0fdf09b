import type { LocalDate } from '../dates/local-date';
import type { Product } from '../schemas/product';
import { MAX_STEPS_PER_PERIOD } from '../schemas/routine';
import { detectStepActives } from './actives';
import { findActiveOverlaps } from './cautions';
import { findProductMismatch, listAddressedNeeds, type ProductMismatch } from './product-ranking';
import { isSameProduct } from './product-reference';
import { recommendSteps, type RecommendedStep } from './recommend-steps';
import type { StepRecord } from './schedule';
import { listSkinNeeds, type RoutineMember } from './skin-needs';

const SHARED_CATEGORIES: readonly StepRecord['category'][] = ['cleanser', 'moisturizer'];

export interface RoutineProposal {
  kind: 'add' | 'replace' | 'pause';
  /** Null for `add`. */
  currentStep: StepRecord | null;
  /** The record to write if the member accepts. For `add`, its id is a list key that a new UUID replaces. */
  proposedStep: StepRecord;
  /** The same change to the other period's step, when that uses the same product. */
  otherPeriodStep?: StepRecord;
  explanation: string;
}

interface ProposalInput {
  member: RoutineMember;
  products: readonly Product[];
  steps: readonly StepRecord[];
  date: LocalDate;
}

function isSameSlot(step: StepRecord, recommendation: RecommendedStep): boolean {
  return step.period === recommendation.period && step.category === recommendation.category;
}

/** Returns whether `candidate` would repeat a harsh active of another step, or share its evening. */
function conflictsWithRoutine(candidate: StepRecord, { steps, products }: ProposalInput): boolean {
  const actives = detectStepActives(candidate, products);
  return steps.some(
    (step) =>
      step.id !== candidate.id &&
      (detectStepActives(step, products).some((active) => actives.includes(active)) ||
        findActiveOverlaps([step, candidate], products).length > 0),
  );
}

/** One cleanser or moisturizer may serve both periods; any other product belongs to one step. */
function repeatsProduct(candidate: StepRecord, { steps }: ProposalInput): boolean {
  if (candidate.product === null || SHARED_CATEGORIES.includes(candidate.category)) return false;
  return steps.some((step) => step.id !== candidate.id && isSameProduct(step.product, candidate.product));
}

/** A harsh replacement takes the recommended days, unless the member uses the step less often than that. */
function getReplacementWeekdays(currentStep: StepRecord, recommendation: RecommendedStep): number[] {
  const isHarsh = (recommendation.product?.actives ?? []).length > 0;
  const isMoreFrequent = currentStep.weekdays.length >= recommendation.weekdays.length;
  return isHarsh && isMoreFrequent ? recommendation.weekdays : currentStep.weekdays;
}

function explainMismatch(mismatch: ProductMismatch | null, member: RoutineMember): string | null {
  switch (mismatch) {
    case 'age':
      return 'This product is meant for adult skin.';
    case 'harsh_active':
      return 'This product is stronger than your skin needs right now.';
    case 'skin_type':
      return `Your current product isn’t made for ${member.skinType} skin.`;
    case null:
      return null;
  }
}

/** A suitable product is replaced only if it addresses no stated need and `replacement` addresses one. */
function explainImprovement(product: Product, replacement: Product, member: RoutineMember): string | null {
  const needs = listSkinNeeds(member).filter((need) => need.source !== 'baseline');
  const need = listAddressedNeeds(replacement, needs).find(({ source }) => source === 'scan');
  if (!need || listAddressedNeeds(product, needs).length > 0) return null;
  return `A closer match for the ${need.sourceLabel.toLowerCase()} in your latest scan.`;
}

function proposeChange(
  currentStep: StepRecord,
  recommendation: RecommendedStep | undefined,
  input: ProposalInput,
): RoutineProposal | null {
  const { member, products, date } = input;
  const product = products.find(({ id }) => id === currentStep.product?.productId);
  if (!currentStep.active || !product) return null;
  const mismatch = findProductMismatch(product, member);
  const mismatchText = explainMismatch(mismatch, member);
  const replacement = products.find(({ id }) => id === recommendation?.product?.productId);

  if (recommendation && replacement) {
    const explanation = mismatchText ?? explainImprovement(product, replacement, member);
    const proposedStep = {
      ...currentStep,
      product: recommendation.product,
      reason: recommendation.reason,
      weekdays: getReplacementWeekdays(currentStep, recommendation),
      startedOn: date,
    };
    if (
      explanation !== null &&
      !conflictsWithRoutine(proposedStep, input) &&
      !repeatsProduct(proposedStep, input)
    ) {
      return { kind: 'replace', currentStep, proposedStep, explanation };
    }
  }
  // A sunscreen for another skin type is still better than none.
  const keepsSunscreen = product.category === 'sunscreen' && mismatch === 'skin_type';
  if (mismatchText === null || keepsSunscreen) return null;
  return {
    kind: 'pause',
    currentStep,
    proposedStep: { ...currentStep, active: false },
    explanation: mismatchText,
  };
}

function proposeAddition(recommendation: RecommendedStep, input: ProposalInput): RoutineProposal | null {
  const id = `${recommendation.period}-${recommendation.category}`;
  const proposedStep = { ...recommendation, id, startedOn: input.date, active: true };
  const isSlotFilled = input.steps.some((step) => isSameSlot(step, recommendation));
  if (isSlotFilled || conflictsWithRoutine(proposedStep, input) || repeatsProduct(proposedStep, input))
    return null;
  return { kind: 'add', currentStep: null, proposedStep, explanation: recommendation.reason };
}

function mergeAcrossPeriods(changes: readonly RoutineProposal[]): RoutineProposal[] {
  const mergedChanges: RoutineProposal[] = [];
  for (const change of changes) {
    const match = mergedChanges.find(
      ({ currentStep, proposedStep, otherPeriodStep }) =>
        otherPeriodStep === undefined &&
        proposedStep.period !== change.proposedStep.period &&
        currentStep?.product?.productId === change.currentStep?.product?.productId &&
        proposedStep.product?.productId === change.proposedStep.product?.productId,
    );
    if (match) match.otherPeriodStep = change.proposedStep;
    else mergedChanges.push({ ...change });
  }
  return mergedChanges;
}

/**
 * Returns the changes that a rescan or a changed answer suggests for `steps`, each of which can be accepted
 * alone. A paused step and a step with the member's own product are never changed.
 */
export function proposeRoutineChanges(input: ProposalInput): RoutineProposal[] {
  const recommendations = recommendSteps(input.member, input.products);
  const changes = input.steps.flatMap((step) => {
    const recommendation = recommendations.find((candidate) => isSameSlot(step, candidate));
    return proposeChange(step, recommendation, input) ?? [];
  });

  const proposals = mergeAcrossPeriods(changes);
  const plannedSteps = [...input.steps];
  for (const recommendation of recommendations) {
    const addition = proposeAddition(recommendation, input);
    const stepCount = plannedSteps.filter((step) => step.period === recommendation.period).length;
    if (addition && stepCount < MAX_STEPS_PER_PERIOD) {
      proposals.push(addition);
      plannedSteps.push(addition.proposedStep);
    }
  }
  return proposals;
}
