import { formatTimecode } from '@tonelle/engine/learn/format';
import type { Lesson } from '@tonelle/engine/schemas/lesson';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/ui/icon';
import { IconButton } from '../../../components/ui/icon-button';
import { StepProgress } from '../../../components/ui/progress';
import { Text } from '../../../components/ui/text';
import { createThemedStyles } from '../../../components/ui/theme';
import { Touchable } from '../../../components/ui/touchable';
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '../../../constants/tokens';
import { SeekBar } from './seek-bar';
import { useChapterPlayback } from './use-chapter-playback';
import { VideoFrame } from './video-frame';

interface EpicVideoProps {
  lesson: Lesson;
  stepIndex: number;
  onStepChange: (stepIndex: number) => void;
}

/** An Epic's video with its controls. Step dashes replace the controls while no video is loaded. */
export function EpicVideo({ lesson, stepIndex, onStepChange }: EpicVideoProps): ReactNode {
  const styles = useStyles();
  const { steps } = lesson;
  const [isPaused, setIsPaused] = useState(false);
  const [isLooping, setIsLooping] = useState(steps.some((step) => step.startSeconds !== null));
  const [positionSeconds, setPositionSeconds] = useState(0);
  const playback = useChapterPlayback({
    steps,
    stepIndex,
    isLooping,
    isPaused,
    onStepChange,
    onPositionChange: setPositionSeconds,
    onEnd: () => setIsPaused(true),
  });
  const { durationSeconds, seekTo, enterFullscreen } = playback;

  return (
    <View style={styles.player}>
      <VideoFrame lesson={lesson} playback={playback} />
      {durationSeconds === null ? (
        <View style={styles.stepProgress}>
          <StepProgress stepIndex={stepIndex} stepCount={steps.length} />
        </View>
      ) : (
        <View style={styles.controls}>
          <IconButton
            icon={isPaused ? 'play' : 'pause'}
            label={isPaused ? 'Play video' : 'Pause video'}
            variant="plain"
            onPress={() => setIsPaused(!isPaused)}
          />
          <SeekBar
            steps={steps}
            positionSeconds={positionSeconds}
            durationSeconds={durationSeconds}
            onSeek={seekTo}
          />
          <Text
            aria-hidden
            variant="caption"
            color="secondaryText"
            maxFontSizeMultiplier={1.3}
            style={styles.time}
          >
            {formatTimecode(positionSeconds)}
          </Text>
          <Touchable
            label="Repeat this step"
            role="switch"
            aria-checked={isLooping}
            onPress={() => setIsLooping(!isLooping)}
            style={styles.repeatTarget}
          >
            <View style={[styles.repeatMark, isLooping && styles.activeRepeatMark]}>
              <Icon name="repeat" size={18} color={isLooping ? 'onBrand' : 'text'} />
            </View>
          </Touchable>
          <IconButton icon="expand-outline" label="Full screen" variant="plain" onPress={enterFullscreen} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  player: { gap: SPACE.xs, marginBottom: -SPACE.sm },
  stepProgress: { height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  controls: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -SPACE.md },
  time: { marginLeft: SPACE.md, marginRight: SPACE.xs, fontVariant: ['tabular-nums'] },
  repeatTarget: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  repeatMark: { paddingHorizontal: SPACE.sm, paddingVertical: 3, borderRadius: RADIUS.pill },
  activeRepeatMark: { backgroundColor: palette.brand },
}));
