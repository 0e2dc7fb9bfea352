import {
  dayEndSchema,
  dayStartSchema,
  pairedDeviceSchema,
  pairingSchema,
  pingBatchSchema,
  pingReceiptSchema,
  workDaySchema,
} from '@field-team-tracker/core/contract';
import { limited } from '../../http/attempts';
import type { Routes } from '../../http/routes';
import { believableTime, deviceClock } from './device-clock';
import { endDay } from './end-day';
import { pairDevice } from './pairing';
import { readPings } from './read-pings';
import { startDay } from './start-day';
import { pingStore } from './store-pings';

const config = { access: 'device' } as const;

export const companionRoutes: Routes = (app) => {
  const storePings = pingStore(app.db);

  app.post(
    '/companion/pair',
    { config: { access: 'public' }, schema: { body: pairingSchema, response: { 200: pairedDeviceSchema } } },
    (request) => limited(request, 'pair', () => pairDevice(app.db, request.body.code, Date.now())),
  );

  app.post(
    '/companion/day/start',
    { config, schema: { body: dayStartSchema, response: { 200: workDaySchema } } },
    ({ device, body }) =>
      startDay(device, believableTime('at', body.at, deviceClock(app.config)), Date.now()),
  );

  app.post(
    '/companion/day/end',
    { config, schema: { body: dayEndSchema, response: { 200: workDaySchema } } },
    ({ device, body }) => endDay(device, believableTime('at', body.at, deviceClock(app.config)), Date.now()),
  );

  app.post(
    '/companion/pings',
    { config, compress: false, schema: { body: pingBatchSchema, response: { 200: pingReceiptSchema } } },
    ({ device: { db, employeeKey }, body }) => {
      const { pings, refused } = readPings(body.pings, deviceClock(app.config));
      return storePings({ companyKey: db.companyKey, employeeKey, pings, refused });
    },
  );
};
