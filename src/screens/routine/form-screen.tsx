import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Button } from '../../components/ui/button';
import { ConfirmDialog } from '../../components/ui/confirm-dialog';
import { NavigationHeader } from '../../components/ui/headers';
import { navigateBack } from '../../components/ui/navigate-back';
import { Screen } from '../../components/ui/screen';
import { Text } from '../../components/ui/text';
import { SPACE } from '../../constants/tokens';

interface FormScreenProps {
  title: string;
  saveLabel: string;
  isDirty: boolean;
  /** Shows a line above the save button, since the invalid field may be scrolled out of view. */
  hasErrors: boolean;
  /** Returns whether the input was valid and has been saved, in which case the screen closes. */
  onSave: () => boolean;
  children: ReactNode;
}

/** A form with a save button, which asks before any kind of back navigation discards its input. */
export function FormScreen({
  title,
  saveLabel,
  isDirty,
  hasErrors,
  onSave,
  children,
}: FormScreenProps): ReactNode {
  const navigation = useNavigation();
  const isSavedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty, ({ data }) => {
    Keyboard.dismiss();
    if (isSavedRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function handleSave(): void {
    if (isSavedRef.current || !onSave()) return;
    isSavedRef.current = true;
    navigateBack();
  }

  function handleDiscard(): void {
    if (blockedAction) navigation.dispatch(blockedAction);
    setBlockedAction(null);
  }

  const footer = (
    <>
      {hasErrors && (
        <Text variant="small" color="danger" align="center">
          Check the marked fields.
        </Text>
      )}
      <Button label={saveLabel} onPress={handleSave} />
    </>
  );
  return (
    <Screen
      header={<NavigationHeader title={title} leading="close" />}
      footer={footer}
      contentStyle={styles.form}
    >
      {children}
      <ConfirmDialog
        isVisible={blockedAction !== null}
        title="Discard your changes?"
        message="What you entered hasn’t been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={handleDiscard}
        onCancel={() => setBlockedAction(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ form: { gap: SPACE.xxl } });
