import { companyChangesSchema, companySchema } from '@field-team-tracker/core/contract';
import type { Routes } from '../../http/routes';
import { changeSettings } from './settings';

const config = { access: 'member' } as const;

export const companyRoutes: Routes = (app) => {
  app.get('/company', { config, schema: { response: { 200: companySchema } } }, ({ member }) =>
    member.db.company(),
  );

  app.patch(
    '/company',
    { config, schema: { body: companyChangesSchema, response: { 200: companySchema } } },
    ({ member, body }) => changeSettings(member.db, body, Date.now()),
  );
};
