import type { Area } from '../platform/area';

export const notifications: Area = { routes: [] };
