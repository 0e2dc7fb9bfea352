import { useEffect, useState } from 'react';
import { createStore } from './store';

/** How far the server's clock is ahead of this device's. */
const offset = createStore(0);

export const toServerTime = (deviceTime: number) => deviceTime + offset.get();

/** Epoch milliseconds by the server's clock, so that a wrong clock here changes no "last seen". */
export const serverNow = () => toServerTime(Date.now());

export function syncClock(serverTime: string) {
  const next = Date.parse(serverTime) - Date.now();
  if (Number.isFinite(next)) offset.set(next);
}

/** Calls the listener at each interval, and whenever the server tells the time. */
export function followClock(intervalMs: number, listener: () => void): () => void {
  const timer = setInterval(listener, intervalMs);
  const unsubscribe = offset.subscribe(listener);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}

export function useNow(intervalMs: number): number {
  const [now, setNow] = useState(serverNow);
  useEffect(() => followClock(intervalMs, () => setNow(serverNow())), [intervalMs]);
  return now;
}
