import { readFileSync } from 'node:fs';
import { isBuiltin } from 'node:module';
import ts from 'typescript';
import { expect, test } from 'vitest';
import { inRoot } from '../scripts/lib/run.js';
import { shippedCode } from '../scripts/lib/sources.js';
import { REVIEWED } from './reviewed-dependencies';

const readPackage = (folder) => JSON.parse(readFileSync(inRoot(`${folder}/package.json`), 'utf8'));
const { workspaces } = readPackage('.');
const folders = ['.', ...workspaces];
const allowed = [...Object.values(REVIEWED).flat(), ...folders.map((folder) => readPackage(folder).name)];

test.each(folders)('every runtime dependency in %s/package.json has been reviewed', (folder) => {
  const { dependencies, optionalDependencies, peerDependencies } = readPackage(folder);
  const unreviewed = Object.entries({ ...dependencies, ...optionalDependencies, ...peerDependencies })
    // Anything but a version, such as "npm:other" or a git address, is another package under that name.
    .filter(([name, version]) => !allowed.includes(name) || !/^\d+\.\d+\.\d+$/.test(version))
    .map(([name, version]) => `${name}@${version}`);
  expect(unreviewed, 'Review it, pin it, and list it in guards/reviewed-dependencies.ts').toEqual([]);
});

// Both bundlers take whatever is imported, even a development tool or another package's dependency.
test.each(workspaces)('the code of %s imports only reviewed packages', (folder) => {
  const isReviewed = (path) => allowed.some((name) => path === name || path.startsWith(`${name}/`));
  const imports = shippedCode(folder).flatMap((file) =>
    ts
      .preProcessFile(readFileSync(file, 'utf8'), true, true)
      .importedFiles.map(({ fileName: path }) => ({ file, path }))
      .filter(({ path }) => !/^(\.|@\/)/.test(path) && !isBuiltin(path)),
  );
  expect(imports.map(({ path }) => path)).toContain('zod');
  expect(imports.filter(({ path }) => !isReviewed(path))).toEqual([]);
});
