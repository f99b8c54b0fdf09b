import { addNetworkStateListener, type NetworkState } from 'expo-network';
import { shallow } from 'zustand/vanilla/shallow';
import type { Unsubscribe } from '../adapters';

/** Skips repeated states: Android also emits one when only the signal strength or bandwidth has changed. */
export function subscribeToConnectivity(listener: () => void): Unsubscribe {
  let previousState: NetworkState | null = null;
  const subscription = addNetworkStateListener((state) => {
    if (shallow(state, previousState)) return;
    previousState = state;
    listener();
  });
  return () => subscription.remove();
}
