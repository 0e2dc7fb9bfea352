import type { FastifyBaseLogger, FastifyInstance, RawServerDefault } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { IncomingMessage, ServerResponse } from 'node:http';
import type { Config } from '../config';
import type { Database } from '../db/schema';

declare module 'fastify' {
  interface FastifyInstance {
    /** Not scoped to a company: for work that comes before a caller is known, or spans callers. */
    db: Database;
    config: Config;
  }
}

export type App = FastifyInstance<
  RawServerDefault,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** Adds one area's routes. */
export type Routes = (app: App) => void;
