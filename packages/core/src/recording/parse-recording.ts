import type { Ping } from '../route';
import { csvRows } from './csv';
import { gpxRows } from './gpx';
import { RecordingError, toPing } from './row';

export type RecordingFormat = 'csv' | 'gpx';

/** A recording's pings in strictly increasing time. Of those that share an instant, the first is kept. */
export function parseRecording(text: string, format: RecordingFormat): Ping[] {
  const rows = format === 'csv' ? csvRows(text) : gpxRows(text);
  if (rows.length === 0) throw new RecordingError('The recording holds no track points.');
  return rows
    .map(toPing)
    .sort((a, b) => a.t - b.t)
    .filter((ping, index, sorted) => ping.t !== sorted[index - 1]?.t);
}
