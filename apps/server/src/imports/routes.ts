import type { RouteGroup } from '../http/route-group';

export const registerImportRoutes: RouteGroup = () => undefined;
