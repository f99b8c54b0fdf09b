import { formatTimecode } from '@tonelle/engine/learn/format';
import type { LessonStep } from '@tonelle/engine/schemas/lesson';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { createThemedStyles } from '../../../components/ui/theme';
import { MIN_TOUCH_SIZE, RADIUS } from '../../../constants/tokens';

const THUMB_SIZE = 12;
const TRACK_HEIGHT = 4;
const CHAPTER_GAP = 3;
const DRAG_THRESHOLD = 4;
const ACCESSIBILITY_STEP_SECONDS = 10;
/** A seek to the very end would end the video instead of showing it. */
const END_MARGIN_SECONDS = 1;

interface SeekBarProps {
  steps: readonly LessonStep[];
  positionSeconds: number;
  durationSeconds: number;
  onSeek: (seconds: number) => void;
}

/** A timeline with a gap at each chapter. It seeks on a tap, or when a drag ends. */
export function SeekBar({ steps, positionSeconds, durationSeconds, onSeek }: SeekBarProps): ReactNode {
  const styles = useStyles();
  const [width, setWidth] = useState(1);
  const [dragSeconds, setDragSeconds] = useState<number | null>(null);

  const clampSeconds = (seconds: number): number =>
    Math.max(0, Math.min(durationSeconds - END_MARGIN_SECONDS, seconds));
  const convertToSeconds = (x: number): number => clampSeconds((x / width) * durationSeconds);
  const convertToOffset = (seconds: number): number => (seconds / durationSeconds) * width;

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => setDragSeconds(convertToSeconds(x)))
    .onEnd(({ x }) => onSeek(convertToSeconds(x)))
    .onFinalize(() => setDragSeconds(null));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onEnd(({ x }) => onSeek(convertToSeconds(x)));

  const thumbOffset = convertToOffset(dragSeconds ?? positionSeconds);
  const chapterStarts = steps.flatMap((step) => step.startSeconds ?? []).filter((seconds) => seconds > 0);
  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View
        accessible
        // iOS maps role="slider" to no trait, so VoiceOver could not adjust it.
        accessibilityRole="adjustable"
        aria-label="Video position"
        aria-valuemin={0}
        aria-valuemax={Math.round(durationSeconds)}
        aria-valuenow={Math.round(positionSeconds)}
        aria-valuetext={`${formatTimecode(positionSeconds)} of ${formatTimecode(durationSeconds)}`}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) => {
          const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
          onSeek(clampSeconds(positionSeconds + direction * ACCESSIBILITY_STEP_SECONDS));
        }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.target}
      >
        <View style={styles.track}>
          <View style={[styles.played, { width: thumbOffset }]} />
          {chapterStarts.map((seconds) => (
            <View key={seconds} style={[styles.gap, { left: convertToOffset(seconds) - CHAPTER_GAP / 2 }]} />
          ))}
        </View>
        <View style={[styles.thumb, { left: thumbOffset - THUMB_SIZE / 2 }]} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((palette) => ({
  target: { flex: 1, height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: {
    height: TRACK_HEIGHT,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
    backgroundColor: `${palette.text}33`,
  },
  played: { height: TRACK_HEIGHT, backgroundColor: palette.brand },
  gap: { position: 'absolute', width: CHAPTER_GAP, height: TRACK_HEIGHT, backgroundColor: palette.page },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.text,
  },
}));
