import { Platform } from 'react-native';
import WifiManager from 'react-native-wifi-reborn';

import type { NetworkRoute } from '../services/http/sky-alert-client';

/**
 * Android keeps its default route on cellular when the Wi-Fi has no internet. Binding the process to
 * Wi-Fi redirects the app's other requests too, so it lasts only while the route is acquired.
 */
function createAndroidWifiRoute(): NetworkRoute {
  let referenceCount = 0;
  let pendingBind: Promise<void> | null = null;

  function unbindIfUnused(): void {
    if (referenceCount === 0)
      void WifiManager.forceWifiUsageWithOptions(false, { noInternet: true });
  }

  return {
    acquireRoute() {
      referenceCount += 1;
      // Without Wi-Fi the request stays pending, cannot be canceled, and binds once Wi-Fi connects.
      pendingBind ??= WifiManager.forceWifiUsageWithOptions(true, { noInternet: true }).finally(
        () => {
          pendingBind = null;
          unbindIfUnused();
        },
      );
      return pendingBind;
    },
    releaseRoute() {
      referenceCount -= 1;
      unbindIfUnused();
    },
  };
}

export function createWifiRoute(): NetworkRoute {
  if (Platform.OS === 'android') return createAndroidWifiRoute();
  // iOS sends requests for the local subnet over Wi-Fi by itself.
  return { acquireRoute: () => Promise.resolve(), releaseRoute: () => undefined };
}
