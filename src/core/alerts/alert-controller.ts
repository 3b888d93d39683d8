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
  /** Updates the mute of a target that has just been assessed, and queues it for `updateSounds`. */
  updateTarget: (tracked: TrackedTarget, nowMs: number) => void;
  /** Applies hysteresis and mute to the latest level of each queued target. */
  updateSounds: (settings: AlertSettings, nowMs: number) => void;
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
  const queuedTargets = new Set<TrackedTarget>();
  let removedMutedTargets: Target[] = [];
  let allMutedUntilMs: number | null = null;

  function isAudible({ mutedUntilMs }: Target, nowMs: number): boolean {
    return nowMs >= (mutedUntilMs ?? nowMs) && nowMs >= (allMutedUntilMs ?? nowMs);
  }

  function setMutedUntil(tracked: TrackedTarget, mutedUntilMs: number | null): void {
    tracked.draft.mutedUntilMs = mutedUntilMs;
    tracked.published = null;
  }

  function restoreMute(tracked: TrackedTarget): void {
    const { key, uasId } = tracked.draft;
    const removed = removedMutedTargets.find(
      (target) => target.key === key || (uasId !== null && target.uasId === uasId),
    );
    if (!removed) return;
    removedMutedTargets = removedMutedTargets.filter((target) => target !== removed);
    setMutedUntil(tracked, removed.mutedUntilMs);
  }

  function updateSound(tracked: TrackedTarget, nowMs: number): void {
    const { draft, alertState: previousState } = tracked;
    const canSound = isAudible(draft, nowMs);
    tracked.alertState = advanceAlertState(
      previousState,
      draft.alertLevel,
      tracked.levelEncounter?.isWithinHalfWarningRange ?? false,
      nowMs,
      audibleWarnings.has(tracked),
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
    updateTarget(tracked, nowMs) {
      const { draft } = tracked;
      if (removedMutedTargets.length > 0) restoreMute(tracked);
      if (draft.mutedUntilMs !== null && nowMs >= draft.mutedUntilMs) setMutedUntil(tracked, null);

      const canSoundChange =
        draft.alertLevel !== tracked.alertState.level ||
        draft.alertLevel === 'warning' ||
        draft.timeToWarningS !== null;
      if (canSoundChange) queuedTargets.add(tracked);
    },
    updateSounds(settings, nowMs) {
      if (queuedTargets.size === 0) return;
      for (const tracked of queuedTargets) {
        if (!isAwaitingUasId(tracked, settings, nowMs)) updateSound(tracked, nowMs);
      }
      queuedTargets.clear();
    },
    isAudible,
    releaseTarget(tracked) {
      const { draft } = tracked;
      audibleWarnings.delete(tracked);
      queuedTargets.delete(tracked);
      if (draft.mutedUntilMs !== null) removedMutedTargets.push(draft);
    },
    setTargetMuted(tracked, isMuted, nowMs) {
      setMutedUntil(tracked, isMuted ? nowMs + MUTE_DURATION_MS : null);
    },
    setAllMuted(isMuted, nowMs) {
      allMutedUntilMs = isMuted ? nowMs + MUTE_DURATION_MS : null;
    },
    removeExpiredMutes(nowMs) {
      if (allMutedUntilMs !== null && nowMs >= allMutedUntilMs) allMutedUntilMs = null;
      removedMutedTargets = removedMutedTargets.filter(
        ({ mutedUntilMs }) => nowMs < (mutedUntilMs ?? nowMs),
      );
    },
    getAllMutedUntilMs: () => allMutedUntilMs,
    isWarningToneRequired: () => audibleWarnings.size > 0,
  };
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
