import { createManagerHook } from '../../infrastructure/http/manager-hook';
import type { RouteGroup } from '../../infrastructure/http/route-group';
import { createBoundedQueue } from '../../infrastructure/runtime/bounded-queue';
import { createActivityReader } from './read-activity';

export const registerFleetRoutes: RouteGroup = (app, { database }) => {
  // Reads wait without a connection, so open overviews cannot take the pool from technicians' syncs.
  const enqueueRead = createBoundedQueue({ maxRunning: 2, maxWaiting: 50 });
  const readFleetActivity = createActivityReader();

  app.get('/api/fleet', { onRequest: createManagerHook(database) }, ({ user }) =>
    enqueueRead(() => database.read(user, readFleetActivity)),
  );
};
