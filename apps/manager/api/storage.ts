import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';

/** Null for a missing or unreadable value. */
export function parseJson<Value>(schema: z.ZodType<Value>, text: string | null): Value | null {
  try {
    return schema.parse(JSON.parse(text ?? ''));
  } catch {
    return null;
  }
}

export const keysUnder = async (prefix: string) =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)).sort();

export async function readUnder(prefix: string) {
  const keys = await keysUnder(prefix);
  return keys.length > 0 ? AsyncStorage.multiGet(keys) : [];
}

export async function removeKeys(keys: string[]) {
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
