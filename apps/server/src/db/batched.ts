import { setImmediate as nextTurn } from 'node:timers/promises';
import { busy } from '../http/errors';
import { isOutage } from './failures';

interface Waiting<Job, Result> {
  job: Job;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

interface Options<Job> {
  /** How much work a job is; 1 unless given. */
  weigh?(job: Job): number;
  batchWeight: number;
  /** Past this much waiting work, callers are told to come back later. */
  queueWeight: number;
  /** While jobs keep coming, a batch waits for them for up to this many more turns of the event loop. */
  patience?: number;
}

/**
 * Lets callers share a query or a commit: jobs that arrive while one batch runs make up the next. `run` gives
 * a result for each job, in order. If it fails, each job runs alone, so that a bad one fails only itself.
 */
export function batched<Job, Result>(
  run: (jobs: Job[]) => Promise<Result[]>,
  { weigh = () => 1, batchWeight, queueWeight, patience = 0 }: Options<Job>,
): (job: Job) => Promise<Result> {
  const queue: Waiting<Job, Result>[] = [];
  let queued = 0;
  let running = false;

  async function settle(batch: Waiting<Job, Result>[]): Promise<void> {
    try {
      const results = await run(batch.map(({ job }) => job));
      results.forEach((result, index) => batch[index]?.resolve(result));
    } catch (error) {
      if (batch.length === 1 || isOutage(error)) for (const { reject } of batch) reject(error);
      else for (const waiting of batch) await settle([waiting]);
    }
  }

  async function runNext(): Promise<void> {
    for (let turn = 0, seen = 0; turn < patience && seen < queued && queued < batchWeight; turn += 1) {
      seen = queued;
      await nextTurn();
    }
    let weight = 0;
    const last = queue.findIndex(({ job }) => (weight += weigh(job)) >= batchWeight);
    queued -= weight;
    await settle(queue.splice(0, last === -1 ? queue.length : last + 1));
    running = queue.length > 0;
    if (running) setImmediate(runNext);
  }

  return (job) =>
    new Promise((resolve, reject) => {
      if (queued >= queueWeight) return reject(busy());
      queued += weigh(job);
      queue.push({ job, resolve, reject });
      if (!running) setImmediate(runNext);
      running = true;
    });
}
