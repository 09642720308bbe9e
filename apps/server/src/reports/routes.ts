import type { RouteGroup } from '../http/route-group';

export const registerReportRoutes: RouteGroup = () => undefined;
