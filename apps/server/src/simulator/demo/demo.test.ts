import { statusSchema, verdictSchema } from '@field-team-tracker/core/contract';
import { HOUR, MINUTE, addDays, localDate, localTime } from '@field-team-tracker/core/time';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { readConfig } from '../../config';
import { startServer } from '../../server';
import { HISTORY_DAYS, createDemoCompany } from '.';
import { townInTheAfternoon } from './towns';

const ALL_STATUSES = new Set(statusSchema.options);
const setOf = (items, field) => new Set(items.map((item) => item[field]));

afterEach(() => void vi.useRealTimers());

async function openDemo(time) {
  vi.setSystemTime(time);
  const settings = {
    PORT: '0',
    DATA_DIR: ':memory:',
    LATE_DATA_DAYS: `${HISTORY_DAYS + 1}`,
    RATE_LIMIT_SCALE: '10',
  };
  const { app, url } = await startServer(readConfig(settings));
  onTestFinished(() => app.close());
  return createDemoCompany(url, Date.now());
}

test.each(['2027-01-06', '2027-07-06'])('it is early afternoon in the chosen town all through %s', (date) => {
  for (let now = Date.parse(date); now < Date.parse(date) + 24 * HOUR; now += 10 * MINUTE) {
    expect(localTime(now, townInTheAfternoon(now).zone)).toMatch(/^1[345]:/);
  }
});

test('the demo has something on every screen', async () => {
  const { office } = await openDemo('2027-01-06T15:40:00Z');
  const get = (path) => office.call('GET', path);
  const today = localDate(Date.now(), office.company.timeZone);

  const { items: team } = await office.live();
  expect(team).toHaveLength(12);
  expect(setOf(team, 'status')).toEqual(ALL_STATUSES);
  expect(team.filter(({ paired }) => !paired)).toHaveLength(1);
  expect(team.some(({ batteryPct }) => batteryPct !== null && batteryPct < 15)).toBe(true);

  const { items: days } = await get(
    `/reports/attendance?from=${addDays(today, -HISTORY_DAYS)}&to=${today}&limit=500`,
  );
  expect(days.length).toBeGreaterThan(100);
  for (const oddity of ['lateStart', 'notEnded', 'breakMinutes']) {
    expect(
      days.some((day) => day[oddity]),
      oddity,
    ).toBe(true);
  }

  expect(setOf((await get('/visits?limit=500')).items, 'verdict')).toEqual(new Set(verdictSchema.options));
  expect(setOf((await get('/notes?flagged=true')).items, 'status')).toEqual(new Set(['open', 'reviewed']));
  const attention = await get('/attention');
  for (const section of ['offline', 'notStarted', 'followUps'])
    expect(attention[section], section).not.toEqual([]);
});

test('opened on a Sunday, it shows all five statuses through the night and the next day', async () => {
  const { office, carryOn } = await openDemo('2027-01-10T05:05:00Z');
  for (let step = 0; step < 100; step++) {
    expect(setOf((await office.live()).items, 'status'), new Date().toISOString()).toEqual(ALL_STATUSES);
    vi.setSystemTime(Date.now() + 15 * MINUTE);
    await carryOn(Date.now());
  }
});
