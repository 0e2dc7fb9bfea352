import { serverInfoSchema } from '@field-team-tracker/core/contract';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Routes } from '../../http/routes';
import { VERSION } from '../../version';

export const serviceRoutes: Routes = (app) => {
  app.get(
    '/health',
    { config: { access: 'public' }, schema: { response: { 200: z.object({ status: z.literal('ok') }) } } },
    async () => {
      await sql`select 1`.execute(app.db);
      return { status: 'ok' as const };
    },
  );

  app.get(
    '/server-info',
    { config: { access: 'public' }, schema: { response: { 200: serverInfoSchema } } },
    () => ({
      name: 'field-team-tracker' as const,
      version: VERSION,
      mailEnabled: Boolean(app.config.SMTP_URL),
      geocoderEnabled: Boolean(app.config.GEOCODER_URL),
      mapTilesUrl: app.config.MAP_TILES_URL ?? null,
      mapTilesCredit: app.config.MAP_TILES_CREDIT ?? null,
    }),
  );

  app.get('/openapi.json', { config: { access: 'public' }, schema: { hide: true } }, () => app.swagger());
};
