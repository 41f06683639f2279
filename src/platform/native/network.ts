import NetInfo, {type NetInfoState} from '@react-native-community/netinfo';
import type {Network} from '../Network';

export function createNetwork(): Network {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;

  function applyState(state: NetInfoState): void {
    const isNowOnline = state.isConnected !== false && state.isInternetReachable !== false;
    if (isNowOnline !== isOnline) {
      isOnline = isNowOnline;
      listeners.forEach(listener => listener(isOnline));
    }
  }

  return {
    // NetInfo starts only here: without a configuration it polls a third-party host.
    setReachabilityUrl(url) {
      NetInfo.configure({reachabilityUrl: url, useNativeReachability: false});
      // `configure` removes every listener.
      NetInfo.addEventListener(applyState);
    },
    isOnline: () => isOnline,
    refreshState: async () => applyState(await NetInfo.refresh()),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
