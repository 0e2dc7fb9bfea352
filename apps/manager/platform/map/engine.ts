import { Platform } from 'react-native';
import { AppleMap } from './native/apple-map';
import { GoogleMap } from './native/google-map';

export { canShowMap } from './native/library';

export const MapEngine = Platform.OS === 'ios' ? AppleMap : GoogleMap;
