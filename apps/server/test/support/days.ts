import { MONDAY } from './tracks';

export const workDay = async (employee, date = MONDAY) => (await employee.day(date)).workDay;

export const storedPings = (employee, date = MONDAY) =>
  employee.owner.all(`/work-days/${employee.id}_${date}/pings`);

export const WEEK = `from=${MONDAY}&to=2026-06-07`;

/** The attendance file's rows. */
export const exported = async (company, query = WEEK) =>
  (await company.get(`/reports/attendance.csv?${query}`)).split('\r\n').slice(1, -1);
