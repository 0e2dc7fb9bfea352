import {
  dayParamsSchema,
  daySchema,
  idParamsSchema,
  pageOf,
  pageQuerySchema,
  storedPingSchema,
} from '@field-team-tracker/core/contract';
import type { Routes } from '../../http/routes';
import { readEmployeeDay } from './employee-day';
import { listPings } from './list-pings';

const config = { access: 'member' } as const;

export const dayRoutes: Routes = (app) => {
  app.get(
    '/employees/:id/days/:date',
    { config, schema: { params: dayParamsSchema, response: { 200: daySchema } } },
    ({ member, params }) => readEmployeeDay(member.db, params.id, params.date, Date.now()),
  );

  app.get(
    '/work-days/:id/pings',
    {
      config,
      schema: {
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: pageOf(storedPingSchema) },
      },
    },
    ({ member, params, query }) => listPings(member.db, params.id, query),
  );
};
