export { collectAlerts, emitAlert, localChannel as pushChannel } from './local-channel';
export { notifications } from './notifications';
export type { Permission, PushChannel } from './types';
