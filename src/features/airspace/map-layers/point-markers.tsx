import type { AirportFeature, ObstructionFeature } from '@drone-airspace/contract';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle } from 'react-native-svg';

import { getFeaturePosition } from '../../../core/airspace/cell-index';
import { formatChartHeight } from '../../../core/airspace/format-limits';
import {
  AIRPORT_TYPE_NAMES,
  formatFaaName,
  formatObstructionType,
} from '../../../core/airspace/format-names';
import type { Coordinate } from '../../../core/geo/coordinate';
import { formatLength } from '../../../core/units/format-quantity';
import { FixedLabel } from '../../../map/fixed-label';
import { useMapComponents } from '../../../map/map-context';
import { AIRSPACE_Z_INDEX } from '../../../map/z-index';
import { useUnits } from '../../../providers/use-runtime-state';
import type { MarkerProps } from '../../../services/map';
import { CenteredSvg, MIN_TOUCH_SIZE, useTheme } from '../../../ui';
import { openFeatureSheet } from '../sheet-routes';
import { AirportGlyph, ObstructionGlyph } from '../symbols';
import { ChartText } from './chart-text';

const CAPTION_FRAME = { width: 44, height: 16, offsetY: 17 };

interface SymbolMarkerProps extends Pick<
  MarkerProps,
  'coordinate' | 'accessibilityLabel' | 'onPress'
> {
  caption: string | null;
  isCaptionMinor?: boolean;
  children: ReactNode;
}

/** The caption is drawn under the symbol's touch target, which therefore takes its presses. */
function SymbolMarker({ caption, isCaptionMinor, children, ...markerProps }: SymbolMarkerProps) {
  const { Marker } = useMapComponents();
  const themeName = useTheme().name;
  return (
    <>
      <Marker
        width={MIN_TOUCH_SIZE}
        height={2 * CAPTION_FRAME.offsetY + CAPTION_FRAME.height}
        contentKey={themeName}
        zIndex={AIRSPACE_Z_INDEX.symbol}
        {...markerProps}
      >
        <View style={styles.symbol}>
          <CenteredSvg size={24}>{children}</CenteredSvg>
        </View>
      </Marker>
      {caption !== null && (
        <FixedLabel
          {...CAPTION_FRAME}
          coordinate={markerProps.coordinate}
          contentKey={[themeName, caption].join()}
          zIndex={AIRSPACE_Z_INDEX.label}
          isMinor={isCaptionMinor}
        >
          <ChartText text={caption} color="textSecondary" />
        </FixedLabel>
      )}
    </>
  );
}

export const ObstructionMarker = memo(function ObstructionMarker({
  obstruction,
  hasCaption,
}: {
  obstruction: ObstructionFeature;
  hasCaption: boolean;
}) {
  const { type, heightAglFt } = obstruction.properties;
  const units = useUnits();
  return (
    <SymbolMarker
      coordinate={getFeaturePosition(obstruction)}
      caption={hasCaption ? formatChartHeight(heightAglFt, units) : null}
      isCaptionMinor
      accessibilityLabel={`${formatObstructionType(type)}, ${formatLength(heightAglFt, units)} AGL`}
      onPress={() => openFeatureSheet('obstruction', obstruction)}
    >
      <ObstructionGlyph color={useTheme().colors.stale} heightAglFt={heightAglFt} />
    </SymbolMarker>
  );
});

export const AirportMarker = memo(function AirportMarker({ airport }: { airport: AirportFeature }) {
  const { type, name, faaId } = airport.properties;
  return (
    <SymbolMarker
      coordinate={getFeaturePosition(airport)}
      caption={type === 'heliport' ? null : faaId}
      accessibilityLabel={[AIRPORT_TYPE_NAMES[type], formatFaaName(name), faaId]
        .filter(Boolean)
        .join(', ')}
      onPress={() => openFeatureSheet('airport', airport)}
    >
      <AirportGlyph color={useTheme().colors.stale} type={type} />
    </SymbolMarker>
  );
});

interface SelectionMarkerProps {
  position: Coordinate;
  /** False when a symbol already marks the position. */
  hasDot: boolean;
}

export function SelectionMarker({ position, hasDot }: SelectionMarkerProps) {
  const { Marker } = useMapComponents();
  const { name: themeName, colors } = useTheme();
  const size = hasDot ? 26 : 56;
  return (
    <Marker
      coordinate={position}
      width={size}
      height={size}
      contentKey={[themeName, hasDot].join()}
      zIndex={AIRSPACE_Z_INDEX.selection}
    >
      <CenteredSvg size={size}>
        <Circle r={size / 2} fill={hasDot ? colors.text : colors.accent} opacity={0.2} />
        {hasDot ? (
          <Circle r={5} fill={colors.text} />
        ) : (
          <Circle r={size / 2 - 1} fill="none" stroke={colors.accent} strokeWidth={1.5} />
        )}
      </CenteredSvg>
    </Marker>
  );
}

const styles = StyleSheet.create({
  symbol: { width: '100%', height: '100%', alignItems: 'center', justifyContent: 'center' },
});
