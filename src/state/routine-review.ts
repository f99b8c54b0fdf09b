import { createProductSwitch, suggestTargetMetric } from '@tonelle/engine/routine/product-switches';
import { proposeRoutineChanges, type RoutineProposal } from '@tonelle/engine/routine/proposals';
import { createReview, isReviewOutdated } from '@tonelle/engine/routine/review';
import { SINGLETON_ID } from '@tonelle/engine/schemas/collections';
import { useMemo } from 'react';
import { useToday } from './clock';
import { useContent, useContentStatus } from './content';
import { useTraits } from './member';
import { useRecord, useRecordWriter } from './records';
import { useRoutineActions, useRoutineMember, useSteps } from './routine';

/** Returns true from the first scan until its routine exists, which requires the catalog. */
export function useIsRoutinePending(): boolean {
  const hasScan = useTraits() !== null;
  const hasSteps = useSteps().length > 0;
  return useRecord('routineReview', SINGLETON_ID) === null && hasScan && !hasSteps;
}

interface ProposalReview {
  /** Empty once the member has answered for the latest scan and profile. */
  proposals: RoutineProposal[];
  /** Applies `acceptedProposals` and dismisses the others. */
  answerProposals: (acceptedProposals: readonly RoutineProposal[]) => void;
}

export function useProposalReview(): ProposalReview {
  const scanId = useTraits()?.scan.id;
  const member = useRoutineMember();
  const savedReview = useRecord('routineReview', SINGLETON_ID);
  const steps = useSteps();
  const { products } = useContent();
  const isContentReady = useContentStatus() === 'ready';
  const date = useToday();
  const { saveRecord, createUuid } = useRecordWriter();
  const { saveStep, addSwitch } = useRoutineActions();

  const review = member && scanId !== undefined ? createReview(scanId, member) : null;
  const isReviewDue =
    isContentReady && review !== null && savedReview !== null && isReviewOutdated(savedReview, review);
  const proposals = useMemo(
    () => (member && isReviewDue ? proposeRoutineChanges({ member, products, steps, date }) : []),
    [member, isReviewDue, products, steps, date],
  );

  function answerProposals(acceptedProposals: readonly RoutineProposal[]): void {
    for (const { kind, currentStep, proposedStep, otherPeriodStep } of acceptedProposals) {
      const step = { ...proposedStep, id: currentStep?.id ?? createUuid() };
      saveStep(step);
      if (otherPeriodStep) saveStep(otherPeriodStep);
      if (kind === 'pause') continue;
      const product = products.find(({ id }) => id === step.product?.productId);
      addSwitch(createProductSwitch(step, currentStep?.product ?? null, suggestTargetMetric(product)));
    }
    if (review) void saveRecord('routineReview', SINGLETON_ID, review);
  }

  return { proposals, answerProposals };
}
