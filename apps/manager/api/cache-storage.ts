import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Query } from '@tanstack/react-query';
import { z } from 'zod';
import { isPaged } from './pages';
import { queryClient } from './query-client';
import { keysUnder, parseJson, readUnder, removeKeys } from './storage';

const ROOT = 'cache.';
/** Raise the version when an answer's shape changes: older entries are then dropped. */
const prefixOf = (uid: string) => `${ROOT}v1/${uid}/`;

// In characters. Android holds 2 MB an entry and 6 MB in all, and waiting edits must always find room.
const MAX_ENTRY = 600_000;
const MAX_TOTAL = 1_600_000;
const MAX_ENTRIES = 200;
const WRITE_DELAY_MS = 100;

const entrySchema = z.object({ queryKey: z.array(z.unknown()), data: z.unknown(), updatedAt: z.number() });

/** What the tabs open with. Searches and single days make way for these, never the reverse. */
const isMainScreen = ([, path, params]: readonly unknown[]) =>
  /^\/\w+$/.test(String(path)) && Object.keys(params ?? {}).every((name) => name === 'limit');

/** A list that is too long keeps its first pages; anything else that is too long is not stored. */
function serialise(queryKey: readonly unknown[], data: unknown, updatedAt: number): string | null {
  const text = JSON.stringify({ queryKey, data, updatedAt });
  if (text.length <= MAX_ENTRY) return text;
  if (!isPaged(data) || data.pages.length < 2) return null;
  const kept = Math.floor(data.pages.length / 2);
  const firstPages = { pages: data.pages.slice(0, kept), pageParams: data.pageParams.slice(0, kept) };
  return serialise(queryKey, firstPages, updatedAt);
}

const stored = new Map<string, { size: number; updatedAt: number; main: boolean }>();
let stopStoring = () => {};

async function makeRoom() {
  let total = 0;
  const surplus = [...stored]
    .sort(([, a], [, b]) => Number(b.main) - Number(a.main) || b.updatedAt - a.updatedAt)
    .filter(([, { size }], index) => (total += size) > MAX_TOTAL || index >= MAX_ENTRIES)
    .map(([key]) => key);
  surplus.forEach((key) => stored.delete(key));
  await removeKeys(surplus);
}

async function store(key: string, { queryKey, state }: Query) {
  const text = serialise(queryKey, state.data, state.dataUpdatedAt);
  if (!text) {
    stored.delete(key);
    return AsyncStorage.removeItem(key);
  }
  stored.set(key, { size: text.length, updatedAt: state.dataUpdatedAt, main: isMainScreen(queryKey) });
  await makeRoom();
  if (stored.has(key)) await AsyncStorage.setItem(key, text);
}

/** Fills the query cache with what this member saw last, and from then on stores each answer. */
export async function openCache(uid: string) {
  closeCache();
  const prefix = prefixOf(uid);
  await removeKeys((await keysUnder(ROOT)).filter((key) => !key.startsWith(prefix)));
  for (const [key, text] of await readUnder(prefix)) {
    const entry = parseJson(entrySchema, text);
    if (!entry || !text) continue;
    const { queryKey, data, updatedAt } = entry;
    queryClient.setQueryData(queryKey, data, { updatedAt });
    stored.set(key, { size: text.length, updatedAt, main: isMainScreen(queryKey) });
  }
  // However recent, a stored answer may predate a change made just before the app closed.
  void queryClient.invalidateQueries({ refetchType: 'none' });

  const timers = new Map<string, ReturnType<typeof setTimeout>>();
  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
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
