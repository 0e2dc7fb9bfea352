import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { PickFile } from './pick-file.types';

export const pickFile: PickFile = async (maxBytes) => {
  const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
  if (!asset) return null;
  const copy = new File(asset.uri);
  try {
    return { name: asset.name, bytes: copy.size > maxBytes ? null : await copy.arrayBuffer() };
  } finally {
    // The copy holds people's details, and would outlive signing out.
    copy.delete();
  }
};
