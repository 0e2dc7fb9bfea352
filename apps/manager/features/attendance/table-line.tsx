import type { WorkDay } from '@field-team-tracker/core/contract';
import { formatKm } from '@field-team-tracker/core/text';
import { router } from 'expo-router';
import { timeOfDay } from '@/features/day/day-times';
import { t } from '@/i18n';
import { dateLabel } from '@/i18n/dates';
import { routes } from '@/navigation/routes';
import { marksOf } from './marks';
import type { PersonTotal, TableLine } from './table-lines';
import { TableHeading, TableRow, type Cell } from './table-row';

type Column<Row> = Omit<Cell, 'text'> & { textOf: (row: Row) => string };

function endOf(workDay: WorkDay): string {
  if (workDay.endAt) return timeOfDay(workDay.endAt, workDay);
  return t(workDay.open ? 'attendance.open' : 'attendance.noEnd');
}

// Kilometres have two decimals here, as in the CSV.
const DAY_COLUMNS: Column<WorkDay>[] = [
  { column: 'start', width: 42, textOf: (workDay) => timeOfDay(workDay.startAt, workDay) },
  { column: 'end', width: 48, textOf: endOf },
  { column: 'hours', width: 50, textOf: ({ hours }) => hours },
  { column: 'km', width: 54, textOf: ({ distanceM }) => formatKm(distanceM, 2) },
];

const PERSON_COLUMNS: Column<PersonTotal>[] = [
  { column: 'days', width: 42, textOf: ({ days }) => String(days) },
  { column: 'hours', width: 68, textOf: ({ hours }) => hours },
  { column: 'km', width: 76, textOf: ({ distanceM }) => formatKm(distanceM, 2) },
];

const cellsOf = <Row,>(columns: Column<Row>[], row: Row): Cell[] =>
  columns.map(({ textOf, ...cell }) => ({ ...cell, text: textOf(row) }));

const namesOf = (columns: Omit<Cell, 'text'>[]): Cell[] =>
  columns.map(({ column, width }) => ({ column, width, text: t(`attendance.columns.${column}`) }));

interface TableLineProps {
  line: TableLine;
  first: boolean;
  last: boolean;
  today: string;
  companyZone: string;
  onChoosePerson: (employeeId: string) => void;
}

export function TableLineView({ line, first, last, today, companyZone, onChoosePerson }: TableLineProps) {
  const { label } = line;
  switch (line.kind) {
    case 'dayHeading':
      return <TableHeading label={label} cells={namesOf(DAY_COLUMNS)} first={first} />;
    case 'personHeading':
      return <TableHeading label={label} cells={namesOf(PERSON_COLUMNS)} first={first} />;
    case 'day': {
      const { employeeId, employeeName, date } = line.workDay;
      return (
        <TableRow
          label={label}
          spokenName={`${employeeName}, ${dateLabel(date, today)}`}
          cells={cellsOf(DAY_COLUMNS, line.workDay)}
          marks={marksOf(line.workDay, companyZone)}
          last={last}
          onPress={() => router.push(routes.employeeDay(employeeId, date))}
        />
      );
    }
    case 'person':
      return (
        <TableRow
          label={label}
          spokenName={label}
          cells={cellsOf(PERSON_COLUMNS, line.total)}
          last={last}
          onPress={() => onChoosePerson(line.total.employeeId)}
        />
      );
  }
}
