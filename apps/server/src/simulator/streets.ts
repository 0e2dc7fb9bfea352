import type { Offset } from './geometry';
import type { Random } from './random';

/** A crossing of an imaginary street grid, counted in blocks from the town's centre. */
export interface Junction {
  column: number;
  row: number;
}

const BLOCK_M = 250;
const LONGEST_RUN = 6;
const TILT = 0.3;

/** The grid is bent and tilted, so that its streets curve as a town's do. */
export function offsetOf({ column, row }: Junction): Offset {
  const across = BLOCK_M * (column + 0.7 * Math.sin(row / 3.1) + 0.2 * Math.sin(column * 1.7));
  const along = BLOCK_M * (row + 0.6 * Math.sin(column / 2.6 + 1) + 0.2 * Math.sin(row * 2.3));
  return {
    east: across * Math.cos(TILT) - along * Math.sin(TILT),
    north: across * Math.sin(TILT) + along * Math.cos(TILT),
  };
}

export const junctionNear = ({ column, row }: Junction, blocks: number, random: Random): Junction => ({
  column: column + random.whole(-blocks, blocks),
  row: row + random.whole(-blocks, blocks),
});

/** The junctions passed on the way, in straight runs with a turn between them. */
export function* wayBetween(from: Junction, to: Junction, random: Random): Generator<Junction> {
  const at = { ...from };
  let axis: keyof Junction = random.pick(['column', 'row'] as const);
  while (at.column !== to.column || at.row !== to.row) {
    for (let run = random.whole(2, LONGEST_RUN); run > 0 && at[axis] !== to[axis]; run--) {
      at[axis] += Math.sign(to[axis] - at[axis]);
      yield { ...at };
    }
    axis = axis === 'row' ? 'column' : 'row';
  }
}
