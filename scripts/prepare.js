// An install from a git URL builds through `prepare` alone. npm also runs it after every install in a
// checkout, where a build would only be a wait.
import { realpathSync } from 'node:fs';
import { sep } from 'node:path';
import { ROOT } from './lib/run.js';

const startedInCheckout = (realpathSync(process.env.INIT_CWD ?? '.') + sep).startsWith(ROOT);
if (!startedInCheckout) await import('./build.js');
