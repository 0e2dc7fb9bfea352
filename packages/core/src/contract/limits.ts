export const LIMITS = {
  nameLength: 80,
  codeLength: 40,
  addressLength: 300,
  noteLength: 1000,
  passwordMinLength: 8,
  passwordMaxLength: 128,
  pageSize: 500,
  csvRows: 5000,
  csvBytes: 2 * 1024 * 1024,
  pingsPerRequest: 1000,
  pingsPerDay: 86_400,
  startsPerDay: 100,
  visitsPerDay: 500,
  clockAheadMinutes: 5,
  reportDays: 366,
  holidays: 500,
  employees: 5000,
  customers: 100_000,
} as const;

/** 5000 as "5,000", for messages that name a limit. */
export const withCommas = (count: number) => count.toLocaleString('en-US');
