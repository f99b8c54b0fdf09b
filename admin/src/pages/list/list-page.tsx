import { Button, Skeleton, Stack } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { ContentFilter } from '@tonelle/engine/admin/api';
import { useEffect, type ReactNode } from 'react';
import { IoAdd, IoCloudUploadOutline, IoDownloadOutline, IoSwapVertical } from 'react-icons/io5';
import { Link } from 'react-router';
import { useContentPage } from '../../api/content';
import { downloadProducts } from '../../api/product-csv';
import { HiddenArchetypesNotice } from '../../components/hidden-archetypes-notice';
import { PageHeader } from '../../components/page-header';
import { Pager } from '../../components/pager';
import { LoadError, StateMessage } from '../../components/state-message';
import { showError } from '../../components/toasts';
import type { Section } from '../../sections';
import { ListFilters } from './list-filters';
import { ListResults } from './list-results';
import { useListQuery } from './use-list-query';

const SKELETON_ROW_COUNT = 6;

function CsvButtons({ filter, isFiltered }: { filter: ContentFilter; isFiltered: boolean }): ReactNode {
  const download = useMutation({ mutationFn: downloadProducts, onError: showError });
  return (
    <>
      <Button
        variant="light"
        loading={download.isPending}
        leftSection={<IoDownloadOutline size={18} aria-hidden />}
        onClick={() => download.mutate(filter)}
      >
        {isFiltered ? 'Export matches' : 'Export'}
      </Button>
      <Button
        component={Link}
        to="/products/import"
        variant="light"
        leftSection={<IoCloudUploadOutline size={18} aria-hidden />}
      >
        Import
      </Button>
    </>
  );
}

export function ListPage({ section }: { section: Section }): ReactNode {
  const { query, setParameter, clearParameters } = useListQuery();
  const { page, pageSize, sort, ...selectedFilter } = query;
  const filter = { ...selectedFilter, lessonKind: section.lessonKind };
  const isFiltered = Object.keys(selectedFilter).length > 0;
  const results = useContentPage(section.kind, { ...query, ...filter });
  const pageCount = Math.max(1, Math.ceil((results.data?.totalCount ?? 0) / pageSize));
  const isPastLastPage = results.isSuccess && !results.isFetching && page > pageCount;

  // Publishing or deleting can empty the last page.
  useEffect(() => {
    if (isPastLastPage) setParameter('page', String(pageCount));
  }, [isPastLastPage, pageCount, setParameter]);

  const newItemButton = (
    <Button component={Link} to={`${section.path}/new`} leftSection={<IoAdd size={19} aria-hidden />}>
      New {section.noun}
    </Button>
  );
  const sortControl = (
    <Button
      variant="subtle"
      ml="auto"
      leftSection={<IoSwapVertical size={16} aria-hidden />}
      onClick={() => setParameter('sort', sort === 'title' ? null : 'title')}
    >
      {sort === 'title' ? 'A to Z' : 'Newest first'}
    </Button>
  );

  function renderResults(): ReactNode {
    if (results.isLoadingError) return <LoadError query={results} />;
    if (results.isPending || page > pageCount) {
      return (
        <Stack gap="xs" mt={60} role="status" aria-label="Loading">
          {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
            <Skeleton key={index} h={72} />
          ))}
        </Stack>
      );
    }
    if (results.data.records.length > 0) {
      return (
        <>
          <ListResults
            key={JSON.stringify(filter)}
            section={section}
            filter={filter}
            sortControl={sortControl}
            {...results.data}
          />
          <Pager
            page={page}
            pageCount={pageCount}
            onChange={(nextPage) => setParameter('page', String(nextPage))}
          />
        </>
      );
    }
    return isFiltered ? (
      <StateMessage title="No matches" message="Try fewer words, or take a filter off.">
        <Button onClick={clearParameters}>Show all {section.noun}s</Button>
      </StateMessage>
    ) : (
      <StateMessage
        title={`No ${section.noun}s yet`}
        message="Members see nothing until you publish, so take your time."
      >
        {newItemButton}
      </StateMessage>
    );
  }

  return (
    <>
      <PageHeader overline="Library" title={section.title} description={section.description}>
        {section.kind === 'products' && <CsvButtons filter={filter} isFiltered={isFiltered} />}
        {newItemButton}
      </PageHeader>
      {section.kind === 'archetypes' && <HiddenArchetypesNotice />}
      <ListFilters section={section} query={query} onChange={setParameter} />
      {renderResults()}
    </>
  );
}
