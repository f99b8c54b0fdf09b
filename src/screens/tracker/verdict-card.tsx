import { formatLocalDate } from '@tonelle/engine/dates/format';
import { METRIC_LABELS } from '@tonelle/engine/schemas/labels';
import { listOverlappingSwitches, type SwitchRecord } from '@tonelle/engine/tracker/switch-context';
import { MIN_WINDOW_CHECK_COUNT, type Verdict, type VerdictWindow } from '@tonelle/engine/tracker/verdict';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Card } from '../../components/ui/card';
import { Notice } from '../../components/ui/notice';
import { ProgressBar } from '../../components/ui/progress';
import { SkeletonBlock } from '../../components/ui/skeleton';
import { Tag } from '../../components/ui/tag';
import { Text } from '../../components/ui/text';
import { createThemedStyles, usePalette } from '../../components/ui/theme';
import { SPACE } from '../../constants/tokens';
import { useToday } from '../../state/clock';
import { useAdherence, useProductSwitches, useVerdict, useVisibleMetrics } from '../../state/tracker';
import { DeltaText } from './delta-text';
import {
  countMeanFractionDigits,
  describeEarlyStop,
  describeEvidence,
  describeMissingData,
  getVerdictHeadline,
  OUTCOME_TAGS,
} from './verdict-text';

const BAR_LABEL_WIDTH = 44;
const MIN_PRODUCT_NAME_WIDTH = 140;

interface WindowBarProps {
  label: string;
  color: string;
  window: VerdictWindow;
  /** Undefined until there is enough data; the bar then shows the count of checks. */
  mean: number | undefined;
  fractionDigitCount: number;
}

function WindowBar({ label, color, window, mean, fractionDigitCount }: WindowBarProps): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const checkCount = MIN_WINDOW_CHECK_COUNT - window.missingCheckCount;
  const value =
    mean === undefined ? `${checkCount} of ${MIN_WINDOW_CHECK_COUNT}` : mean.toFixed(fractionDigitCount);
  return (
    <View accessible style={styles.barRow}>
      <Text variant="small" color="secondaryText" style={{ minWidth: BAR_LABEL_WIDTH * fontScale }}>
        {label}
      </Text>
      <View style={styles.bar}>
        <ProgressBar
          fraction={mean === undefined ? checkCount / MIN_WINDOW_CHECK_COUNT : mean / 100}
          color={color}
        />
      </View>
      <Text variant={mean === undefined ? 'smallLabel' : 'label'} style={styles.barValue}>
        {value}
      </Text>
    </View>
  );
}

function OtherMetrics({ verdict }: { verdict: Verdict }): ReactNode {
  const styles = useStyles();
  const visibleMetrics = useVisibleMetrics();
  const changes = verdict.otherMetrics.filter(({ metric }) => visibleMetrics.includes(metric));
  if (changes.length === 0) return null;
  return (
    <View style={styles.otherMetrics}>
      {changes.map(({ metric, change }) => (
        <Text key={metric} variant="caption">
          {METRIC_LABELS[metric]} <DeltaText delta={change} />
        </Text>
      ))}
    </View>
  );
}

/** The outcome of one product switch, with its evidence and caveats. */
export function VerdictCard({ productSwitch }: { productSwitch: SwitchRecord }): ReactNode {
  const styles = useStyles();
  const color = usePalette().metrics[productSwitch.targetMetric];
  const { fontScale } = useWindowDimensions();
  const today = useToday();
  const verdict = useVerdict(productSwitch);
  const adherence = useAdherence(productSwitch);
  const otherNames = listOverlappingSwitches(useProductSwitches(), productSwitch).map(
    ({ newProduct }) => newProduct.name,
  );
  if (verdict === null) return <SkeletonBlock style={styles.skeleton} />;

  const { target, before, after } = verdict;
  const { startedOn, stoppedOn } = productSwitch;
  const { headline, detail } =
    stoppedOn && after.missingCheckCount > 0
      ? describeEarlyStop(startedOn, stoppedOn)
      : {
          headline: getVerdictHeadline(verdict),
          detail: target ? describeEvidence(verdict, target, adherence) : describeMissingData(verdict, today),
        };
  const fractionDigitCount = target ? countMeanFractionDigits(target) : 0;
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text
          variant="smallLabel"
          color="brand"
          style={[styles.productName, { flexBasis: MIN_PRODUCT_NAME_WIDTH * fontScale }]}
        >
          {productSwitch.newProduct.name}
        </Text>
        <Tag {...OUTCOME_TAGS[verdict.outcome]} />
      </View>
      <View>
        <Text role="heading" variant="subheading">
          {headline}
        </Text>
        {target === null && (
          <Text variant="small" color="secondaryText">
            {METRIC_LABELS[productSwitch.targetMetric]} · switch on {formatLocalDate(startedOn)}
          </Text>
        )}
      </View>
      <WindowBar
        label="Before"
        color={`${color}73`}
        window={before}
        mean={target?.beforeMean}
        fractionDigitCount={fractionDigitCount}
      />
      <WindowBar
        label="After"
        color={color}
        window={after}
        mean={target?.afterMean}
        fractionDigitCount={fractionDigitCount}
      />
      <Text variant="small" color="secondaryText">
        {detail}
      </Text>
      {target && verdict.isProvisional && (
        <Notice
          isStatic
          icon="time-outline"
          message={`Provisional until ${formatLocalDate(after.endDate)}. More checks may change it.`}
        />
      )}
      {otherNames.length > 0 && (
        <Notice
          isStatic
          tone="warning"
          icon="git-compare-outline"
          message={`You also started ${otherNames.join(', ')} in these weeks, which may play a part.`}
        />
      )}
      <OtherMetrics verdict={verdict} />
    </Card>
  );
}

const useStyles = createThemedStyles((palette) => ({
  card: { gap: SPACE.sm },
  skeleton: { height: 230 },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
  productName: { flexGrow: 1, flexShrink: 1 },
  barRow: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  bar: { flex: 1 },
  barValue: { fontVariant: ['tabular-nums'] },
  otherMetrics: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.lg,
    marginTop: SPACE.xs,
    paddingTop: SPACE.md,
    borderTopWidth: 1,
    borderColor: palette.border,
  },
}));
