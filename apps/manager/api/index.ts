/**
 * Everything that a screen needs from the server. Import from '@/api'.
 *
 * Reading (cached for offline use, with waiting edits already shown):
 *   const team = useRead(reads.live(), { pollMs: 15_000 });        <QueryView query={team}>
 *   const list = usePagedRead(reads.customers({ q }), { keepPrevious: true });
 *                                                                  <List data={list.data.items} paging={list}>
 * Saving an ordinary edit (queued when the server cannot be reached; caches look after themselves):
 *   const { submit, submitting, formError } = useSubmit(form, async (values) => {
 *     const body = changedFields(openedWith, values);
 *     showSaved(await saveEdit({ kind: 'changeCustomer', id, subject: values.name, body }));
 *     leave();
 *   });
 *   With no form: saveEdit({ kind: 'changeAccount', body: { theme } }).catch(showFailure);
 *
 * Anything else needs a connection:
 *   const removal = useOnlineAction(() => http.delete(`/customers/${id}`), { refreshes: ['customers'] });
 */
export { serverNow, useNow } from './clock';
export { passesFilter } from './customer-filter';
export { changedFields } from './edits/changed-fields';
export type { Edit } from './edits/edit';
export type { QueuedEdit } from './edits/edit-storage';
export { useWaitingEdits } from './edits/queue-state';
export { discardEdit, retryEdit, saveEdit, type SavedEdit } from './edits/save-edit';
export { ApiError, messageOf } from './errors';
export { http } from './http';
export { refreshAreas, type Area } from './query-client';
export { useIsOnline } from './reachability';
export { reads, type CustomerFilter, type NoteFilter } from './reads';
export { canChooseServer, chooseServer, useServerAddress } from './server-address';
export { forgetSession, signIn, signOut } from './session';
export { useOnlineAction } from './use-online-action';
export { useEmployees, usePagedRead, useRead, useServerInfo, type ReadResult } from './use-read';
export { useCompany, useMember, useSession, useSessionStatus, useToday } from './use-session';
export { showFailure, showSaved, useSubmit } from './use-submit';
