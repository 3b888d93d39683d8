import { boundingBoxSchema, type BoundingBox } from '@drone-airspace/contract';
import { format } from 'date-fns/format';
import { useLocalSearchParams } from 'expo-router';
import Layers from 'lucide-react-native/icons/layers';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { useMemo } from 'react';

import { ListRow, RaisedCard, Sheet } from '../../../ui';
import { OfflineSettingsRow } from '../../offline/offline-settings-row';
import { LoadingIndicator, NotFoundMessage } from '../details/sheet-states';
import { useRegionCoverage } from '../use-airspace-data';
import { DataIssueList } from './data-issue-list';

/** Explains the Map's airspace notice for the route's `bounds`. */
export function AirspaceDataSheet() {
  const params = useLocalSearchParams<{ bounds?: string }>();
  const bounds = useMemo(() => {
    const values: unknown = (params.bounds ?? '').split(',').map(Number);
    return boundingBoxSchema.isValidSync(values) ? values : undefined;
  }, [params.bounds]);
  return (
    <Sheet title="Airspace data" subtitle="For the area on the map">
      {bounds ? <RegionStatus bounds={bounds} /> : <NotFoundMessage />}
    </Sheet>
  );
}

function RegionStatus({ bounds }: { bounds: BoundingBox }) {
  const coverage = useRegionCoverage(bounds);
  if (coverage === null) return <LoadingIndicator />;
  const { status, cycle, isTooLarge, hasGaps } = coverage;
  return (
    <>
      {isTooLarge && (
        <RaisedCard>
          <ListRow
            icon={ZoomIn}
            title="Zoom in for airspace"
            subtitle="A view this wide shows only TFRs"
          />
        </RaisedCard>
      )}
      {status === 'current' && cycle && (
        <RaisedCard>
          <ListRow
            icon={Layers}
            title={`FAA cycle ${cycle.id}`}
            subtitle={`Current until ${format(cycle.effectiveTo, 'MMM d')}`}
          />
        </RaisedCard>
      )}
      <DataIssueList coverage={isTooLarge ? null : coverage} hasGaps={hasGaps} />
      <RaisedCard>
        <OfflineSettingsRow />
      </RaisedCard>
    </>
  );
}
