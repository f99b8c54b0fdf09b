import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactNode } from 'react';
import { ControlsContext } from '../platform/controls';
import { nativeControls } from '../platform/native/controls';
import { AdaptersContext } from '../state/contexts';
import { startTestMember, type TestDevice } from './test-device';

/** Longer than the debounce between an edit and its push. */
const PRESS_DELAY_MS = 500;

type RenderedApp = ReturnType<typeof renderRouter>;

/** Advances the fake timers, and lets the promises and renders that follow settle. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Presses a control, and waits until an edit that it makes has been pushed. */
export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(PRESS_DELAY_MS);
}

/** Launches the whole app at `url`, with whatever session and data `device` has stored. */
export async function launchApp({ adapters }: TestDevice, url = '/'): Promise<RenderedApp> {
  function Wrapper({ children }: { children: ReactNode }): ReactNode {
    return (
      <AdaptersContext value={adapters}>
        <ControlsContext value={nativeControls}>{children}</ControlsContext>
      </AdaptersContext>
    );
  }
  const app = renderRouter('./app', { initialUrl: url, wrapper: Wrapper });
  await advanceTime(0);
  await advanceTime(0);
  return app;
}

/** Signs the test member in on `device`, synchronizes it, and launches the app at `url`. */
export async function renderApp(device: TestDevice, url = '/'): Promise<RenderedApp> {
  const { session } = await startTestMember(device);
  session.stop();
  return launchApp(device, url);
}
