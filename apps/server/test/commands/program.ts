import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { FROM_SOURCE } from '../../../../scripts/lib/start-server.js';
import { registerCompany } from '../../src/simulator/office';
import { PASSWORD } from '../support';

/** Runs the real command to its end. */
export function run(args, settings = {}) {
  const [node, ...program] = FROM_SOURCE;
  return new Promise((resolve) => {
    execFile(
      node,
      [...program, ...args],
      { env: { PATH: process.env.PATH, ...settings } },
      (error, stdout, stderr) => resolve({ code: error?.code ?? 0, stdout, stderr }),
    );
  });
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
