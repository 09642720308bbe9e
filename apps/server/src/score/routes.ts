import type { RouteGroup } from '../http/route-group';

export const registerScoreRoutes: RouteGroup = () => undefined;
