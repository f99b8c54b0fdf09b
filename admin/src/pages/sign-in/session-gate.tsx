import { Center, Loader, Modal, Text } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { hasStatus } from '../../api/request';
import { EDITOR_QUERY } from '../../api/session';
import { LoadError } from '../../components/state-message';
import { SignInForm } from './sign-in-form';
import { SignInPage } from './sign-in-page';

/** Shows `children` to a signed-in editor. When a session ends they stay mounted, so no form loses its text. */
export function SessionGate({ children }: { children: ReactNode }): ReactNode {
  const editor = useQuery(EDITOR_QUERY);
  const isSignedOut = hasStatus(editor.error, 401, 403);

  if (editor.data === undefined) {
    if (isSignedOut) return <SignInPage />;
    return (
      <Center mih="100dvh" p="lg">
        {editor.isError ? (
          <LoadError query={editor} />
        ) : (
          <Loader color="var(--brand)" role="status" aria-label="Loading" />
        )}
      </Center>
    );
  }
  return (
    <>
      {children}
      <Modal
        opened={isSignedOut}
        onClose={() => void editor.refetch()}
        withCloseButton={false}
        title="Sign in again"
        zIndex={300}
      >
        <Text c="dimmed" mb="md">
          Your session has ended. Everything you typed is still here.
        </Text>
        <SignInForm initialEmail={editor.data.email ?? ''} />
      </Modal>
    </>
  );
}
