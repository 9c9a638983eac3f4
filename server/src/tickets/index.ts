import {
  answerTicket,
  createTicket,
  deleteTicket,
  getSupportTicket,
  getTicket,
  listSupportQueue,
  listTickets,
  replyToTicket,
} from '@receptionist/contract';
import type { Area } from '../platform/area';
import { route } from '../platform/http/route';
import { openTicket, pageOfTickets, removeTicket, writeAsMember } from './members';
import { pageOfQueue } from './queue';
import { scopeOfTicket, writeAsSupport } from './support';
import { readTicket } from './timeline';

export const tickets: Area = {
  routes: [
    route(listTickets, ({ scope, query }) => pageOfTickets(scope, query)),
    route(getTicket, ({ scope, params }) => readTicket(scope, params.id)),
    route(createTicket, ({ scope, member, newId, body }) =>
      scope.write((writer) => openTicket(writer, member, newId, body)),
    ),
    route(replyToTicket, ({ scope, member, params, newId, body }) =>
      scope.write((writer) => writeAsMember(writer, member, params.id, { id: newId, ...body })),
    ),
    route(deleteTicket, ({ scope, member, params }) =>
      scope.write((writer) => removeTicket(writer, member, params.id)),
    ),
    route(listSupportQueue, ({ platform, query }) => pageOfQueue(platform, query)),
    route(getSupportTicket, async ({ platform, params }) => {
      const scope = await scopeOfTicket(platform, params.id);
      return { ...(await readTicket(scope, params.id)), businessName: scope.business.name };
    }),
    route(answerTicket, async ({ platform, params, newId, body }) => {
      const scope = await scopeOfTicket(platform, params.id);
      return scope.write((writer) => writeAsSupport(writer, params.id, newId, body));
    }),
  ],
};
