import { formatRelativeDate } from '@tonelle/engine/dates/format';
import type { Metric } from '@tonelle/engine/schemas/vocabulary';
import { listCountedChecks } from '@tonelle/engine/tracker/counted-checks';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { EmptyState } from '../../components/ui/empty-state';
import { PageTitle } from '../../components/ui/headers';
import { IconButton } from '../../components/ui/icon-button';
import { Reveal } from '../../components/ui/reveal';
import { Screen } from '../../components/ui/screen';
import { SkeletonList } from '../../components/ui/skeleton';
import { useToday } from '../../state/clock';
import { useTraits } from '../../state/member';
import { useRefresh } from '../../state/sync';
import { useLatestChecks, useVisibleMetrics, type CheckRecord } from '../../state/tracker';
import { StartScanState } from '../shared/start-scan-state';
import { SyncStatus } from '../shared/sync-status';
import { AboutScores, MetricExplanations, ScoreDisclaimer } from './about-scores';
import { FirstWeekCard } from './first-week-card';
import { MetricTiles } from './metric-tiles';
import { PhotoStrip } from './photo-strip';
import { TrackerNotices } from './tracker-notices';
import { TrendCard } from './trend-card';
import { CurrentVerdicts, EarlierVerdicts } from './verdict-sections';
import { WeeklyTable } from './weekly-table';

function openCamera(): void {
  router.push('/check/new');
}

function FirstCheckState(): ReactNode {
  return (
    <>
      <EmptyState
        art="hydration"
        title="Ten seconds a day"
        message="One photo, in the same spot each day, shows how your skin is changing and which products earn their place."
        action={{ label: 'Take your first check', icon: 'camera-outline', onPress: openCamera }}
      />
      <MetricExplanations title="What we follow" />
      <ScoreDisclaimer />
    </>
  );
}

function TrackerContent({
  checks,
  hasEarlierMonths,
}: {
  checks: CheckRecord[];
  hasEarlierMonths: boolean;
}): ReactNode {
  const [selectedMetric, setSelectedMetric] = useState<Metric>('hydration');
  // The age band can change while this tab stays mounted.
  const metric = useVisibleMetrics().includes(selectedMetric) ? selectedMetric : 'hydration';
  const countedChecks = listCountedChecks(checks);
  return (
    <>
      <Reveal>
        <MetricTiles scores={countedChecks.at(-1)} selectedMetric={metric} onSelect={setSelectedMetric} />
      </Reveal>
      <Reveal index={1}>
        <TrendCard metric={metric} firstCheckDate={hasEarlierMonths ? undefined : checks[0]?.date} />
      </Reveal>
      {!hasEarlierMonths && <FirstWeekCard checkCount={countedChecks.length} />}
      <CurrentVerdicts />
      <WeeklyTable />
      <PhotoStrip checks={checks} metric={metric} />
      <EarlierVerdicts />
      <AboutScores />
    </>
  );
}

export function TrackerScreen(): ReactNode {
  const today = useToday();
  const hasScan = useTraits() !== null;
  const { checks, isLoading, hasEarlierMonths } = useLatestChecks();
  const latestCheck = listCountedChecks(checks).at(-1);
  const hasHistory = checks.length > 0 || hasEarlierMonths;

  function renderContent(): ReactNode {
    if (isLoading) return <SkeletonList label="Loading your checks" heights={[88, 260, 230]} />;
    if (hasHistory) return <TrackerContent checks={checks} hasEarlierMonths={hasEarlierMonths} />;
    if (hasScan) return <FirstCheckState />;
    return (
      <StartScanState
        art="hydration"
        title="See what really works"
        message="After your scan, a ten-second daily photo shows how your skin changes from week to week."
      />
    );
  }

  const cameraButton = (
    <IconButton icon="camera-outline" label="Take a skin check" variant="brand" onPress={openCamera} />
  );
  return (
    <Screen isTab refresh={useRefresh()}>
      <PageTitle
        title="Skin tracker"
        overline={latestCheck && `Last check · ${formatRelativeDate(latestCheck.date, today)}`}
        action={(hasScan || hasHistory) && cameraButton}
      />
      <TrackerNotices checks={checks} />
      {renderContent()}
      <SyncStatus />
    </Screen>
  );
}
