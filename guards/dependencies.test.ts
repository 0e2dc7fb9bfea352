import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { inRoot } from '../scripts/lib/run.js';
import { REVIEWED } from './reviewed-dependencies';

const readPackage = (folder) => JSON.parse(readFileSync(inRoot(`${folder}/package.json`), 'utf8'));
const folders = ['.', ...readPackage('.').workspaces];
const allowed = [...Object.values(REVIEWED).flat(), ...folders.map((folder) => readPackage(folder).name)];

test.each(folders)('every runtime dependency in %s/package.json has been reviewed', (folder) => {
  const { dependencies, optionalDependencies, peerDependencies } = readPackage(folder);
  const unreviewed = Object.entries({ ...dependencies, ...optionalDependencies, ...peerDependencies })
    // Anything but a version, such as "npm:other" or a git address, is another package under that name.
    .filter(([name, version]) => !allowed.includes(name) || !/^\d+\.\d+\.\d+$/.test(version))
    .map(([name, version]) => `${name}@${version}`);
  expect(unreviewed, 'Review it, pin it, and list it in guards/reviewed-dependencies.ts').toEqual([]);
});
