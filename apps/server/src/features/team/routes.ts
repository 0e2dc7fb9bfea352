import { liveTeamSchema } from '@field-team-tracker/core/contract';
import type { Routes } from '../../http/routes';
import { readLive } from './live';

export const teamRoutes: Routes = (app) => {
  app.get(
    '/live',
    { config: { access: 'member' }, schema: { response: { 200: liveTeamSchema } } },
    async ({ member: { db } }) => readLive(db, await db.company(), Date.now()),
  );
};
