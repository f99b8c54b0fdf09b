import { ActionIcon, Box, Button, Group, Input, Progress, SimpleGrid, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoArrowBack, IoImageOutline, IoTrashOutline, IoVideocamOutline } from 'react-icons/io5';
import { MAX_MEGABYTES, useUpload, type MediaType } from '../api/media';
import { FileDrop } from '../components/file-drop';
import { MediaImage } from '../components/media-image';
import { Notice } from '../components/tones';
import type { FieldProps } from './field-props';
import classes from './fields.module.css';

const DROP_PROPS = {
  image: {
    icon: IoImageOutline,
    accept: 'image/jpeg,image/png,image/webp',
    hint: `JPEG, PNG or WebP, up to ${MAX_MEGABYTES.image} MB`,
  },
  video: {
    icon: IoVideocamOutline,
    accept: 'video/*',
    hint: `MP4 (H.264), up to 1080p and ${MAX_MEGABYTES.video} MB`,
  },
};

interface UploaderProps {
  mediaType: MediaType;
  label: string;
  maxFileCount?: number;
  onUploaded: (key: string) => void;
}

export function Uploader({ mediaType, label, maxFileCount, onUploaded }: UploaderProps): ReactNode {
  const { progress, errorMessage, startUpload, cancelUpload } = useUpload(mediaType, onUploaded);

  if (progress !== null) {
    const percent = Math.floor(progress.fraction * 100);
    return (
      <Box bg="var(--brand-tint)" bdrs="lg" p="md">
        <Group wrap="nowrap" gap="xs" mb="xs">
          <Box flex={1} miw={0}>
            <Text fw={600} truncate>
              {progress.fileName}
            </Text>
            <Text size="sm" c="dimmed">
              {percent < 100 ? `Uploading, ${percent}%` : 'Finishing up'}
            </Text>
          </Box>
          <Button variant="subtle" onClick={cancelUpload}>
            Cancel
          </Button>
        </Group>
        <Progress value={percent} aria-label="Upload progress" />
      </Box>
    );
  }
  return (
    <Stack gap="xs">
      <FileDrop {...DROP_PROPS[mediaType]} label={label} maxFileCount={maxFileCount} onFiles={startUpload} />
      {errorMessage !== null && <Notice tone="danger">{errorMessage}</Notice>}
    </Stack>
  );
}

interface ImageFrameProps {
  mediaKey: string;
  name: string;
  onRemove: () => void;
  onMoveEarlier?: () => void;
}

function ImageFrame({ mediaKey, name, onRemove, onMoveEarlier }: ImageFrameProps): ReactNode {
  return (
    <Box className={classes.frame} h={170}>
      <MediaImage mediaKey={mediaKey} alt={name} />
      <Group gap={4} className={classes.frameActions}>
        {onMoveEarlier && (
          <ActionIcon variant="default" aria-label={`Move ${name} earlier`} onClick={onMoveEarlier}>
            <IoArrowBack size={18} />
          </ActionIcon>
        )}
        <ActionIcon variant="default" aria-label={`Remove ${name}`} onClick={onRemove}>
          <IoTrashOutline size={18} />
        </ActionIcon>
      </Group>
    </Box>
  );
}

export function ImageField({ label, value = null, onChange }: FieldProps<string | null>): ReactNode {
  const name = label.toLowerCase();
  return (
    <Input.Wrapper label={label} labelElement="div">
      {value === null ? (
        <Uploader mediaType="image" label={`Add a ${name}`} onUploaded={onChange} />
      ) : (
        <Box maw={280}>
          <ImageFrame mediaKey={value} name={name} onRemove={() => onChange(null)} />
        </Box>
      )}
    </Input.Wrapper>
  );
}

export function ImageListField({
  label,
  value: keys = [],
  error,
  onChange,
  maxCount,
}: FieldProps<string[]> & { maxCount: number }): ReactNode {
  function moveEarlier(key: string, index: number): void {
    const otherKeys = keys.filter((otherKey) => otherKey !== key);
    onChange([...otherKeys.slice(0, index - 1), key, ...otherKeys.slice(index - 1)]);
  }

  return (
    <Input.Wrapper error={error}>
      <Stack gap="sm">
        {keys.length > 0 && (
          <SimpleGrid cols={{ base: 2, sm: 3 }} spacing="sm">
            {keys.map((key, index) => (
              <ImageFrame
                key={key}
                mediaKey={key}
                name={`${label} ${index + 1}`}
                onRemove={() => onChange(keys.filter((otherKey) => otherKey !== key))}
                onMoveEarlier={index > 0 ? () => moveEarlier(key, index) : undefined}
              />
            ))}
          </SimpleGrid>
        )}
        {keys.length < maxCount && (
          <Uploader
            mediaType="image"
            label={`Add ${label}s`}
            maxFileCount={maxCount - keys.length}
            onUploaded={(key) => onChange([...keys, key])}
          />
        )}
      </Stack>
    </Input.Wrapper>
  );
}
