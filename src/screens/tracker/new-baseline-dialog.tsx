import type { ReactNode } from 'react';
import { ConfirmDialog } from '../../components/ui/confirm-dialog';
import { useCheckQueue } from '../../state/check-queue';

interface NewBaselineDialogProps {
  isVisible: boolean;
  onClose: () => void;
  /** Opens the camera, once the request is stored. */
  onRequested: () => void;
}

export function NewBaselineDialog({ isVisible, onClose, onRequested }: NewBaselineDialogProps): ReactNode {
  const queue = useCheckQueue();

  async function requestBaseline(): Promise<void> {
    onClose();
    await queue.setNewBaselineRequest(true);
    onRequested();
  }

  return (
    <ConfirmDialog
      isVisible={isVisible}
      title="Start a new baseline?"
      message="Your history stays, but new scores won’t be compared with the old ones. A product test that is still running ends here."
      confirmLabel="Take the new baseline"
      onConfirm={() => void requestBaseline()}
      onCancel={onClose}
    />
  );
}
