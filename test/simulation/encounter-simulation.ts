import {
  buildLocationFix,
  buildTrafficReport,
  encodeHeartbeat,
  encodeTrafficReport,
  offsetFromCenter,
} from '../../dev/simulator/encoders';
import { startSimulatedMonitor } from '../../dev/simulator/recording/simulated-monitor';
import { SCENARIOS } from '../../dev/simulator/scenarios';
import {
  computeStandardPressureHpa,
  generateEvents,
} from '../../dev/simulator/scenarios/generate-events';
import { DEFAULT_ALERT_SETTINGS } from '../../src/core/alerts/alert-settings';
import { normalizeBearingDeg, RADIANS_PER_DEGREE } from '../../src/core/geo/geodesy';
import { METERS_PER_FOOT, METERS_PER_NM } from '../../src/core/units/conversions';
import { createFakeSpeech } from '../fakes/fake-outputs';
import { createSeededRandom, type SeededRandom } from './seeded-random';
import { createResult, type SimulationResult } from './simulation-result';

const LOSS_PROBABILITY = 0.2;
const NOISE = { positionM: 15, speedKt: 2, trackDeg: 2, barometerFt: 3 };
const START_BEFORE_ENTRY_S = 70;
const REQUIRED_LEAD_TIME_S = 35;
const OWNSHIP_KINDS = ['stationary', 'level', 'climbing'] as const;

/** A straight flight. Its position is the one at time 0, which is the closest approach. */
interface Flight {
  eastNm: number;
  northNm: number;
  altitudeFt: number;
  speedKt: number;
  trackDeg: number;
  verticalRateFpm: number;
}

interface Encounter {
  ownship: Flight;
  intruder: Flight;
  hasBarometer: boolean;
}

function advanceFlight(flight: Flight, timeS: number): Flight {
  const distanceNm = (flight.speedKt * timeS) / 3600;
  return {
    ...flight,
    eastNm: flight.eastNm + distanceNm * Math.sin(flight.trackDeg * RADIANS_PER_DEGREE),
    northNm: flight.northNm + distanceNm * Math.cos(flight.trackDeg * RADIANS_PER_DEGREE),
    altitudeFt: flight.altitudeFt + (flight.verticalRateFpm * timeS) / 60,
  };
}

function computeOffset(
  { ownship, intruder }: Pick<Encounter, 'ownship' | 'intruder'>,
  timeS: number,
) {
  const [from, to] = [advanceFlight(ownship, timeS), advanceFlight(intruder, timeS)];
  return {
    eastNm: to.eastNm - from.eastNm,
    northNm: to.northNm - from.northNm,
    upFt: to.altitudeFt - from.altitudeFt,
  };
}

function generateEncounter(random: SeededRandom, index: number, missDistanceNm: number): Encounter {
  const ownshipKind = OWNSHIP_KINDS[index % OWNSHIP_KINDS.length];
  const ownship: Flight = {
    eastNm: 0,
    northNm: 0,
    altitudeFt: 5000,
    speedKt: ownshipKind === 'stationary' ? 0 : random.nextUniform(60, 150),
    trackDeg: random.nextUniform(0, 360),
    verticalRateFpm: ownshipKind === 'climbing' ? random.nextUniform(500, 1500) : 0,
  };
  const intruder: Flight = {
    ...ownship,
    altitudeFt: ownship.altitudeFt + random.nextUniform(-800, 800),
    speedKt: random.nextUniform(60, 250),
    trackDeg: random.nextUniform(0, 360),
    verticalRateFpm: random.nextUniform() < 0.5 ? 0 : random.nextUniform(-1000, 1000),
  };
  // At the closest approach, the offset is perpendicular to the relative velocity.
  const drift = computeOffset({ ownship, intruder }, 1);
  const scale =
    (random.nextUniform() < 0.5 ? missDistanceNm : -missDistanceNm) /
    Math.hypot(drift.eastNm, drift.northNm);
  return {
    ownship,
    intruder: { ...intruder, eastNm: drift.northNm * scale, northNm: -drift.eastNm * scale },
    hasBarometer: random.nextUniform() < 0.75,
  };
}

/** Steps back from the closest approach, so that it shares no formula with the prediction. */
function findEntryTimeS(encounter: Encounter): number {
  const { warningRangeNm, warningAltFt } = DEFAULT_ALERT_SETTINGS;
  for (let timeS = 0; ; timeS -= 0.1) {
    const { eastNm, northNm, upFt } = computeOffset(encounter, timeS);
    if (Math.hypot(eastNm, northNm) > warningRangeNm || Math.abs(upFt) > warningAltFt) return timeS;
  }
}

