import { SetupError, type Config } from './config';
import { openDatabase } from './db/open';
import { buildApp, type AppOptions } from './http/app';
import type { App } from './http/routes';

/** The whole server on its database. Closing the app drains its requests, then closes the database. */
export async function createServer(config: Config, options?: AppOptions): Promise<App> {
  const db = await openDatabase(config);
  try {
    const app = await buildApp(config, db, options);
    return app.addHook('onClose', () => db.destroy());
  } catch (error) {
    await db.destroy();
    throw error;
  }
}

export async function startServer(config: Config, options?: AppOptions): Promise<{ app: App; url: string }> {
  const app = await createServer(config, options);
  try {
    return { app, url: await app.listen({ host: config.HOST, port: config.PORT }) };
  } catch (error) {
    await app.close();
    const { code, message, syscall } = error as NodeJS.ErrnoException;
    if (code === 'EADDRINUSE') throw new SetupError(`Port ${config.PORT} is in use. Set PORT to another.`);
    throw syscall ? new SetupError(`Cannot listen on ${config.HOST}:${config.PORT}: ${message}.`) : error;
  }
}
