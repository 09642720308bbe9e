import Joi from 'joi';
import { StartupError } from './startup-error';

export interface ServerConfig {
  databaseUrl: string;
  jwtSecret: string;
  /** The address at which people open the web app. */
  publicUrl: string;
  dataDirectory: string;
  host: string;
  port: number;
  logLevel: string;
  /** The addresses or CIDR ranges of the reverse proxies whose X-Forwarded-For header is believed. */
  trustedProxies: string[];
  /** The exported web app. When absent, only the API is served. */
  webDirectory?: string;
}

interface Settings {
  DATABASE_URL: string;
  JWT_SECRET: string;
  PUBLIC_URL: string;
  DATA_DIR: string;
  HOST: string;
  PORT: number;
  LOG_LEVEL: string;
  TRUSTED_PROXIES: string;
}

const settingsSchema = Joi.object<Settings>({
  DATABASE_URL: Joi.string().required(),
  JWT_SECRET: Joi.string().min(32).required(),
  PUBLIC_URL: Joi.string()
    .uri({ scheme: ['http', 'https'] })
    .required(),
  DATA_DIR: Joi.string().required(),
  HOST: Joi.string().default('127.0.0.1'),
  PORT: Joi.number().port().default(3000),
  LOG_LEVEL: Joi.string().valid('debug', 'info', 'warn', 'error', 'silent').default('info'),
  TRUSTED_PROXIES: Joi.string().default('loopback'),
});

/** Returns the validated environment variables, or throws a `StartupError` that names each bad one. */
export function parseSettings<Values>(
  schema: Joi.ObjectSchema<Values>,
  environment: NodeJS.ProcessEnv,
): Values {
  const result = schema.validate({ ...environment }, { abortEarly: false, allowUnknown: true });
  if (result.error) throw new StartupError(`Invalid settings: ${result.error.message}.`);
  return result.value;
}

export function readConfig(environment: NodeJS.ProcessEnv): ServerConfig {
  const settings = parseSettings(settingsSchema, environment);
  return {
    databaseUrl: settings.DATABASE_URL,
    jwtSecret: settings.JWT_SECRET,
    publicUrl: settings.PUBLIC_URL,
    dataDirectory: settings.DATA_DIR,
    host: settings.HOST,
    port: settings.PORT,
    logLevel: settings.LOG_LEVEL,
    trustedProxies: settings.TRUSTED_PROXIES.split(',').map((address) => address.trim()),
  };
}
