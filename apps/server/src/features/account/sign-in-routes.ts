import {
  forgottenPasswordSchema,
  joiningSchema,
  passwordResetSchema,
  registrationSchema,
  sessionSchema,
  signInSchema,
} from '@field-team-tracker/core/contract';
import { forgiveSignIns, limited } from '../../http/attempts';
import type { Routes } from '../../http/routes';
import { resetPassword } from './reset';
import { resetMailer } from './reset-mail';
import { joinCompany, registerCompany, signIn } from './sign-in';

const config = { access: 'public' } as const;
const response = { 200: sessionSchema };

export const signInRoutes: Routes = (app) => {
  const mailResetLink = resetMailer(app);

  app.post('/auth/register-company', { config, schema: { body: registrationSchema, response } }, (request) =>
    limited(request, 'signUp', () => registerCompany(app.db, request.body, Date.now())),
  );

  app.post('/auth/login', { config, schema: { body: signInSchema, response } }, (request) =>
    limited(request, 'signIn', () => signIn(app.db, request.body, Date.now()), request.body.email),
  );

  app.post('/auth/join', { config, schema: { body: joiningSchema, response } }, (request) =>
    limited(request, 'join', () => joinCompany(app.db, request.body, Date.now())),
  );

  app.post('/auth/forgot', { config, schema: { body: forgottenPasswordSchema } }, async (request, reply) => {
    const { email } = request.body;
    await limited(request, 'forgot', async () => mailResetLink(email), email);
    return reply.status(204).send();
  });

  app.post('/auth/reset', { config, schema: { body: passwordResetSchema } }, async (request, reply) => {
    const { token, newPassword } = request.body;
    const { email } = await limited(request, 'reset', () =>
      resetPassword(app.db, token, newPassword, Date.now()),
    );
    await forgiveSignIns(request, email);
    return reply.status(204).send();
  });
};
