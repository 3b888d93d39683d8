import { useMemo, useState } from 'react';

import { createPointReport } from '../../core/airspace/airspace-queries';
import { formatVolumeName, VOLUME_TYPE_NAMES } from '../../core/airspace/format-names';
import { getVolumeId, getVolumeType, isClassAirspace } from '../../core/airspace/volume';
import type { Coordinate } from '../../core/geo/coordinate';
import { usePositionParams } from '../../map/position-route';
import { Sheet } from '../../ui';
import { LoadingIndicator, NotFoundSheet } from './details/sheet-states';
import { VolumeDetails } from './details/volume-details';
import { usePublishSelection } from './selection-store';
import { PointSummary } from './stack/point-summary';
import { CoverageBadge } from './status/coverage-badge';
import { DataIssueList } from './status/data-issue-list';
import { usePointData } from './use-airspace-data';
import { useRelativePosition } from './use-relative-position';

/** Lists every airspace at the route's position, whichever layers are visible. */
export function AirspaceSheet() {
  const position = usePositionParams();
  return position ? <PointSheet position={position} /> : <NotFoundSheet title="Airspace" />;
}

interface VolumeChoice {
  /** A choice applies only to the position at which it was made. */
  position: Coordinate;
  volumeId: string;
  isExpanded: boolean;
}

function PointSheet({ position }: { position: Coordinate }) {
  const data = usePointData(position);
  const report = useMemo(() => data && createPointReport(data, position), [data, position]);
  const relativePosition = useRelativePosition(position);
  const [lastChoice, setChoice] = useState<VolumeChoice | null>(null);

  const choice = lastChoice?.position === position ? lastChoice : null;
  const chosenVolume = report?.volumes.find(({ id }) => id === choice?.volumeId);
  const selectedVolume = chosenVolume ?? report?.volumes[0];
  usePublishSelection(position, selectedVolume ? getVolumeId(selectedVolume) : null);

  const badge = report && <CoverageBadge coverage={report.coverage} />;
  if (chosenVolume && choice?.isExpanded) {
    const type = getVolumeType(chosenVolume);
    return (
      <Sheet
        title={formatVolumeName(chosenVolume)}
        subtitle={isClassAirspace(chosenVolume) ? 'Controlled airspace' : VOLUME_TYPE_NAMES[type]}
        badge={type !== 'tfr' && badge}
        onBack={() => setChoice({ ...choice, isExpanded: false })}
      >
        <VolumeDetails feature={chosenVolume} />
        {type !== 'tfr' && <DataIssueList coverage={report?.coverage ?? null} />}
      </Sheet>
    );
  }

  const cycle = report?.coverage.cycle;
  return (
    <Sheet
      title="Airspace here"
      subtitle={cycle ? `${relativePosition} · cycle ${cycle.id}` : relativePosition}
      badge={badge}
    >
      {report ? (
        <PointSummary
          position={position}
          report={report}
          selectedVolume={selectedVolume}
          onSelectVolume={({ id }) => setChoice({ position, volumeId: id, isExpanded: true })}
        />
      ) : (
        <LoadingIndicator />
      )}
    </Sheet>
  );
}
