import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

/** The field-team-tracker command with no build, run from the root of the checkout. */
export const FROM_SOURCE = [process.execPath, '--import=tsx', 'apps/server/src/cli/main.ts'];

/** Runs a command that serves on a free port. `listening` gives the address that it prints. */
export function spawnServer([program, ...args], settings, cwd) {
  const child = spawn(program, args, {
    cwd,
    // Only the settings given, so that a DATABASE_URL in the shell never receives test data.
    env: { PATH: process.env.PATH, PORT: '0', ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit').then(([code, signal]) => signal ?? code);
  const listening = new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const address = /(https?:\/\/\S+)\/app\/$/.exec(line);
      if (address) resolve(address[1]);
    });
    exited.then((reason) => reject(new Error(`The server stopped with ${reason}.`)), reject);
  });
  /** Gives the exit code, or the signal that ended it. */
  function stop(signal = 'SIGTERM') {
    child.kill(signal);
    return exited;
  }
  return { listening, pid: child.pid, stop };
}

export async function startServer(command, settings, cwd) {
  const { listening, stop } = spawnServer(command, settings, cwd);
  return { url: await listening, stop: async () => void (await stop()) };
}
