import {
  clientIdSchema,
  pageOf,
  reportedVisitSchema,
  visitQuerySchema,
  visitSchema,
} from '@field-team-tracker/core/contract';
import { z } from 'zod';
import { everyMinute } from '../../http/chores';
import type { Routes } from '../../http/routes';
import { deviceClock } from '../companion/device-clock';
import { endAbandonedVisits } from './abandoned-visits';
import { listVisits } from './queries';
import { recordVisit } from './record-visit';

export const visitRoutes: Routes = (app) => {
  everyMinute(app, (now) => endAbandonedVisits(app.db, now));

  app.get(
    '/visits',
    {
      config: { access: 'member' },
      schema: { querystring: visitQuerySchema, response: { 200: pageOf(visitSchema) } },
    },
    ({ member, query }) => listVisits(member.db, query),
  );

  app.put(
    '/companion/visits/:id',
    {
      config: { access: 'device' },
      schema: {
        params: z.object({ id: clientIdSchema }),
        body: reportedVisitSchema,
        response: { 200: visitSchema },
      },
    },
    ({ device, params, body }) => recordVisit(device, params.id, body, deviceClock(app.config)),
  );
};
