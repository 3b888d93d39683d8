import { OPERATOR_POSITION_LABELS } from '../../descriptions/target-fields';
import type { Coordinate } from '../../geo/coordinate';
import { computeDestination } from '../../geo/geodesy';
import { computePointsPerNm, projectCoordinate, type Viewport } from '../../geo/projection';
import { containsPoint, createViewRect, expandRect } from '../../geo/screen-geometry';
import { listDrawnSegments } from '../../history/track';
import { fitTrackCamera } from '../../history/track-camera';
import { METERS_PER_FOOT, METERS_PER_NM } from '../../units/conversions';
import { formatInteger } from '../../units/format-quantity';
import { getLengthUnit, type Units } from '../../units/units';
import type { ReportContent } from '../export-content';

const PLOT_SIZE = { width: 540, height: 230 };
const PLOT_AREA = expandRect(createViewRect(PLOT_SIZE), -22);
const MAX_ZOOM = 20;
const MAX_SCALE_WIDTH = 90;

/** Returns the longest round length that fits, which is also the spacing of the grid. */
function computeScale({ camera }: Viewport, units: Units) {
  const { symbol, factor } = getLengthUnit(units);
  const unitsPerNm = (METERS_PER_NM / METERS_PER_FOOT) * factor;
  const pointsPerUnit = computePointsPerNm(camera.center.lat, camera.zoom) / unitsPerNm;
  const maxLength = MAX_SCALE_WIDTH / pointsPerUnit;
  const magnitude = 10 ** Math.floor(Math.log10(maxLength));
  const length = magnitude * ([5, 2].find((step) => step * magnitude <= maxLength) ?? 1);
  return { scaleWidth: length * pointsPerUnit, scaleLabel: `${formatInteger(length)} ${symbol}` };
}

function createGridPath(spacing: number): string {
  const { width, height } = PLOT_SIZE;
  let path = '';
  for (let x = spacing / 2; x < width; x += spacing) path += `M${x.toFixed(1)} 0V${height}`;
  for (let y = spacing / 2; y < height; y += spacing) path += `M0 ${y.toFixed(1)}H${width}`;
  return path;
}

function computeAirportPosition({ observation: { position }, surroundings }: ReportContent) {
  const airport = surroundings?.nearestAirport ?? null;
  return (
    position &&
    airport &&
    computeDestination(position, airport.distanceNm, airport.bearingDeg - 180)
  );
}

/** In drawing order, so the most important is last. */
function listSymbols(content: ReportContent, positionLabel: string) {
  const { observation, surroundings, track } = content;
  const { position, operator, alertCenter } = observation;
  const operatorLabel = OPERATOR_POSITION_LABELS[operator?.positionType ?? 'unknown'];
  const firstPosition = track?.points[0]?.position;
  return [
    {
      symbolId: 'airport',
      label: surroundings?.nearestAirport?.identifier ?? 'Airport',
      position: computeAirportPosition(content),
    },
    { symbolId: 'center', label: 'Monitoring point', position: alertCenter },
    { symbolId: 'operator', label: operatorLabel, position: operator?.position },
    { symbolId: 'last', label: 'Last position', position: track?.points.at(-1)?.position },
    {
      symbolId: 'first',
      label: 'First position',
      position: firstPosition === position ? null : firstPosition,
    },
    { symbolId: 'target', label: positionLabel, position },
  ];
}

/** Returns the template's view of a north-up plot, or null when it would show a single point. */
export function createTrackPlot(content: ReportContent, positionLabel: string, units: Units) {
  const { observation, track } = content;
  const segments = listDrawnSegments(track?.points ?? []);
  const view = { size: PLOT_SIZE, area: PLOT_AREA, maxZoom: MAX_ZOOM };
  // Without a track, the nearest airport gives the plot its extent.
  const otherStates = track
    ? segments.flat()
    : [{ ...observation, position: computeAirportPosition(content) }];
  const camera = fitTrackCamera([observation, ...otherStates], observation, view);
  if (camera === null) return null;

  const viewport = { camera, ...PLOT_SIZE };
  const formatVertex = (position: Coordinate) => {
    const { x, y } = projectCoordinate(viewport, position);
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  };
  const symbols = listSymbols(content, positionLabel).flatMap(({ position, ...symbol }) =>
    position && containsPoint(createViewRect(PLOT_SIZE), projectCoordinate(viewport, position))
      ? { ...symbol, translation: formatVertex(position) }
      : [],
  );
  if (symbols.length < 2) return null;

  const path = segments
    .map((segment) => `M${segment.map(({ position }) => formatVertex(position)).join('L')}h0`)
    .join('');
  const scale = computeScale(viewport, units);
  const gridPath = createGridPath(scale.scaleWidth);
  return { ...PLOT_SIZE, ...scale, gridPath, path, symbols, legend: [...symbols].reverse() };
}
