import type { Metric } from '@tonelle/engine/schemas/vocabulary';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { SectionTitle } from '../../components/ui/headers';
import { SCREEN_INSET, SPACE } from '../../constants/tokens';
import type { CheckRecord } from '../../state/tracker';
import { CheckThumbnail } from './check-thumbnail';

const MAX_PHOTO_COUNT = 14;
const VISIBLE_PHOTO_COUNT = 6;

interface PhotoStripProps {
  /** Oldest first. */
  checks: readonly CheckRecord[];
  metric: Metric;
}

export function PhotoStrip({ checks, metric }: PhotoStripProps): ReactNode {
  if (checks.length === 0) return null;
  const compareLink = { label: 'Compare', onPress: () => router.push('/check/compare') };
  return (
    <>
      <SectionTitle title="Recent photos" link={checks.length > 1 ? compareLink : undefined} />
      <FlatList
        horizontal
        data={checks.slice(-MAX_PHOTO_COUNT).reverse()}
        initialNumToRender={VISIBLE_PHOTO_COUNT}
        renderItem={({ item }) => (
          <CheckThumbnail check={item} metric={metric} onPress={() => router.push(`/check/${item.id}`)} />
        )}
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.stripContent}
      />
    </>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_INSET },
  stripContent: { gap: SPACE.md, paddingHorizontal: SCREEN_INSET },
});
