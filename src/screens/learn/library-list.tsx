import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SectionTitle } from '../../components/ui/headers';
import { Notice } from '../../components/ui/notice';
import { renderRefreshControl } from '../../components/ui/refresh-control';
import { usePalette } from '../../components/ui/theme';
import { SCREEN_INSET, SPACE } from '../../constants/tokens';
import type { Library } from '../../state/learn';
import { useRefresh } from '../../state/sync';
import { StartScanState } from '../shared/start-scan-state';
import { FeaturedLessonCard } from './featured-lesson-card';
import { LessonCard } from './lesson-card';
import type { LibraryRow } from './library-rows';
import { StageHeading } from './stage-heading';

function RowContent({ row, library }: { row: LibraryRow; library: Library }): ReactNode {
  if (row.type === 'heading') return <SectionTitle title={row.title} />;
  if (row.type === 'stage') return <StageHeading stage={row.stage} />;
  if (row.type === 'start_scan') {
    return (
      <StartScanState
        art="skincare"
        title="A path made for you"
        message="One scan matches lessons to your coloring, level and goals."
      />
    );
  }
  if (row.type === 'path_complete') {
    return (
      <Notice
        isStatic
        tone="success"
        icon="ribbon-outline"
        title="You’ve completed every Epic"
        message="Replay any of them whenever you like. New ones will appear here."
      />
    );
  }
  const { id } = row.rankedLesson.lesson;
  const cardProps = {
    rankedLesson: row.rankedLesson,
    archetypeName: library.archetypeName,
    onPress: () => router.navigate(`/lesson/${id}`),
  };
  if (row.type === 'lesson') return <LessonCard {...cardProps} />;
  return <FeaturedLessonCard {...cardProps} isResumable={id === library.resumableLesson?.lesson.id} />;
}

interface LibraryListProps {
  rows: readonly LibraryRow[];
  library: Library;
  header: ReactElement | null;
  emptyState: ReactElement;
}

export function LibraryList({ rows, library, header, emptyState }: LibraryListProps): ReactNode {
  const palette = usePalette();
  const refresh = useRefresh();
  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={({ item }) => (
        <View style={styles.row}>
          <RowContent row={item} library={library} />
        </View>
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.row}
      ListEmptyComponent={emptyState}
      // Anchoring the first visible row would scroll new search results out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={renderRefreshControl(refresh, palette)}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_INSET, paddingTop: SPACE.xs, paddingBottom: SPACE.md },
  row: { paddingBottom: SPACE.md },
});
