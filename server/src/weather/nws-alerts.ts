import type { WeatherAlert, WeatherPosition } from '@drone-airspace/contract';
import { array, date, object, string } from 'yup';

import { UpstreamError } from '../upstream/upstream-client';
import { parseAlertSeverity, unwrapAlertText } from './alert-fields';

const messageSchema = object({
  id: string().required(),
  event: string().required(),
  status: string().required(),
  messageType: string().required(),
  references: array(object({ identifier: string() })).nullable(),
  severity: string().nullable(),
  onset: date().nullable(),
  expires: date().nullable(),
  ends: date().nullable(),
  description: string().nullable(),
  instruction: string().nullable(),
  areaDesc: string().nullable(),
  senderName: string().nullable(),
});
const responseSchema = object({
  features: array(object({ properties: messageSchema })).required(),
}).required();

export function buildNwsAlertsUrl(baseUrl: string, { lat, lon }: WeatherPosition): string {
  return `${baseUrl}/alerts/active?point=${lat},${lon}&status=actual`;
}

export function isOutsideNwsCoverage(error: unknown): boolean {
  return (
    error instanceof UpstreamError &&
    error.statusCode === 400 &&
    error.getResponseText().includes('out of bounds')
  );
}

export function parseNwsAlerts(body: unknown): WeatherAlert[] {
  const messages = responseSchema
    .validateSync(body)
    .features.map(({ properties }) => properties)
    .filter(({ status }) => status === 'Actual');
  const replacedIds = new Set(
    messages.flatMap(({ references }) => references ?? []).map(({ identifier }) => identifier),
  );
  return messages
    .filter(({ id, messageType }) => messageType !== 'Cancel' && !replacedIds.has(id))
    .map((message) => ({
      id: message.id,
      title: message.event,
      severity: parseAlertSeverity(message.severity),
      onset: message.onset?.toISOString() ?? null,
      // `expires` ends only the message. The hazard can outlast it by many hours.
      expires: (message.ends ?? message.expires)?.toISOString() ?? null,
      description: unwrapAlertText(message.description),
      instruction: unwrapAlertText(message.instruction),
      area: message.areaDesc ?? null,
      sender: message.senderName ?? null,
    }));
}
