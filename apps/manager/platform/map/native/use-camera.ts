import type { Bounds } from '@field-team-tracker/core/route';
import type { CameraPosition } from 'expo-maps';
import { useEffect, useRef, useState, type RefObject } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import type { Size } from './camera';

/** expo-maps cannot fit bounds: this gives it an opening camera, and moves it to each later frame. */
export function useCamera(
  map: RefObject<{ setCameraPosition: (camera: CameraPosition) => void } | null>,
  frame: Bounds,
  cameraFor: (frame: Bounds, size: Size) => CameraPosition,
) {
  const window = useWindowDimensions();
  const [opening, setOpening] = useState(() => cameraFor(frame, window));
  const size = useRef<Size | null>(null);
  const shown = useRef(frame);

  useEffect(() => {
    if (shown.current === frame) return;
    shown.current = frame;
    map.current?.setCameraPosition(cameraFor(frame, size.current ?? window));
  }, [map, frame, cameraFor, window]);

  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    if (layout.width === 0 || layout.height === 0) return;
    if (!size.current) setOpening(cameraFor(frame, layout));
    size.current = layout;
  };
  return { opening, onLayout };
}
