import { readConfig } from '../config';
import { startServer } from '../server';

const { app, url } = await startServer(readConfig(process.env));
console.log(`Field Team Tracker is at ${url}/app/`);
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void app.close());
