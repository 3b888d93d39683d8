import type { ReactNode } from 'react';
import Svg from 'react-native-svg';

interface CenteredSvgProps {
  size: number;
  /** The side of the square in SVG units. Defaults to `size`. */
  extent?: number;
  children: ReactNode;
}

/** A square SVG canvas whose origin is its center. */
export function CenteredSvg({ size, extent = size, children }: CenteredSvgProps) {
  return (
    <Svg width={size} height={size} viewBox={`${-extent / 2} ${-extent / 2} ${extent} ${extent}`}>
      {children}
    </Svg>
  );
}
