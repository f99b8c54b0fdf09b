import { Button, Checkbox, Group, Paper } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { MAX_SELECTION_COUNT, type ContentFilter, type ContentPage } from '@tonelle/engine/admin/api';
import { formatCount, formatNumber } from '@tonelle/engine/text/format-number';
import { useState, type ReactNode } from 'react';
import { fetchMatchingIds, useMatchingIds } from '../../api/content';
import { showError } from '../../components/toasts';
import type { Section } from '../../sections';
import { BulkBar } from './bulk-bar';
import { ListRow, ListTile } from './list-entry';
import classes from './list.module.css';

interface ListResultsProps extends ContentPage {
  section: Section;
  filter: ContentFilter;
  sortControl: ReactNode;
}

/** One page of results. The selection lasts across pages; remount the component to clear it. */
export function ListResults({
  section,
  filter,
  records,
  totalCount,
  sortControl,
}: ListResultsProps): ReactNode {
  const [checkedIds, setCheckedIds] = useState<string[]>([]);
  const matchingIds = useMatchingIds(section.kind, filter, checkedIds.length > 0).data ?? [];
  const pageIds = records.map((record) => record.item.id);
  // An edit can take a checked item out of the filter, and a bulk action must not reach it then.
  const listedIds = new Set([...pageIds, ...matchingIds]);
  const selectedIds = checkedIds.filter((id) => listedIds.has(id));
  const selectAll = useMutation({
    mutationFn: () => fetchMatchingIds(section.kind, filter),
    onSuccess: setCheckedIds,
    onError: showError,
  });

  function setSelected(ids: string[], isSelected: boolean): void {
    const otherIds = selectedIds.filter((id) => !ids.includes(id));
    setCheckedIds(isSelected ? [...otherIds, ...ids] : otherIds);
  }

  const isPageSelected = pageIds.every((id) => selectedIds.includes(id));
  const selectableCount = Math.min(totalCount, MAX_SELECTION_COUNT);
  const hasTiles = section.kind === 'looks' || section.kind === 'archetypes';
  const Entry = hasTiles ? ListTile : ListRow;
  const entries = records.map((record) => (
    <Entry
      key={record.item.id}
      section={section}
      record={record}
      isSelected={selectedIds.includes(record.item.id)}
      onSelect={(isSelected) => setSelected([record.item.id], isSelected)}
    />
  ));

  return (
    <>
      <Group gap="xs" my="xs" pl={20}>
        <Checkbox
          label={formatCount(totalCount, section.noun)}
          aria-label={`${formatCount(totalCount, section.noun)}. Select this page`}
          checked={isPageSelected}
          indeterminate={!isPageSelected && selectedIds.length > 0}
          onChange={() => setSelected(pageIds, !isPageSelected)}
        />
        {isPageSelected && selectedIds.length < selectableCount && (
          <Button variant="subtle" loading={selectAll.isPending} onClick={() => selectAll.mutate()}>
            Select {selectableCount === totalCount ? 'all' : 'the first'} {formatNumber(selectableCount)}
          </Button>
        )}
        {sortControl}
      </Group>
      {hasTiles ? (
        <ul className={classes.tiles} data-kind={section.kind} aria-label={section.title}>
          {entries}
        </ul>
      ) : (
        <Paper component="ul" className={classes.rows} aria-label={section.title}>
          {entries}
        </Paper>
      )}
      {selectedIds.length > 0 && (
        <BulkBar section={section} ids={selectedIds} onClear={() => setCheckedIds([])} />
      )}
    </>
  );
}
