// Loaded before the program. Notes each attempt to reach anything in the file ATTEMPTS, and lets none through.
import dgram from 'node:dgram';
import { appendFileSync } from 'node:fs';
import net from 'node:net';

function block() {
  const refusal = new Error('The test blocks the network.');
  appendFileSync(process.env.ATTEMPTS, `${refusal.stack}\n`);
  throw refusal;
}

net.Socket.prototype.connect = block;
dgram.Socket.prototype.bind = block;
