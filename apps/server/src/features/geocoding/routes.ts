import { geocodeAnswerSchema, geocodeRequestSchema } from '@field-team-tracker/core/contract';
import type { Routes } from '../../http/routes';
import { locate } from './locate';

export const geocodingRoutes: Routes = (app) => {
  app.post(
    '/geocode',
    {
      config: { access: 'member' },
      schema: { body: geocodeRequestSchema, response: { 200: geocodeAnswerSchema } },
    },
    async ({ body, log }) => ({ result: await locate(body.address, app.config.GEOCODER_URL, log) }),
  );
};
