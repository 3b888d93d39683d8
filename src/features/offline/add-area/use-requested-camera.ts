import { useEffect, useState } from 'react';

import type { MapCamera } from '../../../core/geo/coordinate';
import { useMapControl, useMapState } from '../../../map/map-context';
import { isCameraNear, type CameraTolerance } from '../../../map/map-store';

/** A native map reports an unchanged camera with rounding errors. */
const ROUNDING_TOLERANCE: CameraTolerance = { distance: 1, zoom: 0.01, headingDeg: 1 };

interface CameraRequest {
  startCamera: MapCamera;
  endCamera: MapCamera;
}

/**
 * Returns the map's camera, or the requested one until the map has moved. A native map moves
 * asynchronously, and a new frame would select the wrong ground with the previous camera.
 */
export function useRequestedCamera() {
  const { moveCamera } = useMapControl();
  const viewport = useMapState((state) => state.liveViewport);
  const [request, setRequest] = useState<CameraRequest | null>(null);
  if (request && !isCameraNear(viewport, request.startCamera, ROUNDING_TOLERANCE)) setRequest(null);

  useEffect(() => {
    if (request) moveCamera(request.endCamera, 0);
  }, [moveCamera, request]);

  return {
    camera: request?.endCamera ?? viewport.camera,
    requestCamera: (endCamera: MapCamera) =>
      setRequest({ startCamera: viewport.camera, endCamera }),
  };
}
