import { registerCodeRoutes } from './features/accounts/code-routes';
import { registerKeyRoutes } from './features/accounts/key-routes';
import { registerMemberRoutes } from './features/accounts/member-routes';
import { registerPhoneSetupRoute } from './features/accounts/phone-setup-route';
import { registerSessionRoutes } from './features/accounts/session-routes';
import { registerAdviceRoutes } from './features/advice/routes';
import { registerBillingRoutes } from './features/billing/routes';
import { registerCountRoutes } from './features/counts/routes';
import { registerExportRoutes } from './features/exports/routes';
import { registerFleetRoutes } from './features/fleet/routes';
import { registerHistoryRoutes } from './features/history/routes';
import { registerImportRoutes } from './features/imports/routes';
import { registerApiJobRoutes } from './features/integrations/job-routes';
import { registerWebhookRoutes } from './features/integrations/webhook-routes';
import { registerInvoiceRoutes } from './features/invoices/routes';
import { registerInstallationRoutes } from './features/installations/routes';
import { registerLabelRoutes } from './features/labels/routes';
import { registerOrderRoutes } from './features/orders/routes';
import { registerPurchasingRoutes } from './features/purchasing/routes';
import { registerReceiptRoutes } from './features/receipts/routes';
import { registerReminderRoutes } from './features/reminders/routes';
import { registerReportRoutes } from './features/reports/routes';
import { registerReturnRoutes } from './features/returns/routes';
import { registerScoreRoutes } from './features/score/routes';
import { registerSharedStockRoutes } from './features/shared-stock/routes';
import { registerStatusRoutes } from './features/status/routes';
import { registerSyncRoutes } from './features/sync/routes';
import type { RouteGroup } from './infrastructure/http/route-group';

export const PUBLIC_ROUTES: RouteGroup[] = [
  registerSessionRoutes,
  registerCodeRoutes,
  registerPhoneSetupRoute,
];

/** These run after the JWT or API key is verified, with the caller in `request.user`. */
export const AUTHENTICATED_ROUTES: RouteGroup[] = [
  registerSyncRoutes,
  registerAdviceRoutes,
  registerBillingRoutes,
  registerApiJobRoutes,
  registerCountRoutes,
  registerExportRoutes,
  registerFleetRoutes,
  registerHistoryRoutes,
  registerImportRoutes,
  registerKeyRoutes,
  registerInstallationRoutes,
  registerLabelRoutes,
  registerMemberRoutes,
  registerOrderRoutes,
  registerPurchasingRoutes,
  registerReceiptRoutes,
  registerInvoiceRoutes,
  registerReminderRoutes,
  registerReportRoutes,
  registerReturnRoutes,
  registerScoreRoutes,
  registerSharedStockRoutes,
  registerStatusRoutes,
  registerWebhookRoutes,
];
