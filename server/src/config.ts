import { isIP } from 'node:net';

import { boolean, number, object, string, ValidationError, type InferType } from 'yup';

function createIntegerSchema(min: number, max: number) {
  const message = `\${path} must be an integer from ${min} to ${max}, received \${originalValue}`;
  return number().typeError(message).integer(message).min(min, message).max(max, message);
}

/** The message omits the value, because a URL can contain a password. */
function createUrlSchema(schemes = ['http://', 'https://']) {
  return string().test('url', (value, { createError }) => {
    if (value === undefined) return true;
    if (!schemes.some((scheme) => value.startsWith(scheme))) {
      return createError({
        message: `\${path} must be a URL that starts with ${schemes.join(' or ')}`,
      });
    }
    return (
      URL.canParse(value) ||
      createError({
        message: '${path} is not a valid URL. In a password, percent-encode #, / and ?',
      })
    );
  });
}

function isAddressList(text: string): boolean {
  return text.split(',').every((entry) => isIP(entry.trim().replace(/\/\d+$/, '')) !== 0);
}

/** Paths are appended to a base URL, so it loses its trailing slash. */
function createBaseUrlSchema(defaultUrl: string) {
  return createUrlSchema()
    .transform((value: string) => value.replace(/\/+$/, ''))
    .default(defaultUrl);
}

/** Each key is an environment variable, and is described in docs/server.md. */
const configSchema = object({
  DATABASE_URL: createUrlSchema(['postgresql://', 'postgres://']).required(
    'DATABASE_URL is required, such as postgresql://user:password@localhost/drone_airspace',
  ),
  HOST: string().default('127.0.0.1'),
  PORT: createIntegerSchema(0, 65_535).default(8080),
  LOG_LEVEL: string().oneOf(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  TRUSTED_PROXIES: string().test(
    'addresses',
    '${path} must be comma-separated IP addresses or CIDR ranges, received ${value}',
    (value) => value === undefined || isAddressList(value),
  ),
  RATE_LIMIT_PER_MINUTE: createIntegerSchema(1, 1_000_000_000).default(600),
  RUN_JOBS: boolean()
    .typeError('RUN_JOBS must be true or false, received ${originalValue}')
    .default(true),
  UPSTREAM_USER_AGENT: string().default('drone-airspace-awareness'),
  FAA_FEATURE_SERVICES_URL: createBaseUrlSchema(
    'https://services6.arcgis.com/ssFJjBXIUyZDrSYZ/arcgis/rest/services',
  ),
  FAA_OBSTACLES_URL: createUrlSchema().default(
    'https://aeronav.faa.gov/Obst_Data/DAILY_DOF_CSV.ZIP',
  ),
  FAA_TFR_URL: createBaseUrlSchema('https://tfr.faa.gov'),
  OPEN_METEO_URL: createBaseUrlSchema('https://api.open-meteo.com'),
  OPEN_METEO_API_KEY: string(),
  NWS_URL: createBaseUrlSchema('https://api.weather.gov'),
  METAR_URL: createBaseUrlSchema('https://aviationweather.gov'),
  PIRATE_WEATHER_URL: createBaseUrlSchema('https://api.pirateweather.net'),
  PIRATE_WEATHER_API_KEY: string(),
  WEATHER_TIMEOUT_MS: createIntegerSchema(100, 9_000).default(6_000),
  TILE_URL_TEMPLATE: createUrlSchema()
    .matches(/(?=.*\{z\})(?=.*\{x\})(?=.*\{y\})/, '${path} must contain {z}, {x} and {y}')
    .default(
      'https://basemap.nationalmap.gov/arcgis/rest/services/USGSTopo/MapServer/tile/{z}/{y}/{x}',
    ),
  TILE_CACHE_DIRECTORY: string().default('.cache/tiles'),
  TILE_CACHE_MB: createIntegerSchema(1, 10_000_000).default(2_000),
});

export type Config = InferType<typeof configSchema>;
export type Environment = Record<string, string | undefined>;

/** Validates the environment. A blank variable counts as unset. The error lists every problem. */
export function parseConfig(environment: Environment): Config {
  const entries = Object.entries(environment)
    .map(([name, value = '']) => [name, value.trim()] as const)
    .filter(([, value]) => value !== '');
  try {
    return configSchema.validateSync(Object.fromEntries(entries), {
      abortEarly: false,
      stripUnknown: true,
    });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    throw new Error(['Invalid configuration:', ...new Set(error.errors)].join('\n  '));
  }
}
