import { z } from 'zod';

const valuesSchema = z.record(z.string(), z.union([z.string(), z.number()]));
export type ProblemValues = z.infer<typeof valuesSchema>;

const problemSchema = z.object({
  code: z.string(),
  message: z.string(),
  values: valuesSchema.optional(),
});
/** `message` is English, for API users. The app translates `problems.<code>` with `values`. */
export type Problem = z.infer<typeof problemSchema>;
export type FieldProblems = Record<string, Problem>;

export const errorReplySchema = z.object({
  error: problemSchema.extend({
    fields: z.record(z.string(), z.string()).optional(),
    fieldProblems: z.record(z.string(), problemSchema).optional(),
  }),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;

export function problem(code: string, message: string, values?: ProblemValues): Problem {
  return { code, message, values };
}

/** A problem in the shape that zod's `refine` and `addIssue` take. */
export function asIssue(cause: Problem, path: PropertyKey[] = []) {
  return { code: 'custom' as const, message: cause.message, params: cause, path };
}

const required = problem('required', 'This is required.');

function sizeProblem(issue: z.core.$ZodIssueTooSmall | z.core.$ZodIssueTooBig): Problem {
  if (issue.code === 'too_small') {
    const min = Number(issue.minimum);
    if (issue.origin === 'number') return problem('too_low', `Must be at least ${min}.`, { min });
    if (min === 1) return required;
    return issue.origin === 'string'
      ? problem('too_short', `Use at least ${min} characters.`, { min })
      : problem('too_few', `Give at least ${min} items.`, { min });
  }
  const max = Number(issue.maximum);
  if (issue.origin === 'string') {
    return problem('too_long', `Use at most ${max} characters.`, { max });
  }
  return issue.origin === 'array'
    ? problem('too_many', `Give at most ${max} items.`, { max })
    : problem('too_high', `Must be at most ${max}.`, { max });
}

function problemOf(issue: z.core.$ZodIssue): Problem {
  if (issue.code === 'custom' && issue.params) return issue.params as Problem;
  if (issue.code === 'too_small' || issue.code === 'too_big') return sizeProblem(issue);
  if (issue.code === 'invalid_type' && issue.message.endsWith('received undefined')) {
    return required;
  }
  if (issue.code === 'invalid_format' && issue.format === 'email') {
    return problem('bad_email', 'Enter an email address such as name@example.com.');
  }
  return problem('invalid', issue.message);
}

const MOST_FIELDS_REPORTED = 20;

/** The first problem of each field, by its dotted path. A problem with the whole input is under `body`. */
export function fieldProblemsOf(error: z.ZodError): FieldProblems {
  const problems: FieldProblems = {};
  for (const issue of error.issues.slice(0, MOST_FIELDS_REPORTED)) {
    problems[issue.path.join('.') || 'body'] ??= problemOf(issue);
  }
  return problems;
}
