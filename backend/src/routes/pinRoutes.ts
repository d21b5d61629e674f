import type { Route } from '../http/route.js';

export const pinRoutes: Route[] = [];
