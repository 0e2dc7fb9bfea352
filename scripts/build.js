import { buildBrowserApp, buildServer } from './lib/build.js';
import { installIfStale } from './lib/install.js';

installIfStale();
await buildServer();
await buildBrowserApp();
