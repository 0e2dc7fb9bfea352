// Runs the field-team-tracker command from a checkout, after installing and building what is missing.
import { pathToFileURL } from 'node:url';
import { SERVER_BUNDLE, buildBrowserAppUnlessGiven, buildServer } from './lib/build.js';
import { installIfStale } from './lib/install.js';

const [command] = process.argv.slice(2);

// When npm is killed, the shell between it and this process passes nothing on, and the port would stay taken.
const parent = process.ppid;
setInterval(() => process.ppid !== parent && process.kill(process.pid), 200).unref();

installIfStale();
await buildServer();
if (['serve', 'demo'].includes(command)) await buildBrowserAppUnlessGiven();

// npm moves to the root of the checkout, but a recording is named from where the user stands.
if (command === 'replay') process.chdir(process.env.INIT_CWD ?? '.');

await import(pathToFileURL(SERVER_BUNDLE).href);
