import { z } from 'zod';

import { MINUTE_MS, SECOND_MS } from '@/domain/time';

type Environment = Record<string, string | undefined>;

function createUrlSchema(protocol: RegExp, example: string): z.ZodURL {
  return z.url({ protocol, error: `expected a URL such as ${example}` });
}

function createListSchema(itemSchema: z.ZodType<string, string>): z.ZodType<string[]> {
  return z
    .string()
    .transform((list) => list.split(',').map((item) => item.trim()))
    .pipe(z.array(itemSchema));
}

const integerSchema = z.coerce.number().int();
const httpUrlSchema = createUrlSchema(/^https?$/, 'https://host')
  // fetch rejects such a URL with an error that quotes it, including an API key and a user's location.
  .refine((url) => !url.includes('@'), 'expected a URL without a user name or password')
  .transform((url) => url.replace(/\/$/, ''));
const addressRangeSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: 'expected an IP address or a CIDR range',
});
const fingerprintSchema = z
  .string()
  .toUpperCase()
  .regex(/^([\dA-F]{2}:){31}[\dA-F]{2}$/, 'expected 32 hexadecimal bytes separated by colons');

const serverSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'expected a URL such as postgres://user:password@host/name'),
  HOST: z.string().default('127.0.0.1'),
  PORT: integerSchema.min(0).max(65_535).default(3000),
  PUBLIC_URL: httpUrlSchema.optional(),
  TRUST_PROXY: createListSchema(addressRangeSchema).optional(),
  RATE_LIMIT_PER_MINUTE: integerSchema.min(1).default(1200),
  BLITZORTUNG_URLS: createListSchema(createUrlSchema(/^wss?$/, 'wss://host')).optional(),
  // The app calls a warning list out of date after 3 minutes.
  NWS_POLL_INTERVAL_MS: integerSchema
    .min(1)
    .max(2 * MINUTE_MS)
    .default(30 * SECOND_MS),
  IOS_APP_ID: z
    .string()
    .regex(/^[A-Z\d]{10}\.[\w.-]+$/, 'expected a team id and a bundle id, such as ABCDE12345.app.afterflash')
    .optional(),
  ANDROID_CERTIFICATE_FINGERPRINTS: createListSchema(fingerprintSchema).default([]),
  RADAR_INDEX_URL: httpUrlSchema.optional(),
  GFS_BASE_URL: httpUrlSchema.optional(),
});

const nwsSchema = z.object({ NWS_BASE_URL: httpUrlSchema, NWS_USER_AGENT: z.string() });
const apnsSchema = z.object({
  APNS_URL: createUrlSchema(/^https$/, 'https://host'),
  APNS_KEY_FILE: z.string(),
  APNS_KEY_ID: z.string(),
  APNS_TEAM_ID: z.string(),
  APNS_TOPIC: z.string(),
});
const fcmSchema = z.object({ FCM_BASE_URL: httpUrlSchema, FCM_SERVICE_ACCOUNT_FILE: z.string() });
const pirateWeatherSchema = z.object({
  PIRATE_WEATHER_BASE_URL: httpUrlSchema,
  PIRATE_WEATHER_API_KEY: z.string(),
});

/** A provider that needs several variables is undefined when none of them is set. */
export interface Config extends z.infer<typeof serverSchema> {
  nws?: z.infer<typeof nwsSchema>;
  apns?: z.infer<typeof apnsSchema>;
  fcm?: z.infer<typeof fcmSchema>;
  pirateWeather?: z.infer<typeof pirateWeatherSchema>;
}

/** The error names each invalid variable and omits its value, which can be a secret. */
function parseVariables<Schema extends z.ZodObject>(schema: Schema, variables: Environment): z.infer<Schema> {
  const { success, data, error } = schema.safeParse(variables);
  if (success) return data;
  const causes = error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return name in variables ? `${name}: ${message}` : `${name} is not set`;
  });
  throw new Error(`Invalid configuration. ${causes.join('; ')}`);
}

function parseProviderVariables<Schema extends z.ZodObject>(
  schema: Schema,
  variables: Environment,
): z.infer<Schema> | undefined {
  const isConfigured = Object.keys(schema.shape).some((name) => name in variables);
  return isConfigured ? parseVariables(schema, variables) : undefined;
}

/** An empty variable counts as unset. */
export function parseConfig(environment: Environment): Config {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  return {
    ...parseVariables(serverSchema, variables),
    nws: parseProviderVariables(nwsSchema, variables),
    apns: parseProviderVariables(apnsSchema, variables),
    fcm: parseProviderVariables(fcmSchema, variables),
    pirateWeather: parseProviderVariables(pirateWeatherSchema, variables),
  };
}
