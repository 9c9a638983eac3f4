import type { FastifyBaseLogger } from 'fastify';
import type { Config } from './config';
import type { Db, Engine } from './database/engine';
import type { EventHub } from './events';
import type { MediaStore } from './media';
import type { Secrets } from './secrets';

/** What any request may use. It holds no unscoped way into the database. */
export interface Services {
  config: Config;
  secrets: Secrets;
  engine: Engine;
  events: EventHub;
  media: MediaStore;
  log: FastifyBaseLogger;
  /** The server's address as users reach it, with no trailing slash. */
  publicUrl(): string;
  /** Shows a text or mail in the terminal. Unset on a server that the public can reach. */
  printOutgoing?(text: string): void;
  wakeJobs(): void;
}

/** For work that spans businesses or comes before one: sign-in, the agent, the back office, jobs. */
export interface Platform {
  db: Db;
  services: Services;
}
