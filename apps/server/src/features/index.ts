import type { Routes } from '../http/routes';
import { accountRoutes } from './account/routes';
import { signInRoutes } from './account/sign-in-routes';
import { alertRoutes } from './alerts/routes';
import { attendanceRoutes } from './attendance/routes';
import { attentionRoutes } from './attention/routes';
import { companionRoutes } from './companion/routes';
import { companyDeletionRoutes } from './company/deletion-routes';
import { companyRoutes } from './company/routes';
import { customerRoutes } from './customers/routes';
import { dayRoutes } from './day/routes';
import { employeeRoutes } from './employees/routes';
import { geocodingRoutes } from './geocoding/routes';
import { importRoutes } from './imports/routes';
import { memberRoutes } from './members/routes';
import { noteRoutes } from './notes/routes';
import { serviceRoutes } from './service/routes';
import { teamRoutes } from './team/routes';
import { visitRoutes } from './visits/routes';

export const FEATURES: Routes[] = [
  serviceRoutes,
  signInRoutes,
  accountRoutes,
  memberRoutes,
  companyRoutes,
  companyDeletionRoutes,
  employeeRoutes,
  customerRoutes,
  noteRoutes,
  geocodingRoutes,
  importRoutes,
  companionRoutes,
  teamRoutes,
  dayRoutes,
  attendanceRoutes,
  attentionRoutes,
  alertRoutes,
  visitRoutes,
];
