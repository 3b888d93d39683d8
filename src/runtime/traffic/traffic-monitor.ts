import type { AlertSettings } from '../../core/alerts/alert-settings';
import type { Coordinate } from '../../core/geo/coordinate';
import type { TrafficSnapshot } from '../../core/traffic/traffic-snapshot';
import type { ScannerState, SocketState } from '../../services/sensors';
import type { ReadonlyStore } from '../store';

export interface ReceiverStatus {
  linkState: 'waiting' | 'connected' | 'lost';
  socketState: SocketState | 'binding';
  deviceName: string | null;
  lastHeartbeatAtMs: number | null;
  /** Message counts of the last 60 whole seconds, oldest first. */
  messageCounts: readonly number[];
  droppedFrameCount: number;
}

export interface ScanStatus {
  /** `disabled` means that the user has switched the scan off. */
  state: ScannerState | 'starting' | 'disabled';
  messagesPerSecond: number;
  lastMessageAtMs: number | null;
  droppedFrameCount: number;
}

export interface AltimeterSetting {
  pressureHpa: number;
  stationPosition: Coordinate;
  observedAtEpochMs: number;
}

/** Connects the radios and sensors to the traffic engine, and its alerts to the outputs. */
export interface TrafficMonitor {
  /** Published at 2 Hz, from input events too when timers are paused, and after each command. */
  snapshot: ReadonlyStore<TrafficSnapshot>;
  receiverStatus: ReadonlyStore<ReceiverStatus>;
  scanStatus: ReadonlyStore<ScanStatus>;
  /** True heading of the top of the screen. */
  compassHeadingDeg: ReadonlyStore<number | null>;
  /** Assesses all targets and publishes now, ahead of the schedule. */
  reassessTraffic: () => void;
  setTargetMuted: (targetKey: string, isMuted: boolean) => void;
  setAllMuted: (isMuted: boolean) => void;
  setAltimeterSetting: (altimeterSetting: AltimeterSetting) => void;
  /** Plays a sample alert through the real outputs, with settings that may be unsaved. */
  playTestAlert: (settings: Pick<AlertSettings, 'tone' | 'haptics' | 'calloutsEnabled'>) => void;
  stop: () => void;
}
