import { readFileSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { expoExport } from './expo.js';
import { announce, inRoot } from './run.js';
import { buildIfStale } from './stale.js';

export const SERVER_BUNDLE = inRoot('dist/cli.js');
const BROWSER_BUILD = inRoot('dist/app');
const COMMON_SOURCES = ['package.json', 'package-lock.json', 'packages/core', 'scripts/lib/build.js'];

/** `outfile` must be inside the project, to find the native modules. */
export async function bundleServer(outfile) {
  const { build } = await import('esbuild');
  const { dependencies: natives } = JSON.parse(readFileSync(inRoot('package.json'), 'utf8'));
  await build({
    absWorkingDir: inRoot(),
    entryPoints: ['apps/server/src/cli/main.ts'],
    outfile,
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    external: [...Object.keys(natives), 'pg-native'],
    // Bundled CommonJS libraries still call require() for Node's own modules.
    banner: {
      js: "#!/usr/bin/env node\nconst require = process.getBuiltinModule('module').createRequire(import.meta.url);",
    },
  });
}

export function buildServer() {
  const sources = [...COMMON_SOURCES, 'apps/server'];
  return buildIfStale({ name: 'server', sources, output: SERVER_BUNDLE }, async () => {
    announce('Building the server');
    await bundleServer(SERVER_BUNDLE);
  });
}

/** Leaves a .br and a .gz beside each large file, so that the server sends them without compressing. */
function precompress(folder) {
  const files = readdirSync(folder, { recursive: true }).filter((file) => /\.(css|js|ttf)$/.test(file));
  const jobs = files.flatMap((file) =>
    Object.entries({ br: brotliCompress, gz: gzip }).map(async ([suffix, compress]) => {
      const path = join(folder, file);
      writeFileSync(`${path}.${suffix}`, await promisify(compress)(readFileSync(path)));
    }),
  );
  return Promise.all(jobs);
}

export function buildBrowserApp() {
  const sources = [...COMMON_SOURCES, 'apps/manager'];
  return buildIfStale({ name: 'app', sources, output: join(BROWSER_BUILD, 'index.html') }, async () => {
    announce('Building the app for the browser (about a minute, the first time)');
    // The browser build talks to the server that it came from, whatever address phones are built with.
    expoExport(['--platform', 'web'], BROWSER_BUILD, { SERVER_URL: undefined });
    await precompress(BROWSER_BUILD);
  });
}

/** APP_DIR names a browser build that was made some other way. */
export const buildBrowserAppUnlessGiven = () => process.env.APP_DIR || buildBrowserApp();
