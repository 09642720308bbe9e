import type { RouteGroup } from '../http/route-group';

export const registerFleetRoutes: RouteGroup = () => undefined;
