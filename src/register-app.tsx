import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import type { Adapters } from './platform/adapters';
import { ControlsContext, type Controls } from './platform/controls';
import { AdaptersContext } from './state/contexts';

export function registerApp(adapters: Adapters, controls: Controls): void {
  void preventAutoHideAsync();
  const routes = require.context('../app', true, /\.tsx?$/);

  function App(): ReactNode {
    return (
      <AdaptersContext value={adapters}>
        <ControlsContext value={controls}>
          <ExpoRoot context={routes} />
        </ControlsContext>
      </AdaptersContext>
    );
  }

  registerRootComponent(App);
}
