/** Stores each track point as an array of integers, which takes a quarter of the space of an object. */
import type { Coordinate } from '../../core/geo/coordinate';
import type { TrackPoint } from '../../core/history/track';

type Field = number | null;

const FIELD_COUNT = 15;
/** The resolution of Remote ID. */
const UNITS_PER_DEGREE = 1e7;
/** For feet, knots and degrees of track. */
const UNITS_PER_VALUE = 10;

// The indexes are stored, so new values are added at the end.
const ALERT_LEVELS = ['none', 'caution', 'warning'] as const;
const POSITION_TYPES = ['unknown', 'live', 'takeoff', 'fixed'] as const;

function encodeValue(value: number | null): Field {
  return value === null ? null : Math.round(value * UNITS_PER_VALUE);
}

function encodeCoordinate(coordinate: Coordinate | null): Field[] {
  if (coordinate === null) return [null, null];
  return [
    Math.round(coordinate.lat * UNITS_PER_DEGREE),
    Math.round(coordinate.lon * UNITS_PER_DEGREE),
  ];
}

function encodePoint(point: TrackPoint): Field[] {
  const { heightsFt, operator } = point;
  return [
    point.elapsedMs,
    ALERT_LEVELS.indexOf(point.alertLevel),
    ...encodeCoordinate(point.position),
    ...encodeCoordinate(point.alertCenter),
    ...encodeCoordinate(operator?.position ?? null),
    operator && POSITION_TYPES.indexOf(operator.positionType),
    encodeValue(heightsFt.ground),
    encodeValue(heightsFt.takeoff),
    encodeValue(heightsFt.msl),
    encodeValue(heightsFt.pressure),
    encodeValue(point.speedKt),
    encodeValue(point.trackDeg),
  ];
}

function isEncodedPoint(value: unknown): value is Field[] {
  return (
    Array.isArray(value) &&
    value.length === FIELD_COUNT &&
    value.every((field) => field === null || typeof field === 'number')
  );
}

function decodePoint(fields: unknown): TrackPoint {
  if (!isEncodedPoint(fields))
    throw new TypeError(`fields must be ${FIELD_COUNT} numbers or nulls`);
  const readValue = (index: number, scale = UNITS_PER_VALUE) => {
    const field = fields[index] ?? null;
    return field === null ? null : field / scale;
  };
  const readCoordinate = (index: number) => {
    const lat = readValue(index, UNITS_PER_DEGREE);
    const lon = readValue(index + 1, UNITS_PER_DEGREE);
    return lat === null || lon === null ? null : { lat, lon };
  };

  const elapsedMs = readValue(0, 1);
  const position = readCoordinate(2);
  if (elapsedMs === null || position === null) {
    throw new TypeError('fields must contain elapsedMs and position');
  }
  const operatorPosition = readCoordinate(6);
  return {
    elapsedMs,
    alertLevel: ALERT_LEVELS[fields[1] ?? 0] ?? 'none',
    position,
    alertCenter: readCoordinate(4),
    operator: operatorPosition && {
      position: operatorPosition,
      positionType: POSITION_TYPES[fields[8] ?? 0] ?? 'unknown',
    },
    heightsFt: {
      ground: readValue(9),
      takeoff: readValue(10),
      msl: readValue(11),
      pressure: readValue(12),
    },
    speedKt: readValue(13),
    trackDeg: readValue(14),
  };
}

export function encodeSegment(points: readonly TrackPoint[]): Field[][] {
  return points.map(encodePoint);
}

export function decodeSegment(value: unknown): TrackPoint[] {
  if (!Array.isArray(value)) throw new TypeError('value must be an array of encoded points');
  return value.map(decodePoint);
}
