import type { Palette } from '@tonelle/engine/design/palette';
import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

export interface Refresh {
  isRefreshing: boolean;
  onRefresh: () => void;
}

/** Returns an element, not a component, because on Android a scroll view clones it and injects props. */
export function renderRefreshControl(
  { isRefreshing, onRefresh }: Refresh,
  palette: Palette,
): ReactElement<RefreshControlProps> {
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={onRefresh}
      tintColor={palette.brand}
      colors={[palette.brand]}
      progressBackgroundColor={palette.card}
    />
  );
}
