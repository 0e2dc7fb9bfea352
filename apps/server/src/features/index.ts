import type { Routes } from '../http/routes';
import { accountRoutes } from './account/routes';
import { companionRoutes } from './companion/routes';
import { companyRoutes } from './company/routes';
import { employeeRoutes } from './employees/routes';
import { serviceRoutes } from './service/routes';

export const FEATURES: Routes[] = [
  serviceRoutes,
  accountRoutes,
  companyRoutes,
  employeeRoutes,
  companionRoutes,
];
