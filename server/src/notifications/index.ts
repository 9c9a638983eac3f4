import type { Area } from '../platform/area';
import { pushDelivery } from './pushDelivery';

export const notifications: Area = { routes: [], jobs: [pushDelivery] };
