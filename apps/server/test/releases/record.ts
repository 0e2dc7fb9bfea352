// Keeps a database made by this release, with the answers that it gives, for every later release to open.
// Run `npx tsx apps/server/test/releases/record.ts` for each release. Never rerun it for one that is published.
import { mkdirSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { sql } from 'kysely';
import { format, resolveConfig } from 'prettier';
import { readConfig } from '../../src/config';
import { MIGRATIONS } from '../../src/db/migrate';
import { createServer } from '../../src/server';
import { VERSION } from '../../src/version';
import { callerOf } from '../support/caller';
import { newCompany } from '../support/company';
import { NOW, playStory } from './story';

Date.now = () => NOW;
const app = await createServer(readConfig({ DATA_DIR: ':memory:' }));
const server = {
  app,
  caller: (token) => callerOf(app, token),
  newCompany: (zone) => newCompany(server, zone),
};
const calls = await playStory(server);

const query = async (text) => (await sql.raw(text).execute(app.db)).rows;
const literal = (value) => (typeof value === 'string' ? `'${value.replaceAll("'", "''")}'` : String(value));
const schema = [];
const rows = [];
// In the order that they were made, so that each row comes after those it refers to.
for (const part of await query("select * from sqlite_master where name not like 'sqlite%' order by rowid")) {
  schema.push(`${part.sql};\n`);
  if (part.type !== 'table') continue;
  const found = await query(`select * from "${part.name}"`);
  if (found.length === 0) throw new Error(`The story leaves ${part.name} empty.`);
  const columns = Object.keys(found[0]).map((name) => `"${name}"`);
  const values = found.map((row) => `(${Object.values(row).map(literal)})`);
  const insert = `insert into "${part.name}" (${columns}) values\n${values.join(',\n')};\n`;
  (part.name.startsWith('kysely') ? schema : rows).push(insert);
}

for (const call of calls) {
  const { status, body, text } = await server
    .caller(call.token)
    .send(call.method, call.url, call.body, call.headers);
  if (status >= 300) throw new Error(`${call.url} gave ${status} ${text}`);
  call.answer = call.statusOnly ? { status } : body ? { status, body } : { status, text };
}
await app.close();

const folder = fileURLToPath(new URL(VERSION, import.meta.url));
const answers = JSON.stringify({ now: NOW, lastMigration: Object.keys(MIGRATIONS).at(-1), calls });
mkdirSync(folder, { recursive: true });
writeFileSync(`${folder}/sqlite-tables.sql`, schema.join(''));
writeFileSync(`${folder}/rows.sql`, rows.join(''));
writeFileSync(
  `${folder}/answers.json`,
  await format(answers, { ...(await resolveConfig(folder)), parser: 'json' }),
);
console.log(`Recorded ${folder}`);
