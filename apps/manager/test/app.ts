import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, cleanup, render, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { store } from 'expo-router/build/global-state/router-store';
import { getMockContext } from 'expo-router/testing-library';
import { join } from 'node:path';
import { createElement } from 'react';
import { closeCache } from '@/api/cache-storage';
import { showEdits } from '@/api/edits/queue-state';
import { sendWaitingEdits } from '@/api/edits/sender';
import { sessionState } from '@/api/session-state';
import { writeSession } from '@/api/session-storage';
import { tokenStore } from '@/platform/token-store';

export const serverUrl = process.env.TEST_SERVER_URL;

/** Ends the app as the system would: memory is lost and storage stays. */
export async function killApp() {
  cleanup();
  sessionState.set({ status: 'loading', latest: null });
  await sendWaitingEdits();
  closeCache();
  showEdits([]);
  onlineManager.setOnline(true);
}

/** Starts the whole app at a path, with whatever is stored. `overrides` adds or replaces route files. */
export async function startApp(path = '/', overrides = {}) {
  process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';
  // Not `renderRouter`: it turns on fake timers, under which no real call would finish.
  const context = getMockContext({ appDir: join(__dirname, '../app'), overrides });
  render(createElement(ExpoRoot, { context, location: path }));
  await waitFor(() => expect(sessionState.get().status).not.toBe('loading'));
  await act(async () => undefined);
}

/** Opens a path on a phone that knows the server, signed in as `as` (a company or a session) if given. */
export async function openApp(path = '/', as = null, overrides = {}) {
  await AsyncStorage.setItem('server-address.v1', serverUrl);
  if (as) {
    await tokenStore.read();
    await writeSession(as);
  }
  return startApp(path, overrides);
}

export const currentPath = () => store.getRouteInfo().pathname;
