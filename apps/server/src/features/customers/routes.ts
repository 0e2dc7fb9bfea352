import {
  customerChangesSchema,
  customerQuerySchema,
  customerSchema,
  idParamsSchema,
  newCustomerSchema,
  pageOf,
  pageQuerySchema,
} from '@field-team-tracker/core/contract';
import type { Routes } from '../../http/routes';
import { addCustomer, changeCustomer, removeCustomer } from './edit-customers';
import { listCustomers, listCustomersOf, readCustomer } from './queries';

const config = { access: 'member' } as const;
const one = { 200: customerSchema };
const many = { 200: pageOf(customerSchema) };

export const customerRoutes: Routes = (app) => {
  app.get(
    '/customers',
    { config, schema: { querystring: customerQuerySchema, response: many } },
    ({ member, query }) => listCustomers(member.db, query, Date.now()),
  );

  app.post('/customers', { config, schema: { body: newCustomerSchema, response: one } }, ({ member, body }) =>
    addCustomer(member.db, body),
  );

  app.get(
    '/customers/:id',
    { config, schema: { params: idParamsSchema, response: one } },
    async ({ member: { db }, params }) => readCustomer(db, (await db.get('customers', params.id)).key),
  );

  app.patch(
    '/customers/:id',
    { config, schema: { params: idParamsSchema, body: customerChangesSchema, response: one } },
    ({ member, params, body }) => changeCustomer(member.db, params.id, body),
  );

  app.delete(
    '/customers/:id',
    { config, schema: { params: idParamsSchema } },
    async ({ member, params }, reply) => {
      await removeCustomer(member.db, params.id);
      return reply.status(204).send();
    },
  );

  app.get(
    '/companion/customers',
    { config: { access: 'device' }, schema: { querystring: pageQuerySchema, response: many } },
    ({ device, query }) => listCustomersOf(device.db, device.employeeKey, query),
  );
};
