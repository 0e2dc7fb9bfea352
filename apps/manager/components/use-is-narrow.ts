import { useWindowDimensions } from 'react-native';

/** A small phone, or large text on any: a row has room for less. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < 360;
}
