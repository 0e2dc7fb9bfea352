import type { Alert } from '@field-team-tracker/core/contract';

export type Permission = 'granted' | 'denied' | 'unasked' | 'unavailable';

export type AlertHandler = (alert: Alert) => void;

/** How alerts reach this device. A push service, if one were ever wanted, would be another of these. */
export interface PushChannel {
  requestPermission(): Promise<Permission>;
  /** Names this device to the server. */
  getToken(): Promise<string>;
  /** Returns a function that stops listening. */
  onMessage(handler: AlertHandler): () => void;
}

/** The system's own notifications, shown from this device. */
export interface SystemNotifications {
  readPermission(): Promise<Permission>;
  /** Prompts only if the system still allows asking. */
  requestPermission(): Promise<Permission>;
  /** Needs the permission, and may throw even with it. */
  show(alert: Alert): Promise<void>;
  onOpen(handler: AlertHandler): () => void;
  dismissAll(): Promise<void>;
}
