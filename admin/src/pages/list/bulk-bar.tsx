import { ActionIcon, Button, Group, Menu, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { BulkResult, BulkUpdate } from '@tonelle/engine/admin/api';
import { BLANK_ITEMS } from '@tonelle/engine/admin/blank-items';
import { formatCount, formatNumber } from '@tonelle/engine/text/format-number';
import type { ReactNode } from 'react';
import { IoChevronUp, IoClose } from 'react-icons/io5';
import { updateItems, useContentMutation } from '../../api/content';
import { DeleteDialog } from '../../components/delete-dialog';
import { showError, showErrorMessage, showSuccess } from '../../components/toasts';
import { ANTI_AGING_OPTIONS } from '../../fields/chip-fields';
import type { Section } from '../../sections';
import classes from './list.module.css';

interface BulkBarProps {
  section: Section;
  ids: string[];
  onClear: () => void;
}

/** The actions on the selected items. */
export function BulkBar({ section, ids, onClear }: BulkBarProps): ReactNode {
  const [isDeleting, deleteDialog] = useDisclosure();
  const update = useContentMutation((changes: BulkUpdate['changes']) =>
    updateItems(section.kind, { ids, changes }),
  );
  const pendingChanges = update.isPending ? update.variables : {};

  function applyChanges(changes: BulkUpdate['changes'], pastVerb: string): void {
    function reportResult({ changedCount, refusals }: BulkResult): void {
      const changeSentences =
        changedCount > 0 ? [`${pastVerb} ${formatCount(changedCount, section.noun)}.`] : [];
      const refusalSentences = refusals.map(
        ({ count, reason }) => `Skipped ${formatCount(count, section.noun)}. ${reason}.`,
      );
      const message = [...changeSentences, ...refusalSentences].join(' ');
      if (refusals.length > 0) showErrorMessage(message);
      else showSuccess(message || 'Nothing needed changing.');
    }
    update.mutate(changes, { onSuccess: reportResult, onError: showError });
  }

  return (
    <Group gap="xs" role="group" aria-label="Selection" className={classes.bulkBar}>
      <ActionIcon aria-label="Clear the selection" onClick={onClear}>
        <IoClose size={20} />
      </ActionIcon>
      <Text fw={600} mr="sm">
        {formatNumber(ids.length)} selected
      </Text>
      {'isAntiAging' in BLANK_ITEMS[section.kind] && (
        <Menu position="top">
          <Menu.Target>
            <Button
              variant="light"
              loading={pendingChanges.isAntiAging !== undefined}
              rightSection={<IoChevronUp aria-hidden />}
            >
              Anti-aging
            </Button>
          </Menu.Target>
          <Menu.Dropdown>
            {ANTI_AGING_OPTIONS.map(({ value, label }) => (
              <Menu.Item key={label} onClick={() => applyChanges({ isAntiAging: value }, 'Updated')}>
                {label}
              </Menu.Item>
            ))}
          </Menu.Dropdown>
        </Menu>
      )}
      <Button
        loading={pendingChanges.published === true}
        onClick={() => applyChanges({ published: true }, 'Published')}
      >
        Publish
      </Button>
      <Button
        variant="light"
        loading={pendingChanges.published === false}
        onClick={() => applyChanges({ published: false }, 'Unpublished')}
      >
        Unpublish
      </Button>
      <Button variant="danger" onClick={deleteDialog.open}>
        Delete
      </Button>
      {isDeleting && (
        <DeleteDialog section={section} ids={ids} onClose={deleteDialog.close} onDeleted={onClear} />
      )}
    </Group>
  );
}
