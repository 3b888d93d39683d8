import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

import { flushPromises } from '../../test/support/platform';
import { createUdpListener } from './udp-listener';

// The library's JavaScript runs; only its native module is replaced.
jest.mock('react-native-udp', () => {
  jest.requireActual('react-native').NativeModules.UdpSockets = {
    createSocket: jest.fn(),
    bind: jest.fn(),
    addMembership: jest.fn(),
    close: jest.fn(),
  };
  return jest.requireActual('react-native-udp');
});

const nativeModule = NativeModules.UdpSockets;
const handlers = { onDatagram: jest.fn(), onStateChange: jest.fn() };

function completeBind(error = null) {
  nativeModule.bind.mock.lastCall[4](error, { address: '0.0.0.0', port: 4000 });
}

let udpListener;
let closeSocket;

beforeEach(async () => {
  jest.clearAllMocks();
  // The library logs each operation in development.
  jest.spyOn(console, 'log').mockImplementation();
  udpListener = createUdpListener();
  closeSocket = udpListener.bindSocket(4000, handlers);
  await flushPromises();
});

it('reports listening once the port is bound on every interface', () => {
  completeBind();

  expect(nativeModule.bind.mock.lastCall.slice(1, 3)).toEqual([4000, '0.0.0.0']);
  expect(handlers.onStateChange.mock.calls).toEqual([['listening']]);
});

it('delivers a datagram as a plain Uint8Array with its sender', () => {
  const [socketId] = nativeModule.bind.mock.lastCall;

  DeviceEventEmitter.emit(`udp-${socketId}-data`, { data: 'fgB+', address: '127.0.0.1' });

  expect(handlers.onDatagram.mock.lastCall).toEqual([Uint8Array.of(0x7e, 0x00, 0x7e), '127.0.0.1']);
});

it('acquires the multicast lock only on Android', () => {
  completeBind();

  expect(nativeModule.addMembership).toHaveBeenCalledTimes(Platform.select({ ios: 0, android: 1 }));
});

it('reports a port in use', () => {
  completeBind(
    Platform.select({
      ios: 'Error in bind() function',
      android: {
        code: 'socketAlreadyBoundError',
        message: 'bind failed: EADDRINUSE (Address already in use)',
      },
    }),
  );

  expect(handlers.onStateChange.mock.calls).toEqual([['portInUse']]);
});

it('reports any other error as failed', () => {
  completeBind('Error in socket() function');

  expect(handlers.onStateChange.mock.calls).toEqual([['failed']]);
});

it('ignores a bind that completes after unsubscribing', () => {
  closeSocket();
  completeBind();

  expect(handlers.onStateChange).not.toHaveBeenCalled();
});

it.each([null, 'no client found'])(
  'rebinds only after the close has ended with error %s',
  async (error) => {
    closeSocket();
    udpListener.bindSocket(4000, handlers);
    await flushPromises();
    expect(nativeModule.bind).toHaveBeenCalledTimes(1);

    nativeModule.close.mock.lastCall[1](error);
    await flushPromises();
    expect(nativeModule.bind).toHaveBeenCalledTimes(2);
  },
);
