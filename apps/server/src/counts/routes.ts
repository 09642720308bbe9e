import type { RouteGroup } from '../http/route-group';

export const registerCountRoutes: RouteGroup = () => undefined;
