import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

import {
  buildDroneBroadcast,
  buildLocationFix,
  buildTrafficReport,
  encodeDroneBroadcast,
  encodeHeartbeat,
  encodeTrafficReport,
  offsetFromCenter,
} from '../../dev/simulator/encoders';
import { createEmitter } from '../../dev/simulator/inputs/emitter';
import type { InputEvent } from '../../dev/simulator/inputs/input-event';
import { startSimulatedMonitor } from '../../dev/simulator/recording/simulated-monitor';
import { formatAddress } from '../../src/core/gdl90/messages';
import type { ConnectivityState } from '../../src/services/system';
import { createResult, type SimulationResult } from './simulation-result';

const ARRIVAL_INTERVAL_S = 4;
const CONCURRENT_TARGET_COUNT = 60;
const MUTE_INTERVAL_S = 60;
/** The receiver, Bluetooth and GPS all fail for the last seconds of each period. */
const OUTAGE = { periodS: 900, durationS: 20 };
const MAX_HEAP_GROWTH_PERCENT = 10;

/** Each target has a new address, and crosses the center at 120 kt. Every third is a drone. */
function generateTargetEvent(targetIndex: number, timeS: number): InputEvent {
  const timeMs = timeS * 1000;
  const trackDeg = (targetIndex * 47) % 360;
  const distanceNm = (timeS - targetIndex * ARRIVAL_INTERVAL_S) / 30 - 4;
  const motion = { position: offsetFromCenter(distanceNm, trackDeg), trackDeg, speedKt: 120 };
  const address = formatAddress(targetIndex + 1);
  if (targetIndex % 3 === 0) {
    const broadcast = buildDroneBroadcast({
      ...motion,
      broadcasterAddress: address,
      uasId: `SOAK${address}`,
    });
    return { timeMs, type: 'remoteId', advertisement: encodeDroneBroadcast(broadcast) };
  }
  const report = buildTrafficReport({
    ...motion,
    address,
    pressureAltFt: (targetIndex % 10) * 300,
  });
  return { timeMs, type: 'gdl90', datagram: encodeTrafficReport(report) };
}

function generateSecond(timeS: number): InputEvent[] {
  const timeMs = timeS * 1000;
  const newestIndex = Math.floor(timeS / ARRIVAL_INTERVAL_S);
  const length = Math.min(CONCURRENT_TARGET_COUNT, newestIndex + 1);
  return [
    { timeMs, type: 'location', fix: buildLocationFix() },
    { timeMs, type: 'barometer', pressureHpa: 1013.25 },
    { timeMs, type: 'gdl90', datagram: encodeHeartbeat() },
    ...Array.from({ length }, (_, index) => generateTargetEvent(newestIndex - index, timeS)),
  ];
}

function measureHeapKb(): number {
  setFlagsFromString('--expose-gc');
  runInNewContext('gc(); gc();');
  return Math.round(process.memoryUsage().heapUsed / 1024);
}

/** Compares the heap after the first and the last hour, then checks that nothing is left behind. */
export function simulateSoak(durationS = 8 * 3600): SimulationResult {
  const networkChanges = createEmitter<ConnectivityState>();
  const { monitor, clock, inputs, advanceTo, playEvent } = startSimulatedMonitor({
    services: { connectivity: { watchConnectivity: networkChanges.subscribe } },
  });

  const hourlyHeapsKb: number[] = [];
  for (let timeS = 1; timeS <= durationS; timeS += 1) {
    advanceTo(timeS * 1000);
    const isOutage = timeS % OUTAGE.periodS >= OUTAGE.periodS - OUTAGE.durationS;
    inputs.remoteIdScanner.setState(isOutage ? 'poweredOff' : 'scanning');
    if (!isOutage) generateSecond(timeS).forEach(playEvent);

    const [highestThreat] = monitor.snapshot.getState().targets;
    if (highestThreat && timeS % MUTE_INTERVAL_S === 0) {
      monitor.setTargetMuted(highestThreat.key, true);
    }
    if (timeS % 3600 === 0 || timeS === durationS) hourlyHeapsKb.push(measureHeapKb());
  }

  clock.advanceTime(60_000);
  const remainingTargetCount = monitor.snapshot.getState().targets.length;
  monitor.stop();
  const remainingSubscriptionCount = [
    inputs.location,
    inputs.barometer,
    inputs.compass,
    networkChanges,
  ].reduce(
    (count, source) => count + source.getListenerCount(),
    inputs.udpListener.getOpenPorts().length + Number(inputs.remoteIdScanner.isScanStarted()),
  );
  const remainingTimerCount = clock.getTimerCount();

  const firstHourHeapKb = hourlyHeapsKb.at(0) ?? NaN;
  const lastHourHeapKb = hourlyHeapsKb.at(-1) ?? NaN;
  return createResult(
    {
      durationS,
      firstHourHeapKb,
      lastHourHeapKb,
      remainingTargetCount,
      remainingSubscriptionCount,
      remainingTimerCount,
    },
    {
      [`the heap must grow by at most ${MAX_HEAP_GROWTH_PERCENT}%`]:
        lastHourHeapKb <= firstHourHeapKb * (1 + MAX_HEAP_GROWTH_PERCENT / 100),
      'no target, subscription or timer may remain':
        remainingTargetCount + remainingSubscriptionCount + remainingTimerCount === 0,
    },
  );
}
