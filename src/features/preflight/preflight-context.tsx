import { createContext, use, useState, type ReactNode } from 'react';

import type { Coordinate } from '../../core/geo/coordinate';
import { DEFAULT_FLIGHT_OPTIONS, type FlightOptions } from '../../core/preflight/flight-plan';
import { usePreflightCheck, type PreflightCheck } from './use-preflight-check';

interface Preflight extends PreflightCheck {
  /** Null means the user's position. */
  point: Coordinate | null;
  options: FlightOptions;
  /** Typed and not yet submitted. It outlives its field, which a first GPS fix unmounts. */
  coordinateText: string;
  setPoint: (point: Coordinate | null) => void;
  setCoordinateText: (text: string) => void;
  updateOptions: (changes: Partial<FlightOptions>) => void;
}

const PreflightContext = createContext<Preflight | null>(null);

/** Shares one live check between the tab's screens. */
export function PreflightProvider({ children }: { children: ReactNode }) {
  const [point, setPoint] = useState<Coordinate | null>(null);
  const [options, setOptions] = useState(DEFAULT_FLIGHT_OPTIONS);
  const [coordinateText, setCoordinateText] = useState('');
  const preflight: Preflight = {
    ...usePreflightCheck(point, options),
    point,
    options,
    coordinateText,
    setPoint,
    setCoordinateText,
    updateOptions: (changes) => setOptions((current) => ({ ...current, ...changes })),
  };
  return <PreflightContext value={preflight}>{children}</PreflightContext>;
}

export function usePreflight(): Preflight {
  const preflight = use(PreflightContext);
  if (preflight === null) {
    throw new Error('PreflightContext is missing: mount PreflightProvider above this hook');
  }
  return preflight;
}
