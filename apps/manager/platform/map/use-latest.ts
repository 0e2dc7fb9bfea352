import { useLayoutEffect, useRef } from 'react';

/** Lets a listener that is attached once call the newest handlers. */
export function useLatest<Value>(value: Value) {
  const latest = useRef(value);
  useLayoutEffect(() => {
    latest.current = value;
  });
  return latest;
}
