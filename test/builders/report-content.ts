import {
  buildIdentity,
  buildSighting,
  buildTrack,
  buildTrackPoint,
} from '../../dev/fakes/history/history-builders';
import type { TrackPoint } from '../../src/core/history/track';
import { createSightingContent, type ReportContent } from '../../src/core/sightings/export-content';

/** The drone broadcasts `text` as its Self-ID, and the user has typed it as the note. */
export function buildReportContent(
  text = 'Roof survey',
  pointFields: Partial<TrackPoint> = {},
): ReportContent {
  const points = [0, 1].map((index) =>
    buildTrackPoint({
      elapsedMs: index * 1000,
      position: { lat: 37.495 + index / 1000, lon: -122.18 },
      ...pointFields,
    }),
  );
  const airspaceVisits = [
    { name: 'Sample Field Class D', type: 'classD' as const, durationMs: 1000 },
  ];
  const track = buildTrack(
    { identity: buildIdentity({ selfIdText: text }), airspaceVisits },
    points,
  );
  return createSightingContent(buildSighting({ note: text }, track), track);
}
