import type { Metar } from '@drone-airspace/contract';

import { METERS_PER_FOOT } from '../../units/conversions';
import { formatDistance, formatLength } from '../../units/format-quantity';
import type { Finding, PreflightInput } from '../finding';
import { findExtreme, isComplete, type FlightWeather } from '../flight-weather';

const MIN_VERTICAL_CLEARANCE_FT = 500;
const MIN_HORIZONTAL_CLEARANCE_FT = 2000;
/** Two eighths of the sky, which a METAR reports as "few". */
const MAX_CLEAR_SKY_PERCENT = 25;
/** Captures the cover and hundreds of feet. A METAR lists its layers from the lowest up. */
const PARTIAL_LAYER_PATTERN = / (FEW|SCT)(\d{3})/;
/** Cloud bases are reported in steps of 100 ft. */
const BASE_RESOLUTION_FT = 100;

type Assessment = Pick<Finding, 'status' | 'title' | 'subtitle' | 'note'>;

/** The clearance applies to every cloud, so a layer under the ceiling counts too. */
function findLowestLayer({ ceilingAglFt, rawText }: Metar) {
  const [, cover, hundredsFt] = PARTIAL_LAYER_PATTERN.exec(rawText.replace(/ RMK .*/, '')) ?? [];
  const baseAglFt = hundredsFt === undefined ? Infinity : Number(hundredsFt) * 100;
  if (baseAglFt < (ceilingAglFt ?? Infinity)) {
    return { baseAglFt, name: cover === 'FEW' ? 'Few clouds at' : 'Scattered clouds at' };
  }
  return ceilingAglFt === null ? null : { baseAglFt: ceilingAglFt, name: 'Ceiling' };
}

/** A site below the station gets no credit, because a cloud base can follow the terrain down. */
function computeRiseAboveStationFt(metar: Metar, { site, weather }: PreflightInput): number {
  const siteElevationM =
    site.measuredGroundMslFt === null
      ? (weather?.elevationM ?? null)
      : site.measuredGroundMslFt * METERS_PER_FOOT;
  if (siteElevationM === null || metar.elevationM === null) return 0;
  const riseFt = Math.max(0, siteElevationM - metar.elevationM) / METERS_PER_FOOT;
  return Math.round(riseFt / BASE_RESOLUTION_FT) * BASE_RESOLUTION_FT;
}

function assessObservation(metar: Metar, input: PreflightInput): Assessment | null {
  const { plan, units } = input;
  const station = `${metar.stationId}, ${formatDistance(metar.distanceNm, units)} away`;
  const layer = findLowestLayer(metar);
  if (layer === null) {
    if (metar.hasCeiling !== false) return null;
    return { status: 'clear', title: 'No cloud ceiling', subtitle: `Observed at ${station}` };
  }

  const riseFt = computeRiseAboveStationFt(metar, input);
  const baseAglFt = Math.max(0, layer.baseAglFt - riseFt);
  const maxHeightAglFt = baseAglFt - MIN_VERTICAL_CLEARANCE_FT;
  const hasClearance = plan.heightAglFt <= maxHeightAglFt;
  const clearance = formatLength(MIN_VERTICAL_CLEARANCE_FT, units);
  const advice =
    maxHeightAglFt > 0
      ? `Stay under ${formatLength(maxHeightAglFt, units)} to keep ${clearance} clear`
      : `Too low to stay ${clearance} below`;
  return {
    status: hasClearance ? 'clear' : 'caution',
    title: `${layer.name} ${formatLength(baseAglFt, units)}`,
    subtitle: hasClearance ? `At least ${clearance} above your flight` : advice,
    note: `Observed at ${station}${riseFt > 0 ? `, and lowered by the ${formatLength(riseFt, units)} that this spot is above the station` : ''}.`,
  };
}

/** The forecast has cloud cover, but no cloud base. */
function assessForecast(weather: FlightWeather): Assessment {
  const coversPercent = weather.conditions.map(({ cloudCoverPercent }) => cloudCoverPercent);
  const coverPercent = findExtreme(Math.max, coversPercent);
  if (coverPercent === null) {
    return { status: 'caution', title: 'Cloud base unknown', subtitle: 'Judge it on site' };
  }
  const cover = `${Math.round(coverPercent)}% cover forecast`;
  const isClear =
    coverPercent <= MAX_CLEAR_SKY_PERCENT &&
    isComplete(weather, coversPercent) &&
    weather.snapshot.metarStatus !== 'unavailable';
  return isClear
    ? { status: 'clear', title: 'Few or no clouds', subtitle: cover }
    : { status: 'caution', title: 'Cloud base unknown', subtitle: `${cover} · judge it on site` };
}

/** 14 CFR 107.51(d). */
export function checkClouds(weather: FlightWeather, input: PreflightInput): Finding[] {
  const vertical = formatLength(MIN_VERTICAL_CLEARANCE_FT, input.units);
  const horizontal = formatLength(MIN_HORIZONTAL_CLEARANCE_FT, input.units);
  const observation = weather.metar && assessObservation(weather.metar, input);
  return [
    {
      id: 'clouds',
      topic: 'clouds',
      explanation: `Part 107 requires you to stay ${vertical} below clouds, and ${horizontal} from them horizontally.`,
      ...(observation ?? assessForecast(weather)),
    },
  ];
}
