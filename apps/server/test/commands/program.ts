import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { registerCompany } from '../../src/simulator/office';
import { PASSWORD } from '../support';

export const PROGRAM = [process.execPath, '--import=tsx', 'apps/server/src/cli/main.ts'];

/** Runs the real command to its end. */
export function run(args, settings = {}) {
  const [node, ...program] = PROGRAM;
  return new Promise((resolve) => {
    execFile(
      node,
      [...program, ...args],
      { env: { PATH: process.env.PATH, ...settings } },
      (error, stdout, stderr) => resolve({ code: error?.code ?? 0, stdout, stderr }),
    );
  });
}

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'field-team-command-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return folder;
}

export async function companyOfOne(url, timeZone = 'Europe/London') {
  const email = `${randomUUID()}@example.com`;
  const office = await registerCompany(url, {
    companyName: 'Acme',
    ownerName: 'Owner',
    email,
    password: PASSWORD,
    timeZone,
  });
  const { id } = await office.addEmployee({ name: 'Test Driver', code: 'T1', phone: '+442079460001' });
  return { office, id };
}
