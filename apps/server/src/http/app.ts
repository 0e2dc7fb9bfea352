import { readFileSync } from 'node:fs';
import type { IncomingMessage } from 'node:http';
import { createSecureContext } from 'node:tls';
import { constants as zlib } from 'node:zlib';
import compress, { type FastifyCompressOptions } from '@fastify/compress';
import swagger from '@fastify/swagger';
import Fastify, { type FastifyServerOptions } from 'fastify';
import { jsonSchemaTransform, validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { SetupError, type Config } from '../config';
import type { Database } from '../db/schema';
import { FEATURES } from '../features';
import { VERSION } from '../version';
import { guardRoutes } from './access';
import { drainOnClose } from './drain';
import { sendError } from './error-handler';
import { notFound } from './errors';
import type { App } from './routes';
import { webApp } from './web-app';

/**
 * Quick levels, which leave JSON within a tenth of its smallest. An answer that takes a millisecond or two is
 * compressed on the spot, since a stream would wait behind other requests at each of its steps.
 */
const COMPRESSION: FastifyCompressOptions = {
  encodings: ['br', 'gzip'],
  brotliOptions: { params: { [zlib.BROTLI_PARAM_QUALITY]: 1 } },
  zlibOptions: { level: 3 },
  syncThreshold: 2 ** 19,
  globalDecompression: false,
};

export interface AppOptions {
  /** Where log lines go; standard output unless given. */
  logStream?: { write(line: string): void };
  /** Turns answers into text. Tests give one that also checks each against its schema. */
  serializerCompiler?: Parameters<App['setSerializerCompiler']>[0];
}

export async function buildApp(config: Config, db: Database, options: AppOptions = {}): Promise<App> {
  const app: App = Fastify({
    ...tlsOptions(config),
    trustProxy: trustedProxies(config.TRUST_PROXY),
    logger: { level: 'warn', stream: options.logStream, serializers: { err: withoutValues } },
    frameworkErrors: sendError,
    requestTimeout: 60_000,
    // Requests that are already on their way in are served while the server drains.
    return503OnClosing: false,
  }).withTypeProvider<ZodTypeProvider>();

  app.decorate('db', db).decorate('config', config);
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(options.serializerCompiler ?? (() => JSON.stringify));
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => sendError(notFound('address'), request, reply));
  guardRoutes(app);
  drainOnClose(app);

  await app.register(compress, COMPRESSION);
  await app.register(swagger, {
    openapi: {
      info: { title: 'Field Team Tracker', version: VERSION },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  await app.register(webApp);
  await app.register(async (api) => {
    api.addHook('onRequest', ({ raw }, reply, done) => {
      // Many clients name a type on every call, and Fastify would then insist on a body.
      if (!hasBody(raw)) delete raw.headers['content-type'];
      reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
      done();
    });
    for (const routes of FEATURES) await api.register(async (area) => routes(area.withTypeProvider()));
  });
  return app;
}

const hasBody = ({ headers }: IncomingMessage) =>
  'transfer-encoding' in headers || Number(headers['content-length']) > 0;

function tlsOptions({ TLS_CERT, TLS_KEY }: Config): object {
  if (!TLS_CERT || !TLS_KEY) return {};
  try {
    const https = { cert: readFileSync(TLS_CERT), key: readFileSync(TLS_KEY) };
    // Throws unless they are a certificate and its key.
    createSecureContext(https);
    return { https };
  } catch (error) {
    throw new SetupError(`Cannot read TLS_CERT or TLS_KEY: ${(error as Error).message}.`);
  }
}

/** Never every hop, or a caller could choose their own address. */
function trustedProxies(setting = 'false'): FastifyServerOptions['trustProxy'] {
  if (setting === 'false') return false;
  const hops = setting === 'true' ? 1 : Number(setting);
  return Number.isInteger(hops) ? (_: string, hop: number) => hop < hops : setting;
}

/** A driver's error also carries the row that it refused. */
const withoutValues = ({ name, message, stack = '', code }: NodeJS.ErrnoException) => ({
  type: name,
  code,
  message,
  stack,
});
