import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { isScanUnfinished, type ScanDraft } from '../services/scan/scan-draft';
import type { ScanWorkflow } from '../services/scan/scan-workflow';
import { useMemberServices } from './contexts';

export type { ScanDraft };

export function useScanDraft(): ScanDraft {
  return useStore(useMemberServices().scan.draft.store, ({ value }) => value);
}

export function useHasUnfinishedScan(): boolean {
  return isScanUnfinished(useScanDraft());
}

export function useScanActions(): Pick<
  ScanWorkflow,
  'setCapture' | 'setAnswers' | 'reopen' | 'discardPhotos' | 'submit'
> {
  return useMemberServices().scan;
}

export function useScanCompletion(onCompletion: () => void): void {
  const { scan } = useMemberServices();
  const handleCompletion = useEffectEvent(onCompletion);
  useEffect(() => scan.completions.subscribe(() => handleCompletion()), [scan]);
}
