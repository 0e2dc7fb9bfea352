import { serverInfoSchema } from '@field-team-tracker/core/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { t } from '@/i18n';
import { ApiError } from './errors';
import { createStore, useStore } from './store';

const STORAGE_KEY = 'server-address.v1';
export const TIMEOUT_MS = 15_000;

/** A browser talks to the server that served it. */
export const canChooseServer = Platform.OS !== 'web';

/** Null on a phone until one is built in or entered. */
export const serverAddress = createStore<string | null>(null);
export const useServerAddress = () => useStore(serverAddress);

const isSafe = (address: string) => __DEV__ || address.startsWith('https://');
const refuse = (reason: 'malformed' | 'insecure' | 'unreachable' | 'notOurs') =>
  new ApiError(t(`connection.address.${reason}`), 422, { address: t(`connection.address.${reason}`) });

/** Takes an address as people type it, or the browser app's own link pasted whole. */
function tidyAddress(typed: string): string | null {
  const [, scheme = 'https', host] =
    /^(?:(https?):\/\/)?([\p{L}\d.:[\]-]+)(?:[/?#].*)?$/iu.exec(typed.trim()) ?? [];
  return host && !host.endsWith(':') ? `${scheme}://${host}`.toLowerCase() : null;
}

export async function restoreServerAddress() {
  if (!canChooseServer) return serverAddress.set(window.location.origin);
  const builtIn: unknown = Constants.expoConfig?.extra?.serverUrl;
  const address =
    (await AsyncStorage.getItem(STORAGE_KEY)) ?? (typeof builtIn === 'string' ? tidyAddress(builtIn) : null);
  serverAddress.set(address && isSafe(address) ? address : null);
}

/** Keeps the address only if this product answers there. */
export async function chooseServer(typed: string) {
  const address = tidyAddress(typed);
  if (!address) throw refuse('malformed');
  if (!isSafe(address)) throw refuse('insecure');
  const answer = await axios
    .get<unknown>(`${address}/server-info`, { timeout: TIMEOUT_MS, validateStatus: (status) => status < 500 })
    .catch(() => Promise.reject(refuse('unreachable')));
  if (!serverInfoSchema.safeParse(answer.data).success) throw refuse('notOurs');
  await AsyncStorage.setItem(STORAGE_KEY, address);
  serverAddress.set(address);
}
