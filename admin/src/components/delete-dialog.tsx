import { Anchor, Button, Group, List, Modal, Skeleton, Stack, Text } from '@mantine/core';
import type { Usages } from '@tonelle/engine/admin/api';
import { formatCount } from '@tonelle/engine/text/format-number';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { deleteItems, useContentMutation, useUsages } from '../api/content';
import { describeError } from '../api/request';
import { getSection, type Section } from '../sections';
import { showSuccess } from './toasts';
import { Notice } from './tones';

function UsageNotice({ usages, scanArchetypeIds }: Usages): ReactNode {
  if (scanArchetypeIds.length > 0) {
    return (
      <Notice tone="warning">
        The color scan gives members one of the twelve seasonal archetypes, so those can’t be deleted. You can
        still rename them and change everything in them.
      </Notice>
    );
  }
  if (usages.length === 0) return <Notice tone="success">No lesson, look or tip uses this.</Notice>;
  return (
    <Notice tone="warning">
      <strong>In use. Deleting also takes it out of:</strong>
      <List fz="inherit" spacing={4}>
        {usages.map((usage) => (
          <List.Item key={`${usage.kind}/${usage.id}`}>
            <Anchor
              component={Link}
              to={`${getSection(usage).path}/${usage.id}`}
              target="_blank"
              c="inherit"
              fz="inherit"
              underline="always"
            >
              {usage.title}
            </Anchor>{' '}
            ({getSection(usage).noun}
            {usage.willBeUnpublished && ', which will be unpublished'})
          </List.Item>
        ))}
      </List>
    </Notice>
  );
}

interface DeleteDialogProps {
  section: Section;
  ids: string[];
  /** Names a single item in the question. */
  itemTitle?: string;
  onClose: () => void;
  onDeleted: () => void;
}

export function DeleteDialog({ section, ids, itemTitle, onClose, onDeleted }: DeleteDialogProps): ReactNode {
  const usages = useUsages(section.kind, ids);
  const isInUse = usages.data !== undefined && usages.data.usages.length > 0;
  const deletion = useContentMutation(() => deleteItems(section.kind, ids, isInUse));
  const error = deletion.error ?? usages.error;
  const subject = itemTitle === undefined ? formatCount(ids.length, section.noun) : `“${itemTitle}”`;

  function handleDeleted(): void {
    showSuccess(`Deleted ${subject}.`);
    onDeleted();
  }

  return (
    <Modal opened onClose={onClose} title={`Delete ${subject}?`}>
      <Stack>
        <Text c="dimmed">This can’t be undone. To hide something for a while, unpublish it instead.</Text>
        {usages.isPending && <Skeleton h={50} />}
        {usages.data && <UsageNotice {...usages.data} />}
        {error && <Notice tone="danger">{describeError(error)}</Notice>}
        <Group justify="flex-end" gap="xs">
          <Button variant="light" onClick={onClose} data-autofocus>
            Cancel
          </Button>
          <Button
            variant="danger"
            disabled={usages.data?.scanArchetypeIds.length !== 0}
            loading={deletion.isPending}
            onClick={() => deletion.mutate(undefined, { onSuccess: handleDeleted })}
          >
            Delete
          </Button>
        </Group>
      </Stack>
    </Modal>
  );
}
