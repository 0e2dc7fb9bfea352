import {
  colleagueSchema,
  idParamsSchema,
  oneUseCodeSchema,
  pageOf,
  pageQuerySchema,
  roleChangeSchema,
} from '@field-team-tracker/core/contract';
import { limited } from '../../http/attempts';
import type { Routes } from '../../http/routes';
import { changeRole, inviteManager, listMembers, removeMember } from './membership';

const config = { access: 'owner' } as const;

export const memberRoutes: Routes = (app) => {
  app.get(
    '/members',
    {
      config: { access: 'member' },
      schema: { querystring: pageQuerySchema, response: { 200: pageOf(colleagueSchema) } },
    },
    ({ member, query }) => listMembers(member.db, query),
  );

  app.post('/members/invites', { config, schema: { response: { 200: oneUseCodeSchema } } }, (request) =>
    limited(request, 'invite', () => inviteManager(request.member, Date.now())),
  );

  app.patch(
    '/members/:id',
    {
      config,
      schema: { params: idParamsSchema, body: roleChangeSchema, response: { 200: colleagueSchema } },
    },
    ({ member, params, body }) => changeRole(member, params.id, body.role),
  );

  app.delete(
    '/members/:id',
    { config, schema: { params: idParamsSchema } },
    async ({ member, params }, reply) => {
      await removeMember(member, params.id);
      return reply.status(204).send();
    },
  );
};
