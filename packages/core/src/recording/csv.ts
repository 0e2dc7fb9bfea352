import Papa from 'papaparse';
import { RecordingError, type Row } from './row';

const REQUIRED_COLUMNS = ['t', 'lat', 'lng'];

/** Reads `t,lat,lng,accuracyM,speedMps`, in any order; the last two are optional. */
export function csvRows(text: string): Row[] {
  const { data, errors } = Papa.parse<string[]>(text.trim(), { transform: (cell) => cell.trim() });
  const unclosed = errors.find((error) => error.type === 'Quotes');
  if (unclosed) throw new RecordingError(`Row ${(unclosed.row ?? 0) + 1}: a quotation mark is out of place.`);

  const [header = [], ...lines] = data;
  const columns = header.map((name) => name.toLowerCase());
  const missing = REQUIRED_COLUMNS.filter((name) => !columns.includes(name));
  if (missing.length > 0) {
    throw new RecordingError(
      `The first row must name the columns t, lat and lng, and may add accuracyM and speedMps. Missing: ${missing.join(', ')}.`,
    );
  }

  return lines.flatMap((cells, index) => {
    if (!cells.some(Boolean)) return [];
    const label = `Row ${index + 2}`;
    if (cells.slice(columns.length).some(Boolean)) {
      throw new RecordingError(`${label}: there are more values than columns. Write decimals with a point.`);
    }
    const cell = (name: string) => cells[columns.indexOf(name)];
    const fields = {
      t: cell('t'),
      lat: cell('lat'),
      lng: cell('lng'),
      accuracyM: cell('accuracym'),
      speedMps: cell('speedmps'),
    };
    return [{ label, fields }];
  });
}
