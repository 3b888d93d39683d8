import { createSourceWatch } from '../../core/alerts/source-watch';
import { createGdl90Decoder } from '../../core/gdl90/gdl90-decoder';
import { createReceiverLink, HEARTBEAT_TIMEOUT_MS } from '../../core/traffic/receiver-link';
import type { UdpListener } from '../../services/sensors';
import type { InputContext } from './input-context';
import { createMessageCounter } from './message-counter';
import { createSwitchedSubscription } from './switched-subscription';
import type { ReceiverStatus } from './traffic-monitor';

const REBIND_INTERVAL_MS = 10_000;
const MESSAGE_HISTORY_S = 60;

interface ReceiverInput {
  setPort: (port: number) => void;
  /** react-native-udp fails silently after a screen lock or a network change. */
  rebindIfDown: () => void;
  /** Returns true when the link state has changed since the last call. */
  superviseLink: (nowMs: number) => boolean;
  getStatus: (nowMs: number) => ReceiverStatus;
  stop: () => void;
}

/** Owns the UDP socket and the receiver link, and feeds GDL-90 messages to the engine. */
export function createReceiverInput(
  udpListener: UdpListener,
  { clock, engine, emitEvent, advanceTime, reassessTraffic }: InputContext,
): ReceiverInput {
  const decoder = createGdl90Decoder();
  const link = createReceiverLink();
  const messageCounter = createMessageCounter(MESSAGE_HISTORY_S, clock.getMonotonicMs());
  const reportHealth = createSourceWatch('receiver', emitEvent);
  let port = 0;
  let linkState = link.getState();
  let socketState: ReceiverStatus['socketState'] = 'binding';
  let deviceName: string | null = null;
  let droppedFrameCount = 0;
  let boundAtMs = clock.getMonotonicMs();
  let lastFrameAtMs = -Infinity;

  function handleDatagram(datagram: Uint8Array, senderAddress: string): void {
    const nowMs = clock.getMonotonicMs();
    const decoded = decoder.decodeDatagram(datagram, senderAddress);
    const { messages } = decoded;
    droppedFrameCount += decoded.droppedFrameCount;

    // Frames that follow a timeout can come from another receiver.
    if (messages.length > 0 && nowMs - lastFrameAtMs >= HEARTBEAT_TIMEOUT_MS) deviceName = null;

    let hasHeartbeat = false;
    messages.forEach((message) => {
      const { type } = message;
      if (type === 'heartbeat') hasHeartbeat = true;
      if (type === 'deviceId') deviceName = message.name || deviceName;
      if (type === 'stratuxHeartbeat') deviceName ??= 'Stratux';
      engine.receiveGdl90Message(message, nowMs);
    });
    engine.completeDatagram(nowMs);
    if (messages.length > 0) {
      lastFrameAtMs = nowMs;
      link.receiveFrames(senderAddress, hasHeartbeat, nowMs);
      messageCounter.addMessages(messages.length, nowMs);
    }
    if (link.getState() === linkState) advanceTime(nowMs);
    else reassessTraffic();
  }

  function handleSocketState(state: ReceiverStatus['socketState']): void {
    if (state === socketState) return;
    socketState = state;
    reassessTraffic();
  }

  const socket = createSwitchedSubscription(
    'the UDP socket',
    () => {
      boundAtMs = clock.getMonotonicMs();
      return udpListener.bindSocket(port, {
        onDatagram: handleDatagram,
        onStateChange: handleSocketState,
      });
    },
    () => handleSocketState('failed'),
  );

  // A socket that still delivers frames is working, even when the heartbeats have stopped.
  function rebindIfDown(): void {
    const isSilent = clock.getMonotonicMs() - lastFrameAtMs >= HEARTBEAT_TIMEOUT_MS;
    if (isSilent || socketState === 'failed') socket.restart();
  }

  return {
    setPort(newPort) {
      if (newPort === port) return;
      port = newPort;
      socketState = 'binding';
      socket.setEnabled(false);
      socket.setEnabled(true);
    },
    rebindIfDown,
    superviseLink(nowMs) {
      link.advanceTime(nowMs);
      const hasChanged = link.getState() !== linkState;
      if (hasChanged) {
        linkState = link.getState();
        reportHealth(linkState === 'connected' ? 'working' : 'failed');
        if (linkState === 'lost') engine.handleReceiverLoss(nowMs);
      }
      if (linkState !== 'connected' && nowMs - boundAtMs >= REBIND_INTERVAL_MS) rebindIfDown();
      return hasChanged;
    },
    getStatus: (nowMs) => ({
      linkState,
      socketState,
      deviceName,
      lastHeartbeatAtMs: link.getLastHeartbeatAtMs(),
      messageCounts: messageCounter.getCounts(nowMs),
      droppedFrameCount,
    }),
    stop: () => socket.setEnabled(false),
  };
}
