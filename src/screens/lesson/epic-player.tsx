import { getResumeStepIndex } from '@tonelle/engine/learn/progress';
import { useState, type ReactNode } from 'react';
import { ButtonPair } from '../../components/ui/button-pair';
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
        <ButtonPair
          secondary={{
            label: 'Back',
            accessibilityLabel: 'Back one step',
            disabled: stepIndex === 0,
            onPress: () => selectStep(stepIndex - 1),
          }}
          primary={
            stepIndex === lastIndex
              ? { label: 'Finish lesson', icon: 'checkmark', onPress: onFinish }
              : { label: 'Next step', onPress: () => selectStep(stepIndex + 1) }
          }
        />
      }
    />
  );
}
