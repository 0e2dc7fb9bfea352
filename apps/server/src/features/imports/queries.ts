import type { ImportKind, ImportResult } from '@field-team-tracker/core/contract';
import type { CompanyDb } from '../../db/company-db';

export const listEmployeeCodes = (db: CompanyDb) =>
  db.select('employees').select(['key', 'codeKey', 'active']).execute();

export async function findImport(db: CompanyDb, kind: ImportKind, importId: string) {
  const row = await db
    .select('imports')
    .select('result')
    .where('kind', '=', kind)
    .where('importId', '=', importId)
    .executeTakeFirst();
  return row && (JSON.parse(row.result) as Omit<ImportResult, 'preview'>);
}

/** The preview is left out, since it would outlive the records that it shows. */
export function keepImport(
  db: CompanyDb,
  kind: ImportKind,
  importId: string,
  result: ImportResult,
  now: number,
) {
  const kept = JSON.stringify({ ...result, preview: undefined });
  return db.insert('imports', { kind, importId, result: kept, createdAt: now }).execute();
}
