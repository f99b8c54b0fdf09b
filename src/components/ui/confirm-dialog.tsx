import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Dialog } from 'react-native-paper';
import { RADIUS, SPACE } from '../../constants/tokens';
import { Button } from './button';
import { ModalPortal } from './modal-portal';
import { FontScaleLimit, Text } from './text';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isLoading = false,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactNode {
  const isOpen = useIsFocused() && isVisible;
  return (
    <ModalPortal isOpen={isOpen}>
      <Dialog
        visible={isOpen}
        dismissable={!isLoading}
        dismissableBackButton={!isLoading}
        onDismiss={onCancel}
        style={styles.dialog}
      >
        <View role="alertdialog" aria-label={title} style={styles.content}>
          <ScrollView bounces={false} contentContainerStyle={styles.text}>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            <Text color="secondaryText">{message}</Text>
          </ScrollView>
          <FontScaleLimit>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              isLoading={isLoading}
              onPress={onConfirm}
            />
            <Button label={cancelLabel} variant="text" disabled={isLoading} onPress={onCancel} />
          </FontScaleLimit>
        </View>
      </Dialog>
    </ModalPortal>
  );
}

const styles = StyleSheet.create({
  dialog: { maxHeight: '90%', borderRadius: RADIUS.xxl },
  content: { flexShrink: 1, gap: SPACE.xs, paddingHorizontal: SPACE.xxl, paddingBottom: SPACE.lg },
  text: { gap: SPACE.sm, paddingBottom: SPACE.lg },
});
