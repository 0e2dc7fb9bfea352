import { sessionSchema, type Session } from '@field-team-tracker/core/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { replaceEqualDeep } from '@tanstack/react-query';
import { z } from 'zod';
import { tokenStore } from '@/platform/token-store';
import { currentSession, sessionState } from './session-state';
import { parseJson } from './storage';

/** The member and the company, kept so that the app opens with no network. */
export const SESSION_KEY = 'session.v1';

// Checked loosely: this device may not know a time zone that the server accepted.
const storedSchema = z.object({
  member: sessionSchema.shape.member,
  company: sessionSchema.shape.company.extend({ timeZone: z.string() }),
});

const writeProfile = ({ member, company }: Session) =>
  AsyncStorage.setItem(SESSION_KEY, JSON.stringify({ member, company }));

export async function readSession(): Promise<Session | null> {
  const token = await tokenStore.read();
  const profile = parseJson(storedSchema, await AsyncStorage.getItem(SESSION_KEY));
  return token && profile ? { token, ...profile } : null;
}

export async function writeSession(session: Session) {
  await tokenStore.write(session.token);
  await writeProfile(session);
}

export async function wipeSession() {
  await tokenStore.clear();
  await AsyncStorage.removeItem(SESSION_KEY);
}

/** Records a change to the signed-in member or their company. */
export async function updateSession(change: (session: Session) => Session) {
  const before = currentSession();
  const after = before && replaceEqualDeep(before, change(before));
  if (!after || after === before) return;
  sessionState.set({ status: 'signedIn', latest: after });
  // The server has the change; a full disk costs only the offline copy.
  await writeProfile(after).catch(() => undefined);
}
