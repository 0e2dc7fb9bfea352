import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { get } from 'node:https';
import { join } from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { SetupError } from '../../src/config';
import { onPostgres, openServer } from '../support';
import { scratchFolder } from '../support/folders';

async function serverWith(settings) {
  const app = await openServer({ DATA_DIR: ':memory:', ...settings });
  onTestFinished(() => app.close());
  return app;
}

function fileOf(name, text) {
  const folder = scratchFolder();
  writeFileSync(join(folder, name), text);
  return { folder, path: join(folder, name) };
}

async function pageHeaders(settings) {
  const app = await serverWith({ APP_DIR: fileOf('index.html', '<!doctype html>').folder, ...settings });
  return (await app.inject('/app/reset-password?token=secret')).headers;
}

const policyOf = (headers) =>
  Object.fromEntries(headers['content-security-policy'].split(';').map((rule) => rule.split(/ (.*)/)));

const STRICT = {
  'default-src': "'none'",
  'script-src': "'self'",
  'style-src': "'self' 'unsafe-inline'",
  'img-src': "'self' data:",
  'font-src': "'self'",
  'connect-src': "'self'",
  'base-uri': "'none'",
  'form-action': "'none'",
  'frame-ancestors': "'none'",
};

// No database is involved, so one run is enough.
describe.skipIf(onPostgres())('serving', () => {
  test('pages may reach no other host, and tell none their address', async () => {
    const headers = await pageHeaders();
    expect(policyOf(headers)).toEqual(STRICT);
    expect(headers['referrer-policy']).toBe('no-referrer');
  });

  test.each([
    ['https://tiles.example.com:8443/{z}/{x}/{y}.png?key=1', 'https://tiles.example.com:8443'],
    ['https://{s}.tiles.example.com/{z}/{x}/{y}.png', 'https://*.tiles.example.com'],
  ])('MAP_TILES_URL %s admits pictures from its origin, and nothing else', async (MAP_TILES_URL, origin) => {
    const policy = policyOf(await pageHeaders({ MAP_TILES_URL }));
    expect(policy).toEqual({ ...STRICT, 'img-src': `'self' data: ${origin}` });
  });

  test('answers of the API are never cached, refusals included', async () => {
    const app = await serverWith();
    for (const url of ['/server-info', '/live']) {
      expect((await app.inject(url)).headers['cache-control']).toBe('no-store');
    }
  });

  test('HTTPS is served directly', async () => {
    const folder = scratchFolder();
    const [TLS_CERT, TLS_KEY] = [join(folder, 'cert.pem'), join(folder, 'key.pem')];
    const options = 'req -x509 -newkey rsa:2048 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
    execFileSync('openssl', [...options.split(' '), '-out', TLS_CERT, '-keyout', TLS_KEY], {
      stdio: 'ignore',
    });
    const url = await (await serverWith({ TLS_CERT, TLS_KEY })).listen({ host: '127.0.0.1', port: 0 });

    const [answer] = await once(get(`${url}/health`, { ca: readFileSync(TLS_CERT) }), 'response');
    expect(answer.resume().statusCode).toBe(200);
    await expect(fetch(`${url.replace('https', 'http')}/health`)).rejects.toThrow();
  });

  test.each([
    [undefined, '127.0.0.1'],
    ['true', '192.0.2.3'],
    ['2', '192.0.2.2'],
    ['127.0.0.1, 192.0.2.3', '192.0.2.2'],
    ['198.51.100.0/24', '127.0.0.1'],
  ])('with TRUST_PROXY %s, the caller is %s', async (TRUST_PROXY, address) => {
    const app = await serverWith({ TRUST_PROXY });
    app.get('/caller', { config: { access: 'public' } }, ({ ip }) => ip);
    const headers = { 'x-forwarded-for': '192.0.2.1, 192.0.2.2, 192.0.2.3' };
    expect((await app.inject({ url: '/caller', headers })).body).toBe(address);
  });

  test.each([
    ['PORT', () => ({ PORT: '70000' })],
    ['DATABASE_URL', () => ({ DATABASE_URL: 'mysql://user:secret@127.0.0.1/team' })],
    ['SMTP_URL', () => ({ SMTP_URL: 'user:secret@127.0.0.1' })],
    ['PUBLIC_URL', () => ({ PUBLIC_URL: 'team.example.com' })],
    ['GEOCODER_URL', () => ({ GEOCODER_URL: 'geocoder' })],
    ['MAP_TILES_URL', () => ({ MAP_TILES_URL: '/{z}/{x}/{y}.png' })],
    ['LATE_DATA_DAYS', () => ({ LATE_DATA_DAYS: '0' })],
    ['RATE_LIMIT_SCALE', () => ({ RATE_LIMIT_SCALE: 'off' })],
    ['TRUST_PROXY', () => ({ TRUST_PROXY: 'yes' })],
    ['TLS_KEY', () => ({ TLS_CERT: 'cert.pem' })],
    ['TLS_CERT', () => ({ TLS_CERT: 'missing.pem', TLS_KEY: 'missing.pem' })],
    ['TLS_CERT', () => ({ TLS_CERT: fileOf('cert', 'secret').path, TLS_KEY: fileOf('key', 'secret').path })],
    ['database', () => ({ DATA_DIR: fileOf('field-team-tracker.sqlite', 'secret '.repeat(99)).folder })],
  ])('a bad %s is named in one line', async (name, settings) => {
    const error = await (async () => serverWith(settings()))().catch((error) => error);
    expect(error).toBeInstanceOf(SetupError);
    expect(error.message).toContain(name);
    expect(error.message).not.toMatch(/\n|secret/);
  });
});
