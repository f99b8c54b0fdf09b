import { formatLocalDate, formatRelativeDate, formatTime } from '@tonelle/engine/dates/format';
import { getLocalMonth } from '@tonelle/engine/dates/local-date';
import { parseDatedId } from '@tonelle/engine/schemas/primitives';
import type { Metric } from '@tonelle/engine/schemas/vocabulary';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/ui/button';
import { ConfirmDialog } from '../../components/ui/confirm-dialog';
import { NavigationHeader } from '../../components/ui/headers';
import { IconButton } from '../../components/ui/icon-button';
import { navigateBack } from '../../components/ui/navigate-back';
import { Notice } from '../../components/ui/notice';
import { Screen } from '../../components/ui/screen';
import { SegmentedControl } from '../../components/ui/segmented-control';
import { showToast } from '../../components/ui/toast';
import { useToday } from '../../state/clock';
import { usePreferences } from '../../state/member';
import { useRecordWriter } from '../../state/records';
import { useSurroundingChecks } from '../../state/tracker';
import { ScoreDisclaimer } from '../tracker/about-scores';
import { MetricTiles } from '../tracker/metric-tiles';
import { getUncountedGuidance, METRIC_EXPLANATIONS } from '../tracker/tracker-text';
import { AlignedPhoto } from './aligned-photo';
import { MissingCheck } from './missing-check';
import { Pager } from './pager';
import { RegionOverlay } from './region-overlay';

const PHOTO_MODES = [
  { value: 'regions', label: 'Areas' },
  { value: 'plain', label: 'Photo' },
] as const;

/** One day's photo and scores. */
export function CheckDetailScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const today = useToday();
  const { timeFormat } = usePreferences();
  const { deleteRecord } = useRecordWriter();
  const { checks, isLoading } = useSurroundingChecks(getLocalMonth(parseDatedId(id).date));
  const [metric, setMetric] = useState<Metric>('hydration');
  const [photoMode, setPhotoMode] = useState<'regions' | 'plain'>('regions');
  const [deletion, setDeletion] = useState<'none' | 'confirming' | 'done'>('none');

  const index = checks.findIndex((check) => check.id === id);
  const check = checks[index];
  // The record is gone while the screen slides away.
  if (deletion === 'done') return <Screen />;
  if (!check) return <MissingCheck isLoading={isLoading} />;

  async function deleteCheck(): Promise<void> {
    setDeletion('done');
    await deleteRecord('skinChecks', id);
    showToast('Check deleted');
    navigateBack();
  }

  const guidance = getUncountedGuidance(check);
  const title = `${formatRelativeDate(check.date, today)} · ${formatTime(new Date(check.capturedAt), timeFormat)}`;
  const deleteButton = (
    <IconButton icon="trash-outline" label="Delete this check" onPress={() => setDeletion('confirming')} />
  );

  return (
    <Screen header={<NavigationHeader title={title} action={deleteButton} />}>
      {guidance && (
        <Notice
          tone="warning"
          icon="alert-circle-outline"
          title="Left out of your charts"
          message={`${guidance.title}. ${guidance.message}`}
        />
      )}
      <View
        accessible
        role="img"
        aria-label={`Your photo of ${formatLocalDate(check.date)}`}
        style={styles.photo}
      >
        <AlignedPhoto check={check}>
          {photoMode === 'regions' && <RegionOverlay geometry={check.geometry} metric={metric} />}
        </AlignedPhoto>
      </View>
      <Pager
        itemName="check"
        items={checks}
        index={index}
        onSelect={(other) => router.setParams({ id: other.id })}
      >
        <SegmentedControl
          label="Measured areas"
          options={PHOTO_MODES}
          value={photoMode}
          onChange={setPhotoMode}
        />
      </Pager>
      <MetricTiles scores={check} selectedMetric={metric} onSelect={setMetric} />
      <Notice isStatic icon={METRIC_EXPLANATIONS[metric].icon} message={METRIC_EXPLANATIONS[metric].text} />
      {checks.length > 1 && (
        <Button
          label="Compare with another day"
          variant="secondary"
          icon="swap-horizontal"
          onPress={() => router.push({ pathname: '/check/compare', params: { checkId: id } })}
        />
      )}
      <ScoreDisclaimer />
      <ConfirmDialog
        isVisible={deletion === 'confirming'}
        isDestructive
        title="Delete this check?"
        message="Its photo and scores are removed for good, and your charts and verdicts are worked out without it."
        confirmLabel="Delete check"
        onConfirm={() => void deleteCheck()}
        onCancel={() => setDeletion('none')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ photo: { alignSelf: 'center' } });
