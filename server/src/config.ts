import { number, object, string, type StringSchema, ValidationError } from 'yup';

export interface ServerConfig {
  port: number;
  host: string;
  databasePath: string;
  /** Null disables the weather feeds, whose terms require a real contact. */
  weatherContact: string | null;
  metarUrl: string;
  forecastUrl: string;
  rateLimitPerMinute: number;
  trustProxy: boolean | string;
  /** `<team id>.<bundle id>`, or null when either is unset. */
  appleAppId: string | null;
  appStoreUrl: string | null;
}

function createUrlSchema(): StringSchema {
  return string().test(
    'url',
    '${path} must be an http or https URL',
    (url) => url === undefined || (/^https?:\/\//.test(url) && URL.canParse(url)),
  );
}

const integerSchema = number().typeError('${path} must be an integer').integer();

const environmentSchema = object({
  PORT: integerSchema.min(0).max(65_535).default(3000),
  HOST: string().default('127.0.0.1'),
  DATABASE_PATH: string().default('pitjet.sqlite'),
  WEATHER_CONTACT: string().matches(/^[ -~]+$/, '${path} must be an email address or URL in printable ASCII'),
  METAR_URL: createUrlSchema().default('https://aviationweather.gov/data/cache/metars.cache.csv.gz'),
  FORECAST_URL: createUrlSchema().default('https://api.met.no/weatherapi/locationforecast/2.0/compact'),
  RATE_LIMIT_PER_MINUTE: integerSchema.min(1).default(1200),
  TRUST_PROXY: string()
    .matches(
      /^(true|false|(?=.*[.:])[\da-f.:/, ]+)$/,
      '${path} must be true, false or a comma-separated list of proxy addresses',
    )
    .default('false'),
  APPLE_TEAM_ID: string(),
  PITJET_BUNDLE_ID: string(),
  PITJET_APP_STORE_URL: createUrlSchema(),
});

/** Throws an error that names every invalid variable. An empty variable counts as unset. */
export function readServerConfig(environment: Record<string, string | undefined>): ServerConfig {
  const definedVariables = Object.keys(environmentSchema.fields).map((name) => [
    name,
    environment[name]?.trim() || undefined,
  ]);
  try {
    const values = environmentSchema.validateSync(Object.fromEntries(definedVariables), { abortEarly: false });
    return {
      port: values.PORT,
      host: values.HOST,
      databasePath: values.DATABASE_PATH,
      weatherContact: values.WEATHER_CONTACT ?? null,
      metarUrl: values.METAR_URL,
      forecastUrl: values.FORECAST_URL,
      rateLimitPerMinute: values.RATE_LIMIT_PER_MINUTE,
      trustProxy: { true: true, false: false }[values.TRUST_PROXY] ?? values.TRUST_PROXY,
      appleAppId:
        values.APPLE_TEAM_ID && values.PITJET_BUNDLE_ID ? `${values.APPLE_TEAM_ID}.${values.PITJET_BUNDLE_ID}` : null,
      appStoreUrl: values.PITJET_APP_STORE_URL ?? null,
    };
  } catch (error) {
    throw error instanceof ValidationError ? new Error(`Invalid environment: ${error.errors.join('; ')}`) : error;
  }
}
