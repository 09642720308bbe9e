import { registerCodeRoutes } from './accounts/code-routes';
import { registerMemberRoutes } from './accounts/member-routes';
import { registerSessionRoutes } from './accounts/session-routes';
import { registerAdviceRoutes } from './advice/routes';
import { registerCountRoutes } from './counts/routes';
import { registerExportRoutes } from './exports/routes';
import { registerFleetRoutes } from './fleet/routes';
import { registerHistoryRoutes } from './history/routes';
import type { RouteGroup } from './http/route-group';
import { registerImportRoutes } from './imports/routes';
import { registerLabelRoutes } from './labels/routes';
import { registerOrderRoutes } from './orders/routes';
import { registerPurchasingRoutes } from './purchasing/routes';
import { registerReceiptRoutes } from './receipts/routes';
import { registerReminderRoutes } from './reminders/routes';
import { registerReportRoutes } from './reports/routes';
import { registerScoreRoutes } from './score/routes';
import { registerSyncRoutes } from './sync/routes';

export const PUBLIC_ROUTES: RouteGroup[] = [registerSessionRoutes, registerCodeRoutes];

/** These run after the JWT is verified, with its claims in `request.user`. */
export const AUTHENTICATED_ROUTES: RouteGroup[] = [
  registerSyncRoutes,
  registerAdviceRoutes,
  registerCountRoutes,
  registerExportRoutes,
  registerFleetRoutes,
  registerHistoryRoutes,
  registerImportRoutes,
  registerLabelRoutes,
  registerMemberRoutes,
  registerOrderRoutes,
  registerPurchasingRoutes,
  registerReceiptRoutes,
  registerReminderRoutes,
  registerReportRoutes,
  registerScoreRoutes,
];
