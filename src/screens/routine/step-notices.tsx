import { findActiveOverlaps, listStepCautions, type ActiveOverlap } from '@tonelle/engine/routine/cautions';
import type { StepRecord } from '@tonelle/engine/routine/schedule';
import type { ReactNode } from 'react';
import { Notice } from '../../components/ui/notice';
import { useContent } from '../../state/content';
import { useSteps } from '../../state/routine';
import { formatWeekdays } from './routine-text';

export function OverlapNotice({ overlap }: { overlap: ActiveOverlap }): ReactNode {
  const { retinoidStep, acidStep, weekdays } = overlap;
  return (
    <Notice
      tone="warning"
      icon="moon-outline"
      title={`Two strong steps · ${formatWeekdays(weekdays)}`}
      message={`“${retinoidStep.title}” has a retinoid and “${acidStep.title}” has an exfoliating acid. Together they can irritate, so try them on different evenings.`}
    />
  );
}

/** The cautions of `step`, which may be an unsaved version, and its overlap with another step. */
export function StepNotices({ step }: { step: StepRecord }): ReactNode {
  const { products } = useContent();
  const otherSteps = useSteps().filter(({ id }) => id !== step.id);
  const overlap = findActiveOverlaps([step, ...otherSteps], products).find(
    ({ retinoidStep, acidStep }) => retinoidStep === step || acidStep === step,
  );
  return (
    <>
      {listStepCautions(step, products).map((caution) => (
        <Notice isStatic key={caution} tone="warning" message={caution} />
      ))}
      {overlap && <OverlapNotice overlap={overlap} />}
    </>
  );
}
