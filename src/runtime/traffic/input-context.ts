import type { AlertEvent } from '../../core/alerts/alert-event';
import type { TrafficEngine } from '../../core/traffic/traffic-engine';
import type { Clock } from '../../services/system';

/** What the traffic monitor gives to each of its inputs. */
export interface InputContext {
  clock: Clock;
  engine: TrafficEngine;
  emitEvent: (event: AlertEvent) => void;
  /** Ends each input: runs whatever has fallen due, and sounds the alerts. */
  advanceTime: (nowMs: number) => void;
  /** Assesses all targets and publishes at once. */
  reassessTraffic: () => void;
}
