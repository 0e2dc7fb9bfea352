import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { SharedFile } from './share-file.types';

/**
 * Opens the share sheet. Never hold a spinner on the result: on iOS it stays pending for good when the
 * user picks an app and then cancels there.
 */
export async function shareFile({ name, bytes, mimeType, uti }: SharedFile): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType, UTI: uti, dialogTitle: name });
}
