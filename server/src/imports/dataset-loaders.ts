import type { DatasetName } from '@drone-airspace/contract';

import type { LoadContext } from './copy-records';
import { loadAirspace } from './load-airspace';
import { loadPoints } from './load-points';
import type { LoadSummary } from './load-summary';
import { ObstacleNumberSet } from './obstacle-number-set';
import { parseAirport } from './records/airports';
import {
  parseBoundaryAirspace,
  parseClassAirspace,
  parseSpecialUseAirspace,
} from './records/charted-airspace';
import {
  parseNationalSecurityArea,
  parsePartTimeNationalSecurityArea,
  parseStadium,
} from './records/drone-restrictions';
import { parseFacilityMapCell } from './records/facility-map';
import { parseObstacle } from './records/obstacles';

export const DATASET_LOADERS: Record<DatasetName, (context: LoadContext) => Promise<LoadSummary>> =
  {
    'class-airspace': (context) => loadAirspace(context, parseClassAirspace),
    'special-use': (context) => loadAirspace(context, parseSpecialUseAirspace),
    'boundary-airspace': (context) => loadAirspace(context, parseBoundaryAirspace),
    'national-security': (context) => loadAirspace(context, parseNationalSecurityArea),
    'part-time-national-security': (context) =>
      loadAirspace(context, parsePartTimeNationalSecurityArea),
    stadiums: (context) => loadAirspace(context, parseStadium),
    airports: (context) => loadPoints(context, parseAirport),
    'facility-map': (context) => loadPoints(context, parseFacilityMapCell),
    obstacles: (context) => loadPoints(context, parseObstacle, new ObstacleNumberSet()),
  };
