import { randomUUID } from 'node:crypto';
import { DAY, toIso } from '@field-team-tracker/core/time';
import { issueResetLink } from '../../src/features/account/reset';
import { PASSWORD } from '../support/company';
import { newEmail, newMember } from '../support/members';
import { MONDAY, TUESDAY, at, ping, place, track } from '../support/tracks';

const WEDNESDAY = '2026-06-03';
export const NOW = at('11:00', WEDNESDAY);

const drive = (from) => track(from, 60, 8, (index) => index * 300, { speedMps: 5, batteryPct: 80 });
const rest = (from) => track(from, 60, 8, (index) => 2100 + (index % 2) * 8);
const outing = (date) => [...drive(at('09:00', date)), ...rest(at('09:08', date))];

/** Fills every table and every stored JSON shape. Gives the calls that a later release must answer alike. */
export async function playStory(server) {
  const owner = await server.newCompany('Europe/London');
  await owner.patch('/company', { name: 'Café d’Or', holidays: ['2026-12-25'], dayStart: '08:30' });
  const manager = await newMember(server, owner);
  await manager.patch('/account', { theme: 'dark', alerts: { quietStart: '22:00', quietEnd: '06:00' } });
  await manager.put('/account/push-token', { pushToken: 'local' });
  const [driver, forgetful, leaver] = [
    await owner.hire({ name: "Zoë O'Neil 🚗" }),
    await owner.hire(),
    await owner.hire(),
  ];
  const pinned = { address: '1 High St; Leeds', phone: '+441134960000', placeId: 'p1', ...place(2100) };
  const shop = await owner.post('/customers', {
    name: 'Shop',
    assigneeId: driver.id,
    followUpDate: MONDAY,
    ...pinned,
  });
  const closed = await owner.post('/customers', { name: 'Closed shop' });
  const file = ['name,tag\nKiosk,active\nKiosk,lost\n,lead', { 'content-type': 'text/csv' }];
  await owner.post('/customers/import?importId=first', ...file);

  // A day with a break, visits, notes and corrections.
  const { workDay } = await driver.work(outing(MONDAY), at('09:00'), at('12:00'));
  await driver.work([...drive(at('13:00')), ping(at('13:09'), 2100, { mocked: true, accuracyM: null })]);
  const visit = await driver.visit(shop.id, at('09:08'), at('09:15'));
  await driver.visit(closed.id, at('13:01'), at('13:02'));
  await owner.delete(`/customers/${closed.id}`);
  const note = { customerId: shop.id, visitId: visit.id, text: 'Wants\na "discount"', flagged: true };
  const write = () => driver.device.put(`/companion/notes/${randomUUID()}`, note);
  await manager.patch(`/notes/${(await write()).id}`, { reply: 'Agreed', status: 'reviewed' });
  await write();
  const times = { startAt: toIso(at('08:30')), endAt: toIso(at('17:00')) };
  await manager.post(`/work-days/${workDay.id}/corrections`, { ...times, reason: 'Flat battery' });
  await driver.start(at('18:00'));
  await manager.post(`/work-days/${workDay.id}/corrections`, {
    endAt: toIso(at('19:00')),
    reason: 'Call-out',
  });
  await leaver.work(outing(MONDAY));
  await owner.delete(`/employees/${leaver.id}`);

  // A day that nobody ended, and open days with each kind of checkpoint.
  for (const date of [TUESDAY, WEDNESDAY]) {
    await forgetful.start(at('09:00', date));
    await forgetful.send(outing(date));
  }
  await forgetful.visit(shop.id, at('09:08', WEDNESDAY));
  await driver.start(at('10:45', WEDNESDAY));
  await driver.send([
    ...drive(at('10:45', WEDNESDAY)),
    ping(at('10:52:30', WEDNESDAY), 2100, { east: 9000 }),
  ]);
  for (const pings of [
    [ping(at('10:55', WEDNESDAY), 0)],
    [...rest(at('10:45', WEDNESDAY)), ping(at('10:53', WEDNESDAY), 2200, { speedMps: 2 })],
  ]) {
    const colleague = await owner.hire();
    await colleague.start(at('10:45', WEDNESDAY));
    await colleague.send(pings);
  }
  await manager.post('/alerts/collect');

  const invite = await owner.post('/members/invites');
  const pairing = await owner.post(`/employees/${driver.id}/pairing-code`);
  const reset = new URL(
    (await issueResetLink(server.app.db, owner.email, 'http://127.0.0.1', NOW + DAY)).url,
  );

  const get = (url) => ({ token: manager.token, method: 'GET', url });
  const post = ({ token }, url, body, headers) => ({ token, method: 'POST', url, body, headers });
  // These answers hold a new token.
  const redeem = (url, body) => ({ method: 'POST', url, body, statusOnly: true });
  const range = `from=${MONDAY}&to=${WEDNESDAY}`;
  const dayOf = ({ id }, date) => get(`/employees/${id}/days/${date}`);
  return [
    ...['/company', '/account', '/members', '/employees', '/customers', '/customers?q=LEEDS'].map(get),
    ...['/live', '/attention', '/visits', '/notes', `/work-days/${workDay.id}/pings?limit=3`].map(get),
    ...[`/reports/attendance?${range}`, `/reports/attendance.csv?${range}`].map(get),
    dayOf(driver, MONDAY),
    dayOf(forgetful, TUESDAY),
    post(manager, '/alerts/collect'),
    post(owner, '/customers/import?importId=first', ...file),
    post(driver.device, '/companion/pings', { pings: [ping(at('10:53', WEDNESDAY), 2400, { speedMps: 5 })] }),
    post(forgetful.device, '/companion/pings', { pings: rest(at('09:16', WEDNESDAY)) }),
    get('/live'),
    post(forgetful.device, '/companion/day/end', { at: toIso(NOW) }),
    redeem('/auth/login', { email: manager.email, password: PASSWORD }),
    redeem('/auth/join', { code: invite.code, name: 'New', email: newEmail(), password: PASSWORD }),
    redeem('/companion/pair', { code: pairing.code }),
    redeem('/auth/reset', { token: reset.searchParams.get('token'), newPassword: PASSWORD }),
  ];
}
