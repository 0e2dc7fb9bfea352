export { readCustomers, reviewCustomers, type CustomerValues } from './customers';
export { summarise, type Draft } from './draft';
export { readEmployees, reviewEmployees } from './employees';
export { CsvError } from './errors';
export type { ImportOptions } from './sheet';
