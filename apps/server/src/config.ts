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
}).unknown();

export function readConfig(environment: NodeJS.ProcessEnv): ServerConfig {
  const result = settingsSchema.validate({ ...environment }, { abortEarly: false });
  if (result.error) throw new StartupError(`Invalid settings: ${result.error.message}.`);
  return {
    databaseUrl: result.value.DATABASE_URL,
    jwtSecret: result.value.JWT_SECRET,
    publicUrl: result.value.PUBLIC_URL,
    dataDirectory: result.value.DATA_DIR,
    host: result.value.HOST,
    port: result.value.PORT,
    logLevel: result.value.LOG_LEVEL,
  };
}
