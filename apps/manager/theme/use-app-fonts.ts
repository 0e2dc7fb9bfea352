import { NotoSans_400Regular } from '@expo-google-fonts/noto-sans/400Regular';
import { NotoSans_500Medium } from '@expo-google-fonts/noto-sans/500Medium';
import { NotoSans_600SemiBold } from '@expo-google-fonts/noto-sans/600SemiBold';
import { NotoSans_700Bold } from '@expo-google-fonts/noto-sans/700Bold';
import { FontDisplay, useFonts } from 'expo-font';
import { Platform } from 'react-native';

const isBrowser = Platform.OS === 'web';
const source = (file: number) => (isBrowser ? { uri: file, display: FontDisplay.SWAP } : file);

const files = {
  NotoSans_400Regular: source(NotoSans_400Regular),
  NotoSans_500Medium: source(NotoSans_500Medium),
  NotoSans_600SemiBold: source(NotoSans_600SemiBold),
  NotoSans_700Bold: source(NotoSans_700Bold),
};

/** Loads the typeface and says whether text can be drawn. A browser swaps it in, so it never waits. */
export function useAppFonts(): boolean {
  const [loaded, error] = useFonts(files);
  return isBrowser || loaded || error !== null;
}
