import type { Customer } from '@field-team-tracker/core/contract';
import { foldText, searchFor } from '@field-team-tracker/core/text';
import { localDate } from '@field-team-tracker/core/time';
import { serverNow } from './clock';
import type { CustomerFilter } from './reads';
import { currentSession } from './session-state';

export const today = () => localDate(serverNow(), currentSession()?.company.timeZone ?? 'UTC');
export const isDue = ({ followUpDate }: Customer) => followUpDate !== null && followUpDate <= today();

/** The server's filter as this device can apply it, to customers that the server has not judged. */
export function passesFilter({ q = '', tag, assigneeId, due }: CustomerFilter) {
  const matches = searchFor(q);
  return (customer: Customer) =>
    (!tag || tag === customer.tag) &&
    (!assigneeId || assigneeId === customer.assigneeId) &&
    (due === undefined || due === isDue(customer)) &&
    matches(foldText(`${customer.name} ${customer.address ?? ''}`), customer.phone);
}
