import {
  employeeChangesSchema,
  employeeQuerySchema,
  employeeSchema,
  idParamsSchema,
  newEmployeeSchema,
  oneUseCodeSchema,
  pageOf,
} from '@field-team-tracker/core/contract';
import type { Routes } from '../../http/routes';
import { issuePairingCode } from '../companion/pairing';
import { addEmployee, changeEmployee, removeEmployee } from './edit-employees';
import { listEmployees, readEmployee } from './queries';

const config = { access: 'member' } as const;

export const employeeRoutes: Routes = (app) => {
  app.get(
    '/employees',
    { config, schema: { querystring: employeeQuerySchema, response: { 200: pageOf(employeeSchema) } } },
    ({ member, query }) => listEmployees(member.db, query),
  );

  app.post(
    '/employees',
    { config, schema: { body: newEmployeeSchema, response: { 200: employeeSchema } } },
    ({ member, body }) => addEmployee(member.db, body, Date.now()),
  );

  app.get(
    '/employees/:id',
    { config, schema: { params: idParamsSchema, response: { 200: employeeSchema } } },
    async ({ member: { db }, params }) => readEmployee(db, (await db.get('employees', params.id)).key),
  );

  app.patch(
    '/employees/:id',
    {
      config,
      schema: { params: idParamsSchema, body: employeeChangesSchema, response: { 200: employeeSchema } },
    },
    ({ member, params, body }) => changeEmployee(member.db, params.id, body, Date.now()),
  );

  app.delete(
    '/employees/:id',
    { config, schema: { params: idParamsSchema } },
    async ({ member, params }, reply) => {
      await removeEmployee(member.db, params.id, Date.now());
      return reply.status(204).send();
    },
  );

  app.post(
    '/employees/:id/pairing-code',
    { config, schema: { params: idParamsSchema, response: { 200: oneUseCodeSchema } } },
    ({ member, params }) => issuePairingCode(member.db, params.id, Date.now()),
  );
};
