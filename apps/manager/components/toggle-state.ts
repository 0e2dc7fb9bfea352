import { Platform } from 'react-native';

/** Says that a button is on. Browsers call that "pressed", and phones "selected". */
export const toggleState = (on: boolean | undefined) =>
  Platform.OS === 'web' ? { 'aria-pressed': on } : { 'aria-selected': on };
