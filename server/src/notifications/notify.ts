import { randomUUID } from 'node:crypto';
import type { Language, Member, NotificationTarget } from '@receptionist/contract';
import type { Writer } from '../platform/scope';
import { excerpt } from './excerpt';
import { pushDelivery } from './pushDelivery';
import { memberSignIns } from './signIns';

type Preferences = Pick<Member, 'role' | 'notifyCalls' | 'notifyMessages' | 'notifyTickets'>;

export interface Notice extends NotificationTarget {
  audience: 'team' | 'admins';
  text(language: Language): { title: string; body: string };
}

// Even fully escaped, these fit PostgreSQL's 8,000-byte NOTIFY and Apple's 4 KB push.
const TITLE_LENGTH = 100;
const BODY_LENGTH = 240;

function wants(member: Preferences, { type, audience }: Notice): boolean {
  const switches: Partial<Record<Notice['type'], boolean>> = {
    call: member.notifyCalls,
    message: member.notifyMessages,
    ticket: member.notifyTickets,
  };
  return (audience === 'team' || member.role === 'admin') && (switches[type] ?? true);
}

async function devicesOf({ db, services }: Writer) {
  if (!services.config.GATEWAY_URL) return [];
  return memberSignIns(db)
    .select(['members.id as memberId', 'pushToken as token', 'pushPlatform as platform'])
    .where('pushToken', 'is not', null)
    .$narrowType<{ token: string }>()
    .execute();
}

/**
 * Once the write commits, gives each member one notification, in their language, by stream and by
 * gateway: the first of `notices` that is meant for them and that they have not switched off.
 * Others get no event, so the caller still publishes the change itself.
 */
export async function notifyMembers(writer: Writer, ...notices: Notice[]): Promise<void> {
  const members = await writer.db.selectFrom('members').selectAll().execute();
  const devices = await devicesOf(writer);
  for (const member of members) {
    const notice = notices.find((each) => wants(member, each));
    if (!notice) continue;
    const { type, id } = notice;
    const { title, body } = notice.text(member.language ?? writer.business.language);
    const text = { title: excerpt(title, TITLE_LENGTH), body: excerpt(body, BODY_LENGTH) };
    const notificationId = randomUUID();
    writer.publish({ type, id, notification: { id: notificationId, ...text } }, member.id);
    for (const { memberId, ...device } of devices) {
      if (memberId !== member.id) continue;
      const push = { ...device, ...text, payload: { type, id, notificationId } };
      await writer.enqueue(pushDelivery, { memberId, push });
    }
  }
}
