import AsyncStorage from '@react-native-async-storage/async-storage';
import { saveEdit } from '@/api';
import { act, killApp, network, newCompany, openApp, press, screen, startApp, waitFor } from '@/test';
import {
  add,
  answerWith,
  change,
  namesOnServer,
  openRoll,
  save,
  untilSent,
  withRoll,
  writes,
} from '@/test/roll';
import storedByFirstRelease from '@/test/stored-edits.v1.json';
import { queryClient } from '../query-client';
import { currentSession } from '../session-state';
import { keysUnder } from '../storage';
import { sendWaitingEdits } from './sender';

describe('with a connection', () => {
  test('an edit waits for the server, and a refusal is thrown with its field and not kept', async () => {
    const { office } = await openRoll();
    expect(await save(add('Ben', 'B1'))).toMatchObject({ queued: false });
    await act(() =>
      expect(saveEdit(add('Cai', 'A1'))).rejects.toMatchObject({
        status: 422,
        fields: { code: expect.any(String) },
      }),
    );
    expect(await screen.findByText('Roll: Asha, Ben')).toBeVisible();
    expect(await namesOnServer(office)).toEqual(['Asha', 'Ben']);
    expect(await keysUnder('edits.')).toEqual([]);
  });

  test('a saved setting is in the session at once, and after a restart with no connection', async () => {
    await openRoll();
    await save({ kind: 'changeCompany', body: { name: 'Renamed Ltd' } });
    expect(currentSession().company.name).toBe('Renamed Ltd');
    await network.goOffline();
    await killApp();
    await startApp('/roll', withRoll);
    expect(await screen.findByText('Renamed Ltd')).toBeVisible();
  });

  test('an edit that changes nothing is not sent', async () => {
    const { asha } = await openRoll();
    await save(change(asha, { name: undefined }));
    expect(writes()).toEqual([]);
  });

  test('a create whose answer is lost is sent again and makes one record', async () => {
    const { office } = await openRoll();
    network.intercept(async (request, pass) => {
      const response = await pass();
      if (request.method === 'post' && writes().length === 1) throw network.noAnswer(request);
      return response;
    });
    await save(add('Ben', 'B1'));
    await untilSent();
    expect(writes()).toHaveLength(2);
    expect(await namesOnServer(office)).toEqual(['Asha', 'Ben']);
  });
});

describe('without one', () => {
  test.each(['goOffline', 'loseServer'])(
    'edits show at once, outlive the app, and arrive in order (%s)',
    async (cut) => {
      const { office, asha } = await openRoll();
      await network[cut]();
      const ben = await save(add('Ben', 'B1'));
      await save(change({ ...ben, name: 'Ben' }, { name: 'Benedict' }));
      await save(change(asha, { name: 'Asha Rao' }));
      await save({ kind: 'changeCompany', body: { name: 'Renamed Ltd' } });
      expect(ben.queued).toBe(true);
      expect(screen.getByText('Roll: Asha Rao, Benedict')).toBeVisible();

      await killApp();
      await startApp('/roll', withRoll);
      expect(await screen.findByText('Roll: Asha Rao, Benedict')).toBeVisible();
      expect(screen.getByText('Renamed Ltd')).toBeVisible();
      expect(await screen.findByText(/^Offline — last updated \d\d:\d\d$/)).toBeVisible();
      expect(screen.getByText('4 edits waiting')).toBeVisible();

      await network.goOnline();
      await untilSent();
      expect(writes().map(({ body }) => body.name)).toEqual(['Ben', 'Benedict', 'Asha Rao', 'Renamed Ltd']);
      expect(await namesOnServer(office)).toEqual(['Asha Rao', 'Benedict']);
      await waitFor(() => expect(screen.queryByText(/Offline|waiting/)).not.toBeOnTheScreen());
    },
  );

  test('a reload does not hide an edit that still waits', async () => {
    const { office, asha } = await openRoll();
    network.intercept((request, pass) => (request.method === 'patch' ? answerWith(429, request) : pass()));
    await save(change(asha, { name: 'Asha Rao' }));
    await office.addEmployee({ name: 'Zed' });
    await act(() => queryClient.invalidateQueries());
    expect(await screen.findByText('Roll: Asha Rao, Zed')).toBeVisible();
  });

  test('a refused edit is kept with its reason, blocks no other, and can be discarded', async () => {
    const { office } = await openRoll();
    await network.goOffline();
    await save(add('Twin', 'A1'));
    await save(add('Ben', 'B1'));
    await network.goOnline();
    expect(await screen.findByText('Roll: Asha, Ben')).toBeVisible();
    await waitFor(async () => expect(await namesOnServer(office)).toEqual(['Asha', 'Ben']));

    await press('1 edit wasn’t saved');
    expect(await screen.findByText('Not saved')).toBeVisible();
    expect(screen.getByText(/already/i)).toBeVisible();
    await press('Discard the edit to Twin');
    await press('Discard edit');
    expect(await screen.findByText('Nothing is waiting')).toBeVisible();
  });

  test('an edit that the server keeps failing on is set aside, and can be sent again', async () => {
    const { office, asha } = await openRoll();
    network.intercept((request, pass) => (request.method === 'patch' ? answerWith(500, request) : pass()));
    expect(await save(change(asha, { name: 'Asha Rao' }))).toMatchObject({ queued: true });
    await save(add('Ben', 'B1'));
    for (let tries = 0; tries < 3; tries++) await act(sendWaitingEdits);
    expect(await namesOnServer(office)).toEqual(['Asha', 'Ben']);

    network.intercept(null);
    await press('1 edit wasn’t saved');
    await press('Try again');
    await untilSent();
    expect(await namesOnServer(office)).toEqual(['Asha Rao', 'Ben']);
  });
});

test('edits stored by the first release still open, and are sent as they were made', async () => {
  const office = await newCompany();
  await AsyncStorage.multiSet(
    Object.entries(storedByFirstRelease.storage).map(([key, value]) => [
      key.replace('MEMBER', office.member.uid),
      JSON.stringify(value),
    ]),
  );
  await network.goOffline();
  await openApp('/waiting-edits', office);
  expect(await screen.findAllByText('Waiting')).toHaveLength(8);
  expect(screen.getByText('Another employee has this code.')).toBeVisible();

  await network.goOnline();
  await waitFor(() => expect(writes()).toHaveLength(8));
  const bodies = Object.values(storedByFirstRelease.storage).map(({ edit }) => edit.body);
  expect(writes().map(({ body }) => body)).toEqual(bodies.slice(0, 8));
  expect(writes().map(({ method, path }) => `${method} ${path}`)).toEqual(storedByFirstRelease.calls);
});
