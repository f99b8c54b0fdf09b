import { Button, Group, Textarea, TextInput } from '@mantine/core';
import { BLANK_LESSON_STEP } from '@tonelle/engine/admin/blank-items';
import { formatTimecode } from '@tonelle/engine/learn/format';
import type { LessonStep } from '@tonelle/engine/schemas/lesson';
import type { ReactNode } from 'react';
import { IoTimerOutline } from 'react-icons/io5';
import { TitledCard } from '../../components/titled-card';
import { Notice } from '../../components/tones';
import { TimecodeField } from '../../fields/parsed-fields';
import { SortableList } from '../../fields/sortable-list';
import type { FormProps } from './form-layout';

type LessonStepsProps = FormProps<'lessons'> & { player: HTMLVideoElement | null };

function StepTimes({
  form,
  player,
  step,
  index,
}: LessonStepsProps & { step: LessonStep; index: number }): ReactNode {
  const startPath = `steps.${index}.startSeconds`;
  const hasChapter = form.values.videoKey !== null || step.startSeconds !== null;
  return (
    <>
      <Group align="flex-start" gap="sm">
        <TimecodeField
          label={form.values.kind === 'massage' ? 'Duration' : 'Time to practice'}
          {...form.getInputProps(`steps.${index}.durationSeconds`)}
        />
        {hasChapter && <TimecodeField label="Chapter starts at" {...form.getInputProps(startPath)} />}
        {player && (
          <Button
            variant="subtle"
            mt={{ xs: 28 }}
            leftSection={<IoTimerOutline size={18} aria-hidden />}
            onClick={() => form.setFieldValue(startPath, Math.floor(player.currentTime))}
          >
            Use the video’s position
          </Button>
        )}
      </Group>
      {player && step.startSeconds !== null && step.startSeconds >= player.duration && (
        <Notice tone="warning">
          This chapter starts after the video ends at {formatTimecode(player.duration)}.
        </Notice>
      )}
    </>
  );
}

export function LessonSteps({ form, player }: LessonStepsProps): ReactNode {
  const isArticle = form.values.kind === 'article';
  return (
    <TitledCard
      title={isArticle ? 'Sections' : 'Steps'}
      description="Plain text. Leave an empty line between paragraphs."
    >
      <SortableList
        form={form}
        path="steps"
        entries={form.values.steps}
        noun={isArticle ? 'section' : 'step'}
        blankEntry={BLANK_LESSON_STEP}
        renderEntry={(step, index) => (
          <>
            <TextInput label="Heading" {...form.getInputProps(`steps.${index}.title`)} />
            <Textarea
              label={isArticle ? 'Text' : 'Instructions'}
              minRows={isArticle ? 4 : 2}
              {...form.getInputProps(`steps.${index}.text`)}
            />
            {!isArticle && <StepTimes form={form} player={player} step={step} index={index} />}
          </>
        )}
      />
    </TitledCard>
  );
}
