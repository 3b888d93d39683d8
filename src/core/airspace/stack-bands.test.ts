import {
  buildAglLimit,
  buildAirspace,
  buildCircle,
  buildMslLimit,
  buildTfr,
  SURFACE,
} from '../../../dev/fakes/airspace/feature-builders';
import { buildStackBands } from './stack-bands';

const CIRCLE = buildCircle({ lat: 37.5, lon: -122.2 }, 2);
const OVERLYING = { reference: 'overlyingAirspace' };

function buildClass(name, floor, ceiling) {
  return buildAirspace(CIRCLE, { name, type: `class${name[0].toUpperCase()}`, floor, ceiling });
}

const classD = buildClass('d', SURFACE, buildMslLimit(1500));
const classE = buildClass('e', buildAglLimit(700), OVERLYING);
const classB = buildClass('b', buildMslLimit(4000), buildMslLimit(10_000));

function listClasses(volumes) {
  return buildStackBands(volumes, 0).map((band) => [
    band.classVolume?.id ?? null,
    band.ceiling.valueFt,
  ]);
}

describe('buildStackBands', () => {
  it('shows Class E only between the classes that take precedence', () => {
    expect(listClasses([classD, classE, classB])).toEqual([
      ['d', 1500],
      ['e', 4000],
      ['b', 10_000],
    ]);
  });

  it('starts with a band without a class below the lowest floor', () => {
    expect(listClasses([classB])).toEqual([
      [null, 4000],
      ['b', 10_000],
    ]);
  });

  it('leaves no band between a ceiling of 1,500 ft and a floor of 1,501 ft', () => {
    const classC = buildClass('c', buildMslLimit(1501), buildMslLimit(4000));

    expect(listClasses([classD, classC])).toEqual([
      ['d', 1500],
      ['c', 4000],
    ]);
  });

  it('extends a TFR through the bands below its ceiling', () => {
    const bands = buildStackBands(
      [classD, buildTfr(CIRCLE, { ceiling: buildMslLimit(3000) }), classB],
      0,
    );

    expect(bands.map((band) => band.overlayVolumes.length)).toEqual([1, 1, 0, 0]);
  });

  it('lists a Class E that never applies beside the one that does', () => {
    const higherClassE = buildClass('e6', buildAglLimit(1200), OVERLYING);

    const bands = buildStackBands([classD, classE, higherClassE], 0);

    expect(bands.map((band) => band.listedVolumes.map(({ id }) => id))).toEqual([
      ['d'],
      ['e', 'e6'],
    ]);
  });

  it('lists a volume whose limits are unknown', () => {
    const unknown = buildClass('e2', { reference: 'unknown' }, { reference: 'unknown' });

    expect(buildStackBands([unknown], null).flatMap((band) => band.listedVolumes)).toEqual([
      unknown,
    ]);
  });

  it('lists a volume whose AGL floor is estimated to be above its MSL ceiling', () => {
    const shelf = buildClass('c', buildAglLimit(1200), buildMslLimit(4000));

    expect(buildStackBands([shelf], 3500).flatMap((band) => band.listedVolumes)).toEqual([shelf]);
  });
});
