import { existsSync } from 'node:fs';
import { join } from 'node:path';
import fastify from 'fastify';
import { listeningUrl, loadConfig } from '../platform/config';
import { openDatabase } from '../platform/database/open';
import { SQLITE_FILE } from '../platform/database/sqlite';
import { SetupError } from '../platform/errors';
import { EventHub } from '../platform/events';
import { MediaStore } from '../platform/media';
import { findScope, type Scope } from '../platform/scope';
import { loadSecrets } from '../platform/secrets';
import type { Services } from '../platform/services';

/** Works on one business straight in the database, whether or not a server is running. */
export async function withBusiness<Result>(
  businessId: string,
  work: (scope: Scope) => Promise<Result>,
): Promise<Result> {
  const config = loadConfig(process.env);
  if (!config.DATABASE_URL && !existsSync(join(config.DATA_DIR, SQLITE_FILE))) {
    throw new SetupError(
      `There is no database in ${config.DATA_DIR}. Set the server's DATA_DIR or DATABASE_URL.`,
    );
  }
  const secrets = loadSecrets(config);
  const events = new EventHub();
  const database = await openDatabase(config, secrets, events);
  const services: Services = {
    config,
    secrets,
    events,
    engine: database.engine,
    media: new MediaStore(config.MEDIA_DIR),
    log: fastify().log,
    publicUrl: () => config.PUBLIC_URL ?? listeningUrl(config.HOST, config.PORT),
    // A server finds the jobs when it next looks.
    wakeJobs: () => undefined,
  };
  try {
    const scope = await findScope({ db: database.db, services }, businessId.trim().toLowerCase());
    if (!scope) throw new SetupError(`There is no business with the id ${businessId}.`);
    return await work(scope);
  } finally {
    await database.close();
  }
}
