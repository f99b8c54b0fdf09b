import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

// Both limits apply to the window width divided by the font scale.
const MIN_SIDE_BY_SIDE_WIDTH = 280;
const MIN_DECORATED_WIDTH = 190;

/** True when the system's text size leaves no room for two texts side by side. */
export function useHasLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SIDE_BY_SIDE_WIDTH;
}

/** Wraps a row's icon or thumbnail, and omits it when a long word would not fit beside it. */
export function RowDecoration({ children }: { children: ReactNode }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_DECORATED_WIDTH ? null : children;
}
