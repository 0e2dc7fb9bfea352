import { Platform, type TextStyle } from 'react-native';

// A browser paints with its own sans-serif until Noto Sans has arrived.
const family = (name: string) => (Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name);

export const fonts = {
  regular: family('NotoSans_400Regular'),
  medium: family('NotoSans_500Medium'),
  semibold: family('NotoSans_600SemiBold'),
  bold: family('NotoSans_700Bold'),
};

export const type = {
  display: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 36 },
  header: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 27 },
  section: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 25 },
  title: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  input: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  meta: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 17 },
  pill: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof type;
export type FontWeight = keyof typeof fonts;
