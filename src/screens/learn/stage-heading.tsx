import type { PathStage } from '@tonelle/engine/learn/path';
import { SKILL_LEVEL_LABELS } from '@tonelle/engine/schemas/labels';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../../components/ui/progress';
import { Text } from '../../components/ui/text';
import { SPACE } from '../../constants/tokens';

export function StageHeading({ stage }: { stage: PathStage }): ReactNode {
  const { level, lessons, completedCount } = stage;
  return (
    <View style={styles.stage}>
      <View style={styles.labels}>
        <Text role="heading" variant="label">
          {SKILL_LEVEL_LABELS[level]}
        </Text>
        <Text variant="small" color="secondaryText">
          {completedCount} of {lessons.length} completed
        </Text>
      </View>
      <ProgressBar key={level} fraction={completedCount / lessons.length} height={5} />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { gap: SPACE.sm, paddingTop: SPACE.sm, paddingBottom: SPACE.xs },
  labels: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', justifyContent: 'space-between' },
});
