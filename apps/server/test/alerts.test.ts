import { randomUUID } from 'node:crypto';
import { DAY, HOUR } from '@field-team-tracker/core/time';
import { expect, test } from 'vitest';
import { sweep } from '../src/features/account/sweep';
import { MONDAY, TUESDAY, at, callerOf, openServer, ping, setNow, useServer } from './support';
import { useFolder } from './support/folders';
import { newMember } from './support/members';

const folder = useFolder();
const server = useServer({ DATA_DIR: folder });

/** A company that hired these people last Friday. */
async function office(names, timeZone = 'Africa/Abidjan') {
  setNow(at('12:00', '2026-05-29'));
  const owner = await server.newCompany(timeZone);
  const staff = [];
  for (const name of names) staff.push(await owner.hire({ name }));
  return [owner, ...staff];
}

async function collect(member, instant = Date.now()) {
  setNow(instant);
  return (await member.post('/alerts/collect', {})).items;
}
const titles = async (member, instant) => (await collect(member, instant)).map(({ title }) => title);

async function start(employee, instant) {
  setNow(instant);
  await employee.start(instant);
}

async function report(employee, instant) {
  setNow(instant);
  await employee.send([ping(instant, 0, { speedMps: 8 })]);
}

const note = (employee, customerId, flagged = true) =>
  employee.device.put(`/companion/notes/${randomUUID()}`, { customerId, text: 'Wants a refund', flagged });

test('going offline alerts each member once a day, also on another server', async () => {
  const [owner, ada] = await office(['Ada']);
  const manager = await newMember(server, owner);
  await start(ada, at('09:00'));
  await report(ada, at('10:00'));
  expect(await collect(owner, at('10:15:00'))).toEqual([]);
  expect(await collect(owner, at('10:15:01'))).toMatchObject([
    {
      kind: 'offline',
      title: 'Ada is offline',
      body: 'Last seen at 10:00.',
      employeeId: ada.id,
      date: MONDAY,
    },
  ]);
  expect(await titles(manager)).toEqual(['Ada is offline']);

  const second = await openServer(server.settings);
  expect(await collect(callerOf(second, owner.token))).toEqual([]);
  await second.close();
  await report(ada, at('11:00'));
  expect(await collect(owner, at('12:00'))).toEqual([]);
  await start(ada, at('09:00', TUESDAY));
  expect(await titles(owner, at('10:00', TUESDAY))).toEqual(['Ada is offline']);
});

test('phones that collect at once share one alert', async () => {
  const [owner, ada] = await office(['Ada']);
  await start(ada, at('09:00'));
  const answers = await Promise.all([1, 2, 3, 4, 5].map(() => titles(owner, at('10:00'))));
  expect(answers.flat()).toEqual(['Ada is offline']);
});

test("a night shift's alerts do not come again at midnight", async () => {
  const [owner, ada] = await office(['Ada', 'Ben']);
  await owner.patch('/company', { dayStart: '22:00', dayEnd: '06:00' });
  await start(ada, at('22:00'));
  expect(await titles(owner, at('23:00'))).toEqual(['Ada is offline', '1 person has not started']);
  expect(await titles(owner, at('01:00', TUESDAY))).toEqual([]);
  expect(await titles(owner, at('23:00', TUESDAY))).toEqual(['2 people have not started']);
});

test('not started is one digest a day, without those who are new or have no phone', async () => {
  const [owner] = await office([]);
  await owner.post('/employees', { name: 'Unpaired', phone: '+442079460018', code: 'U' });
  setNow(at('08:00'));
  await owner.hire({ name: 'Ada' });
  await owner.hire({ name: 'Ben' });
  expect(await collect(owner, at('10:00'))).toEqual([]);
  expect(await collect(owner, at('09:30', TUESDAY))).toEqual([]);
  expect(await collect(owner, at('09:31', TUESDAY))).toMatchObject([
    { kind: 'not_started', title: '2 people have not started', body: 'Ada, Ben', employeeId: null },
  ]);
  expect(await collect(owner, at('15:00', TUESDAY))).toEqual([]);
});

