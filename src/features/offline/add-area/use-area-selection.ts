import type { BoundingBox } from '@drone-airspace/contract';
import { useState } from 'react';

import { computeRadiusBounds, getBoundsCenter } from '../../../core/airspace/feature-geometry';
import type { Coordinate } from '../../../core/geo/coordinate';
import { centerCameraInArea } from '../../../core/geo/projection';
import {
  containsRect,
  createCenteredRect,
  getRectCenter,
  type Point,
  type Rect,
} from '../../../core/geo/screen-geometry';
import {
  CENTERED_VIEW,
  computeSelection,
  fitSelection,
  limitFrame,
  moveCorner,
  type Corner,
} from '../../../core/offline/area-selection';
import { createInitialCamera } from '../../../map/initial-camera';
import { useRequestedCamera } from './use-requested-camera';

/** Gives a square of 40 km. */
const DEFAULT_RADIUS_NM = 10.8;
/** The part of the free area that a fitted frame takes, which leaves room to enlarge it. */
const FIT_FRACTION = 0.88;

interface CornerDrag {
  corner: Corner;
  translation: Point;
}

export type SelectionControl = ReturnType<typeof useAreaSelection>;

export function getDefaultBounds(center: Coordinate): BoundingBox {
  return computeRadiusBounds(center, DEFAULT_RADIUS_NM);
}

function getFitArea(freeArea: Rect): Rect {
  return createCenteredRect(getRectCenter(freeArea), {
    width: (freeArea.right - freeArea.left) * FIT_FRACTION,
    height: (freeArea.bottom - freeArea.top) * FIT_FRACTION,
  });
}

/** Frames the ground around `position`, or an overview while no position is known. */
export function createInitialSelection(position: Coordinate | null, freeArea: Rect) {
  const frame = getFitArea(freeArea);
  if (position !== null) return fitSelection(getDefaultBounds(position), frame);
  return { frame, camera: centerCameraInArea(createInitialCamera(null, 0), CENTERED_VIEW, frame) };
}

/** The frame is fixed to the screen: the user drags its corners, and moves the map under it. */
export function useAreaSelection(initialFrame: Rect, freeArea: Rect) {
  const { camera, requestCamera } = useRequestedCamera();
  const [requestedFrame, setRequestedFrame] = useState(initialFrame);
  const [previousFreeArea, setPreviousFreeArea] = useState(freeArea);
  const [drag, setDrag] = useState<CornerDrag | null>(null);

  const committedFrame = limitFrame(requestedFrame, camera);
  const applyDrag = (cornerDrag: CornerDrag) =>
    limitFrame(moveCorner(committedFrame, cornerDrag, { camera, freeArea }), camera);
  const frame = drag === null ? committedFrame : applyDrag(drag);
  const selection = computeSelection(frame, camera);

  function selectBounds(bbox: BoundingBox): void {
    const fit = fitSelection(bbox, getFitArea(freeArea));
    setRequestedFrame(fit.frame);
    requestCamera(fit.camera);
  }

  if (freeArea !== previousFreeArea) {
    setPreviousFreeArea(freeArea);
    if (!containsRect(freeArea, frame)) selectBounds(selection.bbox);
  }

  return {
    frame,
    selection,
    draggedCorner: drag?.corner ?? null,
    selectBounds,
    setDrag,
    finishDrag: (cornerDrag: CornerDrag) => {
      setRequestedFrame(applyDrag(cornerDrag));
      setDrag(null);
    },
    /** Zooms the map around the frame's center. Zooming out selects more ground. */
    changeZoom: (zoomChange: number) => {
      const center = getBoundsCenter(selection.bbox);
      const zoomedCamera = { ...camera, center, zoom: camera.zoom + zoomChange };
      requestCamera(centerCameraInArea(zoomedCamera, CENTERED_VIEW, frame));
    },
  };
}
