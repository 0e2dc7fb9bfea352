import {
  clientIdSchema,
  idParamsSchema,
  noteChangesSchema,
  notePageSchema,
  noteQuerySchema,
  noteSchema,
  reportedNoteSchema,
} from '@field-team-tracker/core/contract';
import { z } from 'zod';
import type { Routes } from '../../http/routes';
import { answerNote, recordNote } from './edit-notes';
import { listNotes } from './queries';

const forMembers = { access: 'member' } as const;
const forDevices = { access: 'device' } as const;
const listing = { querystring: noteQuerySchema, response: { 200: notePageSchema } };
const response = { 200: noteSchema };

export const noteRoutes: Routes = (app) => {
  app.get('/notes', { config: forMembers, schema: listing }, ({ member, query }) =>
    listNotes(member.db, query),
  );

  app.patch(
    '/notes/:id',
    { config: forMembers, schema: { params: idParamsSchema, body: noteChangesSchema, response } },
    ({ member, params, body }) => answerNote(member, params.id, body, Date.now()),
  );

  app.get('/companion/notes', { config: forDevices, schema: listing }, ({ device, query }) =>
    listNotes(device.db, query, device.employeeKey),
  );

  app.put(
    '/companion/notes/:id',
    {
      config: forDevices,
      schema: { params: z.object({ id: clientIdSchema }), body: reportedNoteSchema, response },
    },
    ({ device, params, body }) => recordNote(device, params.id, body, Date.now()),
  );
};
