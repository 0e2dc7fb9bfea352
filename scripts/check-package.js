// Installs the package in an empty folder, as a user would, and runs the core job from it.
// It checks a fresh `npm pack`, or the tarball or git URL given as the argument.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { installIfStale } from './lib/install.js';
import { announce, inRoot, npm } from './lib/run.js';
import { startServer } from './lib/start-server.js';

installIfStale();
const { tsImport } = await import('tsx/esm/api');
const { registerCompany } = await tsImport('../apps/server/src/simulator/office.ts', import.meta.url);

const { name, version, allowScripts } = JSON.parse(readFileSync(inRoot('package.json'), 'utf8'));
const folder = mkdtempSync(join(tmpdir(), `${name}-`));
const bin = join(folder, 'node_modules/.bin', name);
const command = (...args) => execFileSync(bin, args, { cwd: folder, encoding: 'utf8' });

function pack() {
  announce('Packing');
  assert(npm(['pack', '--loglevel=warn', '--pack-destination', folder]), 'npm pack failed');
  return join(folder, `${name}-${version}.tgz`);
}

function install(source) {
  announce(`Installing ${source}`);
  writeFileSync(join(folder, 'package.json'), JSON.stringify({ allowScripts }));
  const flags = ['--no-audit', '--no-fund', '--engine-strict', `--prefix=${folder}`];
  assert(npm(['install', ...flags, source], { cwd: folder }), 'npm install failed');
}

async function runCoreJob(url) {
  const office = await registerCompany(url, {
    companyName: 'Package Check',
    ownerName: 'Test Owner',
    email: 'owner@example.com',
    password: 'a long password',
    timeZone: 'Europe/London',
  });
  const { id } = await office.addEmployee({ name: 'Test Driver', code: 'T1', phone: '+442079460001' });
  const sample = join('node_modules', name, 'examples/sample-day.csv');
  console.log(command('replay', sample, '--server', url, '--code', await office.pairingCode(id)));

  const [live] = (await office.live()).items;
  assert.equal(live.status, 'moving');
  assert(live.distanceTodayM > 15_000 && live.distanceTodayM < 22_000, `${live.distanceTodayM} m`);

  const day = await office.call('GET', `/employees/${id}/days/${live.date}`);
  assert.equal(day.workDay.distanceM, live.distanceTodayM);
  assert.equal(day.timeline.filter(({ kind }) => kind === 'idle').length, 3);

  const csv = await office.call('GET', `/reports/attendance.csv?from=${live.date}&to=${live.date}`);
  const km = (live.distanceTodayM / 1000).toFixed(2);
  assert.match(csv, new RegExp(`^Test Driver,T1,${live.date},.*,${km}\\r?$`, 'm'));
}

async function loadApp(url) {
  const page = await (await fetch(`${url}/app/`)).text();
  const script = await fetch(url + /<script src="([^"]+)"/.exec(page)[1]);
  assert.match(script.headers.get('content-type'), /javascript/);
  assert.match(await script.text(), /Add your first employee/);
}

try {
  install(process.argv[2] ?? pack());
  announce('Running the core job');
  assert.equal(command('--version').trim(), version);
  const server = await startServer([bin, 'serve'], {}, folder);
  try {
    await runCoreJob(server.url);
    await loadApp(server.url);
    console.log(command('backup', 'copy.sqlite'));
  } finally {
    await server.stop();
  }
  console.log('The installed package works.');
} finally {
  rmSync(folder, { recursive: true, force: true });
}
