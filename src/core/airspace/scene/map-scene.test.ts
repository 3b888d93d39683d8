import { isInBoundingBox } from '@drone-airspace/contract';

import { buildExampleFeatures } from '../../../../dev/fakes/airspace/example-features';
import {
  buildAirspace,
  buildCircle,
  buildObstruction,
} from '../../../../dev/fakes/airspace/feature-builders';
import { DEFAULT_CENTER, offsetFromCenter } from '../../../../dev/simulator/encoders';
import { buildAirspaceData, buildSceneOptions } from '../../../../test/builders/airspace';
import { computeDistanceNm } from '../../geo/geodesy';
import { projectCoordinate } from '../../geo/projection';
import { createPointReport } from '../airspace-queries';
import { buildMapScene } from './map-scene';

const classD = buildAirspace(buildCircle(DEFAULT_CENTER, 3));

function buildScene(features, camera = {}, options = {}) {
  return buildMapScene(buildAirspaceData(features), { ...buildSceneOptions(camera), ...options });
}

describe('volumes', () => {
  it('keeps a volume in the margin and culls one beyond it', () => {
    const airspace = [
      buildAirspace(buildCircle(offsetFromCenter(6, 270), 1), { name: 'margin' }),
      buildAirspace(buildCircle(offsetFromCenter(12, 270), 1), { name: 'beyond' }),
    ];

    expect(buildScene({ airspace }).volumes.map(({ id }) => id)).toEqual(['margin']);
  });

  it('draws a volume once when two cells contain it', () => {
    const center = { lat: 37.5, lon: -122 };

    expect(
      buildScene({ airspace: [buildAirspace(buildCircle(center, 3))] }, { center }).volumes,
    ).toHaveLength(1);
  });

  it('draws the selected volume although its layer is hidden', () => {
    const options = { layerVisibility: { classD: false }, selectedVolumeId: classD.id };

    expect(buildScene({ airspace: [classD] }, {}, options).volumes).toEqual([classD]);
  });
});

describe('labels', () => {
  it('keeps a label in position during a small pan', () => {
    const [label] = buildScene({ airspace: [classD] }).labels;

    const [pannedLabel] = buildScene(
      { airspace: [classD] },
      { center: offsetFromCenter(1, 45) },
    ).labels;

    expect(pannedLabel.position).toEqual(label.position);
  });

  it('keeps a label above the attribution at the bottom of the free area', () => {
    const freeArea = { left: 0, top: 0, right: 390, bottom: 380 };

    const [label] = buildScene({ airspace: [classD] }, {}, { freeArea }).labels;

    expect(projectCoordinate(buildSceneOptions().viewport, label.position).y).toBeLessThan(338);
  });

  it('keeps a label away from the ownship', () => {
    const [label] = buildScene(
      { airspace: [classD] },
      {},
      { clearPositions: [DEFAULT_CENTER] },
    ).labels;

    expect(computeDistanceNm(label.position, DEFAULT_CENTER)).toBeGreaterThan(1);
  });
});

describe('obstructions', () => {
  it.each([
    [9, [1000]],
    [12, [1000, 250]],
    [15, [1000, 250, 30]],
  ])('at zoom %d draws the heights %j', (zoom, expected) => {
    const isDrawn = (heightAglFt) =>
      buildScene(
        { obstructions: [buildObstruction('1', DEFAULT_CENTER, { heightAglFt })] },
        { zoom },
      ).obstructions.length > 0;

    expect([1000, 250, 30].filter(isDrawn)).toEqual(expected);
  });

  it('draws the taller of two that overlap', () => {
    const obstructions = [
      buildObstruction('short', DEFAULT_CENTER, { heightAglFt: 300 }),
      buildObstruction('tall', offsetFromCenter(0.1, 0), { heightAglFt: 600 }),
    ];

    expect(buildScene({ obstructions }).obstructions.map(({ id }) => id)).toEqual(['tall']);
  });

  it('draws at most 60', () => {
    const obstructions = Array.from({ length: 2000 }, (_, index) =>
      buildObstruction(String(index), offsetFromCenter(index / 250, index * 37)),
    );

    expect(buildScene({ obstructions }).obstructions).toHaveLength(60);
  });
});

describe('the facility map', () => {
  it('is hidden at the first zoom', () => {
    expect(buildScene(buildExampleFeatures()).facilityPatches).toEqual([]);
  });

  it('draws at each point the one ceiling that a tap reports', () => {
    const data = buildAirspaceData(buildExampleFeatures());
    const positions = Array.from({ length: 150 }, (_, index) =>
      offsetFromCenter(index / 100, index * 37),
    );

    const { facilityPatches } = buildMapScene(data, buildSceneOptions({ zoom: 13 }));

    const drawnCeilings = positions.map(({ lat, lon }) =>
      facilityPatches
        .filter(({ bounds }) => isInBoundingBox(bounds, lat, lon))
        .map((patch) => patch.ceilingAglFt),
    );
    const reportedCells = positions.map(
      (position) => createPointReport(data, position).facilityCell,
    );
    expect(drawnCeilings).toEqual(reportedCells.map((cell) => (cell ? [cell.ceilingAglFt] : [])));
    expect(new Set(drawnCeilings.flat()).size).toBeGreaterThan(1);
  });
});
