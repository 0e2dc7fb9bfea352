import { alertSchema } from '@field-team-tracker/core/contract';
import { isRunningInExpoGo } from 'expo';
import type { NotificationResponse } from 'expo-notifications';
import { Platform } from 'react-native';
import { t } from '@/i18n';
import type { Permission, SystemNotifications } from './types';

const ANDROID_CHANNEL = 'alerts';

/** Only what works on the device alone. The library's push tokens would contact Expo, Apple or Google. */
type LocalNotifications = Pick<
  typeof import('expo-notifications'),
  | 'AndroidImportance'
  | 'addNotificationResponseReceivedListener'
  | 'clearLastNotificationResponse'
  | 'dismissAllNotificationsAsync'
  | 'getLastNotificationResponse'
  | 'getNotificationChannelAsync'
  | 'getPermissionsAsync'
  | 'requestPermissionsAsync'
  | 'scheduleNotificationAsync'
  | 'setNotificationChannelAsync'
  | 'setNotificationHandler'
>;

/** Importing the library throws in Expo Go on Android, so it is loaded on first use. */
function load(): LocalNotifications | null {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return Platform.OS === 'android' && isRunningInExpoGo() ? null : require('expo-notifications');
}

/** Android needs a channel before it will prompt for the permission, or show a banner. */
async function openChannel(library: LocalNotifications) {
  if (Platform.OS !== 'android') return;
  await library.setNotificationChannelAsync(ANDROID_CHANNEL, {
    name: t('alerts.title'),
    importance: library.AndroidImportance.HIGH,
  });
}

const PERMISSIONS = { granted: 'granted', denied: 'denied', undetermined: 'unasked' } as const;

async function readPermission(): Promise<Permission> {
  const library = load();
  if (!library) return 'unavailable';
  // Android keeps the permission when only the channel is turned off, and drops its notifications silently.
  const channel =
    Platform.OS === 'android' ? await library.getNotificationChannelAsync(ANDROID_CHANNEL) : null;
  if (channel?.importance === library.AndroidImportance.NONE) return 'denied';
  return PERMISSIONS[(await library.getPermissionsAsync()).status];
}

export const notifications: SystemNotifications = {
  readPermission,

  async requestPermission() {
    const library = load();
    if (library) await openChannel(library);
    await library?.requestPermissionsAsync();
    return readPermission();
  },

  async show(alert) {
    const library = load();
    if (!library) throw new Error('This build has no notifications.');
    await openChannel(library);
    // Without a handler, a notification is dropped while the app is in front.
    library.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    await library.scheduleNotificationAsync({
      identifier: alert.id,
      content: { title: alert.title, body: alert.body, sound: true, data: alert },
      trigger: Platform.OS === 'android' ? { channelId: ANDROID_CHANNEL } : null,
    });
  },

  onOpen(handler) {
    const library = load();
    function open(response: NotificationResponse | null | undefined) {
      const alert = alertSchema.safeParse(response?.notification.request.content.data).data;
      if (!alert) return;
      library?.clearLastNotificationResponse();
      handler(alert);
    }
    // The tap may be what started the app.
    open(library?.getLastNotificationResponse());
    const subscription = library?.addNotificationResponseReceivedListener(open);
    return () => subscription?.remove();
  },

  dismissAll: async () => load()?.dismissAllNotificationsAsync(),
};
