import { formatCount } from '@tonelle/engine/text/format-number';
import { useState, type ReactNode } from 'react';
import { ConfirmDialog } from '../../components/ui/confirm-dialog';
import { ListRow } from '../../components/ui/list';
import { useFlushChanges } from '../../state/account';
import { useSession, useSignOut } from '../../state/session';

const SIGN_OUT_TEXT = {
  title: 'Sign out?',
  message: 'Your profile stays in your account. Photos, downloads and reminders are removed from this phone.',
  confirmLabel: 'Sign out',
};

/** Without a session, the phone cannot learn whether a server restore made it the only copy. */
const EXPIRED_SESSION_TEXT: typeof SIGN_OUT_TEXT = {
  title: 'You may lose changes',
  message: 'Sign in again first, so we can check that everything is in your account.',
  confirmLabel: 'Sign out anyway',
};

function getUnsentText(unsentCount: number): typeof SIGN_OUT_TEXT {
  return {
    title: formatCount(unsentCount, 'unsent change'),
    message: 'Whatever hasn’t reached your account yet will be lost if you sign out now.',
    confirmLabel: 'Sign out anyway',
  };
}

export function SignOutRow(): ReactNode {
  const { email, isExpired } = useSession();
  const signOut = useSignOut();
  const flushChanges = useFlushChanges();
  const [isConfirming, setIsConfirming] = useState(false);
  const [isSigningOut, setIsSigningOut] = useState(false);
  const [unsentCount, setUnsentCount] = useState(0);
  const initialText = isExpired ? EXPIRED_SESSION_TEXT : SIGN_OUT_TEXT;

  function openDialog(): void {
    setUnsentCount(0);
    setIsConfirming(true);
  }

  async function handleConfirm(): Promise<void> {
    setIsSigningOut(true);
    const hasAcceptedLoss = unsentCount > 0;
    const remainingCount = hasAcceptedLoss ? 0 : await flushChanges();
    if (remainingCount === 0) await signOut();
    else setUnsentCount(remainingCount);
    setIsSigningOut(false);
  }

  return (
    <>
      <ListRow icon="log-out-outline" title="Sign out" detail={email ?? undefined} onPress={openDialog} />
      <ConfirmDialog
        {...(unsentCount > 0 ? getUnsentText(unsentCount) : initialText)}
        isVisible={isConfirming}
        isDestructive={unsentCount > 0 || isExpired}
        isLoading={isSigningOut}
        cancelLabel={isExpired ? 'Cancel' : 'Stay signed in'}
        onConfirm={() => void handleConfirm()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
