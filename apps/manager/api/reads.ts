import type * as Api from '@field-team-tracker/core/contract';
import type { Area } from './query-client';

export type Params = Record<string, string | number | boolean | undefined>;
export type ReadKey = readonly [area: Area, path: string, params: Params];

export interface Read<Data> {
  queryKey: ReadKey;
  /** Never set: it carries the answer's type. */
  answer?: Data;
}

export interface PagedRead<Answer extends Api.Page<unknown>> {
  queryKey: ReadKey;
  firstPage?: Answer;
}

const read = (area: Area, path: string, params: Params = {}) => ({
  queryKey: [
    area,
    path,
    Object.fromEntries(Object.entries(params).filter(([, value]) => value !== undefined && value !== '')),
  ] as const,
});

/** Of the member and the company, which live in the session and not in the cache. */
export const SESSION_QUERY_KEY: ReadKey = ['account', '/account', {}];

// Ids come from links too, and must not be able to name another route.
const part = encodeURIComponent;

type Filter<Query> = Omit<Query, 'limit' | 'cursor'> & { limit?: number };
export type CustomerFilter = Filter<Api.CustomerQuery>;
export type NoteFilter = Filter<Api.NoteQuery>;

/** Everything that the app reads, with its query key. Lists go to `usePagedRead`, the rest to `useRead`. */
export const reads = {
  serverInfo: (): Read<Api.ServerInfo> => read('server', '/server-info'),
  live: (): Read<Api.LiveTeam> => read('team', '/live'),
  attention: (): Read<Api.Attention> => read('attention', '/attention'),
  day: (employeeId: string, date: string): Read<Api.Day> =>
    read('day', `/employees/${part(employeeId)}/days/${part(date)}`),
  employee: (id: string): Read<Api.Employee> => read('employees', `/employees/${part(id)}`),
  customer: (id: string): Read<Api.Customer> => read('customers', `/customers/${part(id)}`),

  employees: (): PagedRead<Api.Page<Api.Employee>> => read('employees', '/employees', { limit: 500 }),
  members: (): PagedRead<Api.Page<Api.Colleague>> => read('members', '/members'),
  customers: (filter: CustomerFilter = {}): PagedRead<Api.Page<Api.Customer>> =>
    read('customers', '/customers', filter),
  notes: (filter: NoteFilter): PagedRead<Api.NotePage> => read('notes', '/notes', filter),
  visits: (filter: Filter<Api.VisitQuery>): PagedRead<Api.Page<Api.Visit>> =>
    read('visits', '/visits', filter),
  attendance: (filter: Filter<Api.AttendanceFilter>): PagedRead<Api.AttendanceReport> =>
    read('attendance', '/reports/attendance', { ...filter, employeeIds: filter.employeeIds?.join(',') }),
};
