import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconLine } from '../../components/icon-line';
import { Button } from '../../components/ui/button';
import { Card } from '../../components/ui/card';
import { ConfirmDialog } from '../../components/ui/confirm-dialog';
import { NavigationHeader, PageTitle } from '../../components/ui/headers';
import { ListGroup } from '../../components/ui/list';
import { Screen } from '../../components/ui/screen';
import { Text } from '../../components/ui/text';
import { showErrorToast, showToast } from '../../components/ui/toast';
import { SPACE } from '../../constants/tokens';
import { useDeleteAccount } from '../../state/account';
import { ExportRow } from './export-row';

export function DeleteAccountScreen(): ReactNode {
  const deleteAccount = useDeleteAccount();
  const [status, setStatus] = useState<'idle' | 'confirming' | 'deleting'>('idle');

  async function handleConfirm(): Promise<void> {
    setStatus('deleting');
    if (await deleteAccount()) showToast('Your account has been deleted.');
    else
      showErrorToast(
        'We couldn’t confirm the deletion. Check that you’re online and signed in, then try again.',
      );
    setStatus('idle');
  }

  return (
    <Screen
      header={<NavigationHeader />}
      footer={
        <Button
          label="Delete my account"
          icon="trash-outline"
          variant="danger"
          onPress={() => setStatus('confirming')}
        />
      }
    >
      <PageTitle title="Delete account" />
      <Text color="secondaryText">
        This removes everything from our server and from your phones. If you sign in again later, you start
        fresh.
      </Text>
      <Card style={styles.card}>
        <Text variant="overline" color="danger">
          Deleted for good
        </Text>
        <IconLine icon="images-outline" text="Every scan and skin check photo" />
        <IconLine icon="color-palette-outline" text="Your results, scores and verdicts" />
        <IconLine icon="list-outline" text="Your routine, progress and favorites" />
        <IconLine icon="mail-outline" text="Your email address" />
      </Card>
      <ListGroup title="Keep a copy first">
        <ExportRow />
      </ListGroup>
      <ConfirmDialog
        isVisible={status !== 'idle'}
        title="Delete everything?"
        message="This can’t be undone, by you or by us."
        confirmLabel="Delete for good"
        cancelLabel="Keep my account"
        isDestructive
        isLoading={status === 'deleting'}
        onConfirm={() => void handleConfirm()}
        onCancel={() => setStatus('idle')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACE.md } });
