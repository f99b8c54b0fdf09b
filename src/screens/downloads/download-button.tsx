import { formatFileSize } from '@tonelle/engine/learn/format';
import type { Lesson } from '@tonelle/engine/schemas/lesson';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ConfirmDialog } from '../../components/ui/confirm-dialog';
import { Icon, type IconName } from '../../components/ui/icon';
import { IconButton } from '../../components/ui/icon-button';
import { ProgressRing } from '../../components/ui/progress';
import { Touchable } from '../../components/ui/touchable';
import { useDownloadActions, useDownloadState } from '../../state/downloads';

/** Starts, cancels or removes the download of a lesson's video, according to its state. */
export function DownloadButton({
  lesson,
  removeIcon = 'checkmark-circle',
}: {
  lesson: Lesson;
  removeIcon?: IconName;
}): ReactNode {
  const { id, title, videoKey } = lesson;
  const download = useDownloadState(id, videoKey);
  const { startDownload, removeDownload } = useDownloadActions();
  const [isConfirming, setIsConfirming] = useState(false);

  if (videoKey === null) return null;
  if (download.status === 'downloading') {
    return (
      <Touchable
        label={`Cancel download of ${title}, ${Math.round(download.fraction * 100)}% done`}
        onPress={() => removeDownload(id)}
        style={styles.progress}
      >
        <ProgressRing fraction={download.fraction} size={38} strokeWidth={3}>
          <Icon name="stop" size={14} color="brand" />
        </ProgressRing>
      </Touchable>
    );
  }
  if (download.status !== 'complete') {
    return (
      <IconButton
        icon="download-outline"
        label={`Download ${title}`}
        onPress={() => startDownload(id, videoKey)}
      />
    );
  }
  return (
    <>
      <IconButton
        icon={removeIcon}
        label={`Remove download of ${title}`}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title="Remove this download?"
        message={`This frees ${formatFileSize(download.sizeBytes)}. Your progress stays, and you can still watch it online.`}
        confirmLabel="Remove"
        isDestructive
        onConfirm={() => {
          setIsConfirming(false);
          removeDownload(id);
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ progress: { padding: 3 } });
