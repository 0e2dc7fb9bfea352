import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { keepSendingEdits } from './edits/sender';
import { queryClient } from './query-client';
import { watchConnection } from './reachability';
import { restoreServerAddress } from './server-address';
import { restoreSession, watchSession } from './session';
import { useSessionStatus } from './use-session';

/** Shows its children once the stored session, cache and edits are back in memory. */
export function ApiProvider({ children }: { children: ReactNode }) {
  const status = useSessionStatus();

  useEffect(watchConnection, []);
  useEffect(watchSession, []);
  useEffect(() => void restoreServerAddress().finally(restoreSession), []);
  useEffect(() => (status === 'signedIn' ? keepSendingEdits() : undefined), [status]);

  if (status === 'loading') return null;
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
