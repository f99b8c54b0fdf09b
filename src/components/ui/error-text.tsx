import type { ReactNode } from 'react';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

/** A validation error. */
export function ErrorText({ message }: { message: string }): ReactNode {
  useAnnouncement(message);
  return (
    <Text role="alert" variant="small" color="danger">
      {message}
    </Text>
  );
}
