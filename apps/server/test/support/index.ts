export { callerOf } from './caller';
export { PASSWORD } from './company';
export { emptyDatabase, onPostgres, openServer, setNow, useServer } from './server';
export { MONDAY, TUESDAY, at, ping, place, track } from './tracks';
