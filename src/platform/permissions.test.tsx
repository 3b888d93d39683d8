import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';

import { createFakeKeyValueStore } from '../../test/fakes/fake-key-value-store';
import { describeOnPlatform, flushPromises } from '../../test/support/platform';
import { createPermissions } from './permissions';

const mockOnStateChange = jest.fn(() => ({ remove: jest.fn() }));

jest.mock('expo-location');
jest.mock('expo-notifications', () => ({ getPermissionsAsync: jest.fn() }));
jest.mock('expo-sensors', () => ({
  Pedometer: { getPermissionsAsync: async () => ({ status: 'denied' }) },
}));
jest.mock('react-native-ble-plx', () => ({
  State: jest.requireActual('react-native-ble-plx').State,
  BleManager: jest.fn(() => ({ onStateChange: mockOnStateChange })),
}));

function grantLocation({ isPrecise = true, hasServicesEnabled = true }) {
  const [precise, approximate] = Platform.OS === 'ios' ? ['full', 'reduced'] : ['fine', 'coarse'];
  Location.getForegroundPermissionsAsync.mockResolvedValue({
    status: 'granted',
    granted: true,
    [Platform.OS]: { accuracy: isPrecise ? precise : approximate },
  });
  Location.hasServicesEnabledAsync.mockResolvedValue(hasServicesEnabled);
}

let keyValueStore;
let permissions;

beforeEach(() => {
  jest.clearAllMocks();
  keyValueStore = createFakeKeyValueStore();
  permissions = createPermissions(keyValueStore);
});

it.each([
  [{}, 'granted'],
  [{ isPrecise: false }, 'denied'],
  [{ hasServicesEnabled: false }, 'denied'],
])('reports a location grant with %j as %s', async (grant, expected) => {
  grantLocation(grant);

  expect(await permissions.getStatus('location')).toBe(expected);
});

it.each([
  [true, 'undetermined'],
  [false, 'denied'],
])('reports notifications with canAskAgain %s as %s', async (canAskAgain, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue({
    status: 'denied',
    granted: false,
    canAskAgain,
  });

  expect(await permissions.getStatus('notifications')).toBe(expected);
});

it('requires the motion permission only on iOS', async () => {
  expect(await permissions.getStatus('motion')).toBe(
    Platform.select({ ios: 'denied', android: 'granted' }),
  );
});

describeOnPlatform('ios', () => {
  async function emitBluetoothStates(...states) {
    await flushPromises();
    for (const state of states) mockOnStateChange.mock.lastCall[0](state);
  }

  it('creates no Bluetooth manager before the permission is requested', async () => {
    expect(await permissions.getStatus('bluetooth')).toBe('undetermined');
    expect(BleManager).not.toHaveBeenCalled();
  });

  it.each([
    ['Unauthorized', 'denied'],
    ['PoweredOff', 'granted'],
  ])('waits for the Bluetooth prompt, and reports %s as %s', async (state, expected) => {
    const status = permissions.requestPermission('bluetooth');

    await emitBluetoothStates('Unknown', state);

    expect(await status).toBe(expected);
  });

  it('reads the Bluetooth authorization after a restart', async () => {
    permissions.requestPermission('bluetooth');
    await emitBluetoothStates('Unauthorized');

    const status = createPermissions(keyValueStore).getStatus('bluetooth');
    await emitBluetoothStates('PoweredOn');

    expect(await status).toBe('granted');
  });
});

describeOnPlatform('android', () => {
  beforeEach(() => {
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
    jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({});
  });

  it.each([
    [30, ['android.permission.ACCESS_FINE_LOCATION']],
    [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
  ])('on API level %i requests %j for Bluetooth', async (apiLevel, expected) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);

    await permissions.requestPermission('bluetooth');

    expect(PermissionsAndroid.requestMultiple).toHaveBeenCalledWith(expected);
  });

  it('reports a Bluetooth denial after a restart', async () => {
    await permissions.requestPermission('bluetooth');

    expect(await createPermissions(keyValueStore).getStatus('bluetooth')).toBe('denied');
  });

  it('opens the location switch when only that is off', async () => {
    grantLocation({ hasServicesEnabled: false });

    permissions.openSystemSettings('location');
    await flushPromises();

    expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
  });

  it("opens the app's page when the Bluetooth permission is missing", async () => {
    permissions.openSystemSettings('bluetooth');
    await flushPromises();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});
