import { Fragment, useMemo } from 'react';
import { Circle, Path } from 'react-native-svg';

import type { Coordinate } from '../../../core/geo/coordinate';
import { computeDestination } from '../../../core/geo/geodesy';
import { computePointsPerNm } from '../../../core/geo/projection';
import type { LabelContent } from '../../../map/label-content';
import { useMapComponents, useMapState } from '../../../map/map-context';
import { useIsLayerVisible } from '../../../map/layer-visibility';
import { MapLabel } from '../../../map/map-label';
import { RING_STYLES, RingShape } from '../../../map/ring-shape';
import { MARKER_Z_INDEX } from '../../../map/z-index';
import { useSettings, useTraffic, useUnits } from '../../../providers/use-runtime-state';
import { CenteredSvg, useTheme } from '../../../ui';
import { listRings, type Ring } from './rings';
import { TRAFFIC_LAYERS } from './layer-definitions';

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

interface PositionedRing extends Omit<Ring, 'label'> {
  center: Coordinate;
  label: (LabelContent & { coordinate: Coordinate }) | null;
}

/** Returns the visible rings, each with its label toward the top of the screen. */
export function useRings(): PositionedRing[] {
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
      {useRings().map(({ label, center, ...ring }) => (
        <Fragment key={`${ring.kind}-${ring.radiusNm}`}>
          <RingShape {...ring} {...center} />
          {label && <MapLabel {...label} zIndex={MARKER_Z_INDEX.ringLabel} />}
        </Fragment>
      ))}
      <FixedSiteMarker />
    </>
  );
}
