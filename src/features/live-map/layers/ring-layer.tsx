import { Fragment, memo, useMemo } from 'react';
import { Circle, Path } from 'react-native-svg';

import type { Coordinate } from '../../../core/geo/coordinate';
import { computeDestination } from '../../../core/geo/geodesy';
import { computePointsPerNm } from '../../../core/geo/projection';
import type { LabelContent } from '../../../map/label-content';
import { useMapComponents, useMapState } from '../../../map/map-context';
import { useIsLayerVisible } from '../../../map/layer-visibility';
import { MapLabel } from '../../../map/map-label';
import { LINE_Z_INDEX, MARKER_Z_INDEX } from '../../../map/z-index';
import { useSettings, useTraffic, useUnits } from '../../../providers/use-runtime-state';
import { applyOpacity, CenteredSvg, useTheme } from '../../../ui';
import { computeCircle, listRings, type Ring } from './rings';
import { TRAFFIC_LAYERS } from './layer-definitions';

const RING_STYLES = {
  warning: { color: 'warning', opacity: 1, width: 1.5 },
  caution: { color: 'caution', opacity: 0.85, width: 1.5 },
  range: { color: 'textSecondary', opacity: 0.3, width: 1 },
} as const;

/** Rings move in steps of about 5 m, because iOS redraws an overlay on every change. */
const CENTER_STEPS_PER_DEGREE = 20_000;
const SITE_MARKER_SIZE = 26;

function useRingCenterAxis(axis: keyof Coordinate): number | null {
  return useTraffic(
    ({ alertCenter }) =>
      alertCenter &&
      Math.round(alertCenter[axis] * CENTER_STEPS_PER_DEGREE) / CENTER_STEPS_PER_DEGREE,
  );
}

interface PlacedRing extends Omit<Ring, 'label'> {
  center: Coordinate;
  label: (LabelContent & { coordinate: Coordinate }) | null;
}

/** Returns the visible rings, each with its label toward the top of the screen. */
export function useRings(): PlacedRing[] {
  const lat = useRingCenterAxis('lat');
  const lon = useRingCenterAxis('lon');
  const center = useMemo(() => (lat === null || lon === null ? null : { lat, lon }), [lat, lon]);
  const zoom = useMapState((state) => state.viewport.camera.zoom);
  const headingDeg = useMapState((state) => state.viewport.camera.headingDeg);
  const alertSettings = useSettings((settings) => settings.alerts);
  const units = useUnits();
  const hasRangeRings = useIsLayerVisible(TRAFFIC_LAYERS.rangeRings);

  return useMemo(() => {
    if (center === null) return [];
    return listRings(alertSettings, computePointsPerNm(center.lat, zoom), units)
      .filter(({ kind }) => hasRangeRings || kind !== 'range')
      .map(({ kind, radiusNm, label }) => {
        const coordinate = computeDestination(center, radiusNm, headingDeg);
        const content = { name: null, value: label, trend: null, color: RING_STYLES[kind].color };
        return {
          kind,
          radiusNm,
          center,
          label: label === null ? null : { ...content, coordinate },
        };
      });
  }, [center, zoom, headingDeg, alertSettings, units, hasRangeRings]);
}

const RingShape = memo(function RingShape({ kind, center, radiusNm }: Omit<PlacedRing, 'label'>) {
  const { Polygon, Polyline } = useMapComponents();
  const { colors } = useTheme();
  const { color, opacity, width } = RING_STYLES[kind];
  const coordinates = computeCircle(center, radiusNm);
  return (
    <>
      {kind === 'warning' && (
        <Polygon coordinates={coordinates} fillColor={applyOpacity(colors[color], 0.07)} />
      )}
      <Polyline
        coordinates={coordinates}
        color={applyOpacity(colors[color], opacity)}
        width={width}
        zIndex={LINE_Z_INDEX.ring}
      />
    </>
  );
});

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

export function RingLayer() {
  return (
    <>
      {useRings().map(({ label, ...ring }) => (
        <Fragment key={`${ring.kind}-${ring.radiusNm}`}>
          <RingShape {...ring} />
          {label && <MapLabel {...label} zIndex={MARKER_Z_INDEX.ringLabel} />}
        </Fragment>
      ))}
      <FixedSiteMarker />
    </>
  );
}
