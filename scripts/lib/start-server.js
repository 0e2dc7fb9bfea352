import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

/** Runs a command that serves on a free port, and waits for the address that it prints. */
export async function startServer([program, ...args], settings, cwd) {
  const child = spawn(program, args, {
    cwd,
    // Only the settings given, so that a DATABASE_URL in the shell never receives test data.
    env: { PATH: process.env.PATH, PORT: '0', ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const url = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const address = /(https?:\/\/\S+)\/app\/$/.exec(line);
      if (address) resolve(address[1]);
    });
    exited.then(([code]) => reject(new Error(`The server stopped with code ${code}.`)), reject);
  });
  return {
    url,
    async stop() {
      child.kill();
      await exited;
    },
  };
}
