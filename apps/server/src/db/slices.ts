import { setImmediate as yieldToOthers } from 'node:timers/promises';

/** Cuts long work up and lets other requests in between, since a SQLite query holds the whole process. */
export async function* inSlices<Item>(items: readonly Item[], size: number): AsyncGenerator<Item[]> {
  for (let from = 0; from < items.length; from += size) {
    if (from > 0) await yieldToOthers();
    yield items.slice(from, from + size);
  }
}
