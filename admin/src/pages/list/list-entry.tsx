import { Box, Checkbox, Group, Paper, Switch, Text } from '@mantine/core';
import type { ContentRecord } from '@tonelle/engine/admin/api';
import { getContentTitle } from '@tonelle/engine/admin/content-items';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { updateItems, useContentMutation } from '../../api/content';
import { ContentArt, Thumbnail } from '../../components/content-art';
import { showError, showErrorMessage } from '../../components/toasts';
import { Tag } from '../../components/tones';
import { describeItem } from '../../describe-item';
import { formatDateTime } from '../../format';
import type { Section } from '../../sections';
import classes from './list.module.css';

interface EntryProps {
  section: Section;
  record: ContentRecord;
  isSelected: boolean;
  onSelect: (isSelected: boolean) => void;
}

function PublishSwitch({ section, record: { item } }: EntryProps): ReactNode {
  const update = useContentMutation((published: boolean) =>
    updateItems(section.kind, { ids: [item.id], changes: { published } }),
  );
  return (
    <Group gap="xs" wrap="nowrap" className={classes.publish}>
      <Switch
        aria-label={`Publish ${getContentTitle(item)}`}
        checked={item.published}
        onChange={({ target }) =>
          update.mutate(target.checked, {
            onSuccess: ({ refusals }) => refusals.forEach(({ reason }) => showErrorMessage(`${reason}.`)),
            onError: showError,
          })
        }
      />
      <Text size="sm" c="dimmed" w={64} aria-hidden>
        {item.published ? 'Published' : 'Draft'}
      </Text>
    </Group>
  );
}

function SelectionCheckbox({ record, isSelected, onSelect }: EntryProps): ReactNode {
  return (
    <label className={classes.select}>
      <Checkbox
        aria-label={`Select ${getContentTitle(record.item)}`}
        checked={isSelected}
        onChange={({ target }) => onSelect(target.checked)}
      />
    </label>
  );
}

function EntryText({ section, record: { item } }: EntryProps): ReactNode {
  return (
    <Box flex={1} miw={0}>
      <Link to={`${section.path}/${item.id}`} state={{ isFromList: true }} className={classes.title}>
        {getContentTitle(item)}
      </Link>
      <Text size="sm" c="dimmed" lineClamp={2}>
        {describeItem(item)}
      </Text>
    </Box>
  );
}

export function ListRow(props: EntryProps): ReactNode {
  const { item, updatedAt, updatedBy } = props.record;
  return (
    <Box component="li" className={classes.row} mod={{ selected: props.isSelected }}>
      <SelectionCheckbox {...props} />
      <Thumbnail item={item} />
      <EntryText {...props} />
      <Group visibleFrom="lg" wrap="nowrap">
        {'isAntiAging' in item && item.isAntiAging === null && <Tag tone="warning">Anti-aging?</Tag>}
        {'videoKey' in item && item.kind !== 'article' && item.videoKey === null && (
          <Tag tone="warning">No video</Tag>
        )}
        {updatedBy !== null && (
          <Box ta="right" maw={170} mr="xs">
            <Text size="xs" c="dimmed">
              {formatDateTime(updatedAt)}
            </Text>
            <Text size="xs" c="dimmed" truncate>
              {updatedBy}
            </Text>
          </Box>
        )}
      </Group>
      <PublishSwitch {...props} />
    </Box>
  );
}

export function ListTile(props: EntryProps): ReactNode {
  return (
    <Paper component="li" className={classes.tile} mod={{ selected: props.isSelected }}>
      <div className={classes.tileArt}>
        <ContentArt item={props.record.item} />
      </div>
      <Box px="md" pt="sm">
        <EntryText {...props} />
      </Box>
      <Group justify="space-between" gap={0} pl="md" pr={4} pb={4} mt="auto" wrap="nowrap">
        <PublishSwitch {...props} />
        <SelectionCheckbox {...props} />
      </Group>
    </Paper>
  );
}
