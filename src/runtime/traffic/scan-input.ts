import { createSourceWatch } from '../../core/alerts/source-watch';
import { decodeServiceData } from '../../core/remote-id/decode-service-data';
import type { RemoteIdAdvertisement, RemoteIdScanner } from '../../services/sensors';
import type { InputContext } from './input-context';
import { createMessageCounter } from './message-counter';
import { createSwitchedSubscription } from './switched-subscription';
import type { ScanStatus } from './traffic-monitor';

type ScanMode = 'enabled' | 'disabled' | 'denied';

interface ScanInput {
  setMode: (mode: ScanMode) => void;
  getStatus: (nowMs: number) => ScanStatus;
  stop: () => void;
}

/** Owns the Bluetooth scan, and feeds Remote ID messages to the engine. */
export function createScanInput(
  scanner: RemoteIdScanner,
  { clock, engine, emitEvent, advanceTime, reassessTraffic }: InputContext,
): ScanInput {
  const messageCounter = createMessageCounter(1, clock.getMonotonicMs());
  const reportHealth = createSourceWatch('bluetooth', emitEvent);
  let mode: ScanMode | null = null;
  let state: ScanStatus['state'] = 'starting';
  let lastMessageAtMs: number | null = null;
  let droppedFrameCount = 0;

  function handleAdvertisement({
    broadcasterAddress,
    rssi,
    serviceData,
  }: RemoteIdAdvertisement): void {
    const nowMs = clock.getMonotonicMs();
    const messages = decodeServiceData(serviceData);
    if (!messages) {
      droppedFrameCount += 1;
    } else if (messages.length > 0) {
      lastMessageAtMs = nowMs;
      messageCounter.addMessages(messages.length, nowMs);
      engine.receiveRemoteIdBroadcast({ broadcasterAddress, rssi, messages }, nowMs);
    }
    advanceTime(nowMs);
  }

  function setState(newState: ScanStatus['state']): void {
    if (newState === state) return;
    state = newState;
    if (state === 'disabled') reportHealth('idle');
    else if (state !== 'starting') reportHealth(state === 'scanning' ? 'working' : 'failed');
    reassessTraffic();
  }

  const scan = createSwitchedSubscription(
    'the Bluetooth scan',
    () => scanner.startScan({ onAdvertisement: handleAdvertisement, onStateChange: setState }),
    () => setState('failed'),
  );

  return {
    setMode(newMode) {
      if (newMode === mode) return;
      mode = newMode;
      scan.setEnabled(false);
      setState(mode === 'enabled' ? 'starting' : mode);
      scan.setEnabled(mode === 'enabled');
    },
    getStatus: (nowMs) => ({
      state,
      messagesPerSecond: messageCounter.getCounts(nowMs)[0] ?? 0,
      lastMessageAtMs,
      droppedFrameCount,
    }),
    stop: () => scan.setEnabled(false),
  };
}
