import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../components/ui/button';
import { Icon } from '../../components/ui/icon';
import { Text } from '../../components/ui/text';
import { SPACE } from '../../constants/tokens';
import type { PermissionState } from '../../state/permissions';

/** Fills the frame when the camera is not allowed, or is allowed and failed to start. */
export function CameraUnavailable({
  permission,
  onRestart,
}: {
  permission: PermissionState;
  onRestart: () => void;
}): ReactNode {
  const hasFailed = permission.status === 'granted';
  const permissionLabel = permission.status === 'blocked' ? 'Open settings' : 'Allow camera';
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Icon name="camera-outline" size={36} color="brand" />
      <Text variant="subheading" align="center">
        {hasFailed ? 'The camera didn’t start' : 'The camera is off'}
      </Text>
      <Button
        label={hasFailed ? 'Try again' : permissionLabel}
        variant="secondary"
        isCompact
        onPress={hasFailed ? onRestart : () => void permission.requestPermission()}
      />
      <Text variant="small" color="secondaryText" align="center">
        A gallery photo works too.
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.md, padding: SPACE.md },
});
