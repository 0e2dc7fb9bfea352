import { readdirSync } from 'node:fs';
import { join } from 'node:path';

const NOT_SHIPPED = /^(node_modules|test|dist|android|ios|\..*)$|\.(test|fixture)\./;

/** The source files that ship, at any depth. */
export const sourcesUnder = (folder: string): string[] =>
  readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !NOT_SHIPPED.test(name))
    .flatMap((entry) =>
      entry.isDirectory() ? sourcesUnder(join(folder, entry.name)) : join(folder, entry.name),
    )
    .filter((file) => /\.[cm]?[jt]sx?$/.test(file));
