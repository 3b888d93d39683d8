import { rankFindings, type Finding, type PreflightInput } from './finding';
import { selectFlightWeather } from './flight-weather';
import { checkAirports } from './rules/airports';
import { checkClouds } from './rules/clouds';
import { checkControlledAirspace } from './rules/controlled-airspace';
import { checkDataGaps } from './rules/data-gaps';
import { checkDaylight } from './rules/daylight';
import { checkHeightLimit } from './rules/height-limit';
import { checkObstructions } from './rules/obstructions';
import { checkPrecipitation } from './rules/precipitation';
import { checkSpecialAirspace } from './rules/special-airspace';
import { checkStadiums } from './rules/stadiums';
import { checkTextNotices } from './rules/text-notices';
import { checkTfrs } from './rules/tfrs';
import { checkVisibility } from './rules/visibility';
import { checkWeatherAlerts } from './rules/weather-alerts';
import { checkWind } from './rules/wind';
import { listSourceAges, type SourceAge } from './source-ages';
import { computeVerdict, type Verdict } from './verdict';

export interface PreflightResult {
  input: PreflightInput;
  verdict: Verdict;
  /** Most severe first. */
  findings: Finding[];
  sourceAges: SourceAge[];
}

function checkWeather(input: PreflightInput): Finding[] {
  if (input.weather === null) return [];
  const weather = selectFlightWeather(input.weather, input.plan);
  // Without any conditions, the finding of `checkDataGaps` replaces four unknown ones.
  const hasConditions = weather.conditions.length > 0 || weather.hours.length > 0;
  const rules = hasConditions
    ? [checkWeatherAlerts, checkPrecipitation, checkWind, checkVisibility, checkClouds]
    : [checkWeatherAlerts];
  return rules.flatMap((checkRule) => checkRule(weather, input));
}

/** Findings of equal status are displayed in this order. */
const RULES = [
  checkDataGaps,
  checkSpecialAirspace,
  checkControlledAirspace,
  checkTfrs,
  checkStadiums,
  checkHeightLimit,
  checkAirports,
  checkObstructions,
  checkWeather,
  checkDaylight,
  checkTextNotices,
];

export function runPreflight(input: PreflightInput): PreflightResult {
  const findings = rankFindings(RULES.flatMap((checkRule) => checkRule(input)));
  return {
    input,
    findings,
    verdict: computeVerdict(findings, input.site.coverage.status === 'sample'),
    sourceAges: listSourceAges(input),
  };
}
