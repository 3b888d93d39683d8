import { EMITTER_CATEGORIES } from '../encoders';
import { computeOffset, createCircuitPath } from './flight-paths';
import type { Scenario, SimulatedAircraft, SimulatedDrone } from './scenario';

/** Successive multiples of this angle spread points evenly, without a random generator. */
const GOLDEN_ANGLE_DEG = 137.508;

function formatHex(value: number, digitCount: number): string {
  return value.toString(16).toUpperCase().padStart(digitCount, '0');
}

function createAircraft(index: number, aircraftCount: number): SimulatedAircraft {
  const isAirliner = index % 3 === 2;
  const heightFt = isAirliner ? 5000 + ((index * 1300) % 25_000) : 1000 + ((index * 700) % 5000);
  return {
    fields: {
      address: formatHex(0xa10000 + index, 6),
      callsign: isAirliner ? `UAL${1000 + index}` : `N${100 + index}DX`,
      emitterCategory: isAirliner ? EMITTER_CATEGORIES.large : EMITTER_CATEGORIES.light,
    },
    path: createCircuitPath({
      offset: computeOffset(1.5 + (28 * index) / aircraftCount, index * GOLDEN_ANGLE_DEG),
      trackDeg: (index * 47) % 360,
      legLengthNm: isAirliner ? 10 : 4,
      turnRadiusNm: isAirliner ? 2 : 0.7,
      speedKt: (isAirliner ? 220 : 80) + (index % 60),
      heightsFt: [heightFt, heightFt + 800],
    }),
  };
}

function createDrone(index: number, droneCount: number): SimulatedDrone {
  const distanceNm = 1.4 + (3 * index) / droneCount;
  const bearingDeg = (index * GOLDEN_ANGLE_DEG + 60) % 360;
  return {
    fields: {
      uasId: `1596F35A00007700${formatHex(index, 4)}`,
      broadcasterAddress: `02:00:00:01:${formatHex(index >> 8, 2)}:${formatHex(index & 0xff, 2)}`,
      rssi: -60 - (index % 35),
    },
    operator: { distanceNm: distanceNm + 0.15, bearingDeg },
    path: createCircuitPath({
      offset: computeOffset(distanceNm, bearingDeg),
      trackDeg: (index * 83) % 360,
      legLengthNm: 0.2,
      turnRadiusNm: 0.04,
      speedKt: 8 + (index % 20),
      heightsFt: [100 + ((index * 37) % 300)],
    }),
  };
}

export function createDenseScenario({ aircraftCount = 500, droneCount = 100 } = {}): Scenario {
  return {
    label: 'Dense',
    description: `${aircraftCount} aircraft at 1 Hz and ${droneCount} drones at 4 Hz.`,
    aircraft: Array.from({ length: aircraftCount }, (_, index) =>
      createAircraft(index, aircraftCount),
    ),
    drones: Array.from({ length: droneCount }, (_, index) => createDrone(index, droneCount)),
  };
}
