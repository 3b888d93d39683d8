import type { Coordinate } from '../../../src/core/geo/coordinate';
import { computeDestination, RADIANS_PER_DEGREE } from '../../../src/core/geo/geodesy';
import { getGeoidHeightFt } from '../../../src/core/geo/geoid';
import {
  buildDroneBroadcast,
  buildLocationFix,
  buildTrafficReport,
  concatBytes,
  encodeDeviceId,
  encodeDroneBroadcast,
  encodeHeartbeat,
  encodeOwnshipGeoAltitude,
  encodeOwnshipReport,
  encodeStratuxStatus,
  encodeTrafficReport,
} from '../encoders';
import type { InputEvent } from '../inputs/input-event';
import { createStationaryPath, ZERO_OFFSET, type FlightPath, type Offset } from './flight-paths';
import {
  DEFAULT_ORIGIN,
  type Scenario,
  type ScenarioOrigin,
  type SimulatedAircraft,
  type SimulatedDrone,
} from './scenario';

/** Drones broadcast on every tick; everything else reports once a second. */
export const TICK_MS = 250;
const TICKS_PER_SECOND = 1000 / TICK_MS;
const STANDING_PATH = createStationaryPath(ZERO_OFFSET, 0);

function convertToCoordinate({ eastNm, northNm }: Offset, origin: ScenarioOrigin): Coordinate {
  const bearingDeg = Math.atan2(eastNm, northNm) / RADIANS_PER_DEGREE;
  return computeDestination(origin.position, Math.hypot(eastNm, northNm), bearingDeg);
}

/** Scenarios use the standard atmosphere, where pressure altitude equals MSL altitude. */
export function computeStandardPressureHpa(altMslFt: number): number {
  return 1013.25 * (1 - altMslFt / 145_442) ** 5.25588;
}

function samplePath(path: FlightPath, timeMs: number, origin: ScenarioOrigin) {
  const motion = path(timeMs / 1000);
  if (motion === null) return null;
  const { offset, heightFt, ...velocity } = motion;
  return {
    kinematics: { position: convertToCoordinate(offset, origin), ...velocity },
    heightFt,
    altMslFt: origin.elevationMslFt + heightFt,
  };
}

function generateOwnshipEvents(
  { ownshipPath }: Scenario,
  timeMs: number,
  origin: ScenarioOrigin,
): InputEvent[] {
  const sample = samplePath(ownshipPath ?? STANDING_PATH, timeMs, origin);
  if (sample === null) return [];
  const { kinematics, altMslFt } = sample;
  const { position, speedKt, trackDeg } = kinematics;
  const altitude = { valueFt: altMslFt, datum: 'msl' } as const;
  const phoneEvents: InputEvent[] = [
    { timeMs, type: 'location', fix: buildLocationFix({ position, altitude, speedKt, trackDeg }) },
    { timeMs, type: 'barometer', pressureHpa: computeStandardPressureHpa(altMslFt) },
    { timeMs, type: 'compass', trueHeadingDeg: trackDeg ?? 0 },
  ];
  if (ownshipPath === undefined) return phoneEvents;

  const identity = { address: 'F00000', callsign: '' };
  const datagram = concatBytes([
    encodeOwnshipReport(
      buildTrafficReport({ ...kinematics, ...identity, pressureAltFt: altMslFt }),
    ),
    encodeOwnshipGeoAltitude(altMslFt + getGeoidHeightFt(position)),
  ]);
  return [...phoneEvents, { timeMs, type: 'gdl90', datagram }];
}

function generateStatusEvent({ ownshipPath }: Scenario, timeMs: number): InputEvent {
  const datagram = concatBytes([
    encodeHeartbeat({ isGpsValid: ownshipPath !== undefined }),
    encodeDeviceId({ name: 'Stratux' }),
    encodeStratuxStatus({ hasBarometer: true }),
  ]);
  return { timeMs, type: 'gdl90', datagram };
}

function generateAircraftEvents(
  { path, fields }: SimulatedAircraft,
  timeMs: number,
  origin: ScenarioOrigin,
): InputEvent[] {
  const sample = samplePath(path, timeMs, origin);
  if (sample === null) return [];
  const report = buildTrafficReport({
    ...sample.kinematics,
    pressureAltFt: sample.altMslFt,
    isAirborne: sample.heightFt > 0,
    ...fields,
  });
  return [{ timeMs, type: 'gdl90', datagram: encodeTrafficReport(report) }];
}

function generateDroneEvents(
  { path, operator, fields }: SimulatedDrone,
  timeMs: number,
  origin: ScenarioOrigin,
): InputEvent[] {
  const sample = samplePath(path, timeMs, origin);
  if (sample === null) return [];
  const broadcast = buildDroneBroadcast({
    ...sample.kinematics,
    heightFt: sample.heightFt,
    altGeoFt: sample.altMslFt + getGeoidHeightFt(sample.kinematics.position),
    operatorPosition:
      operator && computeDestination(origin.position, operator.distanceNm, operator.bearingDeg),
    selfIdText: null,
    ...fields,
  });
  const advertisement = encodeDroneBroadcast(broadcast, (timeMs / TICK_MS) % 256);
  return [{ timeMs, type: 'remoteId', advertisement }];
}

function generateTickEvents(scenario: Scenario, tickIndex: number, origin: ScenarioOrigin) {
  const timeMs = tickIndex * TICK_MS;
  const phase = tickIndex % TICKS_PER_SECOND;
  const dueAircraft = scenario.aircraft.filter((_, index) => index % TICKS_PER_SECOND === phase);
  return [
    ...(phase === 0
      ? [generateStatusEvent(scenario, timeMs), ...generateOwnshipEvents(scenario, timeMs, origin)]
      : []),
    ...dueAircraft.flatMap((aircraft) => generateAircraftEvents(aircraft, timeMs, origin)),
    ...scenario.drones.flatMap((drone) => generateDroneEvents(drone, timeMs, origin)),
  ];
}

/** Returns the events from `startMs` up to, but excluding, `endMs`. The function is pure. */
export function generateEvents(
  scenario: Scenario,
  startMs: number,
  endMs: number,
  origin = DEFAULT_ORIGIN,
): InputEvent[] {
  const events: InputEvent[] = [];
  for (let index = Math.ceil(startMs / TICK_MS); index * TICK_MS < endMs; index += 1) {
    events.push(...generateTickEvents(scenario, index, origin));
  }
  return events;
}
