import { getDocumentAsync } from 'expo-document-picker';
import type { PickFile } from './pick-file.types';

export const pickFile: PickFile = async (maxBytes) => {
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!asset?.file) return null;
  URL.revokeObjectURL(asset.uri);
  return { name: asset.name, bytes: asset.file.size > maxBytes ? null : await asset.file.arrayBuffer() };
};
