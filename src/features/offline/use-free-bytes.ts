import { useEffect, useState } from 'react';

import { useRuntime, useServices } from '../../providers/app-context';
import { useIsScreenVisible, useLiveStore } from '../../providers/screen-visibility';

/**
 * Returns null while unknown. Reads again after a download, a `storageFull` failure, a deletion or
 * a return to the app.
 */
export function useFreeBytes(): number | null {
  const { files } = useServices();
  const { offlineAreas } = useRuntime();
  const usedBytes = useLiveStore(offlineAreas.usedBytes, (value) => value);
  const isStorageFull = useLiveStore(offlineAreas.list, ({ areas }) =>
    areas.some(({ failure }) => failure === 'storageFull'),
  );
  const isScreenVisible = useIsScreenVisible();
  const [freeBytes, setFreeBytes] = useState<number | null>(null);
  useEffect(() => {
    files.getFreeBytes().then(setFreeBytes, () => setFreeBytes(null));
  }, [files, usedBytes, isStorageFull, isScreenVisible]);
  return freeBytes;
}
