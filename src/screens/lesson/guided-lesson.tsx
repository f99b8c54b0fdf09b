import { getResumeStepIndex } from '@tonelle/engine/learn/progress';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState, type ReactNode } from 'react';
import { AlwaysDark } from '../../components/ui/theme';
import { useLessonProgress } from '../../state/learn';
import { EpicPlayer } from './epic-player';
import { LessonCompletion } from './lesson-completion';
import { LessonOverview } from './lesson-overview';
import type { LessonPageProps } from './lesson-sections';
import { MassagePlayer } from './massage-player';

type Phase = 'overview' | 'player' | 'completion';

/** Leads through an Epic or a massage. An unfinished Epic opens directly in its player. */
export function GuidedLesson({ rankedLesson, library }: LessonPageProps): ReactNode {
  const { lesson } = rankedLesson;
  const { progress, saveStep, saveCompletion } = useLessonProgress(lesson.id);
  const [phase, setPhase] = useState<Phase>(
    getResumeStepIndex(lesson, progress) === null ? 'overview' : 'player',
  );

  function handleStart(): void {
    if (lesson.kind === 'epic' && progress === undefined) saveStep(0);
    setPhase('player');
  }

  function handleFinish(): void {
    saveCompletion();
    void notificationAsync(NotificationFeedbackType.Success);
    setPhase('completion');
  }

  if (phase === 'overview')
    return <LessonOverview rankedLesson={rankedLesson} library={library} onStart={handleStart} />;
  const Player = lesson.kind === 'massage' ? MassagePlayer : EpicPlayer;
  return (
    <AlwaysDark>
      {phase === 'player' ? (
        <Player lesson={lesson} onFinish={handleFinish} />
      ) : (
        <LessonCompletion lesson={lesson} library={library} />
      )}
    </AlwaysDark>
  );
}
