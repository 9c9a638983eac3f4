import { fieldProblemsOf } from '@receptionist/contract';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { invalidFields, notFound } from '../errors';

/** Forms and scripts send a filter that is not chosen as `?outcome=`. */
function withoutBlanks(query: object): object {
  return Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));
}

/** Requests are parsed, and replies trimmed, by the contract's schemas. */
export function applyContractSchemas(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  // Many clients send a JSON content type with no body.
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body === '' ? done(null) : void parseJson(request, body, done)),
  );
  app.setValidatorCompiler<z.ZodType>(({ schema, httpPart }) => (data: unknown) => {
    const result = schema.safeParse(
      httpPart === 'querystring' ? withoutBlanks(data as object) : (data ?? {}),
    );
    if (result.success) return { value: result.data };
    const isMalformedId =
      httpPart === 'params' &&
      result.error.issues.some((issue) => 'format' in issue && issue.format === 'guid');
    return { error: isMalformedId ? notFound() : invalidFields(fieldProblemsOf(result.error)) };
  });
  app.setSerializerCompiler<z.ZodType>(({ schema }) => {
    // Compiled on first use, so that starting does not wait for every route's.
    let compiled: z.ZodType | undefined;
    return (data) => JSON.stringify((compiled ??= z.compile(schema)).parse(data));
  });
}
