import type { RouteGroup } from '../http/route-group';

export const registerOrderRoutes: RouteGroup = () => undefined;
