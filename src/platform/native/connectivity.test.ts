import { addNetworkStateListener, NetworkStateType, type NetworkState } from 'expo-network';
import { subscribeToConnectivity } from './connectivity';

jest.mock('expo-network', () => ({
  ...jest.requireActual<object>('expo-network'),
  addNetworkStateListener: jest.fn(),
}));

const WIFI = { type: NetworkStateType.WIFI, isConnected: true, isInternetReachable: true };

function countNotifications(states: NetworkState[]) {
  const listener = jest.fn();
  subscribeToConnectivity(listener);
  for (const state of states) jest.mocked(addNetworkStateListener).mock.lastCall?.[0](state);
  return listener.mock.calls.length;
}

it('ignores a repeated network state', () => {
  expect(countNotifications([WIFI, { ...WIFI }, { ...WIFI }])).toBe(1);
});

it('reports that the internet became reachable on the same network', () => {
  expect(countNotifications([{ ...WIFI, isInternetReachable: false }, WIFI])).toBe(2);
});
