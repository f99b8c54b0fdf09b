import { useState, type RefObject } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { useMemberServices } from './contexts';

/** Shares a view as a PNG. On Android the view needs `collapsable={false}` to be captured. */
export function useViewSharing(viewRef: RefObject<View | null>): {
  isSharing: boolean;
  shareView: () => void;
} {
  const { adapters, reportProblem } = useMemberServices();
  const [isSharing, setIsSharing] = useState(false);

  async function captureAndShare(): Promise<void> {
    setIsSharing(true);
    try {
      await adapters.shareFile(await captureRef(viewRef, { format: 'png' }), 'image/png');
    } catch {
      reportProblem('We couldn’t share the image. Please try again.');
    }
    setIsSharing(false);
  }

  return { isSharing, shareView: () => void captureAndShare() };
}
