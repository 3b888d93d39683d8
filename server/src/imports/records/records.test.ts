import {
  buildAirport,
  buildClassAirspace,
  buildFacilityCell,
  buildSecurityArea,
  buildSpecialUseArea,
} from '../../../../dev/server/faa/faa-records';
import { createFeatureRecord } from '../sources/geojson-file';
import { parseAirport } from './airports';
import { parseAltitudeText } from './altitude-limits';
import {
  parseBoundaryAirspace,
  parseClassAirspace,
  parseSpecialUseAirspace,
} from './charted-airspace';
import { parsePartTimeNationalSecurityArea } from './drone-restrictions';
import { parseFacilityMapCell } from './facility-map';

function parseProperties(parseRecord, feature) {
  return parseRecord(createFeatureRecord(feature, 1))?.properties ?? null;
}

describe('altitude limits', () => {
  it('reads a floor of 700 SFC as 700 ft above the ground', () => {
    const { floor } = parseProperties(parseClassAirspace, buildClassAirspace({ LOWER_VAL: 700 }));

    expect(floor).toEqual({ reference: 'agl', valueFt: 700 });
  });

  it.each([
    [
      { UPPER_VAL: '1000', UPPER_CODE: 'SFC' },
      { reference: 'agl', valueFt: 1_000 },
    ],
    [{ UPPER_VAL: '-9998', UPPER_CODE: 'UNLTD', UPPER_UOM: 'FL' }, { reference: 'unlimited' }],
    [{ UPPER_VAL: '0', UPPER_CODE: 'BYNOTAM' }, { reference: 'unknown' }],
    [{ UPPER_VAL: -9998, UPPER_DESC: 'AA' }, { reference: 'overlyingAirspace' }],
    [{ UPPER_VAL: -9998 }, { reference: 'unknown' }],
    [{ UPPER_VAL: '<Null>' }, { reference: 'unknown' }],
    [
      { UPPER_VAL: '180', UPPER_UOM: 'FL' },
      { reference: 'flightLevel', valueFt: 18_000 },
    ],
    [{ UPPER_DESC: 'TNI' }, { reference: 'msl', valueFt: 5_000, isExclusive: true }],
    [{ UPPER_CODE: null }, { reference: 'unknown', valueFt: 5_000 }],
  ])('reads the ceiling %j as %j', (attributes, expectedCeiling) => {
    const { ceiling } = parseProperties(parseSpecialUseAirspace, buildSpecialUseArea(attributes));

    expect(ceiling).toEqual(expectedCeiling);
  });

  it.each([
    ["400' AGL", { reference: 'agl', valueFt: 400 }],
    ["2,000' MSL", { reference: 'msl', valueFt: 2_000 }],
    ["400'", { reference: 'unknown', valueFt: 400 }],
    ['See NOTAM', { reference: 'unknown' }],
  ])('reads the text %s as %j', (text, expectedLimit) => {
    expect(parseAltitudeText(text)).toEqual(expectedLimit);
  });
});

describe('class airspace', () => {
  it.each([
    ['a Mode C veil', { TYPE_CODE: 'MODE-C', LOCAL_TYPE: 'MODE C' }],
    ['Class A', { LOCAL_TYPE: 'CLASS_A' }],
    ['a foreign control zone', { TYPE_CODE: 'CTR', LOCAL_TYPE: '', CLASS: 'C' }],
    ['a cross-border control area', { NAME: 'SAMPLE ACC (XB)', LOCAL_TYPE: 'CLASS_E' }],
  ])('skips %s', (_description, attributes) => {
    expect(parseProperties(parseClassAirspace, buildClassAirspace(attributes))).toBeNull();
  });

  it('keeps the Class E subtype', () => {
    const feature = buildClassAirspace({ LOCAL_TYPE: 'CLASS_E2' });

    expect(parseProperties(parseClassAirspace, feature)).toMatchObject({
      type: 'classE',
      classESubtype: 'E2',
    });
  });

  it('does not mark a part-time Class D as continuous', () => {
    const feature = buildClassAirspace({ WKHR_CODE: 'NOTAM' });

    expect(parseProperties(parseClassAirspace, feature).isContinuous).toBe(false);
  });

  it.each([
    [{ LOCAL_TYPE: 'SFRA', SECTOR: 'DC SFRA' }, 'specialFlightRules'],
    [{ LOCAL_TYPE: 'SFRA', SECTOR: 'DC FRZ' }, 'flightRestrictedZone'],
    [{ LOCAL_TYPE: 'ARTCC_L' }, undefined],
  ])('classifies the boundary record %j as %s', (attributes, expectedType) => {
    expect(parseProperties(parseBoundaryAirspace, buildClassAirspace(attributes))?.type).toBe(
      expectedType,
    );
  });
});

describe('national security areas', () => {
  it('omits the contact details', () => {
    const feature = buildSecurityArea({
      POC: 'Duty officer 202-555-0100',
      ADVISENOTE: 'Call 202-555-0100',
    });

    expect(
      JSON.stringify(parseProperties(parsePartTimeNationalSecurityArea, feature)),
    ).not.toContain('555-0100');
  });

  it('keeps the announced activation of a part-time area', () => {
    const feature = buildSecurityArea({ ACTIVETIME: 1_800_000_000_000, ENDTIME: null });

    expect(parseProperties(parsePartTimeNationalSecurityArea, feature)).toMatchObject({
      isContinuous: false,
      activeFrom: '2027-01-15T08:00:00.000Z',
      activeTo: null,
    });
  });
});

describe('facility map', () => {
  it('keeps a ceiling of 0 ft', () => {
    expect(
      parseProperties(parseFacilityMapCell, buildFacilityCell({ CEILING: 0 })).ceilingAglFt,
    ).toBe(0);
  });

  it('rejects a cell without a ceiling', () => {
    expect(() =>
      parseProperties(parseFacilityMapCell, buildFacilityCell({ CEILING: null })),
    ).toThrow('CEILING is missing');
  });

  it.each([
    [{}, true],
    [{ APT1_Enabled: '' }, false],
    [{ APT2_FAAID: 'NUQ', APT2_Enabled: null }, false],
  ])('reads LAANC availability from %j as %s', (attributes, expectedFlag) => {
    expect(
      parseProperties(parseFacilityMapCell, buildFacilityCell(attributes)).isLaancEnabled,
    ).toBe(expectedFlag);
  });
});

describe('airports', () => {
  it('skips a closed airport', () => {
    expect(parseProperties(parseAirport, buildAirport({ OPERSTATUS: 'CLOSED' }))).toBeNull();
  });

  it('keeps an unknown elevation distinct from sea level', () => {
    expect(
      parseProperties(parseAirport, buildAirport({ ELEVATION: null })).elevationMslFt,
    ).toBeNull();
  });
});
