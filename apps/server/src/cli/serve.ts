import { Command } from 'commander';
import { fileURLToPath } from 'node:url';
import { readConfig } from '../config';
import { startServer } from '../server';

/** The package holds the browser build beside this program. */
const PACKAGED_APP = fileURLToPath(new URL('app', import.meta.url));

export function startWithApp(settings: NodeJS.ProcessEnv) {
  const config = readConfig(settings);
  return startServer({ ...config, APP_DIR: config.APP_DIR ?? PACKAGED_APP });
}

export const printAddress = (url: string) => console.log(`Field Team Tracker is at ${url}/app/`);

/** npm passes Ctrl+C on although the terminal sent it here too, so a repeat must not cut the draining short. */
export function stopRequested() {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

export const serveCommand = () =>
  new Command('serve').description('run the server, with the app at /app/').action(async () => {
    const { app, url } = await startWithApp(process.env);
    const stopping = stopRequested();
    printAddress(url);
    await stopping;
    await app.close();
  });
