import { ActionIcon, Group, Select, Skeleton, Stack, Text } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { MAX_SEARCH_LENGTH } from '@tonelle/engine/admin/api';
import { getContentTitle } from '@tonelle/engine/admin/content-items';
import type { ContentKind } from '@tonelle/engine/schemas/content';
import { useState, type ReactNode } from 'react';
import { IoClose, IoSearchOutline } from 'react-icons/io5';
import { useContentPage, useRecord } from '../api/content';
import { describeError, hasStatus } from '../api/request';
import { ItemSummary } from '../components/item-summary';
import { StatusTag } from '../components/tones';
import type { FieldProps } from './field-props';

const SEARCH_DELAY_MS = 200;

function SelectedItem({
  kind,
  id,
  onRemove,
}: {
  kind: ContentKind;
  id: string;
  onRemove: () => void;
}): ReactNode {
  const { data: record, error, isPending } = useRecord(kind, id);
  if (isPending) return <Skeleton h={52} />;
  return (
    <Group wrap="nowrap" gap="sm">
      {record ? (
        <ItemSummary item={record.item} />
      ) : (
        <Text flex={1} c="dimmed">
          {hasStatus(error, 404) ? 'This has been deleted.' : describeError(error)}
        </Text>
      )}
      {record?.item.published === false && <StatusTag isPublished={false} />}
      <ActionIcon
        aria-label={`Remove ${record ? getContentTitle(record.item) : 'this link'}`}
        onClick={onRemove}
      >
        <IoClose size={20} />
      </ActionIcon>
    </Group>
  );
}

/** The ids of related content, chosen by searching the whole library. */
export function RelatedField({
  kind,
  maxCount,
  value: ids = [],
  onChange,
  ...selectProps
}: FieldProps<string[]> & { kind: 'products' | 'lessons'; maxCount: number }): ReactNode {
  const [searchText, setSearchText] = useState('');
  const [search] = useDebouncedValue(searchText, SEARCH_DELAY_MS);
  const results = useContentPage(kind, { search, sort: 'title' });
  const items =
    results.data?.records.map((record) => record.item).filter((item) => !ids.includes(item.id)) ?? [];

  return (
    <Stack gap="sm">
      {ids.map((id) => (
        <SelectedItem
          key={id}
          kind={kind}
          id={id}
          onRemove={() => onChange(ids.filter((otherId) => otherId !== id))}
        />
      ))}
      {ids.length < maxCount && (
        <Select
          {...selectProps}
          placeholder={`Search ${kind}`}
          leftSection={<IoSearchOutline size={19} aria-hidden />}
          searchable
          searchValue={searchText}
          onSearchChange={setSearchText}
          maxLength={MAX_SEARCH_LENGTH}
          maxDropdownHeight={340}
          // The server has filtered the options.
          filter={({ options }) => options}
          data={items.map((item) => ({ value: item.id, label: getContentTitle(item) }))}
          renderOption={({ option }) =>
            items
              .filter((item) => item.id === option.value)
              .map((item) => <ItemSummary key={item.id} item={item} />)
          }
          nothingFoundMessage={results.isError ? describeError(results.error) : 'No matches'}
          value={null}
          onOptionSubmit={(id) => {
            onChange([...ids, id]);
            setSearchText('');
          }}
        />
      )}
    </Stack>
  );
}
