import type { Area } from '../platform/area';

export const booking: Area = { routes: [] };
