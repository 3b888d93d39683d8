import { createAlertController } from '../alerts/alert-controller';
import type { AlertEvent } from '../alerts/alert-event';
import type { AlertSettings } from '../alerts/alert-settings';
import { assessTarget } from '../alerts/assess-target';
import { createAssessmentContext } from '../alerts/assessment-context';
import { createContextCache } from '../alerts/context-cache';
import { isOwnDrone } from '../alerts/exemptions';
import { createOwnDroneWatch } from '../alerts/own-drone-watch';
import { createSourceWatch } from '../alerts/source-watch';
import type { Gdl90Message, PositionReport } from '../gdl90/messages';
import type { RemoteIdMessage } from '../remote-id/messages';
import type { LocationFix } from './location-fix';
import { mergeRemoteIdBroadcast, type RemoteIdBroadcast } from './merge-remote-id';
import {
  getReportAlias,
  hasIcaoAddress,
  isBearinglessReport,
  mergeBearinglessReport,
  mergeTrafficReport,
} from './merge-traffic-report';
import { createOwnshipTracker, type AltimeterObservation } from './ownship-tracker';
import {
  INITIAL_RECEIVER_STATE,
  isReceiverOwnship,
  reduceReceiverState,
  type ReceiverState,
} from './receiver-state';
import { shareUnchangedParts } from './share-snapshot';
import type { Target } from './target';
import { createTargetTable, MAX_TARGET_COUNT } from './target-table';
import { publishTarget, type TrackedTarget } from './tracked-target';
import type { Ownship, TrafficSnapshot } from './traffic-snapshot';
import { removeExpiredTrailPoints } from './trail';

export const ASSESSMENT_INTERVAL_MS = 1000;

const STALE_TIMEOUT_MS: Record<Target['source'], number> = { remoteId: 10_000, adsb: 15_000 };
const REMOVAL_TIMEOUT_MS = 60_000;
/** Between snapshots, a flood is evicted in batches of this size, with one sort each. */
const EVICTION_BATCH_SIZE = 100;

function hasPosition(message: RemoteIdMessage): boolean {
  return message.type === 'location' && message.position !== null;
}

/**
 * Tracks the ownship and the targets, and decides the alerts. A target is assessed when its report
 * arrives; the owner calls `assessAllTargets` each second and after each `set` method. Every
 * `nowMs` is monotonic time.
 */
export class TrafficEngine {
  private readonly ownshipTracker = createOwnshipTracker();
  private readonly contexts = createContextCache((nowMs) =>
    createAssessmentContext(this.settings, this.ownshipTracker, this.ownDrones, nowMs),
  );
  private readonly alerts;
  private readonly table;
  private readonly reportGpsHealth;
  private readonly reportOwnDrone;
  private receiver = INITIAL_RECEIVER_STATE;
  private ownAircraftAddresses: number[] = [];
  private ownDrones: Target[] = [];
  private snapshot: TrafficSnapshot | null = null;
  private hasEvictedTargets = false;
  private hadFix = false;

  constructor(
    private settings: AlertSettings,
    private readonly emitEvent: (event: AlertEvent) => void,
  ) {
    this.alerts = createAlertController(emitEvent);
    this.table = createTargetTable(this.alerts.releaseTarget);
    this.reportGpsHealth = createSourceWatch('gps', emitEvent);
    this.reportOwnDrone = createOwnDroneWatch(emitEvent);
    this.setSettings(settings);
  }

  setSettings(settings: AlertSettings): void {
    this.settings = settings;
    this.ownAircraftAddresses = settings.ownAircraftAddresses.map((icao) => parseInt(icao, 16));
    for (const address of this.ownAircraftAddresses) this.removeTarget(address);
  }

  setLocationPermitted(isPermitted: boolean): void {
    this.ownshipTracker.setLocationPermitted(isPermitted);
  }

