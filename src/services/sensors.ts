import type { LocationFix } from '../core/traffic/location-fix';
import type { Unsubscribe } from './system';

export interface RemoteIdAdvertisement {
  /** Opaque: a MAC address on Android and a UUID on iOS. */
  broadcasterAddress: string;
  rssi: number | null;
  /** The service data of UUID 0xFFFA, starting at the application code. */
  serviceData: Uint8Array;
}

export type ScannerState = 'scanning' | 'poweredOff' | 'denied' | 'unsupported' | 'failed';

export interface RemoteIdScanHandlers {
  onAdvertisement: (advertisement: RemoteIdAdvertisement) => void;
  onStateChange: (state: ScannerState) => void;
}

export interface RemoteIdScanner {
  /** Scans whenever Bluetooth is on, and retries a failed scan, until unsubscribed. */
  startScan: (handlers: RemoteIdScanHandlers) => Unsubscribe;
}

export type SocketState = 'listening' | 'portInUse' | 'failed';

export interface UdpSocketHandlers {
  onDatagram: (datagram: Uint8Array, senderAddress: string) => void;
  onStateChange: (state: SocketState) => void;
}

export interface UdpListener {
  /** Binds one new socket. The caller rebinds, because only it knows that the link is down. */
  bindSocket: (port: number, handlers: UdpSocketHandlers) => Unsubscribe;
}

export interface LocationSource {
  watchLocation: (listener: (fix: LocationFix) => void) => Unsubscribe;
}

export interface Compass {
  watchHeading: (listener: (trueHeadingDeg: number) => void) => Unsubscribe;
}

export interface Barometer {
  /** Never calls `listener` on a phone without a barometer. */
  watchPressure: (listener: (pressureHpa: number) => void) => Unsubscribe;
}
