export * from './calendar';
export * from './local-time';
export * from './units';
export * from './zone-offset';
