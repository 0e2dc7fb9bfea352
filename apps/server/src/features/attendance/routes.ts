import {
  attendanceFilterSchema,
  attendanceQuerySchema,
  attendanceReportSchema,
  idParamsSchema,
  newCorrectionSchema,
  workDaySchema,
} from '@field-team-tracker/core/contract';
import type { Routes } from '../../http/routes';
import { correctDay } from './corrections';
import { exportAttendance } from './export';
import { readReport } from './report';

const config = { access: 'member' } as const;

export const attendanceRoutes: Routes = (app) => {
  app.get(
    '/reports/attendance',
    { config, schema: { querystring: attendanceQuerySchema, response: { 200: attendanceReportSchema } } },
    ({ member, query }) => readReport(member.db, query, Date.now()),
  );

  app.get(
    '/reports/attendance.csv',
    { config, schema: { querystring: attendanceFilterSchema } },
    async ({ member, query }, reply) => {
      const file = await exportAttendance(member.db, query, Date.now());
      return reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', `attachment; filename="attendance-${query.from}-to-${query.to}.csv"`)
        .send(file);
    },
  );

  app.post(
    '/work-days/:id/corrections',
    {
      config,
      schema: { params: idParamsSchema, body: newCorrectionSchema, response: { 200: workDaySchema } },
    },
    ({ member, params, body }) => correctDay(member, params.id, body, Date.now()),
  );
};
