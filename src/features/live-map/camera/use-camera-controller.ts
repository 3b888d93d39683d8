import { useEffect } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useMapControl } from '../../../map/map-context';
import { useRuntime, useServices } from '../../../providers/app-context';
import { useIsScreenVisible } from '../../../providers/screen-visibility';
import { useLiveMap } from '../live-map-context';
import { startCameraController } from './camera-controller';

export function useCameraController(): void {
  const map = useMapControl();
  const liveMap = useLiveMap();
  const runtime = useRuntime();
  const { clock } = useServices();
  const isMotionReduced = useReducedMotion();
  const isVisible = useIsScreenVisible();

  useEffect(() => {
    if (!isVisible) return undefined;
    return startCameraController({ map, liveMap, runtime, clock, isMotionReduced });
  }, [map, liveMap, runtime, clock, isMotionReduced, isVisible]);
}
