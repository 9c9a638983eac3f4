import type { Route } from './http/route';
import type { Job } from './jobs';
import type { Services } from './services';

/** What one part of the product adds to the server. */
export interface Area {
  routes: readonly Route[];
  jobs?: readonly Job[];
  /** Runs before the server listens. Throws a `SetupError` for a bad setting of the area's own. */
  checkSettings?(services: Services): void;
  /** Runs when the server starts to shut down, before it waits for open requests. */
  beforeClose?(services: Services): void;
}
