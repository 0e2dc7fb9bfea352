import { Command } from 'commander';
import { SetupError } from '../config';
import { CallError } from '../simulator/call';
import { VERSION } from '../version';
import { backupCommand } from './backup';
import { demoCommand } from './demo';
import { replayCommand } from './replay';
import { resetLinkCommand } from './reset-link';
import { serveCommand } from './serve';

const COMMANDS = [serveCommand, demoCommand, replayCommand, backupCommand, resetLinkCommand];

const program = new Command('field-team-tracker')
  .description('Shows managers of field teams who is working, where they went and for how long.')
  .version(VERSION)
  .addHelpText(
    'after',
    '\nSettings come from the environment: HOST, PORT, DATA_DIR, DATABASE_URL and more (docs/operations.md).',
  );
for (const command of COMMANDS) program.addCommand(command());

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof SetupError || error instanceof CallError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
