const codeOf = (error: unknown) => String((error as { code?: unknown } | null)?.code);

// Sockets; SQLite's lock, disk and memory; PostgreSQL's classes for connections, resources, shutdown and I/O.
const OUTAGE_CODE =
  /^(E(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN)|SQLITE_(BUSY|FULL|IOERR|NOMEM|READONLY|CANTOPEN).*|(08|53|57|58)\w{3}|25006)$/;
// The pg driver gives these no code.
const OUTAGE_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client .* not queryable)/;

/** The database cannot serve anyone just now. */
export const isOutage = (error: unknown) =>
  OUTAGE_CODE.test(codeOf(error)) || (error instanceof Error && OUTAGE_MESSAGE.test(error.message));

/** PostgreSQL's deadlock, and its duplicate or missing key: another transaction got there first. */
export const isLostRace = (error: unknown) => ['40P01', '40001', '23505', '23503'].includes(codeOf(error));
