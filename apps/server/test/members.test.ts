import { expect, test } from 'vitest';
import { PASSWORD, setNow, useServer } from './support';
import { isSignedIn, join, newMember, signIn } from './support/members';

const server = useServer();
const pathOf = ({ member }) => `/members/${member.uid}`;
const invite = async (owner) => (await owner.post('/members/invites', {})).code;

test('an invited person joins as a manager, typing the code any way', async () => {
  const owner = await server.newCompany();
  const typed = (await invite(owner)).toLowerCase().replace('-', ' ');
  const { body } = await join(server, typed, { name: 'Zoë', role: 'owner' });
  expect(body).toMatchObject({ member: { role: 'manager', name: 'Zoë' }, company: { id: owner.id } });
  expect(await server.caller(body.token).all('/members', 1)).toMatchObject([
    { uid: owner.member.uid, role: 'owner', email: owner.email, companyId: owner.id },
    { uid: body.member.uid, role: 'manager' },
  ]);
});

test('an invite admits one person, however many use it at once', async () => {
  const owner = await server.newCompany();
  const code = await invite(owner);
  const answers = await Promise.all([1, 2, 3, 4].map(() => join(server, code)));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 422, 422, 422]);
  expect(await owner.all('/members')).toHaveLength(2);
});

test('an email that is taken does not use the invite up', async () => {
  const owner = await server.newCompany();
  const code = await invite(owner);
  expect((await join(server, code, { email: owner.email })).body.fields).toHaveProperty('email');
  expect((await join(server, code)).status).toBe(200);
});

test('an invite expires', async () => {
  const { code, expiresAt } = await (await server.newCompany()).post('/members/invites');
  setNow(Date.parse(expiresAt));
  expect((await join(server, code)).body.fields).toHaveProperty('code');
});

test('an invite is not a pairing code or a session, nor the reverse', async () => {
  const owner = await server.newCompany();
  const code = await invite(owner);
  const pairing = await owner.post(`/employees/${(await owner.hire()).id}/pairing-code`, {});
  expect((await server.caller().send('POST', '/companion/pair', { code })).status).toBe(422);
  expect(await isSignedIn(server.caller(code.replace('-', '')))).toBe(false);
  expect((await join(server, pairing.code)).status).toBe(422);
});

test.each([
  ['demoted', (owner, issuer) => owner.patch(pathOf(issuer), { role: 'manager' })],
  ['removed', (owner, issuer) => owner.delete(pathOf(issuer))],
])('an invite ends when its issuer is %s', async (_, act) => {
  const owner = await server.newCompany();
  const issuer = await newMember(server, owner, 'owner');
  const [theirs, ours] = [await invite(issuer), await invite(owner)];
  await act(owner, issuer);
  expect([(await join(server, theirs)).status, (await join(server, ours)).status]).toEqual([422, 200]);
});

test("a manager, and another company's owner, cannot administer members", async () => {
  const owner = await server.newCompany();
  const manager = await newMember(server, owner);
  expect((await manager.send('POST', '/members/invites')).status).toBe(403);
  for (const caller of [manager, await server.newCompany()]) {
    expect((await caller.send('PATCH', pathOf(manager), { role: 'owner' })).status).toBe(403);
    expect((await caller.send('DELETE', pathOf(owner))).status).toBe(403);
  }
  expect((await owner.all('/members')).map(({ role }) => role)).toEqual(['owner', 'manager']);
});

test('a removed member is signed out and cannot sign in', async () => {
  const owner = await server.newCompany();
  const manager = await newMember(server, owner);
  await owner.delete(pathOf(manager));
  expect([await isSignedIn(manager), (await signIn(server, manager.email)).status]).toEqual([false, 401]);
  expect((await owner.send('DELETE', pathOf(manager))).status).toBe(404);
});

test('the only owner can neither step down nor remove themself', async () => {
  const owner = await server.newCompany();
  expect((await owner.send('PATCH', pathOf(owner), { role: 'manager' })).body.code).toBe('last_owner');
  expect((await owner.send('DELETE', pathOf(owner))).body.code).toBe('own_account');
});

test.each([
  ['demote each other', (self, other) => self.send('PATCH', pathOf(other), { role: 'manager' })],
  ['remove each other', (self, other) => self.send('DELETE', pathOf(other))],
  ['step down', (self) => self.send('PATCH', pathOf(self), { role: 'manager' })],
  ['delete their accounts', (self) => self.send('DELETE', '/account', { password: PASSWORD })],
])('two owners who %s at once leave one owner', async (_, act) => {
  for (let round = 0; round < 4; round += 1) {
    const first = await server.newCompany();
    const [second, manager] = [await newMember(server, first, 'owner'), await newMember(server, first)];
    const answers = await Promise.all([act(first, second), act(second, first)]);
    expect(answers.map(({ status }) => Math.floor(status / 100)).sort()).toEqual([2, 4]);
    expect((await manager.all('/members')).filter(({ role }) => role === 'owner')).toHaveLength(1);
  }
});
