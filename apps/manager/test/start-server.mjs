import { fileURLToPath } from 'node:url';
import { FROM_SOURCE, startServer } from '../../../scripts/lib/start-server.js';

/** One real server, on an in-memory database, for every test. Each test makes its own company. */
export default async function start() {
  globalThis.testServer = await startServer(
    [...FROM_SOURCE, 'serve'],
    { DATA_DIR: ':memory:', RATE_LIMIT_SCALE: '1000' },
    fileURLToPath(new URL('../../..', import.meta.url)),
  );
  process.env.TEST_SERVER_URL = globalThis.testServer.url;
}
