import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, onTestFinished } from 'vitest';

function folderUntil(hook) {
  const folder = mkdtempSync(join(tmpdir(), 'field-team-test-'));
  hook(() => rmSync(folder, { recursive: true }));
  return folder;
}

/** An empty folder for one test. */
export const scratchFolder = () => folderUntil(onTestFinished);

/** An empty folder for the tests of one file. Call it before `useServer`, so that it outlasts the server. */
export const useFolder = () => folderUntil(afterAll);
