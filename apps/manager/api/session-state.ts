import type { Session } from '@field-team-tracker/core/contract';
import { createStore } from './store';

interface SessionState {
  status: 'loading' | 'signedOut' | 'expired' | 'signedIn';
  /** Kept after signing out, for the screens that are still on their way out. */
  latest: Session | null;
}

export const sessionState = createStore<SessionState>({ status: 'loading', latest: null });

export function currentSession(): Session | null {
  const { status, latest } = sessionState.get();
  return status === 'signedIn' ? latest : null;
}
