export * from './live-status';
export * from './schedule';
