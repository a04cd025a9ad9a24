import type NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';

import type { NetworkMonitor } from './types';

export function createNetworkMonitor(netInfo: Pick<typeof NetInfo, 'configure' | 'addEventListener'>): NetworkMonitor {
  // Offline until the first event, so that no upload starts before the state is known.
  const store = createStore(() => ({ isOnline: false }));
  // The probe would request a third party's URL. `configure` drops existing listeners, so it comes first.
  netInfo.configure({ reachabilityShouldRun: () => false });
  // Without the probe, `isInternetReachable` is always false on iOS.
  netInfo.addEventListener(({ isConnected }) => store.setState({ isOnline: isConnected === true }));
  return store;
}
