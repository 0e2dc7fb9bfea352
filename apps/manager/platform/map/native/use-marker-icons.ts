import { Image, type ImageRef } from 'expo-image';
import { useEffect, useState } from 'react';
import type { MapMarker } from '../types';
import { imageOf } from './marker-images';

/** Loads each picture once. Until it has, or if it cannot be, Google draws its own pin. */
export function useMarkerIcons(markers: MapMarker[]): ReadonlyMap<number, ImageRef | null> {
  const [icons, setIcons] = useState<ReadonlyMap<number, ImageRef | null>>(new Map());
  useEffect(() => {
    const missing = [...new Set(markers.map(imageOf))].filter((image) => !icons.has(image));
    if (missing.length === 0) return;
    const load = async (image: number) => [image, await Image.loadAsync(image).catch(() => null)] as const;
    void Promise.all(missing.map(load)).then((loaded) => setIcons((known) => new Map([...known, ...loaded])));
  }, [markers, icons]);
  return icons;
}
