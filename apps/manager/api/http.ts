import { onlineManager } from '@tanstack/react-query';
import { create, isAxiosError, isCancel, type AxiosResponse } from 'axios';
import { syncClock } from './clock';
import { ForeignAnswer, toApiError } from './errors';
import { serverAddress, TIMEOUT_MS } from './server-address';
import { currentSession, sessionState } from './session-state';

export const http = create({ timeout: TIMEOUT_MS });

const bearer = () => {
  const session = currentSession();
  return session ? `Bearer ${session.token}` : undefined;
};

/** Text is what axios leaves of JSON that it could not read. */
const isFromServer = ({ status, headers, data }: AxiosResponse) =>
  status === 204 ||
  (/^(application\/json|text\/csv)/.test(String(headers['content-type'])) && typeof data === 'object');

http.interceptors.request.use(
  (request) => {
    request.baseURL = serverAddress.get() ?? undefined;
    request.headers.Authorization ??= bearer();
    return request;
  },
  null,
  // The call carries the token of whoever is signed in at the moment it is made.
  { synchronous: true },
);

http.interceptors.response.use(
  (response) => {
    // A hotel's Wi-Fi or a misrouted proxy answers 200 with a page; that must never pass for "saved".
    if (!isFromServer(response)) {
      onlineManager.setOnline(false);
      throw new ForeignAnswer();
    }
    onlineManager.setOnline(true);
    if (typeof response.data?.now === 'string') syncClock(response.data.now);
    return response;
  },
  (failure: unknown) => {
    if (isCancel(failure) || !isAxiosError(failure)) throw failure;
    const error = toApiError(failure);
    onlineManager.setOnline(!error.unreachable);
    // A late answer to an earlier session's call must not end this one.
    if (error.status === 401 && bearer() && failure.config?.headers.Authorization === bearer()) {
      sessionState.set({ ...sessionState.get(), status: 'expired' });
    }
    throw error;
  },
);
