import { registerCodeRoutes } from './accounts/code-routes';
import { registerMemberRoutes } from './accounts/member-routes';
import { registerSessionRoutes } from './accounts/session-routes';
import { registerCountRoutes } from './counts/routes';
import { registerHistoryRoutes } from './history/routes';
import type { RouteGroup } from './http/route-group';
import { registerOrderRoutes } from './orders/routes';
import { registerReceiptRoutes } from './receipts/routes';
import { registerScoreRoutes } from './score/routes';
import { registerSyncRoutes } from './sync/routes';

export const PUBLIC_ROUTES: RouteGroup[] = [registerSessionRoutes, registerCodeRoutes];

/** These run after the JWT is verified, with its claims in `request.user`. */
export const AUTHENTICATED_ROUTES: RouteGroup[] = [
  registerSyncRoutes,
  registerCountRoutes,
  registerHistoryRoutes,
  registerMemberRoutes,
  registerOrderRoutes,
  registerReceiptRoutes,
  registerScoreRoutes,
];
