import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { keysUnder, parseJson, readUnder, removeKeys } from '../storage';
import { EDIT_ROUTES, type Edit } from './edit';

// Each edit has a key of its own, `edits.v1/MEMBER/POSITION/UUID`, so two tabs never overwrite each other.
export const EDITS_ROOT = 'edits.v1/';
const prefixOf = (uid: string) => `${EDITS_ROOT}${uid}/`;

const storedSchema = z.object({
  queuedAt: z.number(),
  // The body is the server's to judge: a later release must open it even if its own rules differ.
  edit: z.custom<Edit>(
    (edit) =>
      z.object({ kind: z.enum(Object.keys(EDIT_ROUTES)), body: z.object({}) }).safeParse(edit).success,
  ),
  refusal: z
    .object({ status: z.number().nullable(), message: z.string(), fields: z.record(z.string(), z.string()) })
    .nullable(),
});

export interface QueuedEdit extends z.infer<typeof storedSchema> {
  key: string;
}

/** Oldest first. */
export async function readEdits(uid: string): Promise<QueuedEdit[]> {
  return (await readUnder(prefixOf(uid))).flatMap(([key, text]) => {
    const stored = parseJson(storedSchema, text);
    return stored ? [{ key, ...stored }] : [];
  });
}

let lastPosition = 0;

/** A key that sorts after all the others. It counts, since a clock can be set back. */
export async function nextKey(uid: string): Promise<string> {
  const lastStored = (await keysUnder(prefixOf(uid))).at(-1)?.split('/')[2];
  lastPosition = Math.max(lastPosition, Number(lastStored ?? 0)) + 1;
  return `${prefixOf(uid)}${String(lastPosition).padStart(10, '0')}/${randomUUID()}`;
}

export const writeEdit = ({ key, ...stored }: QueuedEdit) =>
  AsyncStorage.setItem(key, JSON.stringify(stored));

export const removeEdit = (key: string) => AsyncStorage.removeItem(key);

export const wipeEdits = async (uid: string) => removeKeys(await keysUnder(prefixOf(uid)));
