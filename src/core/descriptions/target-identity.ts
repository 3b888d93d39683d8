import type { Emergency, Target, TargetCategory } from '../traffic/target';
import { joinText } from './join-text';

const MAX_UNABBREVIATED_ID_LENGTH = 8;

export const CATEGORY_LABELS: Record<Exclude<TargetCategory, 'unknown'>, string> = {
  lightAircraft: 'Light aircraft',
  smallAircraft: 'Small aircraft',
  largeAircraft: 'Large aircraft',
  heavyAircraft: 'Heavy aircraft',
  highPerformanceAircraft: 'Fast jet',
  helicopter: 'Helicopter',
  glider: 'Glider',
  lighterThanAir: 'Balloon',
  parachutist: 'Parachutist',
  ultralight: 'Ultralight',
  rocket: 'Rocket',
  multirotor: 'Multirotor',
  fixedWingDrone: 'Fixed-wing drone',
  vtolDrone: 'VTOL drone',
  surfaceVehicle: 'Ground vehicle',
  obstacle: 'Obstacle',
};

export const EMERGENCY_LABELS: Record<Emergency, string> = {
  general: 'Emergency declared',
  medical: 'Medical emergency',
  minimumFuel: 'Minimum fuel',
  communicationsLost: 'Radio failure',
  unlawfulInterference: 'Unlawful interference',
  aircraftDown: 'Aircraft down',
  remoteIdFailure: 'Remote ID failure',
};

export function getCategoryLabel({ category, kind }: Pick<Target, 'category' | 'kind'>): string {
  if (category !== 'unknown') return CATEGORY_LABELS[category];
  return kind === 'drone' ? 'Drone' : 'Aircraft';
}

export function getSourceLabel({ source, isTisB }: Pick<Target, 'source' | 'isTisB'>): string {
  if (source === 'remoteId') return 'Remote ID';
  return isTisB ? 'TIS-B' : 'ADS-B';
}

type TargetIdentity = Pick<Target, 'kind' | 'callsign' | 'uasId' | 'icao' | 'exemption'>;

export function getShortId({ callsign, uasId, icao }: TargetIdentity): string | null {
  if (uasId === null) return callsign ?? icao;
  // Serial numbers of one model differ at the end.
  return uasId.length > MAX_UNABBREVIATED_ID_LENGTH ? `…${uasId.slice(-4)}` : uasId;
}

/** Returns the short name for map labels and list rows. */
export function getTargetName(target: TargetIdentity): string {
  if (target.exemption === 'ownDrone') return 'My drone';
  if (target.exemption === 'ownshipDuplicate') return 'Probably you';
  return getShortId(target) ?? `Unidentified ${target.kind}`;
}

export function getTargetTitle(target: TargetIdentity): string {
  const isNamedByUasId = target.uasId !== null && target.exemption !== 'ownDrone';
  return isNamedByUasId ? `Drone ${getTargetName(target)}` : getTargetName(target);
}

/** Omits a count of zero, because the source of that kind can be absent. */
export function formatTargetCounts(targets: readonly Target[]): string {
  const droneCount = targets.filter((target) => target.kind === 'drone').length;
  const aircraftCount = targets.length - droneCount;
  return joinText([
    aircraftCount === 0 ? null : `${aircraftCount} aircraft`,
    droneCount === 0 ? null : `${droneCount} ${droneCount === 1 ? 'drone' : 'drones'}`,
  ]);
}
