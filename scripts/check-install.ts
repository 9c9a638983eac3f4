// Installs the package as its users do, in empty folders outside the checkout, and runs it. Takes minutes.
// Arguments choose the ways: `pack`, `git` (the last commit), or by default both.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { openBusiness } from '../testing/apiClient';
import { pdfOf, processedDocument } from '../testing/documents';
import { launchServer } from '../testing/launchServer';
import { root } from './run.mjs';

function npm(cwd: string, ...args: string[]): string {
  return execFileSync('npm', args, { cwd, encoding: 'utf8', stdio: ['ignore', 'pipe', 2] }).trim();
}

const SOURCES: Record<string, (folder: string) => string> = {
  pack: (folder) => join(folder, npm(root, 'pack', '--silent', '--pack-destination', folder)),
  git: () => `git+${pathToFileURL(root).href}`,
};

async function checkServer(url: string): Promise<void> {
  const page = await (await fetch(`${url}/app/`)).text();
  const script = /<script src="([^"]+)"/.exec(page)?.[1];
  for (const path of [script, '/openapi.json', '/health'])
    assert.equal((await fetch(`${url}${path}`)).status, 200, path);
  const owner = await openBusiness(url);
  await owner.report();
  // The PDF reader is the one dependency that loads on first use.
  assert.equal((await processedDocument(owner, 'a.pdf', pdfOf(['Prices']))).status, 'ready');
}

for (const way of process.argv[2] ? process.argv.slice(2) : Object.keys(SOURCES)) {
  const folder = mkdtempSync(join(tmpdir(), 'receptionist-install-'));
  writeFileSync(join(folder, 'package.json'), '{}');
  npm(folder, 'install', SOURCES[way](folder));
  process.chdir(join(folder, 'node_modules/ai-receptionist'));
  for (const command of ['serve', 'demo']) {
    const server = await launchServer({}, command);
    await checkServer(server.url).finally(() => server.stop());
    console.log(`${way}: ${command} runs`);
  }
  process.chdir(root);
  rmSync(folder, { recursive: true });
}
