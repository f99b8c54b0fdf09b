import { Box, Button, Skeleton, Text, UnstyledButton } from '@mantine/core';
import { formatTimecode } from '@tonelle/engine/learn/format';
import type { LessonStep } from '@tonelle/engine/schemas/lesson';
import { useRef, useState, type ReactNode } from 'react';
import { useMediaUrl } from '../../api/media';
import { Overline } from '../../components/overline';
import { TitledCard } from '../../components/titled-card';
import { Notice } from '../../components/tones';
import { Uploader } from '../../fields/media-fields';
import type { FormProps } from './form-layout';
import classes from './forms.module.css';

interface PlayerProps {
  onPlayerChange: (player: HTMLVideoElement | null) => void;
}

function VideoPreview({
  videoKey,
  steps,
  onPlayerChange,
}: PlayerProps & { videoKey: string; steps: LessonStep[] }): ReactNode {
  const url = useMediaUrl(videoKey);
  const player = useRef<HTMLVideoElement>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const chapters = steps.flatMap(({ title, startSeconds }) =>
    startSeconds === null || Number.isNaN(startSeconds) ? [] : { title, startSeconds },
  );

  function seekTo(seconds: number): void {
    if (player.current) player.current.currentTime = seconds;
  }

  if (url.isPending) return <Skeleton h={200} />;
  if (!url.data || hasFailed) {
    return (
      <Notice tone="danger">
        The video didn’t load.
        <Button variant="default" onClick={() => void url.refetch().then(() => setHasFailed(false))}>
          Try again
        </Button>
      </Notice>
    );
  }
  return (
    <>
      <video
        ref={player}
        className={classes.video}
        src={url.data}
        aria-label="Video preview"
        controls
        playsInline
        preload="metadata"
        onLoadedMetadata={(event) => onPlayerChange(event.currentTarget)}
        onError={() => setHasFailed(true)}
      />
      <div>
        <Overline mb="xs">Chapters</Overline>
        {chapters.length === 0 && (
          <Text size="sm" c="dimmed">
            Pause where a step begins, then choose “Use the video’s position” on that step.
          </Text>
        )}
        <Box mx={-10}>
          {chapters.map(({ title, startSeconds }, index) => (
            <UnstyledButton key={index} className={classes.previewRow} onClick={() => seekTo(startSeconds)}>
              <Text span inherit fw={600} c="var(--brand)" miw={40}>
                {formatTimecode(startSeconds)}
              </Text>
              <Text span inherit truncate>
                {title}
              </Text>
            </UnstyledButton>
          ))}
        </Box>
      </div>
    </>
  );
}

export function VideoCard({ form, onPlayerChange }: FormProps<'lessons'> & PlayerProps): ReactNode {
  const { videoKey, steps } = form.values;

  function removeVideo(): void {
    form.setFieldValue('videoKey', null);
    onPlayerChange(null);
  }

  if (videoKey === null) {
    return (
      <TitledCard title="Video" description="Once it’s here you can mark where each step begins.">
        <Uploader
          mediaType="video"
          label="Add a video"
          onUploaded={(key) => form.setFieldValue('videoKey', key)}
        />
      </TitledCard>
    );
  }
  const removeButton = (
    <Button variant="subtle" my={-8} mr={-12} aria-label="Remove the video" onClick={removeVideo}>
      Remove
    </Button>
  );
  return (
    <TitledCard title="Video" accessory={removeButton}>
      <VideoPreview videoKey={videoKey} steps={steps} onPlayerChange={onPlayerChange} />
    </TitledCard>
  );
}
