import {
  LIMITS,
  type ImportField,
  type ImportKind,
  type ImportResult,
} from '@field-team-tracker/core/contract';
import { MINUTE } from '@field-team-tracker/core/time';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { http, messageOf, useOnlineAction, type Area } from '@/api';
import { t } from '@/i18n';
import { deviceCountry } from '@/platform/device-country';
import { pickFile } from '@/platform/pick-file';

export const MAX_MEGABYTES = LIMITS.csvBytes / 1024 ** 2;
/** The largest file takes longer to send over a weak signal than other calls are given. */
const UPLOAD_TIMEOUT_MS = MINUTE;

const AFFECTED: Record<ImportKind, Area[]> = {
  customers: ['customers', 'attention'],
  employees: ['employees', 'team', 'attention'],
};

export const isRequired = (kind: ImportKind, field: ImportField) => kind === 'employees' || field === 'name';

interface Upload {
  name: string;
  bytes: ArrayBuffer;
  /** One for each picked file, so that confirming again after a lost answer imports nothing more. */
  importId: string;
  country: string | null;
  /** The columns that the user chose; the server guesses the rest. An empty one leaves its field out. */
  chosen: Partial<Record<ImportField, string>>;
}

export interface Draft {
  upload: Upload;
  preview: ImportResult;
}

async function send(kind: ImportKind, { bytes, importId, country, chosen }: Upload, dryRun: boolean) {
  const mapping = Object.entries(chosen).map(([field, column]) => [`map.${field}`, column]);
  const { data } = await http.post<ImportResult>(`/${kind}/import`, bytes, {
    headers: { 'Content-Type': 'text/csv' },
    params: { ...(dryRun ? { dryRun } : { importId }), country, ...Object.fromEntries(mapping) },
    timeout: UPLOAD_TIMEOUT_MS,
  });
  return data;
}

/** A choice enters `draft` only with its preview, so what is confirmed is always what was shown. */
export function useImport(kind: ImportKind) {
  const [draft, setDraft] = useState<Draft>();
  const [error, setError] = useState<string>();
  const dryRun = useOnlineAction((upload: Upload) => send(kind, upload, true));
  const realRun = useOnlineAction((upload: Upload) => send(kind, upload, false), {
    refreshes: AFFECTED[kind],
  });

  async function attempt(work: () => Promise<unknown>) {
    setError(undefined);
    await work().catch((failure: unknown) => setError(messageOf(failure)));
  }
  const check = (upload: Upload) =>
    attempt(async () => setDraft({ upload, preview: await dryRun.run(upload) }));

  async function pick() {
    const file = await pickFile(LIMITS.csvBytes).catch(() => setError(t('imports.file.unreadable')));
    if (!file) return;
    const { name, bytes } = file;
    setDraft(undefined);
    if (!bytes) return setError(t('imports.file.tooLarge', { megabytes: MAX_MEGABYTES }));
    const country = draft?.upload.country ?? deviceCountry();
    await check({ name, bytes, country, importId: randomUUID(), chosen: {} });
  }

  return {
    draft,
    error,
    summary: realRun.result,
    online: dryRun.online,
    busy: dryRun.running || realRun.running,
    pick,
    change: (choices: Partial<Pick<Upload, 'country' | 'chosen'>>) =>
      draft && check({ ...draft.upload, ...choices }),
    confirm: () => draft && attempt(() => realRun.run(draft.upload)),
  };
}

export type ImportFlow = ReturnType<typeof useImport>;
