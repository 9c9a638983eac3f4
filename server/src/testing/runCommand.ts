import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { TEST_KEYS } from '../../../testing/apiClient';

/** Runs the built CLI against a test server. `code` is there when the command failed. */
export function runCommand(
  server: { url: string },
  ...args: string[]
): Promise<{ stdout: string; stderr: string; code?: number }> {
  const env = { ...TEST_KEYS, PORT: new URL(server.url).port };
  return promisify(execFile)(process.execPath, ['bin/ai-receptionist.js', ...args], { env }).catch(
    (failure) => failure,
  );
}
