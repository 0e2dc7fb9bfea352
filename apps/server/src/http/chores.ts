import { MINUTE } from '@field-team-tracker/core/time';
import type { App } from './routes';

/** Runs a chore each minute while the server is up. Several processes may run it at once. */
export function everyMinute(app: App, chore: (now: number) => Promise<unknown>): void {
  let running: Promise<unknown> | undefined;
  const timer = setInterval(() => {
    running ??= chore(Date.now())
      .catch((error) => app.log.error({ err: error }, 'A chore failed'))
      .finally(() => (running = undefined));
  }, MINUTE).unref();
  app.addHook('preClose', async () => {
    clearInterval(timer);
    await running;
  });
}
