import { DAY } from '@field-team-tracker/core/time';
import type { Database } from '../../db/schema';
import { NOTE_NEWS_LIFE } from '../alerts/events';

/** An alert's record must outlast its event, or it would be given again. */
const ALERT_LIFE = NOTE_NEWS_LIFE + DAY;
const IMPORT_RESULT_LIFE = 7 * DAY;

/** Deletes what has expired. Nothing relies on it: an expired token or count is ignored already. */
export async function sweep(db: Database, now: number): Promise<void> {
  await db.deleteFrom('tokens').where('expiresAt', '<=', now).execute();
  await db.deleteFrom('attempts').where('resetsAt', '<=', now).execute();
  await db
    .deleteFrom('alerts')
    .where('createdAt', '<', now - ALERT_LIFE)
    .execute();
  await db
    .deleteFrom('imports')
    .where('createdAt', '<', now - IMPORT_RESULT_LIFE)
    .execute();
}
