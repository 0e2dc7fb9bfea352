export * from './corrections';
export * from './figures';
export * from './progress';
export * from './record';
export * from './shifts';
export * from './sighting';
export * from './starts-and-ends';
