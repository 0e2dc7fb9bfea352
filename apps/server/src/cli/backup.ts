import Sqlite from 'better-sqlite3';
import { Command } from 'commander';
import { spawnSync } from 'node:child_process';
import { closeSync, existsSync, fsyncSync, openSync, renameSync, rmSync } from 'node:fs';
import { resolve } from 'node:path';
import { SetupError, readConfig, type Config } from '../config';
import { sqliteFileIn } from '../db/sqlite';

function copySqlite(dataDir: string, target: string) {
  const source = sqliteFileIn(dataDir);
  if (!existsSync(source))
    throw new Error(`there is no database at ${resolve(source)}. Set DATA_DIR as for the server`);
  const database = new Sqlite(source, { fileMustExist: true, timeout: 10_000 });
  try {
    // One consistent snapshot, while the server goes on writing.
    database.prepare('vacuum into ?').run(target);
  } finally {
    database.close();
  }
}

function dumpPostgres(databaseUrl: string, target: string) {
  // Arguments show in the list of processes, so the password goes by the environment.
  const [, beforePassword = databaseUrl, password, afterPassword = ''] =
    /^(\w+:\/\/[^:/]*):([^/]*)(@.*)$/.exec(databaseUrl) ?? [];
  const { error, status, stderr } = spawnSync(
    'pg_dump',
    ['--format=custom', '--no-password', `--file=${target}`, `--dbname=${beforePassword}${afterPassword}`],
    {
      encoding: 'utf8',
      env: { ...process.env, ...(password && { PGPASSWORD: decodeURIComponent(password) }) },
    },
  );
  if (error) throw new Error("pg_dump did not start. Install PostgreSQL's client programs");
  if (status !== 0) throw new Error(stderr.trim().replace(/\s+/g, ' '));
}

/** The copy gets its name only once it is whole and on disk. */
function backUp({ DATABASE_URL, DATA_DIR }: Config, file: string) {
  if (existsSync(file)) throw new SetupError(`${file} already exists. Give the name of a new file.`);
  const partial = resolve(`${file}.${process.pid}.partial`);
  try {
    const descriptor = openSync(partial, 'wx', 0o600);
    try {
      if (DATABASE_URL) dumpPostgres(DATABASE_URL, partial);
      else copySqlite(DATA_DIR, partial);
      fsyncSync(descriptor);
      renameSync(partial, file);
    } finally {
      closeSync(descriptor);
      rmSync(partial, { force: true });
    }
  } catch (error) {
    throw new SetupError(`Cannot back up to ${file}: ${(error as Error).message.replace(/\.$/, '')}.`);
  }
}

export const backupCommand = () =>
  new Command('backup')
    .description('copy the database to a new file, safely while the server runs')
    .argument('<file>', 'the file to make')
    .action((file: string) => {
      backUp(readConfig(process.env), file);
      console.log(`Backed up to ${resolve(file)}`);
    });
