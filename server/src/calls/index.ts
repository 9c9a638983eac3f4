import type { Area } from '../platform/area';

export const calls: Area = { routes: [] };
