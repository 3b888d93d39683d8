import { Platform } from 'react-native';
import UdpSockets from 'react-native-udp';

import type { UdpListener, UdpSocketHandlers } from '../services/sensors';

/** Every host is already a member of this group, so joining it adds no traffic. */
const ALL_HOSTS_MULTICAST_ADDRESS = '224.0.0.1';
/** iOS names only the call that failed, and a wildcard bind has no other likely failure. */
const ADDRESS_IN_USE_PATTERN = /EADDRINUSE|Error in bind\(\)/;

/** Returns a function that closes the socket and resolves once its port is free. */
function openSocket(port: number, handlers: UdpSocketHandlers): () => Promise<void> {
  // Without `reusePort`, iOS reports a port conflict instead of giving the data to the other app.
  const socket = UdpSockets.createSocket({ type: 'udp4' });
  let isOpen = true;

  socket.on('error', (error: Error) => {
    if (!isOpen) return;
    handlers.onStateChange(ADDRESS_IN_USE_PATTERN.test(error.message) ? 'portInUse' : 'failed');
  });
  socket.on('listening', () => {
    if (!isOpen) return;
    // Some phones discard broadcasts without the multicast lock, which only this call acquires.
    if (Platform.OS === 'android') socket.addMembership(ALL_HOSTS_MULTICAST_ADDRESS);
    handlers.onStateChange('listening');
  });
  socket.on('message', (buffer: Uint8Array, sender: { address: string }) => {
    // The Buffer polyfill overrides `indexOf` and `slice` with slower, different versions.
    const datagram = new Uint8Array(buffer.buffer, buffer.byteOffset, buffer.byteLength);
    handlers.onDatagram(datagram, sender.address);
  });
  socket.bind(port);

  return () =>
    new Promise((resolve) => {
      isOpen = false;
      socket.once('error', () => resolve());
      socket.close(() => resolve());
    });
}

export function createUdpListener(): UdpListener {
  let lastClose = Promise.resolve();

  return {
    bindSocket(port, handlers) {
      let isSubscribed = true;
      let closeSocket: (() => Promise<void>) | null = null;
      // Closing is asynchronous, and a new socket would conflict with the previous one.
      lastClose
        .then(() => {
          if (isSubscribed) closeSocket = openSocket(port, handlers);
        })
        .catch(() => handlers.onStateChange('failed'));

      return () => {
        if (isSubscribed && closeSocket) lastClose = closeSocket();
        isSubscribed = false;
      };
    },
  };
}
