import type {
  AirportType,
  AirspaceFeature,
  DatasetName,
  TfrCategory,
  TfrFeature,
} from '@drone-airspace/contract';

import { isTfr, type VolumeType } from './volume';

const ACRONYMS = new Set(
  'AAF AFB AFS ANG ARB ARTCC ATCT DC DOD DOE FAA FRZ II III MCAS MOA NAF NAS NASA NOLF SFRA TRACON UC UCSF US USAF USCG USMC VA'.split(
    ' ',
  ),
);

/** The abbreviations of the FAA's Digital Obstacle File. Other types are plain words. */
const OBSTRUCTION_TYPE_NAMES: Record<string, string> = {
  'AG EQUIP': 'Farm equipment',
  BLDG: 'Building',
  'BLDG-TWR': 'Building with tower',
  CATENARY: 'Wire span',
  'COOL TWR': 'Cooling tower',
  'CTRL TWR': 'Control tower',
  'ELEC SYS': 'Electrical system',
  'GEN UTIL': 'Utility structure',
  'HEAT COOL SYSTEM': 'Heating or cooling system',
  LGTHOUSE: 'Lighthouse',
  MET: 'Weather tower',
  NAVAID: 'Navigation aid',
  'T-L TWR': 'Power line tower',
  WINDMILL: 'Wind turbine',
};

const TFR_NAMES: Record<TfrCategory, string> = {
  security: 'Security TFR',
  vip: 'VIP TFR',
  hazard: 'Hazard TFR',
  event: 'Air show or sports TFR',
  publicGathering: 'Public gathering TFR',
  spaceOperations: 'Space operations TFR',
  other: 'TFR',
};

export const VOLUME_TYPE_NAMES: Record<VolumeType, string> = {
  classB: 'Class B',
  classC: 'Class C',
  classD: 'Class D',
  classE: 'Class E',
  tfr: 'Temporary flight restriction',
  prohibited: 'Prohibited area',
  restricted: 'Restricted area',
  militaryOperations: 'Military operations area',
  warning: 'Warning area',
  alert: 'Alert area',
  danger: 'Danger area',
  specialFlightRules: 'Special flight rules area',
  flightRestrictedZone: 'Flight restricted zone',
  nationalSecurity: 'National security area',
  stadium: 'Stadium',
};

export const AIRPORT_TYPE_NAMES: Record<AirportType, string> = {
  airport: 'Airport',
  heliport: 'Heliport',
  seaplaneBase: 'Seaplane base',
  ultralight: 'Ultralight field',
  gliderport: 'Gliderport',
  balloonport: 'Balloonport',
};

const DATASET_LABELS: Record<DatasetName, string> = {
  'class-airspace': 'controlled airspace',
  'special-use': 'special use areas',
  'boundary-airspace': 'special flight rules areas',
  'national-security': 'national security areas',
  'part-time-national-security': 'part-time security areas',
  stadiums: 'stadiums',
  airports: 'airports',
  'facility-map': 'the facility map',
  obstacles: 'obstructions',
};

function capitalizeWord(word: string): string {
  return word.charAt(0) + word.slice(1).toLowerCase();
}

/** Converts the FAA's upper case to title case. Acronyms and designators such as R-2531A stay. */
export function formatFaaName(name: string): string {
  if (name !== name.toUpperCase()) return name;
  return name.replace(/[A-Z\d]+(?:'S\b)?/g, (word) =>
    ACRONYMS.has(word) || /\d/.test(word) ? word : capitalizeWord(word),
  );
}

export function formatVolumeName(feature: AirspaceFeature | TfrFeature): string {
  return isTfr(feature)
    ? TFR_NAMES[feature.properties.category]
    : formatFaaName(feature.properties.name);
}

export function formatObstructionType(type: string): string {
  return OBSTRUCTION_TYPE_NAMES[type] ?? capitalizeWord(type);
}

export function formatDatasetNames(names: readonly DatasetName[]): string {
  return names.map((name) => DATASET_LABELS[name]).join(', ');
}
