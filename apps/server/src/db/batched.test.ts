import { expect, test, vi } from 'vitest';
import { batched } from './batched';

const ROOMY = { batchWeight: 100, queueWeight: 100 };
const outcomes = async (jobs) => (await Promise.allSettled(jobs)).map(({ value, reason }) => reason ?? value);
const double = async (jobs) => jobs.map((job) => job * 2);

test('jobs that arrive together share a run, up to its weight', async () => {
  const run = vi.fn(double);
  const submit = batched(run, { ...ROOMY, weigh: (job) => job, batchWeight: 6 });
  expect(await outcomes([1, 2, 3, 4].map(submit))).toEqual([2, 4, 6, 8]);
  expect(run.mock.calls).toEqual([[[1, 2, 3]], [[4]]]);
});

test('a bad job fails only itself', async () => {
  const bad = new Error('Bad job');
  const submit = batched((jobs) => (jobs.includes(2) ? Promise.reject(bad) : double(jobs)), ROOMY);
  expect(await outcomes([1, 2, 3].map(submit))).toEqual([2, bad, 6]);
  expect(await submit(4)).toBe(8);
});

test('an outage fails the batch at once, without a try for each job', async () => {
  const outage = Object.assign(new Error('Down'), { code: 'ECONNREFUSED' });
  const run = vi.fn().mockRejectedValue(outage);
  expect(await outcomes([1, 2, 3].map(batched(run, ROOMY)))).toEqual([outage, outage, outage]);
  expect(run).toHaveBeenCalledOnce();
});

test('a full queue gives 503, and takes its whole weight again once it has emptied', async () => {
  const submit = batched(double, { batchWeight: 2, queueWeight: 3 });
  const busy = expect.objectContaining({ status: 503, details: { retryAfterS: 2 } });
  for (let round = 0; round < 2; round += 1) {
    expect(await outcomes([1, 2, 3, 4].map(submit))).toEqual([2, 4, 6, busy]);
  }
});

test('a patient batch waits for jobs that keep coming, but not for ever', async () => {
  const run = vi.fn(double);
  const submit = batched(run, { ...ROOMY, patience: 2 });
  const jobs = [];
  for (const job of [1, 2, 3, 4, 5, 6]) {
    const turn = new Promise(setImmediate);
    jobs.push(submit(job));
    await turn;
  }
  expect(await outcomes(jobs)).toEqual([2, 4, 6, 8, 10, 12]);
  expect(run.mock.calls).toEqual([[[1, 2, 3, 4]], [[5, 6]]]);
});
