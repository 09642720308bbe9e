import { randomBytes } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { readConfig, type ServerConfig } from '@fti/server/infrastructure/runtime/config';
import { getDatabaseUrl } from './databases';

/** In development Expo serves the app, on the port after the server's. */
export function readDevConfig(environment: NodeJS.ProcessEnv): ServerConfig & { appPort: number } {
  const host = environment.HOST ?? 'localhost';
  const serverPort = Number(environment.PORT ?? 3000);
  const appPort = serverPort + 1;
  const config = readConfig({
    // Sign-ins outlive a restart without a fixed secret: the app renews its JWT from the sign-in token.
    JWT_SECRET: randomBytes(32).toString('hex'),
    DATA_DIR: fileURLToPath(new URL('../.data', import.meta.url)),
    LOG_LEVEL: 'warn',
    ...environment,
    DATABASE_URL: getDatabaseUrl(),
    PUBLIC_URL: `http://${host}:${appPort}`,
    HOST: host,
  });
  return { ...config, apiUrl: `http://${host}:${serverPort}`, appPort };
}
