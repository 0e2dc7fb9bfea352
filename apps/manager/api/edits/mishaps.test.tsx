import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { http, refreshAreas, retryEdit, saveEdit } from '@/api';
import { act, network, screen, waitFor } from '@/test';
import { add, answerWith, change, namesOnServer, openRoll, save, untilSent } from '@/test/roll';
import { queueState } from './queue-state';

const refused = () => queueState.get().all.filter(({ refusal }) => refusal);

test.each([
  [200, '<p>Wi-Fi</p>', 'text/html'],
  [200, 'OK', 'text/plain'],
  [401, '<p>Sign in to the proxy</p>', 'text/html'],
  [404, '404 page not found', 'text/plain'],
  [502, '<p>Bad gateway</p>', 'text/html'],
  [511, '<p>Wi-Fi</p>', 'text/html'],
])('a %i of “%s” in the server’s place counts as offline, and loses nothing', async (status, text, type) => {
  const { office } = await openRoll();
  network.intercept((request) => answerWith(status, request, text, type));
  expect(await save(add('Ben', 'B1'))).toMatchObject({ queued: true });
  act(() => onlineManager.setOnline(true));
  void refreshAreas('employees');
  expect(await screen.findByText(/^Offline/)).toBeVisible();
  expect(screen.getByText('Roll: Asha, Ben')).toBeVisible();

  network.intercept(null);
  await network.goOnline();
  await untilSent();
  expect(await namesOnServer(office)).toEqual(['Asha', 'Ben']);
});

test('an edit that a proxy keeps turning away blocks no other', async () => {
  const { office, asha } = await openRoll();
  network.intercept((request, pass) =>
    request.method === 'patch' ? answerWith(403, request, 'No') : pass(),
  );
  await save(change(asha, { name: 'Asha Rao' }));
  await save(add('Ben', 'B1'));
  await waitFor(async () => {
    await http.get('/health');
    expect(await namesOnServer(office)).toEqual(['Asha', 'Ben']);
  });
  expect(refused()).toHaveLength(1);
});

test('a new record that was put right while it waited is saved', async () => {
  const { office } = await openRoll();
  await network.goOffline();
  const ben = await save(add('Ben', 'A1'));
  await save(change({ ...ben, name: 'Ben' }, { code: 'B1' }));
  await network.goOnline();
  await untilSent();
  expect((await office.call('GET', '/employees')).items.map(({ code }) => code)).toEqual(['A1', 'B1']);
});

test('trying a refused new record again brings its later changes along', async () => {
  const { office, asha } = await openRoll();
  await network.goOffline();
  const ben = await save(add('Ben', 'A1'));
  await save(change({ ...ben, name: 'Ben' }, { name: 'Benedict' }));
  await network.goOnline();
  await waitFor(() => expect(refused()).toHaveLength(2));

  await save(change(asha, { code: 'A2' }));
  await act(() => retryEdit(refused()[0]));
  await untilSent();
  expect(await namesOnServer(office)).toEqual(['Asha', 'Benedict']);
});

test('an edit that the device cannot store is refused aloud', async () => {
  await openRoll();
  await network.goOffline();
  const setItem = AsyncStorage.setItem.getMockImplementation();
  AsyncStorage.setItem.mockRejectedValue(new Error('Full'));
  const saving = saveEdit(add('Ben', 'B1')).finally(() => AsyncStorage.setItem.mockImplementation(setItem));
  await act(() => expect(saving).rejects.toThrow(/storage is full/));
  expect(screen.getByText('Roll: Asha')).toBeVisible();
});
