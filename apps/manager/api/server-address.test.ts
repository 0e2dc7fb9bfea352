import AsyncStorage from '@react-native-async-storage/async-storage';
import { restoreServerAddress, serverAddress } from './server-address';

const mockExtra = {};
jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const expoConfig = { get: () => ({ extra: mockExtra }) };
  return { ...actual, __esModule: true, default: Object.create(actual.default, { expoConfig }) };
});

let release;
beforeEach(() => void (release = jest.replaceProperty(globalThis, '__DEV__', false)));
afterEach(() => release.restore());

test.each([
  ['built in', (address) => (mockExtra.serverUrl = address)],
  ['left by a development build', (address) => AsyncStorage.setItem('server-address.v1', address)],
])('a release ignores a plain http address that was %s', async (_, give) => {
  await give('https://team.example.com');
  await restoreServerAddress();
  expect(serverAddress.get()).toBe('https://team.example.com');
  await give('http://team.example.com');
  await restoreServerAddress();
  expect(serverAddress.get()).toBeNull();
});
