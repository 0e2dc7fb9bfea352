import { batched } from '../../db/batched';
import { CompanyDb } from '../../db/company-db';
import { isAnyOf } from '../../db/dialect';
import type { Database } from '../../db/schema';
import { hashToken } from '../account/tokens';

export interface DeviceCaller {
  db: CompanyDb;
  employeeKey: number;
}

/** Looks a device up by its token. Requests that arrive together share one query. */
export function deviceFinder(db: Database): (token: string) => Promise<DeviceCaller | undefined> {
  async function findAll(tokens: string[]) {
    const hashes = tokens.map(hashToken);
    const rows = await db
      .selectFrom('tokens')
      .select(['hash', 'companyKey', 'employeeKey'])
      .where(isAnyOf(db, 'hash', hashes))
      .where('purpose', '=', 'device')
      .$narrowType<{ employeeKey: number }>()
      .execute();
    const byHash = new Map(rows.map((row) => [row.hash, row]));
    return hashes.map((hash) => {
      const row = byHash.get(hash);
      return row && { db: new CompanyDb(db, row.companyKey), employeeKey: row.employeeKey };
    });
  }
  return batched(findAll, { batchWeight: 1000, queueWeight: 20_000 });
}
