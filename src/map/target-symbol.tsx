import { Circle, G, Path, Rect } from 'react-native-svg';

import type { MarkerProps } from '../services/map';
import { CenteredSvg, MIN_TOUCH_SIZE, TrafficGlyph, useTheme } from '../ui';
import { useMapComponents } from './map-context';
import { REDUCED_SYMBOL_SCALE, type TargetAppearance } from './target-appearance';
import { FRAME_Z_OFFSET, MARKER_Z_INDEX } from './z-index';

const SELECTED_FRAME_SIZE = 60;

interface SymbolFrameProps extends Omit<TargetAppearance, 'shape'> {
  isSelected?: boolean;
}

/** The upright part of a symbol, as an SVG group: selection halo, level shape, emergency badge. */
export function SymbolFrame({ color, alertLevel, hasEmergency, isSelected }: SymbolFrameProps) {
  const { colors } = useTheme();
  return (
    <G>
      {isSelected && <Circle r={29} fill={colors[color]} fillOpacity={0.22} />}
      <G fill={colors.background} fillOpacity={0.6} stroke={colors[color]} strokeWidth={2.2}>
        {alertLevel === 'caution' && <Circle r={19} />}
        {alertLevel === 'warning' && (
          <Rect transform="translate(-18.5 -18.5)" width={37} height={37} rx={6} />
        )}
      </G>
      {hasEmergency && (
        <G transform="translate(14 -14)" stroke={colors.onWarningFill} strokeLinecap="round">
          <Circle r={7.2} fill={colors.warningFill} strokeWidth={1.2} />
          <Path d="M0 -3.6 V0.4 M0 3.5 V3.6" strokeWidth={2} />
        </G>
      )}
    </G>
  );
}

interface TargetSymbolProps extends Pick<
  MarkerProps,
  'coordinate' | 'accessibilityLabel' | 'onPress'
> {
  appearance: TargetAppearance;
  trackDeg: number | null;
  /** Draws the symbol smaller, with the same touch area. */
  isReduced?: boolean;
  isSelected?: boolean;
}

/** A glyph that the map turns to the track, over a separate marker for its upright frame. */
export function TargetSymbol({
  appearance,
  trackDeg,
  isReduced = false,
  isSelected = false,
  accessibilityLabel,
  ...markerProps
}: TargetSymbolProps) {
  const { Marker } = useMapComponents();
  const themeName = useTheme().name;
  const { shape, color, alertLevel, hasEmergency } = appearance;
  const zIndex = MARKER_Z_INDEX[alertLevel === 'none' || isReduced ? 'target' : alertLevel];
  const frameSize = isSelected ? SELECTED_FRAME_SIZE : MIN_TOUCH_SIZE;
  const scale = isReduced ? REDUCED_SYMBOL_SCALE : 1;
  const glyphScale = color === 'groundTraffic' ? 0.7 : 0.95;

  return (
    <>
      {(alertLevel !== 'none' || hasEmergency || isSelected) && (
        <Marker
          {...markerProps}
          width={frameSize}
          height={frameSize}
          contentKey={[themeName, color, alertLevel, hasEmergency, isSelected, scale].join()}
          zIndex={zIndex + FRAME_Z_OFFSET}
        >
          <CenteredSvg size={frameSize} extent={frameSize / scale}>
            <SymbolFrame {...appearance} isSelected={isSelected} />
          </CenteredSvg>
        </Marker>
      )}
      <Marker
        {...markerProps}
        width={MIN_TOUCH_SIZE}
        height={MIN_TOUCH_SIZE}
        headingDeg={trackDeg ?? undefined}
        contentKey={[themeName, color, shape, scale].join()}
        zIndex={zIndex}
        accessibilityLabel={accessibilityLabel}
      >
        <CenteredSvg size={MIN_TOUCH_SIZE} extent={MIN_TOUCH_SIZE / scale}>
          <TrafficGlyph shape={shape} color={color} transform={`scale(${glyphScale})`} hasOutline />
        </CenteredSvg>
      </Marker>
    </>
  );
}
