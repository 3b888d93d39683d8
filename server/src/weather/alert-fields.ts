import { WEATHER_ALERT_SEVERITIES, type WeatherAlert } from '@drone-airspace/contract';

export function parseAlertSeverity(severity?: string | null): WeatherAlert['severity'] {
  return WEATHER_ALERT_SEVERITIES.find((name) => name === severity?.toLowerCase()) ?? 'unknown';
}

/** Joins the lines of text that is wrapped to a fixed width. Paragraphs and list items remain. */
export function unwrapAlertText(text?: string | null): string | null {
  return text ? text.trim().replace(/(?<!\n)\n(?![\n*-])/g, ' ') : null;
}