  setAltimeterObservation(observation: AltimeterObservation): void {
    this.ownshipTracker.setAltimeterObservation(observation);
  }

  setTargetMuted(targetKey: string, isMuted: boolean, nowMs: number): void {
    const tracked = this.table.findTarget(targetKey);
    if (tracked) this.alerts.setTargetMuted(tracked, isMuted, nowMs);
  }

  setAllMuted(isMuted: boolean, nowMs: number): void {
    this.alerts.setAllMuted(isMuted, nowMs);
  }

  receiveLocationFix(fix: LocationFix, nowMs: number): void {
    this.ownshipTracker.receivePhoneFix(fix, nowMs);
    this.contexts.invalidate();
  }

  receivePressure(pressureHpa: number, nowMs: number): void {
    this.ownshipTracker.receivePressure(pressureHpa, nowMs);
    this.contexts.invalidate();
  }

  receiveGdl90Message(message: Gdl90Message, nowMs: number): void {
    if (message.type === 'traffic') this.receiveTrafficReport(message, nowMs);
    else this.updateReceiver(reduceReceiverState(this.receiver, message, nowMs), nowMs);
  }

  receiveRemoteIdBroadcast(broadcast: RemoteIdBroadcast, nowMs: number): void {
    const tracked = mergeRemoteIdBroadcast(this.table, broadcast, nowMs);
    this.assessReportedTarget(tracked, broadcast.messages.some(hasPosition), nowMs);
    if (tracked.draft.exemption === 'ownDrone') {
      if (!this.ownDrones.includes(tracked.draft)) this.ownDrones.push(tracked.draft);
      this.contexts.invalidate();
    }
  }

  /** Makes the receiver's targets stale, and forgets its properties, since another may replace it. */
  handleReceiverLoss(nowMs: number): void {
    this.updateReceiver(INITIAL_RECEIVER_STATE, nowMs);
    for (const tracked of this.table.getTargets()) {
      if (tracked.draft.source === 'adsb') this.markStale(tracked, nowMs);
    }
  }

  assessAllTargets(nowMs: number): void {
    this.alerts.removeExpiredMutes(nowMs);
    this.ageTargets(nowMs);
    this.ownDrones.forEach(this.reportOwnDrone);
    this.hadFix = this.ownshipTracker.getGpsState(nowMs) === 'available';
    this.reportGpsHealth(this.hadFix ? 'working' : 'failed');

    this.contexts.invalidate();
    const context = this.contexts.getContext(nowMs);
    // A recent report was assessed on arrival, and that result stands unless the context has changed.
    const assessedAfterMs = Math.max(
      nowMs - ASSESSMENT_INTERVAL_MS,
      this.contexts.getChangedAtMs(),
    );
    for (const tracked of this.table.getTargets()) {
      const { lastSeenAtMs, isStale, timeToWarningS } = tracked.draft;
      if (lastSeenAtMs <= assessedAfterMs || isStale || timeToWarningS !== null) {
        assessTarget(tracked, context, false);
      }
      this.alerts.updateTarget(tracked, this.settings, nowMs);
    }
  }

  /** Returns true when a fix has arrived that the last `assessAllTargets` lacked. */
  hasAcquiredFix(nowMs: number): boolean {
    return !this.hadFix && this.ownshipTracker.getGpsState(nowMs) === 'available';
  }

  isWarningToneRequired(): boolean {
    return this.alerts.isWarningToneRequired();
  }

  /** Returns null for a target that is muted or no longer tracked. */
  findAudibleTarget(targetKey: string, nowMs: number): Target | null {
    const tracked = this.table.findTarget(targetKey);
    return tracked && this.alerts.isAudible(tracked.draft, nowMs) ? publishTarget(tracked) : null;
  }

  getOwnship(nowMs: number): Ownship | null {
    return this.contexts.getContext(nowMs).ownshipState?.ownship ?? null;
  }

