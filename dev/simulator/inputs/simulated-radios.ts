import type {
  RemoteIdAdvertisement,
  RemoteIdScanner,
  ScannerState,
  SocketState,
  UdpListener,
  UdpSocketHandlers,
} from '../../../src/services/sensors';
import { combineSubscriptions, createEmitter, createStateEmitter } from './emitter';

const RECEIVER_ADDRESS = '192.168.10.1';

interface SimulatedRemoteIdScanner extends RemoteIdScanner {
  /** Has no effect unless the state is `scanning`. */
  emitAdvertisement: (advertisement: RemoteIdAdvertisement) => void;
  setState: (state: ScannerState) => void;
  isScanStarted: () => boolean;
}

export function createSimulatedRemoteIdScanner(): SimulatedRemoteIdScanner {
  const advertisements = createEmitter<RemoteIdAdvertisement>();
  const scannerState = createStateEmitter<ScannerState>('scanning');
  return {
    startScan: ({ onAdvertisement, onStateChange }) =>
      combineSubscriptions(
        advertisements.subscribe(onAdvertisement),
        scannerState.subscribe(onStateChange),
      ),
    emitAdvertisement(advertisement) {
      if (scannerState.getValue() === 'scanning') advertisements.emit(advertisement);
    },
    setState(state) {
      if (state !== scannerState.getValue()) scannerState.emit(state);
    },
    isScanStarted: () => advertisements.getListenerCount() > 0,
  };
}

interface SimulatedUdpListener extends UdpListener {
  /** Delivers to each listening socket, whichever port it is bound to. */
  emitDatagram: (datagram: Uint8Array, senderAddress?: string) => void;
  /** Sets the result of later binds. A failure also ends the open sockets, which never recover. */
  setBindResult: (state: SocketState) => void;
  getOpenPorts: () => number[];
  getBindCount: () => number;
}

export function createSimulatedUdpListener(): SimulatedUdpListener {
  const openSockets = new Set<{ port: number; handlers: UdpSocketHandlers }>();
  let bindResult: SocketState = 'listening';
  let bindCount = 0;
  return {
    bindSocket(port, handlers) {
      const socket = { port, handlers };
      bindCount += 1;
      if (bindResult === 'listening') openSockets.add(socket);
      handlers.onStateChange(bindResult);
      return () => openSockets.delete(socket);
    },
    emitDatagram(datagram, senderAddress = RECEIVER_ADDRESS) {
      for (const { handlers } of [...openSockets]) handlers.onDatagram(datagram, senderAddress);
    },
    setBindResult(state) {
      bindResult = state;
      if (state === 'listening') return;
      for (const socket of [...openSockets]) {
        openSockets.delete(socket);
        socket.handlers.onStateChange(state);
      }
    },
    getOpenPorts: () => [...openSockets].map(({ port }) => port),
    getBindCount: () => bindCount,
  };
}
