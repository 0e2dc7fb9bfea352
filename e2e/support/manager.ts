import type { OneUseCode, Session } from '@field-team-tracker/core/contract';
import { randomUUID } from 'node:crypto';
import { connect } from '../../apps/server/src/simulator/call';
import { officeOf, type Office } from '../../apps/server/src/simulator/office';

/** Invites a manager into the owner's company, and signs them in. */
export async function addManager(serverUrl: string, owner: Office, name: string) {
  const { code } = await owner.call<OneUseCode>('POST', '/members/invites', {});
  const details = { name, email: `${randomUUID()}@example.com`, password: randomUUID() };
  const session = await connect(serverUrl)<Session>('POST', '/auth/join', { code, ...details });
  return { ...officeOf(serverUrl, session), ...details };
}
