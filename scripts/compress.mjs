import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';

// The two levels above this take many times as long.
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

/** Writes the copies that the server sends. Browsers take Brotli only over HTTPS or from localhost. */
export function compressWebFiles(folder) {
  for (const name of readdirSync(folder, { recursive: true })) {
    if (!/\.(js|ttf)$/.test(name)) continue;
    const file = join(folder, name);
    const bytes = readFileSync(file);
    writeFileSync(`${file}.br`, brotliCompressSync(bytes, BROTLI));
    writeFileSync(`${file}.gz`, gzipSync(bytes));
  }
}
