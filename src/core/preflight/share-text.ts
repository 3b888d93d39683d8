import { format } from 'date-fns/format';

import { joinText } from '../descriptions/join-text';
import { formatCoordinate } from '../units/format-direction';
import { formatLength } from '../units/format-quantity';
import { STATUS_LABELS } from './finding';
import { formatFlightPeriod } from './flight-plan';
import type { PreflightResult } from './run-preflight';
import { DISCLAIMER_TEXT, UNCHECKED_ITEMS_TEXT, VERDICT_TITLES } from './verdict';

/** States dates and the UTC offset, because the text is read later and elsewhere. */
export function formatShareText({ input, verdict, findings, sourceAges }: PreflightResult): string {
  const { site, plan, weather, units, nowEpochMs } = input;
  const sections = [
    [`Preflight: ${VERDICT_TITLES[verdict.status]}`, verdict.message, verdict.note ?? null],
    [
      `Position: ${formatCoordinate(site.position)}`,
      `Flight: ${format(plan.startEpochMs, 'MMM d, yyyy')}, ${formatFlightPeriod(plan, plan.startEpochMs)}`,
      `Height: ${formatLength(plan.heightAglFt, units)} AGL`,
      `Checked: ${format(nowEpochMs, "MMM d, yyyy, h:mm a '(UTC'xxx')'")}`,
    ],
    findings.map(
      ({ status, title, subtitle }) => `[${STATUS_LABELS[status]}] ${title}: ${subtitle}`,
    ),
    [
      ...sourceAges.map(({ name, description }) => `${name}: ${description}`),
      weather && `Weather data from ${weather.attributions.map(({ name }) => name).join(', ')}`,
    ],
    [`Not checked: ${UNCHECKED_ITEMS_TEXT}`, DISCLAIMER_TEXT],
  ];
  return sections.map((lines) => joinText(lines, '\n')).join('\n\n');
}
