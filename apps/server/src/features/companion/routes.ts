import { pairedDeviceSchema, pairingSchema } from '@field-team-tracker/core/contract';
import type { Routes } from '../../http/routes';
import { pairDevice } from './pairing';

export const companionRoutes: Routes = (app) => {
  app.post(
    '/companion/pair',
    { config: { access: 'public' }, schema: { body: pairingSchema, response: { 200: pairedDeviceSchema } } },
    ({ body }) => pairDevice(app.db, body.code, Date.now()),
  );
};
