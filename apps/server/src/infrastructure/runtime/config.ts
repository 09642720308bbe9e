import Joi from 'joi';
import { StartupError } from './startup-error';

const MIN_SECRET_LENGTH = 32;
const MIN_DISTINCT_SECRET_CHARACTERS = 10;

type ProcessRole = 'all' | 'api' | 'worker';

export interface ServerConfig {
  databaseUrl: string;
  jwtSecret: string;
  /** The address at which people open the web app. */
  publicUrl: string;
  /** The address that people enter in the phone app. It differs from `publicUrl` only in development. */
  apiUrl: string;
  /** Where each platform's phone app is installed from. */
  androidInstallUrl?: string;
  iosInstallUrl?: string;
  dataDirectory: string;
  host: string;
  port: number;
  logLevel: string;
  /** Whether this process serves the API, runs jobs, or does both. */
  processRole: ProcessRole;
  /** For each sign-in, in each process. */
  requestsPerMinute: number;
  /** The addresses or CIDR ranges of the reverse proxies whose X-Forwarded-For header is trusted. */
  trustedProxies: string[];
  /** Whether a webhook may use HTTP and addresses that are not public. */
  allowsPrivateWebhooks: boolean;
  /** The exported web app. When absent, only the API is served. */
  webDirectory?: string;
  /** Defaults to the migrations of this checkout. */
  migrationsDirectory?: string;
}

interface Settings {
  DATABASE_URL: string;
  JWT_SECRET: string;
  PUBLIC_URL: string;
  ANDROID_INSTALL_URL?: string;
  IOS_INSTALL_URL?: string;
  DATA_DIR: string;
  HOST: string;
  PORT: number;
  LOG_LEVEL: string;
  PROCESS_ROLE: ProcessRole;
  REQUESTS_PER_MINUTE: number;
  TRUSTED_PROXIES: string[];
  ALLOW_PRIVATE_WEBHOOKS: boolean;
}

const secretField = Joi.string()
  .min(MIN_SECRET_LENGTH)
  .custom((secret: string, helpers) =>
    new Set(secret).size >= MIN_DISTINCT_SECRET_CHARACTERS
      ? secret
      : helpers.message({ custom: '{{#label}} must be random, like the output of `openssl rand -hex 32`' }),
  );

const proxyField = Joi.string().ip().allow('loopback', 'linklocal', 'uniquelocal');

const proxyListField = Joi.string().custom((text: string, helpers) => {
  const proxies = text.split(',').map((proxy) => proxy.trim());
  return proxies.some((proxy) => proxyField.validate(proxy).error)
    ? helpers.message({ custom: '{{#label}} must list IP addresses or CIDR ranges, separated by commas' })
    : proxies;
});

const installUrlField = Joi.string().uri({ scheme: 'https' }).empty('');

const settingsSchema = Joi.object<Settings>({
  DATABASE_URL: Joi.string().required(),
  JWT_SECRET: secretField.required(),
  PUBLIC_URL: Joi.string()
    .uri({ scheme: ['http', 'https'] })
    .required(),
  ANDROID_INSTALL_URL: installUrlField,
  IOS_INSTALL_URL: installUrlField,
  DATA_DIR: Joi.string().required(),
  HOST: Joi.string().default('127.0.0.1'),
  PORT: Joi.number().port().default(3000),
  LOG_LEVEL: Joi.string().valid('debug', 'info', 'warn', 'error', 'silent').default('info'),
  PROCESS_ROLE: Joi.string().valid('all', 'api', 'worker').default('all'),
  REQUESTS_PER_MINUTE: Joi.number().integer().min(1).default(60_000),
  TRUSTED_PROXIES: proxyListField.default(['loopback']),
  ALLOW_PRIVATE_WEBHOOKS: Joi.boolean().default(false),
});

export const PERCENT_ENCODING_ADVICE =
  'write each /, #, ? or @ in the user or the password as %2F, %23, %3F or %40';

/** Whether the user or the password in `url` seems to contain a character that ends that part of a URL. */
export function hasUnencodedCredentials(url: string): boolean {
  return /[/#?@]/.test(/^\w+:\/\/(.*)@/.exec(url.replace(/\?\w+=.*/, ''))?.[1] ?? '');
}

/** Returns the validated environment variables, or throws a `StartupError` that names each bad one. */
export function parseSettings<Values>(
  schema: Joi.ObjectSchema<Values>,
  environment: NodeJS.ProcessEnv,
): Values {
  const result = schema.validate({ ...environment }, { abortEarly: false, allowUnknown: true });
  if (!result.error) return result.value;
  const hints = result.error.details
    .map(({ path }) => path.join())
    .filter((name) => hasUnencodedCredentials(environment[name] ?? ''))
    .map((name) => ` In ${name}, ${PERCENT_ENCODING_ADVICE}.`);
  throw new StartupError(`Invalid settings: ${result.error.message}.${hints[0] ?? ''}`);
}

export function readConfig(environment: NodeJS.ProcessEnv): ServerConfig {
  const settings = parseSettings(settingsSchema, environment);
  return {
    databaseUrl: settings.DATABASE_URL,
    jwtSecret: settings.JWT_SECRET,
    publicUrl: settings.PUBLIC_URL,
    apiUrl: new URL(settings.PUBLIC_URL).origin,
    androidInstallUrl: settings.ANDROID_INSTALL_URL,
    iosInstallUrl: settings.IOS_INSTALL_URL,
    dataDirectory: settings.DATA_DIR,
    host: settings.HOST,
    port: settings.PORT,
    logLevel: settings.LOG_LEVEL,
    processRole: settings.PROCESS_ROLE,
    requestsPerMinute: settings.REQUESTS_PER_MINUTE,
    trustedProxies: settings.TRUSTED_PROXIES,
    allowsPrivateWebhooks: settings.ALLOW_PRIVATE_WEBHOOKS,
  };
}
