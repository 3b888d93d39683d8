import { computeDestination } from './geodesy';
import {
  centerCameraInArea,
  computeCircleFitZoom,
  computeViewportBounds,
  fitCamera,
  projectCoordinate,
  unprojectPoint,
} from './projection';

const CENTER = { lat: 37.49, lon: -122.18 };
const SIZE = { width: 400, height: 800 };
const TOP_AREA = { left: 50, top: 50, right: 350, bottom: 250 };

function buildViewport(camera = {}) {
  return { ...SIZE, camera: { center: CENTER, zoom: 12, headingDeg: 0, ...camera } };
}

function matchPoint(x, y) {
  return { x: expect.closeTo(x, 0), y: expect.closeTo(y, 0) };
}

describe('projectCoordinate', () => {
  it('puts the corner of the next map tile 256 points away', () => {
    const viewport = buildViewport({ center: { lat: 0, lon: 0 }, zoom: 2 });

    expect(projectCoordinate(viewport, { lat: 66.51326, lon: 90 })).toEqual(matchPoint(456, 144));
  });

  it('puts east at the top when the heading is 90°', () => {
    const viewport = buildViewport({ center: { lat: 0, lon: 0 }, zoom: 2, headingDeg: 90 });

    expect(projectCoordinate(viewport, { lat: 0, lon: 90 })).toEqual(matchPoint(200, 144));
  });

  it('takes the short way across the antimeridian', () => {
    const viewport = buildViewport({ center: { lat: 0, lon: 170 }, zoom: 2 });

    expect(projectCoordinate(viewport, { lat: 0, lon: -145 })).toEqual(matchPoint(328, 400));
  });

  it('is the inverse of unprojectPoint on a rotated map', () => {
    const viewport = buildViewport({ headingDeg: 215 });

    const coordinate = unprojectPoint(viewport, { x: 30, y: 700 });

    expect(projectCoordinate(viewport, coordinate)).toEqual(matchPoint(30, 700));
  });
});

describe('computeViewportBounds', () => {
  it('spans the height of the view in longitude when the heading is 90°', () => {
    const camera = { center: { lat: 0, lon: 0 }, zoom: 2, headingDeg: 90 };

    const bounds = computeViewportBounds({ camera, width: 256, height: 512 });

    expect(bounds.map(Math.round)).toEqual([-90, -41, 90, 41]);
  });

  it('ends at the antimeridian', () => {
    const [, , east] = computeViewportBounds(buildViewport({ center: { lat: 52, lon: 179.99 } }));

    expect(east).toBe(180);
  });
});

it('centers a position in an area of the view', () => {
  const camera = centerCameraInArea(buildViewport({ headingDeg: 40 }).camera, SIZE, TOP_AREA);

  expect(projectCoordinate(buildViewport(camera), CENTER)).toEqual(matchPoint(200, 150));
});

it('fits a circle to the shorter side of an area', () => {
  const zoom = computeCircleFitZoom(CENTER, 3, TOP_AREA);

  const eastPoint = projectCoordinate(buildViewport({ zoom }), computeDestination(CENTER, 3, 90));

  expect(eastPoint).toEqual(matchPoint(300, 400));
});

describe('fitCamera', () => {
  const fit = { size: SIZE, area: TOP_AREA, headingDeg: 0, maxZoom: 16 };

  it('puts the outermost coordinates on the edges of the area', () => {
    const north = computeDestination(CENTER, 1, 0);

    const viewport = buildViewport(fitCamera([CENTER, north], fit));

    expect(projectCoordinate(viewport, north)).toEqual(matchPoint(200, 50));
    expect(projectCoordinate(viewport, CENTER)).toEqual(matchPoint(200, 250));
  });

  it('uses maxZoom for a single coordinate', () => {
    expect(fitCamera([CENTER], fit).zoom).toBe(16);
  });

  it('fits the coordinates to 64 points when the area is empty', () => {
    const area = { left: 0, top: 100, right: 400, bottom: 100 };

    const { zoom } = fitCamera([CENTER, computeDestination(CENTER, 1, 0)], { ...fit, area });

    expect(zoom).toBeCloseTo(12.07, 2);
  });
});
