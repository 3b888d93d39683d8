import { memo } from 'react';
import { Circle, Path } from 'react-native-svg';

import type { Coordinate } from '../../../core/geo/coordinate';
import { computeDestination } from '../../../core/geo/geodesy';
import { FixedLabel } from '../../../map/fixed-label';
import { useMapComponents, useMapState } from '../../../map/map-context';
import { useLabelMarkerProps } from '../../../map/map-label';
import { BearingScale } from '../../../map/radar/bearing-scale';
import { RingShape } from '../../../map/ring-shape';
import { MARKER_Z_INDEX } from '../../../map/z-index';
import { useSettings } from '../../../providers/use-runtime-state';
import { CenteredSvg, useTheme } from '../../../ui';
import { useRings } from './use-rings';

const SITE_MARKER_SIZE = 26;

function FixedSiteMarker() {
  const { Marker } = useMapComponents();
  const { name: themeName, colors } = useTheme();
  const fixedSite = useSettings((settings) => settings.alerts.fixedSite);
  if (fixedSite === null) return null;
  return (
    <Marker
      coordinate={fixedSite.position}
      width={SITE_MARKER_SIZE}
      height={SITE_MARKER_SIZE}
      contentKey={themeName}
      zIndex={MARKER_Z_INDEX.ownship}
      accessibilityLabel={`Fixed site, ${fixedSite.name}`}
    >
      <CenteredSvg size={SITE_MARKER_SIZE}>
        <Circle r={8} fill={colors.background} stroke={colors.accent} strokeWidth={2} />
        <Path d="M0 -12 V-5 M0 12 V5 M-12 0 H-5 M12 0 H5" stroke={colors.accent} strokeWidth={2} />
        <Circle r={2} fill={colors.accent} />
      </CenteredSvg>
    </Marker>
  );
}

/** `lat` and `lon` are those of the ring's center. */
interface RangeLabelProps extends Coordinate {
  radiusNm: number;
  text: string;
}

/** Stays at the top of its ring, because a bare number is clear only in line with the others. */
const RangeLabel = memo(function RangeLabel({ lat, lon, radiusNm, text }: RangeLabelProps) {
  const headingDeg = useMapState((state) => state.viewport.camera.headingDeg);
  const contentProps = useLabelMarkerProps({
    name: null,
    value: text,
    trend: null,
    color: 'textSecondary',
  });
  return (
    <FixedLabel
      coordinate={computeDestination({ lat, lon }, radiusNm, headingDeg)}
      zIndex={MARKER_Z_INDEX.ringLabel}
      {...contentProps}
    />
  );
});

/** The labels of the two alert rings are in `LabelLayer`, which can move them. */
export function RingLayer() {
  const ringSet = useRings();
  if (ringSet === null) return null;
  const { center, pointsPerNm, rings, scopeRim } = ringSet;
  return (
    <>
      {scopeRim && (
        <BearingScale center={center} radiusNm={scopeRim.radiusNm} pointsPerNm={pointsPerNm} />
      )}
      {rings.map(({ kind, radiusNm }) => (
        <RingShape key={`${kind}-${radiusNm}`} kind={kind} radiusNm={radiusNm} {...center} />
      ))}
      {rings
        .concat(scopeRim ?? [])
        .map(
          ({ kind, radiusNm, label }) =>
            kind === 'range' &&
            label !== null && (
              <RangeLabel key={label} text={label} radiusNm={radiusNm} {...center} />
            ),
        )}
      <FixedSiteMarker />
    </>
  );
}
