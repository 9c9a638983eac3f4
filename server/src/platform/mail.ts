import { problem } from '@receptionist/contract';
import { createTransport, type Transporter } from 'nodemailer';
import { ApiError } from './errors';
import { enqueue, type Job } from './jobs';
import { seal, unseal } from './seal';
import type { Platform, Services } from './services';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

const TIMEOUT_MS = 10_000;

function transportOf({ config }: Services): Transporter {
  return createTransport({
    url: config.SMTP_URL,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
}

// An SMTP server's own words quote the recipient, so only the kind of failure reaches the log.
function smtpFailure({ code, responseCode }: { code?: string; responseCode?: number }): Error {
  return new Error(`The SMTP server failed: ${[code, responseCode].join(' ').trim()}`);
}

/** Mail holds codes, so it waits in the queue encrypted. */
export const mailDelivery: Job<{ sealed: string }> = {
  kind: 'mail',
  maxAttempts: 6,
  async run({ services }, { payload }) {
    const from = services.config.MAIL_FROM ?? `no-reply@${new URL(services.publicUrl()).hostname}`;
    await transportOf(services)
      .sendMail({ ...unseal<Mail>(services.secrets, 'mail', payload.sealed), from })
      .catch((error: object) => Promise.reject(smtpFailure(error)));
  },
};

/** Where mail would go now. Refuses with a 503 when it would go nowhere. */
export async function checkMailDelivery(services: Services): Promise<'email' | 'terminal'> {
  const unavailable = (cause: string) =>
    new ApiError(503, problem('mail_unavailable', `This server cannot send mail. ${cause}.`));
  if (!services.config.SMTP_URL) {
    if (services.printOutgoing) return 'terminal';
    throw unavailable('SMTP_URL is not set');
  }
  await transportOf(services)
    .verify()
    .catch((error: object) => Promise.reject(unavailable(smtpFailure(error).message)));
  return 'email';
}

/** Call `checkMailDelivery` first. */
export async function sendMail({ db, services }: Platform, mail: Mail): Promise<void> {
  if (!services.config.SMTP_URL) {
    return services.printOutgoing?.(`Mail to ${mail.to}: ${mail.subject}\n${mail.text}`);
  }
  await enqueue(db, mailDelivery, { sealed: seal(services.secrets, 'mail', mail) });
  services.wakeJobs();
}
