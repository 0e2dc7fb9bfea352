import {
  memberSchema,
  registrationSchema,
  sessionSchema,
  signInSchema,
} from '@field-team-tracker/core/contract';
import type { Routes } from '../../http/routes';
import { readMember } from './queries';
import { registerCompany, signIn } from './sign-in';

export const accountRoutes: Routes = (app) => {
  app.post(
    '/auth/register-company',
    { config: { access: 'public' }, schema: { body: registrationSchema, response: { 200: sessionSchema } } },
    ({ body }) => registerCompany(app.db, body, Date.now()),
  );

  app.post(
    '/auth/login',
    { config: { access: 'public' }, schema: { body: signInSchema, response: { 200: sessionSchema } } },
    ({ body }) => signIn(app.db, body, Date.now()),
  );

  app.post('/auth/logout', { config: { access: 'member' } }, async ({ member }, reply) => {
    await member.db.delete('tokens').where('hash', '=', member.sessionHash).execute();
    return reply.status(204).send();
  });

  app.get(
    '/account',
    { config: { access: 'member' }, schema: { response: { 200: memberSchema } } },
    ({ member }) => readMember(member.db, member.memberKey),
  );
};
