import { useLocalSearchParams } from 'expo-router';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactNode } from 'react';

import { getCoverage, listIndexes } from '../../core/airspace/airspace-queries';
import { searchFeatures } from '../../core/airspace/cell-index';
import { computeRadiusBounds } from '../../core/airspace/feature-geometry';
import {
  AIRPORT_TYPE_NAMES,
  formatFaaName,
  formatObstructionType,
} from '../../core/airspace/format-names';
import type { Coordinate } from '../../core/geo/coordinate';
import { usePositionParams } from '../../map/position-route';
import { Button, CenteredSvg, Sheet, Tile, useTheme } from '../../ui';
import { PreflightButton } from '../preflight/preflight-button';
import { AirportDetails } from './details/airport-details';
import { ObstructionDetails } from './details/obstruction-details';
import { LoadingIndicator, NotFoundMessage, NotFoundSheet } from './details/sheet-states';
import { usePublishSelection } from './selection-store';
import { openAirspaceSheet } from './sheet-routes';
import { CoverageBadge } from './status/coverage-badge';
import { AirportGlyph, ObstructionGlyph } from './symbols';
import { usePointData } from './use-airspace-data';
import { useRelativePosition } from './use-relative-position';

/** A new cycle can correct a feature's position while its sheet is open. */
const SEARCH_RADIUS_NM = 0.5;

/** Finds and selects the feature with the route's `id`. */
function useRouteFeature<Layer extends 'airports' | 'obstructions'>(
  layer: Layer,
  position: Coordinate,
) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const data = usePointData(position);
  usePublishSelection(position, id);
  if (data === null) return { feature: undefined, badge: null, fallback: <LoadingIndicator /> };

  const features = searchFeatures(
    listIndexes(data),
    layer,
    computeRadiusBounds(position, SEARCH_RADIUS_NM),
  );
  return {
    feature: features.find((feature) => feature.id === id),
    badge: <CoverageBadge coverage={getCoverage(data, position)} />,
    fallback: <NotFoundMessage />,
  };
}

function SymbolTile({ children }: { children: ReactNode }) {
  return (
    <Tile color="accent" size={44}>
      <CenteredSvg size={36} extent={24}>
        {children}
      </CenteredSvg>
    </Tile>
  );
}

function AirspaceButton({ position }: { position: Coordinate }) {
  return (
    <Button
      variant="tonal"
      icon={Layers}
      label="Airspace here"
      onPress={() => openAirspaceSheet(position)}
    />
  );
}

function LocatedObstructionSheet({ position }: { position: Coordinate }) {
  const { feature, badge, fallback } = useRouteFeature('obstructions', position);
  return (
    <Sheet
      title={feature ? formatObstructionType(feature.properties.type) : 'Obstruction'}
      subtitle={useRelativePosition(position)}
      badge={badge}
      leading={
        <SymbolTile>
          <ObstructionGlyph
            color={useTheme().colors.accent}
            heightAglFt={feature?.properties.heightAglFt ?? 0}
          />
        </SymbolTile>
      }
    >
      {feature ? (
        <ObstructionDetails obstruction={feature}>
          <PreflightButton position={position} />
          <AirspaceButton position={position} />
        </ObstructionDetails>
      ) : (
        fallback
      )}
    </Sheet>
  );
}

function LocatedAirportSheet({ position }: { position: Coordinate }) {
  const { feature, badge, fallback } = useRouteFeature('airports', position);
  const type = feature?.properties.type ?? 'airport';
  return (
    <Sheet
      title={feature ? formatFaaName(feature.properties.name) : 'Airport'}
      subtitle={`${AIRPORT_TYPE_NAMES[type]} · ${useRelativePosition(position)}`}
      badge={badge}
      leading={
        <SymbolTile>
          <AirportGlyph color={useTheme().colors.accent} type={type} />
        </SymbolTile>
      }
    >
      {feature ? <AirportDetails airport={feature} /> : fallback}
      <AirspaceButton position={position} />
    </Sheet>
  );
}

export function ObstructionSheet() {
  const position = usePositionParams();
  return position ? (
    <LocatedObstructionSheet position={position} />
  ) : (
    <NotFoundSheet title="Obstruction" />
  );
}

export function AirportSheet() {
  const position = usePositionParams();
  return position ? <LocatedAirportSheet position={position} /> : <NotFoundSheet title="Airport" />;
}
