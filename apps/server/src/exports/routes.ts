import type { RouteGroup } from '../http/route-group';

export const registerExportRoutes: RouteGroup = () => undefined;
