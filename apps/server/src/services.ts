import type { Clock } from '@fti/domain/time';
import type { ServerConfig } from './config';
import type { Database } from './db/database';

/** What an entry point hands to `startServer`. */
export interface ServerOptions {
  config: ServerConfig;
  clock: Clock;
}

/** The dependencies of routes and jobs. */
export interface Services extends ServerOptions {
  database: Database;
}
