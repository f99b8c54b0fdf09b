import { DAYS_PER_WEEK } from '@tonelle/engine/dates/local-date';
import { formatCount } from '@tonelle/engine/text/format-number';
import { MIN_WINDOW_CHECK_COUNT } from '@tonelle/engine/tracker/verdict';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/ui/card';
import { CheckMark } from '../../components/ui/marks';
import { StepProgress } from '../../components/ui/progress';
import { Text } from '../../components/ui/text';
import { SPACE } from '../../constants/tokens';

const MILESTONES = [
  { checkCount: 1, text: 'Your baseline, which later checks are compared with.' },
  { checkCount: MIN_WINDOW_CHECK_COUNT, text: 'Enough to put a new product to the test.' },
  { checkCount: DAYS_PER_WEEK, text: 'A weekly average that sees past daily ups and downs.' },
];

/** Says what further checks will bring, until the member has a week of them. */
export function FirstWeekCard({ checkCount }: { checkCount: number }): ReactNode {
  if (checkCount >= DAYS_PER_WEEK) return null;
  return (
    <Card style={styles.card}>
      <View>
        <Text variant="overline" color="brand">
          Your first week
        </Text>
        <Text role="heading" variant="subheading">
          {formatCount(DAYS_PER_WEEK - checkCount, 'check')} to your first trend
        </Text>
      </View>
      <StepProgress stepIndex={checkCount - 1} stepCount={DAYS_PER_WEEK} />
      {MILESTONES.map((milestone) => (
        <View key={milestone.checkCount} style={styles.milestone}>
          <CheckMark isChecked={checkCount >= milestone.checkCount} />
          <View style={styles.text}>
            <Text variant="smallLabel">{formatCount(milestone.checkCount, 'check')}</Text>
            <Text variant="small" color="secondaryText">
              {milestone.text}
            </Text>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md },
  milestone: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  text: { flex: 1 },
});
