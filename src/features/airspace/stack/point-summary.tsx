import { useWindowDimensions } from 'react-native';

import { formatVolumeName } from '../../../core/airspace/format-names';
import { comparePrecedence, type Volume } from '../../../core/airspace/volume';
import type { Coordinate } from '../../../core/geo/coordinate';
import { InlineMessage, RaisedCard, Text, useSheetCoverage, useTextScale } from '../../../ui';
import { PreflightButton } from '../../preflight/preflight-button';
import { DataIssueList } from '../status/data-issue-list';
import { FacilityCellRow } from './facility-cell-row';
import { StackDiagram, type StackDiagramProps } from './stack-diagram';

/** Typical heights at the default text size. */
const SHEET_HEADER_HEIGHT = 80;
const VOLUME_ROW_HEIGHT = 80;

/** Names what starts at the surface, when the bottom of the diagram is probably out of view. */
function SurfaceMessage({ volumes }: { volumes: readonly Volume[] }) {
  const { height } = useWindowDimensions();
  const sheetHeight = useSheetCoverage().bottom || height;
  const diagramHeight = volumes.length * VOLUME_ROW_HEIGHT * useTextScale();
  const names = volumes
    .filter(({ properties }) => properties.floor.reference === 'surface')
    .sort(comparePrecedence)
    .map(formatVolumeName);
  if (names.length === 0 || SHEET_HEADER_HEIGHT + diagramHeight <= sheetHeight) return null;
  return <InlineMessage kind="caution" message={`At the surface: ${names.join(', ')}`} />;
}

/** The first page of the airspace sheet. */
export function PointSummary({
  position,
  ...diagramProps
}: StackDiagramProps & { position: Coordinate }) {
  const { volumes, coverage, facilityCell } = diagramProps.report;
  const facilityCard = facilityCell && (
    <RaisedCard>
      <FacilityCellRow cell={facilityCell} />
    </RaisedCard>
  );

  // An empty result must not be read without the reasons to doubt it.
  if (volumes.length === 0) {
    return (
      <>
        {coverage.status !== 'none' && (
          <Text color="textSecondary">The data on this device lists no airspace at this spot.</Text>
        )}
        {facilityCard}
        <DataIssueList coverage={coverage} />
        <PreflightButton position={position} />
      </>
    );
  }
  return (
    <>
      <SurfaceMessage volumes={volumes} />
      <StackDiagram {...diagramProps} />
      {facilityCard}
      <PreflightButton position={position} />
      <DataIssueList coverage={coverage} />
    </>
  );
}
