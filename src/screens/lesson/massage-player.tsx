import { formatTimecode } from '@tonelle/engine/learn/format';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/ui/icon-button';
import { ProgressRing } from '../../components/ui/progress';
import { Text } from '../../components/ui/text';
import { usePalette } from '../../components/ui/theme';
import { SPACE } from '../../constants/tokens';
import { useMassageTimer } from '../../state/massage-timer';
import { PlayerLayout, type PlayerProps } from './player-layout';
import { useChapterPlayback } from './video/use-chapter-playback';
import { VideoFrame } from './video/video-frame';

export function MassagePlayer({ lesson, onFinish }: PlayerProps): ReactNode {
  const { accent } = usePalette();
  const {
    stepIndex,
    stepRemainingSeconds,
    stepRemainingFraction,
    isFinished,
    isPaused,
    togglePause,
    goToStep,
  } = useMassageTimer(lesson.steps);
  const playback = useChapterPlayback({ steps: lesson.steps, stepIndex, isLooping: true, isPaused });
  const remainingTime = formatTimecode(stepRemainingSeconds);
  const nextStep = lesson.steps[stepIndex + 1];
  const handleFinish = useEffectEvent(onFinish);

  // The member's eyes may be closed, so the haptic is the signal to move on.
  useEffect(() => {
    void impactAsync(ImpactFeedbackStyle.Heavy);
  }, [stepIndex]);

  useEffect(() => {
    if (isFinished) handleFinish();
  }, [isFinished]);

  return (
    <PlayerLayout
      lesson={lesson}
      stepIndex={stepIndex}
      onSelectStep={goToStep}
      video={<VideoFrame lesson={lesson} playback={playback} />}
      timer={
        <View accessible role="timer" aria-label={`${remainingTime} left in this step`}>
          <ProgressRing fraction={stepRemainingFraction} size={68} strokeWidth={5} color={accent}>
            <Text variant="label" maxFontSizeMultiplier={1.2} style={styles.time}>
              {remainingTime}
            </Text>
          </ProgressRing>
        </View>
      }
      footer={
        <>
          <Text variant="small" color="secondaryText" align="center">
            {nextStep ? `Up next: ${nextStep.title}` : 'Last step'}
          </Text>
          <View style={styles.controls}>
            <IconButton
              icon="play-skip-back"
              label="Previous step"
              variant="plain"
              size={48}
              disabled={stepIndex === 0}
              onPress={() => goToStep(stepIndex - 1)}
            />
            <IconButton
              icon={isPaused ? 'play' : 'pause'}
              label={isPaused ? 'Resume' : 'Pause'}
              variant="brand"
              size={64}
              onPress={togglePause}
            />
            <IconButton
              icon="play-skip-forward"
              label={nextStep ? 'Next step' : 'Finish massage'}
              variant="plain"
              size={48}
              onPress={() => goToStep(stepIndex + 1)}
            />
          </View>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  time: { fontVariant: ['tabular-nums'] },
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACE.xxl },
});
