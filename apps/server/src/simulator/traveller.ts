import type { LatLng } from '@field-team-tracker/core/route';
import { MINUTE, SECOND } from '@field-team-tracker/core/time';
import { placeAt, type Offset } from './geometry';
import type { PhonePing } from './phone';
import type { Random } from './random';
import { offsetOf, wayBetween, type Junction } from './streets';

const PING_EVERY = { driving: 15 * SECOND, resting: 2 * MINUTE };
const NOISE_M = { driving: 3, resting: 8, poorFix: 150 };
const POOR_FIX_SHARE = 0.005;
const RED_LIGHT_SHARE = 0.2;

/** Someone with a phone in a town. Each move gives its pings, and takes `now` and `junction` forward. */
export class Traveller {
  constructor(
    private readonly town: LatLng,
    private readonly random: Random,
    public junction: Junction,
    public now: number,
  ) {}

  *driveTo(destination: Junction): Generator<PhonePing> {
    let nextPingAt = this.now + PING_EVERY.driving;
    for (const next of wayBetween(this.junction, destination, this.random)) {
      const [from, to] = [offsetOf(this.junction), offsetOf(next)];
      const speedMps = this.random.between(6, 13);
      const driving = (Math.hypot(to.east - from.east, to.north - from.north) / speedMps) * SECOND;
      const waiting = this.random.chance(RED_LIGHT_SHARE) ? this.random.between(15, 50) * SECOND : 0;
      const doneAt = Math.round(this.now + driving + waiting);

      for (; nextPingAt < doneAt; nextPingAt += PING_EVERY.driving) {
        const share = Math.min(1, (nextPingAt - this.now) / driving);
        const east = from.east + (to.east - from.east) * share;
        const north = from.north + (to.north - from.north) * share;
        yield this.ping(nextPingAt, { east, north }, share < 1 ? speedMps : 0, NOISE_M.driving);
      }
      this.junction = next;
      this.now = doneAt;
    }
  }

  /** Pings on arriving, now and then, and on leaving, as the companion app must. */
  *restUntil(leaveAt: number): Generator<PhonePing> {
    const here = offsetOf(this.junction);
    yield this.ping(this.now, here, 0, NOISE_M.resting);
    while (this.now < leaveAt) {
      this.now = Math.min(Math.round(leaveAt) + 1, this.now + PING_EVERY.resting);
      yield this.ping(this.now, here, 0, NOISE_M.resting);
    }
  }

  private ping(t: number, { east, north }: Offset, speedMps: number, usualNoiseM: number): PhonePing {
    const { random } = this;
    const noiseM = random.chance(POOR_FIX_SHARE) ? NOISE_M.poorFix : usualNoiseM;
    return {
      t,
      ...placeAt(this.town, { east: east + random.noise(noiseM), north: north + random.noise(noiseM) }),
      accuracyM: Math.round(noiseM * random.between(1.5, 3)),
      speedMps: Math.round(speedMps * 10) / 10,
    };
  }
}