function measureFlight(random: SeededRandom, flight: Flight) {
  const eastNm = flight.eastNm + random.nextNormal(NOISE.positionM / METERS_PER_NM);
  const northNm = flight.northNm + random.nextNormal(NOISE.positionM / METERS_PER_NM);
  return {
    position: offsetFromCenter(
      Math.hypot(eastNm, northNm),
      Math.atan2(eastNm, northNm) / RADIANS_PER_DEGREE,
    ),
    altitudeFt: flight.altitudeFt + random.nextNormal(NOISE.positionM / METERS_PER_FOOT),
    speedKt: Math.abs(flight.speedKt + random.nextNormal(NOISE.speedKt)),
    trackDeg: normalizeBearingDeg(flight.trackDeg + random.nextNormal(NOISE.trackDeg)),
  };
}

function countConvergingCallouts(spokenTexts: readonly string[]): number {
  return spokenTexts.filter((text) => text.endsWith('converging.')).length;
}

/** Returns how long before its entry, or else its closest approach, the intruder was called. */
function measureLeadTimeS(random: SeededRandom, encounter: Encounter): number | null {
  const speech = createFakeSpeech();
  const { playEvent } = startSimulatedMonitor({ services: { speech } });
  const playUnlessLost: typeof playEvent = (event) => {
    if (random.nextUniform() >= LOSS_PROBABILITY) playEvent(event);
  };

  const startS = findEntryTimeS(encounter) - START_BEFORE_ENTRY_S;
  for (let elapsedS = 0; elapsedS <= START_BEFORE_ENTRY_S; elapsedS += 1) {
    const timeMs = elapsedS * 1000;
    const ownship = advanceFlight(encounter.ownship, startS + elapsedS);
    if (encounter.hasBarometer) {
      const pressureHpa = computeStandardPressureHpa(
        ownship.altitudeFt + random.nextNormal(NOISE.barometerFt),
      );
      playUnlessLost({ timeMs, type: 'barometer', pressureHpa });
    }
    const { altitudeFt: valueFt, ...fixFields } = measureFlight(random, ownship);
    playUnlessLost({
      timeMs,
      type: 'location',
      fix: buildLocationFix({ ...fixFields, altitude: { valueFt, datum: 'msl' } }),
    });

    const intruder = advanceFlight(encounter.intruder, startS + elapsedS);
    const { altitudeFt: pressureAltFt, ...reportFields } = measureFlight(random, intruder);
    const report = buildTrafficReport({
      ...reportFields,
      pressureAltFt,
      verticalRateFpm: intruder.verticalRateFpm,
    });
    playUnlessLost({ timeMs, type: 'gdl90', datagram: encodeHeartbeat() });
    playUnlessLost({ timeMs, type: 'gdl90', datagram: encodeTrafficReport(report) });

    if (countConvergingCallouts(speech.spokenTexts) > 0) return START_BEFORE_ENTRY_S - elapsedS;
  }
  return null;
}

/** Half of the encounters pass within 0.9 NM, and half between 1.5 and 2.5 NM. */
export function simulateEncounters(encounterCount = 1000, seed = 1): SimulationResult {
  const random = createSeededRandom(seed);
  const measureLeadTimesS = (minMissNm: number, maxMissNm: number) =>
    Array.from({ length: encounterCount / 2 }, (_, index) =>
      measureLeadTimeS(
        random,
        generateEncounter(random, index, random.nextUniform(minMissNm, maxMissNm)),
      ),
    ).filter((leadTimeS) => leadTimeS !== null);
  const computePercent = (count: number) => (100 * count) / (encounterCount / 2);

  const timelyCallPercent = computePercent(
    measureLeadTimesS(0, 0.9).filter((leadTimeS) => leadTimeS >= REQUIRED_LEAD_TIME_S).length,
  );
  const falseCallPercent = computePercent(measureLeadTimesS(1.5, 2.5).length);
  return createResult(
    { encounterCount, timelyCallPercent, falseCallPercent },
    {
      'timelyCallPercent must be at least 99': timelyCallPercent >= 99,
      'falseCallPercent must be under 2': falseCallPercent < 2,
    },
  );
}

function countPatternAlertsPerHour(plannedHeightFt: number | null): number {
  const speech = createFakeSpeech();
  const { playEvent } = startSimulatedMonitor({
    settings: { alerts: { plannedHeightFt } },
    services: { speech },
  });
  generateEvents(SCENARIOS.trafficPattern, 0, 3_600_000).forEach(playEvent);
  return countConvergingCallouts(speech.spokenTexts);
}

/** A planned height of 400 ft puts the whole pattern inside the warning band. */
export function simulateTrafficPattern(): SimulationResult {
  const figures = {
    convergingAlertsPerHour: countPatternAlertsPerHour(null),
    convergingAlertsPerHourWithPlannedHeight: countPatternAlertsPerHour(400),
  };
  return { figures, failures: [] };
}
