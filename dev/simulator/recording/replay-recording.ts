import type { Target } from '../../../src/core/traffic/target';
import type { RecordingEvent } from './parse-recording';
import { startSimulatedMonitor } from './simulated-monitor';

function summarizeTarget(target: Target) {
  return {
    kind: target.kind,
    icao: target.icao,
    uasId: target.uasId,
    alertLevel: target.alertLevel,
    isStale: target.isStale,
    distanceNm: target.separation?.distanceNm ?? null,
    relativeAltFt: target.separation?.relativeAltFt ?? null,
    timeToWarningS: target.timeToWarningS,
  };
}

/** Yields the state after each second of `events`, until none is left. Speech takes no time. */
export function* replayRecording(events: readonly RecordingEvent[]) {
  const callouts: string[] = [];
  let cautionToneCount = 0;
  let isWarningToneActive = false;
  const { monitor, advanceTo, playEvent } = startSimulatedMonitor({
    services: {
      audio: {
        playTone(_toneSet, tone) {
          if (tone === 'caution') cautionToneCount += 1;
        },
        startWarningTone() {
          isWarningToneActive = true;
        },
        stopWarningTone() {
          isWarningToneActive = false;
        },
      },
      speech: {
        speakText(text, onEnd) {
          callouts.push(text);
          onEnd();
        },
        stopSpeaking: () => undefined,
      },
    },
  });

  function summarizeSecond(timeMs: number) {
    advanceTo(timeMs);
    monitor.reassessTraffic();
    const receiverStatus = monitor.receiverStatus.getState();
    return {
      timeMs,
      receiverState: receiverStatus.linkState,
      droppedFrameCount:
        receiverStatus.droppedFrameCount + monitor.scanStatus.getState().droppedFrameCount,
      cautionToneCount,
      isWarningToneActive,
      callouts: callouts.splice(0),
      targets: monitor.snapshot.getState().targets.map(summarizeTarget),
    };
  }

  let secondEndMs = 1000;
  for (const event of events) {
    for (; secondEndMs < event.timeMs; secondEndMs += 1000) yield summarizeSecond(secondEndMs);
    playEvent(event);
  }
  if (events.length > 0) yield summarizeSecond(secondEndMs);
  monitor.stop();
}
