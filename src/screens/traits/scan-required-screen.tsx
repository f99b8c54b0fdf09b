import type { ReactNode } from 'react';
import { NavigationHeader } from '../../components/ui/headers';
import { Screen } from '../../components/ui/screen';
import { StartScanState } from '../shared/start-scan-state';

/** Replaces a screen under Profile that was opened by a link before the first scan. */
export function ScanRequiredScreen({ title }: { title: string }): ReactNode {
  return (
    <Screen header={<NavigationHeader title={title} />}>
      <StartScanState
        art="color"
        title="It starts with a scan"
        message="One scan finds your colors, your shape and what your skin needs. It takes about five minutes."
      />
    </Screen>
  );
}
