import type { RouteGroup } from '../http/route-group';

export const registerMemberRoutes: RouteGroup = () => undefined;
