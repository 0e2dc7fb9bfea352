import { collectedAlertsSchema, collectionQuerySchema } from '@field-team-tracker/core/contract';
import type { Routes } from '../../http/routes';
import { collectAlerts } from './collect';

export const alertRoutes: Routes = (app) => {
  app.post(
    '/alerts/collect',
    {
      config: { access: 'member' },
      schema: { querystring: collectionQuerySchema, response: { 200: collectedAlertsSchema } },
    },
    async ({ member, query }) => ({ items: await collectAlerts(member, Date.now(), query.collectionId) }),
  );
};
