import NetInfo, { NetInfoStateType, type NetInfoState } from '@react-native-community/netinfo';

import type { Connectivity } from '../services/system';

/**
 * Only iOS sends this probe; Android reports the system's own validation. Every iPhone already
 * contacts this host, whereas NetInfo's default is Google's. A receiver cannot answer over HTTPS.
 */
const REACHABILITY_URL = 'https://captive.apple.com/hotspot-detect.html';

function getNetworkKey(state: NetInfoState): string {
  const ipAddress = state.type === NetInfoStateType.wifi ? state.details.ipAddress : null;
  return JSON.stringify([state.type, ipAddress, state.isInternetReachable === true]);
}

export function createConnectivity(): Connectivity {
  NetInfo.configure({
    reachabilityUrl: REACHABILITY_URL,
    reachabilityTest: (response) => Promise.resolve(response.ok),
  });

  return {
    watchConnectivity(listener) {
      let lastNetworkKey: string | null = null;
      return NetInfo.addEventListener((state) => {
        // Android also emits for each change of signal strength.
        const networkKey = getNetworkKey(state);
        if (networkKey === lastNetworkKey) return;
        lastNetworkKey = networkKey;
        listener({ isInternetReachable: state.isInternetReachable === true });
      });
    },
  };
}
