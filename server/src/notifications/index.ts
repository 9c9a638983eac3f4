import { streamEvents } from '@receptionist/contract';
import type { Area } from '../platform/area';
import { route } from '../platform/http/route';
import { pushDelivery } from './pushDelivery';
import { openStream } from './stream';

export const notifications: Area = {
  routes: [route(streamEvents, async (context) => openStream(context))],
  jobs: [pushDelivery],
  beforeClose: ({ events }) => events.close(),
};
