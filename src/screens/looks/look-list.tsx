import { FlashList } from '@shopify/flash-list';
import { createBareChart, getMemberFace } from '@tonelle/engine/face-chart/face-chart';
import { listMatchingLooks } from '@tonelle/engine/looks/match-looks';
import type { Traits } from '@tonelle/engine/members/traits';
import { FACE_SHAPE_LABELS, LOOK_CATEGORY_LABELS } from '@tonelle/engine/schemas/labels';
import { LOOK_CATEGORIES, type LookCategory } from '@tonelle/engine/schemas/vocabulary';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChipRow, type Option } from '../../components/ui/chip';
import { EmptyState } from '../../components/ui/empty-state';
import { PageTitle } from '../../components/ui/headers';
import { IconButton } from '../../components/ui/icon-button';
import { useScaledWidth } from '../../components/ui/large-text';
import { renderRefreshControl } from '../../components/ui/refresh-control';
import { usePalette } from '../../components/ui/theme';
import { SCREEN_INSET, SPACE } from '../../constants/tokens';
import { useContent } from '../../state/content';
import { useArchetype, useFavoriteLookIds, useWearer } from '../../state/looks';
import { useRefresh } from '../../state/sync';
import { GuideLinks } from './guide-links';
import { CARD_MARGIN, LookCard } from './look-card';

type CategoryFilter = LookCategory | 'all';

const CATEGORY_OPTIONS: Option<CategoryFilter>[] = [
  { value: 'all', label: 'All' },
  ...LOOK_CATEGORIES.map((value) => ({ value, label: LOOK_CATEGORY_LABELS[value] })),
];
/** Below this ratio of window width to font scale, a long word no longer fits half of the screen. */
const MIN_TWO_COLUMN_WIDTH = 280;

function EmptyLookList({
  showsFavorites,
  onShowAll,
}: {
  showsFavorites: boolean;
  onShowAll?: () => void;
}): ReactNode {
  const action = onShowAll && { label: 'Browse all looks', onPress: onShowAll };
  return showsFavorites ? (
    <EmptyState
      icon="heart-outline"
      title="No favorites here yet"
      message="Tap the heart on any look to keep it close."
      action={action}
    />
  ) : (
    <EmptyState
      icon="brush-outline"
      title="No looks here yet"
      message="Pull down to check for new ones, or explore your face guide."
      action={action}
    />
  );
}

export function LookList({ traits }: { traits: Traits }): ReactNode {
  const { looks } = useContent();
  const archetype = useArchetype(traits);
  const wearer = useWearer(traits);
  const favoriteIds = useFavoriteLookIds();
  const palette = usePalette();
  const refresh = useRefresh();
  const scaledWidth = useScaledWidth();
  const [category, setCategory] = useState<CategoryFilter>('all');
  const [showsFavorites, setShowsFavorites] = useState(false);

  const chart = useMemo(() => createBareChart(getMemberFace(traits)), [traits]);
  const templates = useMemo(() => {
    // A favorite stays listed after a rescan that no longer matches it.
    const candidates = showsFavorites
      ? looks.filter(({ id }) => favoriteIds.has(id))
      : listMatchingLooks(looks, traits);
    return candidates.filter((template) => category === 'all' || template.category === category);
  }, [looks, traits, favoriteIds, showsFavorites, category]);

  function clearFilters(): void {
    setCategory('all');
    setShowsFavorites(false);
  }

  return (
    <FlashList
      data={templates}
      numColumns={scaledWidth < MIN_TWO_COLUMN_WIDTH ? 1 : 2}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <LookCard template={item} wearer={wearer} chart={chart} />}
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
      refreshControl={renderRefreshControl(refresh, palette)}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          <PageTitle
            overline={[archetype?.name, `${FACE_SHAPE_LABELS[traits.faceShape]} face`]
              .filter(Boolean)
              .join(' · ')}
            title={showsFavorites ? 'Your favorites' : 'Looks for you'}
            action={
              <IconButton
                icon={showsFavorites ? 'heart' : 'heart-outline'}
                variant={showsFavorites ? 'brand' : 'card'}
                label={showsFavorites ? 'Show all looks' : 'Show favorites'}
                onPress={() => setShowsFavorites(!showsFavorites)}
              />
            }
          />
          {!showsFavorites && <GuideLinks traits={traits} />}
          <ChipRow label="Category" options={CATEGORY_OPTIONS} value={category} onChange={setCategory} />
        </View>
      }
      ListEmptyComponent={
        <View style={styles.empty}>
          <EmptyLookList
            showsFavorites={showsFavorites}
            onShowAll={showsFavorites || category !== 'all' ? clearFilters : undefined}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_INSET - CARD_MARGIN, paddingBottom: SPACE.lg },
  empty: { paddingHorizontal: CARD_MARGIN, paddingTop: SPACE.lg },
  header: { gap: 10, paddingHorizontal: CARD_MARGIN, paddingTop: SPACE.md, paddingBottom: SPACE.xs },
});
