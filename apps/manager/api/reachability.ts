import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { http } from './http';
import { serverAddress } from './server-address';

const PROBE_EVERY_MS = 3000;

// Left on, netinfo asks a Google address whether the internet is there.
NetInfo.configure({ reachabilityShouldRun: () => false });
// "Online" means that our server answers, which `http` reports; a browser's own events say less.
onlineManager.setEventListener(() => undefined);

/** False with no network, and also when the network is up and the server is not. */
export const useIsOnline = () =>
  useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());

/** Follows the network and the app's coming and going, and looks for the server while it is lost. */
export function watchConnection(): () => void {
  let probing = false;
  async function probe() {
    if (probing || onlineManager.isOnline() || !focusManager.isFocused() || !serverAddress.get()) return;
    probing = true;
    await http.get('/health', { timeout: PROBE_EVERY_MS * 2 }).catch(() => undefined);
    probing = false;
  }

  const timer = setInterval(probe, PROBE_EVERY_MS);
  const stopNetwork = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) onlineManager.setOnline(false);
    else void probe();
  });
  const appState = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state !== 'background');
    void probe();
  });
  return () => {
    clearInterval(timer);
    stopNetwork();
    appState.remove();
  };
}
