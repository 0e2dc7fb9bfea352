import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { inRoot } from './run.js';
import { sourceFiles } from './sources.js';

/** Runs `build` unless `output` was made from exactly these sources. */
export async function buildIfStale({ name, sources, output }, build) {
  const hash = createHash('sha256');
  for (const file of sources.flatMap(sourceFiles)) hash.update(file).update(readFileSync(inRoot(file)));
  const fingerprint = hash.digest('hex');

  const stamp = inRoot('dist/.stamps', name);
  if (existsSync(output) && existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint) return;
  rmSync(stamp, { force: true });
  await build();
  mkdirSync(dirname(stamp), { recursive: true });
  writeFileSync(stamp, fingerprint);
}
