import { APP_VERSION_HEADER, UPDATE_REQUIRED_CODE } from '@fti/domain/wire/app-version';
import type { FastifyRequest } from 'fastify';
import { HttpError } from './http-error';

/** Raise this when an older app would misread what this server sends. */
const MINIMUM_APP_VERSION = '1.0.0';

const VERSION_COLLATOR = new Intl.Collator('en', { numeric: true });

/** These take a device's unsent work, so they serve every version. */
const OUTBOX_ROUTES = ['/sync/push', '/receipts/upload', '/receipts/upload/chunks'];

/** An `onRequest` hook. A request without a version, such as a script's, is always served. */
export async function requireSupportedAppVersion({ headers, routeOptions }: FastifyRequest): Promise<void> {
  const version = headers[APP_VERSION_HEADER];
  if (typeof version !== 'string' || OUTBOX_ROUTES.includes(routeOptions.url ?? '')) return;
  if (VERSION_COLLATOR.compare(version, MINIMUM_APP_VERSION) < 0) {
    throw new HttpError(
      426,
      UPDATE_REQUIRED_CODE,
      'Update the app to see the latest. Your changes are still sent.',
    );
  }
}
