import type { ExportContent, ReportContent } from '../../core/sightings/export-content';
import { serializeCsv } from '../../core/sightings/export-csv';
import { serializeKml } from '../../core/sightings/export-kml';
import { renderReport } from '../../core/sightings/report/render-report';
import type { HistoryDependencies } from './history-dependencies';
import { querySurroundings } from './query-surroundings';

/** Each `name` is a file name without its extension. */
export interface Exporter {
  shareReport: (content: ReportContent, name: string) => Promise<void>;
  shareCsv: (content: ExportContent, name: string) => Promise<void>;
  shareKml: (content: ExportContent, name: string) => Promise<void>;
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
    shareCsv: (content, name) =>
      sharing.shareFile({
        name: `${name}.csv`,
        mimeType: 'text/csv',
        content: serializeCsv(content),
      }),
    shareKml: (content, name) =>
      sharing.shareFile({
        name: `${name}.kml`,
        mimeType: 'application/vnd.google-earth.kml+xml',
        content: serializeKml(content, getUnits()),
      }),
  };
}
