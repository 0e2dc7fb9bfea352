import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const inRoot = (...parts) => join(ROOT, ...parts);

export const announce = (step) => console.error(`\n▸ ${step}`);

/** Runs Node with its output shown, and says whether it succeeded. */
export function node(args, { cwd = ROOT, env } = {}) {
  return (
    spawnSync(process.execPath, args, { cwd, env: { ...process.env, ...env }, stdio: 'inherit' }).status === 0
  );
}

/** The npm that started this script. */
export const npm = (args, options) => node([process.env.npm_execpath, ...args], options);

/** The program of the dependency with the same name. */
export function tool([name, ...args], options) {
  const { bin } = JSON.parse(readFileSync(inRoot('node_modules', name, 'package.json'), 'utf8'));
  return node([inRoot('node_modules', name, bin[name] ?? bin), ...args], options);
}

export function fail(message) {
  console.error(message);
  process.exit(1);
}
