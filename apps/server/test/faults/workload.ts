import { analyseRoute } from '@field-team-tracker/core/route';
import { expect } from 'vitest';
import { MONDAY, at, ping } from '../support';

const START = at('09:00');

/** The pings of a zigzag walk, in which a lost or misplaced one changes the distance. */
export const zigzag = (first, count) =>
  Array.from({ length: count }, (_, offset) => {
    const step = first + offset;
    return ping(START + step * 10_000, step * 25, { east: (step % 2) * 20, speedMps: 3 });
  });

/** The day holds every one of these pings, and its stored distance equals a run from scratch. */
export async function expectWholeDay({ id, owner, day }, acknowledged) {
  const stored = await owner.all(`/work-days/${id}_${MONDAY}/pings`);
  const times = new Set(stored.map(({ t }) => t));
  expect(acknowledged.filter(({ t }) => !times.has(t))).toEqual([]);
  const { distanceM } = analyseRoute(stored.map((stored) => ({ ...stored, t: Date.parse(stored.t) })));
  expect((await day(MONDAY)).workDay.distanceM).toBe(Math.round(distanceM));
  return stored;
}

export async function hireWorkers(owner, count) {
  const employees = [];
  while (employees.length < count) employees.push(await owner.hire());
  for (const employee of employees) await employee.start(START);
  return employees;
}

/** Three phones and a manager who write without pause, and remember what the server acknowledged. */
export async function newWorkload(owner) {
  const employees = await hireWorkers(owner, 3);
  const pings = employees.map(() => []);
  const customers = [];
  const imports = [];
  let sent = 0;

  const phones = employees.map(({ device }, index) => async () => {
    // As a phone does, it sends again what was not acknowledged.
    const batch = zigzag(pings[index].length, 5);
    const answer = await device.send('POST', '/companion/pings', { pings: batch });
    if (answer.status === 200) pings[index].push(...batch);
    return answer;
  });
  async function editor() {
    const answer = await owner.send('POST', '/customers', { name: `Shop ${(sent += 1)}` });
    if (answer.status === 200) customers.push(answer.body.name);
    return answer;
  }
  async function importer() {
    const name = `Import ${(sent += 1)}`;
    const file = `name\n${`${name}\n`.repeat(10)}`;
    const answer = await owner.send('POST', '/customers/import', file, { 'content-type': 'text/csv' });
    if (answer.status === 200) imports.push(name);
    return answer;
  }
  const writers = [...phones, editor, importer];

  return {
    writeOnce: () => Promise.all(writers.map((write) => write())),

    /** Writes until each writer fails, calling `fault` after so many successes. Gives each one's failure. */
    writeThrough(successes, fault) {
      return Promise.all(
        writers.map(async (write) => {
          for (;;) {
            const answer = await write().catch((error) => ({ error }));
            if (answer.status !== 200) return answer;
            if ((successes -= 1) === 0) fault();
          }
        }),
      );
    },

    async expectNothingLost() {
      expect([...pings, customers, imports].map(({ length }) => length)).not.toContain(0);
      for (const [index, employee] of employees.entries()) await expectWholeDay(employee, pings[index]);
      const counts = new Map();
      for (const { name } of await owner.all('/customers')) counts.set(name, (counts.get(name) ?? 0) + 1);
      expect([...customers, ...imports].filter((name) => !counts.has(name))).toEqual([]);
      expect([...counts].filter(([name, count]) => count !== (name.startsWith('Import') ? 10 : 1))).toEqual(
        [],
      );
    },
  };
}
