import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Text } from './text';

/** A validation error. It is announced explicitly, because iOS has no live regions. */
export function ErrorText({ message }: { message: string }): ReactNode {
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <Text role="alert" variant="small" color="danger">
      {message}
    </Text>
  );
}
