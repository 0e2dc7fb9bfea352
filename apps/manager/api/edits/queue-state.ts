import { replaceEqualDeep } from '@tanstack/react-query';
import { useMemo, useSyncExternalStore } from 'react';
import { currentSession } from '../session-state';
import { createStore, useStore } from '../store';
import type { Edit } from './edit';
import { readEdits, type QueuedEdit } from './edit-storage';

interface QueueState {
  all: QueuedEdit[];
  /** Those not refused, which screens show as if they were saved. */
  pending: Edit[];
}

export const queueState = createStore<QueueState>({ all: [], pending: [] });

/** Keys of the edits whose form is still open, waiting for the server's answer. */
export const awaitedKeys = createStore<string[]>([]);

export function showEdits(all: QueuedEdit[]) {
  const pending = all.filter(({ refusal }) => !refusal).map(({ edit }) => edit);
  queueState.set(replaceEqualDeep(queueState.get(), { all, pending }));
}

/** Storage is the queue's truth, since another tab may have changed it. */
export async function reloadQueue(): Promise<QueuedEdit[]> {
  const uid = currentSession()?.member.uid;
  const all = uid ? await readEdits(uid) : [];
  if (uid !== currentSession()?.member.uid) return [];
  showEdits(all);
  return all;
}

export const usePendingEdits = () =>
  useSyncExternalStore(queueState.subscribe, () => queueState.get().pending);

/** Edits that have not reached the server, oldest first; those that it refused have a `refusal`. */
export function useWaitingEdits(): QueuedEdit[] {
  const { all } = useStore(queueState);
  const awaited = useStore(awaitedKeys);
  return useMemo(() => all.filter(({ key }) => !awaited.includes(key)), [all, awaited]);
}
