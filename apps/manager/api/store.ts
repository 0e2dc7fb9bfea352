import { useSyncExternalStore } from 'react';

/** A value that code outside React sets and components follow. */
export function createStore<Value>(initial: Value) {
  let value = initial;
  const listeners = new Set<() => void>();
  return {
    get: () => value,
    set(next: Value) {
      value = next;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export const useStore = <Value>(store: ReturnType<typeof createStore<Value>>) =>
  useSyncExternalStore(store.subscribe, store.get);
