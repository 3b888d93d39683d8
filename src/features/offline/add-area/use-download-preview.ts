import { computeAirspaceCoverage } from '../../../core/offline/area-coverage';
import { estimateAreaBytes, hasFreeSpace } from '../../../core/offline/download-size';
import type { AreaExtent } from '../../../core/offline/offline-area';
import { useDeviceState } from '../../../providers/use-runtime-state';
import { useFreeBytes } from '../use-free-bytes';
import { selectDownloadNotice } from './download-notice';
import { useCatalog, useIsTopoMissing } from './use-server-coverage';

/** What the download of `extent` would take and deliver. */
export function useDownloadPreview(extent: AreaExtent, isTooLarge: boolean) {
  const { catalog, failure } = useCatalog();
  const freeBytes = useFreeBytes();
  // An extent past the limit can have millions of packages.
  const sizeBytes = isTooLarge ? null : estimateAreaBytes(extent, catalog);
  const notice = selectDownloadNotice({
    isTooLarge,
    hasFreeSpace: freeBytes === null || hasFreeSpace(freeBytes, sizeBytes ?? 0),
    isOnline: useDeviceState((state) => state.isInternetReachable),
    serverFailure: failure,
    airspaceCoverage: catalog && computeAirspaceCoverage(catalog, extent.bbox),
    isTopoMissing: useIsTopoMissing(extent),
    minZoom: extent.minZoom,
  });
  return { sizeBytes, freeBytes, notice };
}
