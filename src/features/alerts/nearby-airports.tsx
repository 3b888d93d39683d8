import type { AirportFeature } from '@drone-airspace/contract';
import { useMemo } from 'react';

import { createNearbyReport, type NearbyReport } from '../../core/airspace/airspace-queries';
import { computeRadiusBounds, toCoordinate } from '../../core/airspace/feature-geometry';
import { joinPhrases } from '../../core/descriptions/join-text';
import type { Coordinate } from '../../core/geo/coordinate';
import { getCompassPoint } from '../../core/units/format-direction';
import { formatDistance, formatLength } from '../../core/units/format-quantity';
import type { Units } from '../../core/units/units';
import { useUnits } from '../../providers/use-runtime-state';
import { Card, InlineMessage, ListCard, OptionRow } from '../../ui';
import { useRegionData } from '../airspace/use-airspace-data';

const SEARCH_RADIUS_NM = 25;
const MAX_AIRPORT_COUNT = 12;

function useNearbyReport(center: Coordinate): NearbyReport | null {
  const bounds = useMemo(() => computeRadiusBounds(center, SEARCH_RADIUS_NM), [center]);
  const region = useRegionData(bounds);
  const data = region?.bounds === bounds ? region.data : null;
  return useMemo(() => data && createNearbyReport(data, center, SEARCH_RADIUS_NM), [data, center]);
}

function describeAirport(airport: NearbyReport['airports'][number], units: Units): string {
  const { icaoId, faaId, elevationMslFt } = airport.feature.properties;
  return joinPhrases(
    icaoId ?? faaId,
    `${formatDistance(airport.distanceNm, units)} ${getCompassPoint(airport.bearingDeg).abbreviation}`,
    elevationMslFt === null ? null : `${formatLength(elevationMslFt, units)} MSL`,
  );
}

export function AirportListMessage({ message }: { message: string }) {
  return (
    <Card>
      <InlineMessage message={message} />
    </Card>
  );
}

interface NearbyAirportsProps {
  center: Coordinate;
  selectedPosition: Coordinate | null;
  onSelect: (airport: AirportFeature) => void;
}

export function NearbyAirports({ center, selectedPosition, onSelect }: NearbyAirportsProps) {
  const units = useUnits();
  const report = useNearbyReport(center);
  if (report === null) return <AirportListMessage message="Looking for airports" />;
  if (report.airports.length === 0) {
    const cause = report.isComplete
      ? `No airports found within ${formatDistance(SEARCH_RADIUS_NM, units)}.`
      : 'Airports for this area are not downloaded yet, and need internet.';
    return <AirportListMessage message={`${cause} Choose the site on the map instead.`} />;
  }
  return (
    <ListCard>
      {report.airports.slice(0, MAX_AIRPORT_COUNT).map((airport) => {
        const { lat, lon } = toCoordinate(airport.feature.geometry.coordinates);
        return (
          <OptionRow
            key={airport.feature.id}
            title={airport.feature.properties.name}
            subtitle={describeAirport(airport, units)}
            isSelected={selectedPosition?.lat === lat && selectedPosition.lon === lon}
            onSelect={() => onSelect(airport.feature)}
          />
        );
      })}
    </ListCard>
  );
}
