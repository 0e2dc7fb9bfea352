import type { DayFigures, Period } from '@field-team-tracker/core/attendance';
import type { Day } from '@field-team-tracker/core/contract';
import { MINUTE, minutesBetween } from '@field-team-tracker/core/time';
import type { TracedPeriod } from './traced-periods';

type Split = Day['minutes'];

/** Gives each minute of the day to one use, so that the parts add up to its hours. */
export function splitMinutes(
  figures: DayFigures,
  periods: readonly TracedPeriod[],
  visits: readonly Period[],
  offlineMinutes: number,
): Split {
  const uses = new Array<keyof Split>(figures.minutes).fill('break');
  const minuteOf = (instant: number) => minutesBetween(figures.startAt, instant);
  for (const period of periods) {
    const within = (instant: number) => minuteOf(Math.min(Math.max(instant, period.from), period.to));
    const mark = (use: keyof Split, { from, to }: Period) => uses.fill(use, within(from), within(to));
    mark(period.route.usable.length > 0 ? 'travelling' : 'gap', period);
    for (const edge of restingEdges(period)) mark('stopped', edge);
    for (const unseen of withoutPosition(period, offlineMinutes * MINUTE)) mark('gap', unseen);
    for (const stop of [...period.route.stays, ...visits]) mark('stopped', stop);
    for (const row of period.restsAndGaps) if (row.kind === 'gap') mark('gap', row);
  }
  const split: Split = { travelling: 0, stopped: 0, gap: 0, break: 0 };
  for (const use of uses) split[use] += 1;
  return split;
}

/** A resting phone pings minutes apart, so a stay at either end of the route reaches that end of the period. */
function restingEdges({ from, to, route: { stays, usable } }: TracedPeriod): Period[] {
  return stays.flatMap((stay) => [
    ...(stay.from === usable[0]?.t ? [{ from, to: stay.from }] : []),
    ...(stay.to === usable.at(-1)?.t ? [{ from: stay.to, to }] : []),
  ]);
}

/** Long spells with no usable ping, as indoors. Nothing shows that they were travel. */
function withoutPosition({ from, to, route, restsAndGaps }: TracedPeriod, longestMs: number): Period[] {
  const edges = restsAndGaps.flatMap((row) => [row.from, row.to]);
  const times = [from, ...route.usable.map(({ t }) => t), ...edges].sort((a, b) => a - b);
  return times
    .map((time, index) => ({ from: time, to: times[index + 1] ?? to }))
    .filter((spell) => spell.to - spell.from > longestMs);
}
