import type { Area } from '../platform/area';

export const messages: Area = { routes: [] };
