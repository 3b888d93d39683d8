import NetInfo from '@react-native-community/netinfo';

import { createConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

function emitWifiState({ isInternetReachable = false, ...details }) {
  NetInfo.addEventListener.mock.lastCall[0]({
    type: 'wifi',
    isConnected: true,
    isInternetReachable,
    details,
  });
}

let listener;

beforeEach(() => {
  jest.useFakeTimers();
  listener = jest.fn();
  createConnectivity().watchConnectivity(listener);
});

it.each([
  [true, true],
  [false, false],
  [null, true],
])(
  'reports connected Wi-Fi with a first reachability of %s as %s',
  (isInternetReachable, expected) => {
    emitWifiState({ isInternetReachable });

    expect(listener).toHaveBeenCalledWith({ isInternetReachable: expected });
  },
);

it('reports no internet when the first probe is still pending after 2 s', () => {
  emitWifiState({ isInternetReachable: null });

  jest.advanceTimersByTime(2000);

  expect(listener).toHaveBeenLastCalledWith({ isInternetReachable: false });
});

it('stays offline during a probe that follows a failed one', () => {
  emitWifiState({ isInternetReachable: false });

  emitWifiState({ isInternetReachable: null });

  expect(listener.mock.calls).toEqual([[{ isInternetReachable: false }]]);
});

it('reports a change from one network without internet to another', () => {
  emitWifiState({ ipAddress: '192.0.2.1' });
  emitWifiState({ ipAddress: '192.0.2.2' });

  expect(listener).toHaveBeenCalledTimes(2);
});

it('ignores a change of signal strength', () => {
  emitWifiState({ strength: 80 });
  emitWifiState({ strength: 40 });

  expect(listener).toHaveBeenCalledTimes(1);
});
