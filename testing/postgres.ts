import { execFileSync } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';

function findPrograms() {
  const debian = '/usr/lib/postgresql';
  const versions = existsSync(debian)
    ? readdirSync(debian).map((version) => join(debian, version, 'bin'))
    : [];
  return [...process.env.PATH!.split(delimiter), ...versions].find((folder) =>
    existsSync(join(folder, 'initdb')),
  );
}

export const isPostgresInstalled = () => Boolean(findPrograms());

export async function freePort() {
  const probe = createServer();
  await new Promise<void>((resolve) => probe.listen(0, '127.0.0.1', resolve));
  const { port } = probe.address() as AddressInfo;
  await new Promise((resolve) => probe.close(resolve));
  return port;
}

/** A throwaway PostgreSQL server on loopback, from the programs installed here. */
export async function startPostgres({ durable = false } = {}) {
  const programs = findPrograms();
  if (!programs) throw new Error('Install PostgreSQL, or set TEST_POSTGRES_URL to a server.');
  const folder = mkdtempSync(join(tmpdir(), 'receptionist-postgres-'));
  // PostgreSQL refuses to run as root.
  const idOf = (flag: string) => Number(execFileSync('id', [flag, 'postgres']));
  const account = process.getuid?.() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : undefined;
  if (account) chownSync(folder, account.uid, account.gid);
  const run = (program: string, ...args: string[]) =>
    execFileSync(join(programs, program), ['-D', folder, ...args], {
      ...account,
      cwd: folder,
      stdio: 'pipe',
    });

  const port = await freePort();
  const options = `-h 127.0.0.1 -p ${port} -k ${folder} -c max_connections=200 -c fsync=${durable}`;
  const start = () => run('pg_ctl', '-w', '-l', join(folder, 'log'), '-o', options, 'start');
  const halt = () => run('pg_ctl', '-w', '-m', 'fast', 'stop');
  run(
    'initdb',
    '--no-sync',
    '--auth=trust',
    '--username=postgres',
    '--encoding=UTF8',
    '--locale=C',
  );
  start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    halt,
    remove() {
      halt();
      rmSync(folder, { recursive: true });
    },
  };
}
