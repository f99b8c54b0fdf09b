import { findStepIndexAtTime, getChapter } from '@tonelle/engine/learn/chapters';
import type { LessonStep } from '@tonelle/engine/schemas/lesson';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import type { VideoRef } from 'react-native-video';

/** Longer than the interval between progress events, so that no frame of the next chapter is shown. */
const LOOP_LEAD_SECONDS = 0.35;
/** A larger difference between two positions is a seek, not playback. */
const MAX_PLAYBACK_GAP_SECONDS = 1.5;

interface ChapterPlaybackOptions {
  steps: readonly LessonStep[];
  stepIndex: number;
  isLooping: boolean;
  isPaused: boolean;
  /** Called when playback or a seek enters the chapter of another step. */
  onStepChange?: (stepIndex: number) => void;
  onPositionChange?: (seconds: number) => void;
  /** Called when the video ends without looping. */
  onEnd?: () => void;
}

export interface ChapterPlayback {
  videoRef: RefObject<VideoRef | null>;
  /** Null while no video is loaded. */
  durationSeconds: number | null;
  isPaused: boolean;
  seekTo: (seconds: number) => void;
  enterFullscreen: () => void;
  handleLoad: (durationSeconds: number) => void;
  handleError: () => void;
  handleProgress: (seconds: number) => void;
  handleSeekEnd: (seconds: number) => void;
  handleEnd: () => void;
  handleFullscreenChange: (isFullscreen: boolean) => void;
}

function isNear(firstSeconds: number, secondSeconds: number): boolean {
  return Math.abs(firstSeconds - secondSeconds) <= MAX_PLAYBACK_GAP_SECONDS;
}

/** Keeps one video and the current step in agreement, and loops the step's chapter. */
export function useChapterPlayback(options: ChapterPlaybackOptions): ChapterPlayback {
  const { steps, stepIndex, isLooping, onStepChange, onPositionChange, onEnd } = options;
  const isPaused = !useIsFocused() || options.isPaused;
  const videoRef = useRef<VideoRef>(null);
  const positionRef = useRef(0);
  /** The native player keeps reporting the old position until a seek completes. */
  const pendingSeekRef = useRef<number | null>(null);
  const [durationSeconds, setDurationSeconds] = useState<number | null>(null);
  const [isFullscreen, setIsFullscreen] = useState(false);
  const chapter = durationSeconds === null ? null : getChapter(steps, stepIndex, durationSeconds);

  /** An introduction before the first chapter belongs to the first step. */
  function getStepIndexAt(seconds: number): number {
    return findStepIndexAtTime(steps, seconds) ?? 0;
  }

  function setPosition(seconds: number): void {
    const enteredIndex = getStepIndexAt(seconds);
    if (enteredIndex !== getStepIndexAt(positionRef.current) && enteredIndex !== stepIndex)
      onStepChange?.(enteredIndex);
    positionRef.current = seconds;
    onPositionChange?.(seconds);
  }

  function seekTo(seconds: number): void {
    pendingSeekRef.current = seconds;
    setPosition(seconds);
    videoRef.current?.seek(seconds);
  }

  function handleSeekEnd(seconds: number): void {
    if (pendingSeekRef.current !== null && isNear(pendingSeekRef.current, seconds))
      pendingSeekRef.current = null;
  }

  function handleProgress(reportedSeconds: number): void {
    handleSeekEnd(reportedSeconds);
    if (pendingSeekRef.current !== null || durationSeconds === null) return;
    const isContinuous = isNear(reportedSeconds, positionRef.current);
    // A seek may land a fraction of a frame before its target, which is inside the previous chapter.
    const seconds = isContinuous ? Math.max(reportedSeconds, positionRef.current) : reportedSeconds;
    const isSeekByNativeControls = isFullscreen && !isContinuous;
    if (
      isLooping &&
      chapter &&
      !isSeekByNativeControls &&
      seconds >= chapter.endSeconds - LOOP_LEAD_SECONDS
    ) {
      seekTo(chapter.startSeconds);
    } else {
      setPosition(seconds);
    }
  }

  function handleLoad(loadedSeconds: number): void {
    setDurationSeconds(loadedSeconds);
    pendingSeekRef.current = null;
    positionRef.current = 0;
    const firstChapter = getChapter(steps, stepIndex, loadedSeconds);
    if (firstChapter && stepIndex > 0) seekTo(firstChapter.startSeconds);
  }

  /** The native player pauses at the end and through its own controls, without a change of the `paused` prop. */
  function restorePauseState(): void {
    if (isPaused) videoRef.current?.pause();
    else videoRef.current?.resume();
  }

  function handleEnd(): void {
    seekTo(chapter?.startSeconds ?? steps[getStepIndexAt(positionRef.current)]?.startSeconds ?? 0);
    if (isLooping) restorePauseState();
    else onEnd?.();
  }

  function handleFullscreenChange(isPresented: boolean): void {
    setIsFullscreen(isPresented);
    if (!isPresented) restorePauseState();
  }

  const seekToChapter = useEffectEvent(() => {
    if (chapter && getStepIndexAt(positionRef.current) !== stepIndex) seekTo(chapter.startSeconds);
  });
  useEffect(() => seekToChapter(), [stepIndex]);

  return {
    videoRef,
    durationSeconds,
    isPaused,
    seekTo,
    enterFullscreen: () => videoRef.current?.setFullScreen(true),
    handleLoad,
    handleError: () => setDurationSeconds(null),
    handleProgress,
    handleSeekEnd,
    handleEnd,
    handleFullscreenChange,
  };
}