  createSnapshot(nowMs: number): TrafficSnapshot {
    this.enforceTargetLimit();
    const snapshot: TrafficSnapshot = {
      nowMs,
      gpsState: this.ownshipTracker.getGpsState(nowMs),
      ownship: this.getOwnship(nowMs),
      alertCenter: this.contexts.getContext(nowMs).center?.motion.position ?? null,
      targets: this.table.sortTargets().map(publishTarget),
      allMutedUntilMs: this.alerts.getAllMutedUntilMs(),
      isTargetLimitReached: this.hasEvictedTargets,
    };
    this.snapshot = this.snapshot ? shareUnchangedParts(this.snapshot, snapshot) : snapshot;
    return this.snapshot;
  }

  private receiveTrafficReport(sentReport: PositionReport, nowMs: number): void {
    const isSavedAddress =
      hasIcaoAddress(sentReport) && this.ownAircraftAddresses.includes(sentReport.address);
    if (isSavedAddress || isReceiverOwnship(this.receiver, sentReport)) {
      this.removeTarget(getReportAlias(sentReport));
      return;
    }

    // Stratux sends an unknown altitude as 0 ft.
    const isAltitudeUnknown =
      sentReport.pressureAltFt === 0 && sentReport.isAirborne && this.receiver.isStratux;
    const report = isAltitudeUnknown ? { ...sentReport, pressureAltFt: null } : sentReport;
    const tracked = isBearinglessReport(report)
      ? mergeBearinglessReport(this.table, report, this.getOwnship(nowMs)?.position ?? null, nowMs)
      : mergeTrafficReport(this.table, report, nowMs);
    this.assessReportedTarget(tracked, report.position !== null, nowMs);
  }

  private assessReportedTarget(
    tracked: TrackedTarget,
    isNewPosition: boolean,
    nowMs: number,
  ): void {
    assessTarget(tracked, this.contexts.getContext(nowMs), isNewPosition);
    this.alerts.updateTarget(tracked, this.settings, nowMs);
    if (this.table.getTargets().length >= MAX_TARGET_COUNT + EVICTION_BATCH_SIZE) {
      this.enforceTargetLimit();
    }
  }

  /** Applies the timeouts, and finds the user's drones among the targets that remain. */
  private ageTargets(nowMs: number): void {
    this.table.removeTargets(({ draft }) => nowMs - draft.lastSeenAtMs >= REMOVAL_TIMEOUT_MS);
    this.ownDrones = [];
    for (const tracked of this.table.getTargets()) {
      const { draft } = tracked;
      if (nowMs - draft.lastSeenAtMs >= STALE_TIMEOUT_MS[draft.source]) {
        this.markStale(tracked, nowMs);
      }
      if (draft.uasId !== null && isOwnDrone(draft, this.settings)) this.ownDrones.push(draft);
      removeExpiredTrailPoints(tracked, nowMs);
    }
  }

  private enforceTargetLimit(): void {
    const isStillFull =
      this.hasEvictedTargets && this.table.getTargets().length >= MAX_TARGET_COUNT;
    this.hasEvictedTargets = this.table.enforceTargetLimit() || isStillFull;
  }

  private removeTarget(alias: number): void {
    const removed = this.table.findTarget(alias);
    if (removed) this.table.removeTargets((tracked) => tracked === removed);
  }

  private markStale(tracked: TrackedTarget, nowMs: number): void {
    const { draft } = tracked;
    if (draft.isStale) return;
    draft.isStale = true;
    tracked.published = null;
    if (draft.alertLevel === 'warning' && this.alerts.isAudible(draft, nowMs)) {
      this.emitEvent({ type: 'warningStale', targetKey: draft.key });
    }
  }

  private updateReceiver(receiver: ReceiverState, nowMs: number): void {
    if (receiver === this.receiver) return;
    this.receiver = receiver;
    this.ownshipTracker.setReceiverState(receiver, nowMs);
    this.contexts.invalidate();
  }
}
