import { companyDeletionSchema } from '@field-team-tracker/core/contract';
import type { Routes } from '../../http/routes';
import { closeCompany, eraseCompany } from './deletion';

export const companyDeletionRoutes: Routes = (app) => {
  app.delete(
    '/company',
    { config: { access: 'owner' }, schema: { body: companyDeletionSchema } },
    async ({ member, body }, reply) => {
      await closeCompany(member, body.name, Date.now());
      await eraseCompany(app.db, member.db.companyKey);
      return reply.status(204).send();
    },
  );
};
