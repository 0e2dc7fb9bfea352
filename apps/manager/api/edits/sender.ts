import { SECOND } from '@field-team-tracker/core/time';
import { onlineManager } from '@tanstack/react-query';
import { otherTabs } from '@/platform/other-tabs';
import { ApiError, ForeignAnswer } from '../errors';
import { http } from '../http';
import { refreshAreas, type Area } from '../query-client';
import { currentSession } from '../session-state';
import { updateSession } from '../session-storage';
import { changesNewRecord, EDIT_ROUTES, recordIdOf, type Edit } from './edit';
import { EDITS_ROOT, removeEdit, writeEdit, type QueuedEdit } from './edit-storage';
import { applyToCache } from './overlay';
import { queueState, reloadQueue } from './queue-state';
import { sessionAfter } from './records';

const RETRY_EVERY_MS = 10 * SECOND;
/**
 * An edit that the server keeps failing on, or that a proxy keeps turning away while other calls get
 * through, is set aside as refused, or it would hold up the rest for ever.
 */
const MAX_SERVER_FAULTS = 5;
const serverFaults = new Map<string, number>();

function shouldWait(key: string, error: ApiError): boolean {
  const isFault = error.status === 500 || error instanceof ForeignAnswer;
  if (!isFault) return error.temporary || error.status === 401;
  const faults = (serverFaults.get(key) ?? 0) + 1;
  serverFaults.set(key, faults);
  return faults < MAX_SERVER_FAULTS;
}

function request(edit: Edit, data: object) {
  const { method, path } = EDIT_ROUTES[edit.kind];
  return http.request({ method, url: path.replace(':id', encodeURIComponent(recordIdOf(edit))), data });
}

/** A refused new record gets a second try with the changes since made to it, which may have put it right. */
async function deliver(edit: Edit) {
  try {
    await request(edit, edit.body);
  } catch (error) {
    const changes = queueState.get().pending.filter((later) => changesNewRecord(later, edit));
    if (!(error instanceof ApiError) || error.status !== 422 || changes.length === 0) throw error;
    await request(edit, Object.assign({}, edit.body, ...changes.map(({ body }) => body)));
  }
}

async function send(queued: QueuedEdit): Promise<'sent' | 'refused' | 'wait'> {
  const { key, edit } = queued;
  const token = currentSession()?.token;
  const stillSignedIn = () => token === currentSession()?.token;
  try {
    await deliver(edit);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    if (shouldWait(key, error) || !stillSignedIn()) return 'wait';
    const { status, message, fields } = error;
    await writeEdit({ ...queued, refusal: { status, message, fields } });
    return 'refused';
  }
  await removeEdit(key);
  if (!stillSignedIn()) return 'wait';
  await applyToCache(edit);
  await updateSession((session) => sessionAfter(session, [edit]));
  return 'sent';
}

async function sendInOrder() {
  const changed: Area[] = [];
  try {
    for (;;) {
      const next = (await reloadQueue()).find(({ refusal }) => !refusal);
      if (!next || !onlineManager.isOnline()) return;
      const outcome = await send(next);
      if (outcome === 'wait') return;
      if (outcome === 'sent') changed.push(...EDIT_ROUTES[next.edit.kind].areas);
    }
  } finally {
    void refreshAreas(...changed);
  }
}

let lastRun = Promise.resolve();

/** Sends what waits, one edit at a time, and resolves when no more can be sent for now. */
export function sendWaitingEdits(): Promise<void> {
  // If storage fails the edits are still in it, and the next run tries again.
  lastRun = lastRun.then(() => otherTabs.exclude(EDITS_ROOT, sendInOrder)).catch(console.error);
  return lastRun;
}

export function keepSendingEdits(): () => void {
  const sendIfAny = () => {
    if (onlineManager.isOnline() && queueState.get().pending.length > 0) void sendWaitingEdits();
  };
  sendIfAny();
  const timer = setInterval(sendIfAny, RETRY_EVERY_MS);
  const stopOnline = onlineManager.subscribe(sendIfAny);
  const stopTabs = otherTabs.onStorageChange(async (key) => {
    if (!key?.startsWith(EDITS_ROOT)) return;
    const known = queueState.get().all.find((queued) => queued.key === key);
    await reloadQueue();
    if (known) void refreshAreas(...EDIT_ROUTES[known.edit.kind].areas);
  });
  return () => {
    clearInterval(timer);
    stopOnline();
    stopTabs();
  };
}
