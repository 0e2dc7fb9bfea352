import { Platform } from 'react-native';
import { useServerInfo } from '@/api';

/** False in a browser whose server has no map tiles, where a map is only a plain ground with a scale. */
export function useHasStreets(): boolean {
  const tilesUrl = useServerInfo().data?.mapTilesUrl;
  return Platform.OS !== 'web' || tilesUrl !== null;
}
