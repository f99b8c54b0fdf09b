import { ActionIcon, Menu } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { getContentTitle } from '@tonelle/engine/admin/content-items';
import type { ContentItem } from '@tonelle/engine/schemas/content';
import type { ReactNode } from 'react';
import { IoCopyOutline, IoEllipsisHorizontal, IoTrashOutline } from 'react-icons/io5';
import { Link, useNavigate } from 'react-router';
import { DeleteDialog } from '../../components/delete-dialog';
import type { Section } from '../../sections';

/** Duplicates or deletes a stored item. */
export function ItemMenu({ section, item }: { section: Section; item: ContentItem }): ReactNode {
  const navigate = useNavigate();
  const [isDeleting, deleteDialog] = useDisclosure();
  const title = getContentTitle(item);
  const preset = { ...item, ['name' in item ? 'name' : 'title']: `${title} (copy)` };

  return (
    <>
      <Menu position="bottom-end" width={180}>
        <Menu.Target>
          <ActionIcon variant="default" aria-label="More actions">
            <IoEllipsisHorizontal size={19} />
          </ActionIcon>
        </Menu.Target>
        <Menu.Dropdown>
          <Menu.Item
            component={Link}
            to={`${section.path}/new`}
            state={{ preset }}
            leftSection={<IoCopyOutline size={18} aria-hidden />}
          >
            Duplicate
          </Menu.Item>
          <Menu.Item
            c="var(--danger)"
            leftSection={<IoTrashOutline size={18} aria-hidden />}
            onClick={deleteDialog.open}
          >
            Delete
          </Menu.Item>
        </Menu.Dropdown>
      </Menu>
      {isDeleting && (
        <DeleteDialog
          section={section}
          ids={[item.id]}
          itemTitle={title}
          onClose={deleteDialog.close}
          onDeleted={() => void navigate(section.path, { replace: true })}
        />
      )}
    </>
  );
}
