import { join } from 'node:path';
import { HOUR } from '@field-team-tracker/core/time';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { makeResetLink } from '../src/cli/reset-link';
import { readConfig } from '../src/config';
import { PASSWORD, callerOf, emptyDatabase, openServer, setNow, useServer } from './support';
import { newCompany } from './support/company';
import { useFolder } from './support/folders';
import { openMailbox } from './support/mailbox';
import { isSignedIn, newEmail, signIn } from './support/members';

const PUBLIC_URL = 'https://team.example.com';
const NEW_PASSWORD = 'another long password';
const folder = useFolder();
const mailbox = await openMailbox();
afterAll(() => mailbox.close());
const server = useServer({ SMTP_URL: `smtp://${mailbox.host}`, PUBLIC_URL, DATA_DIR: folder });

const tokenIn = (text) => /\/app\/reset-password\?token=([\w-]+)/.exec(text)[1];
const reset = (token, newPassword = NEW_PASSWORD) =>
  server.caller().send('POST', '/auth/reset', { token, newPassword });

async function askForLink(email, headers = {}) {
  await server.caller().post('/auth/forgot', { email }, headers);
  await expect.poll(() => mailbox.letters, { timeout: 20_000 }).toHaveLength(1);
  const letter = mailbox.letters.pop();
  return { ...letter, token: tokenIn(letter.text) };
}

test('a mailed link sets the password once, and ends every session and other link', async () => {
  const owner = await server.newCompany();
  const [first, second] = [await askForLink(owner.email), await askForLink(owner.email)];
  expect(first).toMatchObject({ from: 'no-reply@team.example.com', to: [owner.email] });
  expect(await isSignedIn(server.caller(first.token))).toBe(false);
  expect((await reset(owner.token)).status).toBe(422);
  expect((await reset(first.token, 'short')).body.fields).toHaveProperty('newPassword');

  const answers = await Promise.all([reset(first.token), reset(first.token)]);
  expect(answers.map(({ status }) => status).sort()).toEqual([204, 422]);
  expect((await reset(second.token)).body.fields).toHaveProperty('token');
  expect(await isSignedIn(owner)).toBe(false);
  expect((await signIn(server, owner.email)).status).toBe(401);
  expect((await signIn(server, owner.email, NEW_PASSWORD)).status).toBe(200);
});

test.each([
  ['an hour', () => setNow(Date.now() + HOUR)],
  [
    'a password change',
    (owner) => owner.post('/auth/password', { currentPassword: PASSWORD, newPassword: PASSWORD }),
  ],
  ['an email change', (owner) => owner.post('/account/email', { email: newEmail(), password: PASSWORD })],
])('a link does not outlast %s', async (_, act) => {
  const owner = await server.newCompany();
  const { token } = await askForLink(owner.email);
  await act(owner);
  expect((await reset(token)).status).toBe(422);
});

test('the link ignores the Host header, and a name stays text', async () => {
  const owner = await server.newCompany();
  await owner.patch('/account', { name: '<b>Zoë</b>\r\nBcc: other@example.com' });
  const { to, head, text } = await askForLink(owner.email, { host: 'other.example.com' });
  expect(text).toContain(`\r\n${PUBLIC_URL}/app/reset-password?token=`);
  expect(text).toContain('Hello <b>Zoë</b> Bcc: other@example.com,');
  expect(head).toContain('Content-Type: text/plain; charset=utf-8');
  expect([to, head.includes('Bcc')]).toEqual([[owner.email], false]);
});

test('the reset-link command gives a working link, or says why not', async () => {
  const owner = await server.newCompany();
  const config = readConfig(server.settings);
  const link = await makeResetLink(config, owner.email.toUpperCase());
  expect(new URL(link).origin).toBe(PUBLIC_URL);
  expect((await reset(tokenIn(link))).status).toBe(204);
  await expect(makeResetLink(config, newEmail())).rejects.toThrow('No account');
  const elsewhere = readConfig({ DATA_DIR: join(folder, 'mistyped') });
  await expect(makeResetLink(elsewhere, owner.email)).rejects.toThrow('There is no database');
});

describe('other mail set-ups', () => {
  /** Closing the server waits for its mail. */
  async function setUp(smtpOptions, settings = {}, user = '') {
    const { host, letters, close } = await openMailbox(smtpOptions);
    onTestFinished(close);
    const log = [];
    const app = await openServer(
      { ...(await emptyDatabase()), SMTP_URL: `smtp://${user}${host}`, PUBLIC_URL, ...settings },
      { logStream: { write: (line) => log.push(line) } },
    );
    const { email } = await newCompany({ caller: (token) => callerOf(app, token) });
    const forgot = (address = email) =>
      callerOf(app, undefined).send('POST', '/auth/forgot', { email: address });
    return { app, letters, log, email, forgot };
  }

  test('the answer is the same for any address, and does not wait for the mail server', async () => {
    let greet;
    const greeted = new Promise((resolve) => (greet = resolve));
    const { app, letters, email, forgot } = await setUp({ onConnect: (_, done) => greeted.then(done) });
    expect([await forgot(), await forgot(newEmail())]).toMatchObject(
      Array(2).fill({ status: 204, text: '' }),
    );
    greet();
    await app.close();
    expect(letters).toMatchObject([{ to: [email] }]);
  });

  test('a refusal is logged, without the link', async () => {
    const onData = (stream, _, done) => stream.resume().on('end', () => done(new Error('Mailbox full')));
    const { app, log, forgot } = await setUp({ onData });
    expect((await forgot()).status).toBe(204);
    await app.close();
    expect(log).toEqual([expect.stringMatching(/Mailbox full.*could not be mailed/)]);
    expect(log[0]).not.toContain('token=');
  });

  test.each([
    [undefined, 'mail@example.com'],
    ['Acme <team@example.com>', 'team@example.com'],
  ])('with MAIL_FROM %s and an SMTP user, mail comes from %s', async (MAIL_FROM, from) => {
    const onAuth = ({ username, password }, _, done) => done(null, { user: `${username} ${password}` });
    const { app, letters, forgot } = await setUp({ onAuth }, { MAIL_FROM }, 'mail%40example.com:p%2Fw@');
    await forgot();
    await app.close();
    expect(letters).toMatchObject([{ from, user: 'mail@example.com p/w' }]);
  });

  test('without PUBLIC_URL a local server links to itself, and any other does not start', async () => {
    const { app, letters, forgot } = await setUp({}, { PUBLIC_URL: '' });
    const url = await app.listen({ host: '127.0.0.1', port: 0 });
    await forgot();
    await app.close();
    expect(letters[0].text).toContain(`${url}/app/reset-password`);
    for (const reachable of [{ HOST: '0.0.0.0' }, { TRUST_PROXY: 'true' }]) {
      const settings = { SMTP_URL: `smtp://${mailbox.host}`, ...reachable };
      expect(() => readConfig(settings)).toThrow('PUBLIC_URL must be set with SMTP_URL');
    }
  });
});
