import { MONDAY } from './tracks';

export const workDay = async (employee, date = MONDAY) => (await employee.day(date)).workDay;

export const storedPings = (employee, date = MONDAY) =>
  employee.owner.all(`/work-days/${employee.id}_${date}/pings`);
