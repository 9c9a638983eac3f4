import type { Area } from '../platform/area';

export const settings: Area = { routes: [] };
