import { useRef } from 'react';
import type { ScrollView, View } from 'react-native';

/**
 * Keeps one note in view while the page above it is still loading, and then leaves the scroll to the user.
 * `follow` goes to the `onLayout` of `content`.
 */
export function useScrollToNote(loaded: boolean) {
  const page = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const note = useRef<View>(null);
  const arrived = useRef(false);

  function follow() {
    if (arrived.current || !note.current || !content.current) return;
    arrived.current = loaded;
    note.current.measureLayout(content.current, (_x, y) => page.current?.scrollTo({ y, animated: false }));
  }
  return { page, content, note, follow };
}
