import { initialTransition, setup, transition } from 'xstate';

export const HEARTBEAT_TIMEOUT_MS = 5000;

type LinkState = 'waiting' | 'connected' | 'lost';

/** It has no `after`, since Android pauses timers in the background. */
const linkMachine = setup({
  types: { events: {} as { type: 'heartbeat' | 'timeout' } },
}).createMachine({
  id: 'receiverLink',
  initial: 'waiting',
  states: {
    waiting: { on: { heartbeat: 'connected' } },
    connected: { on: { timeout: 'lost' } },
    lost: { on: { heartbeat: 'connected' } },
  },
});

interface ReceiverLink {
  /** Records a datagram that held at least one valid frame. */
  receiveFrames: (senderAddress: string, hasHeartbeat: boolean, nowMs: number) => void;
  advanceTime: (nowMs: number) => void;
  getState: () => LinkState;
  getLastHeartbeatAtMs: () => number | null;
}

export function createReceiverLink(): ReceiverLink {
  let [snapshot] = initialTransition(linkMachine);
  let lastHeartbeatAtMs: number | null = null;
  let heartbeatSenderAddress: string | null = null;

  return {
    receiveFrames(senderAddress, hasHeartbeat, nowMs) {
      // Dynon sends no heartbeats, so any frame counts for a sender that has never sent one.
      if (hasHeartbeat) heartbeatSenderAddress = senderAddress;
      else if (senderAddress === heartbeatSenderAddress) return;

      lastHeartbeatAtMs = nowMs;
      if (snapshot.value !== 'connected') {
        [snapshot] = transition(linkMachine, snapshot, { type: 'heartbeat' });
      }
    },
    advanceTime(nowMs) {
      if (
        snapshot.value === 'connected' &&
        nowMs - (lastHeartbeatAtMs ?? nowMs) >= HEARTBEAT_TIMEOUT_MS
      ) {
        [snapshot] = transition(linkMachine, snapshot, { type: 'timeout' });
      }
    },
    getState: () => snapshot.value,
    getLastHeartbeatAtMs: () => lastHeartbeatAtMs,
  };
}
