import { type AgentConfig, isOpenAt } from '@receptionist/contract';
import type { NotNull } from 'kysely';
import { readUsableLink } from '../booking/link';
import { mediaLink } from '../platform/mediaLinks';
import type { Scope } from '../platform/scope';
import { answeringState } from '../usage/answering';
import { readIntervals } from './hours';

export async function readAgentConfig(scope: Scope): Promise<AgentConfig> {
  const { name, language, timeZone, bookingEnabled, slotMinutes } = scope.business;
  const hours = await readIntervals(scope);
  const documents = await scope.db
    .selectFrom('trainingDocs')
    .select(['id', 'title', 'mimeType', 'textKey'])
    .where('status', '=', 'ready')
    .orderBy('uploadedAt')
    .$narrowType<{ textKey: NotNull }>()
    .execute();
  return {
    ...(await answeringState(scope)),
    openNow: isOpenAt(hours, Date.now(), timeZone),
    name,
    language,
    timeZone,
    hours,
    booking: { enabled: bookingEnabled && Boolean(await readUsableLink(scope)), slotMinutes },
    documents: documents.map(({ textKey, ...document }) => ({
      ...document,
      textUrl: mediaLink(scope.services, textKey).url,
    })),
  };
}
