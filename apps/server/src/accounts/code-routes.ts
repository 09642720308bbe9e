import type { RouteGroup } from '../http/route-group';

export const registerCodeRoutes: RouteGroup = () => undefined;
