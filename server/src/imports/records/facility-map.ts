import {
  getFacilityCellBounds,
  getFacilityCellIndex,
  type FacilityMapProperties,
} from '@drone-airspace/contract';

import { readText, RecordError, requireNumber, type SourceRecord } from '../source-record';
import type { PointRow } from './rows';

/** A record has attributes for five airports and five airspace classes. */
const SLOT_NUMBERS = [1, 2, 3, 4, 5];
const MAX_CEILING_AGL_FT = 400;

/** `107-AA` is automatic Part 107 authorization. Older editions have only the LAANC flag. */
function isLaancEnabled(record: SourceRecord, slot: number): boolean {
  const servicesName = `APT${slot}_Enabled`;
  return servicesName in record.attributes
    ? (readText(record, servicesName) ?? '').includes('107-AA')
    : readText(record, `APT${slot}_LAANC`) === '1';
}

function computeMidpoint(min: number, max: number): number {
  return Number(((min + max) / 2).toFixed(5));
}

export function parseFacilityMapCell(record: SourceRecord): PointRow<FacilityMapProperties> {
  const unit = readText(record, 'UNIT') ?? 'Feet';
  if (unit.toLowerCase() !== 'feet') throw new RecordError(`UNIT must be Feet, received ${unit}`);

  const airports = SLOT_NUMBERS.flatMap((slot) => {
    const id = readText(record, `APT${slot}_ICAO`) ?? readText(record, `APT${slot}_FAAID`);
    return id === null ? [] : [{ slot, id, name: readText(record, `APT${slot}_NAME`) }];
  });
  const classLetters = SLOT_NUMBERS.flatMap((slot) => readText(record, `AIRSPACE_${slot}`) ?? []);
  // Published corners deviate from the grid by a meter or two, so the center identifies the cell.
  const index = getFacilityCellIndex(
    requireNumber(record, 'LATITUDE', -90, 90),
    requireNumber(record, 'LONGITUDE', -180, 180),
  );
  const [west, south, east, north] = getFacilityCellBounds(index);

  return {
    id: `${index.latIndex}_${index.lonIndex}`,
    lat: computeMidpoint(south, north),
    lon: computeMidpoint(west, east),
    properties: {
      ceilingAglFt: requireNumber(record, 'CEILING', 0, MAX_CEILING_AGL_FT),
      isLaancEnabled:
        airports.length > 0 && airports.every(({ slot }) => isLaancEnabled(record, slot)),
      airports: airports.map(({ id, name }) => ({ id, name })),
      airspaceClasses: [...new Set(classLetters)],
    },
  };
}
