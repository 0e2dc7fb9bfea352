import { MINUTE } from '@field-team-tracker/core/time';
import type { SharedFile } from './share-file.types';

/** A browser downloads the file. */
export async function shareFile({ name, bytes, mimeType }: SharedFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  // Safari reads the address only once the user has allowed the download.
  setTimeout(() => URL.revokeObjectURL(href), MINUTE);
}

/** A download leaves no copy with the app. */
export function wipeSharedFiles() {}
