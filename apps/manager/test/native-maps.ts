/**
 * Gives the phone a map. Only the native side is a stand-in; expo-maps' own JavaScript runs.
 * Import this before anything else, then read what the app drew from `nativeMap().props`.
 */
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

const mockPhone = { hasModule: true, hasKey: true, viewCrashes: false, setCameraPosition: jest.fn() };
export const phone = mockPhone;

jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const { createElement, useImperativeHandle } = require('react');
  const mapsModule = () => (mockPhone.hasModule ? {} : null);
  const viewNamed = (name) =>
    function NativeMap({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ setCameraPosition: mockPhone.setCameraPosition }));
      if (mockPhone.viewCrashes) throw new Error('The native map crashed.');
      return createElement(name, { ...props, testID: 'native-map' });
    };
  return {
    ...expo,
    requireOptionalNativeModule: (name) =>
      name === 'ExpoMaps' ? mapsModule() : expo.requireOptionalNativeModule(name),
    requireNativeModule: (name) => (name === 'ExpoMaps' && mapsModule()) || expo.requireNativeModule(name),
    requireNativeView: (name) => (/Maps|Street/.test(name) ? viewNamed(name) : expo.requireNativeView(name)),
  };
});

jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const expoConfig = () => ({ ...actual.default.expoConfig, extra: { hasAndroidMapsKey: mockPhone.hasKey } });
  return {
    ...actual,
    __esModule: true,
    default: Object.create(actual.default, { expoConfig: { get: expoConfig } }),
  };
});

// A picture's native id is its file here, so a test can tell which one a marker got.
jest.mock('expo-image', () => ({
  Image: Object.assign((props) => require('react').createElement('ExpoImage', props), {
    loadAsync: async (asset) => ({ __expo_shared_object_id__: asset }),
  }),
}));

export const setIosVersion = (version) => jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

export const nativeMap = () => screen.getByTestId('native-map');
export const hasNativeMap = () => screen.queryByTestId('native-map') !== null;

beforeEach(() => {
  Object.assign(mockPhone, {
    hasModule: true,
    hasKey: true,
    viewCrashes: false,
    setCameraPosition: jest.fn(),
  });
  if (Platform.OS === 'ios') setIosVersion('18.1');
});
