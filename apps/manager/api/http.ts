import { onlineManager } from '@tanstack/react-query';
import { create, isAxiosError, isCancel } from 'axios';
import { t } from '@/i18n';
import { syncClock } from './clock';
import { ApiError, toApiError } from './errors';
import { serverAddress, TIMEOUT_MS } from './server-address';
import { currentSession, sessionState } from './session-state';

export const http = create({ timeout: TIMEOUT_MS });

const bearer = () => {
  const session = currentSession();
  return session ? `Bearer ${session.token}` : undefined;
};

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
    if (String(response.headers['content-type']).startsWith('text/html')) {
      onlineManager.setOnline(false);
      throw new ApiError(t('connection.errors.needed'), null);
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
