import type { AlertSettings } from '@field-team-tracker/core/contract';
import { saveEdit, showFailure } from '@/api';

/** For a switch, which is saved as soon as it is moved. */
export const changeAlerts = (alerts: Partial<AlertSettings>) =>
  void saveEdit({ kind: 'changeAccount', body: { alerts } }).catch(showFailure);
