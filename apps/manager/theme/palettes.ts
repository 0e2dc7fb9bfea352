import brand from './brand.json';

export type Tone = 'brand' | 'success' | 'info' | 'warning' | 'danger' | 'neutral';

/** A text colour and the ground that it is readable on. */
export interface TonePair {
  text: string;
  tint: string;
}

const lightColors = {
  header: brand.blue,
  onHeader: '#FAFAFA',
  onHeaderMuted: '#CFE2F3',
  headerWell: 'rgba(255, 255, 255, 0.16)',
  headerButton: '#FFFFFF',
  brand: brand.blue,
  primary: '#01589F',
  onPrimary: '#FFFFFF',
  page: brand.lightPage,
  card: '#FFFFFF',
  inset: '#F5F5F5',
  hairline: '#E0E0E0',
  inputBorder: '#8E8E8E',
  text: '#212121',
  textSecondary: '#424242',
  textMeta: '#616161',
  placeholder: '#707070',
  danger: '#C62828',
  onDanger: '#FFFFFF',
  switchThumb: '#FFFFFF',
  skeleton: '#E8E8E8',
  mapGround: '#EDF2F6',
  mapGrid: '#CBD7E1',
  scrim: 'rgba(0, 0, 0, 0.45)',
  shadow: 'rgba(0, 0, 0, 0.1)',
};

export type Colors = typeof lightColors;

export interface Palette {
  colors: Colors;
  tones: Record<Tone, TonePair>;
}

export const lightPalette: Palette = {
  colors: lightColors,
  tones: {
    brand: { text: brand.blue, tint: '#E3F2FD' },
    success: { text: '#2E7D32', tint: '#E8F5E9' },
    info: { text: '#01589F', tint: '#E3F2FD' },
    warning: { text: '#AF5900', tint: '#FFF3E0' },
    danger: { text: '#C62828', tint: '#FFEBEE' },
    neutral: { text: '#616161', tint: '#E0E0E0' },
  },
};

export const darkPalette: Palette = {
  colors: {
    header: '#004D43',
    onHeader: '#FFFFFF',
    onHeaderMuted: '#BFE3DD',
    headerWell: 'rgba(255, 255, 255, 0.14)',
    headerButton: '#1E1E1E',
    brand: '#26D3C2',
    primary: '#00BFA5',
    onPrimary: '#00251F',
    page: brand.darkPage,
    card: '#1E1E1E',
    inset: '#2A2A2A',
    hairline: '#2C2C2C',
    inputBorder: '#737373',
    text: '#FFFFFF',
    textSecondary: '#E0E0E0',
    textMeta: '#BDBDBD',
    placeholder: '#AAAAAA',
    danger: '#FF5252',
    onDanger: '#121212',
    switchThumb: '#FFFFFF',
    skeleton: '#333333',
    mapGround: '#0E1615',
    mapGrid: '#283836',
    scrim: 'rgba(0, 0, 0, 0.65)',
    shadow: 'rgba(0, 0, 0, 0.3)',
  },
  tones: {
    brand: { text: '#26D3C2', tint: '#00332D' },
    success: { text: '#81C784', tint: '#1B3520' },
    info: { text: '#90CAF9', tint: '#0D47A1' },
    warning: { text: '#FFD54F', tint: '#3A2E00' },
    danger: { text: '#EF9A9A', tint: '#3B0B0E' },
    neutral: { text: '#BDBDBD', tint: '#333333' },
  },
};
