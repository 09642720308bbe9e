import type { RouteGroup } from '../http/route-group';

export const registerPurchasingRoutes: RouteGroup = () => undefined;
