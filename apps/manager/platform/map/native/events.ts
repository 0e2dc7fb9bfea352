import type { CameraMoveEvent } from 'expo-maps';
import type { EngineProps } from '../types';

/** The handlers that Apple's and Google's views have in common. */
export function mapEvents({ onMarkerPress, onCentreChange }: EngineProps) {
  return {
    onMarkerClick: ({ id }: { id?: string }) => {
      if (id) onMarkerPress?.(id);
    },
    onCameraMove: ({ coordinates: { latitude, longitude } }: CameraMoveEvent) => {
      if (latitude !== undefined && longitude !== undefined)
        onCentreChange?.({ lat: latitude, lng: longitude });
    },
  };
}
