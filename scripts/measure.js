// Runs a program of bench/ after installing and building what is missing.
import { buildBrowserAppUnlessGiven, buildServer } from './lib/build.js';
import { installIfStale } from './lib/install.js';
import { inRoot, node } from './lib/run.js';

const [program, ...args] = process.argv.slice(2);

installIfStale();
if (program === 'main') {
  await buildServer();
  await buildBrowserAppUnlessGiven();
}

const command = ['--import', import.meta.resolve('tsx'), inRoot('bench', `${program}.ts`), ...args];
process.exitCode = node(command, { cwd: program === 'main' ? inRoot() : process.env.INIT_CWD }) ? 0 : 1;
