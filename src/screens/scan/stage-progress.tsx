import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../../components/ui/progress';
import { Text } from '../../components/ui/text';
import { usePalette } from '../../components/ui/theme';
import { SPACE } from '../../constants/tokens';
import { SCAN_STAGES, type ScanStep } from './scan-steps';

/** One bar for each of the three stages, filled up to `step`. */
export function StageProgress({ step }: { step: ScanStep }): ReactNode {
  const palette = usePalette();
  const currentIndex = SCAN_STAGES.findIndex((stage) => stage.steps.includes(step));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Stage ${currentIndex + 1} of ${SCAN_STAGES.length}`}
      style={styles.stages}
    >
      {SCAN_STAGES.map(({ name, steps }, index) => (
        <View key={name} style={styles.stage}>
          <ProgressBar
            fraction={index < currentIndex ? 1 : (steps.indexOf(step) + 1) / steps.length}
            color={palette.accent}
            height={3}
          />
          <Text
            variant="caption"
            color={index === currentIndex ? 'text' : 'secondaryText'}
            maxFontSizeMultiplier={1.3}
          >
            {name}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stages: { flexDirection: 'row', gap: 6 },
  stage: { flex: 1, gap: SPACE.xs },
});
