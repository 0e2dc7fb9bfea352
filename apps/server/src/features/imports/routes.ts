import {
  IMPORT_FIELDS,
  importQuerySchema,
  importResultSchema,
  LIMITS,
} from '@field-team-tracker/core/contract';
import { z } from 'zod';
import type { App, Routes } from '../../http/routes';
import { customerImporter, employeeImporter, type Importer } from './importers';
import { runImport } from './run-import';

const fileSchema = z.unknown().meta({ type: 'string', format: 'binary' });

function addImportRoute<Values extends Record<string, string | number | null>>(
  app: App,
  importer: Importer<Values>,
) {
  const { kind } = importer;
  app.post(
    `/${kind}/import`,
    {
      config: { access: 'member' },
      bodyLimit: LIMITS.csvBytes,
      schema: {
        consumes: ['text/csv'],
        querystring: importQuerySchema(kind),
        body: fileSchema,
        response: { 200: importResultSchema },
      },
    },
    ({ member, query, body }) => {
      const { dryRun, country, importId, ...rest } = query;
      const headers: Record<string, string | undefined> = rest;
      const chosen = Object.fromEntries(IMPORT_FIELDS[kind].map((field) => [field, headers[`map.${field}`]]));
      const bytes = body instanceof Uint8Array ? body : new Uint8Array();
      return runImport(member.db, importer, { bytes, dryRun, country, importId, chosen }, Date.now());
    },
  );
}

export const importRoutes: Routes = (app) => {
  // The importer must see the bytes as they were saved, to refuse another encoding.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('text/csv', { parseAs: 'buffer' }, (_, bytes, done) => done(null, bytes));
  addImportRoute(app, customerImporter);
  addImportRoute(app, employeeImporter);
};
