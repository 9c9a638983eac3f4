import { errorReplySchema, type FieldProblems, type Problem } from '@receptionist/contract';
import type { AxiosError } from 'axios';
import { i18n } from '../locales';

/** A request that did not succeed. `status` is 0 when no answer came. */
export class ApiFailure extends Error {
  constructor(
    readonly status: number,
    readonly problem: Problem,
    readonly fieldProblems: FieldProblems = {},
  ) {
    super(problem.message);
  }

  /** No verdict on the request: the same one may succeed later. */
  get isPassing(): boolean {
    return this.status >= 500 || [0, 401, 408, 429].includes(this.status);
  }
}

export function failureFrom({ response, message, code }: AxiosError): ApiFailure {
  const error = errorReplySchema.safeParse(response?.data).data?.error;
  const silence = code === 'ETIMEDOUT' ? 'timed_out' : 'unreachable';
  const fallback = { code: response ? 'unavailable' : silence, message };
  return new ApiFailure(response?.status ?? 0, error ?? fallback, error?.fieldProblems);
}

export function describeProblem({ code, message, values }: Problem): string {
  return i18n.t(`problems.${code}`, { defaultValue: message, replace: values });
}

export function describeFailure(error: unknown): string {
  return error instanceof ApiFailure ? describeProblem(error.problem) : i18n.t('common.crashTitle');
}
