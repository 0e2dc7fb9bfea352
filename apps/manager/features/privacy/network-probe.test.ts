import NetInfo from '@react-native-community/netinfo';
import defaults from '@react-native-community/netinfo/src/internal/defaultConfiguration';
import InternetReachability from '@react-native-community/netinfo/src/internal/internetReachability';
import { openApp } from '@/test';

/** What the library's own prober would fetch once iOS reports a connection. */
function probesWith(settings) {
  const fetch = jest.spyOn(globalThis, 'fetch').mockReturnValue(new Promise(() => undefined));
  jest.useFakeTimers();
  new InternetReachability({ ...defaults, ...settings }, () => undefined).update({ isConnected: true });
  const addresses = fetch.mock.calls.map(([address]) => address);
  jest.useRealTimers();
  fetch.mockRestore();
  return addresses;
}

test('netinfo would probe a Google address, and the app’s settings stop it', async () => {
  await openApp();
  expect(probesWith({})).toEqual([expect.stringContaining('google.com')]);
  expect(NetInfo.configure).toHaveBeenCalledTimes(1);
  expect(probesWith(NetInfo.configure.mock.calls[0][0])).toEqual([]);
});
