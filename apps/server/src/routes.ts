import type { FastifyInstance } from 'fastify';
import { registerSessionRoutes } from './accounts/session-routes';
import { registerHistoryRoutes } from './history/routes';
import type { Services } from './services';
import { registerSyncRoutes } from './sync/routes';

type RouteGroup = (app: FastifyInstance, services: Services) => void | Promise<void>;

export const PUBLIC_ROUTES: RouteGroup[] = [registerSessionRoutes];

/** These run after the JWT is verified, with its claims in `request.user`. */
export const AUTHENTICATED_ROUTES: RouteGroup[] = [registerSyncRoutes, registerHistoryRoutes];
