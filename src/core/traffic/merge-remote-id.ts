import { ALERT_LEVEL_RANK } from '../alerts/alert-level';
import {
  ID_TYPE,
  OPERATIONAL_STATUS,
  type BasicIdMessage,
  type LocationMessage,
  type RemoteIdMessage,
} from '../remote-id/messages';
import { KT_PER_METER_PER_SECOND, METERS_PER_FOOT } from '../units/conversions';
import type { Emergency, Operator, Target, TargetCategory } from './target';
import { getUasIdAlias, type TargetTable } from './target-table';
import { createTrackedTarget, type TrackedTarget } from './tracked-target';
import { extendTrail } from './trail';

const CATEGORIES_BY_UA_TYPE: Partial<Record<number, TargetCategory>> = {
  1: 'fixedWingDrone',
  2: 'multirotor',
  4: 'vtolDrone',
  6: 'glider',
  8: 'lighterThanAir',
  9: 'lighterThanAir',
  10: 'lighterThanAir',
  12: 'rocket',
  14: 'obstacle',
};

const EMERGENCIES_BY_STATUS: Partial<Record<number, Emergency>> = {
  [OPERATIONAL_STATUS.emergency]: 'general',
  [OPERATIONAL_STATUS.systemFailure]: 'remoteIdFailure',
};

const OPERATOR_POSITION_TYPES: readonly Operator['positionType'][] = ['takeoff', 'live', 'fixed'];

/** Some transmitters send this text for an operator ID that was never set. */
const PLACEHOLDER_OPERATOR_ID = 'NULL';

/** The messages of one advertisement. */
export interface RemoteIdBroadcast {
  broadcasterAddress: string;
  rssi: number | null;
  messages: readonly RemoteIdMessage[];
}

function convertToFeet(lengthM: number | null): number | null {
  return lengthM === null ? null : lengthM / METERS_PER_FOOT;
}

/** Prefers the serial number, then the other declared ID types in order. */
function selectUasIds({ draft, uasIds }: TrackedTarget): void {
  const orderedIds = [...uasIds.slice(ID_TYPE.serialNumber), uasIds[ID_TYPE.none]];
  draft.uasId = orderedIds.find((id) => id !== undefined) ?? null;
  draft.secondaryUasId = orderedIds.find((id) => id !== undefined && id !== draft.uasId) ?? null;
}

function applyBasicId(tracked: TrackedTarget, { idType, uaType, uasId }: BasicIdMessage): void {
  if (uaType !== 0) tracked.draft.category = CATEGORIES_BY_UA_TYPE[uaType] ?? 'unknown';
  if (uasId === null || tracked.uasIds[idType] === uasId) return;
  tracked.uasIds[idType] = uasId;
  selectUasIds(tracked);
}

function applyLocation(tracked: TrackedTarget, message: LocationMessage, nowMs: number): void {
  const { draft } = tracked;
  const { position, speedMps, verticalSpeedMps, heightM } = message;
  draft.emergency = EMERGENCIES_BY_STATUS[message.operationalStatus] ?? null;
  // A message without a position does not refresh an old position.
  if (!position && draft.position) return;

  if (position) extendTrail(tracked, position, nowMs);
  draft.position = position;
  draft.pressureAltFt = convertToFeet(message.pressureAltM);
  draft.altGeoFt = convertToFeet(message.altGeoM);
  draft.height =
    heightM === null
      ? null
      : { valueFt: heightM / METERS_PER_FOOT, reference: message.heightReference };
  draft.speedKt = speedMps === null ? null : speedMps * KT_PER_METER_PER_SECOND;
  draft.trackDeg = message.trackDeg;
  draft.verticalRateFpm =
    verticalSpeedMps === null ? null : (verticalSpeedMps * 60) / METERS_PER_FOOT;
  draft.isOnGround = message.operationalStatus === OPERATIONAL_STATUS.ground;
  draft.lastSeenAtMs = nowMs;
  draft.isStale = false;
}

