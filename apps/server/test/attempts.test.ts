import { SECOND } from '@field-team-tracker/core/time';
import { expect, onTestFinished, test } from 'vitest';
import { makeResetLink } from '../src/cli/reset-link';
import { PASSWORD, callerOf, onPostgres, openServer, setNow, useServer } from './support';
import { useFolder } from './support/folders';
import { newEmail, newSession } from './support/members';

const folder = useFolder();
// Half of each limit: 5 for an email, 50 for an address.
const server = useServer({ RATE_LIMIT_SCALE: '0.5', TRUST_PROXY: 'true', DATA_DIR: folder });

let addresses = 0;
const newAddress = () => `192.0.2.${++addresses}`;

/** Posts as if through a proxy. The address is only a header. */
const from =
  (address, app = server.app) =>
  (url, body) =>
    callerOf(app, undefined).send('POST', url, body, { 'x-forwarded-for': address });
const signIn = (post, email, password = 'a wrong guess') => post('/auth/login', { email, password });

/** Sends them all at once, and counts the answers by status. */
async function tally(count, send) {
  const statuses = {};
  for (const { status } of await Promise.all(Array.from({ length: count }, (_, index) => send(index)))) {
    statuses[status] = (statuses[status] ?? 0) + 1;
  }
  return statuses;
}

test('guesses made at once stop at the limit, until Retry-After has passed', async () => {
  const { email } = await server.newCompany();
  const post = from(newAddress());
  expect(await tally(20, () => signIn(post, email))).toEqual({ 401: 5, 429: 15 });
  const { status, headers, body } = await signIn(post, email, PASSWORD);
  expect([status, body.message]).toEqual([429, 'Too many attempts. Try again in 15 minutes.']);
  setNow(Date.now() + headers['retry-after'] * SECOND);
  expect((await signIn(post, email, PASSWORD)).status).toBe(200);
  expect(await tally(6, () => signIn(post, email))).toEqual({ 401: 5, 429: 1 });
});

test('guesses lock out neither the owner elsewhere nor a colleague at the same address', async () => {
  const [owner, other] = [await server.newCompany(), await server.newCompany()];
  const post = from(newAddress());
  await tally(60, () => signIn(post, owner.email));
  expect((await signIn(from(newAddress()), owner.email, PASSWORD)).status).toBe(200);
  expect((await signIn(post, other.email, PASSWORD)).status).toBe(200);
});

test('two servers on one database share a limit', async () => {
  const second = await openServer(server.settings);
  onTestFinished(() => second.close());
  const [email, address] = [newEmail(), newAddress()];
  // In one process, two connections to a SQLite file would block each other.
  const send = (app) => tally(4, () => signIn(from(address, app), email));
  const apps = [server.app, second];
  const tallies = onPostgres()
    ? await Promise.all(apps.map(send))
    : [await send(apps[0]), await send(apps[1])];
  expect(tallies.reduce((sum, statuses) => sum + (statuses[401] ?? 0), 0)).toBe(5);
});

test.each([
  ['an IPv6 network', (index) => `2001:db8:0:1:${index}::1`, '2001:db8:0:2::1'],
  [
    'IPv4 in any spelling',
    (index) => ['198.51.100.1', '::ffff:198.51.100.1', `198.51.100.1:${index}`][index % 3],
    '::ffff:198.51.100.2',
  ],
])('%s is one caller', async (_, spell, neighbour) => {
  const email = newEmail();
  expect(await tally(9, (index) => signIn(from(spell(index)), email))).toEqual({ 401: 5, 429: 4 });
  expect((await signIn(from(neighbour), email)).status).toBe(401);
});

test.each([
  ['/auth/login', { 401: 50 }],
  ['/auth/join', { 422: 50 }],
  ['/auth/reset', { 422: 50 }],
  ['/companion/pair', { 422: 50 }],
  ['/auth/forgot', { 204: 25 }],
  ['/auth/register-company', { 200: 150 }],
])('%s is limited by address, whatever the email', async (url, allowed) => {
  const post = from(newAddress());
  const names = { name: 'Name', ownerName: 'Owner', companyName: 'Acme', timeZone: 'UTC' };
  const form = { ...names, code: 'WRONG', token: 'wrong', password: PASSWORD, newPassword: PASSWORD };
  const count = Object.values(allowed)[0] + 2;
  expect(await tally(count, () => post(url, { ...form, email: newEmail() }))).toEqual({ ...allowed, 429: 2 });
});

test('asking for links stops at the same count with an account and without', async () => {
  const post = from(newAddress());
  for (const email of [(await server.newCompany()).email, newEmail()]) {
    expect(await tally(5, () => post('/auth/forgot', { email }))).toEqual({ 204: 3, 429: 2 });
  }
});

test('sign-ins and pairings that succeed use up nothing, even all at once', async () => {
  const owner = await server.newCompany();
  const post = from(newAddress());
  expect(await tally(20, () => signIn(post, owner.email, PASSWORD))).toEqual({ 200: 20 });
  const codes = [];
  for (let index = 0; index < 80; index += 1) {
    const { id } = await owner.post('/employees', { name: 'Rep', phone: '+442079460018', code: `E${index}` });
    codes.push((await owner.post(`/employees/${id}/pairing-code`, {})).code);
  }
  expect(await tally(80, (index) => post('/companion/pair', { code: codes[index] }))).toEqual({ 200: 80 });
});

test('a session has one allowance of password guesses, on any route and from any address', async () => {
  const owner = await server.newCompany();
  const routes = [
    ['POST', '/auth/password'],
    ['POST', '/account/email'],
    ['DELETE', '/account'],
  ];
  const form = { email: newEmail(), password: 'wrong', currentPassword: 'wrong', newPassword: PASSWORD };
  const guess = (index) => owner.send(...routes[index % 3], form, { 'x-forwarded-for': newAddress() });
  expect(await tally(9, guess)).toEqual({ 422: 5, 429: 4 });
  const tablet = await newSession(server, owner.email);
  await tablet.post('/auth/password', { ...form, currentPassword: PASSWORD });
});

test('invites are limited', async () => {
  const owner = await server.newCompany();
  expect(await tally(52, () => owner.send('POST', '/members/invites'))).toEqual({ 200: 50, 429: 2 });
});

test('someone who ran out of guesses can sign in straight after a reset', async () => {
  const { email } = await server.newCompany();
  const post = from(newAddress());
  await tally(6, () => signIn(post, email));
  const token = new URL(await makeResetLink(server.app.config, email)).searchParams.get('token');
  await post('/auth/reset', { token, newPassword: PASSWORD });
  expect((await signIn(post, email, PASSWORD)).status).toBe(200);
});

test('no email or address is stored', async () => {
  await signIn(from(newAddress()), newEmail());
  const rows = await server.app.db.selectFrom('attempts').selectAll().execute();
  expect(rows.length).toBeGreaterThan(0);
  expect(JSON.stringify(rows)).not.toMatch(/@|192\.0/);
});
