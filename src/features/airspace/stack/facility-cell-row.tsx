import type { FacilityMapProperties } from '@drone-airspace/contract';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';

import { formatLength } from '../../../core/units/format-quantity';
import { useUnits } from '../../../providers/use-runtime-state';
import { ListRow } from '../../../ui';

function formatAuthorization({ ceilingAglFt, isLaancEnabled }: FacilityMapProperties): string {
  if (!isLaancEnabled) return 'Request drone authorization through FAADroneZone';
  return ceilingAglFt === 0
    ? 'No automatic LAANC approval for drones'
    : 'LAANC can approve drones to this height';
}

export function FacilityCellRow({ cell }: { cell: FacilityMapProperties }) {
  return (
    <ListRow
      icon={Grid3x3}
      iconColor={cell.ceilingAglFt === 0 ? 'restriction' : 'airspaceBlue'}
      title={`Facility map: ${formatLength(cell.ceilingAglFt, useUnits())} AGL`}
      subtitle={formatAuthorization(cell)}
    />
  );
}
