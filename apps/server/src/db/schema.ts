import type { Role, Tag, ThemeChoice, Verdict } from '@field-team-tracker/core/contract';
import type { Generated, Kysely, Selectable } from 'kysely';

// Instants are epoch milliseconds. Rows refer to each other by integer `key`; only `id` leaves the server.

export type Flag = 0 | 1;
export const toFlag = (value: boolean): Flag => (value ? 1 : 0);

type Json = string;

interface Owned {
  companyKey: number;
}

interface Identified extends Owned {
  key: Generated<number>;
  id: string;
}

export interface Tables {
  companies: {
    key: Generated<number>;
    id: string;
    /** CompanySettings. */
    settings: Json;
    createdAt: number;
    /** Set while its rows are being erased. */
    deletedAt: number | null;
  };
  members: Identified & {
    role: Role;
    name: string;
    email: string;
    passwordHash: string;
    theme: ThemeChoice;
    /** AlertSettings. */
    alerts: Json;
    createdAt: number;
  };
  employees: Identified & {
    name: string;
    sortName: string;
    phone: string;
    code: string;
    /** The code without its case. */
    codeKey: string;
    active: Flag;
    paired: Flag;
    createdAt: number;
  };
  tokens: Owned & {
    hash: string;
    purpose: 'session' | 'device' | 'reset' | 'invite' | 'pairing';
    memberKey: number | null;
    employeeKey: number | null;
    expiresAt: number | null;
    /** Kept with its session, so that it goes at sign-out. */
    pushToken: string | null;
  };
  /** Counted before anyone is known, so it belongs to no company and holds only hashes. */
  attempts: { hash: string; count: number; resetsAt: number };
  workDays: Identified & {
    employeeKey: number;
    date: string;
    timeZone: string;
    /** The employee's newest day. */
    latest: Flag;
    /** The first start that the device reported. */
    firstStartAt: number;
    /** DayRecord. */
    record: Json;
    /** Of an ended day, so that totals are a sum. */
    minutes: number | null;
    activeMinutes: number | null;
    /** The end of its last finished visit. */
    visitsUntil: number | null;
    createdAt: number;
    changedAt: number;
  };
  /** DayProgress: written with every ping, so kept apart from the day. */
  dayProgress: Owned & {
    workDayKey: number;
    pingCount: number;
    lastPingAt: number | null;
    distanceM: number;
    cappedM: number;
    cappedAt: number | null;
    seenAt: number | null;
    lat: number | null;
    lng: number | null;
    speedMps: number | null;
    movedAt: number | null;
    batteryPct: number | null;
    mocked: Flag;
    updatedAt: number;
    checkpoint: Json | null;
  };
  /** Whole numbers keep a ping small: 1e-7 degrees, decimetres, centimetres a second. */
  pings: Owned & {
    workDayKey: number;
    t: number;
    lat: number;
    lng: number;
    accuracy: number | null;
    speed: number | null;
    mocked: Flag;
    /** On the last ping of each commit: how long after `t` it came, and the day's distance then. */
    delayMs: number | null;
    dayDistanceM: number | null;
  };
  corrections: Identified & {
    workDayKey: number;
    authorKey: number | null;
    /** The times before the correction, and after it. One that was left alone is null after. */
    originalStartAt: number;
    originalEndAt: number | null;
    startAt: number | null;
    endAt: number | null;
    reason: string;
    createdAt: number;
  };
  customers: Identified & {
    name: string;
    sortName: string;
    /** Name, address and phone digits, folded. */
    searchText: string;
    phone: string | null;
    address: string | null;
    lat: number | null;
    lng: number | null;
    placeId: string | null;
    tag: Tag;
    assigneeKey: number | null;
    followUpDate: string | null;
    lastVisitAt: number | null;
  };
  visits: Identified & {
    customerKey: number | null;
    employeeKey: number;
    workDayKey: number;
    date: string;
    arriveAt: number;
    /** As the device gave it. `leaveAt` is also set by the end of the day. */
    reportedLeaveAt: number | null;
    leaveAt: number | null;
    /** The pin and thresholds that it is judged by. */
    pinLat: number | null;
    pinLng: number | null;
    visitRadiusM: number;
    minVisitMinutes: number;
    minDistanceM: number | null;
    minutesInRadius: number | null;
    verdict: Verdict;
  };
  notes: Identified & {
    customerKey: number;
    employeeKey: number;
    visitKey: number | null;
    text: string;
    /** Null for a note that is not flagged. */
    flaggedAt: number | null;
    status: 'open' | 'reviewed';
    reply: string | null;
    repliedByKey: number | null;
    reviewedAt: number | null;
    createdAt: number;
  };
  /** The result of each import that had an `importId`. */
  imports: Owned & { kind: string; importId: string; result: Json; createdAt: number };
  /** `subject` names what an alert was about, so that each member gets it once. */
  alerts: Owned & { memberKey: number; subject: string; collectionId: string | null; createdAt: number };
}

export type Database = Kysely<Tables>;
export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;

type TablesLike<Shape> = { [Name in keyof Tables]: Tables[Name] extends Shape ? Name : never }[keyof Tables];
export type CompanyTable = TablesLike<Owned>;
export type IdentifiedTable = TablesLike<Identified>;
