import {
  type Call,
  type Caller,
  DAY_MS,
  formatNumber,
  type Language,
  numberToRing,
} from '@receptionist/contract';
import { hasAddOn } from '../billing/entitlements';
import { canSendTexts, sendText } from '../platform/gateway';
import type { Writer } from '../platform/scope';
import { callText } from './callTexts';
import { excerpt } from './excerpt';
import { type Notice, notifyMembers } from './notify';

type AnnouncedCall = Caller & Pick<Call, 'id' | 'outcome' | 'summary'> & { startedAt: number };

/** What one report added to a call that is listed. A repeat adds nothing. */
export interface CallNews {
  call: AnnouncedCall;
  /** This report is the one that made the call listed. */
  isNewCall: boolean;
  /** Set when this report made the call's message appear, with the call or after it. */
  newMessage?: { id: string; body: string };
  imported?: boolean;
}

function nameOf(caller: Caller, { business }: Writer, language: Language): string {
  const number = caller.callerE164 && formatNumber(caller.callerE164, business.region);
  return caller.callerName ?? number ?? callText(language, 'privateNumber');
}

const TEXT_LENGTH = 300;

/** The `text_alerts` add-on. Without a way to deliver it, the call is still taken in. */
async function textMessage(writer: Writer, caller: Caller, body: string): Promise<void> {
  const { mobileE164, mobileVerified, language, region } = writer.business;
  if (!mobileVerified || !canSendTexts(writer.services)) return;
  if (!(await hasAddOn(writer, 'text_alerts'))) return;
  const from = callText(language, 'messageFrom', { caller: nameOf(caller, writer, language) });
  const e164 = numberToRing(caller);
  const number = e164 && formatNumber(e164, region);
  const heading = number && !from.includes(number) ? `${from}, ${number}` : from;
  await sendText(writer, mobileE164, excerpt(`${heading}: ${body}`, TEXT_LENGTH));
}

/** Tells each member once: of the message, or else of the call. Call it for every report. */
export async function announceCall(
  writer: Writer,
  { call, isNewCall, newMessage, imported }: CallNews,
): Promise<void> {
  if (imported || Date.now() - call.startedAt > DAY_MS) return;
  const titled = (language: Language, key: 'messageFrom' | 'callFrom' | 'missedCallFrom') =>
    callText(language, key, { caller: nameOf(call, writer, language) });
  const notices: Notice[] = [];
  if (newMessage) {
    await textMessage(writer, call, newMessage.body);
    notices.push({
      type: 'message',
      id: newMessage.id,
      audience: 'team',
      text: (language) => ({ title: titled(language, 'messageFrom'), body: newMessage.body }),
    });
  }
  if (isNewCall) {
    notices.push({
      type: 'call',
      id: call.id,
      audience: 'team',
      text: (language) => ({
        title: titled(language, call.outcome === 'missed' ? 'missedCallFrom' : 'callFrom'),
        body: call.summary ?? callText(language, call.outcome),
      }),
    });
  }
  if (notices.length > 0) await notifyMembers(writer, ...notices);
}
