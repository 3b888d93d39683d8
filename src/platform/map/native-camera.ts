import { Platform } from 'react-native';
import type NativeMapView from 'react-native-maps';
import type { Camera } from 'react-native-maps';

import type { Coordinate, MapCamera } from '../../core/geo/coordinate';
import { computeDestination, RADIANS_PER_DEGREE } from '../../core/geo/geodesy';
import { unprojectPoint } from '../../core/geo/projection';
import type { Size } from '../../core/geo/screen-geometry';
import { METERS_PER_NM } from '../../core/units/conversions';
import { convertToCoordinate, convertToLatLng } from './lat-lng';

const EQUATOR_METERS_PER_POINT_AT_ZOOM_0 = 40_075_016.686 / 256;
/** MapKit does not document its vertical field of view. This value serves until it is measured. */
const ESTIMATED_FIELD_OF_VIEW_DEG = 30;

/** Apple Maps has a camera altitude instead of a zoom, and centers within the safe area. */
export interface CameraCalibration {
  /** Camera altitude divided by the meters that one point covers. */
  focalLength: number;
  /** Position of the camera's center, in points right of and below the center of the view. */
  offsetX: number;
  offsetY: number;
}

function computeMetersPerPoint(lat: number, zoom: number): number {
  return (EQUATOR_METERS_PER_POINT_AT_ZOOM_0 * Math.cos(lat * RADIANS_PER_DEGREE)) / 2 ** zoom;
}

function shiftCenter(camera: MapCamera, offsetX: number, offsetY: number): Coordinate {
  return unprojectPoint({ camera, width: 0, height: 0 }, { x: offsetX, y: offsetY });
}

export function estimateCalibration({ height }: Size): CameraCalibration {
  const halfAngleRad = (ESTIMATED_FIELD_OF_VIEW_DEG / 2) * RADIANS_PER_DEGREE;
  return { focalLength: height / 2 / Math.tan(halfAngleRad), offsetX: 0, offsetY: 0 };
}

/** Projects two coordinates through the map. Resolves to null if the camera moved meanwhile. */
export async function measureCalibration(
  map: NativeMapView,
  size: Size,
): Promise<CameraCalibration | null> {
  const camera = await map.getCamera();
  const { center, altitude = 0 } = camera;
  const sampleDistanceM = altitude / 20;
  const sample = computeDestination(
    convertToCoordinate(center),
    sampleDistanceM / METERS_PER_NM,
    90,
  );
  const [centerPoint, samplePoint, laterCamera] = await Promise.all([
    map.pointForCoordinate(center),
    map.pointForCoordinate(convertToLatLng(sample)),
    map.getCamera(),
  ]);
  const sampleLength = Math.hypot(samplePoint.x - centerPoint.x, samplePoint.y - centerPoint.y);
  const isStationary =
    laterCamera.altitude === altitude &&
    laterCamera.center.latitude === center.latitude &&
    laterCamera.center.longitude === center.longitude;
  if (!(isStationary && sampleLength > 0)) return null;
  return {
    focalLength: altitude / (sampleDistanceM / sampleLength),
    offsetX: centerPoint.x - size.width / 2,
    offsetY: centerPoint.y - size.height / 2,
  };
}

export function convertToNativeCamera(camera: MapCamera, calibration: CameraCalibration): Camera {
  const orientation = { heading: camera.headingDeg, pitch: 0 };
  if (Platform.OS === 'android') {
    return { ...orientation, center: convertToLatLng(camera.center), zoom: camera.zoom };
  }
  const center = shiftCenter(camera, calibration.offsetX, calibration.offsetY);
  const altitude = computeMetersPerPoint(center.lat, camera.zoom) * calibration.focalLength;
  return { ...orientation, center: convertToLatLng(center), altitude };
}

export function convertFromNativeCamera(
  { center: nativeCenter, heading, zoom = 0, altitude = 0 }: Camera,
  calibration: CameraCalibration,
): MapCamera {
  const center = convertToCoordinate(nativeCenter);
  if (Platform.OS === 'android') return { center, zoom, headingDeg: heading };
  const metersPerPoint = altitude / calibration.focalLength;
  const camera = {
    center,
    zoom: Math.log2(computeMetersPerPoint(center.lat, 0) / metersPerPoint),
    headingDeg: heading,
  };
  return { ...camera, center: shiftCenter(camera, -calibration.offsetX, -calibration.offsetY) };
}
