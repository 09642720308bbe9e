import serverPackage from '../../../package.json' with { type: 'json' };
import type { RouteGroup } from './route-group';

/** Answers 200 when this process can query the database, and 503 when it cannot. */
export const registerHealthRoute: RouteGroup = (app, { database }) => {
  app.get('/health', { logLevel: 'silent' }, async () => {
    await database.runAsOwner((connection) => connection.query('select'));
    return { status: 'ok', version: serverPackage.version };
  });
};
