// Runs every suite. With --no-skips, a suite that cannot run on this machine is a failure.
import { parseArgs } from 'node:util';
import { buildBrowserAppUnlessGiven } from './lib/build.js';
import { findChromium } from './lib/chromium.js';
import { installIfStale } from './lib/install.js';
import { announce, inRoot, tool } from './lib/run.js';

const { values: flags } = parseArgs({ options: { 'no-skips': { type: 'boolean' } } });

installIfStale();
const { tsImport } = await import('tsx/esm/api');
const { findPostgres } = await tsImport('../apps/server/test/support/postgres.ts', import.meta.url);

const results = [];
const skip = (name, reason) => results.push({ name: `${name}: ${reason}`, outcome: 'skipped' });
function runSuite(name, args, options) {
  announce(name);
  results.push({ name, outcome: tool(args, options) ? 'passed' : 'failed' });
}

const hasPostgres = Boolean(await findPostgres());
runSuite(`Rules and server, on SQLite${hasPostgres ? ' and PostgreSQL' : ''}`, ['vitest', 'run']);
if (!hasPostgres) skip('Server on PostgreSQL', 'its programs were not found. Install PostgreSQL.');

runSuite('App, under the iOS and Android presets', ['jest'], { cwd: inRoot('apps/manager') });

if (findChromium()) {
  await buildBrowserAppUnlessGiven();
  runSuite('App in Chromium, against the server', ['playwright', 'test']);
} else {
  skip('App in Chromium', 'no browser was found. Install Chromium or set CHROMIUM_PATH.');
}

const count = (wanted) => results.filter(({ outcome }) => outcome === wanted).length;
console.log();
for (const { name, outcome } of results) console.log(`${outcome.toUpperCase().padEnd(8)} ${name}`);
console.log(`Suites: ${count('passed')} passed, ${count('failed')} failed, ${count('skipped')} skipped`);
process.exitCode = count('failed') > 0 || (flags['no-skips'] && count('skipped') > 0) ? 1 : 0;
