import { randomUUID } from 'expo-crypto';
import { t } from '@/i18n';
import { ApiError } from '../errors';
import { currentSession } from '../session-state';
import { changesNewRecord, EDIT_ROUTES, recordIdOf, type Edit } from './edit';
import { nextKey, readEdits, removeEdit, writeEdit, type QueuedEdit } from './edit-storage';
import { awaitedKeys, reloadQueue } from './queue-state';
import { sendWaitingEdits } from './sender';

export interface SavedEdit {
  /** The record that was added or changed. */
  id: string;
  /** Kept on this device, to be sent when the server can be reached. */
  queued: boolean;
}

/** The edit as it will be stored and sent: with no undefined field, and with an id if it adds a record. */
function complete(edit: Edit): Edit {
  const body: object = JSON.parse(JSON.stringify(edit.body));
  return {
    ...edit,
    body: EDIT_ROUTES[edit.kind].method === 'POST' ? { id: randomUUID(), ...body } : body,
  } as Edit;
}

/**
 * Stores the edit, then sends it behind any that wait. Throws an ApiError, and keeps nothing, if the
 * server refuses it now; resolves as `queued` if the server cannot be reached.
 */
export async function saveEdit(asked: Edit): Promise<SavedEdit> {
  const edit = complete(asked);
  const id = recordIdOf(edit);
  if (Object.keys(edit.body).length === 0) return { id, queued: false };
  const uid = currentSession()?.member.uid;
  if (!uid) throw new ApiError(t('connection.errors.signedOut'), 401);

  const key = await nextKey(uid);
  awaitedKeys.set([...awaitedKeys.get(), key]);
  try {
    await writeEdit({ key, edit, queuedAt: Date.now(), refusal: null }).catch(() => {
      throw new ApiError(t('connection.errors.storageFull'), null);
    });
    await reloadQueue();
    await sendWaitingEdits();
    const left = (await readEdits(uid)).find((queued) => queued.key === key);
    if (!left?.refusal) return { id, queued: Boolean(left) };
    await discardEdit(left);
    throw new ApiError(left.refusal.message, left.refusal.status, left.refusal.fields);
  } finally {
    awaitedKeys.set(awaitedKeys.get().filter((other) => other !== key));
  }
}

export async function discardEdit({ key }: QueuedEdit) {
  await removeEdit(key);
  await reloadQueue();
}

/** Sends a refused edit again, once its cause has been dealt with, and the changes that failed with it. */
export async function retryEdit(refused: QueuedEdit) {
  const changes = (await reloadQueue()).filter(({ edit }) => changesNewRecord(edit, refused.edit));
  for (const queued of [refused, ...changes]) await writeEdit({ ...queued, refusal: null });
  await sendWaitingEdits();
}