/** An empty value never replaces a known one. */
function applyMessage(tracked: TrackedTarget, message: RemoteIdMessage, nowMs: number): void {
  const { draft } = tracked;
  switch (message.type) {
    case 'location':
      applyLocation(tracked, message, nowMs);
      break;
    case 'basicId':
      applyBasicId(tracked, message);
      break;
    case 'selfId':
      draft.selfIdText = message.text ?? draft.selfIdText;
      break;
    case 'system':
      if (message.operatorPosition) {
        const positionType = OPERATOR_POSITION_TYPES[message.operatorLocationType] ?? 'unknown';
        draft.operator = { position: message.operatorPosition, positionType };
      }
      break;
    case 'operatorId':
      if (message.operatorId !== PLACEHOLDER_OPERATOR_ID) {
        draft.operatorId = message.operatorId ?? draft.operatorId;
      }
      break;
  }
}

/** `original` keeps its key and trail, and takes the newer data and the alerts of `duplicate`. */
function mergeDuplicate(
  table: TargetTable,
  original: TrackedTarget,
  duplicate: TrackedTarget,
): void {
  const older = { ...original.draft };
  const newer = duplicate.draft;
  if (newer.position && (!older.position || newer.lastSeenAtMs >= older.lastSeenAtMs)) {
    extendTrail(original, newer.position, newer.lastSeenAtMs);
    Object.assign(original.draft, newer, { key: older.key, trail: original.draft.trail });
  }
  const identity: Partial<Target> = {
    category: newer.category === 'unknown' ? older.category : newer.category,
    operator: newer.operator ?? older.operator,
    operatorId: newer.operatorId ?? older.operatorId,
    selfIdText: newer.selfIdText ?? older.selfIdText,
    mutedUntilMs: newer.mutedUntilMs ?? older.mutedUntilMs,
  };
  Object.assign(original.draft, identity);
  Object.assign(original.uasIds, duplicate.uasIds);
  selectUasIds(original);

  if (ALERT_LEVEL_RANK[duplicate.alertState.level] > ALERT_LEVEL_RANK[original.alertState.level]) {
    original.alertState = duplicate.alertState;
  }
  original.lastConvergingAtMs = duplicate.lastConvergingAtMs ?? original.lastConvergingAtMs;

  newer.mutedUntilMs = null;
  table.removeTargets(new Set([duplicate]));
  for (const alias of duplicate.aliases) table.addAlias(original, alias);
}

/** Returns the target that already has the UAS ID of `tracked`, merged with it, or `tracked`. */
function joinByUasId(table: TargetTable, tracked: TrackedTarget, uasId: string): TrackedTarget {
  const original = table.findTarget(getUasIdAlias(uasId));
  // An operator's drones can share a registration, so only the preferred ID joins two addresses.
  if (original && original !== tracked && original.draft.uasId === uasId) {
    mergeDuplicate(table, original, tracked);
    return original;
  }
  table.addAlias(tracked, getUasIdAlias(uasId));
  return tracked;
}

/** Merges by broadcaster address, then by UAS ID. */
export function mergeRemoteIdBroadcast(
  table: TargetTable,
  { broadcasterAddress, rssi, messages }: RemoteIdBroadcast,
  nowMs: number,
): TrackedTarget {
  let tracked =
    table.findTarget(broadcasterAddress) ??
    table.addTarget(
      createTrackedTarget(`drone-${broadcasterAddress.replace(/\W/g, '-')}`, 'remoteId', nowMs),
      broadcasterAddress,
    );

  const previousUasId = tracked.draft.uasId;
  messages.forEach((message) => applyMessage(tracked, message, nowMs));
  const { uasId } = tracked.draft;
  if (uasId !== null && uasId !== previousUasId) tracked = joinByUasId(table, tracked, uasId);

  const { draft } = tracked;
  draft.rssi = rssi;
  if (!draft.position) {
    draft.lastSeenAtMs = nowMs;
    draft.isStale = false;
  }
  tracked.published = null;
  return tracked;
}
