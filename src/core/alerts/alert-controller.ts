import type { Target } from '../traffic/target';
import type { TrackedTarget } from '../traffic/tracked-target';
import type { TargetAlertEvent } from './alert-event';
import { advanceAlertState } from './alert-machine';
import type { AlertSettings } from './alert-settings';

const MUTE_DURATION_MS = 600_000;
const CONVERGING_REPEAT_DELAY_MS = 120_000;
/** Remote ID transmits the Basic ID at least this often. */
const UAS_ID_INTERVAL_MS = 3000;

interface AlertController {
  /** Applies hysteresis and mute to a target that has just been assessed. */
  updateTarget: (tracked: TrackedTarget, settings: AlertSettings, nowMs: number) => void;
  /** Returns true when neither the target nor all targets are muted. */
  isAudible: (target: Target, nowMs: number) => boolean;
  /** Ends the sound of a removed target, and keeps its mute in case it returns. */
  releaseTarget: (tracked: TrackedTarget) => void;
  setTargetMuted: (tracked: TrackedTarget, isMuted: boolean, nowMs: number) => void;
  setAllMuted: (isMuted: boolean, nowMs: number) => void;
  removeExpiredMutes: (nowMs: number) => void;
  getAllMutedUntilMs: () => number | null;
  isWarningToneRequired: () => boolean;
}

/** Decides what the user hears. It never changes a displayed alert level. */
export function createAlertController(
  emitEvent: (event: TargetAlertEvent) => void,
): AlertController {
  const audibleWarnings = new Set<TrackedTarget>();
  /** The mute deadlines of removed targets, by UAS ID or else by key. */
  const retainedMutes = new Map<string, number>();
  let allMutedUntilMs: number | null = null;

  function isAudible({ mutedUntilMs }: Target, nowMs: number): boolean {
    return nowMs >= (mutedUntilMs ?? nowMs) && nowMs >= (allMutedUntilMs ?? nowMs);
  }

  function setMutedUntil(tracked: TrackedTarget, mutedUntilMs: number | null): void {
    tracked.draft.mutedUntilMs = mutedUntilMs;
    tracked.published = null;
  }

  function restoreMute(tracked: TrackedTarget): void {
    const muteId = getMuteId(tracked.draft);
    const mutedUntilMs = retainedMutes.get(muteId);
    if (mutedUntilMs === undefined) return;
    retainedMutes.delete(muteId);
    setMutedUntil(tracked, mutedUntilMs);
  }

  function updateSound(tracked: TrackedTarget, settings: AlertSettings, nowMs: number): void {
    const { draft, alertState: previousState } = tracked;
    const canSound = isAudible(draft, nowMs);
    const isWithinHalfRange =
      (tracked.warningDistanceNm ?? Infinity) <= settings.warningRangeNm / 2;
    tracked.alertState = advanceAlertState(
      previousState,
      draft.alertLevel,
      isWithinHalfRange,
      nowMs,
    );
    const { value } = tracked.alertState.snapshot;

    if (canSound && value === 'cautionSounded' && tracked.alertState !== previousState) {
      emitEvent({ type: 'caution', targetKey: draft.key });
    }

    if (!canSound || value !== 'warningSounding') {
      audibleWarnings.delete(tracked);
    } else if (!audibleWarnings.has(tracked)) {
      audibleWarnings.add(tracked);
      emitEvent({ type: 'warning', targetKey: draft.key });
    }

    if (draft.timeToWarningS !== null) {
      const isNew = nowMs - (tracked.lastConvergingAtMs ?? -Infinity) >= CONVERGING_REPEAT_DELAY_MS;
      if (canSound && isNew) emitEvent({ type: 'converging', targetKey: draft.key });
      tracked.lastConvergingAtMs = nowMs;
    }
  }

  return {
    updateTarget(tracked, settings, nowMs) {
      const { draft } = tracked;
      if (retainedMutes.size > 0) restoreMute(tracked);
      if (draft.mutedUntilMs !== null && nowMs >= draft.mutedUntilMs) setMutedUntil(tracked, null);

      const isIdle =
        draft.alertLevel === 'none' &&
        tracked.alertState.level === 'none' &&
        draft.timeToWarningS === null;
      if (!isIdle && !isAwaitingUasId(tracked, settings, nowMs)) {
        updateSound(tracked, settings, nowMs);
      }
    },
    isAudible,
    releaseTarget(tracked) {
      const { draft } = tracked;
      audibleWarnings.delete(tracked);
      if (draft.mutedUntilMs !== null) retainedMutes.set(getMuteId(draft), draft.mutedUntilMs);
    },
    setTargetMuted(tracked, isMuted, nowMs) {
      setMutedUntil(tracked, isMuted ? nowMs + MUTE_DURATION_MS : null);
    },
    setAllMuted(isMuted, nowMs) {
      allMutedUntilMs = isMuted ? nowMs + MUTE_DURATION_MS : null;
    },
    removeExpiredMutes(nowMs) {
      if (allMutedUntilMs !== null && nowMs >= allMutedUntilMs) allMutedUntilMs = null;
      for (const [muteId, mutedUntilMs] of retainedMutes) {
        if (nowMs >= mutedUntilMs) retainedMutes.delete(muteId);
      }
    },
    getAllMutedUntilMs: () => allMutedUntilMs,
    isWarningToneRequired: () => audibleWarnings.size > 0,
  };
}

function getMuteId({ source, uasId, key }: Target): string {
  return `${source}:${uasId ?? key}`;
}

/** A drone without an ID may turn out to be the user's own. */
function isAwaitingUasId(
  { draft, firstSeenAtMs }: TrackedTarget,
  settings: AlertSettings,
  nowMs: number,
): boolean {
  return (
    draft.source === 'remoteId' &&
    draft.uasId === null &&
    settings.ownDroneIds.length > 0 &&
    nowMs - firstSeenAtMs < UAS_ID_INTERVAL_MS
  );
}
