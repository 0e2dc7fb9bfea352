import type { Routes } from '../http/routes';
import { accountRoutes } from './account/routes';
import { companionRoutes } from './companion/routes';
import { companyRoutes } from './company/routes';
import { customerRoutes } from './customers/routes';
import { employeeRoutes } from './employees/routes';
import { geocodingRoutes } from './geocoding/routes';
import { importRoutes } from './imports/routes';
import { noteRoutes } from './notes/routes';
import { serviceRoutes } from './service/routes';

export const FEATURES: Routes[] = [
  serviceRoutes,
  accountRoutes,
  companyRoutes,
  employeeRoutes,
  customerRoutes,
  noteRoutes,
  geocodingRoutes,
  importRoutes,
  companionRoutes,
];
