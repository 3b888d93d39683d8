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
import { publishTarget } from './publish-target';
import {
  INITIAL_RECEIVER_STATE,
  isReceiverOwnship,
  reduceReceiverState,
  type ReceiverState,
} from './receiver-state';
import { shareUnchangedParts } from './share-snapshot';
import type { Target } from './target';
import { createTargetTable, MAX_TARGET_COUNT } from './target-table';
import type { TrackedTarget } from './tracked-target';
import type { Ownship, TrafficSnapshot } from './traffic-snapshot';
import { removeExpiredTrailPoints } from './trail';

export const ASSESSMENT_INTERVAL_MS = 1000;

const STALE_TIMEOUT_MS: Record<Target['source'], number> = { remoteId: 10_000, adsb: 15_000 };
const REMOVAL_TIMEOUT_MS = 60_000;
/** Between snapshots, a flood is evicted in batches of this size, with one sort each. */
const EVICTION_BATCH_SIZE = 100;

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

  /**
   * Follows the last message of a datagram. A level that lasted only between two of its reports
   * never sounded, so it must not start the hysteresis.
   */
  completeDatagram(nowMs: number): void {
    this.alerts.updateSounds(this.settings, nowMs);
  }

  receiveRemoteIdBroadcast(broadcast: RemoteIdBroadcast, nowMs: number): void {
    const tracked = mergeRemoteIdBroadcast(this.table, broadcast, nowMs);
    this.assessReportedTarget(tracked, nowMs);
    this.alerts.updateSounds(this.settings, nowMs);
    if (tracked.draft.exemption === 'ownDrone') {
      if (!this.ownDrones.includes(tracked.draft)) this.ownDrones.push(tracked.draft);
      this.contexts.invalidate();
    }
  }

  /** Makes the receiver's targets stale, and forgets its properties, since another may replace it. */
  handleReceiverLoss(nowMs: number): void {
    // The user's aircraft is the same when the link returns, and its traffic report may come first.
    const { ownshipAddress } = this.receiver;
    this.updateReceiver({ ...INITIAL_RECEIVER_STATE, ownshipAddress }, nowMs);
    for (const tracked of this.table.getTargets()) {
      if (tracked.draft.source === 'adsb') this.markStale(tracked, nowMs);
    }
  }

  assessAllTargets(nowMs: number): void {
    this.alerts.removeExpiredMutes(nowMs);
    this.expireTargets(nowMs);
    this.ownDrones = this.findOwnDrones();
    this.ownDrones.forEach(this.reportOwnDrone);
    this.hadFix = this.ownshipTracker.getGpsState(nowMs) === 'available';
    this.reportGpsHealth(this.hadFix ? 'working' : 'failed');

    this.contexts.invalidate();
    const context = this.contexts.getContext(nowMs);
    // A recent report was assessed on arrival, and that result stands unless the context has changed.
    const contextChangedAtMs = this.contexts.getChangedAtMs();
    this.table.getTargets().forEach((tracked) => {
      const { lastSeenAtMs, isStale, timeToWarningS } = tracked.draft;
      const isAssessmentCurrent =
        lastSeenAtMs > contextChangedAtMs && nowMs - lastSeenAtMs <= ASSESSMENT_INTERVAL_MS;
      if (!isAssessmentCurrent || isStale || timeToWarningS !== null) {
        assessTarget(tracked, context, false);
      }
      this.alerts.updateTarget(tracked, nowMs);
    });
    this.alerts.updateSounds(this.settings, nowMs);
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
    if (!tracked || !this.alerts.isAudible(tracked.draft, nowMs)) return null;
    return publishTarget(tracked, this.contexts.getContext(nowMs).pressureOffsetFt);
  }

  getOwnship(nowMs: number): Ownship | null {
    return this.contexts.getContext(nowMs).ownshipState?.ownship ?? null;
  }

  createSnapshot(nowMs: number): TrafficSnapshot {
    this.enforceTargetLimit();
    const { center, pressureOffsetFt } = this.contexts.getContext(nowMs);
    const snapshot: TrafficSnapshot = {
      nowMs,
      gpsState: this.ownshipTracker.getGpsState(nowMs),
      ownship: this.getOwnship(nowMs),
      alertCenter: center?.motion.position ?? null,
      targets: this.table.sortTargets().map((tracked) => publishTarget(tracked, pressureOffsetFt)),
      allMutedUntilMs: this.alerts.getAllMutedUntilMs(),
      isTargetLimitReached: this.hasEvictedTargets,
    };
    this.snapshot = this.snapshot ? shareUnchangedParts(this.snapshot, snapshot) : snapshot;
    return this.snapshot;
  }

  private receiveTrafficReport(sentReport: PositionReport, nowMs: number): void {
    const isSavedAddress =
      this.ownAircraftAddresses.includes(sentReport.address) && hasIcaoAddress(sentReport);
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
    this.assessReportedTarget(tracked, nowMs);
  }

  private assessReportedTarget(tracked: TrackedTarget, nowMs: number): void {
    // Only a position refreshes a target that has one.
    const isNewPosition = tracked.draft.lastSeenAtMs === nowMs;
    assessTarget(tracked, this.contexts.getContext(nowMs), isNewPosition);
    this.alerts.updateTarget(tracked, nowMs);
    const isNewTarget = tracked.firstSeenAtMs === nowMs;
    if (isNewTarget && this.table.getTargets().length >= MAX_TARGET_COUNT + EVICTION_BATCH_SIZE) {
      this.enforceTargetLimit();
    }
  }

  private expireTargets(nowMs: number): void {
    const expiredTargets = new Set<TrackedTarget>();
    this.table.getTargets().forEach((tracked) => {
      const ageMs = nowMs - tracked.draft.lastSeenAtMs;
      if (ageMs <= ASSESSMENT_INTERVAL_MS) return;
      removeExpiredTrailPoints(tracked, nowMs);
      if (ageMs >= REMOVAL_TIMEOUT_MS) expiredTargets.add(tracked);
      else if (ageMs >= STALE_TIMEOUT_MS[tracked.draft.source]) this.markStale(tracked, nowMs);
    });
    this.table.removeTargets(expiredTargets);
  }

  private findOwnDrones(): Target[] {
    if (this.settings.ownDroneIds.length === 0) return [];
    return this.table
      .getTargets()
      .map(({ draft }) => draft)
      .filter((draft) => isOwnDrone(draft, this.settings));
  }

  private enforceTargetLimit(): void {
    const isStillFull =
      this.hasEvictedTargets && this.table.getTargets().length >= MAX_TARGET_COUNT;
    this.hasEvictedTargets = this.table.enforceTargetLimit() || isStillFull;
  }

  private removeTarget(alias: number): void {
    const removed = this.table.findTarget(alias);
    if (removed) this.table.removeTargets(new Set([removed]));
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
    if (receiver.ownshipAddress !== null) this.removeTarget(receiver.ownshipAddress);
    this.ownshipTracker.setReceiverState(receiver, nowMs);
    this.contexts.invalidate();
  }
}
