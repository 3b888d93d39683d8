export type AlertSource = 'receiver' | 'bluetooth' | 'gps' | 'ownDrone';

export interface TargetAlertEvent {
  type: 'caution' | 'converging' | 'warning' | 'warningStale';
  targetKey: string;
}

export interface SourceAlertEvent {
  type: 'sourceLost' | 'sourceRecovered';
  source: AlertSource;
}

/** Something to announce once. A muted target produces no events. */
export type AlertEvent = TargetAlertEvent | SourceAlertEvent;
