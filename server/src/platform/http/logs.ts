import type { FastifyServerOptions } from 'fastify';
import pino from 'pino';
import type { Config } from '../config';

// Libraries quote what they could not take: a column's value, a piece of JSON, an address, a number.
const PRIVATE_PARTS = /(?<!\w)["'`].*|\w+:\/\/\S+|\S*[?@]\S+|\+?\d[\d ()-]{4,}\d/gs;
const LONGEST_MESSAGE = 300;

function withoutData(message: string): string {
  return message.slice(0, LONGEST_MESSAGE).replace(PRIVATE_PARTS, '…');
}

/** The kind of failure and where it arose. An error's other properties may hold a row's values. */
export function describeError({ name, code, message = '', stack = '' }: Error & { code?: string }) {
  const frames = stack.replace(message, '').match(/^ +at .*/gm) ?? [];
  return { type: name, code, message: withoutData(message), stack: frames.join('\n') };
}

// Under load, many lines share one system call. What is held is written at exit.
const output = pino.destination({ sync: false, minLength: 4096, periodicFlush: 250 });

export function logOptions({ LOG_LEVEL }: Config): FastifyServerOptions['logger'] {
  return {
    level: LOG_LEVEL,
    stream: output,
    serializers: { err: describeError, req: ({ method }) => ({ method }) },
    hooks: {
      // Fastify's own warnings quote the request's address, and an error logged alone lends its message.
      logMethod(parts, write) {
        const [subject, message] = parts as unknown[];
        if (typeof subject === 'string') return write.call(this, withoutData(subject));
        const hasError = subject instanceof Error || 'err' in (subject as object);
        const text = typeof message === 'string' ? withoutData(message) : undefined;
        write.call(this, subject, text ?? (hasError ? 'failed' : undefined));
      },
    },
  };
}
