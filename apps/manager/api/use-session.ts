import type { Company, Member, Session } from '@field-team-tracker/core/contract';
import { localDate, MINUTE, SECOND } from '@field-team-tracker/core/time';
import { useQuery } from '@tanstack/react-query';
import { useMemo, useSyncExternalStore } from 'react';
import { followClock, serverNow } from './clock';
import { usePendingEdits } from './edits/queue-state';
import { sessionAfter } from './edits/records';
import { http } from './http';
import { SESSION_QUERY_KEY } from './reads';
import { sessionState } from './session-state';
import { updateSession } from './session-storage';
import { useStore } from './store';

export const useSessionStatus = () => useStore(sessionState).status;

function useLatestSession(): Session | null {
  const { latest } = useStore(sessionState);
  const edits = usePendingEdits();
  return useMemo(() => latest && sessionAfter(latest, edits), [latest, edits]);
}

/** Null when nobody is signed in. */
export function useSession(): Session | null {
  const session = useLatestSession();
  return useSessionStatus() === 'signedIn' ? session : null;
}

function useRequiredSession(): Session {
  const session = useLatestSession();
  if (!session) throw new Error('Only screens under app/(app) have a member and a company.');
  return session;
}

export const useMember = (): Member => useRequiredSession().member;
export const useCompany = (): Company => useRequiredSession().company;

const everyHalfMinute = (listener: () => void) => followClock(30 * SECOND, listener);

/** YYYY-MM-DD in the company's zone, by the server's clock. */
export function useToday(): string {
  const { timeZone } = useCompany();
  return useSyncExternalStore(everyHalfMinute, () => localDate(serverNow(), timeZone));
}

/** Picks up what was changed elsewhere, such as the member's role or the company's hours. */
export function useSessionRefresh() {
  useQuery({
    queryKey: SESSION_QUERY_KEY,
    enabled: useSessionStatus() === 'signedIn',
    refetchInterval: 5 * MINUTE,
    notifyOnChangeProps: [],
    async queryFn({ signal }) {
      const [member, company] = await Promise.all([
        http.get<Member>('/account', { signal }),
        http.get<Company>('/company', { signal }),
      ]);
      await updateSession((session) => ({ ...session, member: member.data, company: company.data }));
      return null;
    },
  });
}
