import type { Area } from '../platform/area';

export const billing: Area = { routes: [] };
