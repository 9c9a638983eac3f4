import { randomInt } from 'node:crypto';
import {
  type Business,
  DAY_MS,
  HOUR_MS,
  isoInstant,
  type Language,
  MINUTE_MS,
  MOBILE_CODE,
  problem,
  type ReplyOf,
  type sendMobileCode,
} from '@receptionist/contract';
import { countAttempt } from '../platform/attempts';
import { ApiError, invalidFields } from '../platform/errors';
import { sendText } from '../platform/gateway';
import type { Reader, Scope, Writer } from '../platform/scope';
import { sameSecret } from '../platform/secrets';
import { toBusiness } from '../platform/toBusiness';
import { translator } from '../platform/translate';
import { changeBusiness } from './changeBusiness';

// Each text costs the operator money and gives a guesser five more tries.
const SENDING_LIMITS = [
  { name: 'mobile codes a day', most: 10, windowMs: DAY_MS },
  { name: 'mobile codes an hour', most: 5, windowMs: HOUR_MS },
];

const translate = translator({
  en: { code: '{{code}} is your AI Receptionist code. It works for {{minutes}} minutes.' },
  es: { code: '{{code}} es su código de AI Receptionist. Caduca en {{minutes}} minutos.' },
  fr: { code: '{{code}} est votre code AI Receptionist. Il est valable {{minutes}} minutes.' },
  de: { code: '{{code}} ist Ihr Code für AI Receptionist. Er gilt {{minutes}} Minuten.' },
  it: { code: '{{code}} è il suo codice AI Receptionist. È valido per {{minutes}} minuti.' },
  pt: { code: '{{code}} é o seu código AI Receptionist. Expira em {{minutes}} minutos.' },
  nl: { code: '{{code}} is uw code voor AI Receptionist. De code is {{minutes}} minuten geldig.' },
});

function digestOf({ business, services }: Reader, code: string): string {
  return services.secrets.sign('mobile code', `${business.id}:${code}`);
}

export async function textCode(
  writer: Writer,
  language: Language,
): Promise<ReplyOf<typeof sendMobileCode>> {
  const { db, business } = writer;
  for (const limit of SENDING_LIMITS) await countAttempt(writer, limit, business.id);
  const { digits, lifeMinutes: minutes } = MOBILE_CODE;
  const code = String(randomInt(10 ** digits)).padStart(digits, '0');
  const sentTo = business.mobileE164;
  const expiresAt = Date.now() + minutes * MINUTE_MS;
  await db.deleteFrom('mobileCodes').execute();
  await db
    .insertInto('mobileCodes')
    .values({ digest: digestOf(writer, code), sentTo, expiresAt, wrongAttempts: 0 })
    .execute();
  await sendText(writer, sentTo, translate(language, 'code', { code, minutes }));
  return { sentTo, expiresAt: isoInstant(expiresAt) };
}

export async function markVerified(writer: Writer): Promise<Business> {
  await writer.db.deleteFrom('mobileCodes').execute();
  const lastVerifiedE164 = writer.business.mobileE164;
  return changeBusiness(writer, { mobileVerified: true, lastVerifiedE164 });
}

/** Returns its refusal, because throwing would roll back the count of wrong attempts. */
async function judgeCode(writer: Writer, code: string): Promise<Business | ApiError> {
  const { db, business } = writer;
  const sent = await db
    .selectFrom('mobileCodes')
    .selectAll()
    .where('sentTo', '=', business.mobileE164)
    .executeTakeFirst();
  if (!sent && business.mobileVerified) return toBusiness(business);
  if (!sent || sent.expiresAt <= Date.now()) {
    const expired = problem('mobile_code_expired', 'This code is no longer valid. Send a new one.');
    return invalidFields({ code: expired });
  }
  const spent = problem('mobile_code_spent', 'Too many wrong codes. Send a new one.');
  if (sent.wrongAttempts >= MOBILE_CODE.attempts) return new ApiError(429, spent);
  if (sameSecret(digestOf(writer, code), sent.digest)) return markVerified(writer);

  const wrongAttempts = sent.wrongAttempts + 1;
  await db.updateTable('mobileCodes').set({ wrongAttempts }).execute();
  const left = MOBILE_CODE.attempts - wrongAttempts;
  const wrong = problem('mobile_code_wrong', `Wrong code. Attempts left: ${left}.`, { left });
  return invalidFields({ code: left > 0 ? wrong : spent });
}

export async function checkCode(scope: Scope, code: string): Promise<Business> {
  const verdict = await scope.write((writer) => judgeCode(writer, code));
  if (verdict instanceof ApiError) throw verdict;
  return verdict;
}
