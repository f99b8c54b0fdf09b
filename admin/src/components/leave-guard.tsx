import { Button, Group, Modal, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { NavigationType, useBeforeUnload, useBlocker } from 'react-router';

/** Asks before the editor leaves a page with unsaved work. A replacing navigation, as after a save, passes. */
export function LeaveGuard({ hasUnsavedChanges }: { hasUnsavedChanges: boolean }): ReactNode {
  const blocker = useBlocker(
    ({ historyAction }) => hasUnsavedChanges && historyAction !== NavigationType.Replace,
  );
  useBeforeUnload((event) => {
    if (hasUnsavedChanges && blocker.state !== 'proceeding') event.preventDefault();
  });

  if (blocker.state !== 'blocked') return null;
  return (
    <Modal opened onClose={blocker.reset} title="Leave without saving?">
      <Text c="dimmed">Your changes on this page will be lost.</Text>
      <Group justify="flex-end" gap="xs" mt="lg">
        <Button variant="danger" onClick={blocker.proceed}>
          Leave
        </Button>
        <Button data-autofocus onClick={blocker.reset}>
          Keep editing
        </Button>
      </Group>
    </Modal>
  );
}
