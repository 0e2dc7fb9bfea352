import {
  accountChangesSchema,
  accountDeletionSchema,
  emailChangeSchema,
  memberSchema,
  passwordChangeSchema,
  pushTokenSchema,
} from '@field-team-tracker/core/contract';
import { limited } from '../../http/attempts';
import { everyMinute } from '../../http/chores';
import type { Routes } from '../../http/routes';
import { changeAccount, changeEmail, changePassword, deleteAccount } from './profile';
import { readMember } from './queries';
import { sweep } from './sweep';

const config = { access: 'member' } as const;
const response = { 200: memberSchema };

export const accountRoutes: Routes = (app) => {
  everyMinute(app, (now) => sweep(app.db, now));

  app.post('/auth/logout', { config }, async ({ member }, reply) => {
    await member.db.delete('tokens').where('hash', '=', member.sessionHash).execute();
    return reply.status(204).send();
  });

  app.post('/auth/password', { config, schema: { body: passwordChangeSchema } }, async (request, reply) => {
    const { currentPassword, newPassword } = request.body;
    await limited(request, 'password', () => changePassword(request.member, currentPassword, newPassword));
    return reply.status(204).send();
  });

  app.get('/account', { config, schema: { response } }, ({ member }) =>
    readMember(member.db, member.memberKey),
  );

  app.patch('/account', { config, schema: { body: accountChangesSchema, response } }, ({ member, body }) =>
    changeAccount(member, body),
  );

  app.post('/account/email', { config, schema: { body: emailChangeSchema, response } }, (request) =>
    limited(request, 'password', () => changeEmail(app.db, request.member, request.body)),
  );

  app.put(
    '/account/push-token',
    { config, schema: { body: pushTokenSchema } },
    async ({ member, body }, reply) => {
      await member.db.update('tokens').set(body).where('hash', '=', member.sessionHash).execute();
      return reply.status(204).send();
    },
  );

  app.delete('/account', { config, schema: { body: accountDeletionSchema } }, async (request, reply) => {
    await limited(request, 'password', () => deleteAccount(request.member, request.body.password));
    return reply.status(204).send();
  });
};
