import type { Session } from '@field-team-tracker/core/contract';
import { onlineManager } from '@tanstack/react-query';
import { confirm } from '@/components/confirm';
import { t } from '@/i18n';
import { otherTabs } from '@/platform/other-tabs';
import { wipeSharedFiles } from '@/platform/share-file';
import { closeCache, openCache, wipeStoredCache } from './cache-storage';
import { readEdits, wipeEdits } from './edits/edit-storage';
import { reloadQueue, showEdits } from './edits/queue-state';
import type { ApiError } from './errors';
import { http } from './http';
import { serverAddress } from './server-address';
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
  await writeSession(session);
  await enter(session);
}

async function wipeAllButEdits() {
  forgetInMemory();
  await wipeSession();
  await wipeStoredCache();
  wipeSharedFiles();
}

/** Signs out at once and wipes what is this member's. For after deleting the account or the company. */
export async function forgetSession() {
  const uid = sessionState.get().latest?.member.uid;
  leave();
  await Promise.all([uid && wipeEdits(uid), wipeAllButEdits()]);
}

/**
 * Ends the session on the server, now or when it is next reached. The token waits in memory only, since
 * signing out must leave none on the device; if the app closes first, the session expires unused.
 */
function revokeSession() {
  const headers = { Authorization: `Bearer ${currentSession()?.token}` };
  const address = serverAddress.get();
  const stop = onlineManager.subscribe((online) => online && attempt());
  function attempt() {
    if (address !== serverAddress.get()) return stop();
    http
      .post('/auth/logout', undefined, { headers })
      .then(stop, (error: ApiError) => error.unreachable || stop());
  }
  attempt();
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
  revokeSession();
  await forgetSession();
  return true;
}

export function watchSession(): () => void {
  // After a 401 the edits stay, unseen by whoever else signs in, until the same member does.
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
