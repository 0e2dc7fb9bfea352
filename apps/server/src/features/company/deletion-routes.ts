import { companyDeletionSchema } from '@field-team-tracker/core/contract';
import { everyMinute } from '../../http/chores';
import type { Routes } from '../../http/routes';
import { closeCompany, companyEraser } from './deletion';

export const companyDeletionRoutes: Routes = (app) => {
  const eraser = companyEraser(app.db);
  let resuming: Promise<void> | undefined;
  app.addHook('onReady', async () => {
    resuming = eraser.resume().catch((err) => app.log.error({ err }, 'An erasure failed'));
  });
  app.addHook('preClose', async () => {
    eraser.stopResuming();
    await resuming;
  });
  everyMinute(app, eraser.resume);

  app.delete(
    '/company',
    { config: { access: 'owner' }, schema: { body: companyDeletionSchema } },
    async ({ member, body }, reply) => {
      await closeCompany(member, body.name, Date.now());
      await eraser.erase(member.db.companyKey);
      return reply.status(204).send();
    },
  );
};
