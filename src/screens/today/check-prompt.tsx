import { getVisibleMetrics } from '@tonelle/engine/members/age-rules';
import type { MemberRecord } from '@tonelle/engine/schemas/collections';
import { METRIC_LABELS } from '@tonelle/engine/schemas/labels';
import { parseDatedId } from '@tonelle/engine/schemas/primitives';
import { listCountedChecks } from '@tonelle/engine/tracker/counted-checks';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/ui/button';
import { PressableCard } from '../../components/ui/card';
import { Icon } from '../../components/ui/icon';
import { useHasLargeText } from '../../components/ui/large-text';
import { Notice } from '../../components/ui/notice';
import { ProgressRing } from '../../components/ui/progress';
import { Text } from '../../components/ui/text';
import { usePalette } from '../../components/ui/theme';
import { SPACE } from '../../constants/tokens';
import { usePendingChecks } from '../../state/check-queue';
import { useToday } from '../../state/clock';
import { useProfile } from '../../state/member';
import { useHistory } from '../../state/records';

const RESULT_TITLE = 'Today’s check is in';

function CheckScores({ check }: { check: MemberRecord<'skinChecks'> }): ReactNode {
  const palette = usePalette();
  const minWidth = useHasLargeText() ? '49%' : '24%';
  const { ageBand } = useProfile();
  const scores = getVisibleMetrics(ageBand).flatMap((metric) => {
    const score = check[metric];
    return score === undefined ? [] : { metric, score };
  });
  return (
    <PressableCard
      label={[RESULT_TITLE, ...scores.map(({ metric, score }) => `${METRIC_LABELS[metric]} ${score}`)].join(
        ', ',
      )}
      onPress={() => router.push(`/check/${check.id}`)}
      style={styles.card}
    >
      <View style={styles.title}>
        <Icon name="checkmark-circle" size={16} color="success" />
        <Text variant="overline" color="brand" style={styles.fill}>
          {RESULT_TITLE}
        </Text>
        <Icon name="chevron-forward" size={16} color="secondaryText" />
      </View>
      <View style={styles.scores}>
        {scores.map(({ metric, score }) => (
          <View key={metric} style={[styles.score, { minWidth }]}>
            <ProgressRing fraction={score / 100} color={palette.metrics[metric]} size={42} strokeWidth={3}>
              <Text variant="smallLabel" maxFontSizeMultiplier={1.3}>
                {score}
              </Text>
            </ProgressRing>
            <Text variant="caption" color="secondaryText">
              {METRIC_LABELS[metric]}
            </Text>
          </View>
        ))}
      </View>
    </PressableCard>
  );
}

/** The button that starts today's skin check, or the state of the check that was taken. */
export function CheckPrompt(): ReactNode {
  const today = useToday();
  const { records: checks } = useHistory('skinChecks', today, today);
  const [countedCheck] = listCountedChecks(checks);
  const pendingChecks = usePendingChecks().filter(({ id }) => parseDatedId(id).date === today);

  if (pendingChecks.some(({ errorCode }) => errorCode === null)) {
    return (
      <Notice
        icon="time-outline"
        title="Today’s check is saved"
        message="Your scores appear once it reaches us."
      />
    );
  }
  if (countedCheck) return <CheckScores check={countedCheck} />;
  return (
    <Button
      label={
        checks.length + pendingChecks.length > 0 ? 'Retake today’s skin check' : 'Take today’s skin check'
      }
      icon="scan-outline"
      onPress={() => router.push('/check/new')}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingVertical: 14 },
  title: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  fill: { flex: 1 },
  scores: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.sm },
  score: { flexGrow: 1, alignItems: 'center', gap: 2 },
});
