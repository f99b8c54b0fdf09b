import { createSearchIndex, searchLessons } from '@tonelle/engine/learn/search';
import { SKILL_LEVEL_LABELS } from '@tonelle/engine/schemas/labels';
import { SKILL_LEVELS, type LessonKind, type SkillLevel } from '@tonelle/engine/schemas/vocabulary';
import { router } from 'expo-router';
import { useDeferredValue, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChipRow, type Option } from '../../components/ui/chip';
import { EmptyState } from '../../components/ui/empty-state';
import { PageTitle } from '../../components/ui/headers';
import { IconButton } from '../../components/ui/icon-button';
import { Screen } from '../../components/ui/screen';
import { SearchField } from '../../components/ui/search-field';
import { SegmentedControl } from '../../components/ui/segmented-control';
import { useHardwareBack } from '../../components/ui/use-hardware-back';
import { SCREEN_INSET, SPACE } from '../../constants/tokens';
import { useContentStatus } from '../../state/content';
import { useLibrary, type Library } from '../../state/learn';
import { ContentFallback } from '../shared/content-fallback';
import { LibraryList } from './library-list';
import { createLessonRows, createPathRows, type LibraryRow } from './library-rows';

type KindFilter = LessonKind | 'all';
type LevelFilter = SkillLevel | 'all';

const KIND_OPTIONS: Option<KindFilter>[] = [
  { value: 'epic', label: 'Epics' },
  { value: 'massage', label: 'Massage' },
  { value: 'article', label: 'Articles' },
];

const LEVEL_OPTIONS: Option<LevelFilter>[] = [
  { value: 'all', label: 'Any' },
  ...SKILL_LEVELS.map((level) => ({ value: level, label: SKILL_LEVEL_LABELS[level] })),
];

/** `query` is null while search is closed; the kind `all` then shows the member's path. */
function useLibraryRows(
  library: Library,
  kind: KindFilter,
  level: LevelFilter,
  query: string | null,
): LibraryRow[] {
  const { rankedLessons } = library;
  const isSearching = query !== null;
  const searchIndex = useMemo(
    () => (isSearching ? createSearchIndex(rankedLessons) : []),
    [isSearching, rankedLessons],
  );
  return useMemo(() => {
    if (query === null && kind === 'all') return createPathRows(library);
    const candidates = query === null ? rankedLessons : searchLessons(searchIndex, query);
    return createLessonRows(
      candidates.filter(
        ({ lesson }) =>
          (kind === 'all' || lesson.kind === kind) && (level === 'all' || lesson.level === level),
      ),
    );
  }, [library, rankedLessons, searchIndex, kind, level, query]);
}

export function LearnScreen(): ReactNode {
  const library = useLibrary();
  const isContentReady = useContentStatus() === 'ready';
  const [kind, setKind] = useState<KindFilter>('all');
  const [level, setLevel] = useState<LevelFilter>('all');
  const [query, setQuery] = useState<string | null>(null);
  const deferredQuery = useDeferredValue(query);
  const rows = useLibraryRows(library, kind, level, deferredQuery);
  const isSearching = query !== null;

  function selectKind(nextKind: KindFilter): void {
    setKind(nextKind);
    setLevel('all');
  }

  function toggleSearch(): void {
    setQuery(isSearching ? null : '');
    selectKind('all');
  }

  useHardwareBack(isSearching ? toggleSearch : null);

  function renderEmptyState(): ReactElement {
    if (!isContentReady)
      return <ContentFallback subject="your lessons" skeletonHeights={[236, 92, 92, 92]} />;
    if (deferredQuery !== null) {
      return (
        <EmptyState
          icon="search-outline"
          title="Nothing matches yet"
          message="Try one word, such as blush, sunscreen or jaw."
          action={
            kind === 'all' ? undefined : { label: 'Search everything', onPress: () => selectKind('all') }
          }
        />
      );
    }
    return (
      <EmptyState
        art="hydration"
        title="Nothing here yet"
        message="New lessons appear as soon as they are published. Pull down to check."
      />
    );
  }

  const header = (
    <View style={styles.header}>
      <PageTitle
        title="Learn"
        action={
          <>
            <IconButton
              icon="download-outline"
              label="Downloads"
              onPress={() => router.navigate('/downloads')}
            />
            <IconButton
              icon={isSearching ? 'close' : 'search-outline'}
              label={isSearching ? 'Close search' : 'Search'}
              onPress={toggleSearch}
            />
          </>
        }
      />
      {isSearching && (
        <SearchField label="Search lessons and articles" value={query} onChangeText={setQuery} autoFocus />
      )}
      <ChipRow
        label="Kind of lesson"
        options={[{ value: 'all', label: isSearching ? 'All' : 'For you' }, ...KIND_OPTIONS]}
        value={kind}
        onChange={selectKind}
      />
    </View>
  );

  return (
    <Screen isTab isScrollable={false} header={header}>
      <LibraryList
        key={`${kind}/${String(deferredQuery === null)}`}
        rows={rows}
        library={library}
        header={
          kind === 'epic' ? (
            <SegmentedControl
              isStretched
              label="Level"
              options={LEVEL_OPTIONS}
              value={level}
              onChange={setLevel}
            />
          ) : null
        }
        emptyState={renderEmptyState()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.sm, paddingHorizontal: SCREEN_INSET, paddingTop: SPACE.md, paddingBottom: SPACE.xs },
});
