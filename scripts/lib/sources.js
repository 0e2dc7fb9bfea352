import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { inRoot } from './run.js';

const NOT_SOURCE = /^(\.|(node_modules|dist|test|android|ios|expo-env\.d\.ts)$)|\.test\.tsx?$/;

/** Every file that a build reads under this path. Both are named from the root. */
export function sourceFiles(path) {
  if (!statSync(inRoot(path)).isDirectory()) return [path];
  return readdirSync(inRoot(path))
    .filter((name) => !NOT_SOURCE.test(name))
    .sort()
    .flatMap((name) => sourceFiles(join(path, name)));
}

/** The full paths of the code among them that ships. */
export const shippedCode = (path) =>
  sourceFiles(path)
    .filter((file) => /(?<!\.fixture)\.[cm]?[jt]sx?$/.test(file))
    .map((file) => inRoot(file));
