import type { Area } from '../platform/area';

export const usage: Area = { routes: [] };
