import { findActiveOverlaps } from '@tonelle/engine/routine/cautions';
import { PERIOD_LABELS } from '@tonelle/engine/schemas/labels';
import type { Period } from '@tonelle/engine/schemas/vocabulary';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '../../components/ui/button';
import { EmptyState } from '../../components/ui/empty-state';
import { NavigationHeader, PageTitle } from '../../components/ui/headers';
import { Screen } from '../../components/ui/screen';
import { SegmentedControl } from '../../components/ui/segmented-control';
import { useContent } from '../../state/content';
import { useTraits } from '../../state/member';
import { usePeriodSteps } from '../../state/routine';
import { useIsRoutinePending } from '../../state/routine-review';
import { ContentFallback } from '../shared/content-fallback';
import { StartScanState } from '../shared/start-scan-state';
import { SyncStatus } from '../shared/sync-status';
import { ProposalPrompt } from './proposal-prompt';
import { PERIOD_OPTIONS } from './routine-text';
import { StepList } from './step-list';
import { OverlapNotice } from './step-notices';
import { usePeriodParameter } from './use-period-parameter';

function NoStepsState({ period }: { period: Period }): ReactNode {
  if (useIsRoutinePending())
    return <ContentFallback subject="your routine" skeletonHeights={[136, 136, 136]} />;
  return (
    <EmptyState
      art="skincare"
      title={`No ${PERIOD_LABELS[period].toLowerCase()} steps yet`}
      message="A gentle cleanser and a moisturizer are a good place to begin."
    />
  );
}

export function RoutineScreen(): ReactNode {
  const traits = useTraits();
  const period = usePeriodParameter();
  const steps = usePeriodSteps(period);
  const [overlap] = findActiveOverlaps(steps, useContent().products);

  if (!traits) {
    return (
      <Screen header={<NavigationHeader title="Your routine" />}>
        <StartScanState
          art="skincare"
          title="A routine for your skin"
          message="Your scan chooses a few steps for morning and evening, and tells you why."
        />
      </Screen>
    );
  }

  const listHeader = (
    <>
      <PageTitle overline={`For ${traits.skinType} skin`} title="Your routine" />
      <SegmentedControl
        label="Time of day"
        options={PERIOD_OPTIONS}
        value={period}
        onChange={(nextPeriod) => router.setParams({ period: nextPeriod })}
        isStretched
      />
      <SyncStatus />
      <ProposalPrompt />
      {overlap && <OverlapNotice overlap={overlap} />}
    </>
  );
  return (
    <Screen
      header={<NavigationHeader />}
      footer={
        <Button label="Add a step" icon="add" onPress={() => router.push(`/routine/new?period=${period}`)} />
      }
      isScrollable={false}
    >
      <StepList
        period={period}
        steps={steps}
        header={listHeader}
        emptyState={<NoStepsState period={period} />}
      />
    </Screen>
  );
}
