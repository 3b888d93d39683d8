import CloudDownload from 'lucide-react-native/icons/cloud-download';

import { isAreaStale, type OfflineArea } from '../../core/offline/offline-area';
import { formatSize } from '../../core/units/format-size';
import { useRuntime } from '../../providers/app-context';
import { useLiveStore } from '../../providers/screen-visibility';
import { useEpochMs } from '../../providers/use-epoch-ms';
import { ListRow } from '../../ui';
import { openOfflineAreas } from './offline-routes';

function summarizeAreas(areas: readonly OfflineArea[], usedBytes: number, nowEpochMs: number) {
  if (areas.length === 0) return 'Maps and airspace without internet';
  const count = areas.length === 1 ? '1 area' : `${areas.length} areas`;
  if (areas.some(({ status }) => status === 'downloading')) return `${count} · downloading`;
  if (areas.some(({ status }) => status !== 'ready')) return `${count} · download incomplete`;
  if (areas.some((area) => isAreaStale(area, nowEpochMs))) return `${count} · update needed`;
  return `${count} · ${formatSize(usedBytes)}`;
}

export function OfflineSettingsRow() {
  const { offlineAreas } = useRuntime();
  const areas = useLiveStore(offlineAreas.list, (list) => list.areas);
  const usedBytes = useLiveStore(offlineAreas.usedBytes, (value) => value);
  return (
    <ListRow
      icon={CloudDownload}
      iconColor="success"
      title="Offline areas"
      subtitle={summarizeAreas(areas, usedBytes, useEpochMs())}
      onPress={openOfflineAreas}
    />
  );
}
