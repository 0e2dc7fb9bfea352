// A small screen of employees' names, and edits to it, for the tests of the queue.
import { AxiosError } from 'axios';
import { saveEdit, useCompany, useEmployees } from '@/api';
import { keysUnder } from '@/api/storage';
import { Screen, Text } from '@/components';
import { act, network, newCompany, openApp, screen, waitFor } from '.';

function Roll() {
  const names = useEmployees().data?.map(({ name }) => name);
  return (
    <Screen title={useCompany().name}>
      <Text>{names && `Roll: ${names.join(', ')}`}</Text>
    </Screen>
  );
}
export const withRoll = { './(app)/roll.tsx': Roll };

export const add = (name, code) => ({ kind: 'addEmployee', body: { name, code, phone: '+442079460018' } });
export const change = ({ id, name }, body) => ({ kind: 'changeEmployee', id, subject: name, body });
export const save = (edit) => act(() => saveEdit(edit));
export const writes = () =>
  network.requests.filter(({ method, path }) => method !== 'GET' && !/^\/(alerts|account\/push)/.test(path));
export const namesOnServer = async (office) =>
  (await office.call('GET', '/employees')).items.map(({ name }) => name).sort();
export const untilSent = () => waitFor(async () => expect(await keysUnder('edits.')).toEqual([]));

/** The server's own refusal, or with `text` the answer of something in its place. */
export async function answerWith(status, config, text = undefined, type = 'text/html') {
  const response =
    text === undefined
      ? { status, config, data: { code: 'failed', message: 'It failed.' }, headers: {} }
      : { status, config, data: text, headers: { 'content-type': type } };
  if (status < 300) return response;
  throw new AxiosError('Failed', 'ERR_BAD_RESPONSE', config, null, response);
}

export async function openRoll() {
  const office = await newCompany();
  const asha = await office.addEmployee({ name: 'Asha', code: 'A1' });
  await openApp('/roll', office, withRoll);
  await screen.findByText('Roll: Asha');
  await waitFor(async () => expect((await keysUnder('cache.')).join()).toContain('/employees'));
  return { office, asha };
}
