import type { PathProps } from 'react-native-svg';
import { createStore } from 'zustand/vanilla';

import type { ShapeGeometry } from './path-data';

export interface Shape extends ShapeGeometry {
  zIndex: number;
  style: Pick<
    PathProps,
    'fill' | 'fillRule' | 'stroke' | 'strokeWidth' | 'strokeDasharray' | 'strokeLinecap'
  >;
}

export type ShapeStore = ReturnType<typeof createShapeStore>;

/** Holds the shapes of one canvas. */
export function createShapeStore() {
  // Mutated in place, because hundreds of shapes can change in one commit. Each change still
  // publishes a new state object.
  const shapesById = new Map<string, Shape>();
  const state = createStore(() => ({ shapesById }));
  return {
    state,
    setShape: (id: string, shape: Shape) => {
      shapesById.set(id, shape);
      state.setState({ shapesById });
    },
    removeShape: (id: string) => {
      shapesById.delete(id);
      state.setState({ shapesById });
    },
  };
}
