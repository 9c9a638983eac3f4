import { fileURLToPath } from 'node:url';
import type { Config } from '../platform/config';
import { type RunningServer, type ServerOptions, startServer } from '../server';

/** A path in the built package, whose bundle is `dist/cli.js`. */
export function packagedPath(path: string): string {
  return fileURLToPath(new URL(path, import.meta.url));
}

/** Starts the server with the web app. A signal lets open requests finish, then ends it. */
export async function runServer(
  config: Config,
  options: ServerOptions = {},
): Promise<RunningServer> {
  const server = await startServer(config, { webApp: packagedPath('web'), ...options });
  let closing: Promise<void> | undefined;
  // Under `npm start`, one Ctrl-C arrives twice: from the terminal and from npm.
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.on(signal, () => void (closing ??= server.close()));
  // A log that cannot be written, as on a full disk, must not end the server.
  process.stdout.on('error', () => undefined);
  return server;
}
