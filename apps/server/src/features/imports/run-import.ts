import type { ImportResult } from '@field-team-tracker/core/contract';
import { CsvError, previewOf, summarise, type Draft, type ImportOptions } from '@field-team-tracker/core/csv';
import type { CompanyDb } from '../../db/company-db';
import { ApiError, refused } from '../../http/errors';
import type { Importer } from './importers';
import { findImport, keepImport } from './queries';

export interface ImportRequest extends ImportOptions {
  bytes: Uint8Array;
  dryRun: boolean;
  importId?: string;
}

export async function runImport<Values extends Record<string, string | number | null>>(
  scope: CompanyDb,
  importer: Importer<Values>,
  request: ImportRequest,
  now: number,
): Promise<ImportResult> {
  const draft = readFile(importer, request);
  if (request.dryRun) return summarise(await check(scope, importer, draft), 0);
  const { unmapped } = draft.layout;
  if (unmapped.length > 0) {
    throw refused(
      'unmapped',
      `The file has no column for ${unmapped.join(' or ')}. Choose one, or rename its header.`,
    );
  }

  const { kind } = importer;
  const { importId } = request;
  return scope.transaction(async (db) => {
    await db.lockCompany();
    const first = importId && (await findImport(db, kind, importId));
    if (first) {
      const skipped = new Set(first.skipped.map(({ row }) => row));
      return { ...first, preview: previewOf(draft.rows.filter(({ row }) => !skipped.has(row))) };
    }
    const checked = await check(db, importer, draft);
    const rows = checked.rows.map(({ values }) => values);
    await importer.store(db, rows, now);
    const result = summarise(checked, rows.length);
    if (importId) await keepImport(db, kind, importId, result, now);
    return result;
  });
}

function readFile<Values>(importer: Importer<Values>, request: ImportRequest) {
  try {
    return importer.read(request.bytes, request);
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new ApiError(error.kind === 'too_large' ? 413 : 422, error.kind, error.message);
  }
}

async function check<Values>(db: CompanyDb, importer: Importer<Values>, draft: Draft<Values>) {
  const reviewed = await importer.review(db, draft);
  await importer.checkRoom(db, reviewed.rows.length);
  return reviewed;
}
