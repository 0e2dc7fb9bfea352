import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { ApiError } from './errors';

const page = { config: { access: 'public' }, schema: { hide: true } } as const;

/** These names hold a hash of the file's content. */
const HASHED = /^(_expo|assets)\//;

function contentPolicy(tilesUrl: string | undefined) {
  const tiles = tilesUrl ? [new URL(tilesUrl.replace('{s}', '*')).origin] : [];
  return {
    defaultSrc: ["'none'"],
    scriptSrc: ["'self'"],
    // react-native-web writes its styles into the page.
    styleSrc: ["'self'", "'unsafe-inline'"],
    imgSrc: ["'self'", 'data:', ...tiles],
    fontSrc: ["'self'"],
    connectSrc: ["'self'"],
    baseUri: ["'none'"],
    formAction: ["'none'"],
    frameAncestors: ["'none'"],
  };
}

/** Serves the app's browser build. Any address that is not a file is one of its screens. */
export async function webApp(app: FastifyInstance): Promise<void> {
  const root = app.config.APP_DIR && resolve(app.config.APP_DIR);
  app.get('/', page, (_, reply) => reply.redirect('/app/'));
  app.get('/app', page, (_, reply) => reply.redirect('/app/'));

  if (!root || !existsSync(join(root, 'index.html'))) {
    app.get('/app/*', page, () => {
      throw new ApiError(404, 'not_built', "The app's browser build is missing. Check APP_DIR.");
    });
    return;
  }

  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: contentPolicy(app.config.MAP_TILES_URL) },
    strictTransportSecurity: { includeSubDomains: false },
  });
  await app.register(staticFiles, { root, serve: false, preCompressed: true });
  app.get<{ Params: { '*': string } }>('/app/*', page, ({ params: { '*': path } }, reply) => {
    if (HASHED.test(path)) return reply.sendFile(path, { maxAge: '1y', immutable: true });
    return reply.sendFile(path === 'favicon.ico' ? path : 'index.html');
  });
}
