import { emailSchema } from '@field-team-tracker/core/contract';
import { DAY } from '@field-team-tracker/core/time';
import { Command } from 'commander';
import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { SetupError, readConfig, type Config } from '../config';
import { openDatabase } from '../db/open';
import { sqliteFileIn } from '../db/sqlite';
import { issueResetLink } from '../features/account/reset';

/** It lasts longer than a mailed link, since a person has to pass it on. */
export async function makeResetLink(config: Config, typedEmail: string): Promise<string> {
  const { data: email } = emailSchema.safeParse(typedEmail);
  if (!email) throw new SetupError(`${typedEmail} is not an email address.`);
  const file = resolve(sqliteFileIn(config.DATA_DIR));
  if (!config.DATABASE_URL && !existsSync(file)) {
    throw new SetupError(`There is no database at ${file}. Set DATA_DIR or DATABASE_URL as for the server.`);
  }

  const publicUrl = config.PUBLIC_URL ?? `${config.TLS_CERT ? 'https' : 'http'}://127.0.0.1:${config.PORT}`;
  const db = await openDatabase(config);
  const link = await issueResetLink(db, email, publicUrl, Date.now() + DAY).finally(() => db.destroy());
  if (!link) throw new SetupError(`No account has the email ${email}.`);
  return link.url;
}

export const resetLinkCommand = () =>
  new Command('reset-link')
    .description('print a link that sets a new password, once, within 24 hours')
    .argument('<email>', "the member's email")
    .action(async (email: string) => {
      const config = readConfig(process.env);
      console.log(await makeResetLink(config, email));
      if (!config.PUBLIC_URL) console.error('Set PUBLIC_URL for a link that opens on other machines.');
    });
