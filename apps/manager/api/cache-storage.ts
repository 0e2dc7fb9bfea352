import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Query } from '@tanstack/react-query';
import { decodeEntry, encodeEntry } from './cache-entry';
import { meansGone } from './errors';
import { queryClient } from './query-client';
import { keysUnder, readUnder, removeKeys } from './storage';

const ROOT = 'cache.';
/** Raise the version when an answer's shape changes: older entries are then dropped. */
const prefixOf = (uid: string) => `${ROOT}v1/${uid}/`;

// In characters. Android holds 6 MB and a browser 5 MB, and waiting edits must always find room.
const MAX_TOTAL = 2_000_000;
const MAX_ENTRIES = 200;
const WRITE_DELAY_MS = 100;

/** Searches and single days make way for what the tabs open with, and all of those for Team. */
function rankOf([area, path, params]: readonly unknown[]) {
  if (area === 'team') return 2;
  return Number(/^\/\w+$/.test(String(path)) && Object.keys(params ?? {}).every((name) => name === 'limit'));
}

const stored = new Map<string, { size: number; updatedAt: number; rank: number }>();
let stopStoring = () => {};

async function makeRoom() {
  let total = 0;
  const surplus = [...stored]
    .sort(([, a], [, b]) => b.rank - a.rank || b.updatedAt - a.updatedAt)
    .filter(([, { size }], index) => {
      const fits = total + size <= MAX_TOTAL && index < MAX_ENTRIES;
      if (fits) total += size;
      return !fits;
    })
    .map(([key]) => key);
  surplus.forEach((key) => stored.delete(key));
  await removeKeys(surplus);
}

async function store(key: string, { queryKey, state }: Query) {
  const text =
    !meansGone(state.error) && encodeEntry({ queryKey, data: state.data, updatedAt: state.dataUpdatedAt });
  if (!text) {
    stored.delete(key);
    return AsyncStorage.removeItem(key);
  }
  stored.set(key, { size: text.length, updatedAt: state.dataUpdatedAt, rank: rankOf(queryKey) });
  await makeRoom();
  if (stored.has(key)) await AsyncStorage.setItem(key, text);
}

/** Fills the query cache with what this member saw last, and from then on stores each answer. */
export async function openCache(uid: string) {
  closeCache();
  const prefix = prefixOf(uid);
  await removeKeys((await keysUnder(ROOT)).filter((key) => !key.startsWith(prefix)));
  for (const [key, text] of await readUnder(prefix)) {
    const entry = decodeEntry(text);
    if (!entry || !text) continue;
    const { queryKey, data, updatedAt } = entry;
    queryClient.setQueryData(queryKey, data, { updatedAt });
    stored.set(key, { size: text.length, updatedAt, rank: rankOf(queryKey) });
  }
  // However recent, a stored answer may predate a change made just before the app closed.
  void queryClient.invalidateQueries({ refetchType: 'none' });

  const timers = new Map<string, ReturnType<typeof setTimeout>>();
  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated') return;
    const { action } = event;
    if (action.type !== 'success' && !(action.type === 'error' && meansGone(action.error))) return;
    const key = prefix + event.query.queryHash;
    clearTimeout(timers.get(key));
    // A full disk costs only the offline copy, so the failure is not shown.
    timers.set(
      key,
      setTimeout(() => store(key, event.query).catch(() => undefined), WRITE_DELAY_MS),
    );
  });
  stopStoring = () => {
    unsubscribe();
    timers.forEach(clearTimeout);
  };
}

export function closeCache() {
  stopStoring();
  stored.clear();
  queryClient.clear();
}

export const wipeStoredCache = async () => removeKeys(await keysUnder(ROOT));
