import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Screen } from '../../components/ui/screen';
import { AlwaysDark } from '../../components/ui/theme';
import { useScanActions, useScanCompletion, useScanDraft } from '../../state/scan';
import { ScanCaptureFlow } from './scan-capture-flow';
import { ScanIntroduction } from './scan-introduction';
import { ScanFailed, ScanInterrupted } from './scan-problem';
import { ScanProgress } from './scan-progress';

export function ScanScreen(): ReactNode {
  return (
    <AlwaysDark>
      <ScanContent />
    </AlwaysDark>
  );
}

function ScanContent(): ReactNode {
  const { status, captures } = useScanDraft();
  const actions = useScanActions();
  const [hasStarted, setHasStarted] = useState(status !== 'capturing');
  const [isDone, setIsDone] = useState(false);

  useScanCompletion(() => {
    setIsDone(true);
    router.dismissTo('/profile');
  });

  async function startOver(): Promise<void> {
    await actions.discardPhotos();
    setHasStarted(true);
  }

  // The draft is empty again while the screen slides away; rendering it would start the camera.
  if (isDone) return <Screen />;

  switch (status) {
    case 'capturing':
      return hasStarted ? (
        <ScanCaptureFlow />
      ) : (
        <ScanIntroduction
          photoCount={Object.keys(captures).length}
          onStart={() => setHasStarted(true)}
          onStartOver={() => void startOver()}
        />
      );
    case 'uploading':
    case 'analyzing':
      return <ScanProgress />;
    case 'interrupted':
      return <ScanInterrupted />;
    case 'failed':
      return <ScanFailed />;
  }
}
