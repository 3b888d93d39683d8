import {
  listCellIds,
  PACKAGE_LAYERS,
  type AirportFeature,
  type AirportProperties,
  type AirspaceFeature,
  type AirspaceProperties,
  type AltitudeLimit,
  type CellFeatures,
  type FeatureByLayer,
  type ObstructionFeature,
  type ObstructionProperties,
  type PackageLayer,
  type TfrFeature,
  type TfrProperties,
} from '@drone-airspace/contract';
import type { Polygon, Position } from 'geojson';

import {
  computeGeometryBounds,
  type AreaGeometry,
} from '../../../src/core/airspace/feature-geometry';
import type { Coordinate } from '../../../src/core/geo/coordinate';
import { computeDestination } from '../../../src/core/geo/geodesy';

const CIRCLE_STEP_DEG = 4;

export const SURFACE: AltitudeLimit = { reference: 'surface' };

export function buildMslLimit(valueFt: number): AltitudeLimit {
  return { reference: 'msl', valueFt };
}

export function buildAglLimit(valueFt: number): AltitudeLimit {
  return { reference: 'agl', valueFt };
}

function toPosition({ lat, lon }: Coordinate): Position {
  return [lon, lat];
}

export function buildPolygon(corners: readonly Coordinate[]): Polygon {
  const ring = [...corners, ...corners.slice(0, 1)];
  return { type: 'Polygon', coordinates: [ring.map(toPosition)] };
}

export function buildCircle(center: Coordinate, radiusNm: number): Polygon {
  return buildPolygon(
    Array.from({ length: 360 / CIRCLE_STEP_DEG }, (_, index) =>
      computeDestination(center, radiusNm, -index * CIRCLE_STEP_DEG),
    ),
  );
}

export function buildAirspace(
  geometry: AreaGeometry,
  overrides: Partial<AirspaceProperties> = {},
): AirspaceFeature {
  const { name = 'Sample Field Class D', sector = null } = overrides;
  const id = `${name} ${sector ?? ''}`.trim().toLowerCase().replaceAll(' ', '-');
  const properties: AirspaceProperties = {
    airspaceId: id,
    type: 'classD',
    classESubtype: null,
    name,
    sector,
    floor: SURFACE,
    ceiling: buildMslLimit(2500),
    isContinuous: true,
    timesOfUse: null,
    activeFrom: null,
    activeTo: null,
    agency: null,
    remarks: null,
    center: null,
    outline: null,
    ...overrides,
  };
  return { type: 'Feature', id, geometry, properties };
}

export function buildObstruction(
  id: string,
  position: Coordinate,
  overrides: Partial<ObstructionProperties> = {},
): ObstructionFeature {
  const properties: ObstructionProperties = {
    type: 'TOWER',
    heightAglFt: 310,
    heightMslFt: 318,
    lit: null,
    lighting: null,
    quantity: 1,
    isVerified: false,
    horizontalAccuracyFt: null,
    verticalAccuracyFt: null,
    city: null,
    actionDate: null,
    ...overrides,
  };
  const coordinates = toPosition(position);
  return { type: 'Feature', id, geometry: { type: 'Point', coordinates }, properties };
}

export function buildAirport(
  faaId: string,
  position: Coordinate,
  overrides: Partial<AirportProperties> = {},
): AirportFeature {
  const properties: AirportProperties = {
    type: 'airport',
    name: 'Sample Field',
    faaId,
    icaoId: null,
    elevationMslFt: null,
    city: null,
    isPrivate: false,
    isMilitary: false,
    ...overrides,
  };
  const coordinates = toPosition(position);
  return { type: 'Feature', id: faaId, geometry: { type: 'Point', coordinates }, properties };
}

/** The TFR is permanent unless `overrides` has a period or schedules. */
export function buildTfr(
  geometry: AreaGeometry | null,
  overrides: Partial<TfrProperties> = {},
): TfrFeature {
  const { effectiveFrom = null, effectiveTo = null } = overrides;
  const properties: TfrProperties = {
    notamId: '0/0001',
    category: 'other',
    title: 'Sample notice',
    regulation: null,
    purpose: null,
    text: null,
    effectiveFrom,
    effectiveTo,
    detailStatus: 'current',
    areaName: null,
    floor: SURFACE,
    ceiling: buildMslLimit(3000),
    schedules: [{ effectiveFrom, effectiveTo, daily: null }],
    ...overrides,
  };
  return { type: 'Feature', id: properties.notamId, geometry, properties };
}

/** Returns a copy of `cells` in which each of `features` is in every cell that its box overlaps. */
export function addFeaturesToCells(
  cells: Record<string, CellFeatures>,
  features: Partial<CellFeatures>,
): Record<string, CellFeatures> {
  const result = { ...cells };
  function addFeature(layer: PackageLayer, feature: FeatureByLayer[PackageLayer]): void {
    for (const cellId of listCellIds(computeGeometryBounds(feature.geometry))) {
      const cell = result[cellId] ?? {
        airspace: [],
        obstructions: [],
        airports: [],
        facilityMap: [],
      };
      result[cellId] = { ...cell, [layer]: [...cell[layer], feature] };
    }
  }
  for (const layer of PACKAGE_LAYERS) {
    for (const feature of features[layer] ?? []) addFeature(layer, feature);
  }
  return result;
}
