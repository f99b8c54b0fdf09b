import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Video, { type OnLoadData } from 'react-native-video';
import { Button } from '../../../components/ui/button';
import { Icon } from '../../../components/ui/icon';
import { Text } from '../../../components/ui/text';
import { createThemedStyles } from '../../../components/ui/theme';
import { RADIUS, SPACE } from '../../../constants/tokens';
import { useVideoSource } from '../../../state/downloads';
import { MediaImage } from '../../shared/media-image';
import { BufferingIndicator } from './buffering-indicator';
import type { ChapterPlayback } from './use-chapter-playback';

const PROGRESS_INTERVAL_MS = 150;

interface VideoSurfaceProps {
  lessonId: string;
  videoKey: string;
  coverKey: string | null;
  size: { width: number; height: number };
  playback: ChapterPlayback;
  onAspectRatioChange: (aspectRatio: number) => void;
  onRetry: () => void;
}

/** The native video view, with its loading and failure states. */
export function VideoSurface({
  lessonId,
  videoKey,
  coverKey,
  size,
  playback,
  onAspectRatioChange,
  onRetry,
}: VideoSurfaceProps): ReactNode {
  const styles = useStyles();
  const source = useVideoSource(lessonId, videoKey);
  const uri = source.status === 'ready' ? source.uri : null;
  const videoSource = useMemo(() => (uri === null ? null : { uri }), [uri]);
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const [isBuffering, setIsBuffering] = useState(false);
  const { videoRef, isPaused, handleEnd } = playback;

  function handleLoad({ duration, naturalSize }: OnLoadData): void {
    if (naturalSize.width > 0 && naturalSize.height > 0)
      onAspectRatioChange(naturalSize.width / naturalSize.height);
    playback.handleLoad(duration);
    setStatus('loaded');
  }

  function handleError(): void {
    playback.handleError();
    setStatus('failed');
  }

  if (status === 'failed' || source.status === 'unavailable') {
    return (
      <View style={styles.frame}>
        {coverKey !== null && <MediaImage mediaKey={coverKey} />}
        <View style={styles.failure}>
          <Icon name="videocam-off-outline" size={26} color="brand" />
          <Text role="alert" variant="subheading" align="center">
            The video can’t play right now
          </Text>
          <Text variant="small" align="center">
            You may be offline. The steps below still work.
          </Text>
          <Button label="Try again" variant="outline" isCompact onPress={onRetry} style={styles.retry} />
        </View>
      </View>
    );
  }
  return (
    <View style={[styles.frame, styles.video, size]}>
      {videoSource && (
        <Video
          ref={videoRef}
          source={videoSource}
          paused={isPaused}
          resizeMode="contain"
          progressUpdateInterval={PROGRESS_INTERVAL_MS}
          ignoreSilentSwitch="ignore"
          // These two keep the member's own music playing, on iOS and Android respectively.
          mixWithOthers="mix"
          disableFocus
          onLoad={handleLoad}
          onError={handleError}
          onBuffer={(event) => setIsBuffering(event.isBuffering)}
          onProgress={({ currentTime }) => playback.handleProgress(currentTime)}
          onSeek={({ seekTime }) => playback.handleSeekEnd(seekTime)}
          onEnd={handleEnd}
          onFullscreenPlayerDidPresent={() => playback.handleFullscreenChange(true)}
          onFullscreenPlayerDidDismiss={() => playback.handleFullscreenChange(false)}
          style={StyleSheet.absoluteFill}
        />
      )}
      {(status === 'loading' || isBuffering) && <BufferingIndicator />}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  frame: { borderRadius: RADIUS.xxl, overflow: 'hidden', backgroundColor: palette.card },
  video: { alignSelf: 'center', justifyContent: 'center' },
  failure: { alignItems: 'center', gap: SPACE.xs, padding: SPACE.xxl, backgroundColor: `${palette.page}CC` },
  retry: { marginTop: SPACE.sm },
}));
