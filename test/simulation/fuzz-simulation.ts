import {
  buildDroneBroadcast,
  buildLocationFix,
  buildTrafficReport,
  encodeBasicId,
  encodeDeviceId,
  encodeDroneBroadcast,
  encodeFrame,
  encodeHeartbeat,
  encodeLocation,
  encodeOwnshipGeoAltitude,
  encodeOwnshipReport,
  encodeServiceData,
  encodeStratuxStatus,
  encodeTrafficReport,
  offsetFromCenter,
} from '../../dev/simulator/encoders';
import { startSimulatedMonitor } from '../../dev/simulator/recording/simulated-monitor';
import { createFakeSpeech } from '../fakes/fake-outputs';
import { createSeededRandom, type SeededRandom } from './seeded-random';
import { createResult, type SimulationResult } from './simulation-result';

const FRAMES_PER_SECOND = 2000;
const BROADCASTER_COUNT = 300;
const OWN_DRONE_ID = 'FUZZ1';

const NEARBY_AIRCRAFT = encodeTrafficReport(
  buildTrafficReport({ position: offsetFromCenter(0.5), pressureAltFt: 300 }),
);
const NEARBY_DRONE = encodeDroneBroadcast(
  buildDroneBroadcast({ position: offsetFromCenter(0.5), operatorId: 'FA3X7K9PLM' }),
);

const GDL90_FRAMES = [
  NEARBY_AIRCRAFT,
  encodeTrafficReport(buildTrafficReport({ address: '000001', callsign: 'MODE S' })),
  encodeOwnshipReport(buildTrafficReport({ address: 'F00000', position: offsetFromCenter(0) })),
  encodeOwnshipGeoAltitude(0),
  encodeHeartbeat(),
  encodeDeviceId({ name: 'Stratux' }),
  encodeStratuxStatus({ hasBarometer: true }),
];

const REMOTE_ID_FRAMES = [
  NEARBY_DRONE.serviceData,
  encodeServiceData(encodeLocation(buildDroneBroadcast())),
  encodeServiceData(encodeBasicId({ uasId: OWN_DRONE_ID })),
];

/** Returns random bytes, or one of `frames` with a few bytes replaced, and sometimes truncated. */
function generateMutation(random: SeededRandom, frames: readonly Uint8Array[]): Uint8Array {
  const bytes = frames[random.nextIndex(frames.length + 1)]?.slice();
  if (!bytes) return random.nextBytes(random.nextIndex(64));
  for (let count = 1 + random.nextIndex(4); count > 0; count -= 1) {
    bytes[random.nextIndex(bytes.length)] = random.nextIndex(256);
  }
  return random.nextUniform() < 0.1 ? bytes.slice(0, random.nextIndex(bytes.length)) : bytes;
}

/** Half of the frames get a new, valid CRC, so that their mutated fields reach the engine. */
function generateGdl90Mutation(random: SeededRandom): Uint8Array {
  const frame = generateMutation(random, GDL90_FRAMES);
  return random.nextUniform() < 0.5 ? frame : encodeFrame([...frame.slice(1, -3)]);
}

function hasNonFiniteNumber(value: unknown): boolean {
  if (typeof value === 'number') return !Number.isFinite(value);
  return (
    typeof value === 'object' && value !== null && Object.values(value).some(hasNonFiniteNumber)
  );
}

/** Sends `frameCount` corrupt frames of each protocol. An exception propagates to the caller. */
export function simulateCorruptFrames(frameCount = 1_000_000): SimulationResult {
  const random = createSeededRandom(1);
  const speech = createFakeSpeech();
  const { monitor, clock, inputs } = startSimulatedMonitor({
    settings: { alerts: { ownDroneIds: [OWN_DRONE_ID] } },
    services: { speech },
  });
  let invalidOutputCount = 0;
  monitor.snapshot.subscribe((snapshot) => {
    const spokenText = speech.spokenTexts.splice(0).join();
    if (hasNonFiniteNumber(snapshot) || /NaN|Infinity|undefined/.test(spokenText)) {
      invalidOutputCount += 1;
    }
  });

  for (let index = 0; index < frameCount; index += 1) {
    if (index % FRAMES_PER_SECOND === 0) inputs.location.emitFix(buildLocationFix());
    clock.advanceTime(1000 / FRAMES_PER_SECOND);
    inputs.udpListener.emitDatagram(generateGdl90Mutation(random));
    inputs.remoteIdScanner.emitAdvertisement({
      broadcasterAddress: `fuzz-${random.nextIndex(BROADCASTER_COUNT)}`,
      rssi: null,
      serviceData: generateMutation(random, REMOTE_ID_FRAMES),
    });
  }

  clock.advanceTime(61_000);
  inputs.location.emitFix(buildLocationFix());
  inputs.udpListener.emitDatagram(NEARBY_AIRCRAFT);
  inputs.remoteIdScanner.emitAdvertisement(NEARBY_DRONE);
  monitor.reassessTraffic();
  const finalLevels = monitor.snapshot.getState().targets.map(({ alertLevel }) => alertLevel);

  return createResult(
    {
      frameCount,
      droppedGdl90FrameCount: monitor.receiverStatus.getState().droppedFrameCount,
      droppedRemoteIdFrameCount: monitor.scanStatus.getState().droppedFrameCount,
      invalidOutputCount,
    },
    {
      'no snapshot or callout may hold a number that is not finite': invalidOutputCount === 0,
      'the next valid frame of each protocol must raise a warning':
        finalLevels.join() === 'warning,warning',
    },
  );
}
