import NetInfo, { NetInfoStateType, type NetInfoState } from '@react-native-community/netinfo';

import type { Connectivity } from '../services/system';

/**
 * Only iOS sends this probe; Android reports the system's own validation. Every iPhone already
 * contacts this host, whereas NetInfo's default is Google's. A receiver cannot answer over HTTPS.
 */
const REACHABILITY_URL = 'https://captive.apple.com/hotspot-detect.html';

/**
 * Reachability is null during a probe. At launch it counts as true for this long, so that the map
 * does not flash its offline state. On a receiver's Wi-Fi the probe itself can take 15 s to fail.
 */
const FIRST_PROBE_TIMEOUT_MS = 2000;

function getNetworkKey(state: NetInfoState, isInternetReachable: boolean): string {
  const ipAddress = state.type === NetInfoStateType.wifi ? state.details.ipAddress : null;
  return JSON.stringify([state.type, ipAddress, isInternetReachable]);
}

export function createConnectivity(): Connectivity {
  NetInfo.configure({
    reachabilityUrl: REACHABILITY_URL,
    reachabilityTest: (response) => Promise.resolve(response.ok),
  });

  return {
    watchConnectivity(listener) {
      let latestState: NetInfoState | null = null;
      let lastNetworkKey: string | null = null;
      let isFirstProbePending = true;

      function reportState(state: NetInfoState): void {
        latestState = state;
        if (typeof state.isInternetReachable === 'boolean') isFirstProbePending = false;
        const isInternetReachable = state.isInternetReachable ?? isFirstProbePending;
        // Android also emits for each change of signal strength.
        const networkKey = getNetworkKey(state, isInternetReachable);
        if (networkKey === lastNetworkKey) return;
        lastNetworkKey = networkKey;
        listener({ isInternetReachable });
      }

      const timeoutId = setTimeout(() => {
        isFirstProbePending = false;
        if (latestState !== null) reportState(latestState);
      }, FIRST_PROBE_TIMEOUT_MS);
      const unsubscribe = NetInfo.addEventListener(reportState);
      return () => {
        clearTimeout(timeoutId);
        unsubscribe();
      };
    },
  };
}
