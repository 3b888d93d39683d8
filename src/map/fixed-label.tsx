import { useId, useLayoutEffect } from 'react';
import { useStore } from 'zustand';

import type { MarkerProps } from '../services/map';
import { useFixedLabelStore, useMapComponents } from './map-context';

interface FixedLabelProps extends Omit<MarkerProps, 'offsetX' | 'headingDeg'> {
  /** Of two fixed labels that collide, the higher one is shown. */
  zIndex: number;
  /** Other labels do not move to keep a minor label visible. */
  isMinor?: boolean;
}

/** A text marker that has only one possible position. The live Map hides it during a collision. */
export function FixedLabel({ isMinor = false, ...markerProps }: FixedLabelProps) {
  const { Marker } = useMapComponents();
  const { addEntry, hiddenIds } = useFixedLabelStore();
  const id = useId();
  const isHidden = useStore(hiddenIds, (ids) => ids.has(id));
  const { width, height, offsetY = 0, zIndex } = markerProps;
  const { lat, lon } = markerProps.coordinate;

  useLayoutEffect(
    () => addEntry({ id, coordinate: { lat, lon }, width, height, offsetY, zIndex, isMinor }),
    [addEntry, id, lat, lon, width, height, offsetY, zIndex, isMinor],
  );

  return isHidden ? null : <Marker {...markerProps} />;
}
