import { Platform, type TextStyle } from 'react-native';

// A browser's own sans-serif stands in until Noto Sans has arrived, and for other scripts. It needs the weight.
const face = (name: string, fontWeight: '400' | '500' | '600' | '700') =>
  Platform.OS === 'web' ? { fontFamily: `${name}, system-ui, sans-serif`, fontWeight } : { fontFamily: name };

export const fonts = {
  regular: face('NotoSans_400Regular', '400'),
  medium: face('NotoSans_500Medium', '500'),
  semibold: face('NotoSans_600SemiBold', '600'),
  bold: face('NotoSans_700Bold', '700'),
};

export const type = {
  display: { ...fonts.bold, fontSize: 28, lineHeight: 36 },
  header: { ...fonts.bold, fontSize: 20, lineHeight: 27 },
  section: { ...fonts.bold, fontSize: 18, lineHeight: 25 },
  title: { ...fonts.semibold, fontSize: 16, lineHeight: 22 },
  input: { ...fonts.regular, fontSize: 16, lineHeight: 22 },
  label: { ...fonts.semibold, fontSize: 14, lineHeight: 20 },
  body: { ...fonts.regular, fontSize: 14, lineHeight: 20 },
  meta: { ...fonts.regular, fontSize: 12, lineHeight: 17 },
  pill: { ...fonts.bold, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof type;
export type FontWeight = keyof typeof fonts;
