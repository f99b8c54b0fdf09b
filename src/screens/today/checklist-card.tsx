import type { LocalDate } from '@tonelle/engine/dates/local-date';
import { findActiveOverlaps, listStepCautions } from '@tonelle/engine/routine/cautions';
import { getTrialDay } from '@tonelle/engine/routine/product-switches';
import { getCurrentPeriod } from '@tonelle/engine/routine/schedule';
import { PERIOD_LABELS } from '@tonelle/engine/schemas/labels';
import { PERIODS, type Period } from '@tonelle/engine/schemas/vocabulary';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/ui/card';
import { Icon } from '../../components/ui/icon';
import { RowDecoration } from '../../components/ui/large-text';
import { CheckMark } from '../../components/ui/marks';
import { Notice } from '../../components/ui/notice';
import { ProgressBar } from '../../components/ui/progress';
import { SegmentedControl } from '../../components/ui/segmented-control';
import { Text } from '../../components/ui/text';
import { Touchable } from '../../components/ui/touchable';
import { MIN_TOUCH_SIZE, SPACE } from '../../constants/tokens';
import { useClockValue, useRoutineDate } from '../../state/clock';
import { useContent } from '../../state/content';
import { useChecklist, type ChecklistItem } from '../../state/routine';
import { useIsRoutinePending } from '../../state/routine-review';
import { useProductSwitches } from '../../state/tracker';
import { StepThumbnail } from '../routine/step-thumbnail';
import { ContentFallback } from '../shared/content-fallback';

const PERIOD_OPTIONS = PERIODS.map((period) => ({ value: period, label: period }));
const COMPLETION_TEXTS: Record<Period, string> = {
  AM: 'All done. Enjoy your day.',
  PM: 'All done. Sleep well.',
};

function ChecklistRow({ item, date }: { item: ChecklistItem; date: LocalDate }): ReactNode {
  const { step, isDone, toggleDone } = item;
  const trialDay = getTrialDay(step, useProductSwitches(), date);
  const trialText = trialDay !== null && (trialDay === 0 ? 'new' : `day ${trialDay}`);
  const detail = [step.product?.name, trialText].filter(Boolean).join(' · ');
  const caution = listStepCautions(step, useContent().products).join(' ');
  return (
    <Touchable
      role="checkbox"
      label={step.title}
      accessibilityHint={[detail, caution].filter(Boolean).join('. ')}
      aria-checked={isDone}
      onPress={toggleDone}
      style={styles.row}
    >
      <CheckMark isChecked={isDone} />
      <View style={styles.fill}>
        <Text variant="label" color={isDone ? 'secondaryText' : 'text'}>
          {step.title}
        </Text>
        {detail !== '' && (
          <Text variant="small" color="secondaryText">
            {detail}
          </Text>
        )}
        {caution !== '' && (
          <Text variant="caption" color="warning">
            {caution}
          </Text>
        )}
      </View>
      <RowDecoration>
        <StepThumbnail product={step.product} size={40} />
      </RowDecoration>
    </Touchable>
  );
}

function Checklist({ date, initialPeriod }: { date: LocalDate; initialPeriod: Period }): ReactNode {
  const [period, setPeriod] = useState(initialPeriod);
  const items = useChecklist(date, period);
  const { products } = useContent();
  const doneCount = items.filter(({ isDone }) => isDone).length;
  const isComplete = items.length > 0 && doneCount === items.length;
  const hasOverlap =
    findActiveOverlaps(
      items.map(({ step }) => step),
      products,
    ).length > 0;
  const progressText = items.length === 0 ? 'Nothing planned' : `${doneCount} of ${items.length} done`;

  return (
    <Card style={styles.card}>
      <View style={styles.bar}>
        <Text role="heading" variant="subheading" style={styles.fill}>
          {PERIOD_LABELS[period]} routine
        </Text>
        <SegmentedControl label="Time of day" options={PERIOD_OPTIONS} value={period} onChange={setPeriod} />
      </View>
      {items.map((item) => (
        <ChecklistRow key={item.step.id} item={item} date={date} />
      ))}
      {hasOverlap && (
        <Notice
          tone="warning"
          message="A retinoid and an exfoliating acid are both on tonight. Just one of them is kinder to skin."
        />
      )}
      <View style={styles.progress}>
        <ProgressBar fraction={doneCount / Math.max(1, items.length)} height={3} />
      </View>
      <View style={styles.summary}>
        <Text
          aria-live="polite"
          variant={isComplete ? 'smallLabel' : 'small'}
          color={isComplete ? 'success' : 'secondaryText'}
          style={styles.status}
        >
          {isComplete ? COMPLETION_TEXTS[period] : progressText}
        </Text>
        <Touchable
          label="Edit routine"
          onPress={() => router.push(`/routine?period=${period}`)}
          style={styles.link}
        >
          <Text variant="smallLabel" color="brand">
            Edit routine
          </Text>
          <Icon name="chevron-forward" size={14} color="brand" />
        </Touchable>
      </View>
    </Card>
  );
}

export function ChecklistCard(): ReactNode {
  const date = useRoutineDate();
  const currentPeriod = useClockValue(getCurrentPeriod);
  if (useIsRoutinePending()) return <ContentFallback subject="your routine" skeletonHeights={[260]} />;
  // The key discards a manually selected period when the next period begins.
  return <Checklist key={`${date} ${currentPeriod}`} date={date} initialPeriod={currentPeriod} />;
}

const styles = StyleSheet.create({
  card: { paddingTop: 10, paddingBottom: 2 },
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  row: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: 6 },
  fill: { flex: 1 },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
  status: { flexShrink: 1, paddingVertical: SPACE.xs },
  progress: { marginTop: SPACE.sm },
  link: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 2 },
});
