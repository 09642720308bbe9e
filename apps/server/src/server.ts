import { access, constants, mkdir } from 'node:fs/promises';
import type { FastifyInstance } from 'fastify';
import { buildApp } from './app';
import { checkPhotoFiles } from './features/receipts/missing-photos';
import { openDatabase } from './infrastructure/db/database';
import { migrateDatabase } from './infrastructure/db/migrate';
import { startWorker } from './infrastructure/jobs/worker';
import { StartupError } from './infrastructure/runtime/startup-error';
import type { ServerOptions, Services } from './infrastructure/services/services';
import { JOBS } from './jobs';

export interface RunningServer {
  url: string;
  app: FastifyInstance;
  services: Services;
  /** Finishes the requests and jobs in progress, then closes every connection. */
  stop(): Promise<void>;
}

async function prepareDataDirectory(dataDirectory: string): Promise<void> {
  try {
    await mkdir(dataDirectory, { recursive: true });
    await access(dataDirectory, constants.W_OK);
  } catch (error) {
    throw new StartupError(`DATA_DIR must name a writable directory (${(error as Error).message}).`);
  }
}

/** Migrates the database, then starts the API and the worker. */
export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { databaseUrl, dataDirectory, host, port, processRole } = options.config;
  await prepareDataDirectory(dataDirectory);
  await migrateDatabase(databaseUrl, options.config.migrationsDirectory);
  const services: Services = { ...options, database: await openDatabase(databaseUrl, options.clock) };
  const app = await buildApp(services);
  const url = await app.listen({ host, port }).catch((error: unknown) => {
    throw new StartupError(
      `Cannot listen on ${host}:${port} (${(error as Error).message}). Set HOST or PORT.`,
    );
  });
  const worker = processRole === 'api' ? undefined : startWorker(services, app.log, JOBS);
  // Its time grows with the number of receipts, so the server does not wait for it.
  const photoCheck = checkPhotoFiles(services, app.log).catch((error: unknown) =>
    app.log.error(`Cannot check the receipt photos in DATA_DIR: ${String(error)}`),
  );
  return {
    url,
    app,
    services,
    async stop() {
      await Promise.all([app.close(), worker?.stop(), photoCheck]);
      await services.database.close();
    },
  };
}
