import type { Session } from '@field-team-tracker/core/contract';
import { confirm } from '@/components/confirm';
import { t } from '@/i18n';
import { otherTabs } from '@/platform/other-tabs';
import { closeCache, openCache, wipeStoredCache } from './cache-storage';
import { readEdits, wipeEdits } from './edits/edit-storage';
import { reloadQueue, showEdits } from './edits/queue-state';
import { http } from './http';
import { currentSession, sessionState } from './session-state';
import { readSession, SESSION_KEY, wipeSession, writeSession } from './session-storage';

async function enter(session: Session) {
  // The app works without its offline copy.
  await openCache(session.member.uid).catch(() => undefined);
  showEdits(await readEdits(session.member.uid));
  sessionState.set({ status: 'signedIn', latest: session });
}

function leave() {
  sessionState.set({ ...sessionState.get(), status: 'signedOut' });
}

function forgetInMemory() {
  closeCache();
  showEdits([]);
}

/** Takes up whichever session is stored: at start, and when another tab signs in or out. */
export async function restoreSession() {
  const stored = await readSession().catch(() => null);
  if (stored && stored.token === currentSession()?.token) return;
  if (!stored || currentSession()) {
    leave();
    forgetInMemory();
  }
  if (stored) await enter(stored);
}

/** Takes the answer of a sign-in, a registration or a joining. The route guards do the rest. */
export async function signIn(session: Session) {
  await wipeEdits({ keepFor: session.member.uid });
  await writeSession(session);
  await enter(session);
}

async function wipeAllButEdits() {
  forgetInMemory();
  await wipeSession();
  await wipeStoredCache();
}

/** Signs out at once and wipes the device. For after deleting the account or the company. */
export async function forgetSession() {
  leave();
  await wipeAllButEdits();
  await wipeEdits();
}

/** Warns first if edits are unsent. Resolves to false if the member chooses to stay. */
export async function signOut(): Promise<boolean> {
  const count = (await reloadQueue()).length;
  const mayLeave =
    count === 0 ||
    (await confirm({
      title: t('connection.signOut.title', { count }),
      message: t('connection.signOut.message', { count }),
      confirmLabel: t('connection.signOut.confirm'),
      cancelLabel: t('connection.signOut.cancel'),
      destructive: true,
    }));
  if (!mayLeave) return false;
  // Offline this fails, and the session, whose token is wiped here, expires unused.
  http.post('/auth/logout').catch(() => undefined);
  await forgetSession();
  return true;
}

export function watchSession(): () => void {
  // After a 401 the edits stay, for when the same member signs in again.
  const stopExpiry = sessionState.subscribe(() => {
    if (sessionState.get().status === 'expired') void wipeAllButEdits();
  });
  const stopTabs = otherTabs.onStorageChange((key) => {
    if (key === SESSION_KEY || key === null) void restoreSession();
  });
  return () => {
    stopExpiry();
    stopTabs();
  };
}
