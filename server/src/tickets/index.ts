import type { Area } from '../platform/area';

export const tickets: Area = { routes: [] };
