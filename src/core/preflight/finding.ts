import type {
  AirportFeature,
  ObstructionFeature,
  TfrDocument,
  TfrFeature,
  WeatherAlert,
  WeatherSnapshot,
} from '@drone-airspace/contract';

import { formatVolumeName } from '../airspace/format-names';
import type { Volume } from '../airspace/volume';
import type { Units } from '../units/units';
import type { FlightPlan } from './flight-plan';
import type { SiteReport } from './site-report';

export interface PreflightInput {
  plan: FlightPlan;
  site: SiteReport;
  tfrDocument: TfrDocument | null;
  weather: WeatherSnapshot | null;
  windLimitKt: number;
  units: Units;
  nowEpochMs: number;
}

/** Most severe first. `unknown` means that data is missing, and `info` affects no verdict. */
const FINDING_STATUSES = [
  'restricted',
  'authorization',
  'unknown',
  'caution',
  'info',
  'clear',
] as const;
export type FindingStatus = (typeof FINDING_STATUSES)[number];

export const STATUS_LABELS: Record<FindingStatus, string> = {
  restricted: 'RESTRICTED',
  authorization: 'AUTHORIZATION',
  unknown: 'UNKNOWN',
  caution: 'CHECK',
  info: 'NOTE',
  clear: 'OK',
};

/** How a verdict's message refers to each topic. */
export const TOPIC_NAMES = {
  position: 'your position',
  airspace: 'airspace',
  adjacentAirspace: 'nearby airspace',
  airspaceFloor: 'the airspace floor',
  specialAirspace: 'special airspace',
  tfr: 'TFRs',
  notices: 'notices without a shape',
  stadium: 'stadium events',
  height: 'your height',
  airport: 'airport traffic',
  heliport: 'helicopter traffic',
  obstruction: 'obstructions',
  weather: 'weather',
  weatherAlert: 'weather alerts',
  precipitation: 'precipitation',
  wind: 'wind',
  visibility: 'visibility',
  clouds: 'clouds',
  daylight: 'darkness',
};
export type FindingTopic = keyof typeof TOPIC_NAMES;

/** The record that a finding is about. */
type FindingSource =
  | { type: 'volume'; volume: Volume }
  | { type: 'notices'; notices: TfrFeature[] }
  | { type: 'airport'; airport: AirportFeature }
  | { type: 'obstruction'; obstruction: ObstructionFeature }
  | { type: 'weatherAlert'; alert: WeatherAlert };

/** One reason for a verdict. */
export interface Finding {
  /** Unique within a result, and the same in the next result. */
  id: string;
  topic: FindingTopic;
  status: FindingStatus;
  title: string;
  subtitle: string;
  /** What it means for the flight. It is the verdict's message for the two most severe statuses. */
  explanation: string;
  /** A part of `explanation` to emphasize. */
  emphasis?: string;
  /** A limit of the data behind the finding. */
  note?: string;
  /** Values by label. A null value is not displayed. */
  facts?: Record<string, string | null>;
  source?: FindingSource;
}

/** The sectors of one airspace share a name, and so one finding. */
export function describeVolume(volume: Volume): Pick<Finding, 'id' | 'title' | 'source'> {
  const title = formatVolumeName(volume);
  return { id: `airspace:${title}`, title, source: { type: 'volume', volume } };
}

/** Sorts by status, then by original order, and keeps the first finding of each `id`. */
export function rankFindings(findings: readonly Finding[]): Finding[] {
  return FINDING_STATUSES.flatMap((status) =>
    findings.filter((finding) => finding.status === status),
  ).filter(({ id }, index, sorted) => sorted.findIndex((other) => other.id === id) === index);
}
