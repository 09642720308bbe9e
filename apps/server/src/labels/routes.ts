import type { RouteGroup } from '../http/route-group';

export const registerLabelRoutes: RouteGroup = () => undefined;
