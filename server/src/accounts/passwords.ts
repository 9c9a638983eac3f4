import { hash, verify } from '@node-rs/argon2';
import { MINUTE_MS, type ParsedInputOf, problem, type register } from '@receptionist/contract';
import { type AttemptLimit, countAttempt, forgiveAttempt } from '../platform/attempts';
import { ApiError } from '../platform/errors';
import type { Platform } from '../platform/services';

type Registration = ParsedInputOf<typeof register>['body'];

const FAILURES_PER_EMAIL: AttemptLimit = {
  name: 'signInEmail',
  most: 10,
  windowMs: 15 * MINUTE_MS,
};
const FAILURES_PER_ADDRESS: AttemptLimit = {
  name: 'signInAddress',
  most: 100,
  windowMs: 15 * MINUTE_MS,
};

// Keyboards differ in how they compose accented letters.
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize());
}

export async function createUser(
  { db }: Platform,
  id: string,
  { email, password, name }: Registration,
): Promise<void> {
  const passwordHash = await hashPassword(password);
  await db
    .insertInto('users')
    .values({
      id,
      email,
      passwordHash,
      name: name || email.slice(0, email.indexOf('@')),
      createdAt: Date.now(),
    })
    .onConflict((clash) => clash.doNothing())
    .execute();
  const owner = await db
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .executeTakeFirst();
  if (owner?.id === id) return;
  const taken = problem(
    'email_taken',
    'This email address already has an account. Sign in instead.',
  );
  throw new ApiError(409, taken, { email: taken });
}

/** The id of the user whose password this is. */
export async function checkPassword(
  platform: Platform,
  { email, password }: Pick<Registration, 'email' | 'password'>,
  address: string,
): Promise<string> {
  await countAttempt(platform, FAILURES_PER_ADDRESS, address);
  await countAttempt(platform, FAILURES_PER_EMAIL, email);
  const user = await platform.db
    .selectFrom('users')
    .select(['id', 'passwordHash'])
    .where('email', '=', email)
    .executeTakeFirst();
  if (!user?.passwordHash || !(await verify(user.passwordHash, password.normalize()))) {
    throw new ApiError(401, problem('wrong_password', 'The email address or password is wrong.'));
  }
  await forgiveAttempt(platform, FAILURES_PER_ADDRESS, address);
  await forgiveAttempt(platform, FAILURES_PER_EMAIL, email);
  return user.id;
}
