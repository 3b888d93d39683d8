import { MIN_TILE_ZOOM } from '@drone-airspace/contract';

import { preventLineBreaks } from '../../../core/descriptions/join-text';
import { MAX_AREA_SIDE_KM } from '../../../core/offline/area-selection';
import { RESERVED_BYTES } from '../../../core/offline/download-size';
import type { CoverageLevel } from '../../../core/offline/offline-area';
import { formatSize } from '../../../core/units/format-size';
import type { AirspaceFailure } from '../../../runtime/airspace/airspace-failure';

/** An `error` prevents the download. */
export interface DownloadNotice {
  kind: 'info' | 'caution' | 'error';
  message: string;
}

interface DownloadConditions {
  isTooLarge: boolean;
  hasFreeSpace: boolean;
  isOnline: boolean;
  serverFailure: AirspaceFailure | null;
  /** Null while unknown. */
  airspaceCoverage: CoverageLevel | null;
  isTopoMissing: boolean;
  minZoom: number;
}

function findError(conditions: DownloadConditions): string | null {
  const { isTooLarge, hasFreeSpace, serverFailure, airspaceCoverage, isTopoMissing } = conditions;
  if (serverFailure === 'notConfigured') return 'This build has no server to download from.';
  if (isTooLarge) {
    const maxSizeText = preventLineBreaks(`${MAX_AREA_SIDE_KM} × ${MAX_AREA_SIDE_KM} km`);
    return `Zoom in. The limit is ${maxSizeText}.`;
  }
  if (airspaceCoverage === 'none' && isTopoMissing) {
    return 'No topo map or airspace data here. Move the map to another place.';
  }
  if (hasFreeSpace) return null;
  return `Not enough space: ${formatSize(RESERVED_BYTES)} must stay free. Free up storage.`;
}

function findCaution(conditions: DownloadConditions): string | null {
  const { isOnline, serverFailure, airspaceCoverage, isTopoMissing } = conditions;
  if (!isOnline) return 'You are offline. The download starts when you reconnect.';
  if (serverFailure !== null) return 'The server can’t be reached. The download waits for it.';
  if (airspaceCoverage === 'none') return 'No airspace data here. You get only the topo map.';
  if (airspaceCoverage === 'partial') {
    return isTopoMissing
      ? 'Airspace data and the topo map are both incomplete for this area.'
      : 'Airspace data is incomplete for this area.';
  }
  return isTopoMissing ? 'No topo map at the center of this area. Airspace is included.' : null;
}

/** Returns the most important thing to know before the download starts. */
export function selectDownloadNotice(conditions: DownloadConditions): DownloadNotice {
  const error = findError(conditions);
  if (error !== null) return { kind: 'error', message: error };
  const caution = findCaution(conditions);
  if (caution !== null) return { kind: 'caution', message: caution };
  const message =
    conditions.minZoom > MIN_TILE_ZOOM
      ? `Zoomed out past level ${conditions.minZoom}, the map shows only a grid.`
      : 'Topo map, airspace and obstructions. TFR updates still need internet.';
  return { kind: 'info', message };
}
