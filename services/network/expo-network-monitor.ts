import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

import type { NetworkMonitor } from './network-monitor';

export function createExpoNetworkMonitor(): NetworkMonitor {
  const monitor = createStore(() => ({ isOnline: true }));

  // An unknown state counts as online, so that a request is at least attempted.
  const applyState = ({ isConnected }: NetworkState): void =>
    monitor.setState({ isOnline: isConnected !== false });
  const refreshState = (): void =>
    void getNetworkStateAsync().then(applyState, () => applyState({}));

  addNetworkStateListener(applyState);
  // A change that happens while the app is suspended emits no event.
  AppState.addEventListener('change', refreshState);
  refreshState();
  return monitor;
}
