import { spawnSync } from 'node:child_process';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const inRoot = (...parts) => join(ROOT, ...parts);

export const announce = (step) => console.error(`\n▸ ${step}`);

/** Runs Node with its output shown, and says whether it succeeded. */
export function node(args, { cwd = ROOT, env, stdio = 'inherit' } = {}) {
  return spawnSync(process.execPath, args, { cwd, env: { ...process.env, ...env }, stdio }).status === 0;
}

/** The npm that started this script. */
export const npm = (args, options) => node([process.env.npm_execpath, ...args], options);

/** A program of one of the project's dependencies. */
export const tool = (args, options) => npm(['exec', '--no', '--no-global', '--', ...args], options);

export function fail(message) {
  console.error(message);
  process.exit(1);
}
