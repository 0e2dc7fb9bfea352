import type { OneUseCode, PairedDevice } from '@field-team-tracker/core/contract';
import { DAY } from '@field-team-tracker/core/time';
import { CompanyDb } from '../../db/company-db';
import type { Database } from '../../db/schema';
import { inTransaction } from '../../db/transaction';
import { invalid, refused } from '../../http/errors';
import { issueCode, issueToken, plainCode, redeemToken } from '../account/tokens';
import { readEmployee } from '../employees/queries';

const revoke = (db: CompanyDb, employeeKey: number) =>
  db.delete('tokens').where('employeeKey', '=', employeeKey);

/** A new code replaces any earlier one. The paired phone keeps working until the code is used. */
export const issuePairingCode = (scope: CompanyDb, employeeId: string, now: number): Promise<OneUseCode> =>
  scope.transaction(async (db) => {
    const { key } = await db.get('employees', employeeId);
    await db.lock('employees', key);
    const { active } = await readEmployee(db, key);
    if (!active) throw refused('inactive', 'Reactivate this employee before pairing a phone.');
    await revoke(db, key).where('purpose', '=', 'pairing').execute();
    return issueCode(db, { purpose: 'pairing', employeeKey: key, expiresAt: now + DAY });
  });

export const pairDevice = (database: Database, code: string, now: number): Promise<PairedDevice> =>
  inTransaction(database, async (unscoped) => {
    const grant = await redeemToken(unscoped, 'pairing', plainCode(code), now);
    if (!grant?.employeeKey) throw invalid('code', 'This code is wrong, used or expired. Ask for a new one.');
    const { companyKey, employeeKey } = grant;
    const db = new CompanyDb(unscoped, companyKey);
    await db.update('employees').set({ paired: 1 }).where('key', '=', employeeKey).execute();
    await revoke(db, employeeKey).execute();
    const token = await issueToken(db, { purpose: 'device', employeeKey });
    return { token, employee: await readEmployee(db, employeeKey), company: await db.company() };
  });

export async function unpair(db: CompanyDb, employeeKey: number): Promise<void> {
  await db.update('employees').set({ paired: 0 }).where('key', '=', employeeKey).execute();
  await revoke(db, employeeKey).execute();
}
