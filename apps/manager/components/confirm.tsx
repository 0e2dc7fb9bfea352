import { useSyncExternalStore } from 'react';
import { Platform } from 'react-native';
import { ConfirmDialog, type Question } from './confirm-dialog';

interface OpenQuestion {
  question: Question;
  answer: (confirmed: boolean) => void;
}

let open: OpenQuestion | null = null;
const listeners = new Set<() => void>();

function setOpen(next: OpenQuestion | null) {
  open = next;
  listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** Asks a yes-or-no question. It stands in for `Alert.alert`, which does nothing in a browser. */
export function confirm(question: Question): Promise<boolean> {
  open?.answer(false);
  return new Promise((resolve) => {
    const answer = (confirmed: boolean) => {
      setOpen(null);
      resolve(confirmed);
    };
    setOpen({ question, answer });
  });
}

const IOS_FADE_MS = 500;

/** Await this between an answer and a sheet: iOS never shows a modal that opens while another closes. */
export async function dialogGone() {
  if (Platform.OS === 'ios') await new Promise((resolve) => setTimeout(resolve, IOS_FADE_MS));
}

export function ConfirmHost() {
  const current = useSyncExternalStore(subscribe, () => open);
  if (!current) return null;
  return (
    <ConfirmDialog
      visible
      {...current.question}
      onConfirm={() => current.answer(true)}
      onCancel={() => current.answer(false)}
    />
  );
}
