import WifiManager from 'react-native-wifi-reborn';

import { describeOnPlatform, flushPromises } from '../../test/support/platform';
import { createWifiRoute } from './wifi-route';

jest.mock('react-native-wifi-reborn', () => ({ forceWifiUsageWithOptions: jest.fn() }));

let route;
let isBoundToWifi;
let networkCallbacks;

async function connectWifi() {
  for (const onAvailable of networkCallbacks.splice(0)) {
    isBoundToWifi = true;
    onAvailable();
  }
  await flushPromises();
}

beforeEach(() => {
  isBoundToWifi = false;
  networkCallbacks = [];
  WifiManager.forceWifiUsageWithOptions.mockImplementation(async (useWifi) => {
    if (useWifi) await new Promise((resolve) => networkCallbacks.push(resolve));
    else isBoundToWifi = false;
  });
  route = createWifiRoute();
});

describeOnPlatform('ios', () => {
  it('makes no network request', async () => {
    await route.acquireRoute();

    expect(networkCallbacks).toEqual([]);
  });
});

describeOnPlatform('android', () => {
  it('stays bound until the last release', async () => {
    route.acquireRoute();
    route.acquireRoute();
    await connectWifi();

    route.releaseRoute();
    expect(isBoundToWifi).toBe(true);
    route.releaseRoute();
    expect(isBoundToWifi).toBe(false);
  });

  it('unbinds when Wi-Fi connects after the release', async () => {
    route.acquireRoute();
    route.releaseRoute();

    await connectWifi();

    expect(isBoundToWifi).toBe(false);
  });

  it('keeps one network request pending across retries', () => {
    route.acquireRoute();
    route.releaseRoute();
    route.acquireRoute();

    expect(networkCallbacks).toHaveLength(1);
  });
});
