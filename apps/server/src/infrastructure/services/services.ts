import type { Clock } from '@fti/domain/primitives/time';
import type { Database } from '../db/database';
import type { Mailer } from '../mail/mailer';
import type { ServerConfig } from '../runtime/config';
import type { ReceiptReader } from './receipt-reader';

/** What an entry point hands to `startServer`. */
export interface ServerOptions {
  config: ServerConfig;
  clock: Clock;
  mailer: Mailer;
  receiptReader: ReceiptReader;
}

/** The dependencies of routes and jobs. */
export interface Services extends ServerOptions {
  database: Database;
}
