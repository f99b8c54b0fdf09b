import { formatFileSize } from '@tonelle/engine/learn/format';
import type { Lesson } from '@tonelle/engine/schemas/lesson';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/ui/card';
import { IconButton } from '../../components/ui/icon-button';
import { RowDecoration } from '../../components/ui/large-text';
import { Text } from '../../components/ui/text';
import { Touchable } from '../../components/ui/touchable';
import { RADIUS, SPACE } from '../../constants/tokens';
import { useDownloadActions, useDownloadState, type DownloadState } from '../../state/downloads';
import { MediaImage } from '../shared/media-image';
import { DownloadButton } from './download-button';

function describeDownload(download: DownloadState): string {
  switch (download.status) {
    case 'complete':
      return `${formatFileSize(download.sizeBytes)} · Plays offline`;
    case 'downloading':
      return download.totalBytes > 0
        ? `${formatFileSize(download.bytesWritten)} of ${formatFileSize(download.totalBytes)}`
        : 'Starting…';
    case 'outdated':
      return 'There is a newer video to download';
    default:
      return 'Didn’t finish downloading';
  }
}

export function DownloadRow({ lesson }: { lesson: Lesson }): ReactNode {
  const download = useDownloadState(lesson.id, lesson.videoKey);
  const { removeDownload } = useDownloadActions();
  const detail = describeDownload(download);
  const needsDownload = download.status === 'interrupted' || download.status === 'outdated';
  return (
    <Card style={styles.card}>
      <Touchable
        label={`${lesson.title}, ${detail}`}
        onPress={() => router.navigate(`/lesson/${lesson.id}`)}
        style={styles.summary}
      >
        <RowDecoration>
          <MediaImage mediaKey={lesson.coverKey} fallbackIcon="book-outline" style={styles.cover} />
        </RowDecoration>
        <View style={styles.text}>
          <Text variant="label">{lesson.title}</Text>
          <Text variant="small" color={needsDownload ? 'warning' : 'secondaryText'}>
            {detail}
          </Text>
        </View>
      </Touchable>
      <View>
        <DownloadButton lesson={lesson} removeIcon="trash-outline" />
        {needsDownload && (
          <IconButton
            icon="close"
            label={`Discard download of ${lesson.title}`}
            variant="plain"
            onPress={() => removeDownload(lesson.id)}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, padding: SPACE.md },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  cover: { width: 56, height: 56, borderRadius: RADIUS.md },
  text: { flex: 1 },
});
