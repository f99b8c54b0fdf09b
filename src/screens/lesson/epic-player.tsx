import { getResumeStepIndex } from '@tonelle/engine/learn/progress';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/ui/button';
import { SPACE } from '../../constants/tokens';
import { useLessonProgress } from '../../state/learn';
import { PlayerLayout, type PlayerProps } from './player-layout';
import { EpicVideo } from './video/epic-video';

export function EpicPlayer({ lesson, onFinish }: PlayerProps): ReactNode {
  const { progress, saveStep } = useLessonProgress(lesson.id);
  // Local state, so that progress synced from another device does not move an open player.
  const [selectedIndex, setSelectedIndex] = useState(getResumeStepIndex(lesson, progress) ?? 0);
  const lastIndex = lesson.steps.length - 1;
  const stepIndex = Math.min(selectedIndex, lastIndex);

  function selectStep(nextIndex: number): void {
    setSelectedIndex(nextIndex);
    saveStep(nextIndex);
  }

  return (
    <PlayerLayout
      lesson={lesson}
      stepIndex={stepIndex}
      onSelectStep={selectStep}
      video={<EpicVideo lesson={lesson} stepIndex={stepIndex} onStepChange={selectStep} />}
      footer={
        <View style={styles.buttons}>
          <Button
            label="Back"
            accessibilityLabel="Back one step"
            variant="secondary"
            disabled={stepIndex === 0}
            onPress={() => selectStep(stepIndex - 1)}
            style={styles.back}
          />
          {stepIndex === lastIndex ? (
            <Button label="Finish lesson" icon="checkmark" onPress={onFinish} style={styles.next} />
          ) : (
            <Button label="Next step" onPress={() => selectStep(stepIndex + 1)} style={styles.next} />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACE.md },
  back: { minWidth: '32%' },
  next: { flex: 1 },
});
