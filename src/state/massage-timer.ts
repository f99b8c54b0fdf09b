import {
  getMassagePosition,
  INITIAL_MASSAGE_TIMER,
  pauseTimer,
  resumeTimer,
  seekTimerToStep,
  type MassagePosition,
  type MassageTimer,
} from '@tonelle/engine/learn/massage-timer';
import type { LessonStep } from '@tonelle/engine/schemas/lesson';
import { useEffect, useState } from 'react';
import { useAdapters } from './contexts';

const TICK_INTERVAL_MS = 250;

interface MassageTimerControls extends MassagePosition {
  isPaused: boolean;
  togglePause: () => void;
  goToStep: (stepIndex: number) => void;
}

/** Starts a timer over `steps` on mount. */
export function useMassageTimer(steps: readonly LessonStep[]): MassageTimerControls {
  const { getTime } = useAdapters();
  const [nowMs, setNowMs] = useState(getTime);
  const [timer, setTimer] = useState(() => resumeTimer(INITIAL_MASSAGE_TIMER, nowMs));
  const isPaused = timer.resumedAtMs === null;

  useEffect(() => {
    if (isPaused) return;
    const interval = setInterval(() => setNowMs(getTime()), TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isPaused, getTime]);

  function updateTimer(update: (current: MassageTimer, timeMs: number) => MassageTimer): void {
    const timeMs = getTime();
    setNowMs(timeMs);
    setTimer((current) => update(current, timeMs));
  }

  return {
    ...getMassagePosition(timer, steps, nowMs),
    isPaused,
    togglePause: () => updateTimer(isPaused ? resumeTimer : pauseTimer),
    goToStep: (stepIndex) =>
      updateTimer((current, timeMs) => seekTimerToStep(current, steps, stepIndex, timeMs)),
  };
}
