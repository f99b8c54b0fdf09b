import { formatFileSize } from '@tonelle/engine/learn/format';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/ui/button';
import { ConfirmDialog } from '../../components/ui/confirm-dialog';
import { EmptyState } from '../../components/ui/empty-state';
import { NavigationHeader, PageTitle } from '../../components/ui/headers';
import { Notice } from '../../components/ui/notice';
import { Screen } from '../../components/ui/screen';
import { useContent, useContentStatus } from '../../state/content';
import { useDownloadActions, useDownloadEntries } from '../../state/downloads';
import { ContentFallback } from '../shared/content-fallback';
import { DownloadRow } from './download-row';

type DownloadEntries = ReturnType<typeof useDownloadEntries>;

function formatTotalSize(entries: DownloadEntries): string {
  return formatFileSize(entries.reduce((sum, entry) => sum + (entry.sizeBytes ?? 0), 0));
}

function DownloadList({ entries }: { entries: DownloadEntries }): ReactNode {
  const { lessons } = useContent();
  const { removeDownload } = useDownloadActions();
  const [isConfirming, setIsConfirming] = useState(false);
  const downloadedLessons = entries.flatMap(
    ({ lessonId }) => lessons.find((lesson) => lesson.id === lessonId && lesson.videoKey !== null) ?? [],
  );
  const orphanedEntries = entries.filter(
    ({ lessonId }) => !downloadedLessons.some((lesson) => lesson.id === lessonId),
  );

  function removeEntries(removedEntries: DownloadEntries): void {
    for (const { lessonId } of removedEntries) removeDownload(lessonId);
  }

  return (
    <>
      <PageTitle title="On this phone" overline={`${formatTotalSize(entries)} used`} />
      {downloadedLessons.map((lesson) => (
        <DownloadRow key={lesson.id} lesson={lesson} />
      ))}
      {orphanedEntries.length > 0 && (
        <Notice
          message="Some downloaded videos are no longer in your library."
          action={{
            label: `Free up ${formatTotalSize(orphanedEntries)}`,
            onPress: () => removeEntries(orphanedEntries),
          }}
        />
      )}
      {entries.length > 1 && (
        <Button label="Remove all downloads" variant="text" onPress={() => setIsConfirming(true)} />
      )}
      <ConfirmDialog
        isVisible={isConfirming}
        title="Remove all downloads?"
        message={`This frees ${formatTotalSize(entries)}. Your progress stays, and you can still watch online.`}
        confirmLabel="Remove all"
        isDestructive
        onConfirm={() => removeEntries(entries)}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

export function DownloadsScreen(): ReactNode {
  const entries = useDownloadEntries();
  const isContentReady = useContentStatus() === 'ready';

  function renderContent(): ReactNode {
    if (entries.length === 0) {
      return (
        <EmptyState
          art="hydration"
          title="Take a lesson with you"
          message="Tap the download button on any Epic or massage, and its video will play without a connection."
          action={{ label: 'Browse lessons', onPress: () => router.dismissTo('/learn') }}
        />
      );
    }
    return isContentReady ? (
      <DownloadList entries={entries} />
    ) : (
      <ContentFallback subject="your downloads" skeletonHeights={[58, 92, 92]} />
    );
  }

  return <Screen header={<NavigationHeader title="Downloads" />}>{renderContent()}</Screen>;
}
