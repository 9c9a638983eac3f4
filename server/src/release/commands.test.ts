import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { emptyStorage, launch, runCommand, scratchFolder } from './testing/processes';

async function refusalToServe(settings) {
  const { status, stderr } = await runCommand(['serve'], {
    PORT: '0',
    DATA_DIR: scratchFolder(),
    ...settings,
  });
  expect([status, stderr.trim().split('\n')]).toEqual([1, [expect.any(String)]]);
  return stderr;
}

test('every command has --help', { timeout: 180_000 }, async () => {
  const { stdout } = await runCommand(['--help'], {});
  const commands = stdout.split('Commands:')[1].match(/(?<=^ {2})(?!help)[a-z-]+/gm);
  expect(commands).toEqual(expect.arrayContaining(['demo', 'serve', 'backup', 'import']));
  for (const command of commands) {
    const help = await runCommand([command, '--help'], {});
    expect([help.status, help.stdout]).toEqual([
      0,
      expect.stringContaining(`Usage: ai-receptionist ${command}`),
    ]);
  }
});

test.each([
  ['PORT', 'eighty'],
  ['HOST', 'http://127.0.0.1:4000'],
  ['PUBLIC_URL', 'https://example.com/receptionist'],
  ['TRUST_PROXY', 'true'],
  ['DATA_DIR', 'package.json/data'],
  ['MEDIA_DIR', 'package.json'],
  ['DATABASE_URL', 'mysql://127.0.0.1/any'],
  ['SECRET_KEY', 'short'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
  ['CALENDAR_TIMEOUT_MS', 'soon'],
])('%s=%s is refused in one line that names it', async (name, value) => {
  expect(await refusalToServe({ [name]: value })).toContain(name);
});

test('a taken port, another key and a public address without TLS are each refused in one line', async () => {
  const storage = await emptyStorage();
  const { env } = await launch({ ...storage, TRUST_PROXY: 'loopback, 10.0.0.0/8, ::1' });
  expect(await refusalToServe({ PORT: env.PORT })).toContain(`Port ${env.PORT} is taken`);
  expect(await refusalToServe({ ...storage, SECRET_KEY: 'not the key of this server' })).toContain(
    'SECRET_KEY',
  );
  expect(await refusalToServe({ HOST: '0.0.0.0' })).toContain('https PUBLIC_URL');
});

test.each(['secrets.json', 'receptionist.sqlite'])(
  'a damaged %s is named in one line',
  async (file) => {
    const DATA_DIR = scratchFolder();
    writeFileSync(join(DATA_DIR, file), 'damaged '.repeat(100));
    expect(await refusalToServe({ DATA_DIR })).toContain(file);
  },
);
