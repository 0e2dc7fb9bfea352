import { collectedAlertsSchema, type Alert } from '@field-team-tracker/core/contract';
import { SECOND } from '@field-team-tracker/core/time';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { http } from '@/api';
import { currentSession } from '@/api/session-state';
import { notifications } from './notifications';
import type { AlertHandler, PushChannel } from './types';

const COLLECT_EVERY_MS = 30 * SECOND;

const handlers = new Set<AlertHandler>();
let stopCollecting: (() => void) | undefined;
let pushToken: string | undefined;
/** The session that the server has `pushToken` for. It drops the token when that session ends. */
let registeredSession: string | undefined;
/** Asked for again under the same id, the alerts of a lost answer are given again. */
const unanswered: string[] = [];

/** Delivers an alert as if it had come from the server. */
export const emitAlert = (alert: Alert) => handlers.forEach((handler) => handler(alert));

/** Asks the server for new alerts. It gives each one once, so none is asked for while nobody listens. */
export async function collectAlerts() {
  const session = currentSession()?.token;
  const isListening = () => handlers.size > 0 && session === currentSession()?.token;
  if (!session || !isListening() || !onlineManager.isOnline()) return;
  const collectionId = unanswered.pop() ?? randomUUID();
  try {
    if (registeredSession !== session) {
      await http.put('/account/push-token', { pushToken: await localChannel.getToken() });
      registeredSession = session;
    }
    const { data } = await http.post('/alerts/collect', {}, { params: { collectionId } });
    if (isListening()) collectedAlertsSchema.parse(data).items.forEach(emitAlert);
    else unanswered.push(collectionId);
  } catch {
    // The offline banner reports a lost server, and the next round tries again.
    unanswered.push(collectionId);
  }
}

// Not at launch, when the team's state is being put on screen anyway.
function keepCollecting() {
  const timer = setInterval(collectAlerts, COLLECT_EVERY_MS);
  const stopFocus = focusManager.subscribe((focused) => focused && void collectAlerts());
  return () => {
    clearInterval(timer);
    stopFocus();
  };
}

/** Uses no push service: the app collects its own alerts for as long as it runs. */
export const localChannel: PushChannel = {
  requestPermission: () => notifications.requestPermission(),

  // Never stored, so nothing can follow a device by it.
  getToken: async () => (pushToken ??= `local-${randomUUID()}`),

  onMessage(handler) {
    if (handlers.size === 0) stopCollecting = keepCollecting();
    handlers.add(handler);
    return () => {
      handlers.delete(handler);
      if (handlers.size === 0) stopCollecting?.();
    };
  },
};
