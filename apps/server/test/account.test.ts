import { DAY } from '@field-team-tracker/core/time';
import { expect, test, vi } from 'vitest';
import { passwordMatches } from '../src/features/account/passwords';
import { PASSWORD, setNow, useServer } from './support';
import { isSignedIn, join, newEmail, newMember, newSession, signIn } from './support/members';

vi.mock('../src/features/account/passwords', { spy: true });

const server = useServer();
const change = { currentPassword: PASSWORD, newPassword: 'another long password' };
const refusedFields = ({ status, body }) => [status, ...Object.keys(body.fields)];

test('an email has one account, whatever its case, even when two sign up at once', async () => {
  const email = newEmail();
  const form = { companyName: 'Acme', ownerName: 'Owner', password: PASSWORD, timeZone: 'UTC' };
  const register = (email) => server.caller().send('POST', '/auth/register-company', { ...form, email });
  const answers = await Promise.all([email, ` ${email.toUpperCase()} `].map(register));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 422]);
});

test('a wrong password and an unknown email get the same answer', async () => {
  const { email } = await server.newCompany();
  const wrong = await signIn(server, email, 'not the password');
  expect(wrong.status).toBe(401);
  expect(await signIn(server, newEmail())).toMatchObject({ status: 401, text: wrong.text });
});

test('a session lasts while it is used, and ends after 30 days unused', async () => {
  const start = Date.now();
  const used = await server.newCompany();
  const unused = await newSession(server, used.email);
  setNow(start + 29 * DAY);
  expect(await isSignedIn(used)).toBe(true);
  setNow(start + 31 * DAY);
  expect([await isSignedIn(used), await isSignedIn(unused)]).toEqual([true, false]);
});

test('edits change only the fields that they name, even when sent at once', async () => {
  const owner = await server.newCompany();
  const edits = [
    { name: 'Zoë' },
    { theme: 'dark' },
    { alerts: { offline: false } },
    { alerts: { quietStart: '22:00' } },
    { role: 'manager', email: newEmail() },
    {},
  ];
  await Promise.all(edits.map((edit) => owner.patch('/account', edit)));
  const alerts = { ...owner.member.alerts, offline: false, quietStart: '22:00' };
  expect(await owner.get('/account')).toEqual({ ...owner.member, name: 'Zoë', theme: 'dark', alerts });
});

test('a push token goes when its session signs out', async () => {
  const owner = await server.newCompany();
  const tablet = await newSession(server, owner.email);
  await owner.put('/account/push-token', { pushToken: 'phone' });
  await tablet.put('/account/push-token', { pushToken: 'old' });
  await tablet.put('/account/push-token', { pushToken: 'tablet' });
  expect((await owner.get('/account')).pushTokens.sort()).toEqual(['phone', 'tablet']);
  await tablet.post('/auth/logout');
  expect(await isSignedIn(tablet)).toBe(false);
  expect((await owner.get('/account')).pushTokens).toEqual(['phone']);
});

test('an email change needs the password and a free address', async () => {
  const [owner, other] = [await server.newCompany(), await server.newCompany()];
  const email = newEmail();
  const send = (email, password = PASSWORD) => owner.send('POST', '/account/email', { email, password });
  expect(refusedFields(await send(email, 'wrong'))).toEqual([422, 'password']);
  expect(refusedFields(await send(other.email))).toEqual([422, 'email']);
  expect((await send(owner.email)).status).toBe(200);
  expect((await send(email)).body.email).toBe(email);
  expect((await signIn(server, owner.email)).status).toBe(401);
  expect((await signIn(server, email)).status).toBe(200);
});

test('a password change ends other sessions and unused invites', async () => {
  const owner = await server.newCompany();
  const [tablet, manager] = [await newSession(server, owner.email), await newMember(server, owner)];
  const { code } = await tablet.post('/members/invites');
  const wrong = await owner.send('POST', '/auth/password', { ...change, currentPassword: 'wrong' });
  expect(refusedFields(wrong)).toEqual([422, 'currentPassword']);
  expect(await isSignedIn(tablet)).toBe(true);

  await owner.post('/auth/password', change);
  expect(await Promise.all([owner, tablet, manager].map(isSignedIn))).toEqual([true, false, true]);
  expect((await join(server, code)).status).toBe(422);
  expect((await signIn(server, owner.email)).status).toBe(401);
  expect((await signIn(server, owner.email, change.newPassword)).status).toBe(200);
});

test('a sign-in whose password changes while it is being checked fails', async () => {
  const owner = await server.newCompany();
  passwordMatches.mockImplementationOnce(async () => {
    await owner.post('/auth/password', change);
    return true;
  });
  expect((await signIn(server, owner.email)).status).toBe(401);
});

test('of two sessions that change the password at once, one wins', async () => {
  const owner = await server.newCompany();
  const sessions = [owner, await newSession(server, owner.email)];
  const answers = await Promise.all(
    sessions.map((session) => session.send('POST', '/auth/password', change)),
  );
  expect(answers.filter(({ status }) => status === 204)).toHaveLength(1);
  expect(await Promise.all(sessions.map(isSignedIn))).toEqual(answers.map(({ status }) => status === 204));
});

test('deleting an account needs the password, ends its sessions and frees its email', async () => {
  const owner = await server.newCompany();
  const manager = await newMember(server, owner);
  const tablet = await newSession(server, manager.email);
  expect(refusedFields(await manager.send('DELETE', '/account', { password: 'wrong' }))).toEqual([
    422,
    'password',
  ]);
  await manager.delete('/account', { password: PASSWORD });
  expect([await isSignedIn(manager), await isSignedIn(tablet)]).toEqual([false, false]);
  const { code } = await owner.post('/members/invites');
  expect((await join(server, code, { email: manager.email })).status).toBe(200);
});

test('the last owner must hand over before leaving', async () => {
  const owner = await server.newCompany();
  const manager = await newMember(server, owner);
  const { status, body } = await owner.send('DELETE', '/account', { password: PASSWORD });
  expect([status, body.code]).toEqual([422, 'last_owner']);
  expect(body.message).toMatch(/another member an owner.*delete the company/);
  await owner.patch(`/members/${manager.member.uid}`, { role: 'owner' });
  await owner.delete('/account', { password: PASSWORD });
  expect(await manager.all('/members')).toMatchObject([{ uid: manager.member.uid, role: 'owner' }]);
});
