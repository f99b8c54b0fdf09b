import type { Lesson } from '@tonelle/engine/schemas/lesson';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { RADIUS, SCREEN_INSET } from '../../../constants/tokens';
import { MediaImage } from '../../shared/media-image';
import type { ChapterPlayback } from './use-chapter-playback';
import { VideoSurface } from './video-surface';

/** That of the starter videos; it applies until a video reports its own. */
const DEFAULT_ASPECT_RATIO = 15 / 16;
const COVER_ASPECT_RATIO = 1.75;
/** The height of the header, the footer and a short instruction, which stay visible beside the video. */
const RESERVED_HEIGHT = 440;
const MIN_HEIGHT = 210;

/** Sizes the lesson's video to the window. A lesson without a video shows its cover. */
export function VideoFrame({ lesson, playback }: { lesson: Lesson; playback: ChapterPlayback }): ReactNode {
  const window = useWindowDimensions();
  const [aspectRatio, setAspectRatio] = useState(DEFAULT_ASPECT_RATIO);
  const [retryCount, setRetryCount] = useState(0);
  const { id, videoKey, coverKey } = lesson;

  if (videoKey === null) {
    return coverKey === null ? null : <MediaImage mediaKey={coverKey} style={styles.cover} />;
  }
  const maxHeight = Math.max(MIN_HEIGHT, window.height - RESERVED_HEIGHT);
  const height = Math.min(maxHeight, (window.width - 2 * SCREEN_INSET) / aspectRatio);
  return (
    <VideoSurface
      key={`${videoKey}/${retryCount}`}
      lessonId={id}
      videoKey={videoKey}
      coverKey={coverKey}
      size={{ width: height * aspectRatio, height }}
      playback={playback}
      onAspectRatioChange={setAspectRatio}
      onRetry={() => setRetryCount(retryCount + 1)}
    />
  );
}

const styles = StyleSheet.create({
  cover: { width: '100%', aspectRatio: COVER_ASPECT_RATIO, borderRadius: RADIUS.xxl },
});
