import { useEffect, useImperativeHandle, useMemo, useRef, useState, type RefObject } from 'react';
import { Platform } from 'react-native';
import type NativeMapView from 'react-native-maps';
import type { Details, Region } from 'react-native-maps';

import type { Size } from '../../core/geo/screen-geometry';
import type { MapViewProps } from '../../services/map';
import {
  convertFromNativeCamera,
  convertToNativeCamera,
  estimateCalibration,
  measureCalibration,
} from './native-camera';

type CameraProps = Pick<MapViewProps, 'ref' | 'initialCamera' | 'onCameraMove' | 'onCameraIdle'>;

/** Implements the camera part of `MapViewProps` on the native map in `mapRef`. */
export function useNativeCamera(
  mapRef: RefObject<NativeMapView | null>,
  size: Size,
  { ref, initialCamera, onCameraMove, onCameraIdle }: CameraProps,
) {
  const calibrationRef = useRef(estimateCalibration(size));
  const isReadingCameraRef = useRef(false);
  const hasGestureSinceRequestRef = useRef(false);
  const [cameraAtMount] = useState(initialCamera);
  const initialNativeCamera = useMemo(
    () => convertToNativeCamera(cameraAtMount, estimateCalibration(size)),
    [cameraAtMount, size],
  );
  const [readyCount, setReadyCount] = useState(0);
  const [request, setRequest] = useState({ camera: initialCamera, durationMs: 0 });
  const [headingDeg, setHeadingDeg] = useState(initialCamera.headingDeg);

  useImperativeHandle(
    ref,
    () => ({
      moveCamera(camera, durationMs) {
        hasGestureSinceRequestRef.current = false;
        setRequest({ camera, durationMs });
        // Apple Maps reports no camera during an animation.
        setHeadingDeg(camera.headingDeg);
      },
    }),
    [],
  );

  useEffect(() => {
    calibrationRef.current = estimateCalibration(size);
  }, [size]);

  // The native map ignores commands until it is ready, so the latest request waits in state.
  useEffect(() => {
    if (readyCount === 0) return;
    const nativeCamera = convertToNativeCamera(request.camera, calibrationRef.current);
    // `animateCamera` replaces a duration of 0 with 500 ms.
    if (request.durationMs === 0) mapRef.current?.setCamera(nativeCamera);
    else mapRef.current?.animateCamera(nativeCamera, { duration: request.durationMs });
  }, [readyCount, mapRef, request]);

  // Queries reject once the native view is detached, when their result is no longer needed.
  async function calibrateCamera(): Promise<void> {
    if (Platform.OS !== 'ios' || !mapRef.current) return;
    const calibration = await measureCalibration(mapRef.current, size).catch(() => null);
    if (calibration) calibrationRef.current = calibration;
  }

  async function reportCamera(listener: CameraProps['onCameraMove']): Promise<void> {
    const nativeCamera = await mapRef.current?.getCamera().catch(() => null);
    if (!nativeCamera) return;
    if (Platform.OS === 'ios') setHeadingDeg(nativeCamera.heading);
    listener?.(convertFromNativeCamera(nativeCamera, calibrationRef.current));
  }

  // Android creates the map again whenever its screen returns, and can lose a command meanwhile.
  async function handleMapReady(): Promise<void> {
    await calibrateCamera();
    if (!hasGestureSinceRequestRef.current) setReadyCount((count) => count + 1);
  }

  return {
    initialNativeCamera,
    headingDeg,
    isRotated: headingDeg !== 0 || request.camera.headingDeg !== 0,
    handleMapReady: () => void handleMapReady(),
    handleRegionChange: () => {
      // The event fires on every frame, and its region does not give the zoom of a rotated map.
      if (isReadingCameraRef.current) return;
      isReadingCameraRef.current = true;
      void reportCamera(onCameraMove).finally(() => {
        isReadingCameraRef.current = false;
      });
    },
    handleRegionChangeComplete: (_region: Region, { isGesture }: Details) => {
      if (isGesture) hasGestureSinceRequestRef.current = true;
      void calibrateCamera().then(() => reportCamera(onCameraIdle));
    },
  };
}
