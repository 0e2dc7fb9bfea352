import { attentionSchema } from '@field-team-tracker/core/contract';
import type { Routes } from '../../http/routes';
import { readAttention } from './attention';

export const attentionRoutes: Routes = (app) => {
  app.get(
    '/attention',
    { config: { access: 'member' }, schema: { response: { 200: attentionSchema } } },
    ({ member }) => readAttention(member.db, Date.now()),
  );
};
