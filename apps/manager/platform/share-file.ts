import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { SharedFile } from './share-file.types';

const sharedFolder = () => new Directory(Paths.cache, 'shared');

/**
 * Opens the share sheet. Never hold a spinner on the result: on iOS it stays pending for good when the
 * user picks an app and then cancels there.
 */
export async function shareFile({ name, bytes, mimeType, uti }: SharedFile): Promise<void> {
  const file = new File(sharedFolder(), name);
  file.create({ overwrite: true, intermediates: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType, UTI: uti, dialogTitle: name });
}

/** Another app may read a shared file long after the sheet has closed, so the copies stay until signing out. */
export function wipeSharedFiles() {
  const folder = sharedFolder();
  if (folder.exists) folder.delete();
}
