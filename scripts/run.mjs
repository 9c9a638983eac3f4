import { spawnSync } from 'node:child_process';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('..', import.meta.url));

export const expoSettings = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/**
 * Runs a command with its output on standard error, and ends this process if it fails.
 * A `quiet` one shows its output only then.
 */
export function run(command, { cwd = '.', env = {}, quiet = false } = {}) {
  const { status, output } = spawnSync(command, {
    shell: true,
    cwd: join(root, cwd),
    env: { ...process.env, ...expoSettings, ...env },
    stdio: quiet ? ['ignore', 'pipe', 'pipe'] : ['ignore', 2, 2],
    maxBuffer: Infinity,
  });
  if (status === 0) return;
  console.error(`${output?.join('') ?? ''}Failed: ${command}`);
  process.exit(status ?? 1);
}
