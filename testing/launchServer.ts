import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { TEST_KEYS } from './apiClient';

/** Runs the built server as its own process on a free port. Call it from the project's root. */
export async function launchServer(settings: Record<string, string> = {}, command = 'serve') {
  const dataDir = settings.DATA_DIR ?? mkdtempSync(join(tmpdir(), 'receptionist-'));
  const env = {
    PATH: process.env.PATH,
    ...TEST_KEYS,
    PORT: '0',
    DATA_DIR: dataDir,
    LOG_LEVEL: 'error',
    RATE_LIMIT_PER_MINUTE: '100000000',
    ...settings,
  };
  const child = spawn(process.execPath, ['bin/ai-receptionist.js', command], {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  /** The latest lines of the server's terminal, where texts and mail appear when there is no gateway. */
  const output: string[] = [];
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      if (output.push(line) > 2000) output.splice(0, 1000);
      if (line.startsWith('{"level":50')) console.error(line);
      const address = /ready at (\S+)\/app\//.exec(line)?.[1];
      if (address) resolve(address);
    });
    void exited.then(([code]) => reject(new Error(`The server exited with ${code}.`)));
  });
  return {
    url,
    output,
    child,
    /** The settings with which a command reaches this server. */
    env: { ...env, PORT: new URL(url).port },
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      await exited;
      if (!settings.DATA_DIR) rmSync(dataDir, { recursive: true, force: true });
    },
  };
}

export type LaunchedServer = Awaited<ReturnType<typeof launchServer>>;
