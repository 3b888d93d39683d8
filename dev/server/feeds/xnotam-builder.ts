import type { Position } from 'geojson';

/** Times are UTC without a designator, as the FAA writes them. */
interface FakeSchedule {
  from?: string;
  to?: string;
  /** The start and the end of a daily window, as `hh:mm`. */
  daily?: [string, string];
}

type FakeLimit = [value: number, unit: 'FT' | 'FL', code: 'HEI' | 'ALT'];

interface FakeArea {
  name?: string;
  floor?: FakeLimit;
  ceiling?: FakeLimit;
  schedules?: FakeSchedule[];
  dayCodes?: string[];
  ring?: Position[];
  circle?: { center: Position; radiusNm: number };
  operators?: string[];
}

export interface FakeNotice extends Omit<FakeSchedule, 'daily'> {
  notamId: string;
  type?: string;
  location?: string;
  revision?: string;
  regulation?: string;
  purpose?: string;
  text?: string;
  areas: FakeArea[];
}

/** Omits the element when `content` is undefined. The content is not escaped. */
function buildElement(name: string, content: string | number | string[] | undefined): string {
  return content === undefined ? '' : `<${name}>${[content].flat().join('')}</${name}>`;
}

function buildVertex(codeType: string, [lon = 0, lat = 0]: Position, radiusNm?: number): string {
  return buildElement('Avx', [
    buildElement('codeType', codeType),
    buildElement('geoLat', `${Math.abs(lat)}${lat < 0 ? 'S' : 'N'}`),
    buildElement('geoLong', `${Math.abs(lon)}${lon < 0 ? 'W' : 'E'}`),
    buildElement('valRadiusArc', radiusNm),
    buildElement('uomRadiusArc', radiusNm === undefined ? undefined : 'NM'),
  ]);
}

function buildLimit(suffix: 'Lower' | 'Upper', [value, unit, code]: FakeLimit = [0, 'FT', 'HEI']) {
  return [
    buildElement(`codeDistVer${suffix}`, code),
    buildElement(`valDistVer${suffix}`, value),
    buildElement(`uomDistVer${suffix}`, unit),
  ];
}

function buildScheduleGroup({ from, to, daily }: FakeSchedule): string {
  return buildElement('ScheduleGroup', [
    buildElement('isTimeSeparate', daily ? 'TRUE' : 'FALSE'),
    buildElement('dateEffective', from),
    buildElement('dateExpire', to),
    buildElement('startTime', daily && `2020-06-15T${daily[0]}:00`),
    buildElement('endTime', daily && `2020-01-01T${daily[1]}:00`),
  ]);
}

function buildAreaGroup(area: FakeArea): string {
  const { ring, circle, schedules = [], dayCodes = [], operators = [] } = area;
  return buildElement('TFRAreaGroup', [
    buildElement('aseTFRArea', [
      buildElement('txtName', area.name),
      ...buildLimit('Lower', area.floor),
      ...buildLimit('Upper', area.ceiling),
      ...dayCodes.map((dayCode) => buildElement('dayCode', dayCode)),
      ...schedules.map(buildScheduleGroup),
    ]),
    ...operators.map((operator) => buildElement('Aac', buildElement('codeOpr', operator))),
    buildElement(
      'abdMergedArea',
      ring?.map((position) => buildVertex('GRC', position)),
    ),
    buildElement(
      'aseShapes',
      circle && buildElement('Abd', buildVertex('CIR', circle.center, circle.radiusNm)),
    ),
  ]);
}

/** Writes an XNOTAM document. Like the FAA's, it has a byte order mark and contact fields. */
export function buildXnotam(notice: FakeNotice): string {
  const [yearDigit = '', sequenceNumber] = notice.notamId.split('/');
  const noticeElement = buildElement('Not', [
    buildElement('NotUid', [
      buildElement('dateIndexYear', `202${yearDigit}`),
      buildElement('noSeqNo', sequenceNumber),
    ]),
    buildElement('dateEffective', notice.from),
    buildElement('dateExpire', notice.to),
    buildElement('codeTimeZone', 'PST'),
    buildElement('txtNamePOC', 'DUTY OFFICER'),
    buildElement('txtAddrPOCPhone', '650-555-0142'),
    buildElement('txtDescrPurpose', notice.purpose),
    buildElement('TfrNot', [
      buildElement('codeType', notice.regulation),
      ...notice.areas.map(buildAreaGroup),
    ]),
    buildElement('txtDescrUSNS', notice.text),
    buildElement('txtDescrTraditional', 'TEMPLATE TEXT THAT IS NOT THE NOTICE'),
  ]);
  return `\uFEFF<XNOTAM-Update version="0.1"><Group><Add>${noticeElement}</Add></Group></XNOTAM-Update>`;
}

export function buildTfrList(notices: readonly FakeNotice[]) {
  return notices.map(({ notamId, type = 'SECURITY', location = 'USA', revision = '1' }) => ({
    notam_id: notamId,
    type,
    description: `${location}, Monday, March 1, 2027 UTC`,
    mod_abs_time: revision,
  }));
}
