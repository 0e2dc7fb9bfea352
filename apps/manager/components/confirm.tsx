import { Platform } from 'react-native';
import { createStore, useStore } from '@/api/store';
import { ConfirmDialog, type Question } from './confirm-dialog';

interface OpenQuestion {
  question: Question;
  answer: (confirmed: boolean) => void;
}

const open = createStore<OpenQuestion | null>(null);

/** Asks a yes-or-no question. It stands in for `Alert.alert`, which does nothing in a browser. */
export function confirm(question: Question): Promise<boolean> {
  open.get()?.answer(false);
  return new Promise((resolve) => {
    const answer = (confirmed: boolean) => {
      open.set(null);
      resolve(confirmed);
    };
    open.set({ question, answer });
  });
}

const IOS_FADE_MS = 500;

/** Await this between an answer and a sheet: iOS never shows a modal that opens while another closes. */
export async function dialogGone() {
  if (Platform.OS === 'ios') await new Promise((resolve) => setTimeout(resolve, IOS_FADE_MS));
}

export function ConfirmHost() {
  const current = useStore(open);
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
