import { useStore } from 'zustand';

import type { Settings } from '../core/settings/settings';
import type { TrafficSnapshot } from '../core/traffic/traffic-snapshot';
import type { Units } from '../core/units/units';
import type { DeviceState } from '../runtime/device-monitor';
import { useRuntime } from './app-context';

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
  return useStore(useRuntime().traffic.snapshot, selector);
}
