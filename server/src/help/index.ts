import { askHelp, listHelpMessages } from '@receptionist/contract';
import type { Area } from '../platform/area';
import { route } from '../platform/http/route';
import { answerQuestion, helpHistory } from './conversation';

export const help: Area = {
  routes: [
    route(askHelp, ({ scope, member, body, newId }) =>
      answerQuestion(scope, newId, { ...body, memberId: member.id }),
    ),
    route(listHelpMessages, ({ scope, member, query }) => helpHistory(scope, member.id, query)),
  ],
};
