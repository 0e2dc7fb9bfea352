// Stand-ins for the native modules that every screen relies on. A test mocks any other itself.

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('@react-native-community/netinfo', () => {
  const listeners = new Set();
  return {
    listeners,
    configure: jest.fn(),
    addEventListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
});

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    keychain,
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));

jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [{ languageTag: 'en-GB', languageCode: 'en', regionCode: 'GB' }]),
  getCalendars: jest.fn(() => [{ timeZone: 'Europe/London', uses24hourClock: true, firstWeekday: 2 }]),
}));

jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
  isLoaded: () => true,
}));

// Nothing is laid out here, so lists are told the size of a phone.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 40 }),
}));

// `picker.onChange` is that of the date or time picker that was opened last.
jest.mock('@react-native-community/datetimepicker', () => {
  const picker = { onChange: null };
  const show = ({ onChange }) => void (picker.onChange = onChange);
  return { __esModule: true, default: show, DateTimePickerAndroid: { open: show }, picker };
});

// `tray` is the system's side: the permission, the answer to its prompt, what is showing and the last tap.
jest.mock('expo-notifications', () => {
  const listeners = new Set();
  const tray = {
    reset: () =>
      Object.assign(tray, {
        status: 'undetermined',
        answer: 'granted',
        prompts: 0,
        shown: [],
        last: null,
        channel: null,
      }),
    tap(request) {
      tray.last = { notification: { request } };
      listeners.forEach((listener) => listener(tray.last));
    },
  };
  tray.reset();
  return {
    tray,
    AndroidImportance: { NONE: 2, HIGH: 6 },
    getPermissionsAsync: async () => ({ status: tray.status }),
    async requestPermissionsAsync() {
      if (tray.status === 'undetermined')
        Object.assign(tray, { status: tray.answer, prompts: tray.prompts + 1 });
      return { status: tray.status };
    },
    getNotificationChannelAsync: async () => tray.channel,
    setNotificationChannelAsync: async () => null,
    setNotificationHandler: () => undefined,
    scheduleNotificationAsync: async (request) => void tray.shown.push(request),
    dismissAllNotificationsAsync: async () => void (tray.shown = []),
    getLastNotificationResponse: () => tray.last,
    clearLastNotificationResponse: () => void (tray.last = null),
    addNotificationResponseReceivedListener(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
});
