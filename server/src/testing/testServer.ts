import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { decodeJwt } from 'jose';
import { afterAll, afterEach, beforeAll, vi } from 'vitest';
import {
  apiClient,
  openBusiness,
  signUp,
  TEST_KEYS,
  type TestUser,
} from '../../../testing/apiClient';
import { freshDatabase } from '../../../testing/database';
import { startSession } from '../accounts/sessions';
import { loadConfig } from '../platform/config';
import { findScope } from '../platform/scope';
import { startServer } from '../server';

/** The real server in this process, on a free port and an empty database. */
export async function startTestServer(settings = {}) {
  const dataDir = mkdtempSync(join(tmpdir(), 'receptionist-'));
  const database = await freshDatabase();
  const config = loadConfig({
    ...TEST_KEYS,
    ...database.settings,
    PORT: '0',
    DATA_DIR: dataDir,
    LOG_LEVEL: 'error',
    RATE_LIMIT_PER_MINUTE: '1000000',
    ...settings,
  });
  /** The texts and mail that the server printed for want of a gateway. */
  const printed: string[] = [];
  const server = await startServer(
    config,
    settings.PUBLIC_URL ? {} : { printOutgoing: (text) => printed.push(text) },
  );
  return {
    ...server,
    printed,
    anonymous: apiClient(server.url),
    signUp: (name?: string) => signUp(server.url, name),
    openBusiness: (details?: object) => openBusiness(server.url, details),
    scopeOf: async (businessId: string) => (await findScope(server.platform, businessId))!,
    /** A staff member, added without an invite or a check of the plan's seats. */
    async addStaff(businessId: string, name = 'Test Staff') {
      const staff = await signUp(server.url, name);
      const { db } = server.platform;
      const user = await db
        .selectFrom('users')
        .select('id')
        .where('email', '=', staff.email)
        .executeTakeFirstOrThrow();
      const member = {
        id: randomUUID(),
        businessId,
        userId: user.id,
        role: 'staff' as const,
        createdAt: Date.now(),
      };
      await db.insertInto('members').values(member).execute();
      return { ...staff, member };
    },
    /** Moves the clock, and signs the given users in again, since their tokens would have expired. */
    async travelTo(instant: string | number, ...users: TestUser[]) {
      vi.setSystemTime(new Date(instant));
      for (const user of users) {
        const { sub } = decodeJwt(user.tokens.accessToken);
        Object.assign(user.tokens, await startSession(server.platform, sub!));
        user.http.defaults.headers.authorization = `Bearer ${user.tokens.accessToken}`;
      }
    },
    async close() {
      await server.close();
      await database.drop();
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** One server for a test file. Tests stay apart by each opening its own business. */
export function testServer(settings: object | (() => object) = {}) {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(
      server,
      await startTestServer(typeof settings === 'function' ? settings() : settings),
    );
  });
  afterEach(() => void vi.useRealTimers());
  afterAll(() => server.close());
  return server;
}
