import { randomUUID } from 'node:crypto';
import { PASSWORD } from './company';

export const newEmail = () => `${randomUUID()}@example.com`;

export const signIn = (server, email, password = PASSWORD) =>
  server.caller().send('POST', '/auth/login', { email, password });

/** The same member on another phone. */
export const newSession = async (server, email) => server.caller((await signIn(server, email)).body.token);

export const isSignedIn = async (caller) => (await caller.send('GET', '/account')).status === 200;

export const join = (server, code, fields = {}) =>
  server
    .caller()
    .send('POST', '/auth/join', { code, name: 'Manager', email: newEmail(), password: PASSWORD, ...fields });

/** Invites someone to the owner's company, and gives them as a caller. */
export async function newMember(server, owner, role = 'manager') {
  const { code } = await owner.post('/members/invites');
  const { token, member } = (await join(server, code)).body;
  if (role !== 'manager') await owner.patch(`/members/${member.uid}`, { role });
  return { ...server.caller(token), email: member.email, member };
}