test("follow-ups are one digest on each of the company's dates", async () => {
  const [owner] = await office([], 'Asia/Kolkata');
  for (const name of 'ABCDE') await owner.post('/customers', { name, followUpDate: MONDAY });
  expect(await collect(owner)).toEqual([]);
  expect(await collect(owner, at('04:00'))).toMatchObject([
    { kind: 'follow_up', title: '5 follow-ups are due', body: 'A, B, C and 2 more', customerId: null },
  ]);
  expect(await collect(owner, at('18:29'))).toEqual([]);
  expect(await collect(owner, at('18:30'))).toHaveLength(1);
});

test('a flagged open note alerts once, and never again after its record is swept', async () => {
  const [owner, ada] = await office(['Ada']);
  await owner.patch('/account', { alerts: { notStarted: false } });
  const { id: customerId } = await owner.post('/customers', { name: 'Shop' });
  await note(ada, customerId, false);
  await owner.patch(`/notes/${(await note(ada, customerId)).id}`, { status: 'reviewed' });
  const { id: noteId } = await note(ada, customerId);
  expect(await collect(await server.newCompany())).toEqual([]);
  expect(await collect(owner)).toMatchObject([
    { kind: 'flagged_note', title: 'Ada flagged a note on Shop', body: 'Wants a refund', customerId, noteId },
  ]);
  for (let days = 1; days <= 10; days += 1) {
    await sweep(server.app.db, Date.now() + DAY);
    expect(await collect(owner, Date.now() + DAY)).toEqual([]);
  }
});

test('many events of a kind make one alert, which stands for them all', async () => {
  const [owner, ...staff] = await office([...'ABCDEF']);
  const { id: customerId } = await owner.post('/customers', { name: 'Shop' });
  const notes = [];
  for (const employee of staff) {
    await start(employee, at('09:00'));
    notes.push(await note(employee, customerId));
  }
  expect(await collect(owner, at('10:00'))).toMatchObject([
    { title: '6 people are offline', body: 'A, B, C and 3 more', employeeId: null },
    { title: '6 flagged notes are waiting in Reviews', noteId: notes.at(-1).id },
  ]);
  expect(await collect(owner)).toEqual([]);
});

test('each switch turns on its own kind', async () => {
  const [owner, ada] = await office(['Ada', 'Ben']);
  await note(ada, (await owner.post('/customers', { name: 'Shop', followUpDate: MONDAY })).id);
  await start(ada, at('09:00'));
  const kinds = {
    offline: 'offline',
    notStarted: 'not_started',
    followUpsDue: 'follow_up',
    flaggedNotes: 'flagged_note',
  };
  for (const name in kinds) await owner.patch('/account', { alerts: { [name]: false } });
  expect(await collect(owner, at('10:00'))).toEqual([]);
  for (const [name, kind] of Object.entries(kinds)) {
    await owner.patch('/account', { alerts: { [name]: true } });
    expect(await collect(owner)).toMatchObject([{ kind }]);
  }
});

// The company's clocks are nine hours ahead, so 13:00 here is its 22:00.
test.each([
  ['22:00', '23:30', '14:30'],
  ['22:00', '02:00', '17:00'],
])(
  'quiet hours from %s to %s hold an alert, and drop one that is no longer true',
  async (quietStart, quietEnd, end) => {
    const [owner, ada, ben] = await office(['Ada', 'Ben'], 'Asia/Tokyo');
    await owner.patch('/account', { alerts: { quietStart, quietEnd } });
    for (const employee of [ada, ben]) await start(employee, at('13:00') - HOUR);
    expect(await collect(owner, at('13:00'))).toEqual([]);
    await report(ben, at(end) - 1);
    expect(await collect(owner)).toEqual([]);
    expect(await titles(owner, at(end))).toEqual(['Ada is offline']);
  },
);
