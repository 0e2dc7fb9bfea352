import { MINUTE } from '../time/units';

/** A ping that claims a worse accuracy is skipped. */
export const WORST_ACCURACY_M = 100;

export const SPEED = {
  /** A faster jump adds no distance. Its ping is skipped, unless it proves to be a fast train or a flight. */
  limitMps: 50,
  /** Beside a hop this fast, a hop over the limit is a train or a plane gathering speed... */
  fastTrainFromMps: 45,
  /** ...up to that of an airliner with the wind behind it. */
  airlinerMps: 350,
  /** A lower reported speed says nothing: the phone stood still for a moment, or wrote 0 for "unknown". */
  knownFromMps: 0.5,
  onFootMps: 2.5,
  /** The most that a car averages from standstill to standstill, and how briskly it gets there. */
  carMps: 30,
  carAccelerationMps2: 2,
};

export const WRONG_FIX = {
  /** A shorter hop is noise, which stays deal with. */
  jumpM: 100,
  /** A first or last ping has a witness on one side only, so it must be further off. */
  farOffM: 500,
  /** A hop is unexplained at this many times the speed that was reported, or that the next hop shows. */
  speedFactor: 2,
  /** More pings in a row are a real place. */
  mostInARow: 3,
  /** A track has come straight back if leaving the pings out cuts it to this share. */
  shortcutShare: 0.6,
  /** After a longer silence a person can be anywhere within the speed limit. */
  silenceMs: 10 * MINUTE,
  /** How long one report of walking pace rules out a drive. */
  onFootMs: MINUTE,
};

export const STAY = {
  radiusM: 60,
  shortestMs: 5 * MINUTE,
  excursionMs: 2 * MINUTE,
  /** A phone this far off, and faster than on foot, has left. */
  droveOffM: 200,
  /** Over nine in ten fixes fall within this many times the accuracy that they claim. */
  scatterFactor: 1.5,
};

export const MOVEMENT = {
  overM: 50,
  withinMs: 5 * MINUTE,
  /** How many earlier pings are remembered. */
  crumbs: 10,
};

/** A route is drawn to within this, unless it then has too many points. */
export const DRAWING_TOLERANCE_M = 3;
