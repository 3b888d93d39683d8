import type { AlertSettings } from '../../../src/core/alerts/alert-settings';
import type { Coordinate } from '../../../src/core/geo/coordinate';
import { DEFAULT_CENTER, type DroneBroadcast, type TrafficReportFields } from '../encoders';
import type { FlightPath } from './flight-paths';

/** `fields` replace both the builder's defaults and the values that `path` gives. */
export interface SimulatedAircraft {
  path: FlightPath;
  fields: Partial<TrafficReportFields>;
}

export interface SimulatedDrone {
  path: FlightPath;
  operator: { distanceNm: number; bearingDeg: number } | null;
  fields: Partial<DroneBroadcast>;
}

export interface Scenario {
  label: string;
  description: string;
  aircraft: readonly SimulatedAircraft[];
  drones: readonly SimulatedDrone[];
  /** Without a path, the user stands at the origin. With one, the receiver also has GPS. */
  ownshipPath?: FlightPath;
  ownDroneId?: string;
  /** Makes the origin the fixed alert center. */
  hasFixedSite?: boolean;
}

export interface ScenarioOrigin {
  position: Coordinate;
  elevationMslFt: number;
}

export const DEFAULT_ORIGIN: ScenarioOrigin = { position: DEFAULT_CENTER, elevationMslFt: 13 };

const FIXED_SITE_NAME = 'Simulated airfield';

/** Returns `alerts` with the own drone and the fixed site that `scenario` needs. */
export function applyScenarioSettings(
  alerts: AlertSettings,
  { ownDroneId, hasFixedSite }: Pick<Scenario, 'ownDroneId' | 'hasFixedSite'>,
  origin = DEFAULT_ORIGIN,
): AlertSettings {
  const userSite = alerts.fixedSite?.name === FIXED_SITE_NAME ? null : alerts.fixedSite;
  return {
    ...alerts,
    ownDroneIds: [...new Set(alerts.ownDroneIds.concat(ownDroneId ?? []))],
    fixedSite: hasFixedSite ? { name: FIXED_SITE_NAME, ...origin } : userSite,
  };
}
