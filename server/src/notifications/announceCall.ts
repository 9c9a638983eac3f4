import {
  type Call,
  type Caller,
  DAY_MS,
  formatNumber,
  type Language,
} from '@receptionist/contract';
import type { Writer } from '../platform/scope';
import { callText } from './callTexts';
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
