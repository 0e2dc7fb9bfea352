import { account } from './account';
import { alerts } from './alerts';
import { attendance } from './attendance';
import { attention } from './attention';
import { common } from './common';
import { company } from './company';
import { connection } from './connection';
import { customers } from './customers';
import { day } from './day';
import { employees } from './employees';
import { imports } from './imports';
import { map } from './map';
import { members } from './members';
import { more } from './more';
import { notes } from './notes';
import { privacy } from './privacy';
import { team } from './team';
import { units } from './units';
import { visits } from './visits';
import { welcome } from './welcome';

export const en = {
  account,
  alerts,
  attendance,
  attention,
  common,
  company,
  connection,
  customers,
  day,
  employees,
  imports,
  map,
  members,
  more,
  notes,
  privacy,
  team,
  units,
  visits,
  welcome,
} as const;
