import type { AlertHandler, Permission, SystemNotifications } from './types';

const openHandlers = new Set<AlertHandler>();
const shown = new Set<Notification>();

// A page on plain http is always told "denied", and no setting of the browser changes that.
const isAvailable = () => 'Notification' in window && window.isSecureContext;

async function readPermission(): Promise<Permission> {
  if (!isAvailable()) return 'unavailable';
  return Notification.permission === 'default' ? 'unasked' : Notification.permission;
}

export const notifications: SystemNotifications = {
  readPermission,

  async requestPermission() {
    if (isAvailable()) await Notification.requestPermission();
    return readPermission();
  },

  // Browsers on Android throw here, since they show notifications only from a service worker.
  show: (alert) =>
    new Promise((resolve, reject) => {
      const notification = new Notification(alert.title, { body: alert.body, tag: alert.id });
      shown.add(notification);
      notification.onshow = () => resolve();
      notification.onerror = reject;
      notification.onclose = () => shown.delete(notification);
      notification.onclick = () => {
        window.focus();
        notification.close();
        openHandlers.forEach((handler) => handler(alert));
      };
    }),

  onOpen(handler) {
    openHandlers.add(handler);
    return () => void openHandlers.delete(handler);
  },

  dismissAll: async () => shown.forEach((notification) => notification.close()),
};
