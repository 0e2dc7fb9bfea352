import { dateSchema } from '../contract';
import { CellProblem } from './errors';

const MONTHS = 'january february march april may june july august september october november december'.split(
  ' ',
);
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /;
const TIME_OF_DAY = /(t|,? )\d{1,2}:\d\d[\d:.]* ?([ap]m)? ?(z|utc|[+-]\d\d(:?\d\d)?)?$/;
const SERIAL_NUMBER = /^\d{5}([.,]\d+)?$/;
const WRITE_IT = 'Write the date as YYYY-MM-DD.';

type Order = 'dayFirst' | 'monthFirst' | 'shortYearFirst';
/** The date under each order of its parts in which the text is a date at all. */
type Readings = Partial<Record<Order, string>>;

function toDate(year: string, month: string, day: string) {
  // A short year before 20 is likelier a day, written last.
  const fullYear = /^[2-9]\d$/.test(year) ? `20${year}` : year;
  const monthNumber = /^[a-z]{3,}$/.test(month)
    ? MONTHS.findIndex((name) => name.startsWith(month)) + 1
    : month;
  const date = `${fullYear}-${String(monthNumber).padStart(2, '0')}-${day.padStart(2, '0')}`;
  return dateSchema.safeParse(date).data;
}

function readings(text: string): Readings {
  if (text.length > 60) return {};
  const parts = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(WEEKDAY, '')
    .replace(TIME_OF_DAY, '')
    .replace(/(\d)(st|nd|rd|th)\b( of)?/, '$1')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')
    .split(/[\s,./\-–]+/)
    .filter(Boolean);
  const [first = '', second = '', third = ''] = parts;
  if (parts.length !== 3) return {};

  const certain = (date?: string) => ({ dayFirst: date, monthFirst: date });
  if (/^\d{4}$/.test(first)) return certain(toDate(first, second, third));
  if (/^[a-z]/.test(first)) return certain(toDate(third, first, second));
  if (/^[a-z]/.test(second)) return certain(toDate(third, second, first));
  return {
    dayFirst: toDate(third, second, first),
    monthFirst: toDate(third, first, second),
    shortYearFirst: toDate(first, second, third),
  };
}

/** Reads the dates of one column. 03/04/2027 is read only when the column's other dates prove one order. */
export function dateReader(column: string[]) {
  const known = new Map([...new Set(column)].map((text) => [text, readings(text)]));
  const all = [...known.values()];
  const provesDayFirst = all.some((each) => each.dayFirst && !each.monthFirst);
  const provesMonthFirst = all.some((each) => each.monthFirst && !each.dayFirst);
  const mayBeYearFirst = all.some((each) => each.shortYearFirst && !each.dayFirst);

  return (text: string): string | CellProblem => {
    const { dayFirst, monthFirst, shortYearFirst } = known.get(text) ?? {};
    if (shortYearFirst && mayBeYearFirst) {
      return new CellProblem(`The day and year could be either way round. ${WRITE_IT}`);
    }
    if (dayFirst && monthFirst && dayFirst !== monthFirst) {
      if (provesDayFirst !== provesMonthFirst) return provesDayFirst ? dayFirst : monthFirst;
      return new CellProblem(`The day and month could be either way round. ${WRITE_IT}`);
    }
    const cause = SERIAL_NUMBER.test(text)
      ? 'The spreadsheet saved the date as a number.'
      : 'This is not a date.';
    return dayFirst ?? monthFirst ?? new CellProblem(`${cause} ${WRITE_IT}`);
  };
}
