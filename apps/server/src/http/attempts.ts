import { HOUR, MINUTE } from '@field-team-tracker/core/time';
import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import { countAttempt, counterHash, uncountAttempt, type Counter } from './attempts-store';

interface Limit {
  period: number;
  counts: 'failures' | 'all';
  perCaller: number;
  /** For one email from one caller. An email alone is never limited, or a stranger could lock its owner out. */
  perEmail?: number;
}

const GUESSES = { period: 15 * MINUTE, counts: 'failures', perCaller: 100 } as const;

const LIMITS = {
  signIn: { ...GUESSES, perEmail: 10 },
  password: { ...GUESSES, perCaller: 10 },
  pair: GUESSES,
  join: GUESSES,
  reset: GUESSES,
  forgot: { period: HOUR, counts: 'all', perCaller: 50, perEmail: 5 },
  invite: { period: HOUR, counts: 'all', perCaller: 100 },
  signUp: { period: HOUR, counts: 'all', perCaller: 300 },
} satisfies Record<string, Limit>;

/** One subscriber holds a whole IPv6 /64. Some proxies add the caller's port, which changes at will. */
function networkOf(forwarded = ''): string {
  const ip = forwarded.replace(/^\[(.+)\](:\d+)?$|^([\d.]+):\d+$/, '$1$3');
  if (!ipaddr.isValid(ip)) return 'unknown';
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}

/** A session is limited as itself, so that whoever steals one gains nothing by changing address. */
const callerOf = (request: FastifyRequest) =>
  request.routeOptions.config.access === 'public' ? networkOf(request.ip) : request.member.sessionHash;

const LANES = 4;
const lastInLane = new Map<string, Promise<unknown>>();
let arrivals = 0;

/** An attempt is counted until it succeeds, so a crowd behind one address goes a few at a time. */
async function inTurn<Result>(caller: string, work: () => Promise<Result>): Promise<Result> {
  const lane = `${arrivals++ % LANES} ${caller}`;
  const turn = (lastInLane.get(lane) ?? Promise.resolve()).then(work, work);
  lastInLane.set(lane, turn);
  try {
    return await turn;
  } finally {
    if (lastInLane.get(lane) === turn) lastInLane.delete(lane);
  }
}

/** Runs `attempt` unless the caller has used up this kind of attempt, which gives 429. */
export function limited<Result>(
  request: FastifyRequest,
  kind: keyof typeof LIMITS,
  attempt: () => Promise<Result>,
  email = '',
): Promise<Result> {
  const { db, config } = request.server;
  const { period, counts, perCaller, perEmail }: Limit = LIMITS[kind];
  const caller = callerOf(request);
  const counter = (most: number, ...subject: string[]): Counter => ({
    hash: counterHash(kind, caller, ...subject),
    most: Math.ceil(most * config.RATE_LIMIT_SCALE),
    period,
  });
  const counters = [counter(perCaller), ...(perEmail ? [counter(perEmail, email)] : [])];

  return inTurn(caller, async () => {
    const counted = await countAttempt(db, counters, Date.now());
    const result = await attempt();
    if (counts === 'failures') {
      // The attempt has taken effect, so its answer must get through.
      await uncountAttempt(db, counted).catch((err) => request.log.warn({ err }, 'A success stays counted'));
    }
    return result;
  });
}

/** Whoever guessed at their own password until stopped can sign in as soon as they have reset it. */
export async function forgiveSignIns(request: FastifyRequest, email: string): Promise<void> {
  const hash = counterHash('signIn', callerOf(request), email);
  await request.server.db.deleteFrom('attempts').where('hash', '=', hash).execute();
}
