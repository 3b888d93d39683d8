import type { WeatherPosition } from '@drone-airspace/contract';
import { LRUCache } from 'lru-cache';
import { ValidationError } from 'yup';

import { getErrorMessage } from '../error-message';
import { SHARED_CACHE_OPTIONS } from '../http/cache-options';
import type { ServerContext } from '../server-context';
import type { UpstreamClient } from '../upstream/upstream-client';
import type { WeatherParts } from './build-snapshot';
import { buildMetarUrl, parseMetars } from './metar';
import { buildNwsAlertsUrl, isOutsideNwsCoverage, parseNwsAlerts } from './nws-alerts';
import { buildForecastUrl, parseForecast } from './open-meteo';
import { buildNowcastUrl, parseNowcast } from './pirate-weather';

const FORECAST_TTL_MS = 10 * 60_000;
const METAR_TTL_MS = 5 * 60_000;
const MAX_CACHED_REPLY_COUNT = 2000;

/** A validation message quotes the invalid value, which can hold the position. */
function describeFailure(error: unknown): string {
  if (error instanceof ValidationError) return `Invalid reply at "${error.path ?? ''}"`;
  return getErrorMessage(error);
}

/** Returns a function that calls the upstreams in parallel. One failure leaves the other parts. */
export function createWeatherPartsLoader(
  { config, logger }: ServerContext,
  client: UpstreamClient,
): (position: WeatherPosition) => Promise<WeatherParts> {
  function fetchJson(url: string, headers?: Record<string, string>): Promise<unknown> {
    return client.getJson(url, { headers, signal: AbortSignal.timeout(config.WEATHER_TIMEOUT_MS) });
  }

  /** Keyed by URL. Concurrent calls share one request, and a failure is not cached. */
  function createReplyCache<Reply extends object>(
    ttlMs: number,
    parseReply: (body: unknown) => Reply,
    headers?: Record<string, string>,
  ) {
    return new LRUCache<string, Reply>({
      ...SHARED_CACHE_OPTIONS,
      max: MAX_CACHED_REPLY_COUNT,
      ttl: ttlMs,
      fetchMethod: async (url) => parseReply(await fetchJson(url, headers)),
    });
  }

  async function fetchNwsAlerts(position: WeatherPosition): Promise<WeatherParts['nwsAlerts']> {
    try {
      const url = buildNwsAlertsUrl(config.NWS_URL, position);
      return parseNwsAlerts(await fetchJson(url, { accept: 'application/geo+json' }));
    } catch (error) {
      if (isOutsideNwsCoverage(error)) return 'notCovered';
      throw error;
    }
  }

  async function settlePart<Part>(
    part: keyof WeatherParts,
    reply: Promise<Part> | undefined,
  ): Promise<Part | null> {
    try {
      return (await reply) ?? null;
    } catch (error) {
      logger.warn({ part, reason: describeFailure(error) }, 'Weather upstream failed');
      return null;
    }
  }

  const forecastCache = createReplyCache(FORECAST_TTL_MS, parseForecast);
  const metarCache = createReplyCache(METAR_TTL_MS, parseMetars);
  const nowcastCache =
    config.PIRATE_WEATHER_API_KEY === undefined
      ? null
      : createReplyCache(FORECAST_TTL_MS, parseNowcast, { apikey: config.PIRATE_WEATHER_API_KEY });

  return async (position) => {
    const forecastUrl = buildForecastUrl(
      config.OPEN_METEO_URL,
      config.OPEN_METEO_API_KEY,
      position,
    );
    const metarUrl = buildMetarUrl(config.METAR_URL, position);
    const nowcastUrl = buildNowcastUrl(config.PIRATE_WEATHER_URL, position);
    const [forecast, nwsAlerts, metars, nowcast] = await Promise.all([
      settlePart('forecast', forecastCache.forceFetch(forecastUrl)),
      settlePart('nwsAlerts', fetchNwsAlerts(position)),
      settlePart('metars', metarCache.forceFetch(metarUrl)),
      settlePart('nowcast', nowcastCache?.forceFetch(nowcastUrl)),
    ]);
    return { forecast, nwsAlerts, metars, nowcast };
  };
}
