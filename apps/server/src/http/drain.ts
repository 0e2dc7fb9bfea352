import type { Socket } from 'node:net';
import { SECOND } from '@field-team-tracker/core/time';
import type { App } from './routes';

/** A phone that loses its signal halfway through a request never finishes it. */
const LONGEST_DRAIN = 25 * SECOND;

/**
 * While the server closes, ends each connection as soon as it is quiet. Node does so only once, and would then
 * wait on those that were busy, and for ever on those that a browser opened ahead of need.
 */
export function drainOnClose(app: App): void {
  const { server } = app;
  const sockets = new Set<Socket>();
  const remember = (socket: Socket) => sockets.add(socket.once('close', () => sockets.delete(socket)));
  server.on('connection', remember).on('secureConnection', remember);

  app.addHook('preClose', async () => {
    if (!server.listening) return;
    const deadline = performance.now() + LONGEST_DRAIN;
    const timer = setInterval(() => {
      server.closeIdleConnections();
      for (const socket of sockets)
        if (socket.bytesRead === 0 || performance.now() > deadline) socket.destroy();
    }, 100);
    server.once('close', () => clearInterval(timer));
  });
}
