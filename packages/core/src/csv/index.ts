export { readCustomers, reviewCustomers, type CustomerValues } from './customers';
export { previewOf, summarise, type Draft } from './draft';
export { readEmployees, reviewEmployees } from './employees';
export { CsvError } from './errors';
export type { ImportOptions } from './sheet';
