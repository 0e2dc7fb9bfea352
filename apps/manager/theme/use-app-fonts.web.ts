import latin400 from '@fontsource/noto-sans/files/noto-sans-latin-400-normal.woff2';
import latin500 from '@fontsource/noto-sans/files/noto-sans-latin-500-normal.woff2';
import latin600 from '@fontsource/noto-sans/files/noto-sans-latin-600-normal.woff2';
import latin700 from '@fontsource/noto-sans/files/noto-sans-latin-700-normal.woff2';
import latinExtended400 from '@fontsource/noto-sans/files/noto-sans-latin-ext-400-normal.woff2';
import latinExtended500 from '@fontsource/noto-sans/files/noto-sans-latin-ext-500-normal.woff2';
import latinExtended600 from '@fontsource/noto-sans/files/noto-sans-latin-ext-600-normal.woff2';
import latinExtended700 from '@fontsource/noto-sans/files/noto-sans-latin-ext-700-normal.woff2';
import vietnamese400 from '@fontsource/noto-sans/files/noto-sans-vietnamese-400-normal.woff2';
import vietnamese500 from '@fontsource/noto-sans/files/noto-sans-vietnamese-500-normal.woff2';
import vietnamese600 from '@fontsource/noto-sans/files/noto-sans-vietnamese-600-normal.woff2';
import vietnamese700 from '@fontsource/noto-sans/files/noto-sans-vietnamese-700-normal.woff2';
import ranges from '@fontsource/noto-sans/unicode.json';
import { Asset } from 'expo-asset';

// Words in other scripts are drawn in the system's typeface.
const FILES = {
  NotoSans_400Regular: { vietnamese: vietnamese400, 'latin-ext': latinExtended400, latin: latin400 },
  NotoSans_500Medium: { vietnamese: vietnamese500, 'latin-ext': latinExtended500, latin: latin500 },
  NotoSans_600SemiBold: { vietnamese: vietnamese600, 'latin-ext': latinExtended600, latin: latin600 },
  NotoSans_700Bold: { vietnamese: vietnamese700, 'latin-ext': latinExtended700, latin: latin700 },
};

// With its range, a file is fetched only when one of its letters is on screen. expo-font takes no range.
for (const [family, files] of Object.entries(FILES)) {
  for (const [letters, file] of Object.entries(files)) {
    const source = `url("${Asset.fromModule(file).uri}")`;
    const unicodeRange = ranges[letters as keyof typeof files];
    // Each family is one weight, which the browser must not thicken.
    document.fonts.add(new FontFace(family, source, { unicodeRange, weight: '400 700', display: 'swap' }));
  }
}

/** A browser swaps the typeface in, so text never waits for it. */
export const useAppFonts = (): boolean => true;
