import type { Page, PageQuery, StoredPing } from '@field-team-tracker/core/contract';
import { toIso } from '@field-team-tracker/core/time';
import type { CompanyDb } from '../../db/company-db';
import { readPage } from '../../db/paging';
import { selectPings, unpackPing } from './stored-pings';

/** Every stored ping of a day, counted or not. */
export async function listPings(
  db: CompanyDb,
  workDayId: string,
  page: PageQuery,
): Promise<Page<StoredPing>> {
  const { key } = await db.get('workDays', workDayId);
  const { id: companyId } = await db.company();
  const { rows, nextCursor } = await readPage(selectPings(db, key), { by: { t: 'number' } }, page);
  return {
    items: rows.map((row) => ({ companyId, workDayId, ...unpackPing(row), t: toIso(row.t) })),
    nextCursor,
  };
}
