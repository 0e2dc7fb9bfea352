import { existsSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { announce, fail, inRoot, npm } from './run.js';

const INSTALLED = inRoot('node_modules/.package-lock.json');
const packagesIn = (lockfile) => JSON.parse(readFileSync(lockfile, 'utf8')).packages;

function matchesLockfile() {
  const installed = packagesIn(INSTALLED);
  return Object.entries(packagesIn(inRoot('package-lock.json'))).every(
    ([path, wanted]) => !path || wanted.optional || installed[path]?.version === wanted.version,
  );
}

/** False after a change of Node version, since the addon is compiled for one. */
function sqliteLoads() {
  try {
    createRequire(import.meta.url)('better-sqlite3')(':memory:').close();
    return true;
  } catch {
    return false;
  }
}

function mend(step, command) {
  announce(step);
  const flags = ['--include=dev', '--no-audit', '--no-fund', '--no-global', `--prefix=${inRoot()}`];
  if (!npm([...command, ...flags])) fail(`npm ${command[0]} failed; its messages above say why.`);
}

export function installIfStale() {
  if (!existsSync(INSTALLED)) mend('Installing dependencies (a few minutes, the first time only)', ['ci']);
  else if (!matchesLockfile()) mend('Updating dependencies', ['install']);
  else if (!sqliteLoads()) mend('Compiling SQLite for this version of Node', ['rebuild', 'better-sqlite3']);
}
