import { useStore } from 'zustand';

import type { Settings } from '../core/settings/settings';
import type { TrafficSnapshot } from '../core/traffic/traffic-snapshot';
import type { Units } from '../core/units/units';
import type { DeviceState } from '../runtime/device-monitor';
import type { ReceiverStatus, ScanStatus } from '../runtime/traffic/traffic-monitor';
import { useRuntime } from './app-context';
import { useLiveStore } from './screen-visibility';

export function useSettings<Value>(selector: (settings: Settings) => Value): Value {
  return useStore(useRuntime().settings.state, selector);
}

export function useUnits(): Units {
  return useSettings((settings) => settings.units);
}

export function useDeviceState<Value>(selector: (state: DeviceState) => Value): Value {
  return useStore(useRuntime().device.state, selector);
}

export function useTraffic<Value>(selector: (snapshot: TrafficSnapshot) => Value): Value {
  return useLiveStore(useRuntime().traffic.snapshot, selector);
}

export function useReceiverStatus<Value>(selector: (status: ReceiverStatus) => Value): Value {
  return useLiveStore(useRuntime().traffic.receiverStatus, selector);
}

export function useScanStatus<Value>(selector: (status: ScanStatus) => Value): Value {
  return useLiveStore(useRuntime().traffic.scanStatus, selector);
}

export function useHasWarning(): boolean {
  // Targets are sorted by alert level.
  return useTraffic(({ targets }) => targets[0]?.alertLevel === 'warning');
}
