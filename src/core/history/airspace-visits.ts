import type { AltitudeLimit } from '@drone-airspace/contract';

import { getCoverage, listVolumesAt, type AirspaceData } from '../airspace/airspace-queries';
import { formatVolumeName } from '../airspace/format-names';
import {
  getVolumeType,
  isTfr,
  TYPE_PRECEDENCE,
  type Volume,
  type VolumeType,
} from '../airspace/volume';
import type { Coordinate } from '../geo/coordinate';
import type { Heights } from './target-state';

/** From best to worst. `partial` data lacks a dataset that defines airspace, or part of a track. */
export const COVERAGE_STATUSES = [
  'current',
  'withoutTfrs',
  'expired',
  'partial',
  'none',
  'sample',
] as const;
export type CoverageStatus = (typeof COVERAGE_STATUSES)[number];

const NON_AIRSPACE_DATASETS = ['airports', 'facility-map', 'obstacles'];

export interface RecordableAirspaceData extends AirspaceData {
  /** False when the device may lack a TFR that was active at `epochMs`. */
  hasAllTfrs: boolean;
}

interface NamedAirspace {
  name: string;
  type: VolumeType;
}

interface AirspaceVisit extends NamedAirspace {
  durationMs: number;
}

export interface AirspaceRecord {
  /** Most restrictive first. */
  airspaceVisits: AirspaceVisit[];
  /** Of the whole track; null until a position has been checked. */
  airspaceCoverage: CoverageStatus | null;
}

export function getCoverageStatus(
  data: RecordableAirspaceData,
  position: Coordinate,
): CoverageStatus {
  const { status, missingDatasets } = getCoverage(data, position);
  if (status !== 'current') return status;
  if (missingDatasets.some((name) => !NON_AIRSPACE_DATASETS.includes(name))) return 'partial';
  return data.hasAllTfrs ? 'current' : 'withoutTfrs';
}

/** Returns true when real charts, even expired ones, covered every position. */
export function hasFullCharts(coverage: CoverageStatus | null | undefined): boolean {
  return coverage === 'current' || coverage === 'withoutTfrs' || coverage === 'expired';
}

export function hasRealData(coverage: CoverageStatus | null | undefined): boolean {
  return hasFullCharts(coverage) || coverage === 'partial';
}

/** Returns the most restrictive real airspace that was entered. */
export function findMainVisit(record: AirspaceRecord): AirspaceVisit | null {
  return record.airspaceCoverage === 'sample' ? null : (record.airspaceVisits[0] ?? null);
}

function selectWorseCoverage(first: CoverageStatus, second: CoverageStatus): CoverageStatus {
  return COVERAGE_STATUSES.indexOf(first) > COVERAGE_STATUSES.indexOf(second) ? first : second;
}

/** Returns null when no height has the datum of `limit`. */
function computeHeightAboveLimitFt(limit: AltitudeLimit, heightsFt: Heights): number | null {
  if (!('valueFt' in limit) || limit.reference === 'unknown') return null;
  const { ground, msl, pressure } = heightsFt;
  const heightFt = { agl: ground, msl, flightLevel: pressure }[limit.reference];
  return heightFt === null ? null : heightFt - limit.valueFt;
}

/** A target is inside when it is known to reach the floor, and not known to exceed the ceiling. */
function isWithinLimits({ properties: { floor, ceiling } }: Volume, heightsFt: Heights): boolean {
  const reachesFloor =
    floor.reference === 'surface' || (computeHeightAboveLimitFt(floor, heightsFt) ?? -1) >= 0;
  return reachesFloor && (computeHeightAboveLimitFt(ceiling, heightsFt) ?? 0) <= 0;
}

/** A stadium's name alone would say that the target was at the stadium. */
function formatRecordedName(volume: Volume): string {
  const name = formatVolumeName(volume);
  if (isTfr(volume)) return `${name} ${volume.properties.notamId}`;
  return volume.properties.type === 'stadium' ? `${name} 3 NM event ring` : name;
}

/** Lists the sectors that share a name once. */
export function listEnclosingAirspace(
  data: AirspaceData,
  position: Coordinate,
  heightsFt: Heights,
): NamedAirspace[] {
  const enclosing: NamedAirspace[] = [];
  for (const volume of listVolumesAt(data, position)) {
    if (!isWithinLimits(volume, heightsFt)) continue;
    const name = formatRecordedName(volume);
    if (enclosing.every((other) => other.name !== name)) {
      enclosing.push({ name, type: getVolumeType(volume) });
    }
  }
  return enclosing;
}

/** Returns `visits` with `durationMs` added to each of `enclosing`, most restrictive first. */
function extendVisits(
  visits: readonly AirspaceVisit[],
  enclosing: readonly NamedAirspace[],
  durationMs: number,
): AirspaceVisit[] {
  const visitsByName = new Map(visits.map((visit) => [visit.name, visit]));
  for (const { name, type } of enclosing) {
    const previousDurationMs = visitsByName.get(name)?.durationMs ?? 0;
    visitsByName.set(name, { name, type, durationMs: previousDurationMs + durationMs });
  }
  return [...visitsByName.values()].sort(
    (first, second) => TYPE_PRECEDENCE[first.type] - TYPE_PRECEDENCE[second.type],
  );
}

/** Adds one position to `record`. Real data replaces sample data, and the two are never mixed. */
export function extendAirspaceRecord(
  record: AirspaceRecord,
  { coverage, enclosing }: { coverage: CoverageStatus; enclosing: readonly NamedAirspace[] },
  durationMs: number,
): AirspaceRecord {
  const { airspaceVisits } = record;
  const previousCoverage = record.airspaceCoverage ?? coverage;
  if (hasRealData(previousCoverage) === hasRealData(coverage)) {
    return {
      airspaceVisits: extendVisits(airspaceVisits, enclosing, durationMs),
      airspaceCoverage: selectWorseCoverage(previousCoverage, coverage),
    };
  }
  return {
    airspaceVisits: hasRealData(coverage)
      ? extendVisits([], enclosing, durationMs)
      : airspaceVisits,
    airspaceCoverage: 'partial',
  };
}
