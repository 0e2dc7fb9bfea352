import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

export function seededRandom(seed: number) {
  const generator = mersenne(seed);
  const between = (low: number, high: number) => low + (high - low) * uniformFloat64(generator);
  const whole = (low: number, high: number) => Math.floor(between(low, high + 1));

  return {
    between,
    whole,
    chance: (share: number) => between(0, 1) < share,
    pick: <Item>(items: readonly Item[]) => items[whole(0, items.length - 1)] as Item,
    /** Bell-shaped around 0, with this standard deviation. */
    noise: (spread: number) => spread * (between(-1, 1) + between(-1, 1) + between(-1, 1)),
  };
}
export type Random = ReturnType<typeof seededRandom>;
