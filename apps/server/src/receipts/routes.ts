import type { RouteGroup } from '../http/route-group';

export const registerReceiptRoutes: RouteGroup = () => undefined;
