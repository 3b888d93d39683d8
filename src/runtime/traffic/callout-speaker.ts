import type { AlertEvent } from '../../core/alerts/alert-event';
import { CALLOUT_PRIORITY } from '../../core/alerts/callouts';
import type { Speech } from '../../services/outputs';
import type { Clock } from '../../services/system';
import { runIsolated } from './isolation';

/** A traffic callout that has waited this long is outdated. */
const MAX_WAIT_MS = 8000;
/** Recovers from a speech engine that never reports the end of an utterance. */
const SPEECH_TIMEOUT_MS = 10_000;
/** More callouts than this cannot start within `MAX_WAIT_MS`. */
const MAX_PENDING_COUNT = 8;

export interface Callout {
  event: AlertEvent;
  /** Orders callouts of equal priority. */
  distanceNm: number;
  createdAtMs: number;
}

interface Utterance {
  /** Null for the test callout, which any real callout interrupts. */
  event: AlertEvent | null;
  startedAtMs: number;
}

interface CalloutSpeaker {
  addCallouts: (callouts: readonly Callout[]) => void;
  speakNext: () => void;
  speakTestCallout: (text: string) => void;
  stopSpeakingIf: (shouldStop: (event: AlertEvent | null) => boolean) => void;
  stop: () => void;
}

export function compareUrgency(first: Callout, second: Callout): number {
  return (
    CALLOUT_PRIORITY[second.event.type] - CALLOUT_PRIORITY[first.event.type] ||
    first.distanceNm - second.distanceNm
  );
}

function getSubject(event: AlertEvent): string {
  return 'source' in event ? event.source : event.targetKey;
}

/**
 * Speaks the highest threat first. `formatEvent` runs at the moment of speaking, so the words are
 * current; it returns null for an event that no longer applies.
 */
export function createCalloutSpeaker(
  speech: Speech,
  clock: Clock,
  formatEvent: (event: AlertEvent) => string | null,
): CalloutSpeaker {
  let pendingCallouts: Callout[] = [];
  let currentUtterance: Utterance | null = null;

  function speakText(text: string, event: AlertEvent | null): void {
    const utterance = { event, startedAtMs: clock.getMonotonicMs() };
    currentUtterance = utterance;
    const handleEnd = () => {
      if (currentUtterance !== utterance) return;
      currentUtterance = null;
      speakNext();
    };
    if (!runIsolated('Speech', () => speech.speakText(text, handleEnd))) handleEnd();
  }

  function getBusyPriority(nowMs: number): number {
    if (!currentUtterance?.event || nowMs - currentUtterance.startedAtMs >= SPEECH_TIMEOUT_MS) {
      return 0;
    }
    return CALLOUT_PRIORITY[currentUtterance.event.type];
  }

  function speakNext(): void {
    for (let callout = pendingCallouts[0]; callout; callout = pendingCallouts[0]) {
      const { event, createdAtMs } = callout;
      const nowMs = clock.getMonotonicMs();
      if (CALLOUT_PRIORITY[event.type] <= getBusyPriority(nowMs)) return;
      pendingCallouts.shift();
      // The state of a source holds until its next event replaces it.
      const isOutdated = 'targetKey' in event && nowMs - createdAtMs > MAX_WAIT_MS;
      const text = isOutdated ? null : formatEvent(event);
      if (text !== null) speakText(text, event);
    }
  }

  function stopSpeakingIf(shouldStop: (event: AlertEvent | null) => boolean): void {
    if (!currentUtterance || !shouldStop(currentUtterance.event)) return;
    currentUtterance = null;
    runIsolated('Speech', () => speech.stopSpeaking());
  }

  return {
    addCallouts(callouts) {
      const latestBySubject = new Map(
        [...pendingCallouts, ...callouts].map((callout) => [getSubject(callout.event), callout]),
      );
      pendingCallouts = [...latestBySubject.values()]
        .sort(compareUrgency)
        .filter(({ event }, index) => index < MAX_PENDING_COUNT || 'source' in event);
    },
    speakNext,
    speakTestCallout(text) {
      if (getBusyPriority(clock.getMonotonicMs()) === 0) speakText(text, null);
    },
    stopSpeakingIf,
    stop() {
      pendingCallouts = [];
      stopSpeakingIf(() => true);
    },
  };
}
