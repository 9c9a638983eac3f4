import type { Area } from '../platform/area';

export const help: Area = { routes: [] };
