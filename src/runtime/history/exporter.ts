import type { ExportContent, ReportContent } from '../../core/sightings/export-content';
import { generateCsvChunks } from '../../core/sightings/export-csv';
import { generateKmlChunks } from '../../core/sightings/export-kml';
import { renderReport } from '../../core/sightings/report/render-report';
import { iterateInTimeSlices, type SliceClock } from '../../services/time-slices';
import { querySurroundings } from './airspace-lookups';
import type { HistoryDependencies } from './history-dependencies';

/** Each `name` is a file name without its extension. */
export interface Exporter {
  shareReport: (content: ReportContent, name: string) => Promise<void>;
  shareCsv: (content: ExportContent, name: string) => Promise<void>;
  shareKml: (content: ExportContent, name: string) => Promise<void>;
}

async function joinChunks(chunks: Iterable<string>, clock: SliceClock): Promise<string> {
  const parts: string[] = [];
  await iterateInTimeSlices(chunks, clock, (chunk) => parts.push(chunk));
  return parts.join('');
}

export function createExporter({ services, settings, airspace }: HistoryDependencies): Exporter {
  const { sharing, clock } = services;
  const getUnits = () => settings.state.getState().units;
  return {
    async shareReport(content, name) {
      const surroundings = await querySurroundings(airspace, content);
      const html = renderReport({ ...content, surroundings }, getUnits(), clock.getEpochMs());
      await sharing.sharePdf({ name: `${name}.pdf`, html });
    },
    shareCsv: async (content, name) =>
      sharing.shareFile({
        name: `${name}.csv`,
        mimeType: 'text/csv',
        content: await joinChunks(generateCsvChunks(content), clock),
      }),
    shareKml: async (content, name) =>
      sharing.shareFile({
        name: `${name}.kml`,
        mimeType: 'application/vnd.google-earth.kml+xml',
        content: await joinChunks(generateKmlChunks(content, getUnits()), clock),
      }),
  };
}
