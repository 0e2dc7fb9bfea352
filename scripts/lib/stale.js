import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, readdirSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { inRoot } from './run.js';

const NOT_SOURCE = /^(\.|(node_modules|dist|test|android|ios|expo-env\.d\.ts)$)|\.test\.tsx?$/;

export function sourceFiles(path) {
  if (!statSync(inRoot(path)).isDirectory()) return [path];
  return readdirSync(inRoot(path))
    .filter((name) => !NOT_SOURCE.test(name))
    .sort()
    .flatMap((name) => sourceFiles(join(path, name)));
}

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
